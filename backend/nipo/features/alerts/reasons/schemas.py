from typing import Literal

from nipo.features.cases.withdrawals.schemas import WithdrawalResponse
from nipo.rules.enums import CaseTrigger
from nipo.schemas.base import ResponseModel
from nipo.schemas.fields import Rate


class WithdrawalReasonResponse(ResponseModel):
    code: Literal["withdrawal"]
    withdrawal: WithdrawalResponse


class OpenCaseReasonResponse(ResponseModel):
    code: Literal["open_case"]
    trigger: CaseTrigger


class RecentDaysReasonResponse(ResponseModel):
    """Of the last ten recorded days. missed_days gives missed_day_count, which has fractions."""

    code: Literal["missed_days", "partial_days", "excused_days"]
    day_count: float


class ConsecutiveAbsenceReasonResponse(ResponseModel):
    code: Literal["consecutive_absence"]
    day_count: int


class LowWindowRateReasonResponse(ResponseModel):
    code: Literal["low_window_rate"]
    rate: Rate
    window_days: int


class RateDropReasonResponse(ResponseModel):
    code: Literal["rate_drop"]
    points: Rate


class OverAgeReasonResponse(ResponseModel):
    """Given to admins only, because it reveals an age."""

    code: Literal["over_age"]
    year_count: int


PriorityReason = (
    WithdrawalReasonResponse
    | OpenCaseReasonResponse
    | ConsecutiveAbsenceReasonResponse
    | RecentDaysReasonResponse
    | LowWindowRateReasonResponse
    | RateDropReasonResponse
    | OverAgeReasonResponse
)
