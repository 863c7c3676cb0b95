"""Resets the database, and restores data that is expensive to create."""

from dataclasses import dataclass
from itertools import compress

from sqlalchemy import exists, select

from nipo.models import Base
from nipo.web.rate_limits import limiter
from nipo_dev.fake_notifier import FakeNotifier
from nipo_dev.fixed_clock import FixedClock
from tests.support.application import application_under_test, open_system_session
from tests.support.dates import NOW

TABLES = Base.metadata.sorted_tables
_HAS_ROWS_QUERY = select(*(exists().select_from(table) for table in TABLES))


def delete_all_rows():
    with open_system_session() as session:
        populated_tables = list(compress(TABLES, session.execute(_HAS_ROWS_QUERY).one()))
        for table in reversed(populated_tables):
            session.execute(table.delete())


def reset_app(app, clock, notifier):
    """Make app the application under test, with an empty database and no counted request."""
    app.extensions.update(clock=clock, notifier=notifier)
    application_under_test.set(app)
    limiter.reset()
    delete_all_rows()


@dataclass(frozen=True)
class Snapshot:
    """The rows that a function inserted, and its return value."""

    rows_by_table: dict
    result: object

    def restore(self):
        """Insert the rows into an empty database, and return result."""
        with open_system_session() as session:
            for table, rows in self.rows_by_table.items():
                session.execute(table.insert(), rows)
        return self.result


def create_snapshot(app, create_data):
    """Run create_data on an empty database, with the clock at NOW."""
    reset_app(app, FixedClock(NOW), FakeNotifier())
    result = create_data()
    with open_system_session() as session:
        rows_by_table = {
            table: rows
            for table in TABLES
            if (rows := list(map(dict, session.execute(table.select()).mappings())))
        }
    return Snapshot(rows_by_table, result)
