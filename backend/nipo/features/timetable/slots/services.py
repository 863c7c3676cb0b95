"""Adds, replaces and ends slots without changing a past lesson.

The caller authorizes the change and publishes it. add_slot and replace_slot validate nothing, so
that a batch can swap two slots: pass their results to schedule_slots once all are written.
"""

from collections.abc import Collection, Iterable, Mapping
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import select, update

from nipo.database.session import db, insert_entity
from nipo.errors import InvalidInputError
from nipo.features.timetable.lessons.services import record_reassignment
from nipo.features.timetable.slots.queries import (
    Overlap,
    find_overlapping_last_lesson,
    find_overlapping_slot,
    has_past_lesson,
    list_simultaneous_slots,
)
from nipo.integrations.clock import get_local_now, get_today
from nipo.models import Excuse, LessonCancellation, Roll, School, Substitution, TimetableSlot
from nipo.rules.periods import ONE_DAY

# Values of TimetableSlot, by column name.
SlotValues = Mapping[str, object]

# No roll or report shows these fields.
_UNVERSIONED_FIELDS = frozenset({"room", "is_combined"})
# A change to one of these fields changes which dates expect a roll.
_RECURRENCE_FIELDS = frozenset({"class_id", "weekday"})


def add_slot(school: School, values: SlotValues) -> TimetableSlot:
    today = get_today(school.timezone)
    return insert_entity(TimetableSlot(**values, school_id=school.id, created_date=today))


def filter_changed_values(slot: TimetableSlot, values: SlotValues) -> dict[str, object]:
    return {name: value for name, value in values.items() if value != getattr(slot, name)}


def replace_slot(school: School, slot: TimetableSlot, values: SlotValues) -> TimetableSlot:
    """Return slot with values applied or, if it has a past lesson, a successor from tomorrow."""
    changes = filter_changed_values(slot, values)
    now = get_local_now(school.timezone)
    if changes.keys() - _UNVERSIONED_FIELDS and has_past_lesson(slot, now):
        current_slot = _create_successor(slot, changes, now.date())
    else:
        current_slot = slot
        if changes.keys() & {"teacher_member_id", "weekday"} and slot.teacher_member_id:
            record_reassignment(slot, slot.teacher_member_id)
        for name, value in changes.items():
            setattr(slot, name, value)
        if changes.keys() & _RECURRENCE_FIELDS:
            slot.created_date = now.date()
    _delete_obsolete_substitutions(school.id, {slot, current_slot})
    if changes.keys() & _RECURRENCE_FIELDS:
        _delete_obsolete_cancellations(school, [slot])
    return current_slot


def combine_slots(school: School, slots: Iterable[TimetableSlot]) -> None:
    """Mark slots as combined, with their teachers' other slots that have the same times."""
    today = get_today(school.timezone)
    for slot in slots:
        for combined_slot in (slot, *list_simultaneous_slots(slot, today)):
            combined_slot.is_combined = True


def schedule_slots(
    school: School, slots: Iterable[TimetableSlot], *, may_start_tomorrow: bool
) -> None:
    """Validate the slots' times, and start from tomorrow one that overlaps only today's lesson.

    Unless may_start_tomorrow, that overlap is refused when the lesson is of a replaced slot.
    """
    today = get_today(school.timezone)
    for slot in slots:
        if slot.start >= slot.end:
            message = f"start={slot.start:%H:%M} is not before end={slot.end:%H:%M}"
            raise InvalidInputError("slot_times_invalid", message, field="end")
        if overlap := find_overlapping_slot(slot):
            raise _build_overlap_error(slot, overlap)
        if overlap := find_overlapping_last_lesson(slot, today):
            if overlap.slot.successor_id and not may_start_tomorrow:
                raise _build_overlap_error(slot, overlap)
            slot.valid_from = today + ONE_DAY


def end_slots(school: School, slots: Collection[TimetableSlot]) -> None:
    now = get_local_now(school.timezone)
    today = now.date()
    slot_ids_with_roll = set(
        db.session.scalars(
            select(Roll.slot_id)
            .filter_by(school_id=school.id, date=today)
            .where(Roll.class_id.in_({slot.class_id for slot in slots}))
        )
    )
    for slot in slots:
        slot.valid_until = today
        # A slot that is deleted on the day of its creation is an entry error.
        has_ended = slot.end <= now.time() and slot.created_date < today
        is_counted = has_ended or slot.id in slot_ids_with_roll
        if slot.weekday == today.isoweekday() and not is_counted:
            slot.cancelled_date = today
    _delete_obsolete_substitutions(school.id, slots)
    _delete_obsolete_cancellations(school, slots)


def restore_slots(slots: Iterable[TimetableSlot]) -> list[TimetableSlot]:
    """Revert end_slots for those of slots that overlap no current slot, and return them."""
    restored_slots = [slot for slot in slots if not find_overlapping_slot(slot)]
    for slot in restored_slots:
        slot.valid_until = slot.cancelled_date = None
    return restored_slots


