"""Record promotions, so that they can be undone"""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "promotion",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("school_id", sa.Uuid(), sa.ForeignKey("school.id"), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False, unique=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("enrollment_ids", sa.JSON(), nullable=False),
        sa.Column("ended_slot_ids", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id", "class_id"],
            ["class_group.school_id", "class_group.id"],
            ondelete="CASCADE",
        ),
    )
