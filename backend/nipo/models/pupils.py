from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import JSON, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, column_property, mapped_column

from nipo.errors import ConflictError
from nipo.models.base import Base, SchoolEntity, SortKey, build_school_foreign_key
from nipo.models.expressions import build_attendance_rate, build_risk_level
from nipo.rules.enums import ExitReason, Gender, RiskLevel


class ClassGroup(SchoolEntity):
    __tablename__ = "class_group"
    __table_args__ = (UniqueConstraint("school_id", "id"),)

    name: Mapped[str]
    sort_key: Mapped[SortKey]
    level: Mapped[str]
    year: Mapped[int]
    archived: Mapped[bool] = mapped_column(default=False)
    # The pupil import that created the class.
    import_id: Mapped[UUID | None]

    def require_active(self) -> None:
        if self.archived:
            raise ConflictError("class_archived", f"class_id={self.id} is archived")


class ClassSupervisor(Base):
    """A row has no effect while its member is revoked or its class is archived."""

    __tablename__ = "class_supervisor"
    __table_args__ = (
        build_school_foreign_key("class_id", "class_group", cascade=True),
        build_school_foreign_key("member_id", "member", cascade=True),
    )

    class_id: Mapped[UUID] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    school_id: Mapped[UUID]
    # The index in the class's list of supervisors.
    position: Mapped[int]


class Pupil(SchoolEntity):
    __tablename__ = "pupil"
    __table_args__ = (
        UniqueConstraint("school_id", "id"),
        build_school_foreign_key("class_id", "class_group"),
        Index(None, "class_id", "sort_key"),
        Index(None, "class_id", "withdrawn", "birth_date", "school_id", "id"),
        Index(None, "school_id", "sort_key"),
        Index(None, "school_id", "withdrawn", "has_unresolved_alert", "gender"),
        Index(None, "registration_number", "school_id", unique=True),
    )

    first_name: Mapped[str]
    last_name: Mapped[str]
    sort_key: Mapped[SortKey]
    gender: Mapped[Gender]
    birth_date: Mapped[date]
    # Only the year is known, and birth_date is its 1 July.
    is_birth_date_approximate: Mapped[bool] = mapped_column(default=False)
    parent_phone: Mapped[str | None]
    # In upper case.
    registration_number: Mapped[str | None]
    # The import that created the pupil, and its time.
    import_id: Mapped[UUID | None]
    imported_at: Mapped[datetime | None]
    # A deletion takes several transactions. The worker finishes one that was interrupted.
    is_deletion_pending: Mapped[bool] = mapped_column(default=False)

    # Derived from the latest enrollment.
    class_id: Mapped[UUID]
    withdrawn: Mapped[bool] = mapped_column(default=False)

    # Derived from attendance days and alerts, as of School.counts_as_of_date.
    has_unresolved_alert: Mapped[bool] = mapped_column(default=False)
    term_day_count: Mapped[int] = mapped_column(default=0)
    term_record_count: Mapped[int] = mapped_column(default=0)
    term_absent_count: Mapped[int] = mapped_column(default=0)
    window_record_count: Mapped[int] = mapped_column(default=0)
    window_absent_count: Mapped[int] = mapped_column(default=0)
    window_unexcused_count: Mapped[int] = mapped_column(default=0)
    window_absent_day_count: Mapped[int] = mapped_column(default=0)
    # The unexcused share of each of the last 10 recorded days, summed. This count and both runs
    # of whole days skip the days that are wholly excused.
    missed_day_count: Mapped[float] = mapped_column(default=0)
    consecutive_absent_day_count: Mapped[int] = mapped_column(default=0)
    consecutive_attended_day_count: Mapped[int] = mapped_column(default=0)
    last_unexcused_date: Mapped[date | None]
    last_attended_date: Mapped[date | None]

    attendance_rate: Mapped[Decimal | None] = column_property(
        build_attendance_rate(term_record_count, term_absent_count)
    )
    risk: Mapped[RiskLevel] = column_property(
        build_risk_level(
            build_attendance_rate(term_record_count, term_absent_count), has_unresolved_alert
        )
    )


class Enrollment(SchoolEntity):
    """A pupil's time in a class: from start_date, inclusive, to end_date, exclusive.

    A None bound is open. exit_reason is set by a withdrawal and None after a class move.
    """

    __tablename__ = "enrollment"
    __table_args__ = (
        build_school_foreign_key("pupil_id", "pupil", cascade=True),
        build_school_foreign_key("class_id", "class_group", cascade=True),
        Index(None, "exit_reason", "school_id"),
        Index(None, "pupil_id", "start_date"),
        Index(None, "class_id", "pupil_id", "start_date", "end_date", "school_id"),
    )

    pupil_id: Mapped[UUID]
    class_id: Mapped[UUID]
    start_date: Mapped[date | None]
    end_date: Mapped[date | None]
    exit_reason: Mapped[ExitReason | None]
    # Set only when exit_reason is a leave.
    expected_return_date: Mapped[date | None]


class Promotion(SchoolEntity):
    """What the end of a class's school year changed, kept so that it can be undone."""

    __tablename__ = "promotion"
    __table_args__ = (build_school_foreign_key("class_id", "class_group", cascade=True),)

    class_id: Mapped[UUID] = mapped_column(unique=True)
    date: Mapped[date]
    # The enrollments that it started, or ended with a withdrawal.
    enrollment_ids: Mapped[list[str]] = mapped_column(JSON)
    ended_slot_ids: Mapped[list[str]] = mapped_column(JSON)
    # The rows of future lessons that it deleted.
    substitutions: Mapped[list[dict[str, str]]] = mapped_column(JSON, default=list)
    cancellations: Mapped[list[dict[str, str]]] = mapped_column(JSON, default=list)
    # The response of its undo, which a repeated request returns.
    undo_counts: Mapped[dict[str, int] | None] = mapped_column(JSON(none_as_null=True))
