"""A pupil's risk level."""

from decimal import Decimal

from nipo.rules.enums import RiskLevel

HIGH_RISK_RATE_PCT = 75


def calculate_risk(attendance_rate: Decimal | None, *, has_unresolved_alert: bool) -> RiskLevel:
    if not has_unresolved_alert:
        return RiskLevel.NONE
    if attendance_rate is not None and attendance_rate < HIGH_RISK_RATE_PCT:
        return RiskLevel.HIGH
    return RiskLevel.WATCH
