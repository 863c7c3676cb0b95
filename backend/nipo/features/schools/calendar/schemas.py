from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nipo.schemas.base import (
    MAX_BATCH_SIZE,
    CreateModel,
    Page,
    RequestModel,
    ResponseModel,
    UpdateModel,
)
from nipo.schemas.fields import IsoDate, Name

_ClassIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_BATCH_SIZE)]


class CalendarPeriodCreate(CreateModel):
    school_id: UUID
    name: Name
    start_date: IsoDate
    end_date: IsoDate


class CalendarPeriodUpdate(UpdateModel):
    name: Name | None = None
    start_date: IsoDate | None = None
    end_date: IsoDate | None = None


class CalendarPeriodResponse(ResponseModel):
    """A term or a closure. Both dates are inclusive."""

    id: UUID
    school_id: UUID
    name: str
    start_date: date
    end_date: date


class CalendarPeriodPage(Page[CalendarPeriodResponse]):
    pass


class ClosureOptions(RequestModel):
    class_ids: _ClassIds | None = Field(default=None, description="Null closes the whole school.")
    delete_rolls: bool = Field(default=False, description="Delete the rolls that it covers.")


class ClosureCreate(CalendarPeriodCreate, ClosureOptions):
    pass


class ClosureUpdate(CalendarPeriodUpdate, ClosureOptions):
    pass


class ClosureResponse(CalendarPeriodResponse):
    class_ids: list[UUID] | None = Field(default=None, description="Null for the whole school.")


class ClosurePage(Page[ClosureResponse]):
    pass


class CoveredRollQuery(RequestModel):
    school_id: UUID
    start_date: IsoDate
    end_date: IsoDate


class CoveredRollCountResponse(ResponseModel):
    class_id: UUID
    class_name: str
    start_date: date
    end_date: date
    roll_count: int
    absent_count: int


class CoveredRollCountPage(Page[CoveredRollCountResponse]):
    pass
