"""Deletes attendance records, and updates the rolls, histories, counts and alerts that follow."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import date
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, and_, delete, exists, func, insert, select, update

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.permissions import Permission, find_scope
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.errors import ConflictError, ForbiddenError
from nipo.features.aggregates.queries import IS_RECORD_OF_ROLL
from nipo.features.aggregates.services import rebuild_days, recount_rolls
from nipo.features.alerts.evaluation.services import evaluate_attendance_change
from nipo.features.rolls.deletions.schemas import RollDeletion
from nipo.features.rolls.records.queries import Lesson, list_later_submissions, load_lesson
from nipo.features.rolls.rules import PupilStatuses, get_teacher_roll_range
from nipo.features.rolls.submissions.services import close_pending_submissions
from nipo.features.timetable.lessons.queries import can_take_roll
from nipo.integrations.clock import get_now, get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import AttendanceRecord, Member, Roll, RollChange, RollSubmission, TimetableSlot
from nipo.rules.enums import AttendanceStatus, SubmissionKind, SubmissionOutcome

_HAS_RECORDS = exists().where(IS_RECORD_OF_ROLL)
_SUBMISSION_COUNT = (
    select(func.count())
    .where(RollSubmission.slot_id == Roll.slot_id, RollSubmission.date == Roll.date)
    .scalar_subquery()
)


class _RollKey(NamedTuple):
    class_id: UUID
    date: date
    slot_id: UUID


_DeletedStatuses = Mapping[_RollKey, PupilStatuses]


def delete_roll(caller: Caller, deletion: RollDeletion) -> None:
    slot, member = load_for_write(caller, TimetableSlot, deletion.slot_id, Permission.TAKE_ROLL)
    authorize_lesson_change(member, slot, deletion.date)
    clear_lesson(member, load_lesson(member.school, slot, deletion.date), deletion.base_revision)


def authorize_lesson_change(member: Member, slot: TimetableSlot, lesson_date: date) -> None:
    """Raise unless the member's submission for the lesson would apply without approval."""
    if not can_take_roll(member, slot, lesson_date):
        raise ForbiddenError(f"slot_id={slot.id} is another teacher's on date={lesson_date}")
    earliest_date = get_teacher_roll_range(get_today(member.school.timezone)).start_date
    if lesson_date < earliest_date and not find_scope(member.role, Permission.APPROVE_ROLL):
        message = f"date={lesson_date} precedes a teacher's earliest_date={earliest_date}"
        raise ForbiddenError(message, code="roll_too_old")


def clear_lesson(member: Member, lesson: Lesson, base_revision: int | None) -> None:
    """Delete the lesson's roll, and close the pending submissions that the member may decide."""
    slot = lesson.slot
    if base_revision is not None and base_revision < lesson.revision:
        later_submissions = list_later_submissions(lesson, base_revision, member.id)
        if not all(submission.is_own for submission in later_submissions):
            message = f"another member changed the roll after base_revision={base_revision}"
            raise ConflictError("roll_changed", message)
    conditions = [RollSubmission.slot_id == slot.id, RollSubmission.date == lesson.date]
    if not find_scope(member.role, Permission.APPROVE_ROLL):
        conditions.append(RollSubmission.author_member_id == member.id)
    close_pending_submissions(member, *conditions)
    delete_rolls(member, Roll.slot_id == slot.id, Roll.date == lesson.date)
    if not lesson.revision:
        publish_change(slot.school_id, Topic.ROLLS, class_id=slot.class_id)


@bypass_row_policies()
def delete_records(author: Member, *conditions: ColumnElement[bool]) -> None:
    """Delete the school's matching AttendanceRecord rows. The caller has authorized author."""
    _handle_deletion(author, _pop_statuses(author.school_id, *conditions))


@bypass_row_policies()
def delete_rolls(author: Member, *conditions: ColumnElement[bool]) -> None:
    """Delete the school's matching Roll rows. The caller has authorized author."""
    statement = select(Roll.class_id, Roll.date, Roll.slot_id).filter_by(school_id=author.school_id)
    deleted_statuses = {}
    for row in db.session.execute(statement.where(*conditions)).all():
        key = _RollKey(*row)
        deleted_statuses[key] = _pop_statuses(
            author.school_id,
            AttendanceRecord.class_id == key.class_id,
            AttendanceRecord.date == key.date,
            AttendanceRecord.slot_id == key.slot_id,
        )[key]
    _handle_deletion(author, deleted_statuses)


