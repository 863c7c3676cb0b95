"""The compact rolls that the app stores for offline use."""

from datetime import time, timedelta

import pytest

from tests.support.dates import LAST_WEEK, TODAY, TWO_WEEKS_AGO
from tests.support.factories import (
    create_member,
    create_pupils,
    create_roll,
    create_slot,
)
from tests.support.responses import list_items
from tests.support.rolls import submit_roll


def get_recent_rolls(client, school, **filters):
    return client.get("/rolls/recent", query_string={"school_id": school.id, **filters}).json


def test_recent_roll_lists_absent_and_late_pupils_only(teacher_client, school, slot, class_group):
    pupils = create_pupils(class_group, 3)
    create_roll(slot, TODAY, absent=pupils[:1], late=pupils[1:2])

    [roll] = get_recent_rolls(teacher_client, school)["items"]

    assert roll["absent_pupil_ids"] == [str(pupils[0].id)]
    assert roll["late_pupil_ids"] == [str(pupils[1].id)]


def test_recent_rolls_hold_a_week_of_own_lessons_and_other_teachers_lessons_of_today(
    teacher_client, school, slot, class_group, pupil
):
    other_slot = create_slot(class_group, create_member(school, "teacher"), start=time(7))
    for roll_date in (TWO_WEEKS_AGO, LAST_WEEK, TODAY):
        create_roll(slot, roll_date)
        create_roll(other_slot, roll_date)

    rolls = get_recent_rolls(teacher_client, school)["items"]

    assert [(roll["date"], roll["start"]) for roll in rolls] == [
        (LAST_WEEK.isoformat(), "08:00"),
        (TODAY.isoformat(), "07:00"),
        (TODAY.isoformat(), "08:00"),
    ]


def test_recent_rolls_are_incremental_within_a_day(teacher_client, clock, school, slot, pupil):
    submit_roll(teacher_client, slot, [pupil])
    clock.now += timedelta(hours=1)
    synced_at = get_recent_rolls(teacher_client, school)["synced_at"]
    submit_roll(teacher_client, slot, [pupil], LAST_WEEK)

    page = get_recent_rolls(teacher_client, school, synced_at=synced_at)

    assert page["is_incremental"]
    assert [roll["date"] for roll in page["items"]] == [LAST_WEEK.isoformat()]


@pytest.mark.parametrize("synced_at", ["2027-02-24T23:59:00Z", "0001-01-01T00:00:00+14:00"])
def test_first_recent_rolls_of_a_day_are_complete(teacher_client, school, slot, pupil, synced_at):
    create_roll(slot, LAST_WEEK)

    page = get_recent_rolls(teacher_client, school, synced_at=synced_at)

    assert (page["is_incremental"], len(page["items"])) == (False, 1)


def test_class_rolls_start_with_the_last_earlier_roll(
    teacher_client, teacher, slot, class_group, pupil
):
    later_slot = create_slot(class_group, teacher, start=time(9), end=time(10))
    create_roll(slot, LAST_WEEK)
    create_roll(later_slot, LAST_WEEK)
    create_roll(slot, TODAY)

    rolls = list_items(teacher_client, f"/classes/{class_group.id}/rolls?date={TODAY}")

    assert [(roll["date"], roll["start"]) for roll in rolls] == [
        (LAST_WEEK.isoformat(), "09:00"),
        (TODAY.isoformat(), "08:00"),
    ]


def test_upload_returns_the_saved_absent_and_late_pupils(teacher_client, slot, class_group):
    absent_pupil, late_pupil = create_pupils(class_group, 2)
    submit_roll(teacher_client, slot, [absent_pupil], absent=[absent_pupil])

    roll = submit_roll(teacher_client, slot, [late_pupil], late=[late_pupil]).json["roll"]

    assert (roll["absent_pupil_ids"], roll["late_pupil_ids"]) == (
        [str(absent_pupil.id)],
        [str(late_pupil.id)],
    )
