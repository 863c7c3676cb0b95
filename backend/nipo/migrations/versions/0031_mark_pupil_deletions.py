"""Mark the pupils whose deletion has started"""

import sqlalchemy as sa
from alembic import op

revision = "0031"
down_revision = "0030"


def upgrade() -> None:
    op.add_column(
        "pupil",
        sa.Column("is_deletion_pending", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
