import datetime
from uuid import UUID

from pydantic import Field

from nipo.features.aggregates.rules import DayStatus
from nipo.features.excuses.schemas import ExcuseSummaryResponse
from nipo.features.members.schemas import ParentContactResponse
from nipo.rules.enums import AlertKind, AttendanceStatus
from nipo.schemas.base import ListQuery, Page, RequestModel, ResponseModel
from nipo.schemas.fields import IsoDate, TimeOfDay


class PupilAbsenceQuery(ListQuery):
    date: IsoDate | None = None


class PupilSummaryQuery(RequestModel):
    school_id: UUID | None = None


class PupilCalendarQuery(PupilSummaryQuery):
    date: IsoDate | None = Field(default=None, description="A date in the month; default today.")


class PupilAbsenceResponse(ResponseModel):
    """An absent or late record.

    excuses holds those that cover the lesson and that the caller may read, newest first.
    day_record_count is the number of the pupil's records on date, whatever their status.
    """

    date: datetime.date
    slot_id: UUID
    subject: str
    start: TimeOfDay
    end: TimeOfDay
    status: AttendanceStatus
    excused: bool
    excuse_note: str | None
    excuses: list[ExcuseSummaryResponse]
    day_record_count: int


class PupilAbsencePage(Page[PupilAbsenceResponse]):
    pass


class PupilDayResponse(ResponseModel):
    date: datetime.date
    status: DayStatus
    absent_count: int
    is_partly_excused: bool = Field(description="An `excused` day with an attended lesson.")


class PupilCalendarResponse(ResponseModel):
    """days omits the dates that have no record. first_record_date is over all months."""

    days: list[PupilDayResponse]
    excused_dates: list[datetime.date] = Field(
        description="The dates from today on that an accepted excuse covers, wholly or in part."
    )
    first_record_date: datetime.date | None
    last_excused_date: datetime.date | None = Field(description="Over all months.")


class PupilAttendanceSummaryResponse(ResponseModel):
    """The counts behind a pupil's term rate and risk level."""

    term_record_count: int
    term_absent_count: int
    consecutive_absent_day_count: int
    open_alert_kinds: list[AlertKind]
    high_risk_rate_pct: int
    can_create_excuse: bool
    parent_contacts: list[ParentContactResponse] | None = Field(
        description="For an admin or a supervisor of the class."
    )
