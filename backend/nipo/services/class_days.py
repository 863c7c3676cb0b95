"""Recounts ClassDay rows from rolls."""

from collections.abc import Collection
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import Engine, Insert, and_, bindparam, distinct, func, select

from nipo.database.session import build_upsert, db
from nipo.models import AttendanceRecord, ClassDay, Roll
from nipo.queries.record_counts import IS_ABSENT


def recount_class_days(school_id: UUID, keys: Collection[tuple[UUID, date]]) -> None:
    """keys holds the class_id and the date of each roll whose counts have changed."""
    parameters = [
        {"roll_school_id": school_id, "roll_class_id": class_id, "roll_date": roll_date}
        for class_id, roll_date in keys
    ]
    if parameters:
        db.session.execute(_build_class_day_upsert(db.engine), parameters)


@cache
def _build_class_day_upsert(_engine: Engine) -> Insert:
    """Cached per engine, because the statement depends on the dialect."""
    is_roll_of_day = and_(
        Roll.school_id == bindparam("roll_school_id"),
        Roll.class_id == bindparam("roll_class_id"),
        Roll.date == bindparam("roll_date"),
    )
    absent_pupil_count = select(func.count(distinct(AttendanceRecord.pupil_id))).where(
        AttendanceRecord.slot_id.in_(select(Roll.slot_id).where(is_roll_of_day)),
        AttendanceRecord.date == bindparam("roll_date"),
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
    upsert = build_upsert(ClassDay).from_select(
        ["school_id", "class_id", "date", *counts],
        select(*day_key, *counts.values()).where(is_roll_of_day).group_by(*day_key),
    )
    return upsert.on_conflict_do_update(
        index_elements=["class_id", "date"], set_={name: upsert.excluded[name] for name in counts}
    )
