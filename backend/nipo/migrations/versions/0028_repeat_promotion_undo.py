"""Record the rows that a promotion deletes, and the result of its undo"""

import sqlalchemy as sa
from alembic import op

revision = "0028"
down_revision = "0027"


def upgrade() -> None:
    for column_name in ("substitutions", "cancellations"):
        op.add_column(
            "promotion", sa.Column(column_name, sa.JSON(), nullable=False, server_default="[]")
        )
    op.add_column("promotion", sa.Column("undo_counts", sa.JSON()))
