"""The injected clock."""

from collections.abc import Callable
from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

from flask import current_app

Clock = Callable[[], datetime]


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def get_now() -> datetime:
    clock: Clock = current_app.extensions["clock"]
    return clock()


def get_local_now(timezone: str) -> datetime:
    return get_now().astimezone(ZoneInfo(timezone))


def get_today(timezone: str) -> date:
    return get_local_now(timezone).date()
