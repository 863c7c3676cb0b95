"""Writes a submission's statuses to its roll and to the roll's history."""

from collections.abc import Collection, Sequence
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Engine, Insert, Uuid, bindparam, exists, insert, select

from nipo.database.access import bypass_row_policies
from nipo.database.session import build_upsert, db, execute_core
from nipo.integrations.clock import get_now
from nipo.models import (
    AttendanceRecord,
    Pupil,
    RecordedClass,
    Roll,
    RollChange,
    RollSubmission,
)
from nipo.queries.lessons import Lesson
from nipo.queries.parameters import PUPIL_IDS
from nipo.rules.enums import AttendanceStatus
from nipo.rules.rolls import PupilStatuses, StatusChange, list_status_changes

# For a new roll. On PostgreSQL, an upsert would also evaluate the read and update policies.
_INSERT_ROLL = insert(Roll)
_INSERT_RECORDS = insert(AttendanceRecord)

_INSERT_CHANGES = insert(RollChange)
_CLASS_ID = bindparam("roll_class_id", type_=Uuid())
_INSERT_RECORDED_CLASSES = insert(RecordedClass).from_select(
    ["pupil_id", "class_id", "school_id"],
    select(Pupil.id, _CLASS_ID, Pupil.school_id).where(
        Pupil.id.in_(PUPIL_IDS),
        ~exists().where(RecordedClass.pupil_id == Pupil.id, RecordedClass.class_id == _CLASS_ID),
    ),
)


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
        insert_recorded_classes(lesson.slot.class_id, [change.pupil_id for change in changes])
        _write_roll(lesson, submission.revision)
        _write_records(lesson, changes, client_id=submission.client_id, taken_by=taken_by)
        insert_roll_history(lesson, submission, changes)
    return LessonChanges(lesson, changes)


@bypass_row_policies()
def insert_recorded_classes(class_id: UUID, pupil_ids: Collection[UUID]) -> None:
    """Insert the missing rows that the pupils' records in the class will reference."""
    execute_core(
        _INSERT_RECORDED_CLASSES, {"roll_class_id": class_id, "pupil_ids": list(pupil_ids)}
    )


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
    shared_values = {
        "school_id": lesson.school.id,
        "class_id": lesson.slot.class_id,
        "date": lesson.date,
        "slot_id": lesson.slot.id,
        "client_id": client_id,
        "taken_by": taken_by,
        "synced_at": get_now(),
    }
    records = [
        shared_values
        | {"pupil_id": pupil_id, "status": status, "excused": pupil_id in lesson.excused_pupil_ids}
        for pupil_id, _, status in changes
    ]
    execute_core(_build_record_upsert(db.engine) if lesson.revision else _INSERT_RECORDS, records)


@cache
def _build_roll_upsert(_engine: Engine) -> Insert:
    return build_upsert(Roll, ["revision", "changed_at"])


@cache
def _build_record_upsert(_engine: Engine) -> Insert:
    upsert = build_upsert(AttendanceRecord, ["status", "client_id", "taken_by", "synced_at"])
    # With RETURNING, SQLAlchemy sends every row in one statement instead of one for each.
    return upsert.returning(AttendanceRecord.excused)
