"""Mark the phones that members typed themselves"""

import sqlalchemy as sa
from alembic import op

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    op.add_column(
        "member",
        sa.Column(
            "is_phone_self_declared", sa.Boolean(), nullable=False, server_default=sa.false()
        ),
    )
