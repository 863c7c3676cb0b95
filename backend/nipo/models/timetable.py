import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nipo.models.base import SchoolEntity, build_school_foreign_key
from nipo.rules.enums import CancellationReason
from nipo.rules.periods import DateRange
from nipo.rules.roll_modes import RegisterKind


class TimetableSlot(SchoolEntity):
    __tablename__ = "timetable_slot"
    __table_args__ = (
        UniqueConstraint("school_id", "id"),
        build_school_foreign_key("class_id", "class_group", cascade=True),
        build_school_foreign_key("teacher_member_id", "member"),
        build_school_foreign_key("group_id", "pupil_group", cascade=True),
        Index(None, "class_id", "weekday"),
        Index(None, "teacher_member_id", "school_id"),
        # Expected rolls are counted from this index alone.
        Index(
            "ix_timetable_slot_recurrence",
            *("school_id", "weekday", "valid_until", "register_kind"),
            *("valid_from", "created_date", "cancelled_date", "end", "class_id"),
        ),
        Index(None, "class_id", "register_kind"),
    )

    class_id: Mapped[UUID]
    # Set for a register slot, which has no teacher: its class's supervisors take its roll.
    register_kind: Mapped[RegisterKind | None]
    teacher_member_id: Mapped[UUID | None]
    subject: Mapped[str]
    weekday: Mapped[int]
    start: Mapped[datetime.time]
    end: Mapped[datetime.time]
    room: Mapped[str | None]
    # None for a lesson of the whole class.
    group_id: Mapped[UUID | None] = mapped_column(index=True)
    # The teacher may have other combined slots with the same times.
    is_combined: Mapped[bool] = mapped_column(default=False)

    # No roll is expected before created_date.
    created_date: Mapped[datetime.date]
    # Inclusive bounds of the roll dates that the slot accepts. valid_until is None while the
    # slot is on the timetable.
    valid_from: Mapped[datetime.date | None]
    valid_until: Mapped[datetime.date | None]
    # Equals valid_until when the slot was deleted before that day's lesson took place. A roll
    # for that date is accepted but not expected.
    cancelled_date: Mapped[datetime.date | None]
    # The slot that replaced this one. SET NULL would also clear the school_id of a composite key.
    successor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("timetable_slot.id", ondelete="SET NULL"), index=True
    )

    @property
    def valid_dates(self) -> DateRange:
        return DateRange(
            self.valid_from or datetime.date.min, self.valid_until or datetime.date.max
        )


class Substitution(SchoolEntity):
    __tablename__ = "substitution"
    __table_args__ = (
        UniqueConstraint("school_id", "date", "slot_id"),
        build_school_foreign_key("slot_id", "timetable_slot", cascade=True),
        build_school_foreign_key("teacher_member_id", "member"),
    )

    slot_id: Mapped[UUID]
    date: Mapped[datetime.date]
    teacher_member_id: Mapped[UUID] = mapped_column(index=True)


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
