from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.members.invites.schemas import InvitePage, InviteQuery, InviteResponse
from nipo.features.members.parent_links.queries import fetch_linked_pupils
from nipo.integrations.clock import get_now
from nipo.models import Invite, Member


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
    rows = db.session.execute(
        select(Member.id, Member.display_name).where(Member.id.in_(member_ids))
    )
    member_names = {row.id: row.display_name for row in rows}
    pupils = fetch_linked_pupils(member_ids)
    return [
        InviteResponse(
            id=invite.id,
            code=invite.code,
            school_id=invite.school_id,
            role=invite.role,
            expires_at=invite.expires_at,
            used_by=invite.used_by,
            member_id=invite.member_id,
            display_name=member_names.get(invite.member_id),
            pupils=pupils[invite.member_id] if invite.member_id else [],
        )
        for invite in invites
    ]
