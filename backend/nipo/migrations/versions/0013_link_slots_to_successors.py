"""Link a replaced slot to its successor"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    with op.batch_alter_table("timetable_slot") as batch:
        batch.add_column(sa.Column("successor_id", sa.Uuid()))
        batch.create_foreign_key(
            "fk_timetable_slot_successor_id",
            "timetable_slot",
            ["successor_id"],
            ["id"],
            ondelete="SET NULL",
        )
        batch.create_index("ix_timetable_slot_successor_id", ["successor_id"])
