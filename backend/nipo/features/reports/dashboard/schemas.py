import datetime
from uuid import UUID

from pydantic import Field

from nipo.schemas.base import Page, RequestModel, ResponseModel
from nipo.schemas.fields import IsoDate, Rate


class DashboardQuery(RequestModel):
    school_id: UUID | None = None


class ClassDayQuery(DashboardQuery):
    date: IsoDate | None = Field(default=None, description="Defaults to today.")


class SetupProgressResponse(ResponseModel):
    first_class_id: UUID | None
    has_pupils: bool
    has_teachers: bool
    has_invited_teachers: bool = False
    has_slots: bool = Field(description="Registers do not count.")
    has_supervisors: bool = False
    has_parents: bool = False
    missing_roll_count: int = Field(description="In the current term.")


class PendingDecisionsResponse(ResponseModel):
    roll_count: int
    excuse_count: int
    deletion_request_count: int


class DashboardResponse(ResponseModel):
    """The gender gap covers the current term; the rate, absences and rolls cover `date`.

    pending_decisions is for admins. setup is for the admin of one school, until its first roll.
    """

    date: datetime.date
    has_enrolled_pupils: bool
    attendance_rate: Rate | None
    absent_pupil_count: int
    last_roll_date: datetime.date | None = Field(description="The latest date that has a roll.")
    taken_roll_count: int
    expected_roll_count: int
    open_alert_count: int
    at_risk_count: int
    gender_gap: Rate | None
    is_gap_flagged: bool
    pending_decisions: PendingDecisionsResponse | None
    setup: SetupProgressResponse | None


class ClassDayResponse(ResponseModel):
    class_id: UUID
    class_name: str
    class_year: int
    attendance_rate: Rate | None
    absent_pupil_count: int


class ClassDayPage(Page[ClassDayResponse]):
    """Every class on one page, lowest rate first."""

    date: datetime.date
