from uuid import uuid4

import pytest
from sqlalchemy import delete, update

from nipo.models import ParentLink, Pupil
from tests.support.accounts import put_push_token
from tests.support.factories import (
    create_class,
    create_member,
    create_parent_link,
    execute_statement,
)
from tests.support.messages import (
    SMS_PHONE,
    get_conversation_detail,
    list_messages,
    list_unread_counts,
    post_message,
    put_read_marker,
    send_message,
)
from tests.support.notifications import send_notifications
from tests.support.responses import (
    FORBIDDEN,
    get_error,
    list_invalid_fields,
    list_items,
    list_values,
)
from tests.support.schools import patch_school
from tests.support.supervisors import create_supervisor


def count_unread_messages(client):
    return sum(list_unread_counts(client, "message_count"))


def test_teacher_and_parent_exchange_messages(slot, pupil, teacher, teacher_client, parent_client):
    question = send_message(teacher_client, pupil, "Comment va Fatou ?")

    parent_client.post(
        "/messages", json={"conversation_id": question["conversation_id"], "body": "Mieux."}
    )

    assert [
        (item["author_name"], item["body"]) for item in list_messages(teacher_client, question)
    ] == [
        ("Khady Sow", "Mieux."),
        ("Mariama Ndiaye", "Comment va Fatou ?"),
    ]


def test_sms_names_the_school_and_the_pupil(admin_client, pupil, sms_parent, notifier):
    send_message(admin_client, pupil, "Venez lundi à 10 h.")

    send_notifications()

    assert [(sms.phone, sms.body) for sms in notifier.sms_messages] == [
        (SMS_PHONE, "Collège Baobab (Fatou): Venez lundi à 10 h.")
    ]


def test_sms_ends_with_the_schools_phone(admin_client, school, pupil, sms_parent, notifier):
    patch_school(admin_client, school, phone="+221338210000")
    send_message(admin_client, pupil, "Venez lundi.")

    send_notifications()

    assert notifier.sms_messages[0].body.endswith("Venez lundi.\nTel. 33 821 00 00")


def test_parents_message_is_pushed_to_the_office(
    pupil, parent_client, admin_client, supervisor_client, notifier
):
    put_push_token(admin_client, "admin-phone")
    put_push_token(supervisor_client, "supervisor-phone")
    message = send_message(parent_client, pupil)

    send_notifications()

    assert {
        push.token: push.data["conversation_id"] for push in notifier.push_messages
    } == dict.fromkeys(["admin-phone", "supervisor-phone"], message["conversation_id"])


def test_repeated_id_sends_one_sms(admin_client, pupil, sms_parent, notifier):
    message_id = uuid4()
    for _ in range(2):
        send_message(admin_client, pupil, id=message_id)

    send_notifications()

    assert len(notifier.sms_messages) == 1


def test_message_is_not_sent_without_a_notifier(app, admin_client, pupil, sms_parent):
    app.extensions["notifier"] = None

    message = send_message(admin_client, pupil)

    assert (message["delivery_state"], message["not_sent_reason"]) == ("not_sent", "no_notifier")


def test_message_to_an_account_without_a_token_or_phone_is_sent(admin_client, school, pupil):
    create_parent_link(create_member(school, "parent"), pupil)
    message = send_message(admin_client, pupil)

    send_notifications()

    assert list_messages(admin_client, message)[0]["delivery_state"] == "sent"


@pytest.mark.parametrize(
    "body", ["", " \n", "a" * 1001, "a\0"], ids=["empty", "blank", "long", "nul"]
)
def test_invalid_body_returns_422(admin_client, pupil, parent, body):
    assert list_invalid_fields(post_message(admin_client, pupil, body)) == ["body"]


def test_pupil_without_a_parent_returns_409(admin_client, pupil):
    assert get_error(post_message(admin_client, pupil)) == (409, "parent_not_linked")


def test_pupil_with_two_parents_requires_a_parent_id(admin_client, pupil, parent, sms_parent):
    assert get_error(post_message(admin_client, pupil)) == (422, "recipient_required")


def test_parent_cannot_write_to_a_teacher_of_another_class(pupil, parent_client, teacher):
    assert get_error(post_message(parent_client, pupil, teacher_member_id=teacher.id)) == FORBIDDEN


def test_parent_cannot_read_the_other_parents_conversation(
    admin_client, parent_client, pupil, sms_parent
):
    message = send_message(admin_client, pupil, parent_member_id=sms_parent.id)

    assert get_error(get_conversation_detail(parent_client, message)) == FORBIDDEN


