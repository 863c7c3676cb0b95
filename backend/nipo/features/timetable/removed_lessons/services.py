"""Finds a slot for the roll that an offline phone took from an outdated timetable."""

from datetime import date

from sqlalchemy import select, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db, insert_entity
from nipo.features.timetable.lessons.queries import (
    IS_REGISTER,
    find_same_lesson_successor,
    is_former_teacher,
    select_class_pupil_ids,
)
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Member, School, TimetableSlot


def resolve_removed_lesson(
    member: Member, slot: TimetableSlot, lesson_date: date
) -> TimetableSlot | None:
    """Return that day's register or a single-lesson slot, or None if no lesson was removed."""
    if not _is_removed_lesson(member, slot, lesson_date):
        return None
    return _resolve_slot(member.school, slot, lesson_date)


# The roll's author can be a teacher, who has no write access to slots.
@bypass_row_policies()
def clear_cancelled_date(slot: TimetableSlot) -> None:
    """List the slot's last lesson again, so that its roll can be opened and corrected."""
    db.session.execute(update(TimetableSlot).filter_by(id=slot.id).values(cancelled_date=None))
    publish_change(slot.school_id, Topic.TIMETABLE)


def _is_removed_lesson(member: Member, slot: TimetableSlot, lesson_date: date) -> bool:
    if lesson_date < max(slot.created_date, slot.valid_dates.start_date):
        return False
    if lesson_date.isoweekday() != slot.weekday:
        # replace_slot records a reassignment when it changes the weekday in place.
        return member.id == slot.teacher_member_id and is_former_teacher(
            member.id, slot, lesson_date
        )
    is_suspended = slot.register_kind is None and any(
        period.has_registers
        and lesson_date in period.dates
        and slot.created_date < period.dates.start_date
        for period in member.school.roll_mode_periods
    )
    return is_suspended or lesson_date > slot.valid_dates.end_date


# A former teacher reads no enrollment of the class.
@bypass_row_policies()
def _resolve_slot(school: School, slot: TimetableSlot, lesson_date: date) -> TimetableSlot | None:
    if not db.session.scalar(select_class_pupil_ids(slot.class_id, lesson_date).limit(1)):
        return None
    if school.get_roll_mode_period(lesson_date).has_registers:
        return _find_register(slot, lesson_date)
    # The app offers to copy a refused roll to this successor.
    if find_same_lesson_successor(slot, lesson_date):
        return None
    return _get_or_create_single_slot(slot, lesson_date)


def _find_register(slot: TimetableSlot, lesson_date: date) -> TimetableSlot | None:
    """Return the last register that starts before slot ends, else the day's first."""
    statement = (
        select(TimetableSlot)
        .filter_by(class_id=slot.class_id, weekday=lesson_date.isoweekday())
        .where(IS_REGISTER)
        .order_by(TimetableSlot.start)
    )
    registers = [item for item in db.session.scalars(statement) if lesson_date in item.valid_dates]
    started_registers = [item for item in registers if item.start < slot.end]
    return started_registers[-1] if started_registers else next(iter(registers), None)


def _get_or_create_single_slot(slot: TimetableSlot, lesson_date: date) -> TimetableSlot:
    """It has no teacher, so it grants no access, and its cancelled_date expects no roll."""
    values = {
        "school_id": slot.school_id,
        "class_id": slot.class_id,
        "group_id": slot.group_id,
        "teacher_member_id": None,
        "subject": slot.subject,
        "weekday": lesson_date.isoweekday(),
        "start": slot.start,
        "end": slot.end,
        "valid_from": lesson_date,
        "valid_until": lesson_date,
    }
    return db.session.scalar(select(TimetableSlot).filter_by(**values)) or insert_entity(
        TimetableSlot(**values, created_date=slot.created_date, cancelled_date=lesson_date)
    )
