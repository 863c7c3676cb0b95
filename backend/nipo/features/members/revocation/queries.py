"""The other records of a member's school that can be the same person."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, String, cast, or_, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entities, get_entity
from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.errors import ConflictError
from nipo.features.members.queries import build_member_responses
from nipo.features.members.schemas import MemberRelation, RelatedMemberPage, RelatedMemberResponse
from nipo.models import Member


def list_related_members(caller: Caller, member_id: UUID) -> RelatedMemberPage:
    member = get_entity(Member, member_id)
    caller.require_member(member.school_id, Permission.MANAGE_MEMBERS)
    relations = _fetch_relations(member)
    responses = build_member_responses(caller, list(relations))
    items = [
        RelatedMemberResponse(**dict(response), relation=relation)
        for response, relation in zip(responses, relations.values(), strict=True)
    ]
    return RelatedMemberPage(items=items, next_cursor=None)


def list_included_members(member: Member, related_ids: Collection[UUID] | None) -> Sequence[Member]:
    """Return the records that are revoked or erased with member.

    Without related_ids, those of a parent are the other parents with one of their numbers.
    """
    relations = _fetch_relations(member)
    if related_ids is None:
        return [other for other in relations if other.role == member.role]
    members = get_entities(Member, related_ids, school_id=member.school_id)
    for other in members:
        if other not in relations:
            message = f"member_id={other.id} shares no account or phone with member_id={member.id}"
            raise ConflictError("member_not_related", message, field="related_member_ids")
    return members


def _fetch_relations(member: Member) -> dict[Member, MemberRelation]:
    statement = (
        select(Member).filter_by(school_id=member.school_id).order_by(Member.role, Member.id)
    )
    memberships = (
        db.session.scalars(statement.filter_by(user_id=member.user_id)).all()
        if member.user_id
        else [member]
    )
    phones = {phone for membership in memberships for phone in membership.phones}
    parents = db.session.scalars(statement.where(Member.is_parent, _build_phone_condition(phones)))
    relations = dict.fromkeys(parents, MemberRelation.SAME_PHONE)
    relations |= dict.fromkeys(memberships, MemberRelation.SAME_ACCOUNT)
    return {other: relation for other, relation in relations.items() if other.id != member.id}


def _build_phone_condition(phones: Collection[str]) -> ColumnElement[bool]:
    """Match each Member whose phone or previous_phones has one of phones."""
    # SQLite and PostgreSQL share no operator for membership in a JSON array.
    previous_phones_json = cast(Member.previous_phones, String)
    return or_(
        Member.phone.in_(phones), *(previous_phones_json.contains(f'"{phone}"') for phone in phones)
    )
