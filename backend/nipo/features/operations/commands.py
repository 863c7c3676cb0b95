"""Operator commands for backups, the move to PostgreSQL and the clock."""

import signal
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path

import click
from filelock import FileLock
from flask.cli import AppGroup
from flask_migrate import upgrade
from sqlalchemy.exc import DBAPIError

from nipo.database import backups
from nipo.database.copying import copy_database
from nipo.database.revisions import read_database_revision
from nipo.database.session import db, is_sqlite
from nipo.features.operations.services import record_event
from nipo.integrations.clock import get_now
from nipo.rules.enums import ServerEvent
from nipo.settings import get_settings

backup_group = AppGroup("backup", help="Back up and restore the SQLite database.")


def _get_database_path() -> Path:
    if not is_sqlite() or db.engine.url.database is None:
        raise click.ClickException("DATABASE_URL is not a SQLite file; use pg_dump and pg_restore")
    return Path(db.engine.url.database)


@contextmanager
def _run_backup_operation() -> Iterator[None]:
    """Admit one operation at a time. A termination signal unwinds it, which deletes its copy."""
    with ExitStack() as exit_stack:
        for signal_number in (signal.SIGTERM, signal.SIGHUP):
            previous_handler = signal.signal(signal_number, signal.default_int_handler)
            exit_stack.callback(signal.signal, signal_number, previous_handler)
        try:
            with FileLock(get_settings().data_directory / "backup.lock"):
                yield
        except (backups.BackupError, OSError) as error:
            raise click.ClickException(str(error)) from error


@backup_group.command("create")
@click.argument("backup_path", type=click.Path(dir_okay=False, path_type=Path))
def create_backup(backup_path: Path) -> None:
    """Write a verified copy of the database to BACKUP_PATH. The server can keep running."""
    with _run_backup_operation():
        backups.create_backup(_get_database_path(), backup_path)
    click.echo(f"Created {backup_path}")


@backup_group.command("restore")
@click.argument("backup_path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def restore_backup(backup_path: Path) -> None:
    """Replace the database with BACKUP_PATH. Stop the server and the worker first."""
    with _run_backup_operation():
        archive_directory = backups.restore_backup(backup_path, _get_database_path())
    click.echo(f"Restored {backup_path}")
    if archive_directory:
        click.echo(f"The replaced database is in {archive_directory}")


database_group = AppGroup("database", help="Move from SQLite to PostgreSQL.")


@database_group.command("copy-from")
@click.argument("source_path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def copy_from_sqlite(source_path: Path) -> None:
    """Copy the SQLite file SOURCE_PATH into the empty database of DATABASE_URL, and verify it."""
    if is_sqlite():
        raise click.ClickException("DATABASE_URL must name the empty PostgreSQL database")
    try:
        revision = read_database_revision(db.engine.url)
    except DBAPIError as error:
        raise click.ClickException(f"DATABASE_URL cannot be read: {error.orig}") from error
    if revision is None:
        upgrade()
    with _run_backup_operation():
        row_counts = copy_database(source_path, db.engine.url)
    click.echo(f"Copied and verified {sum(row_counts.values()):,} rows in {len(row_counts)} tables")


clock_group = AppGroup("clock", help="Recover from a jump of the clock.")


@clock_group.command("accept")
def accept_clock() -> None:
    """Accept the current time, although it is before or long after the last write."""
    record_event(ServerEvent.USER_WRITE)
    click.echo(f"Accepted {get_now():%Y-%m-%d %H:%M} UTC as the current time")
