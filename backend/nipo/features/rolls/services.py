"""Receives an uploaded roll and decides its outcome."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import and_, select

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission, Scope, find_scope
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.errors import ForbiddenError
from nipo.features.rolls.records.queries import Lesson, load_lesson
from nipo.features.rolls.records.services import (
    filter_enrolled_statuses,
    insert_recorded_classes,
    insert_roll_changes,
    update_derived_data,
    write_submission,
)
from nipo.features.rolls.rules import (
    PupilStatuses,
    StatusChange,
    add_present_pupils,
    find_approval_reason,
)
from nipo.features.rolls.schemas import RollUpload, RollUploadResultResponse, UploadOutcome
from nipo.features.rolls.summaries.queries import build_roll_summary, find_roll_summary
from nipo.features.rolls.summaries.schemas import RollSummaryResponse
from nipo.features.timetable.lessons.queries import is_lesson_teacher, validate_lesson_date
from nipo.integrations.clock import get_now, get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Member, RollSubmission, TimetableSlot
from nipo.rules.enums import SubmissionOutcome


def submit_roll(caller: Caller, upload: RollUpload) -> RollUploadResultResponse:
    slot, member = load_for_write(caller, TimetableSlot, upload.slot_id, Permission.TAKE_ROLL)

    submissions = _list_submissions(slot, upload)
    # Precedes validation: a retry is a duplicate even if its lesson has since become invalid.
    for stored_submission in submissions:
        if stored_submission.client_id == upload.client_id:
            return _build_duplicate_result(member, stored_submission, upload)

    _validate_lesson(member, slot, upload.date)
    lesson = load_lesson(member.school, slot, upload.date)
    uploaded_statuses = _resolve_statuses(lesson, upload)
    statuses = filter_enrolled_statuses(lesson, uploaded_statuses)
    submission = _build_submission(member, lesson, upload, submissions, record_count=len(statuses))
    insert_recorded_classes(lesson, statuses)

    if submission.outcome == SubmissionOutcome.APPLIED:
        changes = write_submission(lesson, submission, statuses, taken_by=member.id)
        changed_pupil_ids = update_derived_data(member.school, [changes])
    else:
        changed_pupil_ids = set()
        db.session.add(submission)
        insert_roll_changes(
            lesson,
            submission,
            [StatusChange(pupil_id, None, status) for pupil_id, status in statuses.items()],
        )
    publish_change(
        slot.school_id,
        Topic.ROLLS,
        pupil_ids=changed_pupil_ids,
        class_id=slot.class_id,
        excluded_socket_id=upload.socket_id,
    )

    if submission.revision is None:
        roll = find_roll_summary(slot, lesson.date)
    else:
        roll_statuses = {**lesson.saved_statuses, **statuses}
        roll = build_roll_summary(slot, lesson.date, submission.revision, roll_statuses)
    outcome = UploadOutcome(submission.outcome)
    return _build_result(submission, outcome, lesson, uploaded_statuses, roll)


# A teacher reads only their own submissions, but client_id is unique in the whole school.
@bypass_row_policies()
def _list_submissions(slot: TimetableSlot, upload: RollUpload) -> Sequence[RollSubmission]:
    """Return every author's submissions that have the lesson or the client_id of upload."""
    has_lesson = and_(RollSubmission.slot_id == slot.id, RollSubmission.date == upload.date)
    has_client_id = and_(
        RollSubmission.school_id == slot.school_id, RollSubmission.client_id == upload.client_id
    )
    return db.session.scalars(select(RollSubmission).where(has_lesson | has_client_id)).all()


def _validate_lesson(member: Member, slot: TimetableSlot, roll_date: date) -> None:
    has_school_scope = find_scope(member.role, Permission.TAKE_ROLL) is Scope.SCHOOL
    if not has_school_scope and not is_lesson_teacher(member.id, slot, roll_date):
        raise ForbiddenError(f"slot_id={slot.id} is another teacher's on date={roll_date}")
    validate_lesson_date(slot, roll_date, today=get_today(member.school.timezone))


def _resolve_statuses(lesson: Lesson, upload: RollUpload) -> PupilStatuses:
    statuses = upload.get_statuses()
    if upload.pupil_digest is None:
        return statuses
    return add_present_pupils(
        statuses, pupil_digest=upload.pupil_digest, enrolled_pupil_ids=lesson.enrolled_pupil_ids
    )


def _build_submission(
    member: Member,
    lesson: Lesson,
    upload: RollUpload,
    earlier_submissions: Sequence[RollSubmission],
    *,
    record_count: int,
) -> RollSubmission:
    approval_reason = None
    if not find_scope(member.role, Permission.APPROVE_ROLL):
        own_revisions = {
            submission.revision
            for submission in earlier_submissions
            if submission.author_member_id == member.id and submission.revision is not None
        }
        approval_reason = find_approval_reason(
            lesson.date,
            today=get_today(member.school.timezone),
            base_revision=upload.base_revision,
            current_revision=lesson.revision,
            own_revisions=own_revisions,
        )
    outcome = SubmissionOutcome.PENDING_APPROVAL if approval_reason else SubmissionOutcome.APPLIED
    return RollSubmission(
        school_id=member.school_id,
        client_id=upload.client_id,
        slot_id=lesson.slot.id,
        date=lesson.date,
        author_member_id=member.id,
        created_at=get_now(),
        sequence_number=len(earlier_submissions) + 1,
        record_count=record_count,
        outcome=outcome,
        approval_reason=approval_reason,
    )


def _build_duplicate_result(
    member: Member, submission: RollSubmission, upload: RollUpload
) -> RollUploadResultResponse:
    slot = get_entity(TimetableSlot, submission.slot_id)
    lesson = load_lesson(member.school, slot, submission.date)
    uploaded_statuses = _resolve_statuses(lesson, upload)
    roll = find_roll_summary(slot, lesson.date)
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
            pupil_id for pupil_id in uploaded_statuses if pupil_id not in lesson.enrolled_pupil_ids
        ],
        submission_outcome=submission.outcome,
        approval_reason=submission.approval_reason,
        roll=roll,
    )
