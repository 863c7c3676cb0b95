"""Index roll changes by class"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

SHARED_COLUMN_NAMES = "submission_id, pupil_id, school_id, previous_status, status"
SUBMISSION_CLASS_ID = """(
    SELECT class_id FROM roll_submission JOIN timetable_slot ON timetable_slot.id = slot_id
    WHERE roll_submission.id = submission_id
)"""


def replace_change_table(*schema_items) -> None:
    """Move the rows to old_change, since SQLite cannot change a foreign key."""
    op.rename_table("roll_change", "old_change")
    if op.get_bind().dialect.name == "postgresql":
        # Frees the name of its index.
        op.drop_constraint("pk_roll_change", "old_change")
    op.create_table(
        "roll_change",
        sa.Column("submission_id", sa.Uuid(), primary_key=True),
        sa.Column("pupil_id", sa.Uuid(), primary_key=True),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("previous_status", sa.String(32)),
        sa.Column("status", sa.String(32), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id", "submission_id"],
            ["roll_submission.school_id", "roll_submission.id"],
            ondelete="CASCADE",
        ),
        *schema_items,
        sqlite_with_rowid=False,
    )


def upgrade() -> None:
    # A submission that was not applied can name a pupil who has no record in its class.
    op.execute(
        "INSERT INTO recorded_class (pupil_id, class_id, school_id) "
        f"SELECT pupil_id, {SUBMISSION_CLASS_ID}, school_id FROM roll_change "
        "EXCEPT SELECT pupil_id, class_id, school_id FROM recorded_class"
    )
    replace_change_table(
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["pupil_id", "class_id", "school_id"],
            ["recorded_class.pupil_id", "recorded_class.class_id", "recorded_class.school_id"],
            ondelete="CASCADE",
        ),
    )
    op.execute(
        f"INSERT INTO roll_change ({SHARED_COLUMN_NAMES}, class_id) "
        f"SELECT {SHARED_COLUMN_NAMES}, {SUBMISSION_CLASS_ID} FROM old_change"
    )
    op.drop_table("old_change")
    op.create_index(
        "ix_roll_change_class",
        "roll_change",
        ["class_id", "submission_id", "pupil_id", "school_id"],
    )


def downgrade() -> None:
    replace_change_table(
        sa.ForeignKeyConstraint(
            ["school_id", "pupil_id"], ["pupil.school_id", "pupil.id"], ondelete="CASCADE"
        )
    )
    op.execute(
        f"INSERT INTO roll_change ({SHARED_COLUMN_NAMES}) "
        f"SELECT {SHARED_COLUMN_NAMES} FROM old_change"
    )
    op.drop_table("old_change")
    op.create_index("ix_roll_change_pupil_id", "roll_change", ["pupil_id"])
