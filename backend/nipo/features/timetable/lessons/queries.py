"""A lesson's pupils, teacher and closure."""

from datetime import date
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
    exists,
    func,
    or_,
    select,
)
from sqlalchemy.orm import aliased

from nipo.access.entities import get_entity
from nipo.access.permissions import Permission, Scope, find_scope
from nipo.database.access import bypass_row_policies
from nipo.database.scopes import supervised_class
from nipo.database.session import db, has_row
from nipo.errors import InvalidInputError
from nipo.features.timetable.lessons.rules import validate_roll_date
from nipo.models import (
    ClassSupervisor,
    ClosureClass,
    Enrollment,
    LessonCancellation,
    LessonReassignment,
    Member,
    PupilGroupMember,
    School,
    SchoolClosure,
    Substitution,
    TimetableSlot,
)
from nipo.rules.roll_modes import RegisterKind, RollModePeriod

DateOperand = date | SQLColumnExpression[date]
IdOperand = UUID | SQLColumnExpression[UUID]
# One slot, or the TimetableSlot of the enclosing query.
SlotOperand = TimetableSlot | type[TimetableSlot]

IS_REGISTER = TimetableSlot.register_kind.is_not(None)


def build_enrolled_condition(start_date: DateOperand, end_date: DateOperand) -> ColumnElement[bool]:
    """Match each Enrollment that covers a date from start_date to end_date, both inclusive."""
    return and_(
        or_(Enrollment.start_date.is_(None), Enrollment.start_date <= end_date),
        or_(Enrollment.end_date.is_(None), Enrollment.end_date > start_date),
    )


def build_group_condition(
    group_id: UUID | SQLColumnExpression[UUID | None], lesson_date: DateOperand
) -> ColumnElement[bool]:
    """Match each Enrollment whose pupil is in the group on lesson_date."""
    return (
        exists()
        .where(
            PupilGroupMember.group_id == group_id,
            PupilGroupMember.pupil_id == Enrollment.pupil_id,
            or_(PupilGroupMember.start_date.is_(None), PupilGroupMember.start_date <= lesson_date),
            or_(PupilGroupMember.end_date.is_(None), PupilGroupMember.end_date > lesson_date),
        )
        .correlate_except(PupilGroupMember)
    )


def build_overlap_condition(slot: SlotOperand) -> ColumnElement[bool]:
    """Match each TimetableSlot whose half-open interval overlaps that of slot."""
    return and_(
        TimetableSlot.weekday == slot.weekday,
        TimetableSlot.start < slot.end,
        TimetableSlot.end > slot.start,
    )


def select_class_pupil_ids(class_id: IdOperand, day: DateOperand) -> Select[UUID]:
    return (
        select(Enrollment.pupil_id)
        .where(Enrollment.class_id == class_id, build_enrolled_condition(day, day))
        .correlate_except(Enrollment)
    )


def select_lesson_pupil_ids(slot: SlotOperand, lesson_date: DateOperand) -> Select[UUID]:
    class_pupil_ids = select_class_pupil_ids(slot.class_id, lesson_date)
    if slot.group_id is None:
        return class_pupil_ids
    is_in_group = build_group_condition(slot.group_id, lesson_date)
    if isinstance(slot, TimetableSlot):
        return class_pupil_ids.where(is_in_group)
    return class_pupil_ids.where(TimetableSlot.group_id.is_(None) | is_in_group)


def build_register_day_condition(class_id: IdOperand, day: DateOperand) -> ColumnElement[bool]:
    """Hold when the class marks registers on day. Only its register slots then take a roll."""
    slot = aliased(TimetableSlot)
    return (
        exists()
        .where(
            slot.class_id == class_id,
            slot.register_kind.is_not(None),
            func.coalesce(slot.valid_from, day) <= day,
            func.coalesce(slot.valid_until, day) >= day,
        )
        .correlate_except(slot)
    )


def list_suspensions(school: School, register_kind: RegisterKind | None) -> list[RollModePeriod]:
    """Return the periods in which a slot takes no roll, because the school marks registers."""
    periods = school.roll_mode_periods
    return [] if register_kind else [period for period in periods if period.has_registers]


def select_first_supervisor_id(class_id: IdOperand) -> ScalarSelect[UUID]:
    return (
        select(supervised_class.c.member_id)
        .where(supervised_class.c.class_id == class_id)
        .order_by(supervised_class.c.position)
        .limit(1)
        .correlate_except(supervised_class)
        .scalar_subquery()
    )


