from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import has_pupil_permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.members.schemas import LinkedPupilResponse, ParentContactResponse, SiblingPage
from nipo.models import ClassGroup, Member, ParentLink, Pupil
from nipo.rules.grouping import group_by_key

SELECT_LINKED_PUPILS = select(
    Pupil.id,
    Pupil.first_name,
    Pupil.last_name,
    ClassGroup.name.label("class_name"),
    Pupil.parent_phone,
).join(ClassGroup, ClassGroup.id == Pupil.class_id)


def fetch_linked_pupils(
    member_ids: Collection[UUID],
) -> defaultdict[UUID, list[LinkedPupilResponse]]:
    """Return each member's linked pupils by member id."""
    rows = db.session.execute(
        SELECT_LINKED_PUPILS.add_columns(ParentLink.parent_member_id)
        .join(ParentLink, ParentLink.pupil_id == Pupil.id)
        .where(ParentLink.parent_member_id.in_(member_ids))
        .order_by(Pupil.sort_key, Pupil.id)
    )
    return group_by_key(
        (row.parent_member_id, LinkedPupilResponse.model_validate(row)) for row in rows
    )


def list_linked_pupil_ids(member: Member) -> set[UUID]:
    statement = select(ParentLink.pupil_id).where(ParentLink.parent_member_id == member.id)
    return set(db.session.scalars(statement))


def list_siblings(caller: Caller, pupil_id: UUID) -> SiblingPage:
    pupil = get_entity(Pupil, pupil_id)
    caller.require_member(pupil.school_id, Permission.MANAGE_MEMBERS)
    rows = db.session.execute(
        SELECT_LINKED_PUPILS.where(
            Pupil.school_id == pupil.school_id,
            Pupil.id != pupil.id,
            Pupil.parent_phone.is_not(None),
            Pupil.parent_phone == pupil.parent_phone,
        ).order_by(Pupil.sort_key, Pupil.id)
    )
    return SiblingPage(items=list(map(LinkedPupilResponse.model_validate, rows)), next_cursor=None)


def list_parent_contacts(caller: Caller, pupil: Pupil) -> list[ParentContactResponse] | None:
    """Return the family's distinct phone numbers, or None when the caller may not read them."""
    if not has_pupil_permission(caller, Permission.READ_PARENT_CONTACTS, pupil.id):
        return None
    return fetch_parent_contacts([pupil])[pupil.id]


# A supervisor reads a family's numbers, but not its members.
@bypass_row_policies()
def fetch_parent_contacts(pupils: Collection[Pupil]) -> dict[UUID, list[ParentContactResponse]]:
    """Return the contacts by pupil id. The caller holds READ_PARENT_CONTACTS for pupils."""
    names_by_pupil_id: dict[UUID, dict[str, str | None]] = {pupil.id: {} for pupil in pupils}
    rows = db.session.execute(
        select(ParentLink.pupil_id, Member.phone, Member.display_name)
        .join(Member, Member.id == ParentLink.parent_member_id)
        .where(ParentLink.pupil_id.in_(names_by_pupil_id), Member.active)
        .order_by(Member.sort_key, Member.phone)
    )
    for pupil_id, phone, name in rows:
        if phone:
            names_by_pupil_id[pupil_id][phone] = name
    for pupil in pupils:
        if pupil.parent_phone:
            names_by_pupil_id[pupil.id].setdefault(pupil.parent_phone, None)
    return {
        pupil_id: [ParentContactResponse(name=name, phone=phone) for phone, name in names.items()]
        for pupil_id, names in names_by_pupil_id.items()
    }
