"""Add pupil groups and combined slots"""

import sqlalchemy as sa
from alembic import op

revision = "0018"
down_revision = "0017"


def upgrade() -> None:
    op.create_table(
        "pupil_group",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("school_id", sa.Uuid(), sa.ForeignKey("school.id"), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.UniqueConstraint("school_id", "id"),
        _build_foreign_key("class_id", "class_group"),
    )
    op.create_table(
        "pupil_group_member",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("school_id", sa.Uuid(), sa.ForeignKey("school.id"), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("pupil_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("start_date", sa.Date()),
        sa.Column("end_date", sa.Date()),
        sa.Index("ix_pupil_group_member_group_id_pupil_id", "group_id", "pupil_id"),
        _build_foreign_key("group_id", "pupil_group"),
        _build_foreign_key("pupil_id", "pupil"),
    )
    with op.batch_alter_table("timetable_slot") as batch:
        batch.add_column(sa.Column("group_id", sa.Uuid()))
        batch.add_column(
            sa.Column("is_combined", sa.Boolean(), nullable=False, server_default=sa.false())
        )
        batch.create_foreign_key(
            "fk_timetable_slot_school_id_group_id",
            "pupil_group",
            ["school_id", "group_id"],
            ["school_id", "id"],
            ondelete="CASCADE",
        )
        batch.create_index("ix_timetable_slot_group_id", ["group_id"])


def _build_foreign_key(column_name: str, table_name: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["school_id", column_name],
        [f"{table_name}.school_id", f"{table_name}.id"],
        ondelete="CASCADE",
    )
