"""Recounts the Roll, ClassDay and AttendanceDay counts from attendance records."""

from collections.abc import Collection
from dataclasses import asdict
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import Engine, Insert, bindparam, func, select, tuple_, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import build_upsert, db
from nipo.models import AttendanceDay, AttendanceRecord, Pupil, Roll
from nipo.queries.parameters import END_DATE, PUPIL_IDS, START_DATE
from nipo.queries.record_counts import (
    ABSENT_COUNT,
    IS_ABSENT,
    LATE_COUNT,
    RECORD_COUNT,
    UNEXCUSED_COUNT,
)
from nipo.rules.enums import Gender
from nipo.rules.periods import DateRange
from nipo.services.class_days import recount_class_days

_DAY_COUNTS = {
    count.name: count for count in (RECORD_COUNT, ABSENT_COUNT, UNEXCUSED_COUNT, LATE_COUNT)
}

_IS_GIRL = Pupil.gender == Gender.FEMALE
_ROLL_COUNTS = {
    Roll.girls_record_count: func.count().filter(_IS_GIRL),
    Roll.girls_absent_count: func.count().filter(_IS_GIRL, IS_ABSENT),
    Roll.boys_record_count: func.count().filter(~_IS_GIRL),
    Roll.boys_absent_count: func.count().filter(~_IS_GIRL, IS_ABSENT),
}
_SELECT_ROLL_COUNTS = (
    select(*_ROLL_COUNTS.values())
    .join_from(AttendanceRecord, Pupil, Pupil.id == AttendanceRecord.pupil_id)
    .where(AttendanceRecord.slot_id == Roll.slot_id, AttendanceRecord.date == Roll.date)
)
_RECOUNT_ROLLS = (
    update(Roll)
    .values({tuple_(*_ROLL_COUNTS): _SELECT_ROLL_COUNTS.scalar_subquery()})
    .where(
        Roll.school_id == bindparam("roll_school_id"),
        Roll.slot_id.in_(bindparam("slot_ids", expanding=True)),
        Roll.date.in_(bindparam("dates", expanding=True)),
    )
    .returning(Roll.class_id, Roll.date)
    .execution_options(dml_strategy="core_only")
)


@bypass_row_policies()
def recount_rolls(school_id: UUID, slot_ids: Collection[UUID], dates: Collection[date]) -> None:
    """Recount each roll that has one of slot_ids and one of dates."""
    parameters = {"roll_school_id": school_id, "slot_ids": list(slot_ids), "dates": list(dates)}
    recount_class_days(school_id, set(db.session.execute(_RECOUNT_ROLLS, parameters)))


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
            AttendanceRecord.pupil_id.in_(PUPIL_IDS),
            AttendanceRecord.date.between(START_DATE, END_DATE),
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
