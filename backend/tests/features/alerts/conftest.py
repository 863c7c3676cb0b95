import pytest

from tests.support.factories import create_alert


@pytest.fixture
def alert(pupil):
    return create_alert(pupil)
