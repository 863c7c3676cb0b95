from decimal import Decimal

import pytest

from nipo.rules.rates import calculate_attendance_rate


@pytest.mark.parametrize(
    ("record_count", "absent_count", "expected"),
    [(16, 3, "81.3"), (30, 2, "93.3"), (2000, 301, "85.0"), (5, 0, "100.0"), (5, 5, "0.0")],
)
def test_rate_rounds_half_up_to_one_decimal(record_count, absent_count, expected):
    rate = calculate_attendance_rate(record_count=record_count, absent_count=absent_count)

    assert rate == Decimal(expected)


def test_rate_is_none_without_records():
    assert calculate_attendance_rate(record_count=0, absent_count=0) is None
