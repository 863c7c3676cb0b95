from datetime import date, datetime

from sqlalchemy import ColumnElement, or_

from nipo.access.entities import get_entity
from nipo.database.session import db, has_row
from nipo.features.timetable.queries import SELECT_SLOTS
from nipo.features.timetable.schemas import TimetableSlotResponse
from nipo.features.timetable.slots.rules import has_started_lesson
from nipo.models import LessonCancellation, Roll, RollSubmission, TimetableSlot


def get_latest_version(slot: TimetableSlot) -> TimetableSlot:
    while slot.successor_id:
        slot = get_entity(TimetableSlot, slot.successor_id)
    return slot


def has_past_lesson(slot: TimetableSlot, local_now: datetime) -> bool:
    """A lesson that has started counts without a roll, which can still be queued on a phone.

    On the day of the slot's creation it does not, so that an entry error can be corrected.
    """
    since = max(slot.created_date, slot.valid_dates.start_date)
    if slot.created_date < local_now.date() and has_started_lesson(
        slot.weekday, slot.start, since=since, local_now=local_now
    ):
        return True
    return (
        has_row(RollSubmission.slot_id == slot.id)
        or has_row(
            Roll.school_id == slot.school_id,
            Roll.class_id == slot.class_id,
            Roll.slot_id == slot.id,
        )
        or has_row(
            LessonCancellation.slot_id == slot.id, LessonCancellation.date <= local_now.date()
        )
    )


def find_overlapping_slot(slot: TimetableSlot) -> TimetableSlotResponse | None:
    """Search the slots that are on the timetable."""
    return _find_overlap(slot, TimetableSlot.valid_until.is_(None))


def find_overlapping_last_lesson(slot: TimetableSlot, today: date) -> TimetableSlotResponse | None:
    """Search the slots that ended today and still have today's lesson."""
    if slot.weekday != today.isoweekday() or today not in slot.valid_dates:
        return None
    return _find_overlap(
        slot, (TimetableSlot.valid_until == today) & TimetableSlot.cancelled_date.is_(None)
    )


def _find_overlap(
    slot: TimetableSlot, condition: ColumnElement[bool]
) -> TimetableSlotResponse | None:
    """Compare half-open intervals, first with the class's slots and then with the teacher's."""
    has_same_class = TimetableSlot.class_id == slot.class_id
    row = db.session.execute(
        SELECT_SLOTS.where(
            condition,
            or_(has_same_class, TimetableSlot.teacher_member_id == slot.teacher_member_id),
            TimetableSlot.id != slot.id,
            TimetableSlot.weekday == slot.weekday,
            TimetableSlot.start < slot.end,
            TimetableSlot.end > slot.start,
        ).order_by(has_same_class.desc(), TimetableSlot.start)
    ).first()
    return TimetableSlotResponse.model_validate(row) if row else None
