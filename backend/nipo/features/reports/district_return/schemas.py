import datetime
from uuid import UUID

from pydantic import Field

from nipo.features.reports.schemas import (
    DisclosedTotalsResponse,
    GenderTotalsResponse,
    PeriodReportResponse,
)
from nipo.schemas.base import Page, ResponseModel
from nipo.schemas.fields import Rate


class SchoolReturnResponse(ResponseModel):
    """A school's figures for the period. None depends on the school's thresholds."""

    school_id: UUID
    emis_code: str | None
    name: str
    city: str
    start_date: datetime.date
    end_date: datetime.date
    enrolled: GenderTotalsResponse = Field(description="On end_date.")
    girls_rate: Rate | None
    boys_rate: Rate | None
    chronically_absent: GenderTotalsResponse = Field(description="A subset of `enrolled`.")
    cases: DisclosedTotalsResponse = Field(
        description="Pupils with a case who, at an absence in the period, had missed 5 of 10 days."
    )
    dropouts: GenderTotalsResponse
    returned: GenderTotalsResponse = Field(description="Re-enrolled after a leave or a dropout.")
    taken_roll_count: int
    expected_roll_count: int
    cancelled_lesson_count: int


class DistrictReturnPage(PeriodReportResponse, Page[SchoolReturnResponse]):
    """Every school on one page, by name. A term omits the schools that have no term in it."""
