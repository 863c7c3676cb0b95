"""Stores automatic and written messages. Callers lock the school or its deliveries."""

from datetime import timedelta
from uuid import UUID

from nipo.database.access import bypass_row_policies
from nipo.database.session import insert_entity
from nipo.features.notifications.conversations.queries import find_conversation, list_staff_ids
from nipo.features.notifications.queries import list_admin_ids
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change_to_members
from nipo.models import Conversation, Message, Pupil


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

    reader_ids = {parent_member_id, *list_admin_ids(pupil.school_id), *list_staff_ids(conversation)}
    if author_id := message.author_member_id:
        # The author's unread counts do not change.
        reader_ids.discard(author_id)
        publish_change_to_members(pupil.school_id, Topic.DELIVERIES, [author_id])
    publish_change_to_members(pupil.school_id, Topic.MESSAGES, reader_ids)
    return conversation
