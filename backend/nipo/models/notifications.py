from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nipo.models.base import Base, SchoolEntity, build_school_foreign_key
from nipo.rules.enums import (
    DeliveryState,
    NotificationChannel,
    NotificationKind,
    NotificationState,
    NotSentReason,
    OptOutReason,
    ReportStatus,
)


class Notification(SchoolEntity):
    """An outbox row: one message to one member. Its kind builds the text at each attempt."""

    __tablename__ = "notification"
    __table_args__ = (
        UniqueConstraint("school_id", "id"),
        build_school_foreign_key("pupil_id", "pupil", cascade=True),
        build_school_foreign_key("recipient_member_id", "member", cascade=True),
        build_school_foreign_key("message_id", "message", cascade=True),
        build_school_foreign_key("announcement_id", "announcement", cascade=True),
        Index(None, "state", "next_attempt_at"),
        Index(None, "school_id", "created_at"),
        Index(None, "phone", "sent_at"),
        Index(None, "recipient_member_id", "school_id"),
        Index(None, "pupil_id", "school_id"),
        Index(None, "message_id", "school_id"),
        Index(None, "announcement_id", "school_id"),
    )

    kind: Mapped[NotificationKind] = mapped_column(default=NotificationKind.ALERT)
    # When set, the recipient must still have access to this pupil at each attempt.
    pupil_id: Mapped[UUID | None]
    recipient_member_id: Mapped[UUID]
    # The latest absence that an automatic text reports.
    last_absence_date: Mapped[date | None]
    # For an automatic text, its copy in the office conversation, once it has been sent.
    message_id: Mapped[UUID | None]
    announcement_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    state: Mapped[NotificationState] = mapped_column(default=NotificationState.PENDING)
    # None until the first attempt selects a channel.
    channel: Mapped[NotificationChannel | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The attempts on the current channel that got no response.
    timeout_count: Mapped[int] = mapped_column(default=0)
    is_push_abandoned: Mapped[bool] = mapped_column(default=False)
    # The number of the latest SMS attempt.
    phone: Mapped[str | None]
    # Added to SmsUsage when a written text is accepted, else at the first SMS attempt.
    sms_segment_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    not_sent_reason: Mapped[NotSentReason | None]
    report_status: Mapped[ReportStatus | None]

    @property
    def delivery_state(self) -> DeliveryState:
        if self.report_status == ReportStatus.DELIVERED:
            return DeliveryState.DELIVERED
        if self.not_sent_reason == NotSentReason.DELIVERY_FAILED:
            return DeliveryState.FAILED
        if self.state == NotificationState.CANCELLED:
            return DeliveryState.NOT_SENT
        return DeliveryState(self.state)


class AlertNotification(Base):
    """Links a message to its alerts: two alerts raised together share one message."""

    __tablename__ = "alert_notification"
    __table_args__ = (
        build_school_foreign_key("alert_id", "alert", cascade=True),
        build_school_foreign_key("notification_id", "notification", cascade=True),
    )

    alert_id: Mapped[UUID] = mapped_column(primary_key=True)
    notification_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    school_id: Mapped[UUID]


class SmsOptOut(Base):
    """A number to which the school sends no SMS."""

    __tablename__ = "sms_opt_out"

    school_id: Mapped[UUID] = mapped_column(ForeignKey("school.id"), primary_key=True)
    phone: Mapped[str] = mapped_column(primary_key=True)
    reason: Mapped[OptOutReason]


class SmsUsage(Base):
    """The segments that a school used in one month. Deleting a message does not lower it."""

    __tablename__ = "sms_usage"

    school_id: Mapped[UUID] = mapped_column(ForeignKey("school.id"), primary_key=True)
    month_start: Mapped[date] = mapped_column(primary_key=True)
    segment_count: Mapped[int]