def _build_overlap_error(slot: TimetableSlot, overlap: Overlap) -> InvalidInputError:
    other_slot = overlap.slot
    start, end = f"{other_slot.start:%H:%M}", f"{other_slot.end:%H:%M}"
    details: dict[str, str | int] = {
        "conflict": "class" if overlap.has_same_pupils else "teacher",
        "class_name": other_slot.class_name,
        "teacher_name": other_slot.teacher_name or "",
        "subject": other_slot.subject,
        "weekday": slot.weekday,
        "start": start,
        "end": end,
    }
    if other_slot.group_name:
        details["group_name"] = other_slot.group_name
    if other_slot.valid_until:
        details["valid_until"] = other_slot.valid_until.isoformat()
    message = f"slot overlaps slot_id={other_slot.id} on weekday={slot.weekday} ({start}-{end})"
    return InvalidInputError("slot_overlap", message, field="start", details=details)


def _create_successor(slot: TimetableSlot, changes: SlotValues, today: date) -> TimetableSlot:
    values = {column.key: getattr(slot, column.key) for column in TimetableSlot.__table__.columns}
    values |= {**changes, "id": uuid4(), "created_date": today, "valid_from": today + ONE_DAY}
    successor = insert_entity(TimetableSlot(**values))
    slot.valid_until = today
    slot.successor_id = successor.id
    transfer_future_references(slot, successor, today)
    return successor


def transfer_future_references(
    slot: TimetableSlot, successor: TimetableSlot, last_date: date
) -> None:
    """Move the references to lessons after last_date, when successor has those same lessons."""
    if (successor.class_id, successor.weekday) != (slot.class_id, slot.weekday):
        return
    substitutions = db.session.scalars(
        select(Substitution)
        .filter_by(school_id=slot.school_id, slot_id=slot.id)
        .where(Substitution.date > last_date)
    ).all()
    for substitution in substitutions:
        record_reassignment(slot, substitution.teacher_member_id, substitution.date)
        substitution.slot_id = successor.id
    db.session.execute(
        update(LessonCancellation)
        .filter_by(school_id=slot.school_id, slot_id=slot.id)
        .where(LessonCancellation.date > last_date)
        .values(slot_id=successor.id)
        .execution_options(synchronize_session=False)
    )
    excuses = db.session.scalars(
        select(Excuse)
        .filter_by(school_id=slot.school_id, slot_id=slot.id)
        .where(Excuse.end_date > last_date)
    ).all()
    for excuse in excuses:
        future_excuse = (
            excuse if excuse.start_date > last_date else _split_excuse(excuse, last_date)
        )
        future_excuse.slot_id = successor.id


def _delete_obsolete_substitutions(school_id: UUID, slots: Collection[TimetableSlot]) -> None:
    """Delete those whose lesson no longer exists, or whose substitute now teaches the slot."""
    slots_by_id = {slot.id: slot for slot in slots}
    substitutions = db.session.scalars(
        select(Substitution).where(
            Substitution.school_id == school_id, Substitution.slot_id.in_(slots_by_id)
        )
    ).all()
    for substitution in substitutions:
        slot = slots_by_id[substitution.slot_id]
        if (
            not _has_lesson(slot, substitution.date)
            or substitution.teacher_member_id == slot.teacher_member_id
        ):
            record_reassignment(slot, substitution.teacher_member_id, substitution.date)
            db.session.delete(substitution)


def _delete_obsolete_cancellations(school: School, slots: Collection[TimetableSlot]) -> None:
    """Delete those of future lessons that no longer exist, which reports would count."""
    slots_by_id = {slot.id: slot for slot in slots}
    cancellations = db.session.scalars(
        select(LessonCancellation).where(
            LessonCancellation.school_id == school.id,
            LessonCancellation.date > get_today(school.timezone),
            LessonCancellation.slot_id.in_(slots_by_id),
        )
    ).all()
    for cancellation in cancellations:
        if not _has_lesson(slots_by_id[cancellation.slot_id], cancellation.date):
            db.session.delete(cancellation)


def _has_lesson(slot: TimetableSlot, lesson_date: date) -> bool:
    return lesson_date.isoweekday() == slot.weekday and lesson_date in slot.valid_dates


def _split_excuse(excuse: Excuse, last_date: date) -> Excuse:
    """End excuse on last_date, and return a copy that covers its remaining dates."""
    future_excuse = Excuse(
        school_id=excuse.school_id,
        pupil_id=excuse.pupil_id,
        start_date=last_date + ONE_DAY,
        end_date=excuse.end_date,
        note=excuse.note,
        is_confidential=excuse.is_confidential,
        author_member_id=excuse.author_member_id,
        state=excuse.state,
        created_at=excuse.created_at,
    )
    excuse.end_date = last_date
    db.session.add(future_excuse)
    return future_excuse
