from collections.abc import Collection
from datetime import date
from statistics import median_high, median_low
from uuid import UUID

from sqlalchemy import String, cast, func, select

from nipo.database.parameters import CLASS_IDS
from nipo.database.session import execute_core
from nipo.models import Pupil

# SQLite has no median aggregate. One joined string per class is faster than a window function
# or one row per pupil.
_SELECT_BIRTH_DATES = (
    select(Pupil.class_id, func.aggregate_strings(cast(Pupil.birth_date, String), ","))
    .where(Pupil.class_id.in_(CLASS_IDS), ~Pupil.withdrawn)
    .group_by(Pupil.class_id)
)


def fetch_median_birth_dates(class_ids: Collection[UUID]) -> dict[UUID, date]:
    """Return the median birth date of each class's enrolled pupils."""
    rows = execute_core(_SELECT_BIRTH_DATES, {"class_ids": list(class_ids)})
    return {class_id: _calculate_median_date(dates.split(",")) for class_id, dates in rows}


def _calculate_median_date(iso_dates: list[str]) -> date:
    low, high = map(date.fromisoformat, (median_low(iso_dates), median_high(iso_dates)))
    return low + (high - low) // 2
