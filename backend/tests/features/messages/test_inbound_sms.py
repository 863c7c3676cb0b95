from datetime import timedelta

import pytest
from sqlalchemy import update

from nipo.models import Message, Notification, SmsOptOut
from tests.support.factories import (
    create_class,
    create_pupil,
    execute_statement,
    insert_row,
    list_rows,
)
from tests.support.messages import (
    SMS_PHONE,
    create_sms_parent,
    list_messages,
    post_announcement,
    post_callback,
    post_reply,
    post_report,
    send_message,
)
from tests.support.notifications import send_notifications
from tests.support.responses import list_values


def list_replies():
    return list_rows(Message, Message.source == "parent")


def test_reply_joins_the_conversation_of_the_last_sms(
    slot, pupil, sms_parent, admin_client, teacher_client, clock
):
    for client in (admin_client, teacher_client):
        clock.now += timedelta(minutes=1)
        message = send_message(client, pupil)
        send_notifications()

    post_reply("Elle est malade")

    assert list_messages(teacher_client, message)[0]["body"] == "Elle est malade"


def test_reply_skips_an_sms_that_was_not_delivered(
    slot, pupil, sms_parent, admin_client, teacher_client, clock, notifier
):
    office_message = send_message(admin_client, pupil)
    send_notifications()
    clock.now += timedelta(minutes=1)
    send_message(teacher_client, pupil)
    send_notifications()
    execute_statement(update(Notification).values(timeout_count=1))
    post_report(notifier.sms_messages[-1].id, "failed")

    post_reply("Elle est malade")

    assert list_messages(admin_client, office_message)[0]["body"] == "Elle est malade"


def test_reply_from_a_shared_number_is_about_the_pupil_of_the_last_sms(
    school, class_group, sms_parent, admin_client
):
    other_pupil = create_pupil(class_group, last_name="Zongo")
    create_sms_parent(school, other_pupil)
    message = send_message(admin_client, other_pupil)
    send_notifications()

    post_reply("Elle est malade")

    assert list_messages(admin_client, message)[0]["body"] == "Elle est malade"


def test_reply_to_an_announcement_goes_to_the_office(admin_client, school, sms_parent):
    post_announcement(admin_client, school)
    send_notifications()

    post_reply("Je viendrai")

    assert list_values(admin_client, "/conversations", "unread_count") == [1]


@pytest.mark.parametrize("phone", [SMS_PHONE, "221775550001", "00221775550001"])
def test_sender_is_read_in_any_international_format(sms_parent, phone):
    post_callback("/gateway/inbound", data={"phone": phone, "body": "Oui\0"})

    assert [reply.body for reply in list_replies()] == ["Oui"]


@pytest.mark.parametrize("phone", ["+221770000000", "Orange", ""])
def test_unknown_sender_is_acknowledged_and_not_stored(sms_parent, phone):
    assert (post_reply("Promo", phone).status_code, list_replies()) == (200, [])


def test_repeated_id_is_stored_once(sms_parent):
    for _ in range(2):
        post_reply("Oui", id="sms-1")

    assert len(list_replies()) == 1


@pytest.fixture
def other_school_parent(other_school):
    return create_sms_parent(other_school, create_pupil(create_class(other_school)))


def test_text_that_could_be_for_either_school_is_not_stored(sms_parent, other_school_parent):
    post_reply("Elle est malade")

    assert list_replies() == []


def test_stop_applies_to_the_school_of_the_last_sms(
    admin_client, pupil, sms_parent, other_school_parent
):
    send_message(admin_client, pupil)
    send_notifications()

    post_reply("STOP")

    assert [opt_out.school_id for opt_out in list_rows(SmsOptOut)] == [pupil.school_id]


@pytest.mark.parametrize(
    ("replies", "expected_sms_count"),
    [(["STOP"], 0), ([" arrêt. "], 0), (["ARRET", "Start"], 1), (["Arrêt maladie"], 1)],
)
def test_keyword_sets_the_opt_out(
    admin_client, pupil, sms_parent, notifier, replies, expected_sms_count
):
    send_message(admin_client, pupil)
    for body in replies:
        post_reply(body)

    send_notifications()

    assert len(notifier.sms_messages) == expected_sms_count


def test_start_keeps_the_opt_out_of_a_revocation(school, sms_parent):
    insert_row(SmsOptOut(school_id=school.id, phone=SMS_PHONE, reason="access_ended"))

    for body in ("STOP", "START"):
        post_reply(body)

    assert [opt_out.reason for opt_out in list_rows(SmsOptOut)] == ["access_ended"]
