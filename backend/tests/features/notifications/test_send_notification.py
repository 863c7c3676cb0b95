from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import delete, event, update

from nipo.database.session import db
from nipo.features.accounts.sessions.services import SESSION_IDLE_TIMEOUT
from nipo.features.notifications.delivery.rules import (
    FIRST_RETRY_DELAY,
    MAX_ATTEMPT_COUNT,
    MAX_RETRY_DELAY,
)
from nipo.features.notifications.delivery.services import CLAIM_DURATION
from nipo.integrations.notifier import NotifierError, PushTokenRejectedError
from nipo.models import Member, Notification, ParentLink
from tests.support.accounts import put_push_token
from tests.support.alerts import patch_alert
from tests.support.databases import sqlite_only
from tests.support.dates import NOW, TODAY
from tests.support.factories import create_client, create_roll, execute_statement
from tests.support.notifications import get_notification, open_alerts, run_task, send_notifications
from tests.support.rolls import submit_roll

ENGLISH_BODY = "Fatou missed lessons on 25 February. Please contact the school."


@pytest.fixture
def alert(slot, pupil, parent, admin):
    """An alert for today's absence, with pending messages to the parent and the admin."""
    create_roll(slot, TODAY, absent=[pupil])
    return open_alerts(pupil)[0]


def update_member(member, **values):
    execute_statement(update(Member).where(Member.id == member.id).values(**values))


def get_outcome(member):
    notification = get_notification(member)
    return notification.state, notification.not_sent_reason


def test_parent_with_a_push_token_gets_only_a_push(alert, parent_client, notifier):
    put_push_token(parent_client)

    send_notifications()

    assert [(push.token, push.title, push.body) for push in notifier.push_messages] == [
        ("device-token", "Collège Baobab", ENGLISH_BODY)
    ]
    assert notifier.sms_messages == []


def test_parent_without_a_push_token_gets_an_sms(alert, parent, notifier):
    send_notifications()

    assert [(sms.phone, sms.body) for sms in notifier.sms_messages] == [
        (parent.phone, f"Collège Baobab: {ENGLISH_BODY}")
    ]


def test_sent_row_records_its_channel_and_time(alert, parent):
    send_notifications()

    notification = get_notification(parent)
    assert (notification.state, notification.channel, notification.sent_at) == ("sent", "sms", NOW)


@sqlite_only
def test_delivery_does_not_scan_notifications_by_state(app, alert, parent):
    notification_id = get_notification(parent).id
    plan_rows = []

    def explain_statement(cursor, statement, parameters, **_):
        plan_rows.extend(cursor.connection.execute(f"EXPLAIN QUERY PLAN {statement}", parameters))

    with app.app_context():
        event.listen(db.engine, "after_cursor_execute", explain_statement, named=True)
        try:
            run_task("send_notification", notification_id)
        finally:
            event.remove(db.engine, "after_cursor_execute", explain_statement)

    assert plan_rows
    assert "ix_notification_state" not in str(plan_rows)


def test_parent_without_an_account_gets_the_schools_language(alert, parent, notifier):
    update_member(parent, user_id=None)

    send_notifications()

    assert "le 25 février" in notifier.sms_messages[0].body


def test_parent_whose_session_expired_gets_an_sms(alert, parent, parent_client, clock):
    put_push_token(parent_client)
    clock.now += SESSION_IDLE_TIMEOUT

    send_notifications()

    assert get_notification(parent).channel == "sms"


def test_rejected_push_token_is_replaced_by_an_sms(alert, parent_client, notifier):
    put_push_token(parent_client)
    notifier.send_push = Mock(side_effect=PushTokenRejectedError)

    send_notifications()

    assert len(notifier.sms_messages) == 1
    assert parent_client.get("/me").json["has_push_token"] is False


def test_admin_gets_a_push(alert, admin_client, notifier):
    put_push_token(admin_client)

    send_notifications()

    assert [push.body for push in notifier.push_messages] == [
        "Fatou missed lessons on 25 February."
    ]


def test_admin_without_a_push_token_gets_no_sms(alert, admin):
    update_member(admin, phone="+221770000000")

    send_notifications()

    assert get_outcome(admin) == ("not_sent", "no_contact")


@pytest.mark.parametrize(
    ("statement", "expected_reason"),
    [
        (update(Member).values(sms_enabled=False), "opted_out"),
        (update(Member).values(phone=None), "no_contact"),
        (update(Member).values(active=False), "unlinked"),
        (delete(ParentLink), "unlinked"),
    ],
)
def test_recipient_is_checked_again_when_sending(
    alert, parent, notifier, statement, expected_reason
):
    execute_statement(statement)

    send_notifications()

    assert get_outcome(parent) == ("not_sent", expected_reason)
    assert notifier.sms_messages == []


