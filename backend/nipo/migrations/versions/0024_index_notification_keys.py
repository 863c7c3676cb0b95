"""Index both columns of each foreign key of a notification"""

from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    for column_name in ("pupil_id", "message_id", "announcement_id"):
        op.drop_index(f"ix_notification_{column_name}", "notification")
        op.create_index(None, "notification", [column_name, "school_id"])
