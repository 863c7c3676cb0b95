"""Backup and restore of a SQLite file, on connections that have no row policies."""

import os
import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from shutil import rmtree
from tempfile import TemporaryDirectory, mkdtemp

from sqlalchemy import URL

from nipo.database.revisions import list_known_revisions, read_database_revision

_INCOMPLETE_PREFIX = ".incomplete-"


class BackupError(Exception):
    """The operation was refused, and has changed no data."""


def create_backup(database_path: Path, backup_path: Path) -> None:
    """Copy one committed state of the database, without blocking its readers or writers."""
    if backup_path.exists():
        raise BackupError(f"{backup_path} already exists")
    with _create_verified_copy(database_path, backup_path.parent) as copy_path:
        _move_file_durably(copy_path, backup_path)


def restore_backup(backup_path: Path, database_path: Path) -> Path | None:
    """Replace the database, and return the directory that holds the replaced files, if any."""
    with _create_verified_copy(backup_path, database_path.parent) as copy_path:
        # Connections that change the journal mode concurrently fail, regardless of busy_timeout.
        with _open_database(copy_path) as connection:
            connection.execute("PRAGMA journal_mode = WAL")
        require_unused_database(database_path)
        archive_directory = _archive_database(database_path)
        _move_file_durably(copy_path, database_path)
    return archive_directory


def _open_database(path: Path) -> closing[sqlite3.Connection]:
    # mode=rw does not create a missing file, and still opens a write-protected one.
    return closing(sqlite3.connect(f"{path.resolve().as_uri()}?mode=rw", uri=True))


@contextmanager
def _create_verified_copy(source_path: Path, output_directory: Path) -> Iterator[Path]:
    # Left by a process that was killed, or by a power cut.
    for stale_directory in output_directory.glob(f"{_INCOMPLETE_PREFIX}*"):
        rmtree(stale_directory)
    with TemporaryDirectory(prefix=_INCOMPLETE_PREFIX, dir=output_directory) as temporary_directory:
        copy_path = Path(temporary_directory).resolve() / "copy.sqlite3"
        copy_path.touch(mode=0o600)
        try:
            with _open_database(source_path) as source:
                source.execute("VACUUM INTO ?", [str(copy_path)])
            with _open_database(copy_path) as copy:
                [integrity] = copy.execute("PRAGMA integrity_check(1)").fetchone()
        except sqlite3.DatabaseError as error:
            raise BackupError(f"cannot copy {source_path}: {error}") from error
        if integrity != "ok":
            raise BackupError(f"{source_path} is corrupt: {integrity}")
        revision = read_database_revision(URL.create("sqlite", database=str(copy_path)))
        if revision not in list_known_revisions():
            raise BackupError(
                f"{source_path} is not a database of this or an earlier Nipo version: "
                f"revision={revision}"
            )
        yield copy_path


@contextmanager
def open_exclusively(database_path: Path) -> Iterator[sqlite3.Connection]:
    """Raise SQLITE_BUSY if the file is open elsewhere: in WAL mode, even if that one is idle."""
    with _open_database(database_path) as connection:
        connection.executescript(
            "PRAGMA busy_timeout = 0; PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE"
        )
        yield connection


def require_unused_database(database_path: Path) -> None:
    if _is_in_use(database_path):
        raise BackupError(f"{database_path} is in use; stop the server and the worker first")


def _is_in_use(database_path: Path) -> bool:
    try:
        with open_exclusively(database_path):
            return False
    except sqlite3.DatabaseError as error:
        # A missing or corrupt database raises another code, and can be replaced.
        return error.sqlite_errorname.startswith("SQLITE_BUSY")


def _archive_database(database_path: Path) -> Path | None:
    # SQLite would apply a leftover journal to the restored file.
    paths = [Path(f"{database_path}{suffix}") for suffix in ("", "-wal", "-shm", "-journal")]
    existing_paths = [path for path in paths if path.exists()]
    if not existing_paths:
        return None
    archive_directory = Path(mkdtemp(prefix="replaced-", dir=database_path.parent))
    for path in existing_paths:
        path.rename(archive_directory / path.name)
    return archive_directory


def _move_file_durably(source_path: Path, target_path: Path) -> None:
    _sync_path(source_path)
    source_path.rename(target_path)
    _sync_path(target_path.parent)


def _sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
