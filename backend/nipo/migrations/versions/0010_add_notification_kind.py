"""Give each notification a kind, and make its pupil optional"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    with op.batch_alter_table("notification") as batch:
        batch.add_column(sa.Column("kind", sa.String(32), nullable=False, server_default="alert"))
        batch.add_column(sa.Column("last_absence_date", sa.Date()))
        batch.alter_column("pupil_id", nullable=True)
