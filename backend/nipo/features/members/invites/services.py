from uuid import UUID

from sqlalchemy import delete, exists, select, union, update

from nipo.access.authorization import authorize_write, load_for_write, lock_school_for_caller
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entity
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db, has_row, insert_entity
from nipo.errors import ConflictError, InvalidInputError
from nipo.features.members.invites.queries import build_redeemable_condition
from nipo.features.members.invites.rules import (
    INVITE_LIFETIME,
    generate_invite_code,
    normalize_invite_code,
)
from nipo.features.members.invites.schemas import InviteCreate, InviteRedemption
from nipo.features.members.parent_links.queries import list_linked_pupil_ids
from nipo.features.members.parent_links.services import move_conversations, replace_parent_links
from nipo.features.members.phones.services import assign_phone, change_phone, record_account_phone
from nipo.features.members.queries import find_user_member
from nipo.features.members.revocation.services import restore_member
from nipo.features.members.services import require_no_deletion_request
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Conversation, Excuse, Invite, Member, Message, Notification, School
from nipo.rules.phones import validate_optional_phone


def create_invite(caller: Caller, payload: InviteCreate) -> Invite:
    authorize_write(caller, payload.school_id, Permission.MANAGE_MEMBERS)
    if invite := find_created_entity(Invite, payload.id, school_id=payload.school_id):
        return invite
    if payload.member_id is not None:
        member = get_entity(Member, payload.member_id, school_id=payload.school_id)
        if member.role != payload.role or member.user_id is not None or not member.active:
            message = f"member_id={member.id} is not an active {payload.role} without an account"
            raise InvalidInputError("member_not_invitable", message, field="member_id")

    publish_change(payload.school_id, Topic.MEMBERS, Permission.MANAGE_MEMBERS)
    return issue_invite(Invite(**payload.model_dump()))


def issue_invite(invite: Invite) -> Invite:
    """Give invite a code and an expiry, and insert it."""
    invite.code = _generate_unique_code()
    invite.expires_at = get_now() + INVITE_LIFETIME
    return insert_entity(invite)


def revoke_invite(caller: Caller, invite_id: UUID) -> None:
    invite, _ = load_for_write(caller, Invite, invite_id, Permission.MANAGE_MEMBERS)
    if invite.used_at is not None:
        raise ConflictError("invite_used", f"invite_id={invite_id} has been redeemed")
    db.session.delete(invite)
    if invite.member_id is not None:
        _delete_unclaimed_parent(invite.member_id)
    publish_change(invite.school_id, Topic.MEMBERS, Permission.MANAGE_MEMBERS)


@bypass_row_policies()
def redeem_invite(caller: Caller, payload: InviteRedemption) -> Member:
    invite = _lock_invite(caller, normalize_invite_code(payload.code))
    own_member = find_user_member(invite.school_id, caller.user.id, invite.role)
    if own_member is not None and invite.used_at is not None:
        return own_member

    invite.used_at, invite.used_by = get_now(), caller.user.id
    bound_member = _resolve_bound_member(invite)
    if own_member is not None:
        _extend_membership(own_member, bound_member)
    member = (
        own_member
        or bound_member
        or insert_entity(Member(school_id=invite.school_id, role=invite.role))
    )

    country = db.session.get_one(School, invite.school_id).country
    member.user_id = caller.user.id
    member.display_name = payload.display_name or member.display_name
    if member.display_name is None:
        message = "display_name is required, since the invite names nobody"
        raise InvalidInputError("validation_failed", message, field="display_name")
    if phone := validate_optional_phone(payload.phone, country, field="phone"):
        change_phone(member, phone, is_self_declared=True)
    if caller.user.phone:
        record_account_phone(member, caller.user.phone)
    db.session.execute(delete(Invite).filter_by(member_id=member.id, used_at=None))
    publish_change(invite.school_id, Topic.MEMBERS)
    return member


def _resolve_bound_member(invite: Invite) -> Member | None:
    """For an invite that names a pupil, insert a parent who is linked to her."""
    if invite.pupil_id is None:
        return get_entity(Member, invite.member_id) if invite.member_id else None
    parent = insert_entity(Member(school_id=invite.school_id, role=invite.role))
    replace_parent_links(parent, [invite.pupil_id])
    return parent


@bypass_row_policies()
def _generate_unique_code() -> str:
    code = generate_invite_code()
    while has_row(Invite.code == code):
        code = generate_invite_code()
    return code


def _lock_invite(caller: Caller, code: str) -> Invite:
    """Return the invite as read under its school's write lock.

    It is redeemable, or the caller has redeemed it and still has that membership.
    """
    is_repeat = exists().where(
        Invite.used_by == caller.user.id,
        Member.user_id == caller.user.id,
        Member.school_id == Invite.school_id,
        Member.role == Invite.role,
        Member.active,
    )
    school_id = db.session.scalar(select(Invite.school_id).where(Invite.code == code))
    if school_id is not None:
        lock_school_for_caller(caller, school_id)
        statement = select(Invite).where(
            Invite.code == code, build_redeemable_condition() | is_repeat
        )
        if invite := db.session.scalar(statement):
            return invite
    raise InvalidInputError("invite_invalid", "code is unknown, expired or used", field="code")


def _extend_membership(member: Member, bound_member: Member | None) -> None:
    """Apply an invite for a role that the user already has, or had, in the school."""
    require_no_deletion_request(member)
    if bound_member is not None and not member.is_parent:
        # Merging two teachers could give one of them overlapping slots.
        code = "already_member" if member.active else "membership_revoked"
        raise ConflictError(code, f"the user has member_id={member.id}", field="code")
    if bound_member is None and member.active:
        raise ConflictError("already_member", f"the user has member_id={member.id}", field="code")

    if member.is_parent and not member.active:
        # The invite grants only its own pupils, not those linked before the revocation.
        replace_parent_links(member, [])
    restore_member(member)
    if bound_member is not None:
        _merge_parents(bound_member, member)


def _merge_parents(source: Member, target: Member) -> None:
    replace_parent_links(target, list_linked_pupil_ids(target) | list_linked_pupil_ids(source))
    if target.phone is None:
        assign_phone(target, source.phone)
    target.previous_phones = sorted((target.phones | source.phones) - {target.phone})
    db.session.execute(
        update(Notification)
        .filter_by(school_id=source.school_id, recipient_member_id=source.id)
        .values(recipient_member_id=target.id)
    )
    # These include the pupils to whom source is no longer linked.
    pupil_ids = union(
        select(Conversation.pupil_id).filter_by(parent_member_id=source.id),
        select(Excuse.pupil_id).filter_by(author_member_id=source.id),
    )
    move_conversations(source, target, db.session.scalars(pupil_ids).all())
    db.session.delete(source)


def _delete_unclaimed_parent(member_id: UUID) -> None:
    """A parent who was added only to be invited would otherwise keep receiving SMS."""
    db.session.execute(
        delete(Member)
        .filter_by(id=member_id, user_id=None, is_sms_contact=False)
        .where(~exists().where(Invite.member_id == member_id, build_redeemable_condition()))
        .where(Member.is_parent, ~exists().where(Message.author_member_id == member_id))
        .where(~exists().where(Excuse.author_member_id == member_id))
    )
