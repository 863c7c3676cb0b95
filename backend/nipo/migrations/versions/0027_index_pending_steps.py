"""Index a school's pending next steps"""

from alembic import op

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    op.create_index(None, "pupil_note", ["school_id", "is_step_pending"])
