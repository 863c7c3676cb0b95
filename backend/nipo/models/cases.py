from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, String, column, literal_column
from sqlalchemy.orm import Mapped, mapped_column

from nipo.models.base import SchoolEntity, build_school_foreign_key
from nipo.rules.enums import AbsenceCause, CaseOutcome, CaseState, CaseTrigger, FollowUpAction

# Not a bound parameter, so that SQLite can use the partial index without compiling again.
_OPEN = literal_column(f"'{CaseState.OPEN}'", String)
_IS_OPEN = column("state") == _OPEN


class Case(SchoolEntity):
    """The school's work on one pupil, who has at most one open case."""

    # CASE is an SQL keyword.
    __tablename__ = "pupil_case"
    __table_args__ = (
        build_school_foreign_key("pupil_id", "pupil", cascade=True),
        build_school_foreign_key("assignee_member_id", "member"),
        Index(None, "school_id", "state", "created_at"),
        Index(None, "pupil_id", "school_id"),
        Index(None, "assignee_member_id", "school_id"),
        Index(
            "uq_pupil_case_open",
            "pupil_id",
            unique=True,
            sqlite_where=_IS_OPEN,
            postgresql_where=_IS_OPEN,
        ),
    )

    pupil_id: Mapped[UUID]
    trigger: Mapped[CaseTrigger]
    state: Mapped[CaseState] = mapped_column(default=CaseState.OPEN)
    assignee_member_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    opened_date: Mapped[date]
    # During a leave, the date on which the case falls due.
    review_date: Mapped[date | None]

    outcome: Mapped[CaseOutcome | None]
    closed_at: Mapped[datetime | None]
    closed_date: Mapped[date | None]


IS_OPEN_CASE = Case.state == _OPEN


class PupilNote(SchoolEntity):
    __tablename__ = "pupil_note"
    __table_args__ = (
        build_school_foreign_key("pupil_id", "pupil", cascade=True),
        # An alert is deleted only with its pupil.
        build_school_foreign_key("alert_id", "alert", cascade=True),
        build_school_foreign_key("author_member_id", "member"),
        Index(None, "school_id", "created_at"),
        Index(None, "school_id", "is_step_pending"),
        Index(None, "school_id", "cause", "pupil_id", "created_at"),
        Index(None, "pupil_id", "school_id", "created_at"),
        Index(None, "alert_id", "school_id"),
        Index(None, "author_member_id", "school_id"),
    )

    pupil_id: Mapped[UUID]
    alert_id: Mapped[UUID | None]
    author_member_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    text: Mapped[str | None]
    action: Mapped[FollowUpAction | None]
    cause: Mapped[AbsenceCause | None]
    # Only admins and the author read a confidential note, and the next step that it sets.
    is_confidential: Mapped[bool] = mapped_column(default=True)
    # A teacher's report, which asks for a follow-up and is not one.
    is_concern: Mapped[bool] = mapped_column(default=False)

    next_follow_up_date: Mapped[date | None]
    next_action: Mapped[FollowUpAction | None]
    # True until a later note completes or replaces the next step.
    is_step_pending: Mapped[bool] = mapped_column(default=False)
