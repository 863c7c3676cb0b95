from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select

from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.errors import InvalidInputError
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Member, ParentLink, Pupil
from nipo.rules.enums import Role


def list_linked_pupil_ids(member: Member) -> set[UUID]:
    statement = select(ParentLink.pupil_id).where(ParentLink.parent_member_id == member.id)
    return set(db.session.scalars(statement))


def replace_parent_links(member: Member, pupil_ids: Collection[UUID]) -> None:
    if member.role != Role.PARENT:
        message = f"member_id={member.id} has role={member.role}; only a parent has linked pupils"
        raise InvalidInputError("member_not_parent", message, field="pupil_ids")

    previous_ids = list_linked_pupil_ids(member)
    for pupil_id in set(pupil_ids) - previous_ids:
        get_entity(Pupil, pupil_id, school_id=member.school_id)
        db.session.add(
            ParentLink(school_id=member.school_id, parent_member_id=member.id, pupil_id=pupil_id)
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
