"""Switches the identity under which the session's statements run."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from psycopg.errors import InsufficientPrivilege
from sqlalchemy.exc import DBAPIError

from nipo.database.identity import get_database_identity
from nipo.database.postgresql import apply_identity
from nipo.database.session import db, is_sqlite
from nipo.database.sqlite import POLICY_VIOLATION_MESSAGE


def set_database_user(user_id: UUID) -> None:
    get_database_identity().user_id = user_id
    _synchronize_identity()


@contextmanager
def bypass_row_policies() -> Iterator[None]:
    """Run work that exceeds the caller's rights.

    Entities loaded or added in the block are detached when it ends: the identity map would
    otherwise return them to later lookups without a policy check. An exception that leaves the
    block rolls the transaction back.
    """
    identity = get_database_identity()
    if identity.bypasses_policies:
        yield
        return

    db.session.flush()
    caller_entities = set(db.session)
    identity.bypasses_policies = True
    try:
        _synchronize_identity()
        yield
        db.session.flush()
    except BaseException:
        db.session.rollback()
        raise
    finally:
        identity.bypasses_policies = False
    _synchronize_identity()
    for entity in set(db.session) - caller_entities:
        db.session.expunge(entity)


def is_policy_violation(error: DBAPIError) -> bool:
    cause = error.orig
    return isinstance(cause, InsufficientPrivilege) or str(cause) == POLICY_VIOLATION_MESSAGE


def _synchronize_identity() -> None:
    # SQLite reads the identity through SQL functions; PostgreSQL holds a copy per transaction.
    if not is_sqlite() and db.session().in_transaction():
        apply_identity(db.session.connection())
