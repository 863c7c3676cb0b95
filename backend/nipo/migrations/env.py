"""Runs migrations in one transaction, on an engine that has no row policies."""

from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine

from nipo.database.postgresql import drop_policies, install_policies
from nipo.database.session import db, is_sqlite
from nipo.models.base import Base, UtcDateTime


def render_item(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render UtcDateTime as its storage type, so that a migration imports no model code."""
    return "sa.DateTime()" if isinstance(item, UtcDateTime) else False


with create_engine(db.engine.url, poolclass=NullPool).begin() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        render_as_batch=True,
        render_item=render_item,
    )
    if is_sqlite():
        # Otherwise the server's first connections would race to change the mode.
        connection.exec_driver_sql("PRAGMA journal_mode = WAL")
        # A rebuilt table would otherwise leave its rows in free pages, which no erasure reaches.
        connection.exec_driver_sql("PRAGMA secure_delete = ON")
        # The driver does not begin a transaction before DDL.
        connection.exec_driver_sql("BEGIN IMMEDIATE")
        context.run_migrations()
    else:
        drop_policies(connection)
        context.run_migrations()
        # The policies describe the head schema; any other revision stays deny-all.
        if context.get_context().get_current_revision() == context.get_head_revision():
            install_policies(connection)
