from uuid import UUID

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import require_pupil_member
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.errors import ConflictError, ForbiddenError, InaccessibleIdError, InvalidInputError
from nipo.features.members.supervisors.queries import has_supervisor
from nipo.features.messages.recipients.queries import (
    Parties,
    find_writable_parties,
    list_writable_parties,
)
from nipo.features.messages.schemas import ConversationSide, MessageCreate, ReadMarkerUpdate
from nipo.features.notifications.conversations.queries import list_staff_ids
from nipo.features.notifications.conversations.services import append_message
from nipo.features.notifications.delivery.queries import plan_delivery
from nipo.features.notifications.services import enqueue_notifications
from nipo.features.notifications.sms.rules import count_sms_segments
from nipo.features.notifications.sms.services import reserve_sms_segments
from nipo.features.notifications.texts.queries import build_message_content
from nipo.integrations.live_events import Topic, publish_change_to_members
from nipo.integrations.notifier import SmsMessage
from nipo.models import Conversation, Message, Notification, Pupil, ReadMarker, School
from nipo.rules.enums import MessageSource, NotificationKind


def create_message(caller: Caller, payload: MessageCreate) -> Message:
    conversation = (
        get_entity(Conversation, payload.conversation_id) if payload.conversation_id else None
    )
    pupil_id = conversation.pupil_id if conversation else payload.pupil_id
    if pupil_id is None:
        raise InvalidInputError(
            "recipient_required", "give conversation_id or pupil_id", field="pupil_id"
        )
    if payload.pupil_id not in (None, pupil_id):
        raise ForbiddenError(f"the conversation is not about pupil_id={payload.pupil_id}")
    pupil, _ = load_for_write(caller, Pupil, pupil_id, Permission.EXCHANGE_MESSAGES)
    require_pupil_member(caller, Permission.EXCHANGE_MESSAGES, pupil)
    if message := find_created_entity(Message, payload.id, school_id=pupil.school_id):
        if message.author_member_id not in caller.member_ids:
            raise InaccessibleIdError(Message.__tablename__, payload.id)
        return message

    parties = (
        find_writable_parties(caller, pupil, conversation)
        if conversation
        else _resolve_parties(caller, pupil, payload)
    )
    if parties is None:
        raise ForbiddenError(
            f"the caller cannot write in conversation_id={payload.conversation_id}"
        )
    return send_message(
        payload.id, payload.body, pupil, parties, is_confidential=payload.is_confidential
    )


def _resolve_parties(caller: Caller, pupil: Pupil, payload: MessageCreate) -> Parties:
    candidates = [
        parties
        for parties in list_writable_parties(caller, pupil)
        if payload.parent_member_id in (None, parties.parent.id)
        and payload.teacher_member_id in (None, parties.teacher_id)
    ]
    if not candidates and (payload.parent_member_id or payload.teacher_member_id):
        raise ForbiddenError(f"the member ids name no message recipient of pupil_id={pupil.id}")
    if not candidates:
        raise ConflictError("parent_not_linked", f"pupil_id={pupil.id} has no linked parent")
    parent_count = len({parties.parent.id for parties in candidates})
    if candidates[0].side is ConversationSide.STAFF and parent_count > 1:
        message = f"pupil_id={pupil.id} has {parent_count} parents; give parent_member_id"
        raise InvalidInputError("recipient_required", message, field="parent_member_id")
    return candidates[0]


@bypass_row_policies()
def send_message(
    message_id: UUID, body: str, pupil: Pupil, parties: Parties, *, is_confidential: bool = False
) -> Message:
    """Store what parties.author wrote, and notify the other side."""
    is_from_parent = parties.side is ConversationSide.PARENT
    source = MessageSource.PARENT if is_from_parent else MessageSource.STAFF
    message = Message(id=message_id, source=source, author_member_id=parties.author.id, body=body)
    if parties.teacher is None:
        message.is_confidential = is_confidential or not has_supervisor(pupil.class_id)
    conversation = append_message(message, pupil, parties.parent.id, parties.teacher_id)
    recipient_ids = (
        list_staff_ids(conversation, is_confidential=message.is_confidential)
        if is_from_parent
        else [parties.parent.id]
    )
    notifications = [
        Notification(
            school_id=pupil.school_id,
            kind=NotificationKind.MESSAGE,
            pupil_id=pupil.id,
            message_id=message.id,
            recipient_member_id=member_id,
        )
        for member_id in recipient_ids
    ]
    enqueue_notifications(notifications)
    if not is_from_parent and parties.parent.user_id is None:
        _reserve_sms(notifications[0])
    return message


def _reserve_sms(notification: Notification) -> None:
    """A parent without an account reads only the SMS, so the limit refuses the message itself."""
    sms = plan_delivery(notification, build_message_content(notification))
    if isinstance(sms, SmsMessage):
        notification.sms_segment_count = count_sms_segments(sms.body)
        school = db.session.get_one(School, notification.school_id)
        reserve_sms_segments(school, notification.sms_segment_count, is_automatic=False)


def mark_conversation_read(
    caller: Caller, conversation_id: UUID, payload: ReadMarkerUpdate
) -> None:
    conversation, member = load_for_write(
        caller, Conversation, conversation_id, Permission.EXCHANGE_MESSAGES
    )
    message = get_entity(Message, payload.message_id)
    if message.conversation_id != conversation.id:
        raise InaccessibleIdError(Message.__tablename__, message.id)
    is_parent = conversation.parent_member_id in caller.member_ids
    _advance_read_marker(
        conversation, conversation.parent_member_id if is_parent else member.id, message
    )


@bypass_row_policies()
def _advance_read_marker(conversation: Conversation, member_id: UUID, message: Message) -> None:
    marker = db.session.get(ReadMarker, (conversation.id, member_id))
    if marker and marker.read_until >= message.created_at:
        return
    db.session.merge(
        ReadMarker(
            school_id=conversation.school_id,
            conversation_id=conversation.id,
            member_id=member_id,
            read_until=message.created_at,
        )
    )
    publish_change_to_members(conversation.school_id, Topic.MESSAGES, [member_id])
    if member_id == conversation.parent_member_id:
        staff_ids = list_staff_ids(conversation)
        publish_change_to_members(conversation.school_id, Topic.DELIVERIES, staff_ids)
