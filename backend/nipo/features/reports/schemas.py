import datetime
from typing import Self
from uuid import UUID

from nipo.features.aggregates.rules import GenderCounts, is_gap_flagged
from nipo.features.reports.rules import ReportPeriod
from nipo.rules.enums import AbsenceCause, Period
from nipo.schemas.base import Page, RequestModel, ResponseModel
from nipo.schemas.fields import IsoDate, Rate


class TermReportQuery(RequestModel):
    """Selects the term that holds `date`, which defaults to today."""

    school_id: UUID | None = None
    date: IsoDate | None = None


class PeriodReportQuery(TermReportQuery):
    period: Period = Period.TERM


class PeriodReportResponse(ResponseModel):
    """Pass previous_date or next_date as `date` to get the adjacent period."""

    start_date: datetime.date
    end_date: datetime.date
    previous_date: datetime.date | None
    next_date: datetime.date | None

    @classmethod
    def from_period(cls, period: ReportPeriod, **fields: object) -> Self:
        period_fields = {
            "start_date": period.dates.start_date,
            "end_date": period.dates.end_date,
            "previous_date": period.previous_date,
            "next_date": period.next_date,
        }
        return cls.model_validate(period_fields | fields)


class GenderRatesResponse(ResponseModel):
    attendance_rate: Rate | None
    girls_rate: Rate | None
    boys_rate: Rate | None
    gender_gap: Rate | None
    is_flagged: bool

    @classmethod
    def from_counts(cls, counts: GenderCounts, gap_flag_pts: int, **fields: object) -> Self:
        gender_gap = counts.gender_gap
        rate_fields = {
            "attendance_rate": counts.attendance_rate,
            "girls_rate": counts.girls_rate,
            "boys_rate": counts.boys_rate,
            "gender_gap": gender_gap,
            "is_flagged": is_gap_flagged(gender_gap, gap_flag_pts),
        }
        return cls.model_validate(rate_fields | fields)


class ClassGenderRatesResponse(GenderRatesResponse):
    """girls_count and boys_count are the pupils enrolled on at least one day of the period."""

    class_id: UUID
    class_name: str
    class_year: int
    girls_count: int
    boys_count: int


class GenderAnalysisResponse(PeriodReportResponse):
    """classes has the widest gap first."""

    classes: list[ClassGenderRatesResponse]
    overall_rates: GenderRatesResponse


class WeekRatesResponse(GenderRatesResponse):
    start_date: datetime.date


class WeekdayRatesResponse(GenderRatesResponse):
    weekday: int


class AttendanceTrendResponse(PeriodReportResponse):
    """weeks has no gaps between the term's first and last roll. weekdays omits those with none."""

    weeks: list[WeekRatesResponse]
    weekdays: list[WeekdayRatesResponse]


class GenderTotalsResponse(ResponseModel):
    girls_count: int
    boys_count: int


class DisclosedTotalsResponse(ResponseModel):
    """An official gets null for a count that concerns fewer than 5 pupils."""

    girls_count: int | None
    boys_count: int | None


class CauseTotalsResponse(DisclosedTotalsResponse):
    """Pupils with a follow-up note that gives the cause. An official gets null for under 5."""

    cause: AbsenceCause


class CaseOutcomesResponse(ResponseModel):
    """The cases opened in the term, and three subsets of them.

    followed_up had a note within 7 days, and left closed as a dropout or a transfer.
    """

    opened: DisclosedTotalsResponse
    followed_up: DisclosedTotalsResponse
    returned: DisclosedTotalsResponse
    left: DisclosedTotalsResponse


class GenderOutcomesResponse(PeriodReportResponse):
    """at_risk is null outside the current term: only the present risk level is stored."""

    at_risk: GenderTotalsResponse | None
    chronically_absent: GenderTotalsResponse
    dropouts: GenderTotalsResponse
    causes: list[CauseTotalsResponse]
    cases: CaseOutcomesResponse


class SchoolSummaryResponse(GenderRatesResponse):
    """The rates and rolls cover the period; the pupil and risk counts are those of today.

    start_date and end_date are null when no term of the school overlaps the compared terms.
    """

    school_id: UUID
    name: str
    city: str
    emis_code: str | None
    start_date: datetime.date | None
    end_date: datetime.date | None
    pupil_count: int
    girls_count: int
    boys_count: int
    at_risk_count: int
    high_risk_count: int
    taken_roll_count: int
    expected_roll_count: int
    taken_roll_rate: Rate | None


class SchoolSummaryPage(PeriodReportResponse, Page[SchoolSummaryResponse]):
    """Every school on one page, by name. An official gets only the schools assigned to them."""

    overall_rates: GenderRatesResponse
    at_risk_count: int
