import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from nipo.models.base import SchoolEntity, build_school_foreign_key
from nipo.rules.enums import CancellationReason


class LessonCancellation(SchoolEntity):
    """A lesson that was not held. It has no roll and expects none."""

    __tablename__ = "lesson_cancellation"
    __table_args__ = (
        UniqueConstraint("school_id", "date", "slot_id"),
        build_school_foreign_key("slot_id", "timetable_slot", cascade=True),
    )

    slot_id: Mapped[UUID]
    date: Mapped[datetime.date]
    reason: Mapped[CancellationReason]
    # The revision of the submission that deleted the lesson's roll; None if it had no roll.
    deletion_revision: Mapped[int | None]


class LessonReassignment(SchoolEntity):
    """A lesson's former teacher, whose phone can still hold its roll."""

    __tablename__ = "lesson_reassignment"
    __table_args__ = (
        build_school_foreign_key("slot_id", "timetable_slot", cascade=True),
        build_school_foreign_key("teacher_member_id", "member", cascade=True),
        Index(None, "teacher_member_id", "school_id"),
    )

    slot_id: Mapped[UUID]
    # None covers every lesson of the slot.
    date: Mapped[datetime.date | None]
    teacher_member_id: Mapped[UUID]
