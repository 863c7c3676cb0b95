"""A lesson's roll, enrolled pupils and submissions, read to process an upload."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Date, Uuid, bindparam, exists, func, select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.excuses.queries import build_excused_condition
from nipo.features.rolls.rules import (
    AppliedSubmission,
    PupilStatuses,
    StatusChange,
    drop_deleted_rolls,
)
from nipo.features.timetable.groups.queries import fetch_group_candidate_ids
from nipo.features.timetable.lessons.queries import select_class_pupil_ids, select_lesson_pupil_ids
from nipo.models import (
    AttendanceRecord,
    Enrollment,
    LessonCancellation,
    RecordedClass,
    Roll,
    RollChange,
    RollSubmission,
    School,
    TimetableSlot,
)
from nipo.rules.enums import AttendanceStatus, SubmissionKind

_HAS_RECORDED_CLASS = exists().where(
    RecordedClass.pupil_id == Enrollment.pupil_id, RecordedClass.class_id == bindparam("class_id")
)
_LESSON_DATE = bindparam("date", type_=Date())
_SLOT_ID = bindparam("slot_id", type_=Uuid())
_SCHOOL_LESSON_KEY = {
    "school_id": bindparam("school_id"),
    "date": _LESSON_DATE,
    "slot_id": _SLOT_ID,
}

_SELECT_LESSON_STATE = select(
    select(Roll.revision).filter_by(**_SCHOOL_LESSON_KEY).scalar_subquery(),
    select(func.max(RollSubmission.revision))
    .filter_by(slot_id=_SLOT_ID, date=_LESSON_DATE)
    .scalar_subquery(),
    select(LessonCancellation.id).filter_by(**_SCHOOL_LESSON_KEY).exists(),
)
_PUPIL_FLAGS = (
    build_excused_condition(Enrollment.pupil_id, _LESSON_DATE, _SLOT_ID),
    _HAS_RECORDED_CLASS,
)
_SELECT_LESSON_PUPILS = (
    select_lesson_pupil_ids(TimetableSlot, _LESSON_DATE)
    .add_columns(*_PUPIL_FLAGS)
    .where(TimetableSlot.id == _SLOT_ID)
)


@dataclass(frozen=True)
class Lesson:
    """One slot on one date, with its roll as it was when loaded."""

    school: School
    slot: TimetableSlot
    date: date
    # 0 without a roll. latest_revision also counts the deletion of one.
    revision: int
    latest_revision: int
    is_cancelled: bool
    saved_statuses: dict[UUID, AttendanceStatus]
    enrolled_pupil_ids: set[UUID]
    excused_pupil_ids: set[UUID]
    # Those of the enrolled pupils who have no RecordedClass row for the class.
    unrecorded_pupil_ids: set[UUID]
    # Those who join the slot's empty group when a submission applies.
    new_group_pupil_ids: set[UUID]

    def has_pupil(self, pupil_id: UUID) -> bool:
        """A saved record stays correctable after the pupil's enrollment has changed."""
        return pupil_id in self.enrolled_pupil_ids or pupil_id in self.saved_statuses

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
def load_lesson(
    school: School, slot: TimetableSlot, lesson_date: date, picked_pupil_ids: Collection[UUID] = ()
) -> Lesson:
    """While the slot's group is empty, the lesson has those of picked_pupil_ids who can join it."""
    lesson_key = {"class_id": slot.class_id, "date": lesson_date, "slot_id": slot.id}
    revision, latest_revision, is_cancelled = db.session.execute(
        _SELECT_LESSON_STATE, lesson_key | {"school_id": school.id}
    ).one()
    record_statement = select(
        AttendanceRecord.pupil_id, AttendanceRecord.status, AttendanceRecord.excused
    )
    records = db.session.execute(record_statement.filter_by(**lesson_key)).all() if revision else []
    pupils = db.session.execute(_SELECT_LESSON_PUPILS, lesson_key).all()
    new_group_pupil_ids: set[UUID] = set()
    if slot.group_id and not pupils:
        candidate_ids = fetch_group_candidate_ids(slot.group_id, lesson_date)
        new_group_pupil_ids = candidate_ids.intersection(picked_pupil_ids)
        pupils = db.session.execute(
            select_class_pupil_ids(slot.class_id, lesson_date)
            .add_columns(*_PUPIL_FLAGS)
            .where(Enrollment.pupil_id.in_(new_group_pupil_ids)),
            lesson_key,
        ).all()

    excused_flags = {pupil_id: excused for pupil_id, excused, _ in pupils}
    excused_flags |= {pupil_id: excused for pupil_id, _, excused in records}
    return Lesson(
        school=school,
        slot=slot,
        date=lesson_date,
        revision=revision or 0,
        latest_revision=revision or latest_revision or 0,
        is_cancelled=is_cancelled,
        saved_statuses={pupil_id: status for pupil_id, status, _ in records},
        enrolled_pupil_ids={pupil_id for pupil_id, _, _ in pupils},
        excused_pupil_ids={pupil_id for pupil_id, excused in excused_flags.items() if excused},
        unrecorded_pupil_ids={pupil_id for pupil_id, _, is_recorded in pupils if not is_recorded},
        new_group_pupil_ids=new_group_pupil_ids,
    )


