from datetime import datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from nipo.features.alerts.schemas import AlertPupilResponse, NextFollowUpResponse
from nipo.rules.enums import Gender
from nipo.schemas.base import ListQuery, Page, ResponseModel
from nipo.schemas.fields import Rate


class FollowUpFilter(StrEnum):
    NONE = auto()
    DUE = auto()


class FollowUpPriorityQuery(ListQuery):
    gender: Gender | None = None
    follow_up: FollowUpFilter | None = None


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
    ConsecutiveAbsenceReasonResponse
    | LowWindowRateReasonResponse
    | RateDropReasonResponse
    | OverAgeReasonResponse
)


class FollowUpStatusResponse(ResponseModel):
    """alert_id is the alert on which the follow-up continues: an unresolved one, if any.

    last_note_at is null when no note was written since the current term started.
    """

    alert_id: UUID | None
    last_note_at: datetime | None
    next_follow_up: NextFollowUpResponse | None


class FollowUpPriorityResponse(ResponseModel):
    """follow_up is null for every role but admin."""

    pupil_id: UUID
    pupil: AlertPupilResponse
    reasons: list[PriorityReason]
    follow_up: FollowUpStatusResponse | None


class FollowUpPriorityPage(Page[FollowUpPriorityResponse]):
    total_count: int
