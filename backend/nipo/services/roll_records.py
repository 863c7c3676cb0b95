"""Writes a submission's statuses to its roll and updates what is derived from them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import insert, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.integrations.clock import get_now
from nipo.models import AttendanceRecord, Roll, RollChange, RollSubmission
from nipo.queries.lessons import Lesson
from nipo.rules.enums import AttendanceStatus
from nipo.rules.periods import DateRange
from nipo.rules.rolls import PupilStatuses, StatusChange, list_status_changes
from nipo.services.alert_evaluation import evaluate_attendance_change
from nipo.services.attendance_counts import recount_attendance_days, recount_rolls

# "raw" skips the ORM's processing of each row, which takes longer than the insertion.
_INSERT_RECORDS = insert(AttendanceRecord).execution_options(dml_strategy="raw")
_INSERT_CHANGES = insert(RollChange).execution_options(dml_strategy="raw")
_INSERT_ROLL = insert(Roll).execution_options(dml_strategy="raw")


def filter_enrolled_statuses(lesson: Lesson, statuses: PupilStatuses) -> PupilStatuses:
    return {
        pupil_id: status
        for pupil_id, status in statuses.items()
        if pupil_id in lesson.enrolled_pupil_ids
    }


def apply_submission(
    lesson: Lesson, submission: RollSubmission, statuses: PupilStatuses, *, taken_by: UUID
) -> list[UUID]:
    """Save the statuses that differ from the roll's, and return the ids of their pupils."""
    changes = list_status_changes(lesson.saved_statuses, statuses)
    if not changes:
        return []

    submission.revision = lesson.revision + 1
    _write_roll(lesson, submission.revision)
    _write_records(lesson, changes, client_id=submission.client_id, taken_by=taken_by)
    with bypass_row_policies():
        insert_roll_history(lesson, submission, changes)
        _update_derived_data(lesson, changes)
    return [change.pupil_id for change in changes]


def insert_roll_history(
    lesson: Lesson, submission: RollSubmission, changes: Sequence[StatusChange]
) -> None:
    """A new roll's history omits its present pupils, whose rows would duplicate every record."""
    if lesson.revision == 0:
        changes = [change for change in changes if change.status != AttendanceStatus.PRESENT]
    insert_roll_changes(submission, changes)


@bypass_row_policies()
def insert_roll_changes(submission: RollSubmission, changes: Sequence[StatusChange]) -> None:
    if changes:
        key = {"school_id": submission.school_id, "submission_id": submission.id}
        db.session.execute(_INSERT_CHANGES, [key | change._asdict() for change in changes])


def _write_roll(lesson: Lesson, revision: int) -> None:
    values = {
        "school_id": lesson.school.id,
        "class_id": lesson.slot.class_id,
        "date": lesson.date,
        "slot_id": lesson.slot.id,
        "revision": revision,
        "changed_at": get_now(),
    }
    db.session.execute(_INSERT_ROLL if lesson.revision == 0 else update(Roll), [values])


def _write_records(
    lesson: Lesson, changes: Sequence[StatusChange], *, client_id: UUID, taken_by: UUID
) -> None:
    shared_values = {
        "school_id": lesson.school.id,
        "date": lesson.date,
        "slot_id": lesson.slot.id,
        "client_id": client_id,
        "taken_by": taken_by,
        "synced_at": get_now(),
    }
    new_records, changed_records = [], []
    for pupil_id, previous_status, status in changes:
        record = shared_values | {"pupil_id": pupil_id, "status": status}
        if previous_status is None:
            new_records.append(record | {"excused": pupil_id in lesson.excused_pupil_ids})
        else:
            changed_records.append(record)

    if new_records:
        db.session.execute(_INSERT_RECORDS, new_records)
    if changed_records:
        db.session.execute(update(AttendanceRecord), changed_records)


def _update_derived_data(lesson: Lesson, changes: Sequence[StatusChange]) -> None:
    pupil_ids = [change.pupil_id for change in changes]
    absent_pupil_ids = {
        change.pupil_id for change in changes if change.status == AttendanceStatus.ABSENT
    }
    corrected_pupil_ids = {
        change.pupil_id for change in changes if change.previous_status == AttendanceStatus.ABSENT
    }
    recount_rolls(lesson.school.id, [lesson.slot.id], [lesson.date])
    recount_attendance_days(pupil_ids, DateRange(lesson.date, lesson.date))
    evaluate_attendance_change(
        lesson.school,
        pupil_ids,
        newly_absent_pupil_ids=absent_pupil_ids - lesson.excused_pupil_ids,
        corrected_pupil_ids=corrected_pupil_ids,
    )
