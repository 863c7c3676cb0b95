"""Periodic tasks: the worker's heartbeat, and maintenance of derived data and the broker."""

import sqlite3
from contextlib import closing

from sqlalchemy import select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.database.transactions import open_write_transaction
from nipo.features.aggregates.pupil_counts.services import has_stale_counts
from nipo.features.alerts.evaluation.services import end_school_day
from nipo.features.operations.services import record_event
from nipo.models import School
from nipo.rules.enums import ServerEvent
from nipo.settings import get_settings


def record_heartbeat() -> None:
    record_event(ServerEvent.WORKER_HEARTBEAT)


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
