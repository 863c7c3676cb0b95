"""Periodic maintenance of derived data and of the broker."""

from sqlalchemy import NullPool, create_engine, select, text

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.database.transactions import open_write_transaction
from nipo.integrations.task_queue import get_celery
from nipo.models import School
from nipo.services.pupil_figures import has_stale_figures, refresh_stale_figures

_SQLALCHEMY_TRANSPORT_PREFIX = "sqla+"


def refresh_stale_schools() -> None:
    """Refresh each school whose date has changed, so that its first request need not."""
    with bypass_row_policies():
        schools = db.session.scalars(select(School)).all()
    for school in filter(has_stale_figures, schools):
        with open_write_transaction():
            refresh_stale_figures(school.id)


def prune_broker() -> None:
    """Delete consumed messages, which Kombu's SQLAlchemy transport only marks as invisible."""
    broker_url: str = get_celery().conf.broker_url
    if broker_url.startswith(_SQLALCHEMY_TRANSPORT_PREFIX):
        database_url = broker_url.removeprefix(_SQLALCHEMY_TRANSPORT_PREFIX)
        with create_engine(database_url, poolclass=NullPool).begin() as connection:
            connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
