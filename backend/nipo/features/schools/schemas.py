from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from nipo.features.alerts.preview.schemas import AlertAbsences, AlertWindowDays, RiskRatePct
from nipo.features.schools.rules import COUNTRY_TIMEZONES, TIMEZONES
from nipo.features.timetable.registers.schemas import RollModePeriodResponse, RollModeUpdate
from nipo.rules.enums import AlertCountUnit, Language
from nipo.rules.roll_modes import RollMode
from nipo.schemas.base import CreateModel, RequestModel, ResponseModel
from nipo.schemas.fields import IsoDate, Name, ShortText


def _validate_country(country: str) -> str:
    if country not in COUNTRY_TIMEZONES:
        raise PydanticCustomError(
            "country_invalid",
            "country={country} is not an ISO 3166-1 alpha-2 code",
            {"country": country},
        )
    return country


def _validate_timezone(timezone: str) -> str:
    if timezone not in TIMEZONES:
        raise PydanticCustomError(
            "timezone_invalid",
            "timezone={timezone} is not an IANA time zone name",
            {"timezone": timezone},
        )
    return timezone


CountryCode = Annotated[str, AfterValidator(str.upper), AfterValidator(_validate_country)]
Timezone = Annotated[str, AfterValidator(_validate_timezone)]


class SchoolCreate(CreateModel):
    """display_name is the creator's name. timezone and language default from country."""

    name: Name
    country: CountryCode
    city: Name
    term_start: IsoDate
    term_end: IsoDate
    display_name: Name
    phone: ShortText | None = None
    alert_count_unit: AlertCountUnit = AlertCountUnit.LESSON
    timezone: Timezone | None = None
    language: Language | None = None


class SchoolUpdate(RollModeUpdate):
    """A new country without a timezone selects that country's default time zone.

    term_start and term_end change the current term, as PATCH /terms/{term_id} does. A change of
    roll_mode to or from `lesson` sets alert_count_unit to match.
    """

    nullable_fields = frozenset({"phone", "emis_code"})

    name: Name | None = None
    country: CountryCode | None = None
    city: Name | None = None
    emis_code: Name | None = None
    phone: ShortText | None = None
    timezone: Timezone | None = None
    language: Language | None = None
    term_start: IsoDate | None = None
    term_end: IsoDate | None = None
    alert_absences: AlertAbsences | None = None
    alert_window_days: AlertWindowDays | None = None
    alert_count_unit: AlertCountUnit | None = None
    risk_rate_pct: RiskRatePct | None = None
    gap_flag_pts: int | None = Field(default=None, ge=1, le=100)


class SchoolResponse(ResponseModel):
    id: UUID
    name: str
    country: str
    city: str
    emis_code: str | None
    phone: str | None
    timezone: str
    language: Language
    term_start: date
    term_end: date
    alert_absences: int
    alert_window_days: int
    alert_count_unit: AlertCountUnit
    risk_rate_pct: int
    gap_flag_pts: int
    roll_mode: RollMode = Field(default=RollMode.LESSON, description="That of the last period.")
    roll_mode_periods: list[RollModePeriodResponse] = Field(
        default=[], description="Oldest first. Empty until an admin chooses a mode."
    )


class TimezoneQuery(RequestModel):
    country: CountryCode


class CountryTimezonesResponse(ResponseModel):
    timezones: list[str]
