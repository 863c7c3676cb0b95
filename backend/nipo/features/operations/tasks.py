"""Periodic tasks: the worker's heartbeat, and maintenance of derived data and the broker."""

import sqlite3
from contextlib import closing
from datetime import UTC

from sqlalchemy import select

from nipo.database.access import bypass_row_policies
from nipo.database.purging import rewrite_personal_tables
from nipo.database.session import db, is_sqlite
from nipo.database.transactions import open_write_transaction
from nipo.features.aggregates.pupil_counts.services import has_stale_counts
from nipo.features.alerts.evaluation.services import end_school_day
from nipo.features.operations.services import is_clock_ahead, record_event
from nipo.integrations.clock import get_now
from nipo.models import School
from nipo.rules.enums import ServerEvent
from nipo.settings import get_settings

# Its rewrite also blocks reads. This hour is night in every African time zone.
POSTGRESQL_PURGE_UTC_HOUR = 0


def record_heartbeat() -> None:
    # A heartbeat would hide the jump from is_clock_ahead.
    if not is_clock_ahead():
        record_event(ServerEvent.WORKER_HEARTBEAT)


def purge_erased_data() -> None:
    if is_sqlite() or get_now().astimezone(UTC).hour == POSTGRESQL_PURGE_UTC_HOUR:
        rewrite_personal_tables()


def refresh_stale_schools() -> None:
    """Refresh each school whose date has changed, so that its first request need not."""
    with bypass_row_policies():
        schools = db.session.scalars(select(School)).all()
    for school in filter(has_stale_counts, schools):
        with open_write_transaction():
            end_school_day(school.id)


def prune_broker() -> None:
    """Delete consumed messages, which Kombu's SQLAlchemy transport only marks as invisible."""
    settings = get_settings()
    if not settings.redis_url:
        with closing(sqlite3.connect(settings.broker_path)) as connection, connection:
            connection.execute("DELETE FROM kombu_message WHERE NOT visible")
