from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, or_, select, true

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import GRANTS, Permission
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import fetch_page
from nipo.database.scopes import teacher_class
from nipo.database.session import db
from nipo.features.messages.announcements.rules import Addressee
from nipo.features.messages.announcements.schemas import (
    AnnouncementCreate,
    AnnouncementDeliveryResponse,
    AnnouncementPage,
    AnnouncementQuery,
    AnnouncementResponse,
)
from nipo.features.messages.schemas import ConversationSide
from nipo.features.notifications.queries import SMS_REFUSAL_REASON, build_push_condition
from nipo.models import Announcement, AnnouncementRecipient, Member, Notification, ParentLink, Pupil
from nipo.rules.enums import Audience, NotificationState, ReportStatus


@bypass_row_policies()
def list_addressees(
    author: Member, payload: AnnouncementCreate, *, allows_sms: bool
) -> list[Addressee]:
    rows = db.session.execute(
        select(
            Member.id, Member.user_id, Member.phone, build_push_condition(), SMS_REFUSAL_REASON
        ).where(
            Member.school_id == payload.school_id,
            Member.active,
            Member.user_id.is_distinct_from(author.user_id),
            _build_audience_condition(payload),
        )
    )
    return [
        Addressee(
            member_id, user_id, has_push_token, phone if allows_sms and not refusal_reason else None
        )
        for member_id, user_id, phone, has_push_token, refusal_reason in rows
    ]


def _build_audience_condition(payload: AnnouncementCreate) -> ColumnElement[bool]:
    if payload.audience is Audience.PARENTS:
        parent_ids = (
            select(ParentLink.parent_member_id)
            .join(Pupil, Pupil.id == ParentLink.pupil_id)
            .where(Pupil.school_id == payload.school_id, ~Pupil.withdrawn)
        )
        if payload.class_ids:
            parent_ids = parent_ids.where(Pupil.class_id.in_(payload.class_ids))
        return Member.id.in_(parent_ids)
    is_staff = Member.role.in_(GRANTS[Permission.SEND_ANNOUNCEMENTS])
    if not payload.class_ids:
        return is_staff
    user_ids = select(teacher_class.c.user_id).where(
        teacher_class.c.class_id.in_(payload.class_ids)
    )
    return and_(is_staff, Member.user_id.in_(user_ids))


def _build_announcement_filter(caller: Caller, query: AnnouncementQuery) -> ColumnElement[bool]:
    is_for_parents = Announcement.audience == Audience.PARENTS
    conditions_by_side = {
        None: true(),
        ConversationSide.PARENT: and_(is_for_parents, _build_recipient_condition(caller)),
        ConversationSide.STAFF: or_(
            ~is_for_parents,
            Announcement.author_member_id.in_(caller.member_ids),
            Announcement.school_id.in_(caller.list_school_ids(Permission.READ_ALL_MESSAGES)),
        ),
    }
    return and_(
        caller.build_school_filter(
            Announcement.school_id, query.school_id, Permission.EXCHANGE_MESSAGES
        ),
        conditions_by_side[query.side],
    )


def _build_recipient_condition(
    caller: Caller, *conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    return exists().where(
        AnnouncementRecipient.announcement_id == Announcement.id,
        AnnouncementRecipient.member_id.in_(caller.member_ids),
        *conditions,
    )


def count_unread_announcements(caller: Caller, query: AnnouncementQuery) -> int:
    statement = select(func.count(Announcement.id)).where(
        _build_announcement_filter(caller, query),
        _build_recipient_condition(caller, ~AnnouncementRecipient.is_read),
    )
    return db.session.scalars(statement).one()


def list_announcements(caller: Caller, query: AnnouncementQuery) -> AnnouncementPage:
    statement = select(Announcement.id).where(_build_announcement_filter(caller, query))
    order_by = [Announcement.created_at, Announcement.id]
    rows, next_cursor = fetch_page(statement, query, order_by, descending=True)
    items = _fetch_announcements(caller, [announcement_id for (announcement_id,) in rows])
    return AnnouncementPage(items=items, next_cursor=next_cursor)


def get_announcement(caller: Caller, announcement_id: UUID) -> AnnouncementResponse:
    return _fetch_announcements(caller, [get_entity(Announcement, announcement_id).id])[0]


# Only admins read the outbox and the member rows of admins.
@bypass_row_policies()
def _fetch_announcements(
    caller: Caller, announcement_ids: Sequence[UUID]
) -> list[AnnouncementResponse]:
    is_unread = _build_recipient_condition(caller, ~AnnouncementRecipient.is_read)
    statement = (
        select(
            *Announcement.__table__.columns,
            Member.display_name.label("author_name"),
            is_unread.label("is_unread"),
        )
        .join(Member, Member.id == Announcement.author_member_id)
        .where(Announcement.id.in_(announcement_ids))
        .order_by(Announcement.created_at.desc(), Announcement.id.desc())
    )
    rows = db.session.execute(statement).mappings().all()
    school_ids = caller.list_school_ids(Permission.READ_DELIVERIES)
    deliveries = _fetch_deliveries(
        [
            row["id"]
            for row in rows
            if row["school_id"] in school_ids or row["author_member_id"] in caller.member_ids
        ]
    )
    return [
        AnnouncementResponse.model_validate({**row, "delivery": deliveries.get(row["id"])})
        for row in rows
    ]


def _fetch_deliveries(
    announcement_ids: Collection[UUID],
) -> dict[UUID, AnnouncementDeliveryResponse]:
    conditions = {
        "pending_count": Notification.state == NotificationState.PENDING,
        "sent_count": Notification.state == NotificationState.SENT,
        "delivered_count": Notification.report_status == ReportStatus.DELIVERED,
        "not_sent_count": Notification.state == NotificationState.NOT_SENT,
    }
    counts = [func.count().filter(condition).label(name) for name, condition in conditions.items()]
    rows = db.session.execute(
        select(*Announcement.__table__.columns, *counts)
        .outerjoin(Notification, Notification.announcement_id == Announcement.id)
        .where(Announcement.id.in_(announcement_ids))
        .group_by(Announcement.id)
    )
    return {row.id: AnnouncementDeliveryResponse.model_validate(row) for row in rows}
