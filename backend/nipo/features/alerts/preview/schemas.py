from typing import Annotated
from uuid import UUID

from pydantic import Field

from nipo.rules.enums import AlertCountUnit
from nipo.schemas.base import RequestModel, ResponseModel

AlertAbsences = Annotated[int, Field(ge=1, le=100)]
AlertWindowDays = Annotated[int, Field(ge=1, le=90)]
RiskRatePct = Annotated[int, Field(ge=1, le=100)]


class AlertPreviewQuery(RequestModel):
    """An omitted threshold takes the school's value."""

    school_id: UUID
    alert_absences: AlertAbsences | None = None
    alert_window_days: AlertWindowDays | None = None
    alert_count_unit: AlertCountUnit | None = None
    risk_rate_pct: RiskRatePct | None = None


class AlertPreviewResponse(ResponseModel):
    """Counts enrolled pupils. alerted_pupil_count counts a pupil with both kinds once."""

    pupil_count: int
    alerted_pupil_count: int
    repeated_absence_count: int
    low_rate_count: int
