"""Views of the current user's members, slots, classes and pupils.

They read the base tables, so a row policy can use them without recursion.
"""

from uuid import UUID

from sqlalchemy import (
    Select,
    SelectBase,
    TableClause,
    and_,
    column,
    exists,
    func,
    or_,
    select,
    table,
    union_all,
)

from nipo.access.permissions import Permission, Scope, list_roles
from nipo.database.sql_functions import SubtractDays
from nipo.models import (
    ClassGroup,
    ClassSupervisor,
    Member,
    ParentLink,
    Pupil,
    RollSubmission,
    School,
    Substitution,
    TimetableSlot,
)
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
_MIN_ACCESS_DATE = SubtractDays(School.counts_as_of_date, TEACHER_ROLL_MAX_AGE_DAYS)
_IS_RECENT_SLOT = (
    func.coalesce(TimetableSlot.valid_until, School.counts_as_of_date) >= _MIN_ACCESS_DATE
)
# A slot that is deleted on the day of its creation, without a roll, is an entry error.
IS_TAUGHT_SLOT = or_(
    TimetableSlot.valid_until.is_distinct_from(TimetableSlot.created_date),
    TimetableSlot.successor_id.is_not(None),
    exists().where(RollSubmission.slot_id == TimetableSlot.id),
)


# The ClassSupervisor rows that are in effect, with user_id.
supervised_class = (
    select(*ClassSupervisor.__table__.columns, Member.user_id)
    .join(Member, Member.id == ClassSupervisor.member_id)
    .join(ClassGroup, ClassGroup.id == ClassSupervisor.class_id)
    .where(Member.active, ~ClassGroup.archived)
    .subquery("supervised_class")
)

# class_id and user_id, for each class that a teacher supervises, teaches or recently taught.
teacher_class = union_all(
    select(supervised_class.c.class_id, supervised_class.c.user_id),
    select(TimetableSlot.class_id, Member.user_id)
    .join(School, School.id == TimetableSlot.school_id)
    .join(Member, Member.id == TimetableSlot.teacher_member_id)
    .where(Member.active, _IS_RECENT_SLOT, IS_TAUGHT_SLOT),
    select(TimetableSlot.class_id, Member.user_id)
    .select_from(TimetableSlot)
    .join(
        Substitution,
        and_(
            Substitution.school_id == TimetableSlot.school_id,
            Substitution.slot_id == TimetableSlot.id,
        ),
    )
    .join(School, School.id == TimetableSlot.school_id)
    .join(Member, Member.id == Substitution.teacher_member_id)
    .where(Member.active, Substitution.date.between(_MIN_ACCESS_DATE, School.counts_as_of_date)),
).subquery("teacher_class")


caller_supervised_class = _define_scope(
    "caller_supervised_class",
    select(supervised_class.c.class_id.label("id")).where(
        supervised_class.c.user_id == current_user_id
    ),
)

caller_supervised_pupil = _define_scope(
    "caller_supervised_pupil",
    select(Pupil.id).where(Pupil.class_id.in_(select(caller_supervised_class.c.id))),
)

_SELECT_SLOTS = select(TimetableSlot.id, _IS_RECENT_SLOT.label("is_recent")).join(
    School, School.id == TimetableSlot.school_id
)

# The slots whose rolls the user takes, as their teacher or as a supervisor of their class.
caller_slot = _define_scope(
    "caller_slot",
    union_all(
        _SELECT_SLOTS.join(caller_member, caller_member.c.id == TimetableSlot.teacher_member_id),
        _SELECT_SLOTS.join(
            caller_supervised_class, caller_supervised_class.c.id == TimetableSlot.class_id
        ),
    ),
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
    select(teacher_class.c.class_id.label("id")).where(
        teacher_class.c.user_id == func.get_current_user_id()
    ),
)

caller_pupil = _define_scope(
    "caller_pupil", select(Pupil.id).where(Pupil.class_id.in_(select(caller_class.c.id)))
)

caller_child = _define_scope(
    "caller_child",
    select(Pupil.id, Pupil.class_id)
    .join(ParentLink, ParentLink.pupil_id == Pupil.id)
    .join(caller_member, caller_member.c.id == ParentLink.parent_member_id),
)


def select_caller_school_ids(permission: Permission) -> Select[UUID]:
    """Select the schools for the whole of which the current user holds permission."""
    roles = [role.value for role in list_roles(permission, Scope.SCHOOL)]
    return select(caller_member.c.school_id).where(caller_member.c.role.in_(roles))
