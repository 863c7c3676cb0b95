from sqlalchemy import select

from nipo.database.session import db
from nipo.features.notifications.invite_texts.rules import build_invite_sms
from nipo.features.notifications.rules import NotificationContent
from nipo.integrations.clock import get_now
from nipo.models import Invite, Notification, School


def find_invite_content(notification: Notification) -> NotificationContent | None:
    """Return None once the invite is redeemed, revoked or expired."""
    invite = db.session.execute(
        select(Invite.code, Invite.sms_link)
        .filter_by(member_id=notification.recipient_member_id, used_at=None)
        .where(Invite.sms_link.is_not(None), Invite.expires_at > get_now())
        .order_by(Invite.expires_at.desc())
    ).first()
    if invite is None:
        return None
    school = db.session.get_one(School, notification.school_id)
    body = build_invite_sms(school.name, school.language, invite.code, invite.sms_link)
    return NotificationContent(school.name, body, body)
