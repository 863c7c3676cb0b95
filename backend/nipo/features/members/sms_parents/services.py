from collections.abc import Set
from uuid import UUID, uuid4

from sqlalchemy import select, update

from nipo.access.authorization import authorize_write
from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.session import db, has_row, insert_entity
from nipo.features.conversations.services import move_conversations
from nipo.features.members.parent_links.services import list_linked_pupil_ids
from nipo.features.members.phones.services import assign_phone, list_opted_out_phones
from nipo.features.members.sms_parents.queries import list_phone_groups
from nipo.features.members.sms_parents.schemas import SmsParentsCreate
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Conversation, Excuse, Invite, Member, Notification, ParentLink
from nipo.rules.enums import Role


def create_sms_parents(caller: Caller, payload: SmsParentsCreate) -> int:
    """Link each pupil in scope to a parent with their parent_phone. Return the pupil count."""
    school_id = authorize_write(caller, payload.school_id, Permission.MANAGE_MEMBERS).school_id
    confirmed_phones = set(payload.confirmed_phones)
    opted_out_phones = list_opted_out_phones(school_id)
    links = []
    for group in list_phone_groups(payload):
        parent = group.parent
        for pupil in group.pupils:
            if parent is None or group.phone not in confirmed_phones:
                parent = Member(
                    id=uuid4(),
                    school_id=school_id,
                    role=Role.PARENT,
                    phone=group.phone,
                    sms_enabled=group.phone not in opted_out_phones,
                )
                db.session.add(parent)
            parent.is_sms_contact = True
            links.append(
                ParentLink(school_id=school_id, parent_member_id=parent.id, pupil_id=pupil.id)
            )
    db.session.flush()
    db.session.add_all(links)

    pupil_ids = [link.pupil_id for link in links]
    publish_change(school_id, Topic.MEMBERS, Permission.READ_PUPIL_DETAILS, pupil_ids=pupil_ids)
    return len(links)


def move_sms_parents(pupil_ids: Set[UUID], previous_phone: str, phone: str | None) -> None:
    """Move the pupils' SMS from previous_phone to phone, or stop them when phone is None."""
    linked_parent_ids = select(ParentLink.parent_member_id).where(
        ParentLink.pupil_id.in_(pupil_ids)
    )
    parents = db.session.scalars(
        select(Member)
        .filter_by(phone=previous_phone, active=True)
        .where(Member.id.in_(linked_parent_ids))
    ).all()
    for parent in parents:
        if parent.user_id is None:
            _move_sms_parent(parent, pupil_ids, phone)
            publish_change(parent.school_id, Topic.MEMBERS, Permission.MANAGE_MEMBERS)


def _move_sms_parent(parent: Member, pupil_ids: Set[UUID], phone: str | None) -> None:
    if not list_linked_pupil_ids(parent) <= pupil_ids:
        parent = _split_parent(parent, pupil_ids)
    is_invited = db.session.scalar(select(Invite.id).filter_by(member_id=parent.id)) is not None
    has_messages = has_row(Conversation.parent_member_id == parent.id)
    has_excuses = has_row(Excuse.author_member_id == parent.id)
    if phone or parent.display_name or is_invited or has_messages or has_excuses:
        assign_phone(parent, phone)
    else:
        db.session.delete(parent)


def _split_parent(parent: Member, pupil_ids: Set[UUID]) -> Member:
    """Return a new parent, who takes over the links and the messages of pupil_ids."""
    new_parent = insert_entity(
        Member(school_id=parent.school_id, role=parent.role, is_sms_contact=True)
    )
    db.session.execute(
        update(ParentLink)
        .where(ParentLink.parent_member_id == parent.id, ParentLink.pupil_id.in_(pupil_ids))
        .values(parent_member_id=new_parent.id)
    )
    db.session.execute(
        update(Notification)
        .where(Notification.recipient_member_id == parent.id, Notification.pupil_id.in_(pupil_ids))
        .values(recipient_member_id=new_parent.id)
    )
    move_conversations(parent, new_parent, pupil_ids)
    return new_parent
