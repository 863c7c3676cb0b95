"""Recounts the Roll, ClassDay and AttendanceDay counts from attendance records."""

from collections.abc import Collection
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import (
    Engine,
    Insert,
    bindparam,
    delete,
    distinct,
    func,
    select,
    tuple_,
    update,
)

from nipo.database.access import bypass_row_policies
from nipo.database.session import build_upsert, db, get_flushed_connection
from nipo.database.sql_functions import bind_ids
from nipo.features.aggregates.queries import (
    ABSENT_COUNT,
    IS_ABSENT,
    IS_RECORD_OF_ROLL,
    LATE_COUNT,
    RECORD_COUNT,
    UNEXCUSED_COUNT,
    build_pupil_record_condition,
)
from nipo.models import (
    IS_ABSENT_OR_LATE,
    AttendanceDay,
    AttendanceRecord,
    ClassDay,
    Pupil,
    Roll,
)
from nipo.rules.enums import Gender
from nipo.rules.periods import DateRange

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
    .where(IS_RECORD_OF_ROLL)
)
_ABSENT_PUPIL_COUNT = select(func.count(distinct(AttendanceRecord.pupil_id))).where(
    AttendanceRecord.class_id == Roll.class_id,
    AttendanceRecord.date == Roll.date,
    # The wider condition selects the partial index.
    IS_ABSENT_OR_LATE,
    IS_ABSENT,
)
_CLASS_DAY_COUNTS = {
    count.name: count
    for count in (
        func.count().label("roll_count"),
        _ABSENT_PUPIL_COUNT.label("absent_pupil_count"),
        *(func.sum(column).label(column.key) for column in _ROLL_COUNTS),
    )
}


_RECOUNT_ROLLS = (
    update(Roll)
    .where(
        Roll.school_id == bindparam("roll_school_id"),
        Roll.date == bindparam("roll_date"),
        Roll.slot_id.in_(bindparam("slot_ids")),
    )
    .values({tuple_(*_ROLL_COUNTS): _SELECT_ROLL_COUNTS.scalar_subquery()})
    .returning(Roll.class_id, Roll.date)
)


@bypass_row_policies()
def recount_rolls(school_id: UUID, slot_ids: Collection[UUID], roll_date: date) -> None:
    parameters = {"roll_school_id": school_id, "roll_date": roll_date, "slot_ids": list(slot_ids)}
    keys = get_flushed_connection().execute(_RECOUNT_ROLLS, parameters).all()
    recount_class_days(school_id, keys)


@bypass_row_policies()
def recount_attendance_days(pupil_ids: Collection[UUID], dates: DateRange) -> None:
    db.session.execute(_build_day_upsert(db.engine), {"pupil_ids": pupil_ids, **vars(dates)})


@bypass_row_policies()
def recount_class_days(school_id: UUID, keys: Collection[tuple[UUID, date]]) -> None:
    """keys holds the class_id and the date of each roll whose counts have changed."""
    parameters = {
        "roll_school_id": school_id,
        "class_ids": list({class_id for class_id, _ in keys}),
        "dates": list({roll_date for _, roll_date in keys}),
    }
    db.session.execute(_build_class_day_upsert(db.engine), parameters)


@bypass_row_policies()
def rebuild_days(
    school_id: UUID, day: date, *, class_ids: Collection[UUID], pupil_ids: Collection[UUID]
) -> None:
    """Recount after a deletion. An upsert alone would keep the rows that have no record left."""
    for statement in (
        delete(ClassDay).where(ClassDay.class_id.in_(class_ids)),
        delete(AttendanceDay).where(AttendanceDay.pupil_id.in_(pupil_ids)),
    ):
        db.session.execute(
            statement.filter_by(date=day).execution_options(synchronize_session=False)
        )
    recount_class_days(school_id, [(class_id, day) for class_id in class_ids])
    recount_attendance_days(pupil_ids, DateRange(day, day))


@cache
def _build_day_upsert(_engine: Engine) -> Insert:
    key = (AttendanceRecord.pupil_id, AttendanceRecord.date, AttendanceRecord.school_id)
    rows = select(*key, *_DAY_COUNTS.values()).where(
        build_pupil_record_condition(bind_ids("pupil_ids")),
        AttendanceRecord.date.between(bindparam("start_date"), bindparam("end_date")),
    )
    return build_upsert(AttendanceDay, _DAY_COUNTS, rows.group_by(*key))


@cache
def _build_class_day_upsert(_engine: Engine) -> Insert:
    key = (Roll.school_id, Roll.class_id, Roll.date)
    rows = select(*key, *_CLASS_DAY_COUNTS.values()).where(
        Roll.school_id == bindparam("roll_school_id"),
        Roll.class_id.in_(bindparam("class_ids")),
        Roll.date.in_(bindparam("dates")),
    )
    return build_upsert(ClassDay, _CLASS_DAY_COUNTS, rows.group_by(*key))
