"""Inserts rolls in bulk, with the counts that the server derives from them."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from datetime import UTC, date, datetime
from uuid import UUID, uuid4

from sqlalchemy import func, insert, literal, select

from nipo.database.session import db
from nipo.features.aggregates.services import recount_attendance_days, recount_rolls
from nipo.features.rolls.records.services import INSERT_RECORDS
from nipo.models import AttendanceRecord, Roll, RollChange, RollSubmission, TimetableSlot
from nipo.rules.enums import AttendanceStatus, SubmissionOutcome
from nipo.rules.grouping import group_by_key
from nipo.rules.periods import DateRange
from nipo_dev.demo.school_generator import GeneratedSchool


def insert_rolls(
    generated: GeneratedSchool,
    slots: Sequence[TimetableSlot],
    day: date,
    generate_status: Callable[[UUID], AttendanceStatus],
    excused_pupil_ids: set[UUID],
) -> set[UUID]:
    """Insert a roll on day for each slot, and return the pupils with an unexcused absence."""
    school_id = generated.school.id
    pupils_by_class_or_group_id = defaultdict(list, generated.pupils_by_group_id)
    for pupil in generated.pupils:
        pupils_by_class_or_group_id[pupil.class_id].append(pupil)

    rolls = []
    record_parameters = []
    absent_pupil_ids = set()
    for slot in slots:
        lesson_key = {
            "school_id": school_id,
            "class_id": slot.class_id,
            "slot_id": slot.id,
            "date": day,
        }
        pupils = pupils_by_class_or_group_id[slot.group_id or slot.class_id]
        pupil_ids = [pupil.id for pupil in pupils]
        ids_by_status = group_by_key((generate_status(item), item) for item in pupil_ids)
        rolls.append({**lesson_key, "revision": 1})
        record_parameters.append(
            {
                **lesson_key,
                "taken_by": generated.get_roll_author_id(slot),
                "client_id": uuid4(),
                "synced_at": datetime.combine(day, slot.end, UTC),
                "pupil_ids": pupil_ids,
                "absent_ids": ids_by_status[AttendanceStatus.ABSENT],
                "late_ids": ids_by_status[AttendanceStatus.LATE],
                "excused_ids": excused_pupil_ids,
            }
        )
        absent_pupil_ids.update(ids_by_status[AttendanceStatus.ABSENT])

    db.session.execute(insert(Roll), rolls)
    db.session.execute(INSERT_RECORDS, record_parameters)
    recount_rolls(school_id, [slot.id for slot in slots], day)
    recount_attendance_days([pupil.id for pupil in generated.pupils], DateRange(day, day))
    return absent_pupil_ids - excused_pupil_ids


def insert_roll_history(school_id: UUID) -> None:
    """Insert the submission and the changes that the server stores for each uploaded roll."""
    record = AttendanceRecord
    submission_values = {
        "id": record.client_id.label("id"),
        "school_id": record.school_id,
        "client_id": record.client_id,
        "slot_id": record.slot_id,
        "date": record.date,
        "author_member_id": record.taken_by,
        "created_at": record.synced_at,
        "record_count": func.count(),
        "outcome": literal(SubmissionOutcome.APPLIED.value),
        "revision": literal(1),
    }
    submissions = (
        select(*submission_values.values())
        .where(record.school_id == school_id)
        .group_by(record.client_id)
    )
    changes = select(
        record.school_id, record.client_id, record.class_id, record.pupil_id, record.status
    ).where(record.school_id == school_id, record.status != AttendanceStatus.PRESENT)
    change_columns = ["school_id", "submission_id", "class_id", "pupil_id", "status"]
    db.session.execute(insert(RollSubmission).from_select(list(submission_values), submissions))
    db.session.execute(insert(RollChange).from_select(change_columns, changes))
