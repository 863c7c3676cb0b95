"""Enumerations of the outbox and the gateway."""

from enum import StrEnum, auto


class NotificationKind(StrEnum):
    ALERT = auto()
    REMINDER = auto()
    STAFF_SUMMARY = auto()
