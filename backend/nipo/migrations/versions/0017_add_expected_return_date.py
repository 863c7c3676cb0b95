"""Add the expected return date of a leave"""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.add_column("enrollment", sa.Column("expected_return_date", sa.Date()))
