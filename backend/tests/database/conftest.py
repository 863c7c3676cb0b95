import pytest

from nipo.models import ServerTimestamp
from tests.database.populated_school import create_populated_school
from tests.support.dates import NOW
from tests.support.factories import insert_row


@pytest.fixture
def populated_school(app):
    """One of two identical schools."""
    insert_row(ServerTimestamp(event="user_write", occurred_at=NOW))
    create_populated_school()
    return create_populated_school()
