"""Views of the current user's members, slots, classes and pupils.

They read the base tables, so a row policy can use them without recursion.
"""

from uuid import UUID

from sqlalchemy import Select, SelectBase, TableClause, column, func, select, table, union_all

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

caller_slot = _define_scope(
    "caller_slot",
    select(TimetableSlot.id, TimetableSlot.class_id, TimetableSlot.valid_until).join(
        caller_member, caller_member.c.id == TimetableSlot.teacher_member_id
    ),
)

caller_substitution = _define_scope(
    "caller_substitution",
    select(Substitution.school_id, Substitution.slot_id, Substitution.date).join(
        caller_member, caller_member.c.id == Substitution.teacher_member_id
    ),
)

caller_class = _define_scope(
    "caller_class",
    union_all(
        select(caller_slot.c.class_id.label("id")).where(caller_slot.c.valid_until.is_(None)),
        select(TimetableSlot.class_id)
        .join(caller_substitution, caller_substitution.c.slot_id == TimetableSlot.id)
        .join(School, School.id == caller_substitution.c.school_id)
        .where(
            caller_substitution.c.date.between(
                SubtractDays(School.figures_date, TEACHER_ROLL_MAX_AGE_DAYS), School.figures_date
            )
        ),
    ),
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
