from decimal import Decimal

import pytest

from nipo.rules.risk import calculate_risk


@pytest.mark.parametrize(
    ("rate", "has_unresolved_alert", "expected"),
    [
        (Decimal("74.9"), True, "high"),
        (Decimal("0.0"), True, "high"),
        (Decimal("75.0"), True, "watch"),
        (None, True, "watch"),
        (Decimal("10.0"), False, "none"),
    ],
)
def test_risk_is_high_with_an_open_alert_and_a_rate_under_75(rate, has_unresolved_alert, expected):
    assert calculate_risk(rate, has_unresolved_alert=has_unresolved_alert) == expected
