from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index, String, UniqueConstraint, column, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from nipo.models.base import SchoolEntity, build_school_foreign_key
from nipo.rules.enums import (
    AlertCountUnit,
    AlertKind,
    AlertState,
    ResolutionReason,
)

# Not a bound parameter: SQLite compiles a statement again at each execution when a parameter's
# value decides whether a partial index applies.
_RESOLVED = literal_column(f"'{AlertState.RESOLVED}'", String)
_IS_UNRESOLVED = column("state") != _RESOLVED


class Alert(SchoolEntity):
    __tablename__ = "alert"
    __table_args__ = (
        UniqueConstraint("school_id", "id"),
        build_school_foreign_key("pupil_id", "pupil", cascade=True),
        build_school_foreign_key("resolved_by", "member"),
        Index(None, "school_id", "created_at"),
        Index(None, "school_id", "pupil_id", "state"),
        Index(None, "resolved_by", "school_id"),
        Index(None, "pupil_id", "kind", "state", "school_id"),
        Index(
            "ix_alert_unresolved_pupil",
            "school_id",
            "pupil_id",
            "state",
            sqlite_where=_IS_UNRESOLVED,
            postgresql_where=_IS_UNRESOLVED,
        ),
        Index(
            "ix_alert_unresolved",
            "school_id",
            "created_at",
            sqlite_where=_IS_UNRESOLVED,
            postgresql_where=_IS_UNRESOLVED,
        ),
        Index(
            "uq_alert_unresolved_kind",
            "pupil_id",
            "kind",
            unique=True,
            sqlite_where=_IS_UNRESOLVED,
            postgresql_where=_IS_UNRESOLVED,
        ),
    )

    pupil_id: Mapped[UUID]
    kind: Mapped[AlertKind]
    state: Mapped[AlertState] = mapped_column(default=AlertState.OPEN)
    created_at: Mapped[datetime]

    # The counts and settings on the date when the alert opened.
    opened_date: Mapped[date]
    absence_count: Mapped[int]
    threshold_absence_count: Mapped[int]
    threshold_rate_pct: Mapped[int]
    count_unit: Mapped[AlertCountUnit]
    window_days: Mapped[int]
    attendance_rate: Mapped[Decimal | None]

    acknowledged_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    resolved_by: Mapped[UUID | None]
    resolution_reason: Mapped[ResolutionReason | None]


IS_UNRESOLVED_ALERT = Alert.state != _RESOLVED
