"""An admin's changes to the timetable."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from nipo.access.authorization import authorize_write, load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entity
from nipo.access.permissions import Permission, find_scope
from nipo.database.session import db
from nipo.errors import ConflictError, InvalidInputError
from nipo.features.timetable.schemas import SubjectUpdate, TimetableSlotCreate, TimetableSlotUpdate
from nipo.features.timetable.slots.queries import get_latest_version
from nipo.features.timetable.slots.services import (
    SlotValues,
    add_slot,
    combine_slots,
    end_slots,
    filter_changed_values,
    replace_slot,
    schedule_slots,
)
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import ClassGroup, Member, Pupil, PupilGroup, School, TimetableSlot

# The request fields that are not columns of a slot.
_OPTION_FIELDS = {"repeat_weekdays", "may_start_tomorrow", "combines_slots"}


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
    _validate_group(payload.group_id, payload.class_id, school.id)

    values = payload.model_dump(exclude={"id", *_OPTION_FIELDS})
    slot = add_slot(school, values | {"id": payload.id})
    repeated_slots = [
        add_slot(school, values | {"weekday": weekday})
        for weekday in sorted(set(payload.repeat_weekdays) - {payload.weekday})
    ]
    if payload.combines_slots:
        combine_slots(school, [slot, *repeated_slots])
    schedule_slots(school, [slot, *repeated_slots], may_start_tomorrow=payload.may_start_tomorrow)
    publish_timetable_change(school.id, {payload.class_id})
    return slot


def update_slot(caller: Caller, slot_id: UUID, payload: TimetableSlotUpdate) -> TimetableSlot:
    """Return the slot, or its successor when an edit in place would change its past lessons."""
    slot, admin = _load_lesson_slot(caller, slot_id)
    school = admin.school
    changes = payload.get_changes()
    values = {name: changes[name] for name in changes.keys() - _OPTION_FIELDS}
    if slot.valid_until is not None:
        return _require_matching_successor(slot, values)
    if payload.class_id:
        get_entity(ClassGroup, payload.class_id, school_id=school.id).require_active()
    if payload.teacher_member_id and payload.teacher_member_id != slot.teacher_member_id:
        validate_teacher(payload.teacher_member_id, school.id)
    class_id = payload.class_id or slot.class_id
    _validate_group(
        payload.group_id if "group_id" in values else slot.group_id, class_id, school.id
    )
    publish_timetable_change(school.id, {slot.class_id, class_id})

    current_slot = replace_slot(school, slot, values)
    if payload.combines_slots:
        combine_slots(school, [current_slot])
    schedule_slots(school, [current_slot], may_start_tomorrow=payload.may_start_tomorrow)
    return current_slot


def delete_slot(caller: Caller, slot_id: UUID) -> None:
    """If the slot has been replaced, end the version that is on the timetable."""
    slot, admin = _load_lesson_slot(caller, slot_id)
    slot = get_latest_version(slot)
    if slot.valid_until is None:
        end_slots(admin.school, [slot])
        publish_timetable_change(slot.school_id, {slot.class_id})


def end_class_slots(school: School, class_id: UUID) -> Sequence[TimetableSlot]:
    """Remove every lesson of the class from the timetable, and return them."""
    slots = db.session.scalars(
        select(TimetableSlot).filter_by(class_id=class_id, valid_until=None, register_kind=None)
    ).all()
    end_slots(school, slots)
    publish_timetable_change(school.id, {class_id})
    return slots


def rename_subject(caller: Caller, payload: SubjectUpdate) -> None:
    """Correct a spelling in current and ended slots alike, and so in past lessons."""
    authorize_write(caller, payload.school_id, Permission.MANAGE_TIMETABLE)
    class_ids = db.session.scalars(
        update(TimetableSlot)
        .filter_by(school_id=payload.school_id, subject=payload.name, register_kind=None)
        .values(subject=payload.new_name)
        .returning(TimetableSlot.class_id)
        .execution_options(synchronize_session=False)
    )
    publish_timetable_change(payload.school_id, set(class_ids))


def validate_teacher(member_id: UUID, school_id: UUID, *, field: str = "teacher_member_id") -> None:
    member = get_entity(Member, member_id, school_id=school_id)
    if not find_scope(member.role, Permission.TEACH_LESSONS) or not member.active:
        message = f"{field}={member_id} is not an active teacher"
        raise InvalidInputError("teacher_invalid", message, field=field)


def publish_timetable_change(school_id: UUID, class_ids: set[UUID]) -> None:
    pupil_ids = db.session.scalars(select(Pupil.id).where(Pupil.class_id.in_(class_ids))).all()
    publish_change(school_id, Topic.TIMETABLE, pupil_ids=pupil_ids)


def _load_lesson_slot(caller: Caller, slot_id: UUID) -> tuple[TimetableSlot, Member]:
    slot, admin = load_for_write(caller, TimetableSlot, slot_id, Permission.MANAGE_TIMETABLE)
    if slot.register_kind:
        message = f"slot_id={slot_id} is a register; change the school's register_times instead"
        raise ConflictError("slot_is_register", message)
    return slot, admin


def _validate_group(group_id: UUID | None, class_id: UUID, school_id: UUID) -> None:
    if group_id is None:
        return
    group = get_entity(PupilGroup, group_id, school_id=school_id)
    if group.is_deleted or group.class_id != class_id:
        message = f"group_id={group_id} is not a group of class_id={class_id}"
        raise InvalidInputError("group_invalid", message, field="group_id")


def _require_matching_successor(slot: TimetableSlot, values: SlotValues) -> TimetableSlot:
    """An edit that is retried after a lost response gets the successor that it created."""
    successor = get_latest_version(slot)
    if successor.valid_until is not None or filter_changed_values(successor, values):
        raise ConflictError("slot_ended", f"slot_id={slot.id} ended on {slot.valid_until}")
    return successor
