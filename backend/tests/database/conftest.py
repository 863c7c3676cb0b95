import pytest

from tests.database.populated_school import create_populated_school


@pytest.fixture
def populated_school(app):
    """One of two identical schools."""
    create_populated_school()
    return create_populated_school()
