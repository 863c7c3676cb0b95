"""The database session and its engine."""

from typing import TypeVar

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL, make_url
from sqlalchemy.dialects import postgresql, sqlite

from nipo.database.postgresql import CONNECTION_DEFAULTS, configure_postgresql_engine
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
    app.config["SQLALCHEMY_DATABASE_URI"] = build_engine_url(settings)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # Keeps names and phone numbers out of exception messages.
        "hide_parameters": True,
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_use_lifo": True,
        "pool_pre_ping": True,
    }
    db.init_app(app)
    with app.app_context():
        if is_sqlite():
            configure_sqlite_engine(db.engine)
        else:
            configure_postgresql_engine(db.engine)


def is_sqlite() -> bool:
    return db.engine.dialect.name == "sqlite"


def insert_entity(entity: EntityT) -> EntityT:
    """Insert entity at once, so that its id is set and later rows can reference it."""
    db.session.add(entity)
    db.session.flush()
    return entity


def build_upsert(model: type[Base]) -> sqlite.Insert | postgresql.Insert:
    """Return an INSERT into model's table that supports on_conflict_do_update."""
    table = Base.metadata.tables[model.__tablename__]
    return sqlite.insert(table) if is_sqlite() else postgresql.insert(table)
