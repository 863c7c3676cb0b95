from uuid import UUID, uuid4

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entity
from nipo.access.permissions import Permission
from nipo.database.session import db, insert_entity
from nipo.errors import ConflictError
from nipo.features.rolls.cancellations.schemas import LessonCancellationCreate
from nipo.features.rolls.deletions.services import authorize_lesson_change, clear_lesson
from nipo.features.rolls.records.queries import (
    Lesson,
    fetch_deleted_statuses,
    list_lesson_submissions,
    load_lesson,
)
from nipo.features.rolls.records.services import (
    filter_lesson_statuses,
    update_derived_data,
    write_submission,
)
from nipo.features.rolls.rules import Proposal
from nipo.features.timetable.lessons.queries import (
    find_cancellation,
    find_closure_name,
    validate_lesson_date,
)
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import LessonCancellation, Member, RollSubmission, TimetableSlot
from nipo.rules.enums import SubmissionOutcome


def cancel_lesson(caller: Caller, payload: LessonCancellationCreate) -> LessonCancellation:
    slot, member = load_for_write(caller, TimetableSlot, payload.slot_id, Permission.TAKE_ROLL)
    authorize_lesson_change(member, slot, payload.date)
    if cancellation := find_created_entity(LessonCancellation, payload.id, slot_id=slot.id):
        return cancellation
    validate_lesson_date(member.school, slot, payload.date)
    lesson = load_lesson(member.school, slot, payload.date)
    clear_lesson(member, lesson, payload.base_revision)
    _require_no_pending_submission(lesson)
    if cancellation := find_cancellation(slot, payload.date):
        cancellation.reason = payload.reason
        return cancellation
    values = payload.model_dump(exclude={"base_revision"})
    deletion_revision = lesson.revision + 1 if lesson.revision else None
    return insert_entity(
        LessonCancellation(**values, school_id=slot.school_id, deletion_revision=deletion_revision)
    )


def restore_lesson(caller: Caller, cancellation_id: UUID) -> None:
    cancellation, member = load_for_write(
        caller, LessonCancellation, cancellation_id, Permission.TAKE_ROLL
    )
    slot = get_entity(TimetableSlot, cancellation.slot_id)
    authorize_lesson_change(member, slot, cancellation.date)
    db.session.delete(cancellation)
    pupil_ids: set[UUID] = set()
    if cancellation.deletion_revision and find_closure_name(slot, cancellation.date) is None:
        lesson = load_lesson(member.school, slot, cancellation.date)
        pupil_ids = _restore_roll(member, lesson, cancellation.deletion_revision)
    publish_change(slot.school_id, Topic.ROLLS, pupil_ids=pupil_ids, class_id=slot.class_id)


def _require_no_pending_submission(lesson: Lesson) -> None:
    for submission in list_lesson_submissions(lesson.slot, lesson.date):
        if submission.outcome == SubmissionOutcome.PENDING_APPROVAL:
            message = f"another member's submission_id={submission.id} awaits approval"
            raise ConflictError("roll_changed", message)


def _restore_roll(member: Member, lesson: Lesson, deletion_revision: int) -> set[UUID]:
    """Submit the deleted statuses of the lesson's remaining pupils, and return their ids."""
    statuses = filter_lesson_statuses(lesson, fetch_deleted_statuses(lesson, deletion_revision))
    submission = RollSubmission(
        school_id=member.school_id,
        client_id=uuid4(),
        slot_id=lesson.slot.id,
        date=lesson.date,
        author_member_id=member.id,
        created_at=get_now(),
        sequence_number=len(list_lesson_submissions(lesson.slot, lesson.date)) + 1,
        record_count=len(statuses),
        outcome=SubmissionOutcome.APPLIED,
    )
    changes = write_submission(lesson, submission, Proposal(statuses, {}), taken_by=member.id)
    return update_derived_data(member.school, [changes])
