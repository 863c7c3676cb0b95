from datetime import date
from uuid import UUID

from pydantic import Field

from nipo.features.excuses.schemas import ExcuseSummaryResponse
from nipo.features.pupils.history.schemas import PupilDayResponse
from nipo.rules.enums import AlertKind, Gender
from nipo.schemas.base import Page, ResponseModel


class ChildResponse(ResponseModel):
    """A pupil who is linked to the caller. week_days omits the dates that have no record."""

    id: UUID
    school_id: UUID
    first_name: str
    last_name: str
    gender: Gender
    class_id: UUID
    class_name: str
    withdrawn: bool
    expected_return_date: date | None = Field(description="Set during a leave.")
    week_start_date: date
    week_days: list[PupilDayResponse]
    week_absent_count: int
    consecutive_absent_day_count: int
    absent_since_date: date | None = Field(
        description="Null while consecutive_absent_day_count is 0."
    )
    open_alert_kinds: list[AlertKind]
    pending_excuse_count: int
    declined_excuses: list[ExcuseSummaryResponse] = Field(
        description="The caller's notes that were declined in the last 7 days and not sent again."
    )


class ChildPage(Page[ChildResponse]):
    pass