def select_closure_names(
    school_id: IdOperand, day: DateOperand, class_id: IdOperand | None = None
) -> Select[str]:
    """Select the closures of the whole school that hold day, and those of class_id."""
    scopes: list[ColumnElement[bool]] = [SchoolClosure.is_school_wide.expression]
    if class_id is not None:
        scopes.append(
            exists()
            .where(ClosureClass.closure_id == SchoolClosure.id, ClosureClass.class_id == class_id)
            .correlate_except(ClosureClass)
        )
    return select(SchoolClosure.name).where(
        SchoolClosure.school_id == school_id,
        SchoolClosure.start_date <= day,
        SchoolClosure.end_date >= day,
        or_(*scopes),
    )


_SELECT_CLOSURE_NAMES = select_closure_names(
    bindparam("school_id"), bindparam("date"), bindparam("class_id")
)


def find_closure_name(slot: TimetableSlot, lesson_date: date) -> str | None:
    parameters = {"school_id": slot.school_id, "date": lesson_date, "class_id": slot.class_id}
    return db.session.scalar(_SELECT_CLOSURE_NAMES, parameters)


def validate_lesson_date(
    school: School, slot: TimetableSlot, lesson_date: date, *, today: date = date.max
) -> None:
    """Raise unless the slot has a lesson on lesson_date. Without today, it can be a future one."""
    validate_roll_date(
        lesson_date,
        today=today,
        weekday=slot.weekday,
        slot_dates=slot.valid_dates,
        closure_name=find_closure_name(slot, lesson_date),
    )
    suspensions = list_suspensions(school, slot.register_kind)
    if any(lesson_date in period.dates for period in suspensions):
        message = f"slot_id={slot.id} takes no roll on date={lesson_date}, which has registers"
        raise InvalidInputError("roll_mode_mismatch", message, field="date")


def is_lesson_teacher(member_id: UUID, slot: TimetableSlot, lesson_date: date) -> bool:
    """Return whether the member teaches the slot, substitutes that day or supervises its class."""
    return (
        slot.teacher_member_id == member_id
        or has_row(
            supervised_class.c.class_id == slot.class_id, supervised_class.c.member_id == member_id
        )
        or has_row(
            Substitution.school_id == slot.school_id,
            Substitution.date == lesson_date,
            Substitution.slot_id == slot.id,
            Substitution.teacher_member_id == member_id,
        )
    )


def can_take_roll(member: Member, slot: TimetableSlot, lesson_date: date) -> bool:
    has_school_scope = find_scope(member.role, Permission.TAKE_ROLL) is Scope.SCHOOL
    return has_school_scope or is_lesson_teacher(member.id, slot, lesson_date)


@bypass_row_policies()
def is_former_teacher(member_id: UUID, slot: TimetableSlot, lesson_date: date) -> bool:
    """The supervisor of an archived class is one too."""
    return _has_reassignment(member_id, slot, lesson_date) or has_row(
        ClassSupervisor.class_id == slot.class_id, ClassSupervisor.member_id == member_id
    )


@bypass_row_policies()
def _has_reassignment(member_id: UUID, slot: TimetableSlot, lesson_date: date) -> bool:
    return has_row(
        LessonReassignment.teacher_member_id == member_id,
        LessonReassignment.slot_id == slot.id,
        or_(LessonReassignment.date.is_(None), LessonReassignment.date == lesson_date),
    )


def find_same_lesson_successor(slot: TimetableSlot, lesson_date: date) -> TimetableSlot | None:
    """Return the later version of slot that has the same pupils on lesson_date."""
    successor = slot
    while successor.successor_id and successor.valid_dates.end_date < lesson_date:
        successor = get_entity(TimetableSlot, successor.successor_id)
    has_same_lesson = (
        successor.class_id == slot.class_id
        and successor.group_id == slot.group_id
        and successor.weekday == slot.weekday
        and lesson_date in successor.valid_dates
    )
    return successor if successor is not slot and has_same_lesson else None


def find_reassigned_slot(
    member_id: UUID, slot: TimetableSlot, lesson_date: date
) -> TimetableSlot | None:
    """Return the successor that has the same lesson, if the member has lost it in slot.

    A substitute has, even if their substitution has moved to the successor.
    """
    successor = find_same_lesson_successor(slot, lesson_date)
    if successor is None:
        return None
    is_reassigned = slot.teacher_member_id == member_id != successor.teacher_member_id
    return successor if is_reassigned or _has_reassignment(member_id, slot, lesson_date) else None


def find_cancellation(slot: TimetableSlot, lesson_date: date) -> LessonCancellation | None:
    return db.session.scalar(
        select(LessonCancellation).filter_by(
            school_id=slot.school_id, date=lesson_date, slot_id=slot.id
        )
    )
