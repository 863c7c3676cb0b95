"""Recounts the Roll, ClassDay and AttendanceDay counts from attendance records."""

from collections.abc import Collection
from dataclasses import asdict
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Engine, Insert, and_, bindparam, func, select, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import build_upsert, db
from nipo.models import AttendanceDay, AttendanceRecord, Pupil, Roll
from nipo.rules.enums import AttendanceStatus, Gender
from nipo.rules.periods import DateRange
from nipo.services.class_days import recount_class_days

_IS_ABSENT = AttendanceRecord.status == AttendanceStatus.ABSENT
_DAY_COUNTS = {
    "record_count": func.count(),
    "absent_count": func.count().filter(_IS_ABSENT),
    "unexcused_count": func.count().filter(and_(_IS_ABSENT, ~AttendanceRecord.excused)),
    "late_count": func.count().filter(AttendanceRecord.status == AttendanceStatus.LATE),
}


def _count_roll_records(gender: Gender, *conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return (
        select(func.count())
        .select_from(AttendanceRecord)
        .join(Pupil, Pupil.id == AttendanceRecord.pupil_id)
        .where(AttendanceRecord.slot_id == Roll.slot_id, AttendanceRecord.date == Roll.date)
        .where(Pupil.gender == gender, *conditions)
        .scalar_subquery()
    )


_RECOUNT_ROLLS = (
    update(Roll)
    .values(
        girls_record_count=_count_roll_records(Gender.FEMALE),
        girls_absent_count=_count_roll_records(Gender.FEMALE, _IS_ABSENT),
        boys_record_count=_count_roll_records(Gender.MALE),
        boys_absent_count=_count_roll_records(Gender.MALE, _IS_ABSENT),
    )
    .returning(Roll.class_id, Roll.date)
    .execution_options(synchronize_session=False)
)


@bypass_row_policies()
def recount_rolls(school_id: UUID, *roll_conditions: ColumnElement[bool]) -> None:
    rolls = db.session.execute(_RECOUNT_ROLLS.where(Roll.school_id == school_id, *roll_conditions))
    recount_class_days(school_id, set(rolls))


@bypass_row_policies()
def recount_attendance_days(pupil_ids: Collection[UUID], dates: DateRange) -> None:
    db.session.execute(_build_day_upsert(db.engine), {"pupil_ids": list(pupil_ids)} | asdict(dates))


@cache
def _build_day_upsert(_engine: Engine) -> Insert:
    """Cached per engine: the statement depends on the dialect, and is slow to build."""
    day_key = (AttendanceRecord.pupil_id, AttendanceRecord.date, AttendanceRecord.school_id)
    day_counts = (
        select(*day_key, *_DAY_COUNTS.values())
        .where(
            AttendanceRecord.pupil_id.in_(bindparam("pupil_ids", expanding=True)),
            AttendanceRecord.date.between(bindparam("start_date"), bindparam("end_date")),
        )
        .group_by(*day_key)
    )
    upsert = build_upsert(AttendanceDay).from_select(
        ["pupil_id", "date", "school_id", *_DAY_COUNTS], day_counts
    )
    return upsert.on_conflict_do_update(
        index_elements=["pupil_id", "date"],
        set_={name: upsert.excluded[name] for name in _DAY_COUNTS},
    )
