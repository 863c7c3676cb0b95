import datetime
from uuid import UUID

from nipo.features.reports.schemas import PeriodReportResponse
from nipo.rules.enums import Period
from nipo.schemas.base import RequestModel, ResponseModel
from nipo.schemas.fields import IsoDate, Rate


class ClassAbsencesQuery(RequestModel):
    period: Period = Period.WEEK
    date: IsoDate | None = None


class PupilAbsenceCountsResponse(ResponseModel):
    """Counts of lessons. absent_count includes excused_count."""

    pupil_id: UUID
    first_name: str
    last_name: str
    absent_count: int
    excused_count: int
    late_count: int


class ClassAbsenceDayResponse(ResponseModel):
    date: datetime.date
    attendance_rate: Rate | None
    pupils: list[PupilAbsenceCountsResponse]


class ClassAbsencesResponse(PeriodReportResponse):
    """days has the dates with a roll, latest first. A list of pupils has the most absent first.

    The lists name the absent or late pupils whom the caller may see.
    """

    school_id: UUID
    class_name: str
    class_year: int
    attendance_rate: Rate | None
    absent_count: int
    days: list[ClassAbsenceDayResponse]
    pupils: list[PupilAbsenceCountsResponse]
