"""Revision 0007 on opt-outs, revoked parents and several sessions."""

import sqlite3
from contextlib import closing
from uuid import uuid4

import pytest
from flask_migrate import upgrade
from sqlalchemy import Engine, MetaData, NullPool, create_engine, event, text

from nipo.app import AppDependencies, create_app
from nipo.database.session import build_engine_url
from nipo_dev.fixed_clock import FixedClock
from nipo_dev.local_settings import build_local_settings
from tests.database.released_dumps import RELEASES_DIRECTORY, restore_dump
from tests.support.application import create_temporary_database
from tests.support.databases import sqlite_only
from tests.support.dates import NOW

OPTED_OUT_PHONE = "+221775559001"
REVOKED_PHONE = "+221775559002"
PARTLY_REVOKED_PHONE = "+221775559003"
FIXED_PHONE = "+221338219004"
PARENTS = [
    {"phone": OPTED_OUT_PHONE, "sms_enabled": False},
    {"phone": OPTED_OUT_PHONE},
    {"phone": REVOKED_PHONE, "active": False},
    {"phone": PARTLY_REVOKED_PHONE, "active": False},
    {"phone": PARTLY_REVOKED_PHONE},
    {"phone": FIXED_PHONE},
]


def insert_released_rows(connection):
    metadata = MetaData()
    metadata.reflect(connection, only=["member", "user_session"])

    def insert_row(table_name, **values):
        row_id = uuid4().hex
        connection.execute(metadata.tables[table_name].insert(), {"id": row_id, **values})
        return row_id

    school_id = connection.scalar(text("SELECT id FROM school"))
    defaults = {"role": "parent", "sort_key": "", "sms_enabled": True, "active": True}
    for parent in PARENTS:
        insert_row("member", school_id=school_id, **defaults | parent)
    user_id = insert_row("user_account", email="two@example.org", push_token="moved")
    for year in (2031, 2030):
        insert_row("user_session", user_id=user_id, expires_at=NOW.replace(year=year))
    for index in range(1000):
        insert_row("user_account", email=f"erased{index}@example.org")


def disable_secure_delete(connection, _record):
    """SQLite's own default. Debian's build enables it."""
    if isinstance(connection, sqlite3.Connection):
        connection.execute("PRAGMA secure_delete = OFF")


@pytest.fixture(scope="module")
def engine(tmp_path_factory):
    with create_temporary_database() as database_url:
        settings = build_local_settings(tmp_path_factory.mktemp("data"), database_url=database_url)
        restore_dump(RELEASES_DIRECTORY / "0006", settings)
        engine = create_engine(build_engine_url(settings), poolclass=NullPool)
        with engine.begin() as connection:
            insert_released_rows(connection)
        event.listen(Engine, "connect", disable_secure_delete)
        with create_app(settings, AppDependencies(FixedClock(NOW), notifier=None)).app_context():
            upgrade(revision="0007")
        event.remove(Engine, "connect", disable_secure_delete)
        yield engine


def fetch_rows(engine, statement, **parameters):
    with engine.connect() as connection:
        return connection.execute(text(statement), parameters).all()


@pytest.mark.parametrize(
    ("phone", "expected_row"),
    [
        (OPTED_OUT_PHONE, ("requested", False, True)),
        (REVOKED_PHONE, ("access_ended", False, True)),
        (PARTLY_REVOKED_PHONE, (None, True, True)),
        (FIXED_PHONE, (None, True, False)),
    ],
)
def test_each_parent_at_a_number_gets_its_sms_state(engine, phone, expected_row):
    statement = """
        SELECT DISTINCT reason, sms_enabled, has_mobile_phone
        FROM member LEFT JOIN sms_opt_out USING (school_id, phone) WHERE phone = :phone
    """

    assert fetch_rows(engine, statement, phone=phone) == [expected_row]


def test_push_token_moves_to_the_latest_session(engine):
    statement = "SELECT push_token FROM user_session ORDER BY expires_at DESC LIMIT 2"

    assert fetch_rows(engine, statement) == [("moved",), (None,)]


@sqlite_only
def test_rebuilt_table_leaves_no_copy_in_free_pages(engine):
    with closing(sqlite3.connect(engine.url.database)) as connection:
        connection.execute("PRAGMA secure_delete = ON")
        connection.execute("DELETE FROM user_account")

        assert connection.serialize().count(b"erased") == 0
