"""Removes erased values from the database's files, where a deletion leaves copies of them."""

import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import UTC, datetime

from psycopg.errors import LockNotAvailable
from sqlalchemy import Connection, NullPool, create_engine, delete, text
from sqlalchemy.exc import OperationalError

from nipo import models
from nipo.database.access import bypass_row_policies
from nipo.database.session import build_upsert, db, is_sqlite
from nipo.database.transactions import (
    end_read_transaction,
    lock_sqlite_writes,
    open_system_transaction,
    run_after_commit,
)
from nipo.models import ServerTimestamp
from nipo.rules.enums import ServerEvent

# Writes wait for as long as a checkpoint waits for readers.
CHECKPOINT_TIMEOUT_SECONDS = 0.25

# The tables that hold a name, an address or a text that someone wrote.
PERSONAL_DATA_MODELS = (
    models.Announcement,
    models.Excuse,
    models.Member,
    models.Message,
    models.Notification,
    models.Pupil,
    models.PupilNote,
    models.SignInCode,
    models.SmsOptOut,
    models.User,
)
# VACUUM FULL copies a deleted row while a transaction that precedes its deletion is open.
_HAS_EARLIER_TRANSACTION = text("""
    SELECT EXISTS (
        SELECT FROM pg_stat_activity
        WHERE age(CAST(:xid AS xid)) <= greatest(age(backend_xid), age(backend_xmin))
    )
""")
_SELECT_ERASURE_XID = text("SELECT xmin FROM server_timestamp WHERE event = :event")


@bypass_row_policies()
def purge_after_commit() -> None:
    """Schedule rewrite_personal_tables, and empty SQLite's log after the open transaction."""
    upsert = build_upsert(ServerTimestamp, ["occurred_at"])
    db.session.execute(upsert.values(event=ServerEvent.ERASURE, occurred_at=datetime.now(UTC)))
    if is_sqlite():
        run_after_commit(_truncate_wal)


def rewrite_personal_tables() -> None:
    """Rewrite the tables after an erasure: a page keeps stale copies of rows that moved from it."""
    with bypass_row_policies():
        erasure_timestamp = db.session.get(ServerTimestamp, ServerEvent.ERASURE)
    end_read_transaction()
    if erasure_timestamp is None:
        return
    table_names = [model.__tablename__ for model in PERSONAL_DATA_MODELS]
    rewrite_tables = _rewrite_sqlite_tables if is_sqlite() else _rewrite_postgresql_tables
    if rewrite_tables(table_names):
        with open_system_transaction():
            db.session.execute(
                delete(ServerTimestamp).filter_by(
                    event=erasure_timestamp.event, occurred_at=erasure_timestamp.occurred_at
                )
            )


def _rewrite_postgresql_tables(table_names: list[str]) -> bool:
    """Return False when a long transaction, such as a backup, prevented it."""
    engine = create_engine(db.engine.url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        # Requests queue behind a statement that waits for its table lock.
        connection.exec_driver_sql("SET lock_timeout = '1s'")
        erasure_xid = connection.scalar(_SELECT_ERASURE_XID, {"event": ServerEvent.ERASURE.value})
        if connection.scalar(_HAS_EARLIER_TRANSACTION, {"xid": erasure_xid}):
            return False
        try:
            for table_name in table_names:
                _replace_statistics(connection, table_name)
            statistics_xid = connection.scalar(text("SELECT xid(pg_current_xact_id())"))
            connection.exec_driver_sql(f"VACUUM FULL {', '.join(table_names)}")
            if connection.scalar(_HAS_EARLIER_TRANSACTION, {"xid": statistics_xid}):
                return False
            connection.exec_driver_sql("VACUUM FULL pg_statistic")
        except OperationalError as error:
            if not isinstance(error.orig, LockNotAvailable):
                raise
            return False
    return True


def _replace_statistics(connection: Connection, table_name: str) -> None:
    """pg_statistic holds sampled values, which ANALYZE keeps if the table is now empty.

    The owner can delete them only by setting the column's type again.
    """
    changes = ", ".join(
        f"ALTER {column.name} TYPE {column.type.compile(connection.dialect)}"
        for column in db.metadata.tables[table_name].columns
        if column.type.python_type is str
    )
    connection.exec_driver_sql(f"ALTER TABLE {table_name} {changes}; ANALYZE {table_name}")


def _rewrite_sqlite_tables(table_names: list[str]) -> bool:
    for table_name in table_names:
        _rewrite_sqlite_table(table_name)
    return _truncate_wal()


def _rewrite_sqlite_table(table_name: str) -> None:
    with _open_locked_connection() as connection:
        connection.executescript(f"""
            PRAGMA foreign_keys = OFF; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY;
            BEGIN IMMEDIATE;
            CREATE TEMP TABLE copy AS SELECT * FROM {table_name};
            DELETE FROM {table_name};
            INSERT INTO {table_name} SELECT * FROM copy;
            COMMIT;
        """)


def _truncate_wal() -> bool:
    """Return False when an open read transaction blocked the checkpoint."""
    with _open_locked_connection() as connection:
        is_busy, *_ = connection.execute("PRAGMA wal_checkpoint(TRUNCATE)").fetchone()
    return not is_busy


@contextmanager
def _open_locked_connection() -> Iterator[sqlite3.Connection]:
    """Yield a connection without row policies, as the only writer."""
    [database], options = db.engine.dialect.create_connect_args(db.engine.url)
    connection = sqlite3.connect(database, **{**options, "timeout": CHECKPOINT_TIMEOUT_SECONDS})
    with lock_sqlite_writes(), closing(connection):
        yield connection
