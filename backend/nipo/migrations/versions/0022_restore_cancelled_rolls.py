"""Link a lesson cancellation to the roll that it deleted"""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.add_column("lesson_cancellation", sa.Column("deletion_revision", sa.Integer()))
