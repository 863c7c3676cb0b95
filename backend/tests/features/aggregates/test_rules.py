from decimal import Decimal

import pytest

from nipo.features.aggregates.rules import GenderCounts, classify_attendance_day, is_gap_flagged


@pytest.mark.parametrize(
    ("absent_count", "unexcused_count", "late_count", "expected_status"),
    [
        (0, 0, 0, "present"),
        (0, 0, 1, "late"),
        (1, 1, 1, "partly_absent"),
        (5, 5, 0, "partly_absent"),
        (6, 1, 0, "absent"),
        (1, 0, 0, "excused"),
        (6, 0, 0, "excused"),
    ],
)
def test_classify_attendance_day_with_six_lessons(
    absent_count, unexcused_count, late_count, expected_status
):
    status = classify_attendance_day(
        record_count=6,
        absent_count=absent_count,
        unexcused_count=unexcused_count,
        late_count=late_count,
    )

    assert status == expected_status


def test_gender_gap_subtracts_the_rounded_rates():
    counts = GenderCounts(
        girls_record_count=3, girls_absent_count=1, boys_record_count=3, boys_absent_count=2
    )

    assert counts.gender_gap == Decimal("33.4")


def test_gender_gap_is_none_when_one_gender_has_no_records():
    assert GenderCounts(girls_record_count=10).gender_gap is None


@pytest.mark.parametrize(
    ("gender_gap", "expected"),
    [(Decimal(-5), True), (Decimal(5), True), (Decimal("-4.9"), False), (None, False)],
)
def test_gap_is_flagged_from_the_threshold_in_either_direction(gender_gap, expected):
    assert is_gap_flagged(gender_gap, gap_flag_pts=5) is expected
