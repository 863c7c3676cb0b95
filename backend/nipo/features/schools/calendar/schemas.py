from datetime import date
from uuid import UUID

from nipo.schemas.base import CreateModel, Page, ResponseModel, UpdateModel
from nipo.schemas.fields import IsoDate, Name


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
