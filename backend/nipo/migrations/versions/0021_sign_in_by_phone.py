"""Add the account's phone, the daily count of SMS codes, and invites for a pupil or by SMS"""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    with op.batch_alter_table("user_account") as batch:
        batch.alter_column("email", nullable=True)
        batch.add_column(sa.Column("phone", sa.String()))
        batch.create_unique_constraint("uq_user_account_phone", ["phone"])
    op.alter_column("sign_in_code", "email", new_column_name="subject")
    op.create_table(
        "sms_code_day",
        sa.Column("utc_date", sa.Date(), nullable=False),
        sa.Column("sent_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("utc_date", name="pk_sms_code_day"),
    )
    with op.batch_alter_table("invite") as batch:
        batch.add_column(sa.Column("pupil_id", sa.Uuid()))
        batch.add_column(sa.Column("sms_link", sa.String()))
        batch.create_index("ix_invite_pupil_id", ["pupil_id"])
        batch.create_foreign_key(
            "fk_invite_school_id_pupil_id",
            "pupil",
            ["school_id", "pupil_id"],
            ["school_id", "id"],
            ondelete="CASCADE",
        )
