from collections import defaultdict
from collections.abc import Mapping, Set
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import update

from nipo.access.authorization import authorize_write
from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.session import db, has_row, insert_entity
from nipo.features.members.parent_links.services import move_conversations
from nipo.features.members.phones.services import assign_new_phones, list_opted_out_phones
from nipo.features.members.sms_parents.queries import fetch_sms_parent_links, list_phone_groups
from nipo.features.members.sms_parents.schemas import SmsParentsCreate
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Conversation, Excuse, Invite, Member, Notification, ParentLink
from nipo.rules.enums import Role


class PhoneChange(NamedTuple):
    previous_phone: str
    phone: str | None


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


def move_sms_parents(school_id: UUID, changes: Mapping[UUID, PhoneChange]) -> None:
    """Apply the change of each pupil id to the pupil's SMS-only parents. A None phone stops SMS."""
    phones = {}
    for parent, linked_pupil_ids in fetch_sms_parent_links(changes).items():
        pupil_ids_by_phone = defaultdict(set)
        for pupil_id in linked_pupil_ids:
            if (change := changes.get(pupil_id)) and change.previous_phone == parent.phone:
                pupil_ids_by_phone[change.phone].add(pupil_id)
        remaining_pupil_ids = set(linked_pupil_ids)
        for phone, pupil_ids in pupil_ids_by_phone.items():
            remaining_pupil_ids -= pupil_ids
            phones[_split_parent(parent, pupil_ids) if remaining_pupil_ids else parent] = phone
    if not phones:
        return
    for parent in [item for item, phone in phones.items() if not phone and _is_unused(item)]:
        db.session.delete(parent)
        del phones[parent]
    assign_new_phones(school_id, phones)
    publish_change(school_id, Topic.MEMBERS, Permission.MANAGE_MEMBERS)


def _is_unused(parent: Member) -> bool:
    return not (
        parent.display_name
        or has_row(Invite.member_id == parent.id)
        or has_row(Conversation.parent_member_id == parent.id)
        or has_row(Excuse.author_member_id == parent.id)
    )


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
