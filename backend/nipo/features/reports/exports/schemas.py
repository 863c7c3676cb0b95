import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from nipo.features.aggregates.rules import DayStatus
from nipo.features.reports.schemas import PeriodReportQuery, PeriodReportResponse
from nipo.rules.enums import Gender, Language
from nipo.schemas.base import RequestModel, ResponseModel
from nipo.schemas.fields import IsoDate, Rate


class ExportGranularity(StrEnum):
    """What one row describes: an attendance record, or a pupil's totals in a class."""

    RECORD = auto()
    PUPIL = auto()


class ExportQuery(PeriodReportQuery):
    language: Language | None = Field(default=None, description="Default: the account's.")


class AttendanceExportQuery(ExportQuery):
    class_id: UUID | None = None
    granularity: ExportGranularity = ExportGranularity.RECORD


class ClassRegisterQuery(RequestModel):
    school_id: UUID | None = None
    date: IsoDate | None = Field(default=None, description="A date in the month; default today.")


class RegisterPupilResponse(ResponseModel):
    """The counts are of lessons, and absent_count includes excused_count.

    day_statuses has an item for each of the register's roll_dates, null where there is no record.
    """

    pupil_id: UUID
    first_name: str
    last_name: str
    gender: Gender
    day_statuses: list[DayStatus | None]
    partly_excused_dates: list[datetime.date] = Field(
        description="The `excused` days on which the pupil attended another lesson."
    )
    exit_date: datetime.date | None = Field(
        description="The first date out of the class, if the pupil left it during the month."
    )
    has_left_school: bool = Field(description="Whether that exit was a withdrawal.")
    absent_count: int
    excused_count: int
    late_count: int
    attendance_rate: Rate | None


class ClassRegisterResponse(PeriodReportResponse):
    """pupils has those who were in the class during the month and whom the caller may see."""

    attendance_rate: Rate | None
    roll_dates: list[datetime.date]
    pupils: list[RegisterPupilResponse]
