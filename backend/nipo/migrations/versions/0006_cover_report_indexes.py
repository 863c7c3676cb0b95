"""Add the columns that reports read to their indexes"""

from alembic import op

revision = "0006"
down_revision = "0005"


def replace_day_key(options: str) -> None:
    if op.get_bind().dialect.name == "postgresql":
        op.execute(
            "ALTER TABLE attendance_day DROP CONSTRAINT pk_attendance_day, "
            f"ADD CONSTRAINT pk_attendance_day PRIMARY KEY (pupil_id, date) {options}"
        )


def upgrade() -> None:
    replace_day_key("INCLUDE (record_count, absent_count, unexcused_count)")


def downgrade() -> None:
    replace_day_key("")
