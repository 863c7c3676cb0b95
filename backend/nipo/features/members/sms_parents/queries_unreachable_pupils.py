"""Enrolled pupils for whom an alert would reach no parent."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, exists, func, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.members.parent_links.queries import SELECT_LINKED_PUPILS
from nipo.features.members.sms_parents.schemas import (
    UnreachablePupilPage,
    UnreachablePupilQuery,
    UnreachablePupilResponse,
    UnreachableReason,
)
from nipo.features.notifications.queries import build_channel_expression
from nipo.models import ClassGroup, Member, ParentLink, Pupil, SmsOptOut
from nipo.rules.enums import OptOutReason, Role


def _has_active_parent(condition: ColumnElement[bool]) -> ColumnElement[bool]:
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
    (_has_active_parent(~Member.sms_enabled), UnreachableReason.OPTED_OUT.value),
    (Pupil.parent_phone.is_(None), UnreachableReason.NO_PHONE.value),
    (_HAS_REVOKED_PHONE, UnreachableReason.REVOKED.value),
    (_has_active_parent(Member.phone == Pupil.parent_phone), UnreachableReason.NOT_MOBILE.value),
    else_=UnreachableReason.NOT_LINKED.value,
)
IS_LINKABLE = _REASON.in_([UnreachableReason.NOT_LINKED.value])


def build_unreachable_filter(school_ids: Collection[UUID]) -> ColumnElement[bool]:
    """The condition reads push tokens, so it requires bypass_row_policies()."""
    return and_(
        Pupil.school_id.in_(school_ids),
        ~Pupil.withdrawn,
        ~_has_active_parent(build_channel_expression().is_not(None)),
    )


def list_unreachable_pupils(caller: Caller, query: UnreachablePupilQuery) -> UnreachablePupilPage:
    schools = caller.require_schools(query.school_id, Role.ADMIN)
    condition = build_unreachable_filter([school.id for school in schools])
    if query.class_id is not None:
        class_group = get_entity(ClassGroup, query.class_id, school_id=query.school_id)
        caller.require_role(class_group.school_id, Role.ADMIN)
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
