from decimal import Decimal

import pytest

from nipo.models import Pupil
from tests.support.factories import create_pupil, list_rows


def load_pupil_with_counts(class_group, record_count, absent_count, **values):
    create_pupil(
        class_group, term_record_count=record_count, term_absent_count=absent_count, **values
    )
    [pupil] = list_rows(Pupil)
    return pupil


@pytest.mark.parametrize(
    ("record_count", "absent_count", "expected"),
    [
        (16, 3, Decimal("81.3")),
        (2000, 301, Decimal("85.0")),
        (5, 0, Decimal("100.0")),
        (5, 5, Decimal("0.0")),
        (0, 0, None),
    ],
)
def test_database_rounds_a_rate_half_up(class_group, record_count, absent_count, expected):
    pupil = load_pupil_with_counts(class_group, record_count, absent_count)

    assert pupil.attendance_rate == expected


@pytest.mark.parametrize(
    ("record_count", "absent_count", "has_alert", "expected"),
    [
        (1000, 251, True, "high"),
        (5, 5, True, "high"),
        (1000, 250, True, "watch"),
        pytest.param(2000, 501, True, "watch", id="74.95 rounds to 75.0"),
        (0, 0, True, "watch"),
        (10, 9, False, "none"),
    ],
)
def test_risk_is_high_with_an_open_alert_and_a_rate_under_75(
    class_group, record_count, absent_count, has_alert, expected
):
    pupil = load_pupil_with_counts(
        class_group, record_count, absent_count, has_unresolved_alert=has_alert
    )

    assert pupil.risk == expected
