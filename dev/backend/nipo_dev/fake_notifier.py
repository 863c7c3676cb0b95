"""A notifier that records messages in memory instead of sending them."""

from dataclasses import dataclass, field


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str


@dataclass(frozen=True)
class SmsMessage:
    phone: str
    body: str


@dataclass
class FakeNotifier:
    push_messages: list[PushMessage] = field(default_factory=list)
    sms_messages: list[SmsMessage] = field(default_factory=list)

    def send_push(self, token: str, title: str, body: str) -> None:
        self.push_messages.append(PushMessage(token, title, body))

    def send_sms(self, phone: str, body: str) -> None:
        self.sms_messages.append(SmsMessage(phone, body))
