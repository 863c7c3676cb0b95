from contextlib import contextmanager

import pytest

from nipo.app import AppDependencies, create_app
from nipo.database.backups import open_exclusively
from nipo.database.purging import purge_after_commit
from nipo.models import School, ServerTimestamp
from nipo_dev.fixed_clock import FixedClock
from nipo_dev.local_settings import build_local_settings
from tests.support.accounts import build_headers, create_token
from tests.support.application import (
    application_under_test,
    close_connections,
    create_migrated_app,
    create_temporary_database,
    open_system_session,
)
from tests.support.commands import run_command
from tests.support.databases import postgresql_only
from tests.support.dates import NOW
from tests.support.factories import create_school, create_user, list_rows
from tests.support.populated_school import create_populated_school
from tests.support.table_search import read_all_rows

pytestmark = postgresql_only


@contextmanager
def use_application(application):
    reset_token = application_under_test.set(application)
    try:
        yield
    finally:
        application_under_test.reset(reset_token)
        close_connections(application)


@pytest.fixture
def source_app(app, tmp_path):
    source_app = create_migrated_app(build_local_settings(tmp_path))
    with use_application(source_app):
        create_populated_school()
    return source_app


@pytest.fixture
def source_path(source_app, tmp_path):
    return tmp_path / "nipo.sqlite3"


def copy_database(source_path):
    return run_command("database", "copy-from", source_path)


def test_copy_into_an_unmigrated_database_has_the_same_rows(source_app, source_path, tmp_path):
    with use_application(source_app):
        expected_rows = read_all_rows()

    with create_temporary_database() as database_url:
        settings = build_local_settings(tmp_path, database_url=database_url)
        with use_application(create_app(settings, AppDependencies(FixedClock(NOW), None))):
            copy_database(source_path)

            assert read_all_rows() == expected_rows


def test_session_stays_valid(app, source_app, source_path):
    with use_application(source_app):
        token = create_token(create_user().id)

    copy_database(source_path)

    assert app.test_client().get("/me", headers=build_headers(token)).status_code == 200


def test_pending_rewrite_of_the_sqlite_file_is_not_copied(source_app, source_path):
    with use_application(source_app), open_system_session():
        purge_after_commit()

    assert copy_database(source_path).exit_code == 0
    assert list_rows(ServerTimestamp, ServerTimestamp.event == "erasure") == []


def test_target_with_rows_is_refused(source_path):
    create_school()

    assert "the target database has rows in" in copy_database(source_path).output
    assert len(list_rows(School)) == 1


def test_source_in_use_is_refused(source_path):
    with open_exclusively(source_path):
        assert "stop the server" in copy_database(source_path).output


@pytest.mark.parametrize(
    ("statement", "expected_message"),
    [
        ("UPDATE alembic_version SET version_num = '0006'", "run `flask db upgrade`"),
        ("DELETE FROM class_group", "violates foreign key constraint"),
    ],
    ids=["earlier_revision", "missing_parent_row"],
)
def test_invalid_source_leaves_the_target_empty(source_path, statement, expected_message):
    with open_exclusively(source_path) as source, source:
        source.execute(statement)

    assert expected_message in copy_database(source_path).output
    assert list_rows(School) == []
