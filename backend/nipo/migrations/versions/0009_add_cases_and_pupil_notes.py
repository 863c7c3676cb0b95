"""Add cases, and move notes and next steps from alerts to pupils"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    _create_case_table()
    _create_note_table()
    _move_notes()
    op.drop_table("alert_note")
    op.drop_column("alert", "next_follow_up_date")


def _build_foreign_key(
    column_name: str, table_name: str, ondelete: str | None = None
) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["school_id", column_name],
        [f"{table_name}.school_id", f"{table_name}.id"],
        ondelete=ondelete,
    )


def _create_case_table() -> None:
    op.create_table(
        "pupil_case",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("school_id", sa.Uuid(), sa.ForeignKey("school.id"), nullable=False),
        sa.Column("pupil_id", sa.Uuid(), nullable=False),
        sa.Column("trigger", sa.String(32), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("assignee_member_id", sa.Uuid()),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("opened_date", sa.Date(), nullable=False),
        sa.Column("review_date", sa.Date()),
        sa.Column("outcome", sa.String(32)),
        sa.Column("closed_at", sa.DateTime()),
        sa.Column("closed_date", sa.Date()),
        _build_foreign_key("pupil_id", "pupil", "CASCADE"),
        _build_foreign_key("assignee_member_id", "member"),
    )
    op.create_index(None, "pupil_case", ["school_id", "state", "created_at"])
    op.create_index(None, "pupil_case", ["pupil_id", "school_id"])
    op.create_index(None, "pupil_case", ["assignee_member_id", "school_id"])
    is_open = sa.text("state = 'open'")
    op.create_index(
        "uq_pupil_case_open",
        "pupil_case",
        ["pupil_id"],
        unique=True,
        sqlite_where=is_open,
        postgresql_where=is_open,
    )


def _create_note_table() -> None:
    op.create_table(
        "pupil_note",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("school_id", sa.Uuid(), sa.ForeignKey("school.id"), nullable=False),
        sa.Column("pupil_id", sa.Uuid(), nullable=False),
        sa.Column("alert_id", sa.Uuid()),
        sa.Column("author_member_id", sa.Uuid()),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("text", sa.String()),
        sa.Column("action", sa.String(32)),
        sa.Column("cause", sa.String(32)),
        sa.Column("is_confidential", sa.Boolean(), nullable=False),
        sa.Column("is_concern", sa.Boolean(), nullable=False),
        sa.Column("next_follow_up_date", sa.Date()),
        sa.Column("next_action", sa.String(32)),
        sa.Column("is_step_pending", sa.Boolean(), nullable=False),
        _build_foreign_key("pupil_id", "pupil", "CASCADE"),
        _build_foreign_key("alert_id", "alert", "CASCADE"),
        _build_foreign_key("author_member_id", "member"),
    )
    op.create_index(None, "pupil_note", ["school_id", "created_at"])
    op.create_index(None, "pupil_note", ["pupil_id", "school_id", "created_at"])
    op.create_index(None, "pupil_note", ["alert_id", "school_id"])
    op.create_index(None, "pupil_note", ["author_member_id", "school_id"])


def _move_notes() -> None:
    """Each note is confidential, because only admins could read it when it was written."""
    op.execute("""
        INSERT INTO pupil_note (
            id, school_id, pupil_id, alert_id, author_member_id, created_at, text, action, cause,
            is_confidential, is_concern, next_follow_up_date, is_step_pending
        )
        SELECT
            note.id, note.school_id, alert.pupil_id, alert.id, note.author_member_id,
            note.created_at, note.text, note.action, note.cause, true, false,
            note.next_follow_up_date,
            coalesce(note.next_follow_up_date = alert.next_follow_up_date, false)
        FROM alert_note AS note JOIN alert ON alert.id = note.alert_id
    """)
