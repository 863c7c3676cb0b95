from typing import Literal

from pydantic import ConfigDict

from nipo.features.cases.withdrawals.schemas import WithdrawalResponse
from nipo.rules.enums import CaseTrigger
from nipo.schemas.base import ResponseModel
from nipo.schemas.fields import Rate


class _ReasonModel(ResponseModel):
    # A union would otherwise read a reason's attributes again for each of its other members.
    model_config = ConfigDict(from_attributes=False)


class WithdrawalReasonResponse(_ReasonModel):
    code: Literal["withdrawal"]
    withdrawal: WithdrawalResponse


class OpenCaseReasonResponse(_ReasonModel):
    code: Literal["open_case"]
    trigger: CaseTrigger


class RecentDaysReasonResponse(_ReasonModel):
    """Of the last ten recorded days. missed_days gives missed_day_count, which has fractions."""

    code: Literal["missed_days", "partial_days", "excused_days"]
    day_count: float


class ConsecutiveAbsenceReasonResponse(_ReasonModel):
    code: Literal["consecutive_absence"]
    day_count: int


class LowWindowRateReasonResponse(_ReasonModel):
    code: Literal["low_window_rate"]
    rate: Rate
    window_days: int


class RateDropReasonResponse(_ReasonModel):
    code: Literal["rate_drop"]
    points: Rate


class OverAgeReasonResponse(_ReasonModel):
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
