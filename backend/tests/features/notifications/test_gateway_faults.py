from unittest.mock import Mock

import pytest

from nipo.features.notifications.delivery.rules import MAX_RETRY_DELAY
from nipo.integrations.notifier import MessageRejectedError, NotifierTimeoutError
from tests.support.accounts import put_push_token
from tests.support.dates import NOW
from tests.support.notifications import get_notification, send_notifications


@pytest.fixture
def alert(roll_submitter, pupil, parent):
    roll_submitter.submit_day([pupil], "AAA")


@pytest.fixture
def run_attempts(alert, clock):
    def run_five_sweeps():
        for _ in range(5):
            send_notifications()
            clock.now += MAX_RETRY_DELAY

    return run_five_sweeps


@pytest.mark.parametrize(
    ("error", "expected_count"), [(NotifierTimeoutError, 2), (MessageRejectedError, 1)]
)
def test_sms_is_repeated_once_after_a_timeout_and_never_after_a_refusal(
    run_attempts, parent, notifier, error, expected_count
):
    notifier.send_sms = Mock(side_effect=error)

    run_attempts()

    notification = get_notification(parent)
    assert [call.args[0].id for call in notifier.send_sms.mock_calls] == [
        notification.id
    ] * expected_count
    assert notification.delivery_state == "failed"


@pytest.mark.parametrize(
    ("error", "expected_count"), [(NotifierTimeoutError, 2), (MessageRejectedError, 1)]
)
def test_abandoned_push_is_replaced_by_an_sms(
    run_attempts, parent_client, notifier, error, expected_count
):
    put_push_token(parent_client)
    notifier.send_push = Mock(side_effect=error)

    run_attempts()

    assert (notifier.send_push.call_count, len(notifier.sms_messages)) == (expected_count, 1)


def test_gateway_without_push_sends_an_sms_on_the_first_attempt(alert, parent_client, notifier):
    put_push_token(parent_client)
    notifier.channels = {"sms"}

    send_notifications()

    assert (len(notifier.push_messages), len(notifier.sms_messages)) == (0, 1)


@pytest.mark.parametrize(
    ("push_token", "platform", "expected"),
    [("fcm:token", None, "android"), ("ab" * 32, None, "ios"), ("token", "ios", "ios")],
)
def test_push_has_the_tokens_platform(
    alert, parent_client, notifier, push_token, platform, expected
):
    put_push_token(parent_client, push_token, platform=platform)

    send_notifications()

    assert [push.platform for push in notifier.push_messages] == [expected]


def test_backlog_waits_for_the_morning(alert, notifier, clock):
    sms_counts = []

    for hour in (2, 6):
        clock.now = NOW.replace(day=26, hour=hour, minute=0)
        send_notifications()
        sms_counts.append(len(notifier.sms_messages))

    assert sms_counts == [0, 1]
