"""Recounts ClassDay rows from rolls."""

from collections.abc import Collection
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import Engine, Insert, and_, bindparam, distinct, func, select

from nipo.database.access import bypass_row_policies
from nipo.database.session import build_upsert, db, execute_core
from nipo.features.aggregates.queries import IS_ABSENT
from nipo.models import IS_ABSENT_OR_LATE, AttendanceRecord, ClassDay, Roll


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
