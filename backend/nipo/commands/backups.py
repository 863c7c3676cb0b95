"""Operator commands for the SQLite database's backups."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
from flask.cli import AppGroup

from nipo.database import backups
from nipo.database.session import db, is_sqlite

backup_group = AppGroup("backup", help="Back up and restore the SQLite database.")


def _get_database_path() -> Path:
    if not is_sqlite() or db.engine.url.database is None:
        raise click.ClickException("DATABASE_URL is not a SQLite file; use pg_dump and pg_restore")
    return Path(db.engine.url.database)


@contextmanager
def _report_errors() -> Iterator[None]:
    try:
        yield
    except (backups.BackupError, OSError) as error:
        raise click.ClickException(str(error)) from error


@backup_group.command("create")
@click.argument("backup_path", type=click.Path(dir_okay=False, path_type=Path))
def create_backup(backup_path: Path) -> None:
    """Write a verified copy of the database to BACKUP_PATH. The server can keep running."""
    with _report_errors():
        backups.create_backup(_get_database_path(), backup_path)
    click.echo(f"Created {backup_path}")


@backup_group.command("restore")
@click.argument("backup_path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def restore_backup(backup_path: Path) -> None:
    """Replace the database with BACKUP_PATH. Stop the server and the worker first."""
    with _report_errors():
        archive_directory = backups.restore_backup(backup_path, _get_database_path())
    click.echo(f"Restored {backup_path}")
    if archive_directory:
        click.echo(f"The replaced database is in {archive_directory}")
