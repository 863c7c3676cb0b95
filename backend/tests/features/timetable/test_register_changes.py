"""A register's excuses and cancellations move to its successor when its time changes."""

import pytest

from tests.support.dates import NEXT_WEEK, NOW, TODAY, TOMORROW, YESTERDAY
from tests.support.registers import get_register_slot, patch_roll_mode
from tests.support.responses import list_items, list_values, read_json
from tests.support.rolls import cancel_lesson, submit_roll


@pytest.fixture
def register(admin_client, school, pupil):
    patch_roll_mode(admin_client, school, "daily", YESTERDAY, morning_start="08:00")
    return get_register_slot(admin_client)


def test_excuse_covers_the_register_at_its_new_time(admin_client, clock, school, pupil, register):
    dates = {"start_date": str(NEXT_WEEK), "end_date": str(NEXT_WEEK)}
    admin_client.post("/excuses", json={"pupil_id": pupil.id, "slot_id": register.id, **dates})
    patch_roll_mode(admin_client, school, "daily", TOMORROW, morning_start="09:00")
    clock.now = NOW + (NEXT_WEEK - TODAY)

    submit_roll(admin_client, get_register_slot(admin_client), [pupil], NEXT_WEEK, absent=[pupil])

    [roll] = list_items(admin_client, "/rolls")
    assert roll["records"][0]["excused"] is True


@pytest.mark.parametrize("start_times", [["09:00"], ["09:00", "08:00"]])
def test_cancellation_follows_the_current_register(admin_client, school, register, start_times):
    read_json(cancel_lesson(admin_client, register, NEXT_WEEK))

    for start_time in start_times:
        patch_roll_mode(admin_client, school, "daily", TOMORROW, morning_start=start_time)

    slot_ids = list_values(admin_client, "/lesson-cancellations", "slot_id")
    assert slot_ids == [get_register_slot(admin_client).id]
