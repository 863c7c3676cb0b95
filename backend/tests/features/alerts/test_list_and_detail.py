from datetime import timedelta

import pytest

from tests.support.alerts import list_alerts, patch_alert
from tests.support.dates import NOW, TODAY, TOMORROW
from tests.support.factories import create_alert, create_class, create_pupil, create_pupils
from tests.support.notifications import open_alerts
from tests.support.pupils import patch_pupil


def test_list_pages_newest_first_with_the_total_count(admin_client, class_group):
    alerts = [
        create_alert(pupil, created_at=NOW - timedelta(hours=index))
        for index, pupil in enumerate(create_pupils(class_group, 3))
    ]

    first_page = admin_client.get("/alerts?limit=2").json
    second_page = list_alerts(admin_client, limit=2, cursor=first_page["next_cursor"])

    listed_ids = [item["id"] for item in first_page["items"] + second_page]
    assert (listed_ids, first_page["total_count"]) == ([str(alert.id) for alert in alerts], 3)


@pytest.mark.parametrize(
    ("filters", "expected"),
    [
        ({}, ["acknowledged", "open"]),
        ({"state": "open"}, ["open"]),
        ({"state": "acknowledged"}, ["acknowledged"]),
        ({"state": "resolved"}, ["resolved"]),
        ({"state": "all"}, ["acknowledged", "open", "resolved"]),
    ],
)
def test_list_filters_by_state(admin_client, class_group, filters, expected):
    for state in ("open", "acknowledged", "resolved"):
        create_alert(create_pupil(class_group), state=state)

    assert sorted(item["state"] for item in list_alerts(admin_client, **filters)) == expected


@pytest.mark.usefixtures("alert")
@pytest.mark.parametrize("filter_name", ["pupil_id", "class_id", "gender", "level"])
def test_list_filters_by_pupil_attribute(admin_client, school, filter_name):
    other_class = create_class(school, "3e C", level="3e")
    boy = create_pupil(other_class, gender="M")
    create_alert(boy)
    values = {"pupil_id": boy.id, "class_id": other_class.id, "gender": "M", "level": "3e"}

    page = admin_client.get("/alerts", query_string={filter_name: values[filter_name]}).json

    assert ([item["pupil_id"] for item in page["items"]], page["total_count"]) == ([str(boy.id)], 1)


def test_list_filters_by_risk(admin_client, roll_submitter, class_group, pupil):
    create_alert(create_pupil(class_group))
    roll_submitter.submit_day([pupil], "AAA")

    assert [item["pupil_id"] for item in list_alerts(admin_client, risk="high")] == [str(pupil.id)]


def test_list_filters_by_due_follow_up(admin_client, class_group):
    due_alert, later_alert = (create_alert(create_pupil(class_group)) for _ in range(2))
    patch_alert(admin_client, due_alert.id, next_follow_up_date=str(TODAY))
    patch_alert(admin_client, later_alert.id, next_follow_up_date=str(TOMORROW))

    assert [item["id"] for item in list_alerts(admin_client, due_only=True)] == [str(due_alert.id)]


def test_detail_returns_the_pupils_current_counts(admin_client, roll_submitter, pupil, alert):
    roll_submitter.submit_day([pupil], "AAPA")

    detail = admin_client.get(f"/alerts/{alert.id}").json

    assert (detail["term_rate"], detail["window_absent_count"]) == (25, 3)
    assert (detail["consecutive_absent_day_count"], detail["pupil_age"]) == (0, 12)


def test_detail_returns_the_not_sent_reason(app, admin_client, pupil, parent):
    app.extensions["notifier"] = None
    [alert] = open_alerts(pupil)

    deliveries = admin_client.get(f"/alerts/{alert.id}").json["deliveries"]

    assert [
        (item["recipient_name"], item["state"], item["not_sent_reason"])
        for item in deliveries
        if item["recipient_role"] == "parent"
    ] == [(parent.display_name, "not_sent", "no_notifier")]


@pytest.mark.parametrize(
    ("parent_phone", "expected_names"),
    [
        (None, ["Khady Sow"]),
        ("+221771234567", ["Khady Sow"]),
        ("+221781112233", ["Khady Sow", None]),
    ],
)
@pytest.mark.usefixtures("parent")
def test_detail_lists_each_parent_phone_once(
    admin_client, pupil, alert, parent_phone, expected_names
):
    patch_pupil(admin_client, pupil, parent_phone=parent_phone)

    contacts = admin_client.get(f"/alerts/{alert.id}").json["parent_contacts"]

    assert [contact["name"] for contact in contacts] == expected_names


def test_detail_names_the_admin_who_resolved_it(admin_client, admin, alert):
    patch_alert(admin_client, alert.id, state="resolved")

    assert admin_client.get(f"/alerts/{alert.id}").json["resolved_by_name"] == admin.display_name
