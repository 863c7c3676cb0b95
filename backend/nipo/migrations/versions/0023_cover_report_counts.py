"""Cover the counts of expected rolls and causes, and a class's median age, with indexes"""

from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    key_names = ["school_id", "weekday", "class_id", "valid_until", "register_kind"]
    op.drop_index(op.f(f"ix_timetable_slot_{'_'.join(key_names)}"), "timetable_slot")
    op.create_index(
        "ix_timetable_slot_recurrence",
        "timetable_slot",
        [*key_names, "valid_from", "created_date", "cancelled_date", "end"],
    )
    op.create_index(None, "pupil_note", ["school_id", "cause", "pupil_id", "created_at"])
    op.create_index(None, "pupil", ["class_id", "withdrawn", "birth_date", "school_id", "id"])
