"""Whom a message reaches, and how. Reading another user requires bypass_row_policies()."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, case, or_, select

from nipo.database.session import db
from nipo.integrations.clock import get_now
from nipo.models import Member, ParentLink, UserSession
from nipo.models.members import IS_ACTIVE_ADMIN
from nipo.rules.enums import NotificationChannel, NotSentReason, Role

# NULL for a member who receives SMS.
SMS_REFUSAL_REASON = case(
    (or_(Member.role != Role.PARENT, Member.phone.is_(None)), NotSentReason.NO_CONTACT.value),
    (~Member.sms_enabled, NotSentReason.OPTED_OUT.value),
    (~Member.has_mobile_phone, NotSentReason.NOT_MOBILE.value),
)


def select_push_tokens(
    user_id: UUID | SQLColumnExpression[UUID | None] | None,
) -> Select[str | None]:
    """Select the token of each of the user's phones. An expired session cannot clear its own."""
    return select(UserSession.push_token).where(
        UserSession.user_id == user_id,
        UserSession.push_token.is_not(None),
        UserSession.expires_at > get_now(),
    )


def build_channel_expression() -> ColumnElement[str | None]:
    """The value is NULL for a member whom no message reaches."""
    return case(
        (select_push_tokens(Member.user_id).exists(), NotificationChannel.PUSH.value),
        (SMS_REFUSAL_REASON.is_(None), NotificationChannel.SMS.value),
    )


def fetch_alert_recipient_ids(
    school_id: UUID, pupil_ids: Collection[UUID]
) -> dict[UUID, list[UUID]]:
    """Return member ids by pupil id. An admin who is the pupil's parent counts as the parent."""
    admins = db.session.execute(
        select(Member.user_id, Member.id).where(Member.school_id == school_id, IS_ACTIVE_ADMIN)
    ).all()
    parents = db.session.execute(
        select(ParentLink.pupil_id, Member.user_id, Member.id)
        .join(Member, Member.id == ParentLink.parent_member_id)
        .where(ParentLink.pupil_id.in_(pupil_ids), Member.active)
    )
    # Keyed by user id, so that a parent replaces an admin with the same account.
    recipients = {pupil_id: dict(admins) for pupil_id in pupil_ids}
    for pupil_id, user_id, member_id in parents:
        recipients[pupil_id][user_id or member_id] = member_id
    return {pupil_id: list(member_ids.values()) for pupil_id, member_ids in recipients.items()}
