"""Mark the messages that were written while only admins could read them"""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.add_column(
        "message",
        sa.Column("is_confidential", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
