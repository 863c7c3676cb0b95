from collections.abc import Sequence
from datetime import date, datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, func, or_, select

from nipo.access.entities import get_entity
from nipo.database.session import db, has_row
from nipo.features.timetable.groups.queries import select_intersecting_group_ids
from nipo.features.timetable.lessons.queries import IS_REGISTER, build_overlap_condition
from nipo.features.timetable.lessons.rules import has_started_lesson
from nipo.features.timetable.queries import SELECT_SLOTS
from nipo.features.timetable.schemas import TimetableSlotResponse
from nipo.models import LessonCancellation, Roll, RollSubmission, TimetableSlot


class Overlap(NamedTuple):
    slot: TimetableSlotResponse
    # False when the slots conflict only by their teacher.
    has_same_pupils: bool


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
            LessonCancellation.school_id == slot.school_id,
            LessonCancellation.slot_id == slot.id,
            LessonCancellation.date <= local_now.date(),
        )
    )


def find_overlapping_slot(slot: TimetableSlot) -> Overlap | None:
    """Search the slots that are on the timetable."""
    return _find_overlap(slot, TimetableSlot.valid_until.is_(None))


def find_overlapping_last_lesson(slot: TimetableSlot, today: date) -> Overlap | None:
    """Search the slots that ended today and still have today's lesson."""
    if slot.weekday != today.isoweekday() or today not in slot.valid_dates:
        return None
    return _find_overlap(
        slot, (TimetableSlot.valid_until == today) & TimetableSlot.cancelled_date.is_(None)
    )


def list_simultaneous_slots(slot: TimetableSlot, today: date) -> Sequence[TimetableSlot]:
    """Return the teacher's other slots with the same times, including those that ended today."""
    return db.session.scalars(
        select(TimetableSlot).where(
            TimetableSlot.teacher_member_id == slot.teacher_member_id,
            TimetableSlot.id != slot.id,
            func.coalesce(TimetableSlot.valid_until, today) >= today,
            _build_same_times_condition(slot),
        )
    ).all()


def _find_overlap(slot: TimetableSlot, condition: ColumnElement[bool]) -> Overlap | None:
    """Search the class's slots first, then the teacher's."""
    has_same_pupils = _build_pupil_conflict(slot)
    row = db.session.execute(
        SELECT_SLOTS.add_columns(has_same_pupils.label("has_same_pupils"))
        .where(
            condition,
            ~IS_REGISTER,
            or_(has_same_pupils, _build_teacher_conflict(slot)),
            TimetableSlot.id != slot.id,
            build_overlap_condition(slot),
        )
        .order_by(has_same_pupils.desc(), TimetableSlot.start)
    ).first()
    return Overlap(TimetableSlotResponse.model_validate(row), row.has_same_pupils) if row else None


def _build_pupil_conflict(slot: TimetableSlot) -> ColumnElement[bool]:
    has_same_class = TimetableSlot.class_id == slot.class_id
    if slot.group_id is None:
        return has_same_class
    return has_same_class & or_(
        TimetableSlot.group_id.is_(None),
        TimetableSlot.group_id == slot.group_id,
        TimetableSlot.group_id.in_(select_intersecting_group_ids(slot.group_id)),
    )


def _build_teacher_conflict(slot: TimetableSlot) -> ColumnElement[bool]:
    has_same_teacher = TimetableSlot.teacher_member_id == slot.teacher_member_id
    if not slot.is_combined:
        return has_same_teacher
    return has_same_teacher & ~and_(TimetableSlot.is_combined, _build_same_times_condition(slot))


def _build_same_times_condition(slot: TimetableSlot) -> ColumnElement[bool]:
    return and_(
        TimetableSlot.weekday == slot.weekday,
        TimetableSlot.start == slot.start,
        TimetableSlot.end == slot.end,
    )
