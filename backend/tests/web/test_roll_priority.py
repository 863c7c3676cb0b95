from unittest.mock import Mock

import pytest

from nipo.features.rolls import services as roll_services
from nipo.integrations import roll_priority
from nipo.integrations.roll_priority import roll_tracker
from tests.support.dates import TODAY
from tests.support.factories import create_roll
from tests.support.rolls import submit_roll


@pytest.fixture
def wait_for_rolls(monkeypatch):
    mock = Mock()
    monkeypatch.setattr(roll_tracker, "wait_for_rolls", mock)
    return mock


def test_wait_times_out_only_while_a_roll_is_being_saved(monkeypatch, teacher_client, slot, pupil):
    results = []
    save_roll = roll_services.submit_roll

    def wait_and_save_roll(*arguments):
        results.append(roll_tracker.wait_for_rolls(0))
        return save_roll(*arguments)

    monkeypatch.setattr(roll_services, "submit_roll", wait_and_save_roll)

    submit_roll(teacher_client, slot, [pupil])

    assert [*results, roll_tracker.wait_for_rolls(0)] == [False, True]


def test_failed_roll_delays_nothing():
    with pytest.raises(LookupError), roll_tracker.track_roll():
        raise LookupError

    assert roll_tracker.wait_for_rolls(0)


@pytest.mark.parametrize(
    ("path", "is_delayed"),
    [
        ("/analysis/schools", True),
        ("/analysis/missing-rolls", True),
        ("/exports/schools", True),
        ("/dashboard", False),
    ],
)
def test_only_bulk_requests_wait_for_rolls(admin_client, wait_for_rolls, path, is_delayed):
    admin_client.get(path).close()

    assert wait_for_rolls.called == is_delayed


def test_export_waits_again_after_a_time_slice(
    monkeypatch, admin_client, wait_for_rolls, slot, pupil
):
    create_roll(slot, TODAY)
    monkeypatch.setattr(roll_priority, "TIME_SLICE_SECONDS", 0)

    admin_client.get("/exports/attendance").get_data()

    wait_for_rolls.assert_called_with(roll_priority.MAX_PAUSE_SECONDS)
