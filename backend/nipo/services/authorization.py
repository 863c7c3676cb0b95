"""Role checks for writes. Each takes the school's write lock, so later reads are current."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm.attributes import set_committed_value

from nipo.database.session import db, is_sqlite
from nipo.database.transactions import lock_school
from nipo.errors import ForbiddenError
from nipo.models import Member, School
from nipo.queries.caller import Caller
from nipo.queries.entities import SchoolEntityT, get_entity
from nipo.rules.enums import Role

_SELECT_SCHOOL = select(School).where(School.id == bindparam("school_id"))


def authorize_write(caller: Caller, school_id: UUID, *roles: Role) -> Member:
    """Return the caller's member with the first of roles that they hold in the school."""
    member = caller.require_role(school_id, *roles)
    lock_school(school_id)
    # Another transaction can have changed the term or the thresholds since authentication.
    school = db.session.scalar(_SELECT_SCHOOL, {"school_id": school_id})
    if school is None:
        raise ForbiddenError(f"the caller's access to school_id={school_id} has been revoked")
    set_committed_value(member, "school", school)
    return member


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
