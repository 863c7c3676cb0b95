from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nipo.models.base import Base, SchoolEntity, build_school_foreign_key
from nipo.rules.enums import NotificationChannel, NotificationState, NotSentReason
from nipo.rules.notifications import NotificationKind


class Notification(SchoolEntity):
    """An outbox row: one message to one member. Its kind builds the text at each attempt."""

    __tablename__ = "notification"
    __table_args__ = (
        UniqueConstraint("school_id", "id"),
        build_school_foreign_key("pupil_id", "pupil", cascade=True),
        build_school_foreign_key("recipient_member_id", "member", cascade=True),
        Index(None, "state", "next_attempt_at"),
        Index(None, "recipient_member_id", "school_id"),
    )

    kind: Mapped[NotificationKind] = mapped_column(default=NotificationKind.ALERT)
    # When set, the recipient must still have access to this pupil at each attempt.
    pupil_id: Mapped[UUID | None] = mapped_column(index=True)
    recipient_member_id: Mapped[UUID]
    # The latest absence that an automatic text reports.
    last_absence_date: Mapped[date | None]
    created_at: Mapped[datetime]
    state: Mapped[NotificationState] = mapped_column(default=NotificationState.PENDING)
    # None until the first attempt selects a channel.
    channel: Mapped[NotificationChannel | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Added to SmsUsage at the first SMS attempt.
    sms_segment_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    not_sent_reason: Mapped[NotSentReason | None]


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
