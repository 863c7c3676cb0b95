"""A notifier that records messages in memory instead of sending them."""

from dataclasses import dataclass, field

from nipo.integrations.notifier import NotifierError, PushMessage, SmsMessage
from nipo.rules.enums import NotificationChannel


@dataclass
class FakeNotifier:
    channels: frozenset[NotificationChannel] = frozenset(NotificationChannel)
    push_messages: list[PushMessage] = field(default_factory=list)
    sms_messages: list[SmsMessage] = field(default_factory=list)
    is_sms_gateway_up: bool = True

    def send_push(self, message: PushMessage) -> None:
        self.push_messages.append(message)

    def send_sms(self, message: SmsMessage) -> None:
        if not self.is_sms_gateway_up:
            raise NotifierError("is_sms_gateway_up=False")
        self.sms_messages.append(message)

    def can_reach_sms_gateway(self) -> bool:
        return self.is_sms_gateway_up


class CodePrintingNotifier(FakeNotifier):
    def send_sms(self, message: SmsMessage) -> None:
        super().send_sms(message)
        # Only a code has no school.
        if message.school_id is None:
            print(f"SMS to {message.phone}: {message.body}", flush=True)
