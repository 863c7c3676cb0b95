from uuid import UUID

from sqlalchemy import select

from nipo.access.authorization import authorize_write, load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db, has_row, insert_entity
from nipo.database.transactions import lock_school
from nipo.errors import ConflictError, InvalidInputError
from nipo.features.members.parent_links.queries import list_linked_pupil_ids
from nipo.features.members.parent_links.services import replace_parent_links
from nipo.features.members.phones.services import assign_phone, change_phone, set_sms_enabled
from nipo.features.members.queries import find_user_member
from nipo.features.members.revocation.queries import list_included_members
from nipo.features.members.revocation.services import (
    publish_member_change,
    restore_member,
    revoke_members,
)
from nipo.features.members.schemas import MemberCreate, MemberUpdate, ParentLinksUpdate
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import DeletionRequest, Member, ParentLink
from nipo.rules.enums import Role
from nipo.rules.names import build_sort_key
from nipo.rules.phones import validate_optional_phone


def create_member(caller: Caller, payload: MemberCreate) -> Member:
    school = authorize_write(caller, payload.school_id, Permission.MANAGE_MEMBERS).school
    if member := find_created_entity(Member, payload.id, school_id=school.id):
        return member
    if payload.display_name is None and not payload.pupil_ids:
        message = "display_name is required without pupil_ids"
        raise InvalidInputError("validation_failed", message, field="display_name")

    phone = validate_optional_phone(payload.phone, school.country, field="phone")
    member = _find_duplicate_parent(payload, phone) or insert_entity(
        Member(id=payload.id, school_id=school.id, role=payload.role)
    )
    member.display_name = payload.display_name or member.display_name
    member.is_sms_contact |= payload.is_sms_contact
    assign_phone(member, phone)
    if payload.pupil_ids:
        replace_parent_links(member, list_linked_pupil_ids(member).union(payload.pupil_ids))
    publish_change(school.id, Topic.MEMBERS)
    return member


def _find_duplicate_parent(payload: MemberCreate, phone: str | None) -> Member | None:
    """Find a parent without an account who has phone and one of the pupils, and no other name."""
    if phone is None or not payload.pupil_ids:
        return None
    statement = (
        select(Member)
        .filter_by(school_id=payload.school_id, role=payload.role, phone=phone, active=True)
        .join(ParentLink, ParentLink.parent_member_id == Member.id)
        .where(ParentLink.pupil_id.in_(payload.pupil_ids), Member.user_id.is_(None))
    )
    if payload.display_name:
        statement = statement.where(Member.sort_key.in_(["", build_sort_key(payload.display_name)]))
    return db.session.scalar(statement)


def update_member(caller: Caller, member_id: UUID, payload: MemberUpdate) -> Member:
    member, caller_member = load_for_write(caller, Member, member_id, Permission.EDIT_OWN_PROFILE)
    if member.user_id != caller.user.id or payload.active is not None:
        caller.require_member(member.school_id, Permission.MANAGE_MEMBERS)
    require_no_deletion_request(member)
    included_members = list_included_members(member, payload.related_member_ids)

    # The row policy lets only an admin write a member, since it cannot restrict columns.
    with bypass_row_policies():
        member.display_name = payload.display_name or member.display_name
        if "phone" in payload.model_fields_set:
            country = caller_member.school.country
            phone = validate_optional_phone(payload.phone, country, field="phone")
            change_phone(member, phone, is_self_declared=member.user_id == caller.user.id)
        if payload.sms_enabled is not None:
            set_sms_enabled(member, is_enabled=payload.sms_enabled)

        if payload.active is False:
            revoke_members(other for other in (member, *included_members) if other.active)
            return member
        if payload.active:
            restore_member(member)
        publish_member_change(member)
    return member


def update_parent_links(caller: Caller, member_id: UUID, payload: ParentLinksUpdate) -> Member:
    member, _ = load_for_write(caller, Member, member_id, Permission.MANAGE_MEMBERS)
    require_no_deletion_request(member)
    replace_parent_links(member, payload.pupil_ids)
    return member


@bypass_row_policies()
def appoint_member(school_id: UUID, user_id: UUID, role: Role, display_name: str | None) -> None:
    """Give the user an active membership with role. Their other memberships do not change."""
    member = find_user_member(school_id, user_id, role) or insert_entity(
        Member(school_id=school_id, user_id=user_id, role=role, display_name=display_name)
    )
    require_no_deletion_request(member)
    restore_member(member)
    publish_member_change(member)


def lock_user_members(user_id: UUID) -> list[Member]:
    """Return the user's members, active or not, as read under their schools' write locks."""
    # Concurrent transactions lock the schools in the same order, so they cannot deadlock.
    statement = select(Member).filter_by(user_id=user_id).order_by(Member.school_id)
    members = db.session.scalars(statement).all()
    for member in members:
        lock_school(member.school_id)
        db.session.refresh(member)
    return [member for member in members if member.user_id == user_id]


def require_no_deletion_request(member: Member) -> None:
    if has_row(DeletionRequest.member_id == member.id):
        raise ConflictError("deletion_requested", f"member_id={member.id} has a deletion request")
