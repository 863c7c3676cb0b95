from sqlalchemy import ColumnElement, or_, select

from nipo.database.scopes import caller_class
from nipo.models import Pupil
from nipo.queries.caller import Caller
from nipo.rules.enums import Role


def is_pupil_in_staff_scope(caller: Caller) -> ColumnElement[bool]:
    """Return a condition that is false for a Pupil whom the caller sees only as a parent."""
    school_ids = [
        member.school_id for member in caller.members if member.role in (Role.ADMIN, Role.OFFICIAL)
    ]
    return or_(Pupil.school_id.in_(school_ids), Pupil.class_id.in_(select(caller_class.c.id)))
