from datetime import date
from uuid import UUID

from pydantic import Field

from nipo.features.timetable.groups.schemas import PupilGroupSummaryResponse
from nipo.rules.enums import Gender
from nipo.schemas.base import Page, ResponseModel


class RosterPupilResponse(ResponseModel):
    pupil_id: UUID
    first_name: str
    last_name: str
    gender: Gender


class RosterEnrollmentResponse(RosterPupilResponse):
    """From start_date, inclusive, to end_date, exclusive. A null bound is open."""

    registration_number: str | None = None
    start_date: date | None
    end_date: date | None


class RosterExcuseResponse(ResponseModel):
    """An accepted excuse. Its dates are inclusive, and a null slot_id covers every lesson."""

    pupil_id: UUID
    start_date: date
    end_date: date
    slot_id: UUID | None


class AwayPupilResponse(ResponseModel):
    """A pupil whose last 5 recorded days, or more, are all absences."""

    pupil_id: UUID
    last_attended_date: date | None


class RosterGroupMemberResponse(ResponseModel):
    """From start_date, inclusive, to end_date, exclusive. A null bound is open."""

    pupil_id: UUID
    start_date: date | None
    end_date: date | None


class RosterGroupResponse(PupilGroupSummaryResponse):
    members: list[RosterGroupMemberResponse]


class RosterVersionResponse(ResponseModel):
    """version changes whenever the class's roster does."""

    class_id: UUID
    version: str


class ClassRosterResponse(RosterVersionResponse):
    enrollments: list[RosterEnrollmentResponse]
    excuses: list[RosterExcuseResponse]
    away_pupils: list[AwayPupilResponse] = Field(default_factory=list)
    groups: list[RosterGroupResponse] = Field(default_factory=list)


class RosterVersionPage(Page[RosterVersionResponse]):
    pass
