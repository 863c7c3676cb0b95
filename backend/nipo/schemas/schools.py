from datetime import date
from uuid import UUID

from nipo.rules.enums import AlertCountUnit, Language
from nipo.schemas.base import ResponseModel


class SchoolResponse(ResponseModel):
    id: UUID
    name: str
    country: str
    city: str
    timezone: str
    language: Language
    term_start: date
    term_end: date
    alert_absences: int
    alert_window_days: int
    alert_count_unit: AlertCountUnit
    risk_rate_pct: int
    gap_flag_pts: int
