import sqlite3
from contextlib import closing
from pathlib import Path

import psycopg

RELEASES_DIRECTORY = Path(__file__).with_name("released")


def restore_dump(release_directory, settings):
    if settings.database_url:
        with psycopg.connect(settings.database_url) as connection:
            connection.execute((release_directory / "postgresql.sql").read_bytes())
    else:
        with closing(sqlite3.connect(settings.data_directory / "nipo.sqlite3")) as connection:
            connection.execute("PRAGMA synchronous = OFF")
            connection.executescript((release_directory / "sqlite.sql").read_text("utf-8"))
