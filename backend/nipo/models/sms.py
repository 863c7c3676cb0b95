from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from nipo.models.base import Base
from nipo.rules.enums import OptOutReason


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
