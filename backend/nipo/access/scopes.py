"""Which classes and pupils a permission of the caller covers.

A row policy admits a row through any of the caller's roles: a teacher who is also a parent reads
their pupils and their children. A field or an action of one permission needs its scope as well.
"""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, and_, false, or_, select, true

from nipo.access.caller import Caller
from nipo.access.permissions import GRANTS, Permission, Scope
from nipo.database.scopes import caller_child, caller_class, caller_supervised_class
from nipo.database.session import has_row
from nipo.errors import ForbiddenError
from nipo.models import ClassGroup, Member, Pupil, SchoolEntity

OWN_CLASS_IDS = select(caller_class.c.id)
SUPERVISED_CLASS_IDS = select(caller_supervised_class.c.id)
OWN_CHILD_IDS = select(caller_child.c.id)

_CLASS_CONDITIONS: dict[Scope, ColumnElement[bool]] = {
    Scope.SCHOOL: true(),
    Scope.OWN_CLASSES: ClassGroup.id.in_(OWN_CLASS_IDS),
    Scope.SUPERVISED_CLASSES: ClassGroup.id.in_(SUPERVISED_CLASS_IDS),
    Scope.OWN_CHILDREN: ClassGroup.id.in_(select(caller_child.c.class_id)),
}
_PUPIL_CONDITIONS: dict[Scope, ColumnElement[bool]] = {
    Scope.SCHOOL: true(),
    Scope.OWN_CLASSES: Pupil.class_id.in_(OWN_CLASS_IDS),
    Scope.SUPERVISED_CLASSES: Pupil.class_id.in_(SUPERVISED_CLASS_IDS),
    Scope.OWN_CHILDREN: Pupil.id.in_(OWN_CHILD_IDS),
}


def build_class_scope(caller: Caller, permission: Permission) -> ColumnElement[bool]:
    return _build_scope(caller, permission, ClassGroup, _CLASS_CONDITIONS)


def build_pupil_scope(caller: Caller, permission: Permission) -> ColumnElement[bool]:
    return _build_scope(caller, permission, Pupil, _PUPIL_CONDITIONS)


def has_class_permission(caller: Caller, permission: Permission, class_id: UUID) -> bool:
    return has_row(ClassGroup.id == class_id, build_class_scope(caller, permission))


def has_pupil_permission(caller: Caller, permission: Permission, pupil_id: UUID) -> bool:
    return has_row(Pupil.id == pupil_id, build_pupil_scope(caller, permission))


def require_pupil_member(caller: Caller, permission: Permission, pupil: Pupil) -> Member:
    """Return the caller's member whose scope covers pupil, as the author of an action."""
    for member in caller.list_members(pupil.school_id, permission):
        if has_row(Pupil.id == pupil.id, _PUPIL_CONDITIONS[GRANTS[permission][member.role]]):
            return member
    raise ForbiddenError(f"pupil_id={pupil.id} is outside the scope of permission={permission}")


def _build_scope(
    caller: Caller,
    permission: Permission,
    model: type[SchoolEntity],
    conditions: Mapping[Scope, ColumnElement[bool]],
) -> ColumnElement[bool]:
    granted_conditions = [
        and_(model.school_id.in_(school_ids), condition)
        for scope, condition in conditions.items()
        if (school_ids := caller.list_school_ids(permission, scope))
    ]
    return or_(false(), *granted_conditions)
