"""The application under test: one per test process, on a migrated database of its own."""

from contextlib import contextmanager, nullcontext
from contextvars import ContextVar

from flask import g, has_app_context
from flask_migrate import upgrade
from sqlalchemy import event

from nipo.app import AppDependencies, create_app
from nipo.database.access import set_database_user
from nipo.database.session import db, is_sqlite
from nipo.database.transactions import open_system_transaction, open_write_transaction
from nipo_dev.fixed_clock import FixedClock
from nipo_dev.local_settings import build_local_settings
from nipo_dev.postgresql import create_postgresql_database
from tests.support.databases import POSTGRESQL_URL
from tests.support.dates import NOW
from tests.support.responses import ErrorRecordingClient

# Lets factories reach the application without an open context, which requests would share.
application_under_test = ContextVar("application_under_test")


def create_temporary_database():
    """Its context yields the URL of a new database on TEST_DATABASE_URL, or None for SQLite."""
    return create_postgresql_database(POSTGRESQL_URL) if POSTGRESQL_URL else nullcontext()


@contextmanager
def create_temporary_app(data_directory, **overrides):
    with create_temporary_database() as database_url:
        settings = build_local_settings(data_directory, database_url=database_url, **overrides)
        yield create_migrated_app(settings)


def create_migrated_app(settings):
    app = create_app(settings, AppDependencies(clock=FixedClock(NOW), notifier=None))
    app.config["PROPAGATE_EXCEPTIONS"] = True
    app.test_client_class = ErrorRecordingClient
    with app.app_context():
        event.listen(db.engine, "connect", _disable_synchronous_commit)
        upgrade()
    return app


def _disable_synchronous_commit(connection, _record):
    """Affects only this process: the servers of the production tests still flush each commit."""
    connection.execute(
        "PRAGMA synchronous = OFF" if is_sqlite() else "SET synchronous_commit = off"
    )
    connection.commit()


def close_connections(app):
    with app.app_context():
        db.engine.dispose()


@contextmanager
def open_system_session():
    """Yield a session that bypasses row policies. The outermost of nested calls commits it."""
    if has_app_context() and "has_system_session" in g:
        yield db.session
        return
    with application_under_test.get().app_context(), open_system_transaction():
        g.has_system_session = True
        yield db.session


@contextmanager
def open_user_session(user_id):
    """Yield a session under the user's row policies, and commit it."""
    with application_under_test.get().app_context():
        set_database_user(user_id)
        with open_write_transaction():
            yield db.session
