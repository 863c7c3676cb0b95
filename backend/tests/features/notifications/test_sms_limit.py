from datetime import timedelta

import pytest

from nipo.features.notifications.sms.rules import calculate_default_sms_limit
from tests.support.commands import run_command
from tests.support.factories import create_member, create_parent_link, create_pupil
from tests.support.notifications import get_notification, send_notifications


@pytest.fixture
def send_sms(school, class_group, roll_submitter):
    """A function that alerts a new pupil's parent, and returns the notification."""

    def alert_new_pupil(first_name="Awa"):
        pupil = create_pupil(class_group, first_name)
        parent = create_member(school, "parent", user_id=None, phone="+221775550001")
        create_parent_link(parent, pupil)
        roll_submitter.submit_day([pupil], "AAA")
        send_notifications()
        return get_notification(parent)

    run_command("schools", "set-sms-limit", school.id, 1)
    return alert_new_pupil


@pytest.mark.parametrize(("pupil_count", "expected_limit"), [(0, 200), (40, 200), (41, 205)])
def test_default_limit_is_five_segments_per_pupil(pupil_count, expected_limit):
    assert calculate_default_sms_limit(pupil_count) == expected_limit


def test_sms_over_the_limit_is_not_sent(send_sms):
    assert [send_sms().not_sent_reason for _ in range(2)] == [None, "sms_limit_reached"]


def test_limit_counts_segments(send_sms):
    assert send_sms("فاطمة").not_sent_reason == "sms_limit_reached"


def test_usage_restarts_each_month(send_sms, clock):
    send_sms()
    clock.now += timedelta(days=4)

    assert send_sms().state == "sent"


def test_deleting_a_pupil_does_not_lower_the_usage(send_sms, admin_client):
    admin_client.delete(f"/pupils/{send_sms().pupil_id}")

    assert send_sms().not_sent_reason == "sms_limit_reached"


def test_command_without_a_count_restores_the_default(send_sms, school):
    assert "200 SMS segments" in run_command("schools", "set-sms-limit", school.id).stdout
