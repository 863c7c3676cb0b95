from uuid import uuid4

import pytest

from tests.support.alerts import list_alerts, patch_alert
from tests.support.factories import (
    create_alert,
    create_class,
    create_member,
    create_parent_link,
    create_pupil,
)
from tests.support.responses import FORBIDDEN, get_error

NOTE_TEXT = "Her family plans a wedding."
ADMIN_FIELDS = (
    "notes",
    "next_follow_up",
    "resolved_by",
    "resolved_by_name",
    "deliveries",
    "parent_contacts",
)


@pytest.fixture
def annotated_alert(admin_client, roll_submitter, pupil, alert):
    roll_submitter.submit_day([pupil], "AAA")
    patch_alert(
        admin_client,
        alert.id,
        note=NOTE_TEXT,
        action="home_visit",
        cause="pregnancy_or_marriage",
        next_follow_up_date="2027-03-09",
    )
    return alert


@pytest.mark.parametrize("state", ["acknowledged", "resolved"])
@pytest.mark.parametrize("role", ["teacher", "official", "parent"])
def test_detail_hides_the_follow_up_from_other_roles(
    role_client, admin_client, annotated_alert, state
):
    patch_alert(admin_client, annotated_alert.id, state=state)

    detail = role_client.get(f"/alerts/{annotated_alert.id}").json

    assert {field: detail[field] for field in ADMIN_FIELDS} == dict.fromkeys(ADMIN_FIELDS)


@pytest.mark.usefixtures("slot")
@pytest.mark.parametrize(
    ("role", "expected_risk", "expected_age"),
    [("teacher", "watch", None), ("official", "watch", None), ("parent", None, 12)],
)
def test_detail_shows_risk_to_staff_and_age_to_parents(
    role_client, alert, expected_risk, expected_age
):
    detail = role_client.get(f"/alerts/{alert.id}").json

    assert (detail["pupil"]["risk"], detail["pupil_age"]) == (expected_risk, expected_age)


@pytest.mark.usefixtures("slot")
@pytest.mark.parametrize("role", ["teacher", "parent"])
def test_list_and_its_count_omit_pupils_outside_the_roles_scope(role_client, school, alert):
    create_alert(create_pupil(create_class(school, "3e C")))

    page = role_client.get("/alerts").json

    assert ([item["id"] for item in page["items"]], page["total_count"]) == ([str(alert.id)], 1)


@pytest.mark.usefixtures("alert")
def test_parent_cannot_infer_the_risk_from_its_filter(parent_client):
    assert list_alerts(parent_client, risk="watch") == []


def test_parent_cannot_filter_by_due_follow_up(parent_client):
    assert get_error(parent_client.get("/alerts?due_only=true")) == FORBIDDEN


@pytest.mark.usefixtures("alert")
def test_teacher_does_not_see_the_risk_of_their_own_child(teacher_client, teacher, school, pupil):
    create_parent_link(create_member(school, "parent", user_id=teacher.user_id), pupil)

    assert [item["pupil"]["risk"] for item in list_alerts(teacher_client)] == [None]


@pytest.mark.usefixtures("slot")
def test_teacher_can_list_their_own_childs_alerts_only(
    teacher_client, teacher, school, class_group, pupil, alert
):
    create_parent_link(create_member(school, "parent", user_id=teacher.user_id), pupil)
    create_alert(create_pupil(class_group))

    items = list_alerts(teacher_client, children_only=True)

    assert [item["id"] for item in items] == [str(alert.id)]


@pytest.mark.parametrize("path", ["/alerts/{alert.id}", "/alerts?pupil_id={alert.pupil_id}"])
def test_parent_gets_403_for_a_classmates_alert(parent_client, class_group, path):
    alert = create_alert(create_pupil(class_group))

    assert get_error(parent_client.get(path.format(alert=alert))) == FORBIDDEN


def test_missing_alert_returns_403(admin_client):
    assert get_error(admin_client.get(f"/alerts/{uuid4()}")) == FORBIDDEN
