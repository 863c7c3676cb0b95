from datetime import timedelta
from unittest.mock import patch

import pytest

from nipo.features.notifications.staff.services import notify_staff
from nipo.integrations.notifier import NotifierError
from tests.support.accounts import put_push_token
from tests.support.alerts import RollSubmitter
from tests.support.application import open_system_session
from tests.support.cases import post_case
from tests.support.dates import TODAY
from tests.support.excuses import post_excuse
from tests.support.factories import (
    create_case,
    create_class,
    create_pupil,
    create_pupils,
    create_roll,
)
from tests.support.notifications import open_alerts, send_notifications


@pytest.fixture
def admin_push_token(admin_client):
    put_push_token(admin_client)


def send_and_list_bodies(notifier):
    send_notifications()
    return [push.body for push in notifier.push_messages]


@pytest.mark.usefixtures("admin_push_token")
@pytest.mark.parametrize(
    ("minute_count", "expected"),
    [(29, []), (30, ["1 new case to follow up. 3 pupils have a new alert."])],
)
def test_next_push_is_a_summary_after_thirty_minutes(
    roll_submitter, class_group, pupil, notifier, clock, minute_count, expected
):
    roll_submitter.submit_day([pupil], "AAA")
    send_notifications()
    roll_submitter.submit_day(create_pupils(class_group, 2), "AAA")
    send_notifications()
    roll_submitter.submit_days(create_pupils(class_group, 1), ["AAA"] * 5)

    clock.now += timedelta(minutes=minute_count)

    assert send_and_list_bodies(notifier) == ["Fatou missed lessons on 25 February.", *expected]


@pytest.mark.usefixtures("admin_push_token")
def test_one_push_is_sent_when_the_gateway_recovers(roll_submitter, class_group, notifier, clock):
    with patch.object(notifier, "send_push", side_effect=NotifierError):
        for pupil in create_pupils(class_group, 3):
            roll_submitter.submit_day([pupil], "AAA")
            send_notifications()
            clock.now += timedelta(hours=1)

    assert len(send_and_list_bodies(notifier)) == 1


@pytest.mark.usefixtures("admin_push_token")
def test_summary_of_a_corrected_alert_is_not_sent(roll_submitter, pupil, notifier):
    roll_submitter.submit_day([pupil], "AAA")

    roll_submitter.submit_day([pupil], "P")

    assert send_and_list_bodies(notifier) == []


@pytest.mark.usefixtures("admin_push_token")
def test_push_reports_that_no_absence_is_unexcused(admin_client, roll_submitter, pupil, notifier):
    post_excuse(admin_client, pupil)

    roll_submitter.submit_day([pupil], "P" * 7 + "AAA")

    assert send_and_list_bodies(notifier) == [
        "Fatou has low attendance, with no recent unexcused absence."
    ]


def test_supervisor_is_notified_about_their_own_classes_only(
    admin_client, supervisor_client, roll_submitter, school, class_group, teacher, pupil, notifier
):
    put_push_token(supervisor_client)
    other_class = create_class(school, "6e B")

    roll_submitter.submit_day([pupil], "AAA")
    RollSubmitter(admin_client, other_class, teacher).submit_day(
        create_pupils(other_class, 1), "AAA"
    )

    assert send_and_list_bodies(notifier) == ["Fatou missed lessons on 25 February."]


@pytest.mark.parametrize(("archived", "expected_count"), [(False, 1), (True, 0)])
def test_supervisor_is_notified_unless_the_class_is_archived(
    admin_client, supervisor_client, slot, pupil, notifier, archived, expected_count
):
    put_push_token(supervisor_client)
    create_roll(slot, TODAY, absent=[pupil])
    admin_client.patch(f"/classes/{slot.class_id}", json={"archived": archived})

    open_alerts(pupil)

    assert len(send_and_list_bodies(notifier)) == expected_count


@pytest.mark.usefixtures("slot")
@pytest.mark.parametrize("role", ["admin", "supervisor"])
def test_concern_that_opens_a_case_counts_as_the_case(role_client, teacher_client, pupil, notifier):
    put_push_token(role_client)

    post_case(teacher_client, pupil, note="Tired")

    assert send_and_list_bodies(notifier) == ["1 new case to follow up."]


@pytest.mark.usefixtures("slot")
@pytest.mark.parametrize(
    ("role", "expected"), [("admin", ["A concern was reported for 1 pupil."]), ("supervisor", [])]
)
def test_concern_that_joins_a_case_is_pushed_to_admins_only(
    role_client, teacher_client, pupil, notifier, clock, expected
):
    put_push_token(role_client)
    create_case(pupil)
    clock.now += timedelta(minutes=1)

    post_case(teacher_client, pupil, note="Tired")

    assert send_and_list_bodies(notifier) == expected


@pytest.mark.usefixtures("admin_push_token")
def test_summary_counts_an_earlier_case_that_commits_last(school, class_group, notifier, clock):
    for created_at in (clock.now, clock.now - timedelta(seconds=1)):
        with open_system_session():
            case = create_case(create_pupil(class_group), trigger="absence", created_at=created_at)
            notify_staff(school.id, cases=[case])

    assert send_and_list_bodies(notifier) == ["2 new cases to follow up."]
