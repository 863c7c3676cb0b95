import datetime
from uuid import UUID

from nipo.features.aggregates.recent_days.schemas import RecentDayResponse
from nipo.features.cases.assignment.schemas import AssigneeResponse
from nipo.features.cases.events.schemas import TimelineEvent
from nipo.features.cases.next_steps.schemas import NextStepResponse
from nipo.features.cases.schemas import CaseResponse
from nipo.features.cases.withdrawals.schemas import WithdrawalResponse
from nipo.features.members.schemas import ParentContactResponse
from nipo.rules.enums import (
    FollowUpAction,
    Gender,
)
from nipo.schemas.base import ResponseModel
from nipo.schemas.fields import Rate


class LastActionResponse(ResponseModel):
    """rate_before covers ten recorded days up to date, and rate_since every later day."""

    date: datetime.date
    action: FollowUpAction
    rate_before: Rate | None
    rate_since: Rate | None


class TimelinePupilResponse(ResponseModel):
    id: UUID
    school_id: UUID
    class_id: UUID
    class_name: str
    first_name: str
    last_name: str
    gender: Gender
    missed_day_count: float
    consecutive_absent_day_count: int
    consecutive_attended_day_count: int


class PupilTimelineResponse(ResponseModel):
    """case is the open case, or else the latest. events is newest first.

    days, oldest first, has the last ten recorded days, or up to ten on each side of last_action.
    """

    pupil: TimelinePupilResponse
    case: CaseResponse | None
    next_step: NextStepResponse | None
    withdrawal: WithdrawalResponse | None
    days: list[RecentDayResponse]
    last_action: LastActionResponse | None
    events: list[TimelineEvent]
    parent_contacts: list[ParentContactResponse]
    assignees: list[AssigneeResponse]
