"""The messages of a conversation."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, exists, select
from sqlalchemy.orm import aliased

from nipo.access.entities import get_entity
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.messages.schemas import MessagePage, MessageResponse
from nipo.integrations.clock import get_now
from nipo.models import Conversation, Member, Message, Notification, ReadMarker
from nipo.rules.enums import DeliveryState, MessageSource, NotificationKind, NotSentReason
from nipo.schemas.base import ListQuery

MAX_RECENT_REPLY_AGE = timedelta(days=7)

# False for a supervisor while each message of the Conversation is confidential.
HAS_READABLE_MESSAGE = exists().where(Message.conversation_id == Conversation.id)

_Parent = aliased(Member)

# A parent who has an account, but no push token or phone, still gets the message in the app.
_IS_APP_ONLY = and_(
    _Parent.user_id.is_not(None),
    Notification.not_sent_reason.is_not_distinct_from(NotSentReason.NO_CONTACT),
)
_IS_READ_BY_PARENT = exists().where(
    ReadMarker.conversation_id == Conversation.id,
    ReadMarker.member_id == Conversation.parent_member_id,
    ReadMarker.read_until >= Message.created_at,
)
_SELECT_MESSAGE_DETAILS = (
    select(Message, Notification, Member.display_name, _IS_READ_BY_PARENT)
    .select_from(Message)
    .join(Conversation, Conversation.id == Message.conversation_id)
    .join(_Parent, _Parent.id == Conversation.parent_member_id)
    .outerjoin(Member, Member.id == Message.author_member_id)
    .outerjoin(
        Notification,
        and_(
            Notification.message_id == Message.id,
            Notification.recipient_member_id == _Parent.id,
            ~_IS_APP_ONLY,
        ),
    )
    .order_by(Message.created_at.desc(), Message.id.desc())
)


def list_messages(conversation_id: UUID, query: ListQuery) -> MessagePage:
    conversation = get_entity(Conversation, conversation_id, school_id=query.school_id)
    statement = select(Message.id).filter_by(conversation_id=conversation.id)
    rows, next_cursor = fetch_page(
        statement, query, [Message.created_at, Message.id], descending=True
    )
    items = fetch_message_details([message_id for (message_id,) in rows])
    return MessagePage(items=items, next_cursor=next_cursor)


def list_written_messages(pupil_id: UUID, limit: int) -> list[MessageResponse]:
    """Return what people last wrote about the pupil in the caller's conversations, newest first."""
    message_ids = db.session.scalars(
        select(Message.id)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .where(Conversation.pupil_id == pupil_id, Message.source != MessageSource.AUTOMATIC)
        .order_by(Message.created_at.desc())
        .limit(limit)
    )
    return fetch_message_details(message_ids.all())


def filter_pupils_with_recent_reply(pupil_ids: Collection[UUID]) -> set[UUID]:
    """Only the caller's conversations count."""
    statement = (
        select(Conversation.pupil_id)
        .join(Message, Message.conversation_id == Conversation.id)
        .where(
            Conversation.pupil_id.in_(pupil_ids),
            Message.source == MessageSource.PARENT,
            Message.created_at > get_now() - MAX_RECENT_REPLY_AGE,
        )
    )
    return set(db.session.scalars(statement))


# Only admins read the outbox and the member rows of parents and admins.
@bypass_row_policies()
def fetch_message_details(message_ids: Collection[UUID]) -> list[MessageResponse]:
    """Return the messages, newest first. The caller may read each of message_ids."""
    rows = db.session.execute(_SELECT_MESSAGE_DETAILS.where(Message.id.in_(message_ids)))
    return [
        MessageResponse.from_entity(
            message,
            kind=notification.kind if notification else NotificationKind.MESSAGE,
            author_name=author_name,
            delivery_state=notification.delivery_state if notification else DeliveryState.SENT,
            channel=notification.channel if notification else None,
            not_sent_reason=notification.not_sent_reason if notification else None,
            is_read_by_parent=is_read_by_parent,
        )
        for message, notification, author_name, is_read_by_parent in rows
    ]
