"""Adjusts the counts of rolls before pupils are deleted or change gender."""

from collections.abc import Collection, Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.aggregates.queries import (
    ABSENT_COUNT,
    RECORD_COUNT,
    build_pupil_record_condition,
)
from nipo.models import AttendanceRecord, Roll
from nipo.rules.enums import Gender
from nipo.rules.periods import DateRange

_ALL_DATES = DateRange(date.min, date.max)


@bypass_row_policies()
def adjust_roll_counts(
    school_id: UUID,
    pupil_ids: Collection[UUID],
    increments: Mapping[Gender, int],
    dates: DateRange = _ALL_DATES,
) -> Sequence[tuple[UUID, date]]:
    """Add the pupils' records in dates, times each gender's increment, to that gender's counts.

    A recount would look up the gender of every record. Return the keys for recount_class_days.
    """
    girls_increment = increments.get(Gender.FEMALE, 0)
    boys_increment = increments.get(Gender.MALE, 0)
    key = (AttendanceRecord.class_id, AttendanceRecord.date, AttendanceRecord.slot_id)
    total = (
        select(*key, RECORD_COUNT, ABSENT_COUNT)
        .where(build_pupil_record_condition(pupil_ids))
        .where(AttendanceRecord.date.between(dates.start_date, dates.end_date))
        .group_by(*key)
        .subquery()
    )
    statement = (
        update(Roll)
        .where(Roll.school_id == school_id, Roll.class_id == total.c.class_id)
        .where(Roll.date == total.c.date, Roll.slot_id == total.c.slot_id)
        .values(
            girls_record_count=Roll.girls_record_count + girls_increment * total.c.record_count,
            girls_absent_count=Roll.girls_absent_count + girls_increment * total.c.absent_count,
            boys_record_count=Roll.boys_record_count + boys_increment * total.c.record_count,
            boys_absent_count=Roll.boys_absent_count + boys_increment * total.c.absent_count,
        )
        .returning(Roll.class_id, Roll.date)
        .execution_options(synchronize_session=False)
    )
    return db.session.execute(statement).all()
