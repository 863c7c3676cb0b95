"""Writes a submission's statuses to its roll and history, and updates what is derived from them."""

from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, case, insert, select, true

from nipo.database.access import bypass_row_policies
from nipo.database.locks import lock_pupils
from nipo.database.session import build_upsert, db, get_table
from nipo.database.sql_functions import RandomUuid, bind_ids
from nipo.features.aggregates.services import recount_attendance_days, recount_rolls
from nipo.features.alerts.evaluation.services import evaluate_attendance_change
from nipo.features.rolls.records.queries import Lesson
from nipo.features.rolls.rules import Proposal, PupilStatuses, StatusChange, list_status_changes
from nipo.features.timetable.removed_lessons.services import clear_cancelled_date
from nipo.integrations.clock import get_now
from nipo.models import (
    AttendanceRecord,
    RecordedClass,
    Roll,
    RollChange,
    RollSubmission,
    School,
)
from nipo.rules.enums import AttendanceStatus
from nipo.rules.periods import DateRange

_RECORD_TABLE = get_table(AttendanceRecord)
_ORIGIN_NAMES = ("client_id", "taken_by", "synced_at")
_PUPIL_ID = bind_ids("pupil_ids").subquery().c.value
_SELECT_RECORDS = select(
    RandomUuid().label("id"),
    _PUPIL_ID.label("pupil_id"),
    case(
        (_PUPIL_ID.in_(bind_ids("absent_ids")), AttendanceStatus.ABSENT.value),
        (_PUPIL_ID.in_(bind_ids("late_ids")), AttendanceStatus.LATE.value),
        else_=AttendanceStatus.PRESENT.value,
    ).label("status"),
    _PUPIL_ID.in_(bind_ids("excused_ids")).label("excused"),
    *(
        bindparam(name, type_=_RECORD_TABLE.c[name].type).label(name)
        for name in ("school_id", "class_id", "date", "slot_id", *_ORIGIN_NAMES)
    ),
)
INSERT_RECORDS = insert(_RECORD_TABLE).from_select(
    _SELECT_RECORDS.selected_columns.keys(), _SELECT_RECORDS
)


class LessonChanges(NamedTuple):
    lesson: Lesson
    changes: Sequence[StatusChange]


def filter_lesson_statuses(lesson: Lesson, statuses: PupilStatuses) -> PupilStatuses:
    return {pupil_id: status for pupil_id, status in statuses.items() if lesson.has_pupil(pupil_id)}


def write_submission(
    lesson: Lesson, submission: RollSubmission, proposal: Proposal, *, taken_by: UUID
) -> LessonChanges:
    """Save submission, its statuses and their history. Pass the result to update_derived_data."""
    changes = write_statuses(lesson, proposal, client_id=submission.client_id, taken_by=taken_by)
    submission.preceding_revision = lesson.latest_revision
    if changes:
        submission.revision = lesson.latest_revision + 1
        if lesson.slot.cancelled_date == lesson.date:
            clear_cancelled_date(lesson.slot)
    # Added after its revision is set, which would otherwise need an UPDATE.
    db.session.add(submission)
    insert_roll_history(lesson, submission, proposal)
    return LessonChanges(lesson, changes)


def write_statuses(
    lesson: Lesson, proposal: Proposal, *, client_id: UUID, taken_by: UUID
) -> list[StatusChange]:
    """Save the proposed changes that have an effect, and return them."""
    changes = [
        change
        for change in list_status_changes(lesson.saved_statuses, proposal)
        if change.status != change.previous_status
    ]
    if changes:
        _write_roll(lesson)
        _write_records(lesson, changes, client_id=client_id, taken_by=taken_by)
    return changes


def insert_recorded_classes(lesson: Lesson, pupil_ids: Collection[UUID]) -> None:
    """Insert the missing rows that the pupils' records and changes in lesson will reference."""
    if new_pupil_ids := lesson.unrecorded_pupil_ids.intersection(pupil_ids):
        key = {"school_id": lesson.school.id, "class_id": lesson.slot.class_id}
        rows = [key | {"pupil_id": pupil_id} for pupil_id in new_pupil_ids]
        with bypass_row_policies():
            db.session.execute(insert(RecordedClass), rows)


