"""A lesson's roll, enrolled pupils, closure and submissions, read to process an upload."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Date, Uuid, bindparam, exists, select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db, execute_core
from nipo.features.excuses.queries import is_excused
from nipo.features.pupils.enrollments.queries import is_enrolled_on
from nipo.features.schools.calendar.queries import contains_date
from nipo.models import (
    AttendanceRecord,
    Enrollment,
    RecordedClass,
    Roll,
    RollSubmission,
    School,
    SchoolClosure,
    Substitution,
    TimetableSlot,
)
from nipo.rules.enums import AttendanceStatus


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


_SCHOOL_ID = bindparam("school_id", type_=Uuid())
_CLASS_ID = bindparam("class_id", type_=Uuid())
_SLOT_ID = bindparam("slot_id", type_=Uuid())
_DATE = bindparam("date", type_=Date())

_SELECT_REVISION = select(Roll.revision).where(
    Roll.school_id == _SCHOOL_ID, Roll.date == _DATE, Roll.slot_id == _SLOT_ID
)
_SELECT_SAVED_RECORDS = select(
    AttendanceRecord.pupil_id, AttendanceRecord.status, AttendanceRecord.excused
).filter_by(class_id=_CLASS_ID, date=_DATE, slot_id=_SLOT_ID)
_SELECT_ENROLLED_PUPILS = select(
    Enrollment.pupil_id,
    is_excused(Enrollment.pupil_id, _DATE, _SLOT_ID),
    exists().where(
        RecordedClass.pupil_id == Enrollment.pupil_id, RecordedClass.class_id == _CLASS_ID
    ),
).where(Enrollment.class_id == _CLASS_ID, is_enrolled_on(_DATE))
_SELECT_CLOSURE_NAME = select(SchoolClosure.name).where(
    contains_date(SchoolClosure, _SCHOOL_ID, _DATE)
)
_SELECT_SUBMISSIONS = select(RollSubmission).where(
    RollSubmission.slot_id == _SLOT_ID, RollSubmission.date == _DATE
)


def _build_parameters(slot: TimetableSlot, lesson_date: date) -> dict[str, UUID | date]:
    return {
        "school_id": slot.school_id,
        "class_id": slot.class_id,
        "slot_id": slot.id,
        "date": lesson_date,
    }


# A teacher reads no excuses, nor the enrollments of a class that they no longer teach.
@bypass_row_policies()
def load_lesson(school: School, slot: TimetableSlot, lesson_date: date) -> Lesson:
    parameters = _build_parameters(slot, lesson_date)
    revision = get_roll_revision(slot, lesson_date)
    records = execute_core(_SELECT_SAVED_RECORDS, parameters).all() if revision else []
    pupils = execute_core(_SELECT_ENROLLED_PUPILS, parameters).all()
    excused_flags = {pupil_id: excused for pupil_id, excused, _ in pupils}
    excused_flags |= {pupil_id: excused for pupil_id, _, excused in records}
    return Lesson(
        school=school,
        slot=slot,
        date=lesson_date,
        revision=revision,
        saved_statuses={pupil_id: status for pupil_id, status, _ in records},
        enrolled_pupil_ids={pupil_id for pupil_id, _, _ in pupils},
        excused_pupil_ids={pupil_id for pupil_id, excused in excused_flags.items() if excused},
        unrecorded_pupil_ids={pupil_id for pupil_id, _, is_recorded in pupils if not is_recorded},
    )


def get_roll_revision(slot: TimetableSlot, lesson_date: date) -> int:
    """Return 0 when the lesson has no roll."""
    return execute_core(_SELECT_REVISION, _build_parameters(slot, lesson_date)).scalar() or 0


def find_closure_name(slot: TimetableSlot, lesson_date: date) -> str | None:
    return execute_core(_SELECT_CLOSURE_NAME, _build_parameters(slot, lesson_date)).scalar()


@bypass_row_policies()
def list_lesson_submissions(slot: TimetableSlot, lesson_date: date) -> list[RollSubmission]:
    """Return the submissions of every author."""
    return list(db.session.scalars(_SELECT_SUBMISSIONS, _build_parameters(slot, lesson_date)))


def is_lesson_teacher(member_id: UUID, slot: TimetableSlot, lesson_date: date) -> bool:
    """Return whether the member teaches the slot, or substitutes for it on lesson_date."""
    if slot.teacher_member_id == member_id:
        return True
    has_substitution = exists().where(
        Substitution.school_id == slot.school_id,
        Substitution.date == lesson_date,
        Substitution.slot_id == slot.id,
        Substitution.teacher_member_id == member_id,
    )
    return db.session.execute(select(has_substitution)).scalar_one()
