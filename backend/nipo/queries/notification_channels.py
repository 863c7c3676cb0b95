"""How a message reaches a member. Reading another user requires bypass_row_policies()."""

from sqlalchemy import and_, bindparam, case, exists

from nipo.integrations.clock import get_now
from nipo.models import Member, User, UserSession
from nipo.rules.enums import NotificationChannel

_NOW = bindparam("now", callable_=get_now, type_=UserSession.expires_at.type)

# A condition on User. An app whose session has expired cannot clear its token itself.
HAS_USABLE_PUSH_TOKEN = and_(
    User.push_token.is_not(None),
    exists().where(UserSession.user_id == User.id, UserSession.expires_at > _NOW),
)

# NULL for a member whom no message reaches.
NOTIFICATION_CHANNEL = case(
    (
        exists().where(User.id == Member.user_id, HAS_USABLE_PUSH_TOKEN),
        NotificationChannel.PUSH.value,
    ),
    (and_(Member.phone.is_not(None), Member.sms_enabled), NotificationChannel.SMS.value),
)
