"""The application under test: one per test process, on a migrated database of its own."""

import os
from contextlib import contextmanager, nullcontext
from contextvars import ContextVar

from flask_migrate import upgrade

from nipo.app import AppDependencies, create_app
from nipo.database.access import bypass_row_policies, set_database_user
from nipo.database.session import db
from nipo.database.transactions import open_write_transaction
from nipo_dev.fixed_clock import FixedClock
from nipo_dev.postgresql import create_postgresql_database
from tests.support.dates import NOW

# Lets factories reach the application without an open context, which requests would share.
application_under_test = ContextVar("application_under_test")


def create_temporary_database():
    """Its context yields the URL of a new database on TEST_DATABASE_URL, or None for SQLite."""
    server_url = os.environ.get("TEST_DATABASE_URL")
    return create_postgresql_database(server_url) if server_url else nullcontext()


def create_migrated_app(settings):
    app = create_app(settings, AppDependencies(clock=FixedClock(NOW), notifier=None))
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
