"""Timetable changes. None of them alters a past roll or a past count of missing rolls."""

from collections.abc import Collection
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import exists, or_, select, update

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entity
from nipo.access.permissions import Permission, find_scope
from nipo.database.session import db, insert_entity
from nipo.errors import ConflictError, InvalidInputError
from nipo.features.timetable.expected_rolls.queries import select_missing_lessons
from nipo.features.timetable.queries import build_overlap_condition, find_overlapping_slot
from nipo.features.timetable.schemas import TimetableSlotCreate, TimetableSlotUpdate
from nipo.integrations.clock import get_local_now, get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import (
    ClassGroup,
    Excuse,
    Member,
    Pupil,
    Roll,
    RollSubmission,
    School,
    Substitution,
    TimetableSlot,
)
from nipo.rules.periods import ONE_DAY, DateRange

# A change to one of these fields changes which dates expect a roll.
_RECURRENCE_FIELDS = frozenset({"class_id", "weekday"})
_SCHEDULE_FIELDS = _RECURRENCE_FIELDS | {"start", "end", "teacher_member_id"}


def create_slots(caller: Caller, payload: TimetableSlotCreate) -> TimetableSlot:
    """Create one slot for each requested weekday, and return that of payload.weekday."""
    class_group, admin = load_for_write(
        caller, ClassGroup, payload.class_id, Permission.MANAGE_TIMETABLE
    )
    school = admin.school
    if slot := find_created_entity(TimetableSlot, payload.id, school_id=school.id):
        return slot
    class_group.require_active()
    validate_teacher(payload.teacher_member_id, school.id)

    values = payload.model_dump(exclude={"id", "weekday", "repeat_weekdays"})
    today = get_today(school.timezone)
    slots = [
        insert_entity(
            TimetableSlot(
                **values,
                id=payload.id if day == payload.weekday else uuid4(),
                school_id=school.id,
                weekday=day,
                created_date=today,
            )
        )
        for day in dict.fromkeys([payload.weekday, *payload.repeat_weekdays])
    ]
    for slot in slots:
        _validate_times(slot)
        _defer_first_expected_roll(slot, today)
    _publish_timetable_change(school.id, {payload.class_id})
    return slots[0]


def update_slot(caller: Caller, slot_id: UUID, payload: TimetableSlotUpdate) -> TimetableSlot:
    """Return the slot, or its successor when an edit in place would change its past lessons."""
    slot, admin = load_for_write(caller, TimetableSlot, slot_id, Permission.MANAGE_TIMETABLE)
    school = admin.school
    if slot.valid_until is not None:
        raise ConflictError("slot_ended", f"slot_id={slot_id} ended on {slot.valid_until}")
    changed_fields = {
        name for name, value in payload.get_changes().items() if value != getattr(slot, name)
    }
    if payload.class_id:
        get_entity(ClassGroup, payload.class_id, school_id=school.id).require_active()
    if payload.teacher_member_id and "teacher_member_id" in changed_fields:
        validate_teacher(payload.teacher_member_id, school.id)
    _publish_timetable_change(school.id, {slot.class_id, payload.class_id or slot.class_id})

    today = get_today(school.timezone)
    if _requires_successor(school, slot, changed_fields):
        updated_slot = _create_successor(slot, payload, today)
    else:
        updated_slot = slot
        payload.apply_changes(slot)
        if changed_fields & _RECURRENCE_FIELDS:
            slot.created_date = today
            _defer_first_expected_roll(slot, today)
    _validate_times(updated_slot)
    delete_obsolete_substitutions(school.id, {slot, updated_slot})
    return updated_slot


def delete_slot(caller: Caller, slot_id: UUID) -> None:
    slot, admin = load_for_write(caller, TimetableSlot, slot_id, Permission.MANAGE_TIMETABLE)
    if slot.valid_until is None:
        _end_slots(admin.school, slot.class_id, [slot])


def end_class_slots(school: School, class_id: UUID) -> None:
    """Remove every slot of the class from the timetable."""
    slots = db.session.scalars(
        select(TimetableSlot).where(
            TimetableSlot.class_id == class_id, TimetableSlot.valid_until.is_(None)
        )
    )
    _end_slots(school, class_id, list(slots))


def validate_teacher(member_id: UUID, school_id: UUID) -> None:
    member = get_entity(Member, member_id, school_id=school_id)
    if not find_scope(member.role, Permission.TEACH_LESSONS) or not member.active:
        message = f"teacher_member_id={member_id} is not an active teacher"
        raise InvalidInputError("teacher_invalid", message, field="teacher_member_id")


