from uuid import UUID

from sqlalchemy import select

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entity
from nipo.access.permissions import Permission
from nipo.database.session import db, insert_entity
from nipo.errors import InvalidInputError
from nipo.features.timetable.lessons.queries import validate_lesson_date
from nipo.features.timetable.lessons.services import record_reassignment
from nipo.features.timetable.services import validate_teacher
from nipo.features.timetable.substitutions.schemas import SubstitutionCreate
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Substitution, TimetableSlot


def assign_substitute(caller: Caller, payload: SubstitutionCreate) -> Substitution:
    """Create the lesson's substitution, or change the teacher of its existing one."""
    slot, admin = load_for_write(
        caller, TimetableSlot, payload.slot_id, Permission.MANAGE_TIMETABLE
    )
    if substitution := find_created_entity(Substitution, payload.id, school_id=slot.school_id):
        return substitution
    validate_teacher(payload.teacher_member_id, slot.school_id)
    if payload.teacher_member_id == slot.teacher_member_id:
        message = f"teacher_member_id={payload.teacher_member_id} already teaches slot_id={slot.id}"
        raise InvalidInputError("substitute_is_teacher", message, field="teacher_member_id")
    validate_lesson_date(admin.school, slot, payload.date)

    publish_change(slot.school_id, Topic.TIMETABLE)
    lesson_key = {"school_id": slot.school_id, "slot_id": slot.id, "date": payload.date}
    existing_substitution = db.session.scalar(select(Substitution).filter_by(**lesson_key))
    if (
        existing_substitution
        and existing_substitution.teacher_member_id != payload.teacher_member_id
    ):
        record_reassignment(slot, existing_substitution.teacher_member_id, payload.date)
    substitution = existing_substitution or Substitution(id=payload.id, **lesson_key)
    substitution.teacher_member_id = payload.teacher_member_id
    return insert_entity(substitution)


def delete_substitution(caller: Caller, substitution_id: UUID) -> None:
    substitution, _ = load_for_write(
        caller, Substitution, substitution_id, Permission.MANAGE_TIMETABLE
    )
    slot = get_entity(TimetableSlot, substitution.slot_id)
    record_reassignment(slot, substitution.teacher_member_id, substitution.date)
    db.session.delete(substitution)
    publish_change(substitution.school_id, Topic.TIMETABLE)
