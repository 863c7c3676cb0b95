from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import insert, update

from nipo.access.authorization import authorize_write, load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entities
from nipo.access.permissions import Permission
from nipo.access.scopes import has_class_permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db, insert_entity
from nipo.errors import ForbiddenError
from nipo.features.messages.announcements.queries import list_addressees
from nipo.features.messages.announcements.rules import DeliveryPlan, plan_announcement
from nipo.features.messages.announcements.schemas import (
    AnnouncementCountsResponse,
    AnnouncementCreate,
    AnnouncementResultResponse,
)
from nipo.features.notifications.queries import list_admin_ids
from nipo.features.notifications.sms.queries import fetch_sms_quota
from nipo.features.notifications.sms.rules import count_sms_segments
from nipo.features.notifications.sms.services import reserve_sms_segments
from nipo.features.notifications.texts.rules import build_written_content
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change_to_members
from nipo.integrations.notifier import is_channel_configured
from nipo.integrations.task_queue import publish_announcement_task_after_commit
from nipo.models import Announcement, AnnouncementRecipient, ClassGroup, Member, Notification
from nipo.rules.enums import Audience, NotificationChannel, NotificationKind


def create_announcement(caller: Caller, payload: AnnouncementCreate) -> AnnouncementResultResponse:
    author = authorize_write(caller, payload.school_id, Permission.SEND_ANNOUNCEMENTS)
    announcement = find_created_entity(
        Announcement, payload.id, author_member_id=author.id
    ) or _send_announcement(caller, author, payload)
    remaining_count = None
    if caller.has_school_permission(payload.school_id, Permission.READ_DELIVERIES):
        remaining_count = fetch_sms_quota(author.school).count_remaining_segments(
            is_automatic=False
        )
    return AnnouncementResultResponse(
        **dict(AnnouncementCountsResponse.model_validate(announcement)),
        id=None if payload.dry_run else announcement.id,
        remaining_sms_segment_count=remaining_count,
    )


def _send_announcement(caller: Caller, author: Member, payload: AnnouncementCreate) -> Announcement:
    """Return the announcement, which a dry run does not store."""
    classes = get_entities(
        ClassGroup,
        payload.class_ids or [],
        school_id=payload.school_id,
        order_by=[ClassGroup.sort_key],
    )
    has_school_scope = caller.has_school_permission(
        payload.school_id, Permission.SEND_ANNOUNCEMENTS
    )
    if not has_school_scope:
        _require_own_classes(caller, payload)
    allows_sms = (
        has_school_scope
        and not payload.is_app_only
        and is_channel_configured(NotificationChannel.SMS)
    )
    addressees = list_addressees(author, payload, allows_sms=allows_sms)
    plan = plan_announcement(addressees)
    content = build_written_content(author.school.name, author.school.local_phone, payload.body)
    segments_per_sms = count_sms_segments(content.sms_body or "")
    announcement = Announcement(
        **payload.model_dump(include={"id", "school_id", "audience", "body"}),
        author_member_id=author.id,
        class_names=[class_group.name for class_group in classes],
        is_app_only=not allows_sms,
        created_at=get_now(),
        recipient_count=plan.recipient_count,
        unreachable_count=plan.unreachable_count,
        sms_recipient_count=len(plan.sms_member_ids),
        sms_segment_count=segments_per_sms * len(plan.sms_member_ids),
    )
    if not payload.dry_run:
        with bypass_row_policies():
            reserve_sms_segments(author.school, announcement.sms_segment_count, is_automatic=False)
            insert_entity(announcement)
            _insert_recipients(announcement, [addressee.member_id for addressee in addressees])
            _insert_notifications(announcement, plan, segments_per_sms)
    return announcement


def _require_own_classes(caller: Caller, payload: AnnouncementCreate) -> None:
    if payload.audience is not Audience.PARENTS or not payload.class_ids:
        raise ForbiddenError("the caller's announcements require audience=parents and class_ids")
    for class_id in payload.class_ids:
        if not has_class_permission(caller, Permission.SEND_ANNOUNCEMENTS, class_id):
            raise ForbiddenError(f"class_id={class_id} is not one of the caller's classes")


def _insert_recipients(announcement: Announcement, member_ids: Sequence[UUID]) -> None:
    key = {"school_id": announcement.school_id, "announcement_id": announcement.id}
    if member_ids:
        db.session.execute(
            insert(AnnouncementRecipient),
            [key | {"member_id": member_id} for member_id in member_ids],
        )
    admin_ids = list_admin_ids(announcement.school_id)
    publish_change_to_members(announcement.school_id, Topic.MESSAGES, [*member_ids, *admin_ids])


def _insert_notifications(
    announcement: Announcement, plan: DeliveryPlan, segments_per_sms: int
) -> None:
    rows = [
        {
            "school_id": announcement.school_id,
            "kind": NotificationKind.ANNOUNCEMENT,
            "announcement_id": announcement.id,
            "recipient_member_id": member_id,
            "sms_segment_count": segment_count,
            "created_at": announcement.created_at,
            "next_attempt_at": announcement.created_at,
        }
        for member_ids, segment_count in (
            (plan.push_member_ids, 0),
            (plan.sms_member_ids, segments_per_sms),
        )
        for member_id in member_ids
    ]
    if rows:
        db.session.execute(insert(Notification), rows)
        publish_announcement_task_after_commit()


def mark_announcement_read(caller: Caller, announcement_id: UUID) -> None:
    announcement, _ = load_for_write(
        caller, Announcement, announcement_id, Permission.EXCHANGE_MESSAGES
    )
    with bypass_row_policies():
        changed_ids = db.session.scalars(
            update(AnnouncementRecipient)
            .filter_by(announcement_id=announcement.id, is_read=False)
            .where(AnnouncementRecipient.member_id.in_(caller.member_ids))
            .values(is_read=True)
            .returning(AnnouncementRecipient.member_id)
        ).all()
    publish_change_to_members(announcement.school_id, Topic.MESSAGES, changed_ids)