def _validate_times(slot: TimetableSlot) -> None:
    if slot.start >= slot.end:
        message = f"start={slot.start:%H:%M} is not before end={slot.end:%H:%M}"
        raise InvalidInputError("slot_times_invalid", message, field="end")
    other_slot = find_overlapping_slot(slot)
    if other_slot:
        start, end = f"{other_slot.start:%H:%M}", f"{other_slot.end:%H:%M}"
        raise InvalidInputError(
            "slot_overlap",
            f"slot overlaps slot_id={other_slot.id} on weekday={slot.weekday} ({start}-{end})",
            field="start",
            details={
                "conflict": "class" if other_slot.class_id == slot.class_id else "teacher",
                "class_name": other_slot.class_name,
                "teacher_name": other_slot.teacher_name or "",
                "subject": other_slot.subject,
                "weekday": slot.weekday,
                "start": start,
                "end": end,
            },
        )


def _requires_successor(school: School, slot: TimetableSlot, changed_fields: set[str]) -> bool:
    if not changed_fields & _SCHEDULE_FIELDS:
        return False
    history_conditions = [
        exists().where(
            Roll.school_id == school.id, Roll.class_id == slot.class_id, Roll.slot_id == slot.id
        ),
        exists().where(RollSubmission.slot_id == slot.id),
    ]
    if changed_fields & _RECURRENCE_FIELDS:
        past_dates = DateRange(slot.created_date, get_today(school.timezone) - ONE_DAY)
        missing_lesson = select_missing_lessons([school], past_dates)
        history_conditions.append(exists().where(missing_lesson.c.id == slot.id))
    return db.session.scalars(select(or_(*history_conditions))).one()


def _create_successor(
    slot: TimetableSlot, payload: TimetableSlotUpdate, today: date
) -> TimetableSlot:
    values = {name: getattr(slot, name) for name in TimetableSlotUpdate.model_fields}
    successor = TimetableSlot(
        **values | payload.get_changes(),
        school_id=slot.school_id,
        created_date=today,
        valid_from=today + ONE_DAY,
    )
    slot.valid_until = today
    insert_entity(successor)
    transfer_future_references(slot, successor, today)
    return successor


def _defer_first_expected_roll(slot: TimetableSlot, today: date) -> None:
    """Expect no roll today from a slot that takes the time of a lesson already counted today."""
    replaces_lesson = exists().where(
        TimetableSlot.class_id == slot.class_id,
        TimetableSlot.valid_until == today,
        TimetableSlot.cancelled_date.is_(None),
        build_overlap_condition(slot),
    )
    if slot.weekday == today.isoweekday() and db.session.scalar(select(replaces_lesson)):
        slot.created_date = today + ONE_DAY


def _end_slots(school: School, class_id: UUID, slots: list[TimetableSlot]) -> None:
    now = get_local_now(school.timezone)
    today = now.date()
    slot_ids_with_roll = db.session.scalars(
        select(Roll.slot_id).filter_by(school_id=school.id, class_id=class_id, date=today)
    ).all()
    for slot in slots:
        slot.valid_until = today
        # A slot that is deleted on the day of its creation is an entry error.
        has_ended = slot.end <= now.time() and slot.created_date < today
        is_counted = has_ended or slot.id in slot_ids_with_roll
        if slot.weekday == today.isoweekday() and not is_counted:
            slot.cancelled_date = today
    delete_obsolete_substitutions(school.id, slots)
    _publish_timetable_change(school.id, {class_id})


def _publish_timetable_change(school_id: UUID, class_ids: set[UUID]) -> None:
    pupil_ids = db.session.scalars(select(Pupil.id).where(Pupil.class_id.in_(class_ids))).all()
    publish_change(school_id, Topic.TIMETABLE, pupil_ids=pupil_ids)


def transfer_future_references(slot: TimetableSlot, successor: TimetableSlot, today: date) -> None:
    """Move the references to lessons after today, when successor has those same lessons."""
    if (successor.class_id, successor.weekday) != (slot.class_id, slot.weekday):
        return
    db.session.execute(
        update(Substitution)
        .filter_by(school_id=slot.school_id, slot_id=slot.id)
        .where(Substitution.date > today)
        .values(slot_id=successor.id)
        .execution_options(synchronize_session=False)
    )
    excuses = db.session.scalars(
        select(Excuse)
        .filter_by(school_id=slot.school_id, slot_id=slot.id)
        .where(Excuse.end_date > today)
    ).all()
    for excuse in excuses:
        future_excuse = excuse if excuse.start_date > today else _split_excuse(excuse, today)
        future_excuse.slot_id = successor.id


def delete_obsolete_substitutions(school_id: UUID, slots: Collection[TimetableSlot]) -> None:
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
            substitution.date.isoweekday() != slot.weekday
            or substitution.date not in slot.valid_dates
            or substitution.teacher_member_id == slot.teacher_member_id
        ):
            db.session.delete(substitution)


def _split_excuse(excuse: Excuse, today: date) -> Excuse:
    """End excuse today, and return a copy that covers its remaining dates."""
    future_excuse = Excuse(
        school_id=excuse.school_id,
        pupil_id=excuse.pupil_id,
        start_date=today + ONE_DAY,
        end_date=excuse.end_date,
        note=excuse.note,
        author_member_id=excuse.author_member_id,
        state=excuse.state,
        created_at=excuse.created_at,
    )
    excuse.end_date = today
    db.session.add(future_excuse)
    return future_excuse
