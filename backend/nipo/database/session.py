"""The database session and its engine."""

from typing import TypeVar

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import event, make_url
from sqlalchemy.dialects import postgresql, sqlite

from nipo.database.postgresql import apply_identity
from nipo.database.sqlite import configure_sqlite_engine
from nipo.models import Base

EntityT = TypeVar("EntityT", bound=Base)

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def init_database(app: Flask, database_url: str) -> None:
    url = make_url(database_url)
    if url.get_backend_name() != "sqlite":
        url = url.set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # Keeps names and phone numbers out of exception messages.
        "hide_parameters": True,
        "pool_size": 16,
        "max_overflow": 0,
        "pool_use_lifo": True,
        "pool_pre_ping": True,
    }
    db.init_app(app)
    with app.app_context():
        if is_sqlite():
            configure_sqlite_engine(db.engine)
        else:
            event.listen(db.engine, "begin", apply_identity)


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
