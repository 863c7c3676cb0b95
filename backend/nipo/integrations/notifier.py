"""The interface through which pushes and SMS leave the server."""

from collections.abc import Mapping, Set
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from flask import current_app

from nipo.rules.enums import NotificationChannel, PushPlatform


class NotifierError(Exception):
    """The send failed. Unless it is one of the subclasses, a later attempt can succeed."""


class NotifierTimeoutError(NotifierError):
    """No response came, so the gateway may have sent the message."""


class MessageRejectedError(NotifierError):
    """The gateway refuses this message permanently."""


class PushTokenRejectedError(MessageRejectedError):
    """The push token is permanently invalid."""


@dataclass(frozen=True)
class SmsMessage:
    # The same at each attempt.
    id: UUID
    phone: str
    body: str
    # Whether GSM-7 can encode body.
    is_gsm: bool
    school_id: UUID | None = None


@dataclass(frozen=True)
class PushMessage:
    id: UUID
    token: str
    platform: PushPlatform
    title: str
    body: str
    data: Mapping[str, str]
    school_id: UUID | None = None


class Notifier(Protocol):
    @property
    def channels(self) -> Set[NotificationChannel]: ...

    def send_push(self, message: PushMessage) -> None: ...

    def send_sms(self, message: SmsMessage) -> None: ...

    def can_reach_sms_gateway(self) -> bool:
        """Return whether the gateway accepts a connection and reports no outage, without an SMS."""


def get_notifier() -> Notifier | None:
    """Return None when the operator has configured no gateway."""
    notifier: Notifier | None = current_app.extensions["notifier"]
    return notifier


def is_channel_configured(channel: NotificationChannel) -> bool:
    notifier = get_notifier()
    return notifier is not None and channel in notifier.channels
