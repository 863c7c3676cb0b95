from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from nipo.features.aggregates.recent_days.schemas import RecentDayResponse
from nipo.features.alerts.reasons.schemas import PriorityReason
from nipo.features.alerts.schemas import AlertPupilResponse, NextFollowUpResponse
from nipo.features.cases.next_steps.schemas import NextStepResponse
from nipo.features.cases.schemas import CaseResponse
from nipo.features.members.schemas import ParentContactResponse
from nipo.rules.enums import Gender
from nipo.schemas.base import ListQuery, Page, ResponseModel
from nipo.schemas.fields import ShortText


class FollowUpFilter(StrEnum):
    NONE = auto()
    DUE = auto()


class FollowUpGroup(StrEnum):
    """cases: enrolled pupils with an open case or a next step, and any pupil whose step is due.

    watch: the other pupils who are often absent. away: pupils on leave, and dropouts.
    """

    CASES = auto()
    WATCH = auto()
    AWAY = auto()


class FollowUpPriorityQuery(ListQuery):
    group: FollowUpGroup | None = None
    gender: Gender | None = None
    class_id: UUID | None = None
    level: ShortText | None = None
    follow_up: FollowUpFilter | None = None
    assignee_member_id: UUID | None = None

    @property
    def reads_cases(self) -> bool:
        return any((self.group, self.follow_up, self.assignee_member_id))


class FollowUpStatusResponse(ResponseModel):
    """alert_id is the alert on which the follow-up continues: an unresolved one, if any.

    last_note_at is null when no note was written since the current term started.
    """

    alert_id: UUID | None
    last_note_at: datetime | None
    next_follow_up: NextFollowUpResponse | None


class FollowUpPriorityResponse(ResponseModel):
    """follow_up, case, next_step and parent_contacts are null unless can_work_on_case is true."""

    pupil_id: UUID
    pupil: AlertPupilResponse
    missed_day_count: float
    last_attended_date: date | None
    recent_days: list[RecentDayResponse]
    reasons: list[PriorityReason]
    can_work_on_case: bool
    has_recent_reply: bool
    follow_up: FollowUpStatusResponse | None
    case: CaseResponse | None
    next_step: NextStepResponse | None
    parent_contacts: list[ParentContactResponse] | None


class FollowUpPriorityPage(Page[FollowUpPriorityResponse]):
    total_count: int
