from uuid import uuid4

import pytest

from tests.support.alerts import patch_alert
from tests.support.cases import (
    get_timeline,
    list_notes,
    patch_case,
    plan_step,
    post_case,
    post_note,
)
from tests.support.dates import NEXT_WEEK, TODAY, TOMORROW
from tests.support.factories import create_alert, create_case
from tests.support.responses import FORBIDDEN, get_error, list_invalid_fields


def get_next_date(client, pupil):
    step = get_timeline(client, pupil)["next_step"]
    return step and step["date"]


def test_supervisor_reads_an_admins_note_with_its_author(admin_client, supervisor_client, pupil):
    post_note(admin_client, pupil, text="Fees are spread over the term", cause="fees")

    [note] = list_notes(supervisor_client, pupil)

    assert (note["text"], note["author_name"]) == ("Fees are spread over the term", "Abdou Sarr")


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"is_confidential": True}, "text"),
        ({"text": "x" * 1001}, "text"),
        ({"text": "Called", "next_action": "call"}, "next_follow_up_date"),
    ],
)
def test_invalid_note_returns_422(admin_client, pupil, fields, invalid_field):
    assert list_invalid_fields(post_note(admin_client, pupil, **fields)) == [invalid_field]


def test_new_step_replaces_another_members_step(admin_client, supervisor_client, pupil):
    plan_step(admin_client, pupil, TOMORROW)

    plan_step(supervisor_client, pupil, NEXT_WEEK, next_action="home_visit")

    expected = {"date": str(NEXT_WEEK), "action": "home_visit", "is_due": False}
    assert get_timeline(admin_client, pupil)["next_step"] == expected


@pytest.mark.parametrize(("planned_date", "expected"), [(TODAY, None), (TOMORROW, str(TOMORROW))])
def test_note_completes_only_a_due_step(admin_client, pupil, planned_date, expected):
    plan_step(admin_client, pupil, planned_date)

    post_note(admin_client, pupil, action="call")

    assert get_next_date(admin_client, pupil) == expected


@pytest.mark.usefixtures("slot")
def test_concern_completes_no_step(admin_client, teacher_client, pupil):
    plan_step(admin_client, pupil, TODAY)

    post_case(teacher_client, pupil, note="Tired")

    assert get_next_date(admin_client, pupil) == str(TODAY)


def test_supervisors_note_keeps_a_confidential_step(admin_client, supervisor_client, pupil):
    plan_step(admin_client, pupil, TODAY, is_confidential=True)

    plan_step(supervisor_client, pupil, NEXT_WEEK)

    assert get_next_date(admin_client, pupil) == str(TODAY)


def test_confidential_step_keeps_the_supervisors_step(admin_client, supervisor_client, pupil):
    plan_step(supervisor_client, pupil, TOMORROW)

    plan_step(admin_client, pupil, NEXT_WEEK, is_confidential=True)

    assert get_next_date(supervisor_client, pupil) == str(TOMORROW)


def test_next_step_remains_after_its_alert_is_resolved(admin_client, pupil):
    alert = create_alert(pupil)

    patch_alert(admin_client, alert.id, next_follow_up_date=str(TOMORROW), state="resolved")

    assert get_next_date(admin_client, pupil) == str(TOMORROW)


def test_repeated_alert_update_adds_one_note(admin_client, pupil):
    alert, client_id = create_alert(pupil), uuid4()

    for _ in range(2):
        patch_alert(admin_client, alert.id, action="call", client_id=client_id)

    assert len(list_notes(admin_client, pupil)) == 1


@pytest.mark.parametrize("role", ["admin", "supervisor"])
def test_admin_or_author_deletes_a_note_with_its_step(role_client, supervisor_client, pupil):
    note = plan_step(supervisor_client, pupil, TOMORROW)

    role_client.delete(f"/notes/{note['id']}")

    assert (list_notes(role_client, pupil), get_next_date(role_client, pupil)) == ([], None)


def test_deleting_a_note_restores_the_step_that_it_replaced(admin_client, supervisor_client, pupil):
    plan_step(admin_client, pupil, TOMORROW)
    note = plan_step(supervisor_client, pupil, NEXT_WEEK)

    supervisor_client.delete(f"/notes/{note['id']}")

    assert get_next_date(admin_client, pupil) == str(TOMORROW)


def test_deleting_a_note_restores_no_step_of_a_closed_case(admin_client, pupil):
    plan_step(admin_client, pupil, TOMORROW)
    patch_case(admin_client, create_case(pupil).id, state="closed")
    note = plan_step(admin_client, pupil, NEXT_WEEK)

    admin_client.delete(f"/notes/{note['id']}")

    assert get_next_date(admin_client, pupil) is None


def test_supervisor_cannot_delete_another_members_note(admin_client, supervisor_client, pupil):
    note = post_note(admin_client, pupil, action="call").json

    assert get_error(supervisor_client.delete(f"/notes/{note['id']}")) == FORBIDDEN
