from uuid import UUID

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entity
from nipo.access.permissions import Permission
from nipo.database.session import db, insert_entity
from nipo.features.rolls.cancellations.schemas import LessonCancellationCreate
from nipo.features.rolls.deletions.services import authorize_lesson_change, clear_lesson
from nipo.features.timetable.lessons.queries import find_cancellation, validate_lesson_date
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import LessonCancellation, TimetableSlot


def cancel_lesson(caller: Caller, payload: LessonCancellationCreate) -> LessonCancellation:
    slot, member = load_for_write(caller, TimetableSlot, payload.slot_id, Permission.TAKE_ROLL)
    authorize_lesson_change(member, slot, payload.date)
    if cancellation := find_created_entity(LessonCancellation, payload.id, slot_id=slot.id):
        return cancellation
    validate_lesson_date(slot, payload.date)
    clear_lesson(member, slot, payload)
    if cancellation := find_cancellation(slot, payload.date):
        cancellation.reason = payload.reason
        return cancellation
    values = payload.model_dump(exclude={"base_revision"})
    return insert_entity(LessonCancellation(**values, school_id=slot.school_id))


def restore_lesson(caller: Caller, cancellation_id: UUID) -> None:
    cancellation, member = load_for_write(
        caller, LessonCancellation, cancellation_id, Permission.TAKE_ROLL
    )
    slot = get_entity(TimetableSlot, cancellation.slot_id)
    authorize_lesson_change(member, slot, cancellation.date)
    db.session.delete(cancellation)
    publish_change(slot.school_id, Topic.ROLLS, class_id=slot.class_id)