@bypass_row_policies()
def list_later_submissions(
    lesson: Lesson, base_revision: int, author_member_id: UUID
) -> Sequence[AppliedSubmission]:
    """Return the submissions that were applied after base_revision, in that order."""
    rows = db.session.execute(
        select(RollSubmission, RollChange.pupil_id, RollChange.previous_status, RollChange.status)
        .outerjoin(RollChange, RollChange.submission_id == RollSubmission.id)
        .where(
            RollSubmission.slot_id == lesson.slot.id,
            RollSubmission.date == lesson.date,
            RollSubmission.preceding_revision >= base_revision,
        )
        .order_by(RollSubmission.preceding_revision, RollSubmission.revision.nulls_first())
    )
    changes: defaultdict[RollSubmission, list[StatusChange]] = defaultdict(list)
    for submission, pupil_id, previous_status, status in rows:
        changes[submission] += [StatusChange(pupil_id, previous_status, status)] if pupil_id else []
    submissions = [
        AppliedSubmission(
            is_own=submission.author_member_id == author_member_id,
            deletes_roll=submission.kind == SubmissionKind.ROLL_DELETION,
            changes=submission_changes,
        )
        for submission, submission_changes in changes.items()
    ]
    return submissions if base_revision else drop_deleted_rolls(submissions)


# A teacher's row policy can hide other members' submissions.
@bypass_row_policies()
def list_lesson_submissions(slot: TimetableSlot, lesson_date: date) -> Sequence[RollSubmission]:
    statement = select(RollSubmission).filter_by(slot_id=slot.id, date=lesson_date)
    return db.session.scalars(statement).all()


@bypass_row_policies()
def filter_submissions_by_pupils(
    submissions: Sequence[RollSubmission], pupil_ids: Collection[UUID]
) -> list[RollSubmission]:
    """Keep the submissions that have a RollChange for one of pupil_ids."""
    statement = select(RollChange.submission_id).where(
        RollChange.submission_id.in_([submission.id for submission in submissions]),
        RollChange.pupil_id.in_(pupil_ids),
    )
    submission_ids = set(db.session.scalars(statement))
    return [submission for submission in submissions if submission.id in submission_ids]


@bypass_row_policies()
def fetch_deleted_statuses(lesson: Lesson, deletion_revision: int) -> PupilStatuses:
    statement = (
        select(RollChange.pupil_id, RollChange.previous_status)
        .join(RollSubmission, RollSubmission.id == RollChange.submission_id)
        .filter_by(slot_id=lesson.slot.id, date=lesson.date, revision=deletion_revision)
    )
    return {pupil_id: status for pupil_id, status in db.session.execute(statement) if status}
