"""Stores conversations. Callers have authorized the change and hold the school's lock."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, or_, select, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db, insert_entity
from nipo.features.conversations.queries import find_conversation, list_admins, list_staff_ids
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change_to_members
from nipo.models import (
    Announcement,
    AnnouncementRecipient,
    Conversation,
    Excuse,
    Member,
    Message,
    Pupil,
    ReadMarker,
)


@bypass_row_policies()
def append_message(
    message: Message, pupil: Pupil, parent_member_id: UUID, teacher_member_id: UUID | None = None
) -> Conversation:
    """Insert message in the conversation of these parties, which its first message creates."""
    conversation = find_conversation(pupil, parent_member_id, teacher_member_id)
    if conversation:
        earliest_time = conversation.last_message_at + timedelta.resolution
        conversation.last_message_at = max(get_now(), earliest_time)
    else:
        conversation = insert_entity(
            Conversation(
                school_id=pupil.school_id,
                pupil_id=pupil.id,
                parent_member_id=parent_member_id,
                teacher_member_id=teacher_member_id,
                last_message_at=get_now(),
            )
        )
    message.school_id = conversation.school_id
    message.conversation_id = conversation.id
    message.created_at = conversation.last_message_at
    insert_entity(message)

    admin_ids = [admin.id for admin in list_admins(pupil.school_id)]
    reader_ids = {parent_member_id, *admin_ids, *list_staff_ids(conversation)}
    publish_change_to_members(pupil.school_id, Topic.MESSAGES, reader_ids)
    return conversation


@bypass_row_policies()
def move_conversations(source: Member, target: Member, pupil_ids: Collection[UUID]) -> None:
    """Give source's conversations about pupil_ids to target, another record of the same parent.

    The excuses that were made from source's replies follow.
    """
    db.session.execute(
        update(Excuse)
        .where(Excuse.author_member_id == source.id, Excuse.pupil_id.in_(pupil_ids))
        .values(author_member_id=target.id)
    )
    rows = db.session.execute(
        select(Conversation, Pupil)
        .join(Pupil, Pupil.id == Conversation.pupil_id)
        .where(Conversation.parent_member_id == source.id, Pupil.id.in_(pupil_ids))
    ).all()
    for conversation, pupil in rows:
        update_messages = update(Message).filter_by(conversation_id=conversation.id)
        db.session.execute(
            update_messages.filter_by(author_member_id=source.id).values(author_member_id=target.id)
        )
        if existing := find_conversation(pupil, target.id, conversation.teacher_member_id):
            db.session.execute(update_messages.values(conversation_id=existing.id))
            existing.last_message_at = max(existing.last_message_at, conversation.last_message_at)
            db.session.delete(conversation)
        else:
            conversation.parent_member_id = target.id


@bypass_row_policies()
def erase_messages(member: Member) -> None:
    """Delete the member's conversations, and everything that they wrote elsewhere."""
    statements = (
        delete(Message).filter_by(author_member_id=member.id),
        delete(Announcement).filter_by(author_member_id=member.id),
        delete(AnnouncementRecipient).filter_by(member_id=member.id),
        delete(ReadMarker).filter_by(member_id=member.id),
        delete(Conversation).where(
            Conversation.school_id == member.school_id,
            or_(
                Conversation.parent_member_id == member.id,
                Conversation.teacher_member_id == member.id,
                ~exists().where(Message.conversation_id == Conversation.id),
            ),
        ),
    )
    for statement in statements:
        db.session.execute(statement)
