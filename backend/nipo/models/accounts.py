from datetime import date, datetime
from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nipo.models.base import Base, PrimaryId
from nipo.rules.enums import Language, PushPlatform


class User(Base):
    __tablename__ = "user_account"

    id: Mapped[PrimaryId]
    # The verified addresses. An account has at least one.
    email: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None] = mapped_column(unique=True)
    # None until a client sets it. Messages are then in each school's language.
    language: Mapped[Language | None]
    is_allowed_school_creator: Mapped[bool] = mapped_column(default=False)


class SignInCode(Base):
    __tablename__ = "sign_in_code"

    # The address that signs in, or the id of the user who verifies a new address.
    subject: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)


class SmsCodeDay(Base):
    """The codes that the whole server sent by SMS on one UTC date."""

    __tablename__ = "sms_code_day"

    utc_date: Mapped[date] = mapped_column(primary_key=True)
    sent_count: Mapped[int] = mapped_column(default=0)
    sent_counts_by_school: Mapped[dict[str, int]] = mapped_column(JSON, default=dict)


class UserSession(Base):
    __tablename__ = "user_session"

    id: Mapped[PrimaryId]
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_account.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime]
    push_token: Mapped[str | None] = mapped_column(unique=True)
    push_platform: Mapped[PushPlatform | None]
