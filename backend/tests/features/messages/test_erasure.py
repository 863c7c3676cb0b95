import pytest

from tests.support.factories import create_client, create_member, create_parent_link, create_pupil
from tests.support.members import erase_member, post_invite, redeem_invite
from tests.support.messages import (
    SMS_PHONE,
    create_sms_parent,
    excuse_from_reply,
    list_messages,
    post_announcement,
    post_reply,
    send_message,
)
from tests.support.notifications import send_notifications
from tests.support.pupils import patch_pupil
from tests.support.responses import read_json
from tests.support.table_search import read_all_rows

STAFF_TEXT = "Venez lundi"
PARENT_TEXT = "Elle est malade"


@pytest.fixture
def message(admin_client, pupil, sms_parent):
    """An SMS from the office, whose reply has become an excuse."""
    message = send_message(admin_client, pupil, STAFF_TEXT, parent_member_id=sms_parent.id)
    send_notifications()
    post_reply(PARENT_TEXT)
    read_json(excuse_from_reply(admin_client, pupil, list_messages(admin_client, message)[0]))
    return message


def find_stored_texts(*texts):
    rows = str(read_all_rows())
    return [text for text in texts if text in rows]


def test_erasing_a_parent_removes_their_conversation(message, admin_client, sms_parent):
    assert len(find_stored_texts(STAFF_TEXT, PARENT_TEXT, SMS_PHONE)) == 3

    erase_member(admin_client, sms_parent)

    assert find_stored_texts(STAFF_TEXT, PARENT_TEXT, SMS_PHONE) == []


def test_deleting_a_pupil_removes_her_conversations(message, admin_client, pupil):
    admin_client.delete(f"/pupils/{pupil.id}")

    assert find_stored_texts(STAFF_TEXT, PARENT_TEXT, SMS_PHONE) == []


def test_erasing_an_admin_removes_only_what_they_wrote(message, school, admin, admin_client):
    post_announcement(admin_client, school, body=STAFF_TEXT)

    erase_member(create_client(create_member(school, "admin").user_id), admin)

    assert find_stored_texts(STAFF_TEXT, PARENT_TEXT) == [PARENT_TEXT]


def test_merging_two_parent_records_merges_their_conversations(
    message, school, pupil, sms_parent, admin_client, parent_client
):
    own_message = send_message(parent_client, pupil)
    code = read_json(post_invite(admin_client, school, "parent", member_id=sms_parent.id))["code"]

    read_json(redeem_invite(parent_client, code))

    assert len(list_messages(parent_client, own_message)) == 3


@pytest.mark.parametrize("has_sibling", [False, True])
def test_clearing_a_parent_phone_keeps_the_conversation(
    admin_client, school, class_group, has_sibling
):
    pupil = create_pupil(class_group, parent_phone=SMS_PHONE)
    parent = create_sms_parent(school, pupil)
    if has_sibling:
        create_parent_link(parent, create_pupil(class_group))
    message = send_message(admin_client, pupil)

    read_json(patch_pupil(admin_client, pupil, parent_phone=None))

    assert len(list_messages(admin_client, message)) == 1


def test_deleting_an_invite_keeps_the_parent_who_replied(message, school, sms_parent, admin_client):
    invite = read_json(post_invite(admin_client, school, "parent", member_id=sms_parent.id))

    assert admin_client.delete(f"/invites/{invite['id']}").status_code == 204

    assert len(list_messages(admin_client, message)) == 2
