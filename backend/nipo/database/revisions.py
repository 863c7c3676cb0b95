"""Reads migration revisions without an application."""

from pathlib import Path

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import URL, NullPool, create_engine

MIGRATIONS_DIRECTORY = Path(__file__).parents[1] / "migrations"


def list_known_revisions() -> list[str]:
    """Return this version's revisions, newest first."""
    return [script.revision for script in ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()]


def read_database_revision(url: URL) -> str | None:
    """Return None for a database that has never been migrated."""
    # Connecting would create the file.
    if url.get_backend_name() == "sqlite" and not Path(url.database or "").is_file():
        return None
    with create_engine(url, poolclass=NullPool).connect() as connection:
        return MigrationContext.configure(connection).get_current_revision()