def test_worker_without_a_notifier_reports_not_sent(app, alert, parent):
    app.extensions["notifier"] = None

    send_notifications()

    assert get_outcome(parent) == ("not_sent", "no_notifier")


def test_corrected_absence_sends_nothing(alert, slot, pupil, parent, admin_client, notifier):
    submit_roll(admin_client, slot, [pupil])

    send_notifications()

    assert (get_notification(parent).state, notifier.sms_messages) == ("cancelled", [])


def test_corrected_absence_of_an_acknowledged_alert_sends_nothing(
    alert, slot, pupil, parent, admin_client, notifier
):
    patch_alert(admin_client, alert.id, state="acknowledged")
    submit_roll(admin_client, slot, [pupil])

    send_notifications()

    assert (get_notification(parent).state, notifier.sms_messages) == ("cancelled", [])


def test_task_for_a_deleted_pupil_sends_nothing(alert, pupil, parent, admin_client, notifier):
    notification = get_notification(parent)
    admin_client.delete(f"/pupils/{pupil.id}")

    run_task("send_notification", notification.id)

    assert notifier.sms_messages == []


def test_failed_send_is_not_retried_before_its_delay(alert, notifier, clock):
    notifier.send_sms = Mock(side_effect=NotifierError)
    send_notifications()

    clock.now += FIRST_RETRY_DELAY - timedelta(seconds=1)
    send_notifications()

    assert notifier.send_sms.call_count == 1


def test_failed_message_is_sent_after_recovery(alert, parent, notifier, clock):
    notifier.send_sms = Mock(side_effect=[NotifierError, None])
    send_notifications()

    clock.now += FIRST_RETRY_DELAY
    send_notifications()

    assert get_outcome(parent) == ("sent", None)


def test_attempts_are_bounded(alert, parent, notifier, clock):
    notifier.send_sms = Mock(side_effect=NotifierError)

    for _ in range(MAX_ATTEMPT_COUNT + 5):
        send_notifications()
        clock.now = get_notification(parent).next_attempt_at

    assert notifier.send_sms.call_count == MAX_ATTEMPT_COUNT
    assert get_outcome(parent) == ("not_sent", "delivery_failed")


def test_row_of_a_killed_worker_is_sent_after_its_claim_expires(alert, parent, notifier, clock):
    notifier.send_sms = Mock(side_effect=[SystemExit, None])
    with pytest.raises(SystemExit):
        send_notifications()

    clock.now += CLAIM_DURATION
    send_notifications()

    assert get_outcome(parent) == ("sent", None)


def test_concurrent_workers_send_a_message_once(alert, notifier):
    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(copy_context().run, send_notifications) for _ in range(8)]

    assert [future.exception() for future in futures] == [None] * 8
    assert len(notifier.sms_messages) == 1


def test_no_connection_is_held_during_a_send(alert, notifier):
    connection_counts = []
    notifier.send_sms = lambda *_: connection_counts.append(db.engine.pool.checkedout())

    send_notifications()

    assert connection_counts == [0]


def test_failed_send_keeps_a_cancellation_that_commits_during_it(alert, parent, notifier):
    def cancel_and_fail(*_):
        execute_statement(update(Notification).values(state="cancelled"))
        raise NotifierError

    execute_statement(update(Notification).values(attempt_count=MAX_ATTEMPT_COUNT - 1))
    notifier.send_sms = cancel_and_fail

    send_notifications()

    assert get_notification(parent).state == "cancelled"


def test_each_phone_of_a_parent_gets_the_push(alert, parent, notifier):
    put_push_token(create_client(parent.user_id), "phone-a")
    put_push_token(create_client(parent.user_id), "phone-b")

    send_notifications()

    assert sorted(message.token for message in notifier.push_messages) == ["phone-a", "phone-b"]


def test_sign_out_keeps_the_push_token_of_another_phone(alert, parent, parent_client, notifier):
    put_push_token(create_client(parent.user_id), "phone-a")
    put_push_token(parent_client, "phone-b")
    parent_client.delete("/auth/session")

    send_notifications()

    assert [message.token for message in notifier.push_messages] == ["phone-a"]


def test_parent_gets_an_sms_after_three_failed_pushes(alert, parent_client, notifier, clock):
    put_push_token(parent_client)
    notifier.send_push = Mock(side_effect=NotifierError)

    for _ in range(4):
        send_notifications()
        clock.now += MAX_RETRY_DELAY

    assert (notifier.send_push.call_count, len(notifier.sms_messages)) == (3, 1)


def test_row_that_a_skewed_clock_scheduled_for_next_year_is_due(alert, notifier):
    execute_statement(update(Notification).values(next_attempt_at=NOW + timedelta(days=365)))

    send_notifications()

    assert len(notifier.sms_messages) == 1
