"""Writes a submission's statuses to its roll and to the roll's history."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import JSON, Engine, Insert, Uuid, bindparam, cast, insert, select, true

from nipo.database.access import bypass_row_policies
from nipo.database.session import build_upsert, db, execute_core
from nipo.database.sql_functions import JsonEntries, RandomUuid
from nipo.features.aggregates.services import recount_attendance_days, recount_rolls
from nipo.features.alerts.evaluation.services import evaluate_attendance_change
from nipo.features.rolls.records.queries import Lesson
from nipo.features.rolls.rules import PupilStatuses, StatusChange, list_status_changes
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

# JSON objects keyed by pupil id: binding each value of each record takes longer than the insert.
_STATUS_ENTRY = JsonEntries(bindparam("statuses", type_=JSON)).table_valued("key", "value")
_EXCUSED_ENTRY = JsonEntries(bindparam("excused_pupils", type_=JSON)).table_valued("key")
_SHARED_COLUMNS = AttendanceRecord.__table__.columns[
    "school_id", "class_id", "date", "slot_id", "client_id", "taken_by", "synced_at"
]
_SELECT_SUBMITTED_RECORDS = select(
    *(bindparam(column.name, type_=column.type).label(column.name) for column in _SHARED_COLUMNS),
    RandomUuid().label("id"),
    cast(_STATUS_ENTRY.c.key, Uuid).label("pupil_id"),
    _STATUS_ENTRY.c.value.label("status"),
    _STATUS_ENTRY.c.key.in_(select(_EXCUSED_ENTRY.c.key)).label("excused"),
)

# For a new roll. On PostgreSQL, an upsert would also evaluate the read and update policies.
_INSERT_ROLL = insert(Roll)
_INSERT_RECORDS = insert(AttendanceRecord).from_select(
    _SELECT_SUBMITTED_RECORDS.selected_columns.keys(), _SELECT_SUBMITTED_RECORDS
)

_INSERT_CHANGES = insert(RollChange)


class LessonChanges(NamedTuple):
    lesson: Lesson
    changes: Sequence[StatusChange]


def filter_enrolled_statuses(lesson: Lesson, statuses: PupilStatuses) -> PupilStatuses:
    return {
        pupil_id: status
        for pupil_id, status in statuses.items()
        if pupil_id in lesson.enrolled_pupil_ids
    }


def write_submission(
    lesson: Lesson, submission: RollSubmission, statuses: PupilStatuses, *, taken_by: UUID
) -> LessonChanges:
    """Save the statuses that differ from the roll's. Pass the result to update_derived_data."""
    changes = list_status_changes(lesson.saved_statuses, statuses)
    if changes:
        submission.revision = lesson.revision + 1
        _write_roll(lesson, submission.revision)
        _write_records(lesson, changes, client_id=submission.client_id, taken_by=taken_by)
        insert_roll_history(lesson, submission, changes)
    return LessonChanges(lesson, changes)


def insert_recorded_classes(lesson: Lesson, pupil_ids: Collection[UUID]) -> None:
    """Insert the missing rows that the pupils' records and changes in lesson will reference."""
    if new_pupil_ids := lesson.unrecorded_pupil_ids.intersection(pupil_ids):
        key = {"school_id": lesson.school.id, "class_id": lesson.slot.class_id}
        rows = [key | {"pupil_id": pupil_id} for pupil_id in new_pupil_ids]
        with bypass_row_policies():
            execute_core(insert(RecordedClass), rows)


def insert_roll_history(
    lesson: Lesson, submission: RollSubmission, changes: Sequence[StatusChange]
) -> None:
    """A new roll's history omits its present pupils, whose rows would duplicate every record."""
    if lesson.revision == 0:
        changes = [change for change in changes if change.status != AttendanceStatus.PRESENT]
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
        execute_core(_INSERT_CHANGES, [key | change._asdict() for change in changes])


def _write_roll(lesson: Lesson, revision: int) -> None:
    values = {
        "school_id": lesson.school.id,
        "class_id": lesson.slot.class_id,
        "date": lesson.date,
        "slot_id": lesson.slot.id,
        "revision": revision,
        "changed_at": get_now(),
    }
    execute_core(_build_roll_upsert(db.engine) if lesson.revision else _INSERT_ROLL, values)


def _write_records(
    lesson: Lesson, changes: Sequence[StatusChange], *, client_id: UUID, taken_by: UUID
) -> None:
    parameters = {
        "school_id": lesson.school.id,
        "class_id": lesson.slot.class_id,
        "date": lesson.date,
        "slot_id": lesson.slot.id,
        "client_id": client_id,
        "taken_by": taken_by,
        "synced_at": get_now(),
        "statuses": {change.pupil_id.hex: change.status for change in changes},
        "excused_pupils": {pupil_id.hex: True for pupil_id in lesson.excused_pupil_ids},
    }
    statement = _build_record_upsert(db.engine) if lesson.revision else _INSERT_RECORDS
    execute_core(statement, parameters)


@cache
def _build_roll_upsert(_engine: Engine) -> Insert:
    return build_upsert(Roll, ["revision", "changed_at"])


@cache
def _build_record_upsert(_engine: Engine) -> Insert:
    # Without a WHERE clause, SQLite parses ON CONFLICT as a join condition.
    rows = _SELECT_SUBMITTED_RECORDS.where(true())
    return build_upsert(AttendanceRecord, ["status", "client_id", "taken_by", "synced_at"], rows)


@bypass_row_policies()
def update_derived_data(school: School, lesson_changes: Sequence[LessonChanges]) -> set[UUID]:
    """Update the counts, figures and alerts, and return the ids of the changed pupils."""
    pupil_ids_by_date: defaultdict[date, set[UUID]] = defaultdict(set)
    newly_absent_pupil_ids, corrected_pupil_ids = set(), set()
    for lesson, changes in lesson_changes:
        for pupil_id, previous_status, status in changes:
            pupil_ids_by_date[lesson.date].add(pupil_id)
            if status == AttendanceStatus.ABSENT and pupil_id not in lesson.excused_pupil_ids:
                newly_absent_pupil_ids.add(pupil_id)
            if previous_status == AttendanceStatus.ABSENT:
                corrected_pupil_ids.add(pupil_id)

    for day, day_pupil_ids in pupil_ids_by_date.items():
        slot_ids = [lesson.slot.id for lesson, _ in lesson_changes if lesson.date == day]
        recount_rolls(school.id, slot_ids, day)
        recount_attendance_days(day_pupil_ids, DateRange(day, day))
    pupil_ids: set[UUID] = set().union(*pupil_ids_by_date.values())
    evaluate_attendance_change(
        school,
        pupil_ids,
        newly_absent_pupil_ids=newly_absent_pupil_ids,
        corrected_pupil_ids=corrected_pupil_ids,
    )
    return pupil_ids
