"""Pupils whose alerts reach nobody, and the SMS-only parents that their parent_phone can give."""

from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, exists, func, or_, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.members.parent_links.queries import SELECT_LINKED_PUPILS, fetch_linked_pupils
from nipo.features.members.schemas import LinkedPupilResponse
from nipo.features.members.sms_parents.schemas import (
    SharedPhoneResponse,
    SmsParentPreviewResponse,
    SmsParentScope,
    UnreachablePupilPage,
    UnreachablePupilQuery,
    UnreachablePupilResponse,
    UnreachableReason,
)
from nipo.features.notifications.queries import build_channel_expression
from nipo.features.notifications.sms.queries import HAS_FAILING_PHONE
from nipo.models import ClassGroup, Member, ParentLink, Pupil, SmsOptOut
from nipo.rules.enums import NotificationChannel, OptOutReason
from nipo.rules.grouping import group_by_key


@dataclass
class PhoneGroup:
    """The pupils to link who have one phone."""

    phone: str
    pupils: list[LinkedPupilResponse] = field(default_factory=list)
    # A parent who already has the phone, and whom a confirmed group joins.
    parent: Member | None = None


def list_phone_groups(scope: SmsParentScope) -> list[PhoneGroup]:
    condition = build_unreachable_filter([scope.school_id]) & IS_LINKABLE
    if scope.class_id is not None:
        class_group = get_entity(ClassGroup, scope.class_id, school_id=scope.school_id)
        condition &= Pupil.class_id == class_group.id
    if scope.pupil_id is not None:
        condition &= Pupil.id == get_entity(Pupil, scope.pupil_id, school_id=scope.school_id).id

    groups: dict[str | None, PhoneGroup] = {}
    statement = SELECT_LINKED_PUPILS.where(condition).order_by(Pupil.sort_key, Pupil.id)
    with bypass_row_policies():
        for row in db.session.execute(statement):
            group = groups.setdefault(row.parent_phone, PhoneGroup(row.parent_phone))
            group.pupils.append(LinkedPupilResponse.model_validate(row))

    parents = db.session.scalars(
        select(Member)
        .filter_by(school_id=scope.school_id, active=True)
        .where(Member.is_parent, Member.phone.in_(groups))
        .order_by(Member.user_id.is_(None), Member.display_name.is_(None), Member.id)
    )
    for parent in parents:
        groups[parent.phone].parent = groups[parent.phone].parent or parent
    return list(groups.values())


def preview_sms_parents(caller: Caller, scope: SmsParentScope) -> SmsParentPreviewResponse:
    caller.require_member(scope.school_id, Permission.MANAGE_MEMBERS)
    groups = list_phone_groups(scope)
    linked_pupils = fetch_linked_pupils([group.parent.id for group in groups if group.parent])
    return SmsParentPreviewResponse(
        pupil_count=sum(len(group.pupils) for group in groups),
        shared_phones=[
            SharedPhoneResponse(
                phone=group.phone,
                pupils=group.pupils,
                parent_name=group.parent.display_name if group.parent else None,
                parent_pupils=linked_pupils[group.parent.id] if group.parent else [],
                parent_has_account=group.parent is not None and group.parent.user_id is not None,
            )
            for group in groups
            if group.parent or len(group.pupils) > 1
        ],
    )


def _build_active_parent_condition(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(
        ParentLink.pupil_id == Pupil.id,
        Member.id == ParentLink.parent_member_id,
        Member.active,
        condition,
    )


_HAS_REVOKED_PHONE = exists().where(
    SmsOptOut.school_id == Pupil.school_id,
    SmsOptOut.phone == Pupil.parent_phone,
    SmsOptOut.reason == OptOutReason.ACCESS_ENDED,
)

_REASON = case(
    (_build_active_parent_condition(~Member.sms_enabled), UnreachableReason.OPTED_OUT.value),
    (_build_active_parent_condition(HAS_FAILING_PHONE), UnreachableReason.SMS_FAILING.value),
    (Pupil.parent_phone.is_(None), UnreachableReason.NO_PHONE.value),
    (_HAS_REVOKED_PHONE, UnreachableReason.REVOKED.value),
    (
        _build_active_parent_condition(Member.phone == Pupil.parent_phone),
        UnreachableReason.NOT_MOBILE.value,
    ),
    else_=UnreachableReason.NOT_LINKED.value,
)
IS_LINKABLE = _REASON.in_([UnreachableReason.NOT_LINKED.value])


def build_unreachable_filter(school_ids: Collection[UUID]) -> ColumnElement[bool]:
    """The condition reads push tokens, so it requires bypass_row_policies()."""
    channel = build_channel_expression()
    is_reachable = or_(
        channel == NotificationChannel.PUSH.value, and_(channel.is_not(None), ~HAS_FAILING_PHONE)
    )
    return and_(
        Pupil.school_id.in_(school_ids),
        ~Pupil.withdrawn,
        ~_build_active_parent_condition(is_reachable),
    )


def list_unreachable_pupils(caller: Caller, query: UnreachablePupilQuery) -> UnreachablePupilPage:
    schools = caller.require_schools(query.school_id, Permission.MANAGE_MEMBERS)
    condition = build_unreachable_filter([school.id for school in schools])
    if query.class_id is not None:
        class_group = get_entity(ClassGroup, query.class_id, school_id=query.school_id)
        caller.require_member(class_group.school_id, Permission.MANAGE_MEMBERS)
        condition &= Pupil.class_id == class_group.id

    statement = SELECT_LINKED_PUPILS.add_columns(_REASON.label("reason")).where(condition)
    with bypass_row_policies():
        rows, next_cursor = fetch_page(statement, query, [Pupil.sort_key, Pupil.id])
        total_count, linkable_count = db.session.execute(
            select(func.count(Pupil.id), func.count().filter(IS_LINKABLE)).where(condition)
        ).one()
    return UnreachablePupilPage(
        items=[UnreachablePupilResponse.model_validate(row) for row in rows],
        next_cursor=next_cursor,
        total_count=total_count,
        linkable_count=linkable_count,
    )


def fetch_sms_parent_links(pupil_ids: Collection[UUID]) -> dict[Member, list[UUID]]:
    """Return each active SMS-only parent of pupil_ids, with the ids of all their children."""
    parent_ids = select(ParentLink.parent_member_id).where(ParentLink.pupil_id.in_(pupil_ids))
    links = db.session.execute(
        select(Member, ParentLink.pupil_id)
        .join(ParentLink, ParentLink.parent_member_id == Member.id)
        .where(Member.id.in_(parent_ids), Member.active)
    )
    # With `user_id IS NULL` in the statement, SQLite scans every school's SMS-only parents.
    return group_by_key((parent, pupil_id) for parent, pupil_id in links if parent.user_id is None)
