"""Switches the identity under which the session's statements run."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from psycopg.errors import InsufficientPrivilege
from sqlalchemy.exc import DBAPIError

from nipo.database.identity import get_database_identity
from nipo.database.session import db
from nipo.database.sqlite import POLICY_VIOLATION_MESSAGE


def set_database_user(user_id: UUID) -> None:
    get_database_identity().user_id = user_id


@contextmanager
def bypass_row_policies() -> Iterator[None]:
    """Run the block's statements without row policies.

    Entities loaded or added in the block are detached when it ends: the identity map would
    otherwise return them to later lookups without a policy check. An exception that leaves the
    block rolls the transaction back.
    """
    identity = get_database_identity()
    if identity.bypasses_policies:
        yield
        return

    session = db.session()
    session.flush()
    caller_entities = set(session)
    identity.bypasses_policies = True
    try:
        yield
        session.flush()
    except BaseException:
        session.rollback()
        raise
    finally:
        identity.bypasses_policies = False
    for entity in set(session) - caller_entities:
        session.expunge(entity)


def is_policy_violation(error: DBAPIError) -> bool:
    cause = error.orig
    return isinstance(cause, InsufficientPrivilege) or str(cause) == POLICY_VIOLATION_MESSAGE
