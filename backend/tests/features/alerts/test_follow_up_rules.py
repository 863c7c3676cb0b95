import pytest

from nipo.features.aggregates.pupil_counts.rules import PupilCounts
from nipo.features.alerts.reasons.rules import calculate_rate_drop


@pytest.mark.parametrize(
    ("earlier_record_count", "window_absent_count", "expected"),
    [(10, 10, 10), (10, 9, None), (9, 50, None), (0, 50, None)],
)
def test_rate_drop_needs_ten_earlier_records_and_ten_points(
    earlier_record_count, window_absent_count, expected
):
    counts = PupilCounts(
        term_record_count=earlier_record_count + 100,
        term_absent_count=window_absent_count,
        window_record_count=100,
        window_absent_count=window_absent_count,
    )

    assert calculate_rate_drop(counts) == expected
