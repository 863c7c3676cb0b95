from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.members.invites.schemas import InvitePage, InviteQuery, InviteResponse
from nipo.features.members.parent_links.queries import SELECT_LINKED_PUPILS, fetch_linked_pupils
from nipo.features.members.queries import fetch_member_names
from nipo.features.members.schemas import LinkedPupilResponse
from nipo.integrations.clock import get_now
from nipo.models import Invite, Member, Notification, Pupil
from nipo.rules.enums import NotificationKind


def build_redeemable_condition() -> ColumnElement[bool]:
    return and_(Invite.used_at.is_(None), Invite.expires_at > get_now())


def list_invites(caller: Caller, query: InviteQuery) -> InvitePage:
    statement = select(Invite).where(
        caller.build_school_filter(Invite.school_id, query.school_id, Permission.MANAGE_MEMBERS),
        build_redeemable_condition(),
    )
    if query.member_id is not None:
        member = get_entity(Member, query.member_id, school_id=query.school_id)
        statement = statement.where(Invite.member_id == member.id)

    rows, next_cursor = fetch_page(
        statement, query, [Invite.expires_at, Invite.id], descending=True
    )
    items = build_invite_responses([invite for (invite,) in rows])
    return InvitePage(items=items, next_cursor=next_cursor)


def build_invite_responses(invites: Sequence[Invite]) -> list[InviteResponse]:
    member_ids = [invite.member_id for invite in invites if invite.member_id]
    member_names = fetch_member_names(member_ids)
    pupils_by_owner_id = fetch_linked_pupils(member_ids)
    pupil_ids = [invite.pupil_id for invite in invites if invite.pupil_id]
    for pupil in db.session.execute(SELECT_LINKED_PUPILS.where(Pupil.id.in_(pupil_ids))):
        pupils_by_owner_id[pupil.id] = [LinkedPupilResponse.model_validate(pupil)]
    sms_states = {
        member_id: sms.delivery_state for member_id, sms in fetch_latest_sms(member_ids).items()
    }
    return [
        InviteResponse.from_entity(
            invite,
            display_name=member_names.get(invite.member_id),
            pupils=pupils_by_owner_id[invite.member_id or invite.pupil_id or invite.id],
            sms_state=sms_states.get(invite.member_id)
            if invite.member_id and invite.sms_link
            else None,
        )
        for invite in invites
    ]


def fetch_latest_sms(member_ids: Collection[UUID]) -> dict[UUID, Notification]:
    """Return the latest invite SMS by member id."""
    notifications = db.session.scalars(
        select(Notification)
        .filter_by(kind=NotificationKind.INVITE)
        .where(Notification.recipient_member_id.in_(member_ids))
        .order_by(Notification.created_at)
    )
    return {notification.recipient_member_id: notification for notification in notifications}
