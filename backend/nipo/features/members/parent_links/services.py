from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select, update

from nipo.access.entities import get_entities
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.errors import InvalidInputError
from nipo.features.members.parent_links.queries import list_linked_pupil_ids
from nipo.features.notifications.conversations.queries import find_conversation
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Conversation, Excuse, Member, Message, ParentLink, Pupil


def replace_parent_links(member: Member, pupil_ids: Collection[UUID]) -> None:
    if not member.is_parent:
        message = f"member_id={member.id} has role={member.role}; only a parent has linked pupils"
        raise InvalidInputError("member_not_parent", message, field="pupil_ids")

    previous_ids = list_linked_pupil_ids(member)
    for pupil in get_entities(Pupil, set(pupil_ids) - previous_ids, school_id=member.school_id):
        db.session.add(
            ParentLink(school_id=member.school_id, parent_member_id=member.id, pupil_id=pupil.id)
        )
    # Published while the removed links exist, so that the parent's app drops those pupils.
    publish_change(
        member.school_id,
        Topic.MEMBERS,
        Permission.READ_PUPIL_DETAILS,
        pupil_ids=previous_ids ^ set(pupil_ids),
    )
    db.session.execute(
        delete(ParentLink).where(
            ParentLink.parent_member_id == member.id, ParentLink.pupil_id.not_in(pupil_ids)
        )
    )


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
