"""Who has not joined yet, and who among them gets an SMS."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.features.members.invite_batches.schemas import (
    InviteBatchPreviewResponse,
    InviteBatchScope,
)
from nipo.features.members.invites.queries import fetch_latest_sms
from nipo.features.members.invites.rules import build_invite_link, generate_invite_code
from nipo.features.notifications.sms.queries import fetch_sms_quota
from nipo.features.notifications.sms.rules import count_sms_segments
from nipo.features.notifications.texts.rules import build_invite_sms
from nipo.integrations.clock import get_now
from nipo.integrations.notifier import is_channel_configured
from nipo.models import ClassGroup, Invite, Member, Notification, ParentLink, Pupil, School
from nipo.rules.enums import NotificationChannel, NotificationState, Role

# An invite that expires sooner is not given out again.
MIN_REMAINING_LIFETIME = timedelta(days=3)
# It also makes a repeated request send nothing.
MIN_SMS_INTERVAL = timedelta(hours=24)


@dataclass(frozen=True)
class InviteBatch:
    members: Sequence[Member]
    # The pupils who have no parent. A revoked parent's child is omitted: they could get the code.
    pupil_ids: Sequence[UUID]
    # The invites to give out again, by member or pupil id.
    invites: dict[UUID | None, Invite]
    sms_members: Sequence[Member]
    recent_sms_count: int


def plan_invite_batch(scope: InviteBatchScope) -> InviteBatch:
    members, pupil_ids = _list_recipients(scope)
    invites = {
        invite.member_id or invite.pupil_id: invite
        for invite in db.session.scalars(
            select(Invite)
            .filter_by(school_id=scope.school_id, used_at=None)
            .where(Invite.expires_at >= get_now() + MIN_REMAINING_LIFETIME)
            .order_by(Invite.expires_at)
        )
    }
    sms_recipient_ids = [
        member.id for member in members if member.id in invites and invites[member.id].sms_link
    ]
    recent_ids = {
        member_id
        for member_id, sms in fetch_latest_sms(sms_recipient_ids).items()
        if _is_recent_sms(sms)
    }
    has_sms_gateway = is_channel_configured(NotificationChannel.SMS)
    sms_members = [
        member
        for member in members
        if has_sms_gateway
        and member.has_mobile_phone
        and member.sms_enabled
        and member.id not in recent_ids
    ]
    return InviteBatch(members, pupil_ids, invites, sms_members, len(recent_ids))


def preview_invite_batch(
    caller: Caller, scope: InviteBatchScope, server_url: str
) -> InviteBatchPreviewResponse:
    school = caller.require_member(scope.school_id, Permission.MANAGE_MEMBERS).school
    batch = plan_invite_batch(scope)
    quota = fetch_sms_quota(school)
    return InviteBatchPreviewResponse(
        recipient_count=len(batch.members) + len(batch.pupil_ids),
        has_sms_gateway=is_channel_configured(NotificationChannel.SMS),
        sms_recipient_count=len(batch.sms_members),
        recent_sms_count=batch.recent_sms_count,
        sms_segment_count=len(batch.sms_members) * count_invite_segments(school, server_url),
        remaining_sms_segment_count=quota.count_remaining_segments(is_automatic=False),
    )


def count_invite_segments(school: School, server_url: str) -> int:
    """Return the segments of one SMS. Every code has the same length."""
    code = generate_invite_code()
    link = build_invite_link(server_url, code)
    return count_sms_segments(build_invite_sms(school.name, school.language, code, link))


def _list_recipients(scope: InviteBatchScope) -> tuple[Sequence[Member], Sequence[UUID]]:
    members = select(Member).filter_by(school_id=scope.school_id, user_id=None, active=True)
    if scope.class_id is None:
        return db.session.scalars(members.filter_by(role=Role.TEACHER)).all(), []

    class_group = get_entity(ClassGroup, scope.class_id, school_id=scope.school_id)
    pupil_ids = select(Pupil.id).where(Pupil.class_id == class_group.id, ~Pupil.withdrawn)
    parent_ids = select(ParentLink.parent_member_id).where(ParentLink.pupil_id.in_(pupil_ids))
    return (
        db.session.scalars(members.where(Member.id.in_(parent_ids))).all(),
        db.session.scalars(pupil_ids.where(~exists().where(ParentLink.pupil_id == Pupil.id))).all(),
    )


def _is_recent_sms(sms: Notification) -> bool:
    is_accepted = sms.state in (NotificationState.PENDING, NotificationState.SENT)
    return is_accepted and get_now() - sms.created_at < MIN_SMS_INTERVAL
