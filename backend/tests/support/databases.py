"""Which database the tests run on: PostgreSQL when TEST_DATABASE_URL is set, else SQLite."""

import os

import pytest

POSTGRESQL_URL = os.environ.get("TEST_DATABASE_URL")

sqlite_only = pytest.mark.skipif(bool(POSTGRESQL_URL), reason="SQLite only")
postgresql_only = pytest.mark.skipif(not POSTGRESQL_URL, reason="TEST_DATABASE_URL is not set")
