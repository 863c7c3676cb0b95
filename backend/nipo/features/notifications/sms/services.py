"""A school's monthly SMS limit. Callers lock the school or its deliveries, and bypass policies."""

from nipo.database.session import db
from nipo.errors import ConflictError
from nipo.features.notifications.queries import list_admin_ids
from nipo.features.notifications.services import enqueue_notifications
from nipo.features.notifications.sms.queries import fetch_sms_quota
from nipo.features.notifications.sms.rules import is_near_sms_limit
from nipo.models import Notification, School, SmsUsage
from nipo.rules.enums import NotificationKind
from nipo.rules.periods import get_local_date


class SmsLimitError(ConflictError):
    def __init__(self, segment_count: int, remaining_count: int) -> None:
        super().__init__(
            "sms_limit_reached",
            f"segment_count={segment_count} exceeds this month's remaining_count={remaining_count}",
            details={"segment_count": segment_count, "remaining_count": remaining_count},
        )


def reserve_sms_segments(school: School, segment_count: int, *, is_automatic: bool) -> None:
    """Add segment_count to this month's usage, or raise SmsLimitError."""
    quota = fetch_sms_quota(school)
    remaining_count = quota.count_remaining_segments(is_automatic=is_automatic)
    if segment_count > remaining_count:
        raise SmsLimitError(segment_count, remaining_count)
    total_count = quota.segment_count + segment_count
    db.session.merge(
        SmsUsage(school_id=school.id, month_start=quota.month_start, segment_count=total_count)
    )
    was_near_limit = is_near_sms_limit(quota.segment_count, quota.monthly_limit)
    if is_near_sms_limit(total_count, quota.monthly_limit) and not was_near_limit:
        _warn_admins(school)


def release_sms_segments(notification: Notification) -> None:
    """Return the segments that were reserved at the creation of an SMS that was never attempted."""
    if notification.sms_segment_count == 0 or notification.phone is not None:
        return
    school = db.session.get_one(School, notification.school_id)
    creation_date = get_local_date(notification.created_at, school.timezone)
    if usage := db.session.get(SmsUsage, (school.id, creation_date.replace(day=1))):
        usage.segment_count = max(0, usage.segment_count - notification.sms_segment_count)
    notification.sms_segment_count = 0


def _warn_admins(school: School) -> None:
    kind = NotificationKind.SMS_LIMIT_WARNING
    enqueue_notifications(
        [
            Notification(school_id=school.id, kind=kind, recipient_member_id=admin_id)
            for admin_id in list_admin_ids(school.id)
        ]
    )
