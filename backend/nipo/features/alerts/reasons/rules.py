"""Why a pupil needs a follow-up."""

from datetime import date
from decimal import Decimal

from nipo.features.aggregates.pupil_counts.rules import PupilCounts
from nipo.rules.ages import calculate_age
from nipo.rules.rates import calculate_attendance_rate

MIN_CONSECUTIVE_ABSENT_DAY_COUNT = 3
MIN_MISSED_DAY_COUNT = 3
MIN_EARLIER_RECORD_COUNT = 10
MIN_RATE_DROP_PTS = 10
MIN_YEARS_OVER_MEDIAN = 2


def calculate_rate_drop(counts: PupilCounts) -> Decimal | None:
    """Return the points lost between the rest of the term and the window, which lies inside it.

    None means that the drop is small, or that too few records precede the window.
    """
    earlier_record_count = counts.term_record_count - counts.window_record_count
    earlier_rate = calculate_attendance_rate(
        record_count=earlier_record_count,
        absent_count=counts.term_absent_count - counts.window_absent_count,
    )
    window_rate = counts.window_rate
    if earlier_rate is None or window_rate is None:
        return None
    drop = earlier_rate - window_rate
    is_significant = earlier_record_count >= MIN_EARLIER_RECORD_COUNT and drop >= MIN_RATE_DROP_PTS
    return drop if is_significant else None


def calculate_years_over_median(birth_date: date, median_birth_date: date) -> int | None:
    """Return the whole years by which a pupil is older than the class median, from 2 upward."""
    year_count = calculate_age(birth_date, median_birth_date)
    return year_count if year_count >= MIN_YEARS_OVER_MEDIAN else None
