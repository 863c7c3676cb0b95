"""How each kind of notification is built and sent."""

from collections.abc import Callable
from dataclasses import dataclass

from nipo.features.notifications.rules import NotificationContent
from nipo.features.notifications.texts.queries import find_message
from nipo.models import Notification
from nipo.rules.notifications import NotificationKind


@dataclass(frozen=True)
class KindDefinition:
    # Called at each attempt, without row policies. None cancels the notification.
    find_content: Callable[[Notification], NotificationContent | None]
    # False for a text that a person wrote.
    is_automatic: bool = True


KIND_DEFINITIONS = {
    NotificationKind.ALERT: KindDefinition(find_message),
    NotificationKind.REMINDER: KindDefinition(find_message),
    NotificationKind.STAFF_SUMMARY: KindDefinition(find_message),
}
