"""Enumerations shared by the rules, the models and the API."""

from enum import StrEnum, auto


class Role(StrEnum):
    ADMIN = auto()
    TEACHER = auto()
    OFFICIAL = auto()
    PARENT = auto()


class Language(StrEnum):
    FRENCH = "fr"
    ENGLISH = "en"


DEFAULT_LANGUAGE = Language.FRENCH


class Gender(StrEnum):
    FEMALE = "F"
    MALE = "M"


class ExitReason(StrEnum):
    DROPOUT = auto()
    TRANSFER = auto()
    GRADUATION = auto()
    LEAVE = auto()
    OTHER = auto()


class AttendanceStatus(StrEnum):
    PRESENT = auto()
    ABSENT = auto()
    LATE = auto()


class SubmissionOutcome(StrEnum):
    APPLIED = auto()
    PENDING_APPROVAL = auto()
    REJECTED = auto()
    # Replaced by a later submission of its author while it awaited approval.
    SUPERSEDED = auto()


class SubmissionKind(StrEnum):
    UPLOAD = auto()
    RECORD_DELETION = auto()
    ROLL_DELETION = auto()


class ApprovalReason(StrEnum):
    LATE = auto()
    CONFLICT = auto()
    UNKNOWN_REVISION = auto()
    REASSIGNED = auto()
    UNSCHEDULED = auto()


class CancellationReason(StrEnum):
    TEACHER_ABSENT = auto()
    EXAM = auto()
    EVENT = auto()
    OTHER = auto()


class ExcuseState(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()


class RiskLevel(StrEnum):
    NONE = auto()
    WATCH = auto()
    HIGH = auto()


class AlertCountUnit(StrEnum):
    LESSON = auto()
    DAY = auto()


class AlertKind(StrEnum):
    REPEATED_ABSENCE = auto()
    LOW_RATE = auto()


class AlertState(StrEnum):
    OPEN = auto()
    ACKNOWLEDGED = auto()
    RESOLVED = auto()


class ResolutionReason(StrEnum):
    MANUAL = auto()
    CORRECTED = auto()
    RECOVERED = auto()
    WITHDRAWN = auto()


class CaseTrigger(StrEnum):
    ABSENCE = auto()
    CONCERN = auto()
    MANUAL = auto()
    LEAVE = auto()


class CaseState(StrEnum):
    OPEN = auto()
    CLOSED = auto()


class CaseOutcome(StrEnum):
    RETURNED = auto()
    CORRECTED = auto()
    DROPOUT = auto()
    TRANSFER = auto()
    GRADUATION = auto()
    OTHER = auto()


class FollowUpAction(StrEnum):
    CALL = auto()
    MEETING = auto()
    HOME_VISIT = auto()
    REFERRAL = auto()


class AbsenceCause(StrEnum):
    ILLNESS = auto()
    FEES = auto()
    WORK = auto()
    DISTANCE = auto()
    FAMILY = auto()
    PREGNANCY_OR_MARRIAGE = auto()
    SAFETY = auto()
    OTHER = auto()


class NotificationChannel(StrEnum):
    PUSH = auto()
    SMS = auto()


class NotificationState(StrEnum):
    PENDING = auto()
    SENT = auto()
    NOT_SENT = auto()
    CANCELLED = auto()


class NotSentReason(StrEnum):
    NO_NOTIFIER = auto()
    NO_CONTACT = auto()
    OPTED_OUT = auto()
    UNLINKED = auto()
    DELIVERY_FAILED = auto()
    NOT_MOBILE = auto()
    SMS_LIMIT_REACHED = auto()
    DUPLICATE = auto()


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


class OptOutReason(StrEnum):
    REQUESTED = auto()
    # Lasts until the parent's access is restored.
    ACCESS_ENDED = auto()


class ServerEvent(StrEnum):
    USER_WRITE = auto()
    WORKER_HEARTBEAT = auto()
    HEALTH_CHECK = auto()
    # Its row exists only until the erased data is purged.
    ERASURE = auto()


class DeletionRequestState(StrEnum):
    PENDING = auto()
    DONE = auto()


class Period(StrEnum):
    WEEK = auto()
    MONTH = auto()
    TERM = auto()
