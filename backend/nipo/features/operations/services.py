"""Detects an incorrect clock, a stopped worker, and storage that accepts no write."""

from datetime import datetime, timedelta
from shutil import disk_usage
from tempfile import TemporaryFile

from flask import current_app
from sqlalchemy import select

from nipo.database.access import bypass_row_policies
from nipo.database.session import build_upsert, db
from nipo.database.transactions import open_system_transaction
from nipo.errors import ServiceUnavailableError
from nipo.features.operations.schemas import HealthProblem
from nipo.integrations.clock import get_now
from nipo.models import ServerTimestamp
from nipo.rules.enums import ServerEvent
from nipo.settings import get_settings

# With a smaller lag, the first lesson of a morning still falls on the right date.
MAX_CLOCK_LAG = timedelta(hours=6)
# Longer than any school holiday, and shorter than the lifetime left to a session in use.
MAX_CLOCK_ADVANCE = timedelta(days=150)
WRITE_TIME_RESOLUTION = timedelta(minutes=10)
WORKER_TIMEOUT = timedelta(minutes=2)
MIN_FREE_BYTES = 16 * 1024 * 1024


def record_event(event: ServerEvent) -> None:
    with open_system_transaction():
        upsert = build_upsert(ServerTimestamp, ["occurred_at"])
        db.session.execute(upsert.values(event=event, occurred_at=get_now()))


@bypass_row_policies()
def find_event_time(event: ServerEvent) -> datetime | None:
    return db.session.scalar(select(ServerTimestamp.occurred_at).filter_by(event=event))


def validate_clock_for_write() -> None:
    """Raise a retryable error while the clock is behind: today would count as a future date."""
    now, last_write_at = get_now(), find_event_time(ServerEvent.USER_WRITE)
    if _is_clock_behind(last_write_at):
        message = (
            f"now={now} is before last_write_at={last_write_at}; "
            "correct the clock, or run `flask clock accept` if it is correct"
        )
        raise ServiceUnavailableError("clock_behind", message)
    if last_write_at is None or now - last_write_at >= WRITE_TIME_RESOLUTION:
        record_event(ServerEvent.USER_WRITE)


def validate_clock_advance() -> None:
    """Raise a retryable error after a jump of the clock that would expire sessions in use."""
    if is_clock_ahead():
        message = (
            f"now={get_now()} is over {MAX_CLOCK_ADVANCE.days} days after the last activity; "
            "correct the clock, or run `flask clock accept` if it is correct"
        )
        raise ServiceUnavailableError("clock_ahead", message)


def is_clock_ahead() -> bool:
    events = (ServerEvent.USER_WRITE, ServerEvent.WORKER_HEARTBEAT)
    last_active_at = max(filter(None, map(find_event_time, events)), default=get_now())
    return get_now() - last_active_at > MAX_CLOCK_ADVANCE


def validate_storage() -> None:
    """Write to the data directory and to the database, and raise what a request would."""
    data_directory = get_settings().data_directory
    if (free_bytes := disk_usage(data_directory).free) < MIN_FREE_BYTES:
        message = f"the disk of DATA_DIRECTORY is full: free_bytes={free_bytes}"
        raise ServiceUnavailableError("storage_unavailable", message)
    TemporaryFile(dir=data_directory).close()
    record_event(ServerEvent.HEALTH_CHECK)


def list_health_problems() -> list[HealthProblem]:
    if is_clock_ahead():
        return [HealthProblem.CLOCK_AHEAD]
    problems = []
    if _is_clock_behind(find_event_time(ServerEvent.USER_WRITE)):
        problems.append(HealthProblem.CLOCK_BEHIND)
    heartbeat_at = find_event_time(ServerEvent.WORKER_HEARTBEAT)
    if abs(get_now() - (heartbeat_at or current_app.extensions["started_at"])) > WORKER_TIMEOUT:
        problems.append(HealthProblem.WORKER_STOPPED)
    return problems


def _is_clock_behind(last_write_at: datetime | None) -> bool:
    return last_write_at is not None and last_write_at - get_now() > MAX_CLOCK_LAG
