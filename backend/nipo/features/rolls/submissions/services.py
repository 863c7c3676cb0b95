"""An admin's decision on submissions that await approval."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete

from nipo.access.authorization import authorize_write, load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import get_entities
from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.errors import ConflictError
from nipo.features.rolls.records.queries import load_lesson
from nipo.features.rolls.records.services import (
    LessonChanges,
    filter_enrolled_statuses,
    insert_roll_history,
    update_derived_data,
    write_submission,
)
from nipo.features.rolls.rules import PupilStatuses, list_status_changes
from nipo.features.rolls.submissions.queries import ARRIVAL_ORDER
from nipo.features.rolls.submissions.schemas import RollSubmissionBatchUpdate, RollSubmissionUpdate
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Member, RollChange, RollSubmission, TimetableSlot
from nipo.rules.enums import SubmissionOutcome


def decide_submission(caller: Caller, submission_id: UUID, payload: RollSubmissionUpdate) -> None:
    submission, admin = load_for_write(
        caller, RollSubmission, submission_id, Permission.APPROVE_ROLL
    )
    if submission.outcome not in (SubmissionOutcome.PENDING_APPROVAL, payload.outcome):
        message = f"submission_id={submission_id} already has outcome={submission.outcome}"
        raise ConflictError("submission_already_decided", message)
    _decide_pending_submissions(admin, [submission], SubmissionOutcome(payload.outcome))


def decide_submissions(caller: Caller, payload: RollSubmissionBatchUpdate) -> None:
    admin = authorize_write(caller, payload.school_id, Permission.APPROVE_ROLL)
    submissions = get_entities(
        RollSubmission, payload.submission_ids, school_id=payload.school_id, order_by=ARRIVAL_ORDER
    )
    _decide_pending_submissions(admin, submissions, SubmissionOutcome(payload.outcome))


def _decide_pending_submissions(
    admin: Member, submissions: Sequence[RollSubmission], outcome: SubmissionOutcome
) -> None:
    slot_ids = {submission.slot_id for submission in submissions}
    slots = {
        slot.id: slot for slot in get_entities(TimetableSlot, slot_ids, school_id=admin.school_id)
    }
    lesson_changes = [
        _apply_decision(admin, submission, slots[submission.slot_id], outcome)
        for submission in submissions
        if submission.outcome == SubmissionOutcome.PENDING_APPROVAL
    ]
    changed_pupil_ids = update_derived_data(admin.school, lesson_changes)
    publish_change(admin.school_id, Topic.ROLLS, pupil_ids=changed_pupil_ids)


def _apply_decision(
    admin: Member, submission: RollSubmission, slot: TimetableSlot, outcome: SubmissionOutcome
) -> LessonChanges:
    lesson = load_lesson(admin.school, slot, submission.date)
    statuses = filter_enrolled_statuses(lesson, _pop_proposed_statuses(submission))

    submission.outcome = outcome
    submission.decided_by = admin.id
    submission.decided_at = get_now()
    if outcome == SubmissionOutcome.REJECTED:
        insert_roll_history(
            lesson, submission, list_status_changes(lesson.saved_statuses, statuses)
        )
        return LessonChanges(lesson, [])
    # author_member_id is None after the author's data is erased.
    taken_by = submission.author_member_id or admin.id
    return write_submission(lesson, submission, statuses, taken_by=taken_by)


def _pop_proposed_statuses(submission: RollSubmission) -> PupilStatuses:
    statement = delete(RollChange).filter_by(submission_id=submission.id)
    rows = db.session.execute(statement.returning(RollChange.pupil_id, RollChange.status))
    return dict(rows.all())