def _pop_statuses(
    school_id: UUID, *conditions: ColumnElement[bool]
) -> defaultdict[_RollKey, dict[UUID, AttendanceStatus]]:
    records = db.session.execute(
        delete(AttendanceRecord)
        .where(AttendanceRecord.school_id == school_id, *conditions)
        .returning(
            AttendanceRecord.class_id,
            AttendanceRecord.date,
            AttendanceRecord.slot_id,
            AttendanceRecord.pupil_id,
            AttendanceRecord.status,
        )
        .execution_options(synchronize_session=False)
    )
    statuses: defaultdict[_RollKey, dict[UUID, AttendanceStatus]] = defaultdict(dict)
    for class_id, day, slot_id, pupil_id, status in records:
        statuses[_RollKey(class_id, day, slot_id)][pupil_id] = status
    return statuses


def _handle_deletion(author: Member, deleted_statuses: _DeletedStatuses) -> None:
    if not deleted_statuses:
        return
    for day in {key.date for key in deleted_statuses}:
        day_statuses = {key: value for key, value in deleted_statuses.items() if key.date == day}
        _update_rolls(author, day, day_statuses)

    pupil_ids = _collect_pupil_ids(deleted_statuses)
    evaluate_attendance_change(
        author.school,
        pupil_ids,
        newly_absent_pupil_ids=(),
        corrected_pupil_ids=pupil_ids,
    )
    publish_change(author.school_id, Topic.ROLLS, pupil_ids=pupil_ids)


def _collect_pupil_ids(deleted_statuses: _DeletedStatuses) -> set[UUID]:
    return {pupil_id for statuses in deleted_statuses.values() for pupil_id in statuses}


def _update_rolls(author: Member, day: date, deleted_statuses: _DeletedStatuses) -> None:
    """Give each roll a new revision, delete those that have no record left, and recount day."""
    slot_ids = [key.slot_id for key in deleted_statuses]
    is_affected = and_(
        Roll.school_id == author.school_id, Roll.date == day, Roll.slot_id.in_(slot_ids)
    )
    _insert_history(author, is_affected, deleted_statuses)
    for statement in (
        delete(Roll).where(is_affected, ~_HAS_RECORDS),
        update(Roll).where(is_affected).values(revision=Roll.revision + 1, changed_at=get_now()),
    ):
        db.session.execute(statement.execution_options(synchronize_session=False))
    recount_rolls(author.school_id, slot_ids, day)
    rebuild_days(
        author.school_id,
        day,
        class_ids={key.class_id for key in deleted_statuses},
        pupil_ids=_collect_pupil_ids(deleted_statuses),
    )


def _insert_history(
    author: Member, is_affected: ColumnElement[bool], deleted_statuses: _DeletedStatuses
) -> None:
    rolls = select(
        Roll.class_id, Roll.date, Roll.slot_id, Roll.revision, _SUBMISSION_COUNT, _HAS_RECORDS
    ).where(is_affected)
    changes = []
    for row in db.session.execute(rolls).all():
        class_id, day, slot_id, revision, submission_count, has_records = row
        statuses = deleted_statuses[_RollKey(class_id, day, slot_id)]
        submission = RollSubmission(
            id=uuid4(),
            school_id=author.school_id,
            client_id=uuid4(),
            slot_id=slot_id,
            date=day,
            author_member_id=author.id,
            created_at=get_now(),
            sequence_number=submission_count + 1,
            record_count=len(statuses),
            kind=SubmissionKind.RECORD_DELETION if has_records else SubmissionKind.ROLL_DELETION,
            outcome=SubmissionOutcome.APPLIED,
            preceding_revision=revision,
            revision=revision + 1,
        )
        db.session.add(submission)
        key = {"school_id": author.school_id, "class_id": class_id, "submission_id": submission.id}
        changes += [
            {**key, "pupil_id": pupil_id, "previous_status": status}
            for pupil_id, status in statuses.items()
        ]
    if changes:
        db.session.execute(insert(RollChange), changes)
