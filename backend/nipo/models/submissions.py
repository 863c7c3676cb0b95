import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from nipo.models.attendance import build_recorded_class_key
from nipo.models.base import Base, SchoolEntity, build_school_foreign_key
from nipo.rules.enums import ApprovalReason, AttendanceStatus, SubmissionKind, SubmissionOutcome


class RollSubmission(SchoolEntity):
    """One upload or deletion of a roll: its idempotency key, approval state and history entry."""

    __tablename__ = "roll_submission"
    __table_args__ = (
        UniqueConstraint("school_id", "id"),
        UniqueConstraint("school_id", "client_id"),
        build_school_foreign_key("slot_id", "timetable_slot", cascade=True),
        build_school_foreign_key("author_member_id", "member"),
        build_school_foreign_key("decided_by", "member"),
        Index(None, "slot_id", "date"),
        Index(None, "school_id", "outcome", "created_at"),
        Index(None, "author_member_id", "school_id"),
        Index(None, "decided_by", "school_id"),
    )

    client_id: Mapped[UUID]
    slot_id: Mapped[UUID]
    date: Mapped[datetime.date]
    author_member_id: Mapped[UUID | None]
    created_at: Mapped[datetime.datetime]
    # The order of arrival among the lesson's submissions, which can share a created_at.
    sequence_number: Mapped[int] = mapped_column(default=1)
    record_count: Mapped[int] = mapped_column(default=0)
    kind: Mapped[SubmissionKind] = mapped_column(default=SubmissionKind.UPLOAD)
    outcome: Mapped[SubmissionOutcome]
    # The lesson's latest revision when this submission was applied; None until then.
    preceding_revision: Mapped[int | None]
    # The roll revision that this submission created; None when it has changed no status.
    revision: Mapped[int | None]
    approval_reason: Mapped[ApprovalReason | None]
    decided_by: Mapped[UUID | None]
    decided_at: Mapped[datetime.datetime | None]


IS_PENDING_SUBMISSION = RollSubmission.outcome == SubmissionOutcome.PENDING_APPROVAL


class RollChange(Base):
    """One pupil's status in a submission, in its own row so that it is deleted with the pupil.

    A submission that awaits approval has a row for every pupil, and previous_status equals status
    for those that its author did not change. Any other has rows for its changes only, and the two
    are equal where the roll already had the status. None means that there is no record.
    """

    __tablename__ = "roll_change"
    __table_args__ = (
        build_school_foreign_key("submission_id", "roll_submission", cascade=True),
        build_recorded_class_key(),
        Index("ix_roll_change_class", "class_id", "submission_id", "pupil_id", "school_id"),
        {"sqlite_with_rowid": False},
    )

    submission_id: Mapped[UUID] = mapped_column(primary_key=True)
    pupil_id: Mapped[UUID] = mapped_column(primary_key=True)
    class_id: Mapped[UUID]
    school_id: Mapped[UUID]
    previous_status: Mapped[AttendanceStatus | None]
    status: Mapped[AttendanceStatus | None]
