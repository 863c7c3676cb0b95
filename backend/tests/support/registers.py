"""Requests for the tests of roll modes and register slots."""

from types import SimpleNamespace

from tests.support.dates import TODAY
from tests.support.responses import list_items


def patch_roll_mode(client, school, roll_mode, start_date=None, **time_overrides):
    payload = {"roll_mode": roll_mode, "roll_mode_start_date": start_date and str(start_date)}
    if time_overrides:
        payload["register_times"] = {
            "morning_start": "08:00",
            "morning_weekdays": [1, 2, 3, 4, 5],
            "afternoon_start": "14:00",
            "afternoon_weekdays": [1, 2, 3, 4, 5],
        } | time_overrides
    return client.patch(f"/schools/{school.id}", json=payload)


def list_register_slots(client, **query):
    slots = [SimpleNamespace(**item) for item in list_items(client, "/slots", **query)]
    return [slot for slot in slots if slot.register_kind]


def get_register_slot(client, day=TODAY):
    """Return the day's first register."""
    return next(slot for slot in list_register_slots(client) if slot.weekday == day.isoweekday())
