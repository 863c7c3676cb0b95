"""SQLite connection set-up and row policies.

SQLite resolves an unqualified name in the temp schema first, so a TEMP view named after each
table filters reads. Writes are redirected to main.<table>, where TEMP triggers check them.
"""

import re
import sqlite3
from collections.abc import Iterator

from sqlalchemy import Connection, Dialect, Engine, event
from sqlalchemy.engine.cursor import FullyBufferedCursorFetchStrategy
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.pool import ConnectionPoolEntry

from nipo.database.identity import DatabaseIdentity, get_database_identity
from nipo.database.policies import compile_condition, list_table_policies
from nipo.database.scopes import SCOPE_VIEWS
from nipo.models import Base

POLICY_VIOLATION_MESSAGE = "row policy violation"

# Compiling a statement over the policy views often takes longer than running it, and the driver's
# default of 128 is fewer statements than the server has.
CONNECTION_ARGUMENTS = {"cached_statements": "512"}

_PRAGMAS = (
    "PRAGMA busy_timeout = 30000",
    "PRAGMA journal_mode = WAL",
    # FULL keeps a committed transaction through a power cut.
    "PRAGMA synchronous = FULL",
    "PRAGMA foreign_keys = ON",
    "PRAGMA secure_delete = ON",
    "PRAGMA temp_store = MEMORY",
    # In pages. By default, an import writes each index page many times before its commit.
    "PRAGMA cache_spill = 8000",
    # Connections then share the operating system's page cache instead of copying from it.
    "PRAGMA mmap_size = 1073741824",
)
_IDENTITY_KEY = "database_identity"
_BYPASS_CONDITION = "(SELECT bypasses_policies())"
_CHECKED_ROW_NAMES = {"INSERT": ["NEW"], "UPDATE": ["OLD", "NEW"], "DELETE": ["OLD"]}
_READ_SOURCE = re.compile(rf"(FROM|JOIN) (?=(?:{'|'.join(Base.metadata.tables)})\b)")
_WRITE_PREFIX = re.compile("(INSERT INTO|UPDATE|DELETE FROM) ")


def configure_sqlite_engine(engine: Engine) -> None:
    setup_script = ";\n".join([*_PRAGMAS, *_compile_policies(engine.dialect)])

    @event.listens_for(engine, "connect")
    def prepare_connection(connection: sqlite3.Connection, record: ConnectionPoolEntry) -> None:
        # Disables the driver's implicit BEGIN; _begin_transaction emits it.
        connection.isolation_level = None
        # Triggers call these functions for each row, so they avoid a lookup in Flask's context.
        info = record.info
        connection.create_function(
            "get_current_user_id", 0, lambda: _format_user_id(info[_IDENTITY_KEY])
        )
        connection.create_function(
            "bypasses_policies", 0, lambda: info[_IDENTITY_KEY].bypasses_policies
        )
        connection.executescript(setup_script)

    event.listen(engine, "begin", _begin_transaction)
    event.listen(engine, "before_cursor_execute", _qualify_tables, retval=True, named=True)
    event.listen(engine, "after_cursor_execute", _buffer_rows, named=True)


def _format_user_id(identity: DatabaseIdentity) -> str | None:
    return identity.user_id.hex if identity.user_id else None


def _begin_transaction(connection: Connection) -> None:
    connection.info[_IDENTITY_KEY] = get_database_identity()
    # A deferred transaction that later writes fails at once, regardless of busy_timeout.
    is_write = connection.get_execution_options().get("is_write", False)
    connection.exec_driver_sql("BEGIN IMMEDIATE" if is_write else "BEGIN")


def _qualify_tables(statement: str, parameters: object, **_: object) -> tuple[str, object]:
    if prefix := _WRITE_PREFIX.match(statement):
        statement = f"{prefix[0]}main.{statement[prefix.end() :]}"
    # The views would admit every row, but take several times the time and memory to compile.
    if get_database_identity().bypasses_policies:
        statement = _READ_SOURCE.sub(r"\1 main.", statement)
    return statement, parameters


def _buffer_rows(context: DefaultExecutionContext, **_: object) -> None:
    """SQLite evaluates a policy as rows are fetched, when the identity can have changed."""
    if context.cursor.description and not context.is_crud:
        context.cursor_fetch_strategy = FullyBufferedCursorFetchStrategy(context.cursor)


def _compile_policies(dialect: Dialect) -> Iterator[str]:
    for view_name, definition in SCOPE_VIEWS.items():
        view_sql = definition.compile(
            dialect=dialect,
            schema_translate_map={None: "main"},
            render_schema_translate=True,
            compile_kwargs={"literal_binds": True},
        )
        yield f"CREATE TEMP VIEW {view_name} AS {view_sql}"

    for table, policy in list_table_policies():
        read_condition = compile_condition(policy.read, table, "source", dialect)
        yield (
            f"CREATE TEMP VIEW {table.name} AS SELECT * FROM main.{table.name} AS source "
            f"WHERE {_BYPASS_CONDITION} OR {read_condition}"
        )
        for operation, row_names in _CHECKED_ROW_NAMES.items():
            write_condition = " AND ".join(
                f"({compile_condition(policy.write, table, name, dialect)})" for name in row_names
            )
            yield (
                f"CREATE TEMP TRIGGER {table.name}_{operation} "
                f"BEFORE {operation} ON main.{table.name} "
                f"WHEN ({_BYPASS_CONDITION} OR {write_condition}) IS NOT TRUE "
                f"BEGIN SELECT RAISE(ABORT, '{POLICY_VIOLATION_MESSAGE}'); END"
            )
