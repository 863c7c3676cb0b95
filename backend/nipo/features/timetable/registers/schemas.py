from typing import Annotated

from pydantic import AfterValidator, Field

from nipo.features.timetable.schemas import OpenDateRangeResponse, Weekday
from nipo.rules.roll_modes import RollMode
from nipo.schemas.base import RequestModel, ResponseModel, UpdateModel
from nipo.schemas.fields import IsoDate, TimeOfDay

Weekdays = Annotated[
    tuple[Weekday, ...],
    Field(min_length=1, max_length=6),
    AfterValidator(lambda weekdays: tuple(sorted(set(weekdays)))),
]


class RegisterTimesUpdate(RequestModel):
    """A daily register has the morning's values. Its roll is missing an hour after its start."""

    morning_start: TimeOfDay
    morning_weekdays: Weekdays
    afternoon_start: TimeOfDay
    afternoon_weekdays: Weekdays


class RollModeUpdate(UpdateModel):
    roll_mode: RollMode | None = None
    roll_mode_start_date: IsoDate | None = Field(
        default=None,
        description="After the school's last roll. The default is the first such date from today, "
        "or every date in a school that has neither a roll nor a slot from an earlier day.",
    )
    register_times: RegisterTimesUpdate | None = None


class RegisterTimesResponse(ResponseModel):
    morning_start: TimeOfDay
    morning_weekdays: list[int]
    afternoon_start: TimeOfDay
    afternoon_weekdays: list[int]


class RollModePeriodResponse(OpenDateRangeResponse):
    roll_mode: RollMode
    register_times: RegisterTimesResponse
