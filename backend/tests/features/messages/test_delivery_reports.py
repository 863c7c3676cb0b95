from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest

from nipo.features.notifications.delivery.rules import TIMEOUT_RETRY_DELAY
from nipo.integrations.notifier import NotifierTimeoutError
from tests.support.application import application_under_test
from tests.support.messages import get_sms_usage, list_messages, post_report, send_message
from tests.support.notifications import send_notifications
from tests.support.responses import FORBIDDEN, get_error, list_values


@pytest.fixture
def message(admin_client, pupil, sms_parent):
    return send_message(admin_client, pupil)


@pytest.mark.parametrize(
    ("statuses", "expected_state"),
    [
        ([], "sent"),
        (["buffered"], "sent"),
        (["delivered", "delivered"], "delivered"),
        (["failed"], "failed"),
        (["failed", "delivered"], "delivered"),
        (["delivered", "failed"], "delivered"),
    ],
)
def test_reports_set_the_delivery_state(message, admin_client, notifier, statuses, expected_state):
    send_notifications()

    for status in statuses:
        post_report(notifier.sms_messages[0].id, status)

    assert list_messages(admin_client, message)[0]["delivery_state"] == expected_state


@pytest.mark.parametrize("status", ["delivered", "failed"])
def test_report_that_precedes_the_workers_commit_is_kept(
    app, message, admin_client, notifier, status
):
    with ThreadPoolExecutor(initializer=application_under_test.set, initargs=[app]) as executor:
        notifier.send_sms = lambda sms: executor.submit(post_report, sms.id, status).result()

        send_notifications()

    assert list_messages(admin_client, message)[0]["delivery_state"] == status


def test_report_cancels_the_repeat_of_a_timed_out_sms(message, notifier, clock):
    notifier.send_sms = Mock(side_effect=NotifierTimeoutError)
    send_notifications()

    post_report(notifier.send_sms.call_args.args[0].id, "delivered")
    clock.now += TIMEOUT_RETRY_DELAY
    send_notifications()

    assert notifier.send_sms.call_count == 1


@pytest.mark.parametrize(
    "message_id", [str(uuid4()), "text", None], ids=["unknown", "text", "null"]
)
def test_unknown_id_is_acknowledged(app, message_id):
    response = post_report(message_id, "delivered")

    assert (response.status_code, response.data) == (200, b"")


@pytest.mark.parametrize("path", ["/gateway/reports", "/gateway/inbound"])
@pytest.mark.parametrize("query", ["", "token=", "token=clé"])
def test_wrong_token_returns_403(anonymous_client, path, query):
    assert get_error(anonymous_client.post(f"{path}?{query}")) == FORBIDDEN


def test_callbacks_are_disabled_without_a_token(app, anonymous_client, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "notifier_callback_token", None)

    assert get_error(anonymous_client.post("/gateway/inbound?token=")) == FORBIDDEN


@pytest.fixture
def report_new_messages(admin_client, pupil, sms_parent, notifier, clock):
    def send_and_report(statuses):
        for status in statuses:
            clock.now += timedelta(minutes=1)
            send_message(admin_client, pupil)
            send_notifications()
            post_report(notifier.sms_messages[-1].id, status)

    return send_and_report


@pytest.mark.parametrize(
    ("statuses", "expected_reasons"),
    [
        (["failed"], []),
        (["failed", "failed"], ["sms_failing"]),
        (["failed", "failed", "delivered"], []),
    ],
)
def test_number_is_unreachable_after_two_failures_in_a_row(
    report_new_messages, admin_client, statuses, expected_reasons
):
    report_new_messages(statuses)

    assert list_values(admin_client, "/unreachable-pupils", "reason") == expected_reasons


def test_usage_counts_the_months_reports(report_new_messages, admin_client, school):
    report_new_messages(["delivered", "failed", "failed"])

    assert get_sms_usage(admin_client, school) == {
        "month_start": "2027-02-01",
        "segment_count": 3,
        "monthly_limit": 200,
        "written_limit": 160,
        "is_near_limit": False,
        "delivered_count": 1,
        "failed_count": 2,
        "failing_phone_count": 1,
    }
