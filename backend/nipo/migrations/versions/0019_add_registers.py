"""Add roll modes and register slots"""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.add_column(
        "school", sa.Column("roll_mode_periods", sa.JSON(), nullable=False, server_default="[]")
    )
    register_kind = sa.Enum(
        "daily", "morning", "afternoon", name="registerkind", native_enum=False, length=32
    )
    with op.batch_alter_table("timetable_slot") as batch:
        batch.add_column(sa.Column("register_kind", register_kind))
        batch.alter_column("teacher_member_id", nullable=True)
        batch.drop_index("ix_timetable_slot_school_id_weekday_class_id_valid_until")
    op.create_index(
        None, "timetable_slot", ["school_id", "weekday", "class_id", "valid_until", "register_kind"]
    )
    op.create_index(None, "timetable_slot", ["class_id", "register_kind"])
