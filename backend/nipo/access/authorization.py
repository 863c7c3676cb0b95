"""Role checks for writes. Each takes the school's write lock, so later reads are current."""

from uuid import UUID

from nipo.access.caller import Caller, reload_memberships
from nipo.access.entities import SchoolEntityT, get_entity
from nipo.database.session import db, is_sqlite
from nipo.database.transactions import lock_school
from nipo.models import Member
from nipo.rules.enums import Role


def lock_school_for_caller(caller: Caller, school_id: UUID) -> None:
    """Take the school's write lock, then read the caller's memberships and schools again."""
    lock_school(school_id)
    reload_memberships(caller)


def authorize_write(caller: Caller, school_id: UUID, *roles: Role) -> Member:
    """Return the caller's member with the first of roles that they hold in the school."""
    # Checked first too, so that another school's user cannot hold the lock.
    caller.require_role(school_id, *roles)
    lock_school_for_caller(caller, school_id)
    return caller.require_role(school_id, *roles)


def load_for_write(
    caller: Caller, model: type[SchoolEntityT], entity_id: UUID, *roles: Role
) -> tuple[SchoolEntityT, Member]:
    """Return the entity, read under the school's write lock, and the caller's member."""
    entity = get_entity(model, entity_id)
    member = authorize_write(caller, entity.school_id, *roles)
    # On SQLite, the transaction has held the write lock since its start.
    if is_sqlite():
        return entity, member
    db.session.expunge(entity)
    return get_entity(model, entity_id), member
