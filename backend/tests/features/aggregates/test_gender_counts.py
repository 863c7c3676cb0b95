from decimal import Decimal

import pytest

from nipo.features.aggregates.rules import GenderCounts, is_gap_flagged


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
