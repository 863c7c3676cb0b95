"""Merge and delete rolls, cancel lessons, and limit closures to classes"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    _extend_submissions()
    _create_lesson_tables()
    _add_closure_classes()


def _build_school_key(column_name: str, table_name: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["school_id", column_name],
        [f"{table_name}.school_id", f"{table_name}.id"],
        ondelete="CASCADE",
    )


def _extend_submissions() -> None:
    op.add_column(
        "roll_submission", sa.Column("kind", sa.String(32), nullable=False, server_default="upload")
    )
    op.add_column("roll_submission", sa.Column("preceding_revision", sa.Integer()))
    op.execute("UPDATE roll_submission SET preceding_revision = revision - 1")
    op.execute("""
        UPDATE roll_submission SET outcome = 'superseded'
        WHERE outcome = 'pending_approval' AND EXISTS (
            SELECT 1 FROM roll_submission AS later
            WHERE later.slot_id = roll_submission.slot_id
                AND later.date = roll_submission.date
                AND later.author_member_id = roll_submission.author_member_id
                AND later.sequence_number > roll_submission.sequence_number
        )
    """)
    op.execute("""
        DELETE FROM roll_change
        WHERE submission_id IN (SELECT id FROM roll_submission WHERE outcome = 'superseded')
    """)
    # The author of a pending submission that no revision precedes saw every pupil as present.
    op.execute("""
        UPDATE roll_change SET previous_status = 'present'
        WHERE submission_id IN (
            SELECT id FROM roll_submission AS pending
            WHERE outcome = 'pending_approval' AND NOT EXISTS (
                SELECT 1 FROM roll_submission AS earlier
                WHERE earlier.slot_id = pending.slot_id
                    AND earlier.date = pending.date
                    AND earlier.revision IS NOT NULL
                    AND earlier.sequence_number < pending.sequence_number
            )
        )
    """)
    with op.batch_alter_table("roll_change", table_kwargs={"sqlite_with_rowid": False}) as batch:
        batch.alter_column("status", existing_type=sa.String(32), nullable=True)


def _create_lesson_tables() -> None:
    op.create_table(
        "lesson_cancellation",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("school_id", sa.Uuid(), sa.ForeignKey("school.id"), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("reason", sa.String(32), nullable=False),
        sa.UniqueConstraint("school_id", "date", "slot_id"),
        _build_school_key("slot_id", "timetable_slot"),
    )
    op.create_table(
        "lesson_reassignment",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("school_id", sa.Uuid(), sa.ForeignKey("school.id"), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date()),
        sa.Column("teacher_member_id", sa.Uuid(), nullable=False),
        sa.Index(None, "teacher_member_id", "school_id"),
        _build_school_key("slot_id", "timetable_slot"),
        _build_school_key("teacher_member_id", "member"),
    )


def _add_closure_classes() -> None:
    op.add_column(
        "school_closure",
        sa.Column("is_school_wide", sa.Boolean(), nullable=False, server_default=sa.true()),
    )
    op.create_index(None, "school_closure", ["school_id", "id"], unique=True)
    op.create_table(
        "closure_class",
        sa.Column("closure_id", sa.Uuid(), primary_key=True),
        sa.Column("class_id", sa.Uuid(), primary_key=True),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        _build_school_key("closure_id", "school_closure"),
        _build_school_key("class_id", "class_group"),
    )
