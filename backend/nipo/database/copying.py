"""Copies a SQLite file into PostgreSQL, on connections that have no row policies."""

import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from sqlalchemy import URL, Connection, NullPool, Table, create_engine, delete, func, select
from sqlalchemy.exc import DBAPIError

from nipo.database.backups import BackupError, open_exclusively, require_unused_database
from nipo.database.revisions import list_known_revisions, read_database_revision
from nipo.models import Base, ServerTimestamp
from nipo.rules.enums import ServerEvent

_SELECT_FOREIGN_KEYS = """
    SELECT conrelid::regclass, quote_ident(conname), pg_get_constraintdef(oid)
    FROM pg_constraint WHERE contype = 'f' AND conrelid = ANY(%(table_names)s::regclass[])
"""


def copy_database(source_path: Path, target_url: URL) -> dict[str, int]:
    """Copy every row into the migrated, empty target, or none. Return each table's row count."""
    require_unused_database(source_path)
    try:
        _require_head_revision(URL.create("sqlite", database=str(source_path)))
        _require_head_revision(target_url)
        target_engine = create_engine(target_url, poolclass=NullPool)
        with open_exclusively(source_path) as source, target_engine.begin() as target:
            return _copy_tables(source, target)
    except DBAPIError as error:
        raise BackupError(f"cannot copy {source_path}: {error.orig}") from error
    except (sqlite3.Error, psycopg.Error) as error:
        raise BackupError(f"cannot copy {source_path}: {error}") from error


def _require_head_revision(url: URL) -> None:
    revision, head_revision = read_database_revision(url), list_known_revisions()[0]
    if revision != head_revision:
        raise BackupError(
            f"{url.database} has revision={revision}, expected {head_revision}; "
            "run `flask db upgrade` on it first"
        )


def _copy_tables(source: sqlite3.Connection, target: Connection) -> dict[str, int]:
    tables = Base.metadata.tables
    target.exec_driver_sql(f"LOCK TABLE {', '.join(tables)}")
    if table_names := [name for name, table in tables.items() if _count_rows(table, target)]:
        raise BackupError(f"the target database has rows in {', '.join(table_names)}")
    with _defer_foreign_keys(target):
        row_counts = {name: _copy_table(table, source, target) for name, table in tables.items()}
    # It schedules the rewrite of a SQLite file.
    target.execute(delete(ServerTimestamp).filter_by(event=ServerEvent.ERASURE))
    target.exec_driver_sql(f"ANALYZE {', '.join(tables)}")
    return row_counts


@contextmanager
def _defer_foreign_keys(target: Connection) -> Iterator[None]:
    """Check each key with one join after the block, instead of one query for each row."""
    parameters = {"table_names": list(Base.metadata.tables)}
    foreign_keys = target.exec_driver_sql(_SELECT_FOREIGN_KEYS, parameters).all()
    for table_name, key_name, _ in foreign_keys:
        target.exec_driver_sql(f"ALTER TABLE {table_name} DROP CONSTRAINT {key_name}")
    yield
    for table_name, key_name, definition in foreign_keys:
        target.exec_driver_sql(f"ALTER TABLE {table_name} ADD CONSTRAINT {key_name} {definition}")


def _copy_table(table: Table, source: sqlite3.Connection, target: Connection) -> int:
    """PostgreSQL parses each value from the text or the number that SQLite stores."""
    column_names = ", ".join(f'"{column.name}"' for column in table.columns)
    with target.connection.cursor().copy(f"COPY {table.name} ({column_names}) FROM STDIN") as copy:
        for row in source.execute(f"SELECT {column_names} FROM {table.name}"):
            copy.write_row(row)
    [expected_count] = source.execute(f"SELECT count(*) FROM {table.name}").fetchone()
    row_count = _count_rows(table, target)
    if row_count != expected_count:
        raise BackupError(f"{table.name} has row_count={row_count}, expected {expected_count}")
    return row_count


def _count_rows(table: Table, connection: Connection) -> int:
    return connection.execute(select(func.count()).select_from(table)).scalar_one()
