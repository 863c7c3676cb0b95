"""Add registration numbers, approximate birth dates and the import that created a row"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("class_group", sa.Column("import_id", sa.Uuid()))
    op.add_column("pupil", sa.Column("import_id", sa.Uuid()))
    op.add_column("pupil", sa.Column("imported_at", sa.DateTime()))
    op.add_column("pupil", sa.Column("registration_number", sa.String()))
    op.add_column(
        "pupil",
        sa.Column(
            "is_birth_date_approximate", sa.Boolean(), nullable=False, server_default=sa.false()
        ),
    )
    op.create_index(
        "ix_pupil_registration_number_school_id",
        "pupil",
        ["registration_number", "school_id"],
        unique=True,
    )
