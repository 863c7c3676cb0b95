"""PostgreSQL row-level security.

The server connects as the tables' owner, which bypasses policies, and each transaction switches
to REQUEST_ROLE, which does not.
"""

from collections.abc import Iterator
from copy import copy

import psycopg
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import Connection, Dialect, Engine, event, text
from sqlalchemy.exc import ProgrammingError

from nipo.database.identity import get_database_identity
from nipo.database.policies import compile_condition, list_table_policies
from nipo.database.scopes import SCOPE_VIEWS

REQUEST_ROLE = "nipo_request"
# Per connection. The driver's default of 100 is fewer statements than the server has.
MAX_PREPARED_STATEMENT_COUNT = 256

ENGINE_OPTIONS = {
    "pool_pre_ping": True,
    # The statements of a read transaction then see one snapshot, as on SQLite.
    "isolation_level": "REPEATABLE READ",
}

# libpq parameters, which the query string of DATABASE_URL overrides.
CONNECTION_DEFAULTS = {
    # With the encoding of a LATIN1 or SQL_ASCII database, the driver fails or returns bytes.
    "client_encoding": "utf8",
    "connect_timeout": "5",
    # Milliseconds until a statement sent to an unreachable host fails.
    "tcp_user_timeout": "5000",
    "options": (
        # The policies inflate cost estimates, so JIT would compile queries that take milliseconds.
        "-c jit=off "
        # The default suits a spinning disk, and makes a class's queries scan whole tables.
        "-c random_page_cost=1.1 "
        # These release the locks of a client machine that has lost power.
        "-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=5"
    ),
}

_APPLIED_IDENTITY_KEY = "applied_identity"
_SET_IDENTITY = text(
    "SELECT set_config('nipo.user_id', :user_id, true), set_config('role', :role, true)"
)
_CREATE_ROLE = f"""
    DO $$ BEGIN
        IF to_regrole('{REQUEST_ROLE}') IS NULL THEN
            CREATE ROLE {REQUEST_ROLE} NOLOGIN;
            GRANT {REQUEST_ROLE} TO CURRENT_USER;
        ELSIF NOT pg_has_role('{REQUEST_ROLE}', 'MEMBER') THEN
            GRANT {REQUEST_ROLE} TO CURRENT_USER;
        END IF;
    -- Roles are cluster-wide: a migration of another database can create it concurrently.
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END $$
"""
_CREATE_USER_FUNCTION = """
    CREATE FUNCTION get_current_user_id() RETURNS uuid LANGUAGE sql STABLE
    RETURN nullif(current_setting('nipo.user_id', true), '')::uuid
"""


def configure_postgresql_engine(engine: Engine) -> None:
    event.listen(engine, "connect", _configure_connection)
    event.listen(engine, "begin", _apply_identity)
    event.listen(engine, "before_cursor_execute", _apply_changed_identity)


def _configure_connection(connection: psycopg.Connection, _record: object) -> None:
    connection.prepared_max = MAX_PREPARED_STATEMENT_COUNT
    # By default, each connection would plan its first five rolls anew.
    connection.prepare_threshold = 1


def _apply_identity(connection: Connection) -> None:
    """Set the user id and the role for the rest of the connection's transaction."""
    identity = connection.info[_APPLIED_IDENTITY_KEY] = copy(get_database_identity())
    role = "none" if identity.bypasses_policies else REQUEST_ROLE
    connection.execute(_SET_IDENTITY, {"user_id": str(identity.user_id or ""), "role": role})


def _apply_changed_identity(connection: Connection, *_: object) -> None:
    if connection.info.get(_APPLIED_IDENTITY_KEY) != get_database_identity():
        _apply_identity(connection)


def drop_policies(connection: Connection) -> None:
    """Drop the scope views and policies, all of which depend on get_current_user_id()."""
    connection.exec_driver_sql("DROP FUNCTION IF EXISTS get_current_user_id CASCADE")


def install_policies(connection: Connection) -> None:
    _ensure_request_role(connection)
    for statement in (_CREATE_USER_FUNCTION, *_compile_policies(connection.dialect)):
        connection.exec_driver_sql(statement)


def _ensure_request_role(connection: Connection) -> None:
    owner_name = connection.scalar(text("SELECT quote_ident(current_user)"))
    try:
        connection.exec_driver_sql(_CREATE_ROLE)
    except ProgrammingError as error:
        if not isinstance(error.orig, InsufficientPrivilege):
            raise
        # Flask-Migrate prints a RuntimeError without its traceback.
        raise RuntimeError(
            f"{owner_name} is not a member of the role {REQUEST_ROLE}. As a superuser, run "
            f"`CREATE ROLE {REQUEST_ROLE}` unless it exists, "
            f"then `GRANT {REQUEST_ROLE} TO {owner_name}`."
        ) from error


def _compile_policies(dialect: Dialect) -> Iterator[str]:
    for view_name, definition in SCOPE_VIEWS.items():
        view_sql = definition.compile(dialect=dialect, compile_kwargs={"literal_binds": True})
        yield f"CREATE VIEW {view_name} AS {view_sql}"
        yield f"GRANT SELECT ON {view_name} TO {REQUEST_ROLE}"

    for table, policy in list_table_policies():
        yield f"ALTER TABLE {table.name} ENABLE ROW LEVEL SECURITY"
        yield f"GRANT SELECT, INSERT, UPDATE, DELETE ON {table.name} TO {REQUEST_ROLE}"
        if policy.read:
            condition = compile_condition(policy.read, table, table.name, dialect)
            yield f"CREATE POLICY select_rows ON {table.name} FOR SELECT USING ({condition})"
        if policy.write:
            condition = compile_condition(policy.write, table, table.name, dialect)
            yield f"CREATE POLICY insert_rows ON {table.name} FOR INSERT WITH CHECK ({condition})"
            yield f"CREATE POLICY update_rows ON {table.name} FOR UPDATE USING ({condition})"
            yield f"CREATE POLICY delete_rows ON {table.name} FOR DELETE USING ({condition})"
