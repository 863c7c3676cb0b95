from uuid import UUID

from pydantic import Field

from nipo.features.schools.calendar.schemas import CalendarPeriodResponse, ClosureResponse
from nipo.features.timetable.schemas import TimetableSlotResponse
from nipo.features.timetable.substitutions.schemas import SubstitutionResponse
from nipo.schemas.base import RequestModel, ResponseModel


class ScheduleQuery(RequestModel):
    school_id: UUID
    version: str | None = Field(default=None, description="That of the caller's stored schedule.")


class ScheduleResponse(ResponseModel):
    """Includes the slots that ended, and the substitutions that fell, in the last 7 days.

    The caller is the substitute or the slot's teacher in each substitution.
    """

    terms: list[CalendarPeriodResponse]
    closures: list[ClosureResponse]
    slots: list[TimetableSlotResponse]
    substitutions: list[SubstitutionResponse]
    supervised_slots: list[TimetableSlotResponse] = Field(
        default=[], description="Every slot of the classes that the caller supervises."
    )


class VersionedScheduleResponse(ResponseModel):
    version: str
    schedule: ScheduleResponse | None = Field(
        description="Null when the request's `version` is current."
    )
