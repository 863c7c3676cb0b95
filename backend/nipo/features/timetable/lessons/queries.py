"""A lesson's pupils, teacher and closure."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, or_, select

from nipo.database.scopes import supervised_class
from nipo.database.session import db, has_row
from nipo.features.timetable.lessons.rules import validate_roll_date
from nipo.models import Enrollment, SchoolClosure, Substitution, TimetableSlot

DateOperand = date | SQLColumnExpression[date]
# One slot, or the TimetableSlot of the enclosing query.
SlotOperand = TimetableSlot | type[TimetableSlot]


def build_enrolled_condition(start_date: DateOperand, end_date: DateOperand) -> ColumnElement[bool]:
    """Match each Enrollment that covers a date from start_date to end_date, both inclusive."""
    return and_(
        or_(Enrollment.start_date.is_(None), Enrollment.start_date <= end_date),
        or_(Enrollment.end_date.is_(None), Enrollment.end_date > start_date),
    )


def select_lesson_pupil_ids(slot: SlotOperand, lesson_date: DateOperand) -> Select[UUID]:
    return (
        select(Enrollment.pupil_id)
        .where(
            Enrollment.class_id == slot.class_id, build_enrolled_condition(lesson_date, lesson_date)
        )
        .correlate_except(Enrollment)
    )


def select_closure_names(
    school_id: UUID | SQLColumnExpression[UUID], day: DateOperand
) -> Select[str]:
    return select(SchoolClosure.name).where(
        SchoolClosure.school_id == school_id,
        SchoolClosure.start_date <= day,
        SchoolClosure.end_date >= day,
    )


def validate_lesson_date(slot: TimetableSlot, lesson_date: date, *, today: date = date.max) -> None:
    """Raise unless the slot has a lesson on lesson_date. Without today, it can be a future one."""
    closure_name = db.session.scalar(select_closure_names(slot.school_id, lesson_date))
    validate_roll_date(
        lesson_date,
        today=today,
        weekday=slot.weekday,
        slot_dates=slot.valid_dates,
        closure_name=closure_name,
    )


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
