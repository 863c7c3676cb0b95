"""Receives an uploaded roll and decides its outcome."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import and_, bindparam, select

from nipo.access.authorization import load_slot_for_roll
from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission, find_scope
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.errors import ForbiddenError, InvalidInputError
from nipo.features.rolls.records.queries import (
    Lesson,
    filter_submissions_by_pupils,
    list_later_submissions,
    load_lesson,
)
from nipo.features.rolls.records.services import (
    LessonChanges,
    filter_lesson_statuses,
    insert_recorded_classes,
    update_derived_data,
)
from nipo.features.rolls.rules import (
    Proposal,
    PupilStatuses,
    add_present_pupils,
    build_proposal,
    get_teacher_roll_range,
    has_conflict,
    list_status_changes,
)
from nipo.features.rolls.schemas import RollUpload, RollUploadResultResponse, UploadOutcome
from nipo.features.rolls.submissions.services import (
    apply_submission,
    close_pending_submissions,
    store_pending_submission,
)
from nipo.features.rolls.summaries.queries import build_roll_summary, find_roll_summary
from nipo.features.rolls.summaries.schemas import RollSummaryResponse
from nipo.features.timetable.lessons.queries import (
    can_take_roll,
    find_reassigned_slot,
    is_former_teacher,
    validate_lesson_date,
)
from nipo.features.timetable.removed_lessons.services import resolve_removed_lesson
from nipo.integrations.clock import get_now, get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Member, RollSubmission, TimetableSlot
from nipo.rules.enums import ApprovalReason, SubmissionOutcome

_SELECT_SUBMISSIONS = select(RollSubmission).where(
    and_(RollSubmission.slot_id == bindparam("slot_id"), RollSubmission.date == bindparam("date"))
    | and_(
        RollSubmission.school_id == bindparam("school_id"),
        RollSubmission.client_id == bindparam("client_id"),
    )
)


def submit_roll(caller: Caller, upload: RollUpload) -> RollUploadResultResponse:
    uploaded_slot, member = load_slot_for_roll(caller, upload.slot_id, upload.client_id)
    slot = find_reassigned_slot(member.id, uploaded_slot, upload.date) or uploaded_slot

    submissions = _list_submissions(slot, upload)
    # Precedes validation: a retry is a duplicate even if its lesson has since become invalid.
    for stored_submission in submissions:
        if stored_submission.client_id == upload.client_id:
            return _build_duplicate_result(member, stored_submission, upload)

    slot_reason = _authorize_upload(member, uploaded_slot, slot, upload.date)
    # Only an offline queue cannot act on a refusal, and it always sends base_revision.
    if upload.base_revision is not None and (
        replacement_slot := resolve_removed_lesson(member, slot, upload.date)
    ):
        slot, slot_reason = replacement_slot, ApprovalReason.UNSCHEDULED
        submissions = _list_submissions(slot, upload)
    validate_lesson_date(member.school, slot, upload.date, today=get_today(member.school.timezone))
    lesson = load_lesson(member.school, slot, upload.date, _list_picked_pupil_ids(upload))
    _require_held_lesson(lesson)
    uploaded_statuses = _resolve_statuses(lesson, upload)
    statuses = filter_lesson_statuses(lesson, uploaded_statuses)
    proposal, merge_reason = _merge_statuses(member, lesson, statuses, upload.base_revision)
    approval_reason = _find_approval_reason(member, lesson, slot_reason or merge_reason)
    submission = RollSubmission(
        school_id=member.school_id,
        client_id=upload.client_id,
        slot_id=slot.id,
        date=lesson.date,
        author_member_id=member.id,
        created_at=get_now(),
        sequence_number=len(submissions) + 1,
        record_count=len(statuses),
        outcome=SubmissionOutcome.PENDING_APPROVAL
        if approval_reason
        else SubmissionOutcome.APPLIED,
        approval_reason=approval_reason,
    )
    if approval_reason is ApprovalReason.UNSCHEDULED:
        # One register can receive the rolls of several groups.
        submissions = filter_submissions_by_pupils(submissions, statuses)
    _supersede_submissions(member, submissions)
    insert_recorded_classes(lesson, statuses)

    if approval_reason:
        store_pending_submission(lesson, submission, proposal)
        applied = LessonChanges(lesson, [])
    else:
        applied = apply_submission(lesson, submission, proposal, taken_by=member.id)
    changed_pupil_ids = [change.pupil_id for change in applied.changes]
    publish_change(
        slot.school_id,
        Topic.ROLLS,
        pupil_ids=changed_pupil_ids,
        class_id=slot.class_id,
        excluded_socket_id=upload.socket_id,
    )
    # This follows publish_change: an alert locks the school's staff summaries until the commit.
    if not approval_reason:
        update_derived_data(member.school, [applied])

    written_statuses = {pupil_id: statuses[pupil_id] for pupil_id in changed_pupil_ids}
    roll_statuses = lesson.saved_statuses | written_statuses
    roll = (
        build_roll_summary(lesson, submission.revision, roll_statuses)
        if submission.revision and roll_statuses.keys() == lesson.enrolled_pupil_ids
        else find_roll_summary(member, lesson)
    )
    outcome = UploadOutcome(submission.outcome)
    return _build_result(submission, outcome, lesson, uploaded_statuses, roll)


# A teacher reads only their own submissions, but client_id is unique in the whole school.
@bypass_row_policies()
def _list_submissions(slot: TimetableSlot, upload: RollUpload) -> Sequence[RollSubmission]:
    """Return every author's submissions that have the lesson or the client_id of upload."""
    parameters = {
        "school_id": slot.school_id,
        "slot_id": slot.id,
        "date": upload.date,
        "client_id": upload.client_id,
    }
    return db.session.scalars(_SELECT_SUBMISSIONS, parameters).all()


