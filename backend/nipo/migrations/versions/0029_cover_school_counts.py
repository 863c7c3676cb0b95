"""Count a school's slots and pupils in the order of an index"""

from alembic import op

revision = "0029"
down_revision = "0028"


def upgrade() -> None:
    key_names = ["valid_until", "register_kind", "valid_from", "created_date", "cancelled_date"]
    op.drop_index("ix_timetable_slot_recurrence", "timetable_slot")
    op.create_index(
        "ix_timetable_slot_recurrence",
        "timetable_slot",
        ["school_id", "weekday", *key_names, "end", "class_id"],
    )
    op.drop_index(op.f("ix_pupil_school_id_withdrawn"), "pupil")
    op.create_index(None, "pupil", ["school_id", "withdrawn", "has_unresolved_alert", "gender"])
