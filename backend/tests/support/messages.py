"""Rows and requests for conversations, announcements and the gateway's callbacks."""

from uuid import uuid4

from sqlalchemy import insert

from nipo import models
from nipo.features.notifications.conversations.services import append_message
from nipo_dev.local_settings import CALLBACK_TOKEN
from tests.support.application import application_under_test, open_system_session
from tests.support.dates import NOW, TODAY
from tests.support.factories import create_member, create_parent_link, insert_row, list_rows
from tests.support.responses import list_items, read_json

SMS_PHONE = "+221775550001"


def create_sms_parent(school, pupil, phone=SMS_PHONE, **overrides):
    parent = create_member(school, "parent", None, user_id=None, phone=phone, **overrides)
    create_parent_link(parent, pupil)
    return parent


def create_sms_parents(pupil, parent_count):
    """Link parent_count parents to pupil, and return their distinct numbers."""
    phones = {uuid4(): f"+22177{5000000 + index}" for index in range(parent_count)}
    with open_system_session() as session:
        session.execute(
            insert(models.Member).values(
                school_id=pupil.school_id, role="parent", has_mobile_phone=True
            ),
            [{"id": member_id, "phone": phone} for member_id, phone in phones.items()],
        )
        session.execute(
            insert(models.ParentLink).values(school_id=pupil.school_id, pupil_id=pupil.id),
            [{"parent_member_id": member_id} for member_id in phones],
        )
    return list(phones.values())


def create_message(pupil, parent):
    """Insert a message from parent to the office, without notifications."""
    message = models.Message(source="parent", author_member_id=parent.id, body="Bonjour")
    with open_system_session():
        append_message(message, pupil, parent.id)
    return message


def get_conversation(message):
    [conversation] = list_rows(
        models.Conversation, models.Conversation.id == message.conversation_id
    )
    return conversation


def create_announcement(author, recipient):
    announcement = insert_row(
        models.Announcement(
            school_id=author.school_id,
            author_member_id=author.id,
            audience="parents",
            class_names=[],
            body="Réunion samedi",
            is_app_only=True,
            created_at=NOW,
            recipient_count=1,
            unreachable_count=0,
            sms_recipient_count=0,
            sms_segment_count=0,
        )
    )
    insert_row(
        models.AnnouncementRecipient(
            school_id=author.school_id, announcement_id=announcement.id, member_id=recipient.id
        )
    )
    return announcement


def post_message(client, pupil, body="Bonjour", **fields):
    return client.post("/messages", json={"pupil_id": pupil.id, "body": body} | fields)


def send_message(client, pupil, body="Bonjour", **fields):
    return read_json(post_message(client, pupil, body, **fields))


def list_messages(client, message):
    """Return the conversation of message, newest first."""
    return list_items(client, f"/conversations/{message['conversation_id']}/messages")


def list_unread_counts(client, field_name):
    """Return field_name of each membership that has something unread."""
    return [counts[field_name] for counts in read_json(client.get("/me"))["unread_counts"]]


def excuse_from_reply(client, pupil, reply):
    dates = {"start_date": str(TODAY), "end_date": str(TODAY)}
    return client.post("/excuses", json={"pupil_id": pupil.id, "message_id": reply["id"], **dates})


def post_announcement(client, school, **fields):
    payload = {"school_id": school.id, "audience": "parents", "body": "Réunion samedi"}
    return client.post("/announcements", json=payload | fields)


def get_sms_usage(client, school):
    return read_json(client.get("/sms-usage", query_string={"school_id": school.id}))


def post_callback(path, **options):
    client = application_under_test.get().test_client()
    return client.post(path, query_string={"token": CALLBACK_TOKEN}, **options)


def post_report(message_id, status):
    return post_callback("/gateway/reports", json={"id": message_id, "status": status})


def post_reply(body, phone=SMS_PHONE, **fields):
    return post_callback("/gateway/inbound", json={"phone": phone, "body": body} | fields)


def get_conversation_detail(client, message):
    return client.get(f"/conversations/{message['conversation_id']}")


def put_read_marker(client, message):
    path = f"/conversations/{message['conversation_id']}/read-marker"
    return client.put(path, json={"message_id": message["id"]})
