"""A lesson's roll, enrolled pupils and submissions, read to process an upload."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import exists, select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.excuses.queries import build_excused_condition
from nipo.features.timetable.lessons.queries import select_lesson_pupil_ids
from nipo.models import (
    AttendanceRecord,
    Enrollment,
    RecordedClass,
    Roll,
    School,
    TimetableSlot,
)
from nipo.rules.enums import AttendanceStatus

_HAS_RECORDED_CLASS = exists().where(
    RecordedClass.pupil_id == Enrollment.pupil_id, RecordedClass.class_id == Enrollment.class_id
)


@dataclass(frozen=True)
class Lesson:
    """One slot on one date, with its roll as it was when loaded."""

    school: School
    slot: TimetableSlot
    date: date
    revision: int
    saved_statuses: dict[UUID, AttendanceStatus]
    enrolled_pupil_ids: set[UUID]
    excused_pupil_ids: set[UUID]
    # Those of the enrolled pupils who have no RecordedClass row for the class.
    unrecorded_pupil_ids: set[UUID]

    @property
    def roll_key(self) -> dict[str, object]:
        return {
            "school_id": self.school.id,
            "class_id": self.slot.class_id,
            "date": self.date,
            "slot_id": self.slot.id,
        }


# A teacher reads no excuses, nor the enrollments of a class that they no longer teach.
@bypass_row_policies()
def load_lesson(school: School, slot: TimetableSlot, lesson_date: date) -> Lesson:
    lesson_key = {"class_id": slot.class_id, "date": lesson_date, "slot_id": slot.id}
    revision = db.session.scalar(select(Roll.revision).filter_by(school_id=school.id, **lesson_key))
    record_statement = select(
        AttendanceRecord.pupil_id, AttendanceRecord.status, AttendanceRecord.excused
    )
    records = db.session.execute(record_statement.filter_by(**lesson_key)).all() if revision else []
    pupils = db.session.execute(
        select_lesson_pupil_ids(slot, lesson_date).add_columns(
            build_excused_condition(Enrollment.pupil_id, lesson_date, slot.id), _HAS_RECORDED_CLASS
        )
    ).all()

    excused_flags = {pupil_id: excused for pupil_id, excused, _ in pupils}
    excused_flags |= {pupil_id: excused for pupil_id, _, excused in records}
    return Lesson(
        school=school,
        slot=slot,
        date=lesson_date,
        revision=revision or 0,
        saved_statuses={pupil_id: status for pupil_id, status, _ in records},
        enrolled_pupil_ids={pupil_id for pupil_id, _, _ in pupils},
        excused_pupil_ids={pupil_id for pupil_id, excused in excused_flags.items() if excused},
        unrecorded_pupil_ids={pupil_id for pupil_id, _, is_recorded in pupils if not is_recorded},
    )
