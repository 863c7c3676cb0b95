import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from nipo.features.rolls.cancellations.schemas import LessonCancellationResponse
from nipo.features.rolls.rosters.schemas import ClassRosterResponse, RosterPupilResponse
from nipo.schemas.base import Page, RequestModel, ResponseModel
from nipo.schemas.fields import IsoDate, TimeOfDay


class ClassRollQuery(RequestModel):
    date: IsoDate
    roster_version: str | None = Field(
        default=None, description="That of the caller's stored roster."
    )


class RecentRollQuery(RequestModel):
    school_id: UUID
    synced_at: AwareDatetime | None = Field(
        default=None, description="The `synced_at` of the previous response."
    )


class RollSummaryResponse(ResponseModel):
    """A roll without its present pupils."""

    slot_id: UUID
    class_id: UUID
    group_id: UUID | None = Field(default=None, exclude_if=lambda group_id: group_id is None)
    date: datetime.date
    start: TimeOfDay
    revision: int
    absent_pupil_ids: list[UUID]
    late_pupil_ids: list[UUID]
    unmarked_pupil_ids: list[UUID] = Field(
        default_factory=list, description="The lesson's pupils who have no record."
    )
    former_pupils: list[RosterPupilResponse] = Field(
        default_factory=list, description="Those who have a record and are no longer its pupils."
    )


class ClassRollPage(Page[RollSummaryResponse]):
    roster: ClassRosterResponse | None = Field(
        description="Null when the request's `roster_version` is current."
    )
    cancellations: list[LessonCancellationResponse] = Field(default_factory=list)
    pending_slot_ids: list[UUID] = Field(
        default_factory=list, description="The slots whose lesson has a submission to approve."
    )


class RecentRollPage(Page[RollSummaryResponse]):
    """When is_incremental, `items` holds only the rolls changed since the previous response."""

    synced_at: datetime.datetime
    is_incremental: bool
    cancellations: list[LessonCancellationResponse] = Field(
        default_factory=list, description="Always complete. It includes those of future lessons."
    )
