"""Add a school's EMIS code"""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.add_column("school", sa.Column("emis_code", sa.String()))
