"""Count each day's SMS codes by school"""

import sqlalchemy as sa
from alembic import op

revision = "0026"
down_revision = "0025"


def upgrade() -> None:
    op.add_column(
        "sms_code_day",
        sa.Column("sent_counts_by_school", sa.JSON(), nullable=False, server_default="{}"),
    )
