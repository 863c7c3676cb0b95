"""The interface through which pushes and SMS leave the server."""

from typing import Protocol

from flask import current_app


class NotifierError(Exception):
    """The message was not sent; a later attempt can succeed."""


class PushTokenRejectedError(Exception):
    """The push token is permanently invalid."""


class Notifier(Protocol):
    def send_push(self, token: str, title: str, body: str) -> None: ...

    def send_sms(self, phone: str, body: str) -> None: ...


def get_notifier() -> Notifier | None:
    """Return None when the operator has configured no gateway."""
    notifier: Notifier | None = current_app.extensions["notifier"]
    return notifier