def insert_roll_history(lesson: Lesson, submission: RollSubmission, proposal: Proposal) -> None:
    """A new roll's history omits the pupils left present, whose rows would repeat every record."""
    present = AttendanceStatus.PRESENT
    changes = [
        change
        for change in list_status_changes(lesson.saved_statuses, proposal)
        if lesson.revision
        or change.status != present
        or proposal.seen_statuses.get(change.pupil_id, present) != present
    ]
    insert_roll_changes(lesson, submission, changes)


@bypass_row_policies()
def insert_roll_changes(
    lesson: Lesson, submission: RollSubmission, changes: Sequence[StatusChange]
) -> None:
    if changes:
        key = {
            "school_id": submission.school_id,
            "class_id": lesson.slot.class_id,
            "submission_id": submission.id,
        }
        db.session.execute(
            insert(get_table(RollChange)), [key | change._asdict() for change in changes]
        )


def _write_roll(lesson: Lesson) -> None:
    values = {"revision": lesson.latest_revision + 1, "changed_at": get_now()}
    statement = build_upsert(Roll, values) if lesson.revision else insert(get_table(Roll))
    db.session.execute(statement, lesson.roll_key | values)


def _write_records(
    lesson: Lesson, changes: Sequence[StatusChange], *, client_id: UUID, taken_by: UUID
) -> None:
    parameters = lesson.roll_key | {
        "client_id": client_id,
        "taken_by": taken_by,
        "synced_at": get_now(),
        "pupil_ids": [change.pupil_id for change in changes],
        "absent_ids": [item.pupil_id for item in changes if item.status == AttendanceStatus.ABSENT],
        "late_ids": [item.pupil_id for item in changes if item.status == AttendanceStatus.LATE],
        "excused_ids": lesson.excused_pupil_ids,
    }
    # On PostgreSQL, an upsert also evaluates the read and update policies for each row.
    statement = (
        build_upsert(AttendanceRecord, ["status", *_ORIGIN_NAMES], _SELECT_RECORDS.where(true()))
        if lesson.revision
        else INSERT_RECORDS
    )
    db.session.execute(statement, parameters)


@bypass_row_policies()
def update_derived_data(school: School, lesson_changes: Sequence[LessonChanges]) -> set[UUID]:
    """Update the stored counts and the alerts, and return the ids of the changed pupils."""
    newly_absent_pupil_ids, corrected_pupil_ids = set(), set()
    for lesson, changes in lesson_changes:
        for pupil_id, previous_status, status in changes:
            if status == AttendanceStatus.ABSENT and pupil_id not in lesson.excused_pupil_ids:
                newly_absent_pupil_ids.add(pupil_id)
            if previous_status == AttendanceStatus.ABSENT:
                corrected_pupil_ids.add(pupil_id)

    pupil_ids = recount_lessons(school, lesson_changes)
    evaluate_attendance_change(
        school,
        pupil_ids,
        newly_absent_pupil_ids=newly_absent_pupil_ids,
        corrected_pupil_ids=corrected_pupil_ids,
    )
    return pupil_ids


def recount_lessons(school: School, lesson_changes: Sequence[LessonChanges]) -> set[UUID]:
    """Recount the rolls and the days that changed, and return the ids of the changed pupils."""
    pupil_ids: set[UUID] = set()
    for day in {lesson.date for lesson, changes in lesson_changes if changes}:
        day_changes = [item for item in lesson_changes if item.lesson.date == day]
        day_pupil_ids = {change.pupil_id for _, changes in day_changes for change in changes}
        recount_rolls(school.id, [lesson.slot.id for lesson, _ in day_changes], day)
        lock_pupils(day_pupil_ids)
        recount_attendance_days(day_pupil_ids, DateRange(day, day))
        pupil_ids |= day_pupil_ids
    return pupil_ids
