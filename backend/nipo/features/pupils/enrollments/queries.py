from collections.abc import Collection, Sequence, Set
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, exists, or_, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.features.aggregates.queries import (
    ABSENT_COUNT,
    RECORD_COUNT,
    build_pupil_record_condition,
)
from nipo.features.cases.withdrawals.queries import HAS_LATER_ENROLLMENT
from nipo.features.pupils.enrollments.schemas import (
    ConflictingDayPage,
    ConflictingDayResponse,
    ConflictingRecordQuery,
)
from nipo.features.timetable.lessons.queries import build_enrolled_condition
from nipo.models import AttendanceRecord, ClassGroup, Enrollment, Pupil

# Joins Pupil to one Enrollment. A pupil's enrollments have distinct start dates, and only the
# latest can be open.
IS_LATEST_ENROLLMENT = and_(
    Enrollment.pupil_id == Pupil.id, or_(Enrollment.end_date.is_(None), ~HAS_LATER_ENROLLMENT)
)


def get_latest_enrollment(pupil_id: UUID) -> Enrollment:
    return fetch_latest_enrollments([pupil_id])[pupil_id]


def fetch_latest_enrollments(pupil_ids: Collection[UUID]) -> dict[UUID, Enrollment]:
    statement = select(Enrollment).join(Pupil, IS_LATEST_ENROLLMENT).where(Pupil.id.in_(pupil_ids))
    return {enrollment.pupil_id: enrollment for enrollment in db.session.scalars(statement)}


def fetch_previous_enrollments(latest_enrollments: Set[Enrollment]) -> dict[UUID, Enrollment]:
    """Return the enrollment before each of latest_enrollments that has one, by pupil id."""
    enrollments = db.session.scalars(
        select(Enrollment)
        .where(Enrollment.pupil_id.in_(item.pupil_id for item in latest_enrollments))
        .order_by(Enrollment.start_date.nulls_first())
    )
    return {item.pupil_id: item for item in enrollments if item not in latest_enrollments}


def list_class_enrollments(class_id: UUID) -> Sequence[Row[Pupil, Enrollment]]:
    """Return each pupil who is now in the class, with their open enrollment."""
    return db.session.execute(
        select(Pupil, Enrollment)
        .join(Enrollment, IS_LATEST_ENROLLMENT)
        .where(Pupil.class_id == class_id, ~Pupil.withdrawn)
    ).all()


def list_conflicting_days(
    caller: Caller, pupil_id: UUID, query: ConflictingRecordQuery
) -> ConflictingDayPage:
    pupil = get_entity(Pupil, pupil_id)
    caller.require_member(pupil.school_id, Permission.MANAGE_PUPILS)
    if query.class_id:
        get_entity(ClassGroup, query.class_id, school_id=pupil.school_id)
    key = (AttendanceRecord.date, AttendanceRecord.class_id, ClassGroup.name.label("class_name"))
    rows = db.session.execute(
        select(*key, RECORD_COUNT, ABSENT_COUNT)
        .join(ClassGroup, ClassGroup.id == AttendanceRecord.class_id)
        .where(build_conflicting_record_condition(pupil, query.class_id, query.date))
        .group_by(*key)
        .order_by(*key)
    )
    items = [ConflictingDayResponse.model_validate(row) for row in rows]
    return ConflictingDayPage(items=items, next_cursor=None)


def build_conflicting_record_condition(
    pupil: Pupil, class_id: UUID | None, start_date: date
) -> ColumnElement[bool]:
    """Match the records that contradict the pupil being in class_id, or in none, from start_date.

    For the pupil's current class, start_date is a corrected arrival: earlier records conflict too.
    """
    is_conflicting = (AttendanceRecord.date >= start_date) & (AttendanceRecord.class_id != class_id)
    if class_id == pupil.class_id:
        is_conflicting |= _build_before_arrival_condition(
            get_latest_enrollment(pupil.id), start_date
        )
    return build_pupil_record_condition([pupil.id]) & is_conflicting


def _build_before_arrival_condition(
    enrollment: Enrollment, start_date: date
) -> ColumnElement[bool]:
    is_in_earlier_enrollment = exists().where(
        Enrollment.pupil_id == enrollment.pupil_id,
        Enrollment.class_id == enrollment.class_id,
        Enrollment.id != enrollment.id,
        build_enrolled_condition(AttendanceRecord.date, AttendanceRecord.date),
    )
    return and_(
        AttendanceRecord.class_id == enrollment.class_id,
        AttendanceRecord.date < start_date,
        ~is_in_earlier_enrollment,
    )