def _authorize_upload(
    member: Member, uploaded_slot: TimetableSlot, slot: TimetableSlot, roll_date: date
) -> ApprovalReason | None:
    """Return REASSIGNED for a lesson that was the member's. Raise if it never was."""
    if can_take_roll(member, slot, roll_date):
        return None
    if slot is uploaded_slot and not is_former_teacher(member.id, slot, roll_date):
        raise ForbiddenError(f"slot_id={slot.id} is another teacher's on date={roll_date}")
    return ApprovalReason.REASSIGNED


def _require_held_lesson(lesson: Lesson) -> None:
    if lesson.is_cancelled:
        message = f"slot_id={lesson.slot.id} is marked as not held on date={lesson.date}"
        raise InvalidInputError("lesson_not_held", message, field="date")


def _list_picked_pupil_ids(upload: RollUpload) -> list[UUID]:
    """An upload with a digest omits its present pupils, and is resent in full after a mismatch."""
    return list(upload.get_statuses()) if upload.pupil_digest is None else []


def _resolve_statuses(lesson: Lesson, upload: RollUpload) -> PupilStatuses:
    statuses = upload.get_statuses()
    if upload.pupil_digest is None:
        return statuses
    return add_present_pupils(
        statuses, pupil_digest=upload.pupil_digest, enrolled_pupil_ids=lesson.enrolled_pupil_ids
    )


def _merge_statuses(
    member: Member, lesson: Lesson, statuses: PupilStatuses, base_revision: int | None
) -> tuple[Proposal, ApprovalReason | None]:
    if base_revision is None:
        return Proposal(statuses, {}), None
    if base_revision > lesson.latest_revision:
        return Proposal(statuses, {}), ApprovalReason.UNKNOWN_REVISION
    is_current = base_revision == lesson.revision
    later_submissions = (
        [] if is_current else list_later_submissions(lesson, base_revision, member.id)
    )
    proposal = build_proposal(
        statuses,
        saved=lesson.saved_statuses,
        base_revision=base_revision,
        later_submissions=later_submissions,
    )
    changes = list_status_changes(lesson.saved_statuses, proposal)
    return proposal, ApprovalReason.CONFLICT if has_conflict(changes, later_submissions) else None


def _find_approval_reason(
    member: Member, lesson: Lesson, upload_reason: ApprovalReason | None
) -> ApprovalReason | None:
    if find_scope(member.role, Permission.APPROVE_ROLL):
        return upload_reason if upload_reason is ApprovalReason.UNSCHEDULED else None
    is_late = lesson.date not in get_teacher_roll_range(get_today(member.school.timezone))
    return upload_reason or (ApprovalReason.LATE if is_late else None)


def _supersede_submissions(member: Member, submissions: Sequence[RollSubmission]) -> None:
    if own_ids := [item.id for item in submissions if item.author_member_id == member.id]:
        close_pending_submissions(member, RollSubmission.id.in_(own_ids))


def _build_duplicate_result(
    member: Member, submission: RollSubmission, upload: RollUpload
) -> RollUploadResultResponse:
    slot = get_entity(TimetableSlot, submission.slot_id)
    lesson = load_lesson(member.school, slot, submission.date, _list_picked_pupil_ids(upload))
    uploaded_statuses = _resolve_statuses(lesson, upload)
    roll = find_roll_summary(member, lesson)
    return _build_result(submission, UploadOutcome.DUPLICATE, lesson, uploaded_statuses, roll)


def _build_result(
    submission: RollSubmission,
    outcome: UploadOutcome,
    lesson: Lesson,
    uploaded_statuses: PupilStatuses,
    roll: RollSummaryResponse | None,
) -> RollUploadResultResponse:
    return RollUploadResultResponse(
        client_id=submission.client_id,
        outcome=outcome,
        revision=submission.revision or lesson.revision,
        skipped_pupil_ids=[
            pupil_id for pupil_id in uploaded_statuses if not lesson.has_pupil(pupil_id)
        ],
        submission_outcome=submission.outcome,
        approval_reason=submission.approval_reason,
        roll=roll,
    )
