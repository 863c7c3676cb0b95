import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from nipo.features.rolls.rosters.schemas import ClassRosterResponse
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
    date: datetime.date
    start: TimeOfDay
    revision: int
    absent_pupil_ids: list[UUID]
    late_pupil_ids: list[UUID]


class ClassRollPage(Page[RollSummaryResponse]):
    roster: ClassRosterResponse | None = Field(
        description="Null when the request's `roster_version` is current."
    )


class RecentRollPage(Page[RollSummaryResponse]):
    """When is_incremental, `items` holds only the rolls changed since the previous response."""

    synced_at: datetime.datetime
    is_incremental: bool
