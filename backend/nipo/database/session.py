"""The database session and its engine."""

from collections.abc import Iterable
from contextlib import ExitStack
from typing import TypeVar

from filelock import FileLock
from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    URL,
    ColumnElement,
    Connection,
    Insert,
    Select,
    Table,
    exists,
    make_url,
    select,
)
from sqlalchemy.dialects import postgresql, sqlite

from nipo.database.fair_semaphore import FairSemaphore
from nipo.database.postgresql import (
    CONNECTION_DEFAULTS,
    ENGINE_OPTIONS,
    configure_postgresql_engine,
)
from nipo.database.sqlite import CONNECTION_ARGUMENTS, configure_sqlite_engine
from nipo.models import Base
from nipo.settings import Settings

EntityT = TypeVar("EntityT", bound=Base)


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_engine_url(settings: Settings) -> URL:
    url = make_url(settings.get_database_url())
    if url.get_backend_name() == "sqlite":
        return url.update_query_dict(CONNECTION_ARGUMENTS)
    return url.set(drivername="postgresql+psycopg", query={**CONNECTION_DEFAULTS, **url.query})


def init_database(app: Flask, settings: Settings) -> None:
    url = build_engine_url(settings)
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # Keeps names and phone numbers out of exception messages.
        "hide_parameters": True,
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_use_lifo": True,
        **(ENGINE_OPTIONS if url.get_backend_name() == "postgresql" else {}),
    }
    db.init_app(app)
    with app.app_context():
        if is_sqlite():
            configure_sqlite_engine(db.engine)
            app.extensions["write_semaphore"] = FairSemaphore(1)
            app.extensions["sqlite_process_lock"] = FileLock(
                settings.data_directory.resolve() / "write.lock", timeout=30, poll_interval=0.001
            )
        else:
            configure_postgresql_engine(db.engine)
            # Writers that wait for a school's lock would otherwise hold the whole pool, which does
            # not serve its other waiters in order.
            writer_count = max(1, settings.database_pool_size // 2)
            app.extensions["write_semaphore"] = FairSemaphore(writer_count)


def fill_connection_pool(pool_size: int) -> None:
    with ExitStack() as connections:
        for _ in range(pool_size):
            connections.enter_context(db.engine.connect())


def is_sqlite() -> bool:
    return db.engine.dialect.name == "sqlite"


def has_row(*conditions: ColumnElement[bool]) -> bool:
    return db.session.scalars(select(exists().where(*conditions))).one()


def insert_entity(entity: EntityT) -> EntityT:
    """Insert entity at once, so that its id is set and later rows can reference it."""
    db.session.add(entity)
    db.session.flush()
    return entity


def get_flushed_connection() -> Connection:
    """For a constant UPDATE, which Session.execute would copy and traverse again."""
    db.session.flush()
    return db.session.connection()


def get_table(model: type[Base]) -> Table:
    return Base.metadata.tables[model.__tablename__]


def build_upsert(
    model: type[Base], updated_names: Iterable[str], rows: Select[*tuple[object, ...]] | None = None
) -> Insert:
    """Return an INSERT that sets updated_names in each row whose primary key exists.

    The columns of rows are named after those of model. Without rows, values are parameters.
    """
    table = get_table(model)
    insert = sqlite.insert(table) if is_sqlite() else postgresql.insert(table)
    if rows is not None:
        insert = insert.from_select(rows.selected_columns.keys(), rows)
    return insert.on_conflict_do_update(
        index_elements=table.primary_key,
        set_={name: insert.excluded[name] for name in updated_names},
    )
