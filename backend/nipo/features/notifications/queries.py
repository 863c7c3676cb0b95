"""Whom a message reaches, and how. Reading another user requires bypass_row_policies()."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, case, false, select

from nipo.database.session import db
from nipo.integrations.clock import get_now
from nipo.integrations.notifier import get_notifier, is_channel_configured
from nipo.models import Member, UserSession
from nipo.models.members import IS_ACTIVE_ADMIN
from nipo.rules.enums import NotificationChannel, NotSentReason

# NULL for a member whose number accepts SMS.
PHONE_REFUSAL_REASON = case(
    (Member.phone.is_(None), NotSentReason.NO_CONTACT.value),
    (~Member.sms_enabled, NotSentReason.OPTED_OUT.value),
    (~Member.has_mobile_phone, NotSentReason.NOT_MOBILE.value),
)
# NULL for a member who receives SMS. Staff receive only their invite.
SMS_REFUSAL_REASON = case(
    (~Member.is_parent, NotSentReason.NO_CONTACT.value), else_=PHONE_REFUSAL_REASON
)


def list_admin_ids(school_id: UUID) -> Sequence[UUID]:
    statement = select(Member.id).where(Member.school_id == school_id, IS_ACTIVE_ADMIN)
    return db.session.scalars(statement).all()


def select_push_tokens(
    user_id: UUID | SQLColumnExpression[UUID | None] | None,
) -> Select[str | None]:
    """Select the token of each of the user's phones. An expired session cannot clear its own."""
    return select(UserSession.push_token).where(
        UserSession.user_id == user_id,
        UserSession.push_token.is_not(None),
        UserSession.expires_at > get_now(),
    )


def build_push_condition() -> ColumnElement[bool]:
    """Return the condition that a Member's first attempt is a push."""
    if not is_channel_configured(NotificationChannel.PUSH):
        return false()
    return select_push_tokens(Member.user_id).exists()


def build_channel_expression() -> ColumnElement[str | None]:
    """The value is NULL for a member whom no message reaches.

    A server without a notifier reports the channel that a gateway with both channels would use.
    """
    has_push = (
        build_push_condition() if get_notifier() else select_push_tokens(Member.user_id).exists()
    )
    return case(
        (has_push, NotificationChannel.PUSH.value),
        (SMS_REFUSAL_REASON.is_(None), NotificationChannel.SMS.value),
    )
