"""The conditions under which an alert opens."""

from dataclasses import dataclass

from nipo.features.aggregates.pupil_counts.rules import PupilCounts
from nipo.rules.enums import AlertCountUnit, AlertKind

# The number of records, or of recorded days, that a term needs before its rate can be low.
LOW_RATE_MIN_SAMPLE_SIZE = 10


@dataclass(frozen=True)
class AlertThresholds:
    absence_count: int
    rate_pct: int
    count_unit: AlertCountUnit


def count_unexcused_absences(counts: PupilCounts, count_unit: AlertCountUnit) -> int:
    """Return the number of lessons or days missed without an excuse in the alert window."""
    if count_unit == AlertCountUnit.DAY:
        return counts.window_absent_day_count
    return counts.window_unexcused_count


def meets_alert_condition(
    kind: AlertKind, counts: PupilCounts, thresholds: AlertThresholds
) -> bool:
    if kind == AlertKind.REPEATED_ABSENCE:
        return count_unexcused_absences(counts, thresholds.count_unit) >= thresholds.absence_count

    counts_days = thresholds.count_unit == AlertCountUnit.DAY
    sample_size = counts.term_day_count if counts_days else counts.term_record_count
    rate = counts.term_rate
    return (
        sample_size >= LOW_RATE_MIN_SAMPLE_SIZE and rate is not None and rate < thresholds.rate_pct
    )
