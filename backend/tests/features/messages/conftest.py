import pytest

from tests.support.messages import create_sms_parent


@pytest.fixture
def sms_parent(school, pupil):
    return create_sms_parent(school, pupil)
