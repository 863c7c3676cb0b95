import shutil
import signal
import sqlite3
from contextlib import closing

import pytest

from nipo.models import School
from nipo_dev.local_settings import build_local_settings
from tests.support.application import application_under_test, close_connections, create_migrated_app
from tests.support.commands import run_command
from tests.support.factories import create_school, list_rows


@pytest.fixture(scope="module")
def data_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("data")


@pytest.fixture(scope="module")
def sqlite_app(data_directory):
    return create_migrated_app(build_local_settings(data_directory))


@pytest.fixture
def app(sqlite_app, data_directory, tmp_path):
    """An application on its own SQLite file, which a test can replace."""
    original_directory = shutil.copytree(data_directory, tmp_path / "original")
    application_under_test.set(sqlite_app)
    yield sqlite_app
    close_connections(sqlite_app)
    shutil.rmtree(data_directory)
    original_directory.rename(data_directory)


@pytest.fixture
def backup_path(app, tmp_path):
    """A backup that holds the school "Earlier". The database also holds "Later"."""
    path = tmp_path / "école #1?.sqlite3"
    create_school(name="Earlier")
    run_command("backup", "create", path)
    create_school(name="Later")
    return path


def list_school_names():
    return sorted(school.name for school in list_rows(School))


def test_backup_is_readable_only_by_its_owner(backup_path):
    assert backup_path.stat().st_mode & 0o777 == 0o600


def test_create_does_not_overwrite_a_file(app, backup_path):
    assert "already exists" in run_command("backup", "create", backup_path).output


def test_create_reports_a_missing_directory(app, tmp_path):
    result = run_command("backup", "create", tmp_path / "missing" / "backup.sqlite3")

    assert "No such file or directory" in result.output


def test_restore_replaces_the_database(app, backup_path):
    close_connections(app)

    run_command("backup", "restore", backup_path)

    assert list_school_names() == ["Earlier"]


def test_restore_archives_the_replaced_database(app, backup_path, data_directory):
    close_connections(app)

    run_command("backup", "restore", backup_path)

    [archived_path] = data_directory.glob("replaced-*/nipo.sqlite3")
    with closing(sqlite3.connect(archived_path)) as archive:
        assert archive.execute("SELECT count(*) FROM school").fetchone() == (2,)


def test_restore_replaces_a_corrupt_database(app, backup_path, data_directory):
    close_connections(app)
    (data_directory / "nipo.sqlite3").write_bytes(b"corrupt" * 1000)

    run_command("backup", "restore", backup_path)

    assert list_school_names() == ["Earlier"]


def test_restore_ignores_the_wal_of_a_deleted_database(app, backup_path, data_directory):
    wal_path = data_directory / "nipo.sqlite3-wal"
    wal_content = wal_path.read_bytes()
    close_connections(app)
    (data_directory / "nipo.sqlite3").unlink()
    wal_path.write_bytes(wal_content)

    run_command("backup", "restore", backup_path)

    assert list_school_names() == ["Earlier"]


def test_restore_refuses_a_database_in_use(app, backup_path):
    result = run_command("backup", "restore", backup_path)

    assert "stop the server and the worker" in result.output
    assert list_school_names() == ["Earlier", "Later"]


@pytest.mark.parametrize("byte_count", [0, 50, 100_000])
def test_restore_refuses_a_truncated_backup(app, backup_path, byte_count):
    close_connections(app)
    backup_path.write_bytes(backup_path.read_bytes()[:byte_count])

    assert run_command("backup", "restore", backup_path).exit_code == 1
    assert list_school_names() == ["Earlier", "Later"]


def test_sigterm_during_a_backup_leaves_no_file(app, tmp_path, monkeypatch):
    monkeypatch.setattr(
        "nipo.database.backups.read_database_revision",
        lambda _url: signal.raise_signal(signal.SIGTERM),
    )
    output_directory = tmp_path / "output"
    output_directory.mkdir()

    result = run_command("backup", "create", output_directory / "backup.sqlite3")

    assert (result.stderr.strip(), list(output_directory.iterdir())) == ("Aborted!", [])


def test_backup_deletes_the_partial_copy_of_a_killed_one(app, tmp_path):
    partial_directory = tmp_path / ".incomplete-1"
    partial_directory.mkdir()

    run_command("backup", "create", tmp_path / "backup.sqlite3")

    assert not partial_directory.exists()
