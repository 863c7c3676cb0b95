from datetime import datetime
from uuid import UUID

from sqlalchemy import JSON, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nipo.models.base import Base, SchoolEntity, build_school_foreign_key
from nipo.rules.enums import Audience, MessageSource


class Conversation(SchoolEntity):
    """About one pupil, between one parent and either the office or one teacher."""

    __tablename__ = "conversation"
    __table_args__ = (
        UniqueConstraint("school_id", "id"),
        build_school_foreign_key("pupil_id", "pupil", cascade=True),
        build_school_foreign_key("parent_member_id", "member", cascade=True),
        build_school_foreign_key("teacher_member_id", "member", cascade=True),
        Index(None, "school_id", "last_message_at"),
    )

    pupil_id: Mapped[UUID] = mapped_column(index=True)
    parent_member_id: Mapped[UUID] = mapped_column(index=True)
    # None for the office: the admins and the supervisors of the pupil's class.
    teacher_member_id: Mapped[UUID | None] = mapped_column(index=True)
    last_message_at: Mapped[datetime]


class Message(SchoolEntity):
    __tablename__ = "message"
    __table_args__ = (
        UniqueConstraint("school_id", "id"),
        build_school_foreign_key("conversation_id", "conversation", cascade=True),
        build_school_foreign_key("author_member_id", "member", cascade=True),
        Index(None, "conversation_id", "created_at"),
    )

    conversation_id: Mapped[UUID]
    source: Mapped[MessageSource]
    # None for an automatic text.
    author_member_id: Mapped[UUID | None] = mapped_column(index=True)
    body: Mapped[str]
    # Hidden from the class's supervisors. Set only in a conversation with the office.
    is_confidential: Mapped[bool] = mapped_column(default=False)
    # Later than that of each earlier message in the conversation, even if the clock is set back.
    created_at: Mapped[datetime]


class ReadMarker(Base):
    """The created_at of the latest message that a member has read in a conversation."""

    __tablename__ = "read_marker"
    __table_args__ = (
        build_school_foreign_key("conversation_id", "conversation", cascade=True),
        build_school_foreign_key("member_id", "member", cascade=True),
    )

    conversation_id: Mapped[UUID] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    school_id: Mapped[UUID]
    read_until: Mapped[datetime]


class Announcement(SchoolEntity):
    __tablename__ = "announcement"
    __table_args__ = (
        UniqueConstraint("school_id", "id"),
        build_school_foreign_key("author_member_id", "member", cascade=True),
        Index(None, "school_id", "created_at"),
    )

    author_member_id: Mapped[UUID] = mapped_column(index=True)
    audience: Mapped[Audience]
    # As of created_at. Empty for the whole school.
    class_names: Mapped[list[str]] = mapped_column(JSON)
    body: Mapped[str]
    is_app_only: Mapped[bool]
    created_at: Mapped[datetime]
    recipient_count: Mapped[int]
    unreachable_count: Mapped[int]
    sms_recipient_count: Mapped[int]
    sms_segment_count: Mapped[int]


class AnnouncementRecipient(Base):
    """A member who can read the announcement in the app, now or once they have an account."""

    __tablename__ = "announcement_recipient"
    __table_args__ = (
        build_school_foreign_key("announcement_id", "announcement", cascade=True),
        build_school_foreign_key("member_id", "member", cascade=True),
    )

    announcement_id: Mapped[UUID] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    school_id: Mapped[UUID]
    is_read: Mapped[bool] = mapped_column(default=False)
