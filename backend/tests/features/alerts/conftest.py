import pytest

from tests.support.alerts import RollSubmitter
from tests.support.factories import create_alert


@pytest.fixture
def roll_submitter(admin_client, class_group, teacher):
    return RollSubmitter(admin_client, class_group, teacher)


@pytest.fixture
def alert(pupil):
    return create_alert(pupil)
