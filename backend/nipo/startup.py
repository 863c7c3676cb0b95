"""Checks that end a misconfigured production process with a message instead of a traceback."""

import sqlite3
import sys
from contextlib import closing
from typing import NoReturn

from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from nipo.database.revisions import list_known_revisions, read_database_revision
from nipo.database.session import build_engine_url
from nipo.integrations.gateway.config import GatewayConfig, read_gateway_config
from nipo.integrations.gateway.placeholders import list_placeholders
from nipo.settings import Settings


def abort_startup(reason: str) -> NoReturn:
    sys.exit(f"Nipo cannot start: {reason}")


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        abort_startup(
            "; ".join(f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        )


def load_gateway_config(settings: Settings) -> GatewayConfig:
    try:
        config = read_gateway_config(settings)
    except ValidationError as error:
        reasons = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        abort_startup(f"NOTIFIER_CONFIG: {'; '.join(reasons)}")
    except (OSError, ValueError) as error:
        abort_startup(f"NOTIFIER_CONFIG: {error}")
    placeholders = list_placeholders(config.model_dump(mode="json"))
    tokens = {"token": settings.notifier_token, "callback_token": settings.notifier_callback_token}
    for name, value in tokens.items():
        if name in placeholders and value is None:
            abort_startup(f"NOTIFIER_CONFIG: ${{{name}}} requires NOTIFIER_{name.upper()}")
    return config


def require_migrated_database(settings: Settings) -> None:
    try:
        revision = read_database_revision(build_engine_url(settings))
    except DBAPIError as error:
        abort_startup(f"the database cannot be read: {error.orig}")
    head_revision, *earlier_revisions = list_known_revisions()
    if revision is None or revision in earlier_revisions:
        abort_startup(f"the database is not at revision {head_revision}; run `flask db upgrade`")
    if revision != head_revision:
        abort_startup(f"the database is at revision {revision}, from a newer version of Nipo")


def require_readable_broker(settings: Settings) -> None:
    if message := find_broker_error(settings):
        abort_startup(message)


def find_broker_error(settings: Settings) -> str | None:
    """Return the cause and the remedy when the SQLite broker is unreadable."""
    if settings.redis_url or not settings.broker_path.exists():
        return None
    try:
        with closing(sqlite3.connect(settings.broker_path)) as connection:
            [result] = connection.execute("PRAGMA integrity_check(1)").fetchone()
    except sqlite3.DatabaseError as error:
        result = str(error)
    if result == "ok":
        return None
    return (
        f"{settings.broker_path} cannot be read ({result}). Stop the server, delete that file "
        "and start both again; unsent messages are in the database and are queued again"
    )
