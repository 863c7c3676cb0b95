"""A notifier that records messages in memory instead of sending them."""

from dataclasses import dataclass, field

from nipo.integrations.notifier import PushMessage, SmsMessage
from nipo.rules.enums import NotificationChannel


@dataclass
class FakeNotifier:
    channels: frozenset[NotificationChannel] = frozenset(NotificationChannel)
    push_messages: list[PushMessage] = field(default_factory=list)
    sms_messages: list[SmsMessage] = field(default_factory=list)

    def send_push(self, message: PushMessage) -> None:
        self.push_messages.append(message)

    def send_sms(self, message: SmsMessage) -> None:
        self.sms_messages.append(message)
