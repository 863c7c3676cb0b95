"""Recounts the Roll, ClassDay and AttendanceDay counts from attendance records."""

from collections.abc import Collection, Mapping
from dataclasses import asdict
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import (
    Engine,
    Insert,
    Integer,
    Uuid,
    and_,
    bindparam,
    cast,
    distinct,
    func,
    select,
    tuple_,
    update,
)

from nipo.database.access import bypass_row_policies
from nipo.database.session import build_upsert, db, execute_core
from nipo.features.aggregates.queries import (
    ABSENT_COUNT,
    IS_ABSENT,
    IS_PUPIL_RECORD_IN_DATES,
    LATE_COUNT,
    RECORD_COUNT,
    UNEXCUSED_COUNT,
)
from nipo.models import (
    IS_ABSENT_OR_LATE,
    AttendanceDay,
    AttendanceRecord,
    ClassDay,
    Pupil,
    RecordedClass,
    Roll,
)
from nipo.rules.enums import Gender
from nipo.rules.periods import DateRange

_DAY_COUNTS = {
    count.name: count for count in (RECORD_COUNT, ABSENT_COUNT, UNEXCUSED_COUNT, LATE_COUNT)
}

_IS_RECORD_OF_ROLL = and_(
    AttendanceRecord.class_id == Roll.class_id,
    AttendanceRecord.date == Roll.date,
    AttendanceRecord.slot_id == Roll.slot_id,
)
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
    .where(_IS_RECORD_OF_ROLL)
)
_RECOUNT_ROLLS = (
    update(Roll)
    .values({tuple_(*_ROLL_COUNTS): _SELECT_ROLL_COUNTS.scalar_subquery()})
    .where(
        Roll.school_id == bindparam("roll_school_id"),
        Roll.slot_id.in_(bindparam("slot_ids", expanding=True)),
        Roll.date == bindparam("roll_date"),
    )
    .returning(Roll.class_id, Roll.date)
)

_PUPIL_ID = bindparam("pupil_id", type_=Uuid())
_GIRLS_INCREMENT = bindparam("girls_increment", type_=Integer)
_BOYS_INCREMENT = bindparam("boys_increment", type_=Integer)
_ADJUST_ROLLS = (
    update(Roll)
    .where(
        Roll.school_id == bindparam("roll_school_id"),
        Roll.class_id.in_(select(RecordedClass.class_id).filter_by(pupil_id=_PUPIL_ID)),
        _IS_RECORD_OF_ROLL,
        AttendanceRecord.pupil_id == _PUPIL_ID,
    )
    .values(
        girls_record_count=Roll.girls_record_count + _GIRLS_INCREMENT,
        girls_absent_count=Roll.girls_absent_count + _GIRLS_INCREMENT * cast(IS_ABSENT, Integer),
        boys_record_count=Roll.boys_record_count + _BOYS_INCREMENT,
        boys_absent_count=Roll.boys_absent_count + _BOYS_INCREMENT * cast(IS_ABSENT, Integer),
    )
    .returning(Roll.class_id, Roll.date)
)


@bypass_row_policies()
def recount_rolls(school_id: UUID, slot_ids: Collection[UUID], roll_date: date) -> None:
    parameters = {"roll_school_id": school_id, "slot_ids": list(slot_ids), "roll_date": roll_date}
    recount_class_days(school_id, set(execute_core(_RECOUNT_ROLLS, parameters)))


@bypass_row_policies()
def adjust_roll_counts(pupil: Pupil, increments: Mapping[Gender, int]) -> set[tuple[UUID, date]]:
    """Add each of the pupil's records, times its gender's increment, to the counts of its roll.

    A recount would read every classmate's records. Return the keys for recount_class_days.
    """
    parameters = {
        "roll_school_id": pupil.school_id,
        "pupil_id": pupil.id,
        "girls_increment": increments.get(Gender.FEMALE, 0),
        "boys_increment": increments.get(Gender.MALE, 0),
    }
    return set(execute_core(_ADJUST_ROLLS, parameters).all())


@bypass_row_policies()
def recount_attendance_days(pupil_ids: Collection[UUID], dates: DateRange) -> None:
    execute_core(_build_day_upsert(db.engine), {"pupil_ids": list(pupil_ids)} | asdict(dates))


@cache
def _build_day_upsert(_engine: Engine) -> Insert:
    day_key = (AttendanceRecord.pupil_id, AttendanceRecord.date, AttendanceRecord.school_id)
    day_counts = (
        select(*day_key, *_DAY_COUNTS.values()).where(IS_PUPIL_RECORD_IN_DATES).group_by(*day_key)
    )
    return build_upsert(AttendanceDay, _DAY_COUNTS, day_counts)


@bypass_row_policies()
def recount_class_days(school_id: UUID, keys: Collection[tuple[UUID, date]]) -> None:
    """keys holds the class_id and the date of each roll whose counts have changed."""
    parameters = [
        {"roll_school_id": school_id, "roll_class_id": class_id, "roll_date": roll_date}
        for class_id, roll_date in keys
    ]
    if parameters:
        execute_core(_build_class_day_upsert(db.engine), parameters)


@cache
def _build_class_day_upsert(_engine: Engine) -> Insert:
    is_roll_of_day = and_(
        Roll.school_id == bindparam("roll_school_id"),
        Roll.class_id == bindparam("roll_class_id"),
        Roll.date == bindparam("roll_date"),
    )
    absent_pupil_count = select(func.count(distinct(AttendanceRecord.pupil_id))).where(
        AttendanceRecord.class_id == bindparam("roll_class_id"),
        AttendanceRecord.date == bindparam("roll_date"),
        # The wider condition selects the partial index.
        IS_ABSENT_OR_LATE,
        IS_ABSENT,
    )
    counts = {
        "roll_count": func.count(),
        "absent_pupil_count": absent_pupil_count.scalar_subquery(),
        "girls_record_count": func.sum(Roll.girls_record_count),
        "girls_absent_count": func.sum(Roll.girls_absent_count),
        "boys_record_count": func.sum(Roll.boys_record_count),
        "boys_absent_count": func.sum(Roll.boys_absent_count),
    }
    day_key = (Roll.school_id, Roll.class_id, Roll.date)
    labeled_counts = (count.label(name) for name, count in counts.items())
    rows = select(*day_key, *labeled_counts).where(is_roll_of_day).group_by(*day_key)
    return build_upsert(ClassDay, counts, rows)
