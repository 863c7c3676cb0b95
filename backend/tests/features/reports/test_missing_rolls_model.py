"""Random timetable changes, compared with a day-by-day record of the lessons that took place."""

from datetime import UTC, datetime, time, timedelta
from random import Random
from uuid import uuid4

import pytest

from tests.support.dates import TERM_END, TODAY
from tests.support.factories import create_closure
from tests.support.responses import get_error, list_items
from tests.support.timetable import list_missing_dates, post_slot

CLOSED_DATE = TODAY + timedelta(days=12)


def change_timetable(client, class_group, teacher, random):
    """Create, edit or delete a random slot. The server refuses some changes as overlaps."""
    slots = list_items(client, "/slots")
    hour = random.randint(10, 13)
    weekday = {"weekday": random.randint(1, 6)}
    times = {"start": f"{hour}:00", "end": f"{hour + 1}:00"}
    operation = random.choice(["create", "create", "edit", "edit", "delete"]) if slots else "create"
    if operation == "create":
        return post_slot(client, class_group, teacher, **weekday, **times)
    path = f"/slots/{random.choice(slots)['id']}"
    if operation == "edit":
        return client.patch(path, json=random.choice([weekday, times]))
    return client.delete(path)


def has_lesson(slot, day):
    iso_date = str(day)
    is_valid = (slot["valid_from"] or iso_date) <= iso_date <= (slot["valid_until"] or iso_date)
    is_cancelled = day == CLOSED_DATE or iso_date == slot["cancelled_date"]
    return (
        slot["weekday"] == day.isoweekday()
        and is_valid
        and slot["created_date"] <= iso_date
        and not is_cancelled
    )


@pytest.mark.parametrize("seed", range(3))
def test_missing_rolls_are_the_lessons_that_took_place_without_one(
    admin_client, clock, school, class_group, teacher, pupil, seed
):
    random = Random(seed)
    create_closure(school, CLOSED_DATE, CLOSED_DATE)
    records = [{"pupil_id": pupil.id, "status": "present"}]
    expected_dates = []

    for day_offset in range((TERM_END - TODAY).days):
        day = TODAY + timedelta(days=day_offset)
        clock.now = datetime.combine(day, time(7), UTC)
        for _ in range(2):
            response = change_timetable(admin_client, class_group, teacher, random)
            assert get_error(response) in (None, (422, "slot_overlap"))

        clock.now = datetime.combine(day, time(18), UTC)
        for slot in list_items(admin_client, "/slots?include_recently_ended=true"):
            if not has_lesson(slot, day):
                continue
            if random.random() < 0.5:
                expected_dates.insert(0, str(day))
            else:
                roll = {"client_id": uuid4(), "slot_id": slot["id"], "date": str(day)}
                admin_client.put("/rolls", json=roll | {"records": records})

        assert list_missing_dates(admin_client) == expected_dates
