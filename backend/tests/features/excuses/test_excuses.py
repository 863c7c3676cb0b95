from datetime import time, timedelta

import pytest

from nipo.models import Alert, AttendanceDay, Pupil
from tests.support.dates import LAST_WEEK, TODAY, TWO_WEEKS_AGO, YESTERDAY
from tests.support.excuses import list_absences, patch_excuse, post_excuse
from tests.support.factories import create_alert, create_class, create_roll, create_slot, list_rows
from tests.support.pupils import move_pupil
from tests.support.responses import VALIDATION_FAILED, get_error, list_items


@pytest.fixture
def missed_slots(class_group, teacher, pupil):
    """Three lessons from which pupil is absent today."""
    slots = [
        create_slot(class_group, teacher, start=time(hour), end=time(hour + 1))
        for hour in (7, 8, 9)
    ]
    for slot in slots:
        create_roll(slot, TODAY, absent=[pupil])
    return slots


def list_excused_flags(client, pupil):
    return [absence["excused"] for absence in list_absences(client, pupil)]


def test_admin_excuses_one_lesson(admin_client, pupil, missed_slots):
    response = post_excuse(admin_client, pupil, slot=missed_slots[1])

    assert (response.status_code, response.json["state"]) == (201, "accepted")
    assert list_excused_flags(admin_client, pupil) == [False, True, False]


def test_admin_excuses_a_day(admin_client, pupil, missed_slots):
    post_excuse(admin_client, pupil)

    assert list_excused_flags(admin_client, pupil) == [True, True, True]
    assert [day.unexcused_count for day in list_rows(AttendanceDay)] == [0]


def test_admin_excuses_a_range_with_inclusive_bounds(admin_client, pupil, slot):
    for roll_date in (TWO_WEEKS_AGO, LAST_WEEK, TODAY):
        create_roll(slot, roll_date, absent=[pupil])

    post_excuse(admin_client, pupil, TWO_WEEKS_AGO, LAST_WEEK)

    assert list_excused_flags(admin_client, pupil) == [False, True, True]


def test_excused_absence_still_lowers_the_rate(admin_client, pupil, slot):
    create_roll(slot, LAST_WEEK)
    create_roll(slot, TODAY, absent=[pupil])

    post_excuse(admin_client, pupil)

    assert list_rows(Pupil)[0].attendance_rate == 50


def test_parent_note_excuses_nothing_while_pending(parent_client, pupil, missed_slots):
    response = post_excuse(parent_client, pupil, note="She has a fever.")

    assert (response.status_code, response.json["state"]) == (201, "pending")
    assert list_excused_flags(parent_client, pupil) == [False, False, False]


@pytest.mark.parametrize(("state", "expected_flag"), [("accepted", True), ("declined", False)])
def test_admin_decides_a_parent_note(
    admin_client, parent_client, pupil, missed_slots, state, expected_flag
):
    response = patch_excuse(admin_client, post_excuse(parent_client, pupil), state)

    assert response.json["state"] == state
    assert list_excused_flags(parent_client, pupil) == [expected_flag] * 3


def test_undoing_one_of_two_overlapping_excuses_keeps_the_other(admin_client, pupil, missed_slots):
    day_excuse = post_excuse(admin_client, pupil)
    post_excuse(admin_client, pupil, slot=missed_slots[2])

    patch_excuse(admin_client, day_excuse, "declined")

    assert list_excused_flags(admin_client, pupil) == [True, False, False]


def test_excuse_resolves_the_alert_whose_cause_it_removes(admin_client, pupil, missed_slots):
    create_alert(pupil)

    post_excuse(admin_client, pupil, slot=missed_slots[0])

    assert [alert.resolution_reason for alert in list_rows(Alert)] == ["corrected"]
    assert list_rows(Pupil)[0].risk == "none"


def test_excuse_resolves_an_acknowledged_alert(admin_client, pupil, missed_slots):
    create_alert(pupil, state="acknowledged")

    post_excuse(admin_client, pupil)

    assert [alert.state for alert in list_rows(Alert)] == ["resolved"]


def test_undoing_an_excuse_opens_a_new_alert(admin_client, pupil, missed_slots):
    create_alert(pupil)
    excuse = post_excuse(admin_client, pupil)

    patch_excuse(admin_client, excuse, "declined")

    assert sorted(alert.state for alert in list_rows(Alert)) == ["open", "resolved"]


def test_declining_a_pending_note_does_not_reopen_a_resolved_alert(
    admin_client, parent_client, pupil, missed_slots
):
    create_alert(pupil, state="resolved")

    patch_excuse(admin_client, post_excuse(parent_client, pupil), "declined")

    assert [alert.state for alert in list_rows(Alert)] == ["resolved"]


def test_parent_explains_a_lesson_of_the_former_class(
    admin_client, parent_client, school, pupil, slot
):
    move_pupil(admin_client, pupil, create_class(school, "6e B"))

    response = post_excuse(parent_client, pupil, LAST_WEEK, slot=slot)

    assert (response.json["slot_subject"], response.json["slot_start"]) == ("Mathematics", "08:00")


@pytest.mark.parametrize(
    ("note", "expected_error"),
    [
        ("é" * 300, None),
        ("e\u0301" * 300, None),
        ("a" * 301, VALIDATION_FAILED),
        ("a\x00b", VALIDATION_FAILED),
    ],
    ids=["maximum length", "decomposed accents", "too long", "control character"],
)
def test_create_excuse_validates_the_note(parent_client, pupil, note, expected_error):
    assert get_error(post_excuse(parent_client, pupil, note=note)) == expected_error


def test_create_excuse_stores_a_blank_note_as_null(admin_client, pupil):
    assert post_excuse(admin_client, pupil, note="  ").json["note"] is None


def test_create_excuse_returns_422_for_reversed_dates(admin_client, pupil):
    response = post_excuse(admin_client, pupil, TODAY, LAST_WEEK)

    assert get_error(response) == (422, "excuse_dates_reversed")
    assert response.json["fields"] == {"end_date": "excuse_dates_reversed"}


def test_create_excuse_returns_422_for_a_slot_of_another_weekday(admin_client, pupil, slot):
    response = post_excuse(admin_client, pupil, YESTERDAY, slot=slot)

    assert get_error(response) == (422, "excuse_lesson_not_in_range")
    assert response.json["fields"] == {"slot_id": "excuse_lesson_not_in_range"}


def test_update_excuse_returns_422_for_the_pending_state(admin_client, pupil):
    response = patch_excuse(admin_client, post_excuse(admin_client, pupil), "pending")

    assert get_error(response) == VALIDATION_FAILED


@pytest.mark.parametrize(
    ("query_string", "expected_authors"),
    [
        ("", ["Khady Sow", "Abdou Sarr"]),
        ("state=pending", ["Khady Sow"]),
        ("decided=true", ["Abdou Sarr"]),
    ],
)
def test_list_excuses_filters_and_puts_the_newest_first(
    admin_client, parent_client, pupil, clock, query_string, expected_authors
):
    post_excuse(admin_client, pupil)
    clock.now += timedelta(minutes=1)
    post_excuse(parent_client, pupil)

    excuses = list_items(admin_client, f"/excuses?{query_string}")

    assert [excuse["author_name"] for excuse in excuses] == expected_authors
