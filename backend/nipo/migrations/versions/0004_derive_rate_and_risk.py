"""Derive a pupil's rate and risk from their counts"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.drop_column("pupil", "attendance_rate")
    op.drop_column("pupil", "risk")


def downgrade() -> None:
    op.add_column("pupil", sa.Column("attendance_rate", sa.Numeric(4, 1)))
    op.add_column("pupil", sa.Column("risk", sa.String(32), nullable=False, server_default="none"))
    # The server derives a school's figures again when they are from an earlier date.
    op.execute("UPDATE school SET figures_date = '2000-01-01'")
