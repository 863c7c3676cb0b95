"""Temporary PostgreSQL databases, for tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, NullPool, create_engine, make_url


def connect_postgresql(url: str) -> Connection:
    """Return an autocommit connection that has no row policies."""
    driver_url = make_url(url).set(drivername="postgresql+psycopg")
    return create_engine(driver_url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


@contextmanager
def create_postgresql_database(server_url: str, template_name: str = "template0") -> Iterator[str]:
    """Yield the URL of a new database on the server, and drop it afterwards."""
    name = f"nipo_temporary_{uuid4().hex}"
    with connect_postgresql(server_url) as server:
        server.exec_driver_sql(f"CREATE DATABASE {name} TEMPLATE {template_name} ENCODING 'UTF8'")
        try:
            yield make_url(server_url).set(database=name).render_as_string(hide_password=False)
        finally:
            server.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
