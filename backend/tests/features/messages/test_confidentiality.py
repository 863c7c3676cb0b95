"""A supervisor never reads what was written while only admins could read it."""

import pytest

from tests.support.accounts import put_push_token
from tests.support.cases import get_timeline
from tests.support.factories import create_client
from tests.support.messages import (
    excuse_from_reply,
    get_conversation_detail,
    list_messages,
    list_unread_counts,
    post_reply,
    send_message,
)
from tests.support.notifications import send_notifications
from tests.support.responses import FORBIDDEN, get_error, list_items, list_values, read_json
from tests.support.supervisors import create_supervisor


@pytest.fixture
def confidential_message(parent_client, pupil):
    return send_message(parent_client, pupil, "Elle est enceinte.")


@pytest.fixture
def new_supervisor_client(confidential_message, school, class_group):
    return create_client(create_supervisor(school, class_group).user_id)


def test_new_supervisor_lists_no_earlier_message(new_supervisor_client, pupil):
    recipients_path = f"/pupils/{pupil.id}/message-recipients"

    assert list_items(new_supervisor_client, "/conversations") == []
    assert list_unread_counts(new_supervisor_client, "message_count") == []
    assert not any(list_values(new_supervisor_client, recipients_path, "conversation_id"))
    assert get_timeline(new_supervisor_client, pupil)["events"] == []


def test_conversation_without_a_readable_message_returns_403(
    new_supervisor_client, confidential_message
):
    response = get_conversation_detail(new_supervisor_client, confidential_message)

    assert get_error(response) == FORBIDDEN


def test_new_supervisor_continues_the_conversation_without_its_history(
    new_supervisor_client, parent_client, admin_client, pupil
):
    message = send_message(new_supervisor_client, pupil)

    clients = (new_supervisor_client, parent_client, admin_client)
    assert [len(list_messages(client, message)) for client in clients] == [1, 2, 2]


def test_earlier_sms_exchange_is_hidden(admin_client, school, class_group, pupil, sms_parent):
    message = send_message(admin_client, pupil)
    send_notifications()
    post_reply("Elle est enceinte.")

    client = create_client(create_supervisor(school, class_group).user_id)

    assert [len(list_messages(reader, message)) for reader in (client, admin_client)] == [0, 2]


def test_confidential_message_is_not_previewed_to_a_supervisor(
    supervisor_client, parent_client, pupil
):
    send_message(supervisor_client, pupil, "Bonjour")

    send_message(parent_client, pupil, "Elle est enceinte.", is_confidential=True)

    [conversation] = list_items(supervisor_client, "/conversations")
    assert (conversation["last_message"]["body"], conversation["unread_count"]) == ("Bonjour", 0)


def test_confidential_message_is_pushed_only_to_admins(
    supervisor_client, admin_client, parent_client, pupil, notifier
):
    put_push_token(admin_client, "admin-phone")
    put_push_token(supervisor_client, "supervisor-phone")
    send_message(parent_client, pupil, is_confidential=True)

    send_notifications()

    assert [push.token for push in notifier.push_messages] == ["admin-phone"]


def test_excuse_from_a_confidential_reply_is_hidden(
    new_supervisor_client, admin_client, pupil, confidential_message
):
    read_json(excuse_from_reply(admin_client, pupil, confidential_message))

    assert list_values(admin_client, "/excuses", "note") == [confidential_message["body"]]
    assert not any(list_values(new_supervisor_client, "/excuses", "note"))


def test_excuse_from_a_reply_to_a_teacher_is_hidden(
    supervisor_client, admin_client, parent_client, pupil, slot, teacher
):
    reply = send_message(parent_client, pupil, teacher_member_id=teacher.id)

    read_json(excuse_from_reply(admin_client, pupil, reply))

    assert list_values(admin_client, "/excuses", "note") == [reply["body"]]
    assert not any(list_values(supervisor_client, "/excuses", "note"))


def test_supervisor_excuses_from_a_reply_to_themselves_without_copying_it(
    supervisor, supervisor_client, parent_client, pupil
):
    reply = send_message(parent_client, pupil, teacher_member_id=supervisor.id)

    read_json(excuse_from_reply(supervisor_client, pupil, reply))

    [excuse] = list_items(supervisor_client, "/excuses")
    assert (excuse["state"], excuse["note"]) == ("accepted", None)
