from datetime import timedelta

import pytest

from nipo.models import Notification
from tests.support.cases import get_timeline, post_leave, post_note
from tests.support.dates import MONDAY, NOW, TODAY, TOMORROW, TUESDAY, YESTERDAY
from tests.support.factories import create_alert, insert_row
from tests.support.pupils import reenroll_pupil


def list_event_kinds(client, pupil):
    return [event["kind"] for event in get_timeline(client, pupil)["events"]]


@pytest.mark.parametrize("role", ["admin", "supervisor"])
def test_timeline_lists_every_event_newest_first(
    role_client, admin_client, clock, class_group, parent, pupil
):
    create_alert(pupil)
    recipient = {"school_id": pupil.school_id, "recipient_member_id": parent.id}
    insert_row(Notification(**recipient, pupil_id=pupil.id, created_at=NOW, next_attempt_at=NOW))
    clock.now = NOW + timedelta(hours=1)
    post_leave(admin_client, pupil, date=str(TODAY))
    post_note(admin_client, pupil, action="call")
    clock.now = NOW + timedelta(days=1)
    reenroll_pupil(admin_client, pupil, class_group, TOMORROW)

    assert list_event_kinds(role_client, pupil) == [
        "case_closed",
        "return",
        "note",
        "case_opened",
        "alert",
        "notification",
        "alert",
        "withdrawal",
    ]


def test_note_on_both_alerts_appears_once(admin_client, school, pupil):
    alert_ids = [create_alert(pupil, kind=kind).id for kind in ("repeated_absence", "low_rate")]
    payload = {"school_id": school.id, "alert_ids": alert_ids, "action": "call"}

    admin_client.patch("/alerts", json=payload)

    assert list_event_kinds(admin_client, pupil) == ["note", "alert", "alert"]


def test_timeline_compares_attendance_around_the_last_action(
    admin_client, clock, roll_submitter, pupil
):
    clock.now = NOW - timedelta(days=2)
    post_note(admin_client, pupil, action="home_visit")
    clock.now = NOW
    for day, statuses in ((MONDAY, "AP"), (TUESDAY, "AA"), (YESTERDAY, "AP"), (TODAY, "PP")):
        roll_submitter.submit_day([pupil], statuses, day)

    assert get_timeline(admin_client, pupil)["last_action"] == {
        "date": str(TUESDAY),
        "action": "home_visit",
        "rate_before": 25.0,
        "rate_since": 75.0,
    }


@pytest.mark.parametrize(
    "kinds", [("low_rate", "repeated_absence"), ("repeated_absence", "low_rate")]
)
def test_simultaneous_alerts_are_ordered_by_kind(admin_client, pupil, kinds):
    for kind in kinds:
        create_alert(pupil, kind=kind)

    events = get_timeline(admin_client, pupil)["events"]

    assert [event["alert_kind"] for event in events] == ["low_rate", "repeated_absence"]
