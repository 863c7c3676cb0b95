"""Add pupil counts and indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

COUNT_COLUMN_NAMES = ("term_day_count", "window_unexcused_count", "window_absent_day_count")
# Each is a table name and its column names.
NEW_INDEXES = (
    ("alert", ["pupil_id", "kind", "state", "school_id"]),
    ("enrollment", ["class_id", "pupil_id", "start_date", "end_date", "school_id"]),
    ("enrollment", ["pupil_id", "start_date"]),
    ("excuse", ["pupil_id", "end_date"]),
    ("pupil", ["school_id", "withdrawn"]),
    ("timetable_slot", ["school_id", "weekday", "class_id", "valid_until"]),
    ("timetable_slot", ["teacher_member_id", "school_id"]),
)
OLD_INDEXES = (
    ("alert", ["pupil_id"]),
    ("enrollment", ["class_id"]),
    ("enrollment", ["pupil_id"]),
    ("timetable_slot", ["teacher_member_id"]),
)


def format_index_name(table_name: str, column_names: list[str]) -> str:
    return "_".join(["ix", table_name, *column_names])


def upgrade() -> None:
    op.add_column(
        "pupil",
        sa.Column("has_unresolved_alert", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    for name in COUNT_COLUMN_NAMES:
        op.add_column("pupil", sa.Column(name, sa.Integer(), nullable=False, server_default="0"))
    # The server derives a school's figures again when they are from an earlier date.
    op.execute("UPDATE school SET figures_date = '2000-01-01'")

    for index in OLD_INDEXES:
        op.drop_index(format_index_name(*index))
    for index in NEW_INDEXES:
        op.create_index(format_index_name(*index), *index)
    op.create_index(
        "ix_alert_unresolved_pupil",
        "alert",
        ["school_id", "pupil_id", "state"],
        sqlite_where=sa.text("state != 'resolved'"),
        postgresql_where=sa.text("state != 'resolved'"),
    )


def downgrade() -> None:
    op.drop_index("ix_alert_unresolved_pupil")
    for index in NEW_INDEXES:
        op.drop_index(format_index_name(*index))
    for index in OLD_INDEXES:
        op.create_index(format_index_name(*index), *index)
    for name in ("has_unresolved_alert", *COUNT_COLUMN_NAMES):
        op.drop_column("pupil", name)
