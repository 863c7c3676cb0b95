"""Removes erased values from SQLite's files. secure_delete alone leaves copies of them."""

import sqlite3
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import UTC, datetime

from sqlalchemy import delete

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


@bypass_row_policies()
def purge_after_commit() -> None:
    """Empty the write-ahead log after the open transaction, and schedule purge_erased_data."""
    if not is_sqlite():
        return
    upsert = build_upsert(ServerTimestamp, ["occurred_at"])
    db.session.execute(upsert.values(event=ServerEvent.ERASURE, occurred_at=datetime.now(UTC)))
    run_after_commit(_truncate_wal)


def purge_erased_data() -> None:
    """Rewrite the tables after an erasure: a page keeps stale copies of rows that moved from it."""
    with bypass_row_policies():
        erasure_timestamp = db.session.get(ServerTimestamp, ServerEvent.ERASURE)
    end_read_transaction()
    if erasure_timestamp is None:
        return
    for model in PERSONAL_DATA_MODELS:
        _rewrite_table(model.__tablename__)
    if _truncate_wal():
        with open_system_transaction():
            db.session.execute(
                delete(ServerTimestamp).filter_by(
                    event=erasure_timestamp.event, occurred_at=erasure_timestamp.occurred_at
                )
            )


def _rewrite_table(table_name: str) -> None:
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
