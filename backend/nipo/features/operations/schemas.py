from enum import StrEnum, auto
from typing import Literal

from nipo.schemas.base import ResponseModel


class HealthProblem(StrEnum):
    CLOCK_AHEAD = auto()
    CLOCK_BEHIND = auto()
    WORKER_STOPPED = auto()


class HealthResponse(ResponseModel):
    status: Literal["ok", "degraded"]
    problems: list[HealthProblem]
