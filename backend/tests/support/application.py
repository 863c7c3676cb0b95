"""The application under test: one per test process, on a migrated database of its own."""

import os
from contextlib import contextmanager
from contextvars import ContextVar
from datetime import UTC, datetime
from uuid import uuid4

from flask_migrate import upgrade
from sqlalchemy import NullPool, create_engine, make_url

from nipo.app import Services, create_app
from nipo.database.access import bypass_row_policies, set_database_user
from nipo.database.session import db
from nipo.database.transactions import open_write_transaction
from nipo.settings import Settings
from nipo_dev.fixed_clock import FixedClock

# A Thursday. The default school is in Africa/Dakar, whose local time is UTC.
NOW = datetime(2027, 2, 25, 10, 4, tzinfo=UTC)
TODAY = NOW.date()

# Lets factories reach the application without an open context, which requests would share.
application_under_test = ContextVar("application_under_test")


@contextmanager
def create_temporary_database():
    """Yield the URL of a new database on the TEST_DATABASE_URL server, or None for SQLite."""
    if not os.environ.get("TEST_DATABASE_URL"):
        yield None
        return
    server_url = make_url(os.environ["TEST_DATABASE_URL"]).set(drivername="postgresql+psycopg")
    database_name = f"nipo_test_{uuid4().hex}"
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.exec_driver_sql(
            f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'"
        )
        try:
            yield server_url.set(database=database_name).render_as_string(hide_password=False)
        finally:
            connection.exec_driver_sql(f"DROP DATABASE {database_name} WITH (FORCE)")


def build_settings(data_directory, **overrides):
    values = {
        "secret_key": "a-test-secret-key-of-at-least-32-bytes",
        "data_directory": data_directory,
        "database_url": None,
        "redis_url": None,
        "mail_server": "127.0.0.1",
        "mail_default_sender": "nipo@example.org",
        "mail_use_tls": False,
    }
    return Settings(**values | overrides)


def create_migrated_app(settings):
    app = create_app(settings, Services(clock=FixedClock(NOW), notifier=None))
    app.config["PROPAGATE_EXCEPTIONS"] = True
    with app.app_context():
        upgrade()
    return app


@contextmanager
def open_system_session():
    """Yield a session that bypasses row policies, and commit it."""
    app = application_under_test.get()
    with app.app_context(), open_write_transaction(), bypass_row_policies():
        yield db.session


@contextmanager
def open_user_session(user_id):
    """Yield a session under the user's row policies, and commit it."""
    with application_under_test.get().app_context():
        set_database_user(user_id)
        with open_write_transaction():
            yield db.session
