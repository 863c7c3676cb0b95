"""Enumerations of messages, the outbox and the gateway."""

from enum import StrEnum, auto


class NotificationKind(StrEnum):
    ALERT = auto()
    REMINDER = auto()
    STAFF_SUMMARY = auto()
    MESSAGE = auto()
    ANNOUNCEMENT = auto()
    SMS_LIMIT_WARNING = auto()
    INVITE = auto()


class PushPlatform(StrEnum):
    ANDROID = auto()
    IOS = auto()


class ReportStatus(StrEnum):
    DELIVERED = auto()
    FAILED = auto()


class DeliveryState(StrEnum):
    PENDING = auto()
    SENT = auto()
    DELIVERED = auto()
    FAILED = auto()
    NOT_SENT = auto()


class MessageSource(StrEnum):
    STAFF = auto()
    PARENT = auto()
    AUTOMATIC = auto()


class Audience(StrEnum):
    PARENTS = auto()
    STAFF = auto()
