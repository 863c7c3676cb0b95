"""Views of the current user's members, slots, classes and pupils.

They read the base tables, so a row policy can use them without recursion.
"""

from uuid import UUID

from sqlalchemy import (
    Select,
    SelectBase,
    Subquery,
    TableClause,
    column,
    func,
    select,
    table,
    union_all,
)

from nipo.database.sql_functions import SubtractDays
from nipo.models import Member, ParentLink, Pupil, School, Substitution, TimetableSlot
from nipo.rules.enums import Role
from nipo.rules.periods import TEACHER_ROLL_MAX_AGE_DAYS

# As a subquery, the function runs once per statement instead of once per row.
current_user_id = select(func.get_current_user_id()).scalar_subquery()

# View definitions by name, in dependency order.
SCOPE_VIEWS: dict[str, SelectBase] = {}


def _define_scope(name: str, definition: SelectBase) -> TableClause:
    SCOPE_VIEWS[name] = definition
    return table(name, *map(column, definition.selected_columns.keys()))


caller_member = _define_scope(
    "caller_member",
    select(Member.id, Member.school_id, Member.role).where(
        Member.user_id == current_user_id, Member.active
    ),
)

# The earliest date of a lesson that still gives its teacher access.
_MIN_ACCESS_DATE = SubtractDays(School.figures_date, TEACHER_ROLL_MAX_AGE_DAYS)
_IS_RECENT_SLOT = func.coalesce(TimetableSlot.valid_until, School.figures_date) >= _MIN_ACCESS_DATE


def select_teacher_classes(member_ids: Select[UUID]) -> Subquery:
    """Select member_id and class_id for each class that a teacher teaches, or recently taught."""
    # A slot that is deleted on the day of its creation is an entry error.
    was_taught = TimetableSlot.valid_until.is_distinct_from(TimetableSlot.created_date)
    return union_all(
        select(TimetableSlot.teacher_member_id.label("member_id"), TimetableSlot.class_id)
        .join(School, School.id == TimetableSlot.school_id)
        .where(TimetableSlot.teacher_member_id.in_(member_ids), _IS_RECENT_SLOT, was_taught),
        select(Substitution.teacher_member_id, TimetableSlot.class_id)
        .join(TimetableSlot, TimetableSlot.id == Substitution.slot_id)
        .join(School, School.id == Substitution.school_id)
        .where(Substitution.teacher_member_id.in_(member_ids))
        .where(Substitution.date.between(_MIN_ACCESS_DATE, School.figures_date)),
    ).subquery()


caller_slot = _define_scope(
    "caller_slot",
    select(TimetableSlot.id, _IS_RECENT_SLOT.label("is_recent"))
    .join(caller_member, caller_member.c.id == TimetableSlot.teacher_member_id)
    .join(School, School.id == TimetableSlot.school_id),
)

caller_substitution = _define_scope(
    "caller_substitution",
    select(
        Substitution.slot_id,
        Substitution.date,
        (Substitution.date >= _MIN_ACCESS_DATE).label("is_recent"),
    )
    .join(caller_member, caller_member.c.id == Substitution.teacher_member_id)
    .join(School, School.id == Substitution.school_id),
)

caller_class = _define_scope(
    "caller_class",
    select(select_teacher_classes(select(caller_member.c.id)).c.class_id.label("id")),
)

caller_pupil = _define_scope(
    "caller_pupil", select(Pupil.id).where(Pupil.class_id.in_(select(caller_class.c.id)))
)

caller_child = _define_scope(
    "caller_child",
    select(Pupil.id, Pupil.class_id)
    .join(ParentLink, ParentLink.pupil_id == Pupil.id)
    .join(caller_member, caller_member.c.id == ParentLink.parent_member_id)
    .where(caller_member.c.role == Role.PARENT.value),
)


def select_caller_school_ids(*roles: Role) -> Select[UUID]:
    """Select the schools in which the current user holds one of roles."""
    return select(caller_member.c.school_id).where(
        caller_member.c.role.in_([role.value for role in roles])
    )
