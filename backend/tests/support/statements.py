from contextlib import contextmanager

from sqlalchemy import event

from nipo.database.session import db
from nipo.features.operations.services import record_event
from nipo.rules.enums import ServerEvent
from tests.support.application import application_under_test


@contextmanager
def record_statements():
    """Yield a list that receives each SQL statement executed in the block."""
    statements = []

    def append_statement(statement, **_):
        statements.append(statement)

    with application_under_test.get().app_context():
        engine = db.engine
        # The first write request would otherwise add this event's statements.
        record_event(ServerEvent.USER_WRITE)
    event.listen(engine, "after_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "after_cursor_execute", append_statement)
