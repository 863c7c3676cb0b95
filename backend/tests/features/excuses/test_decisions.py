from datetime import timedelta

import pytest

from tests.support.dates import NEXT_WEEK, TODAY, TOMORROW, YESTERDAY
from tests.support.excuses import patch_excuse, post_excuse
from tests.support.responses import get_error, list_items


@pytest.fixture
def declined_excuse_id(admin_client, parent_client, pupil):
    return patch_excuse(admin_client, post_excuse(parent_client, pupil), "declined").json["id"]


def list_declined_ids(parent_client):
    [child] = list_items(parent_client, "/me/children")
    return [excuse["id"] for excuse in child["declined_excuses"]]


def list_excused_dates(client, pupil, day=TODAY):
    return client.get(f"/pupils/{pupil.id}/calendar?date={day}").json["excused_dates"]


@pytest.mark.parametrize(
    ("state", "expected"), [("accepted", (409, "excuse_already_decided")), ("declined", None)]
)
def test_stale_decision_is_refused_only_when_it_reverses_another(
    admin_client, declined_excuse_id, state, expected
):
    body = {"state": state, "expected_state": "pending"}

    assert get_error(admin_client.patch(f"/excuses/{declined_excuse_id}", json=body)) == expected


@pytest.mark.parametrize(("age_days", "expected_count"), [(7, 1), (8, 0)])
def test_child_has_a_declined_note_for_seven_days(
    parent_client, declined_excuse_id, clock, age_days, expected_count
):
    clock.now += timedelta(days=age_days)

    assert list_declined_ids(parent_client) == [declined_excuse_id] * expected_count


def test_new_note_for_the_same_date_replaces_the_declined_one(
    parent_client, pupil, declined_excuse_id, clock
):
    clock.now += timedelta(minutes=1)

    post_excuse(parent_client, pupil)

    assert list_declined_ids(parent_client) == []


def test_calendar_has_the_excused_dates_from_today(admin_client, parent_client, pupil):
    post_excuse(admin_client, pupil, YESTERDAY, TOMORROW)

    assert list_excused_dates(parent_client, pupil) == [str(TODAY), str(TOMORROW)]


def test_calendar_has_only_the_weekday_of_an_excused_lesson(admin_client, pupil, slot):
    post_excuse(admin_client, pupil, TOMORROW, NEXT_WEEK, slot)

    assert list_excused_dates(admin_client, pupil, NEXT_WEEK) == [str(NEXT_WEEK)]


def test_calendar_omits_a_pending_note(parent_client, pupil):
    post_excuse(parent_client, pupil, TOMORROW)

    assert list_excused_dates(parent_client, pupil) == []
