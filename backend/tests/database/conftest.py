import pytest

from nipo.models import ServerTimestamp
from tests.support.dates import NOW
from tests.support.factories import insert_row
from tests.support.populated_school import create_populated_school
from tests.support.snapshots import create_snapshot


def create_populated_schools():
    insert_row(ServerTimestamp(event="user_write", occurred_at=NOW))
    return [create_populated_school() for _ in range(2)]


@pytest.fixture(scope="session")
def populated_snapshot(migrated_app):
    return create_snapshot(migrated_app, create_populated_schools)


@pytest.fixture
def populated_school(app, populated_snapshot):
    """One of two identical schools."""
    return populated_snapshot.restore()[-1]