def test_supervisor_reads_only_the_office_conversation(
    slot, pupil, teacher, parent_client, supervisor_client
):
    office_message = send_message(parent_client, pupil)
    send_message(parent_client, pupil, teacher_member_id=teacher.id)

    assert list_values(supervisor_client, "/conversations", "id") == [
        office_message["conversation_id"]
    ]


def test_admin_reads_a_teachers_conversation_but_cannot_write(
    slot, pupil, parent, teacher_client, admin_client
):
    message = send_message(teacher_client, pupil)

    response = post_message(admin_client, pupil, conversation_id=message["conversation_id"])

    assert (
        get_conversation_detail(admin_client, message).json["can_write"],
        get_error(response),
    ) == (
        False,
        FORBIDDEN,
    )


def test_teacher_does_not_get_the_phone(slot, pupil, sms_parent, teacher_client, admin_client):
    message = send_message(teacher_client, pupil)

    phones = [
        get_conversation_detail(client, message).json["parent_phone"]
        for client in (teacher_client, admin_client)
    ]

    assert phones == [None, SMS_PHONE]


def test_unlinked_parent_loses_the_conversation(pupil, parent_client):
    message = send_message(parent_client, pupil)

    execute_statement(delete(ParentLink))

    assert get_error(get_conversation_detail(parent_client, message)) == FORBIDDEN


def test_read_marker_leaves_later_messages_unread(pupil, parent_client, admin_client):
    first_message, _, _ = (send_message(parent_client, pupil) for _ in range(3))

    put_read_marker(admin_client, first_message)

    assert (count_unread_messages(admin_client), count_unread_messages(parent_client)) == (2, 0)
    assert list_values(admin_client, "/conversations", "unread_count", unread_only=True) == [2]


def test_read_marker_does_not_move_back(pupil, parent_client, admin_client):
    first_message, second_message = (send_message(admin_client, pupil) for _ in range(2))
    put_read_marker(parent_client, second_message)

    put_read_marker(parent_client, first_message)

    assert [item["is_read_by_parent"] for item in list_messages(admin_client, first_message)] == [
        True,
        True,
    ]


def test_message_to_a_teacher_is_not_unread_for_admins(
    slot, pupil, teacher, parent_client, teacher_client, admin_client
):
    send_message(parent_client, pupil, teacher_member_id=teacher.id)

    assert (count_unread_messages(teacher_client), count_unread_messages(admin_client)) == (1, 0)


def test_alert_appears_in_the_office_conversation(admin_client, roll_submitter, pupil, sms_parent):
    roll_submitter.submit_day([pupil], "AAA")

    send_notifications()

    [conversation] = list_items(admin_client, "/conversations")
    message = conversation["last_message"]
    assert (message["source"], message["kind"], message["delivery_state"]) == (
        "automatic",
        "alert",
        "sent",
    )


def test_admin_who_supervises_gets_one_push(
    school, class_group, pupil, admin, admin_client, parent_client, notifier
):
    create_supervisor(school, class_group, user_id=admin.user_id)
    put_push_token(admin_client, "admin-phone")
    send_message(parent_client, pupil)

    send_notifications()

    assert [push.data["member_id"] for push in notifier.push_messages] == [str(admin.id)]


def test_admin_gets_no_push_of_their_own_message_as_a_parent(
    school, pupil, admin, admin_client, notifier
):
    create_parent_link(create_member(school, "parent", user_id=admin.user_id), pupil)
    put_push_token(admin_client, "admin-phone")
    send_message(admin_client, pupil)

    send_notifications()

    assert notifier.push_messages == []


def test_teacher_of_another_class_writes_only_as_the_pupils_parent(
    school, pupil, teacher, teacher_client, sms_parent
):
    create_parent_link(create_member(school, "parent", user_id=teacher.user_id), pupil)

    response = post_message(teacher_client, pupil, parent_member_id=sms_parent.id)

    assert get_error(response) == FORBIDDEN


@pytest.mark.parametrize("role", ["teacher", "supervisor"])
def test_staff_lose_the_conversation_when_the_pupil_changes_class(
    request, role, school, slot, pupil, parent
):
    client = request.getfixturevalue(f"{role}_client")
    message = send_message(client, pupil)

    execute_statement(update(Pupil).values(class_id=create_class(school, "5e B").id))

    assert get_error(get_conversation_detail(client, message)) == FORBIDDEN
