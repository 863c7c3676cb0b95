from datetime import timedelta

import pytest

from tests.support.alerts import list_alerts, patch_alert
from tests.support.dates import NOW, TOMORROW
from tests.support.factories import create_alert, create_class, create_pupil, create_pupils
from tests.support.responses import FORBIDDEN, get_error, list_invalid_fields


def patch_alerts(client, school, alerts, **changes):
    alert_ids = [str(alert.id) for alert in alerts]
    return client.patch("/alerts", json={"school_id": school.id, "alert_ids": alert_ids} | changes)


@pytest.mark.parametrize(
    ("state", "expected_risk"), [("acknowledged", "watch"), ("resolved", "none")]
)
def test_only_resolving_clears_the_risk(admin_client, alert, state, expected_risk):
    response = patch_alert(admin_client, alert.id, state=state)

    assert (response.json["state"], response.json["pupil"]["risk"]) == (state, expected_risk)


def test_resolving_one_of_two_alerts_keeps_the_risk(admin_client, pupil, alert):
    create_alert(pupil, kind="low_rate")

    assert patch_alert(admin_client, alert.id, state="resolved").json["pupil"]["risk"] == "watch"


def test_resolving_records_the_admin(admin_client, admin, alert):
    resolved = patch_alert(admin_client, alert.id, state="resolved").json

    assert (resolved["resolved_by"], resolved["resolution_reason"]) == (str(admin.id), "manual")


@pytest.mark.parametrize("state", ["acknowledged", "resolved"])
def test_repeating_a_state_changes_nothing(admin_client, alert, clock, state):
    first_response = patch_alert(admin_client, alert.id, state=state)
    clock.now = NOW + timedelta(hours=1)

    assert patch_alert(admin_client, alert.id, state=state).json == first_response.json


def test_acknowledging_a_resolved_alert_returns_409(admin_client, pupil):
    alert = create_alert(pupil, state="resolved")

    response = patch_alert(admin_client, alert.id, state="acknowledged")

    assert get_error(response) == (409, "alert_resolved")


def test_note_is_stored_with_its_author_action_and_cause(admin_client, alert):
    response = patch_alert(admin_client, alert.id, note=" At market. ", action="call", cause="work")

    [note] = response.json["notes"]
    assert (note["text"], note["author_name"]) == ("At market.", "Abdou Sarr")
    assert (note["action"], note["cause"]) == ("call", "work")


def test_note_needs_no_text(admin_client, alert):
    [note] = patch_alert(admin_client, alert.id, action="home_visit").json["notes"]

    assert (note["text"], note["action"]) == (None, "home_visit")


@pytest.mark.parametrize(
    "changes",
    [
        {"note": " "},
        {"note": "a" * 1001},
        {"state": "open"},
        {"cause": "unknown"},
        {"next_follow_up_date": "26/02/2027"},
    ],
)
def test_invalid_update_returns_422_for_its_field(admin_client, alert, changes):
    response = patch_alert(admin_client, alert.id, **changes)

    assert list_invalid_fields(response) == list(changes)


def test_follow_up_becomes_due_on_its_date(admin_client, alert, clock):
    planned = patch_alert(admin_client, alert.id, next_follow_up_date=str(TOMORROW)).json
    clock.now = NOW + timedelta(days=1)

    assert planned["next_follow_up"] == {"date": str(TOMORROW), "is_due": False}
    assert list_alerts(admin_client)[0]["next_follow_up"] == {"date": str(TOMORROW), "is_due": True}


@pytest.mark.parametrize(
    ("day_count", "expected"), [(0, {"date": str(TOMORROW), "is_due": False}), (1, None)]
)
def test_note_completes_a_follow_up_only_once_it_is_due(
    admin_client, alert, clock, day_count, expected
):
    patch_alert(admin_client, alert.id, next_follow_up_date=str(TOMORROW))
    clock.now = NOW + timedelta(days=day_count)

    assert patch_alert(admin_client, alert.id, action="call").json["next_follow_up"] == expected


def test_resolved_alert_has_no_next_follow_up(admin_client, alert):
    response = patch_alert(
        admin_client, alert.id, next_follow_up_date=str(TOMORROW), state="resolved"
    )

    assert response.json["next_follow_up"] is None


def test_batch_applies_the_update_to_the_listed_alerts_only(admin_client, school, class_group):
    alerts = [create_alert(pupil) for pupil in create_pupils(class_group, 3)]

    patch_alerts(admin_client, school, alerts[:2], state="resolved", note="Bus strike.")

    resolved_alerts = list_alerts(admin_client, state="resolved")
    assert {item["id"] for item in resolved_alerts} == {str(alert.id) for alert in alerts[:2]}
    assert [item["notes"][0]["text"] for item in resolved_alerts] == ["Bus strike."] * 2


def test_batch_with_another_schools_alert_changes_nothing(
    admin_client, school, other_school, alert
):
    other_school_alert = create_alert(create_pupil(create_class(other_school)))

    response = patch_alerts(admin_client, school, [alert, other_school_alert], state="resolved")

    assert (get_error(response), list_alerts(admin_client)[0]["state"]) == (FORBIDDEN, "open")


@pytest.mark.usefixtures("slot")
@pytest.mark.parametrize("role", ["teacher", "official", "parent"])
def test_update_returns_403_for_a_read_only_role(role_client, alert):
    assert get_error(patch_alert(role_client, alert.id, state="resolved")) == FORBIDDEN


@pytest.mark.usefixtures("slot")
@pytest.mark.parametrize("role", ["teacher", "official", "parent"])
def test_batch_returns_403_for_a_read_only_role(role_client, school, alert):
    assert get_error(patch_alerts(role_client, school, [alert], state="resolved")) == FORBIDDEN
