"""Applies submissions, and stores, decides or supersedes those that await approval."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from nipo.access.authorization import authorize_write, load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import get_entities
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db, insert_entity
from nipo.errors import ConflictError
from nipo.features.rolls.records.queries import Lesson, load_lesson
from nipo.features.rolls.records.services import (
    LessonChanges,
    filter_lesson_statuses,
    insert_roll_changes,
    insert_roll_history,
    update_derived_data,
    write_submission,
)
from nipo.features.rolls.rules import Proposal, StatusChange
from nipo.features.rolls.submissions.queries import ARRIVAL_ORDER
from nipo.features.rolls.submissions.schemas import RollSubmissionBatchUpdate, RollSubmissionUpdate
from nipo.features.timetable.groups.services import fill_empty_group
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import IS_PENDING_SUBMISSION, Member, RollChange, RollSubmission, TimetableSlot
from nipo.rules.enums import SubmissionOutcome


def apply_submission(
    lesson: Lesson, submission: RollSubmission, proposal: Proposal, *, taken_by: UUID
) -> LessonChanges:
    if lesson.slot.group_id and lesson.new_group_pupil_ids:
        fill_empty_group(lesson.slot.group_id, lesson.date, lesson.new_group_pupil_ids)
    return write_submission(lesson, submission, proposal, taken_by=taken_by)


# The write policy admits no former teacher of the lesson.
@bypass_row_policies()
def store_pending_submission(
    lesson: Lesson, submission: RollSubmission, proposal: Proposal
) -> None:
    insert_entity(submission)
    changes = [
        StatusChange(pupil_id, proposal.seen_statuses.get(pupil_id), status)
        for pupil_id, status in proposal.statuses.items()
    ]
    insert_roll_changes(lesson, submission, changes)


@bypass_row_policies()
def close_pending_submissions(member: Member, *conditions: ColumnElement[bool]) -> None:
    """Supersede the member's own matching submissions, and reject those of other authors."""
    rows = db.session.execute(
        select(RollSubmission, TimetableSlot)
        .join(TimetableSlot, TimetableSlot.id == RollSubmission.slot_id)
        .where(RollSubmission.school_id == member.school_id, IS_PENDING_SUBMISSION, *conditions)
    )
    for submission, slot in rows.all():
        is_own = submission.author_member_id == member.id
        outcome = SubmissionOutcome.SUPERSEDED if is_own else SubmissionOutcome.REJECTED
        _apply_decision(member, submission, slot, outcome)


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
    member: Member, submission: RollSubmission, slot: TimetableSlot, outcome: SubmissionOutcome
) -> LessonChanges:
    statuses, seen_statuses = _pop_proposal(submission)
    lesson = load_lesson(member.school, slot, submission.date, picked_pupil_ids=statuses)
    proposal = Proposal(filter_lesson_statuses(lesson, statuses), seen_statuses)

    submission.outcome = outcome
    submission.decided_by = member.id
    submission.decided_at = get_now()
    if outcome != SubmissionOutcome.APPLIED:
        insert_roll_history(lesson, submission, proposal)
        return LessonChanges(lesson, [])
    # author_member_id is None after the author's data is erased.
    taken_by = submission.author_member_id or member.id
    return apply_submission(lesson, submission, proposal, taken_by=taken_by)


def _pop_proposal(submission: RollSubmission) -> Proposal:
    rows = db.session.execute(
        delete(RollChange)
        .filter_by(submission_id=submission.id)
        .returning(RollChange.pupil_id, RollChange.previous_status, RollChange.status)
    ).all()
    statuses = {pupil_id: status for pupil_id, _, status in rows if status}
    seen_statuses = {pupil_id: seen_status for pupil_id, seen_status, _ in rows if seen_status}
    return Proposal(statuses, seen_statuses)
