"""A pupil's rate and risk level, as SQL expressions over their stored counts."""

from decimal import Decimal

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, case, cast, func, literal

from nipo.models.base import PERCENTAGE_TYPE, build_enum_type
from nipo.rules.enums import RiskLevel
from nipo.rules.outcomes import HIGH_RISK_RATE_PCT
from nipo.rules.rates import calculate_permille


def build_attendance_permille(
    record_count: SQLColumnExpression[int], absent_count: SQLColumnExpression[int]
) -> ColumnElement[int]:
    """The value is NULL when record_count is 0."""
    total_count: ColumnElement[int] = func.nullif(record_count, 0, type_=Integer)
    return calculate_permille(record_count - absent_count, total_count)


def build_attendance_rate(
    record_count: SQLColumnExpression[int], absent_count: SQLColumnExpression[int]
) -> ColumnElement[Decimal]:
    return cast(build_attendance_permille(record_count, absent_count) / 10, PERCENTAGE_TYPE)


def build_risk_level(
    attendance_rate: SQLColumnExpression[Decimal], has_unresolved_alert: SQLColumnExpression[bool]
) -> ColumnElement[RiskLevel]:
    level_type = build_enum_type(RiskLevel)
    return case(
        (~has_unresolved_alert, literal(RiskLevel.NONE, level_type)),
        (attendance_rate < HIGH_RISK_RATE_PCT, literal(RiskLevel.HIGH, level_type)),
        else_=literal(RiskLevel.WATCH, level_type),
    )
