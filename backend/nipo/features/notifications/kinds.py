"""How each kind of notification is built and sent."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from nipo.features.notifications.families.queries import find_family_content
from nipo.features.notifications.sms.queries import build_limit_warning
from nipo.features.notifications.staff.queries import find_summary_content, find_summary_send_time
from nipo.features.notifications.texts.queries import (
    build_announcement_content,
    build_message_content,
    find_invite_content,
)
from nipo.features.notifications.texts.rules import NotificationContent
from nipo.models import Notification
from nipo.rules.enums import NotificationKind


@dataclass(frozen=True)
class KindDefinition:
    # Called at each attempt, without row policies. None cancels the notification.
    find_content: Callable[[Notification], NotificationContent | None]
    # False for a text that a person wrote.
    is_automatic: bool = True
    # A time in the future postpones the attempt.
    find_earliest_send_time: Callable[[Notification], datetime | None] = lambda _: None


KIND_DEFINITIONS = {
    NotificationKind.ALERT: KindDefinition(find_family_content),
    NotificationKind.REMINDER: KindDefinition(find_family_content),
    NotificationKind.STAFF_SUMMARY: KindDefinition(
        find_summary_content, find_earliest_send_time=find_summary_send_time
    ),
    NotificationKind.MESSAGE: KindDefinition(build_message_content, is_automatic=False),
    NotificationKind.ANNOUNCEMENT: KindDefinition(build_announcement_content, is_automatic=False),
    NotificationKind.SMS_LIMIT_WARNING: KindDefinition(build_limit_warning),
    NotificationKind.INVITE: KindDefinition(find_invite_content, is_automatic=False),
}
