"""Key attendance records by class"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

SHARED_COLUMN_TYPES = {
    "date": sa.Date(),
    "slot_id": sa.Uuid(),
    "pupil_id": sa.Uuid(),
    "school_id": sa.Uuid(),
    "status": sa.String(32),
    "excused": sa.Boolean(),
    "id": sa.Uuid(),
    "taken_by": sa.Uuid(),
    "client_id": sa.Uuid(),
    "synced_at": sa.DateTime(),
}


def rebuild_record_table(column_types, primary_key, *foreign_keys) -> None:
    """Copy the records into a new table, since SQLite cannot change a primary key."""
    op.rename_table("attendance_record", "old_record")
    if op.get_bind().dialect.name == "postgresql":
        # Frees the name of its index.
        op.drop_constraint("pk_attendance_record", "old_record")
    op.create_table(
        "attendance_record",
        *(sa.Column(name, type_, nullable=False) for name, type_ in column_types.items()),
        sa.PrimaryKeyConstraint(*primary_key),
        *foreign_keys,
        sqlite_with_rowid=False,
    )
    column_names = ", ".join(column_types)
    op.execute(
        f"INSERT INTO attendance_record ({column_names}) SELECT {column_names} "
        "FROM old_record JOIN roll USING (school_id, date, slot_id) "
        f"ORDER BY {', '.join(primary_key)}"
    )
    op.drop_table("old_record")


def upgrade() -> None:
    op.create_table(
        "recorded_class",
        sa.Column("pupil_id", sa.Uuid(), primary_key=True),
        sa.Column("class_id", sa.Uuid(), primary_key=True),
        sa.Column("school_id", sa.Uuid(), primary_key=True),
        sa.ForeignKeyConstraint(
            ["school_id", "pupil_id"], ["pupil.school_id", "pupil.id"], ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "class_id"],
            ["class_group.school_id", "class_group.id"],
            ondelete="CASCADE",
        ),
        sa.Index("ix_recorded_class_class_id_school_id", "class_id", "school_id"),
        sqlite_with_rowid=False,
    )
    op.execute(
        "INSERT INTO recorded_class SELECT DISTINCT pupil_id, class_id, school_id "
        "FROM attendance_record JOIN roll USING (school_id, date, slot_id)"
    )
    rebuild_record_table(
        {"class_id": sa.Uuid(), **SHARED_COLUMN_TYPES},
        ["class_id", "date", "slot_id", "pupil_id"],
        sa.ForeignKeyConstraint(
            ["pupil_id", "class_id", "school_id"],
            ["recorded_class.pupil_id", "recorded_class.class_id", "recorded_class.school_id"],
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "class_id", "date", "slot_id"],
            ["roll.school_id", "roll.class_id", "roll.date", "roll.slot_id"],
        ),
    )
    for column_name in ("pupil_id", "class_id"):
        op.create_index(
            f"ix_attendance_record_absence_{column_name}",
            "attendance_record",
            [column_name, "date", "slot_id", "status", "excused", "school_id"],
            sqlite_where=sa.text("status != 'present'"),
            postgresql_where=sa.text("status != 'present'"),
        )


def downgrade() -> None:
    rebuild_record_table(
        SHARED_COLUMN_TYPES,
        ["pupil_id", "date", "slot_id"],
        sa.ForeignKeyConstraint(
            ["school_id", "pupil_id"], ["pupil.school_id", "pupil.id"], ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "date", "slot_id"], ["roll.school_id", "roll.date", "roll.slot_id"]
        ),
    )
    op.create_index(
        "ix_attendance_record_lesson",
        "attendance_record",
        ["slot_id", "date", "status", "excused", "school_id"],
    )
    op.drop_table("recorded_class")
