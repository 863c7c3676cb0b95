"""Create the schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "school",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("country", sa.String(), nullable=False),
        sa.Column("city", sa.String(), nullable=False),
        sa.Column("timezone", sa.String(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("fr", "en", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("alert_absences", sa.Integer(), nullable=False),
        sa.Column("alert_window_days", sa.Integer(), nullable=False),
        sa.Column(
            "alert_count_unit",
            sa.Enum("lesson", "day", name="alertcountunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("risk_rate_pct", sa.Integer(), nullable=False),
        sa.Column("gap_flag_pts", sa.Integer(), nullable=False),
        sa.Column("figures_date", sa.Date(), nullable=False),
        sa.Column("term_start", sa.Date(), nullable=False),
        sa.Column("term_end", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_school")),
    )
    op.create_table(
        "sign_in_code",
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_code")),
    )
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("fr", "en", name="language", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_account")),
        sa.UniqueConstraint("email", name=op.f("uq_user_account_email")),
        sa.UniqueConstraint("push_token", name=op.f("uq_user_account_push_token")),
    )
    op.create_table(
        "class_group",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "sort_key",
            sa.String().with_variant(sa.String(collation="C"), "postgresql"),
            nullable=False,
        ),
        sa.Column("level", sa.String(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_class_group_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_class_group")),
        sa.UniqueConstraint("school_id", "id", name=op.f("uq_class_group_school_id_id")),
    )
    op.create_table(
        "member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "admin", "teacher", "official", "parent", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("display_name", sa.String(), nullable=True),
        sa.Column(
            "sort_key",
            sa.String().with_variant(sa.String(collation="C"), "postgresql"),
            nullable=False,
        ),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("sms_enabled", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["school_id"], ["school.id"], name=op.f("fk_member_school_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("fk_member_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member")),
        sa.UniqueConstraint("school_id", "id", name=op.f("uq_member_school_id_id")),
        sa.UniqueConstraint(
            "user_id", "school_id", "role", name=op.f("uq_member_user_id_school_id_role")
        ),
    )
    with op.batch_alter_table("member", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_member_school_id_role_phone"),
            ["school_id", "role", "phone"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_member_school_id_role_sort_key"),
            ["school_id", "role", "sort_key"],
            unique=False,
        )

    op.create_table(
        "school_closure",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_school_closure_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_school_closure")),
    )
    with op.batch_alter_table("school_closure", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_school_closure_school_id_start_date"),
            ["school_id", "start_date"],
            unique=False,
        )

    op.create_table(
        "term",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(["school_id"], ["school.id"], name=op.f("fk_term_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_term")),
    )
    with op.batch_alter_table("term", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_term_school_id_start_date"), ["school_id", "start_date"], unique=False
        )

    op.create_table(
        "user_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("fk_user_session_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_session")),
    )
    with op.batch_alter_table("user_session", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_user_session_user_id"), ["user_id"], unique=False)

    op.create_table(
        "class_day",
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("roll_count", sa.Integer(), nullable=False),
        sa.Column("absent_pupil_count", sa.Integer(), nullable=False),
        sa.Column("girls_record_count", sa.Integer(), nullable=False),
        sa.Column("girls_absent_count", sa.Integer(), nullable=False),
        sa.Column("boys_record_count", sa.Integer(), nullable=False),
        sa.Column("boys_absent_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id", "class_id"],
            ["class_group.school_id", "class_group.id"],
            name=op.f("fk_class_day_school_id_class_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("class_id", "date", name=op.f("pk_class_day")),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "deletion_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "done", name="deletionrequeststate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id", "member_id"],
            ["member.school_id", "member.id"],
            name=op.f("fk_deletion_request_school_id_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_deletion_request_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_request")),
        sa.UniqueConstraint("member_id", name=op.f("uq_deletion_request_member_id")),
    )
    with op.batch_alter_table("deletion_request", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_deletion_request_school_id_state"), ["school_id", "state"], unique=False
        )

    op.create_table(
        "invite",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "admin", "teacher", "official", "parent", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column("used_at", sa.DateTime(), nullable=True),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["school_id", "member_id"],
            ["member.school_id", "member.id"],
            name=op.f("fk_invite_school_id_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["school_id"], ["school.id"], name=op.f("fk_invite_school_id")),
        sa.ForeignKeyConstraint(
            ["used_by"], ["user_account.id"], name=op.f("fk_invite_used_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite")),
        sa.UniqueConstraint("code", name=op.f("uq_invite_code")),
    )
    with op.batch_alter_table("invite", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_invite_member_id"), ["member_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_invite_school_id_expires_at"), ["school_id", "expires_at"], unique=False
        )

    op.create_table(
        "pupil",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("first_name", sa.String(), nullable=False),
        sa.Column("last_name", sa.String(), nullable=False),
        sa.Column(
            "sort_key",
            sa.String().with_variant(sa.String(collation="C"), "postgresql"),
            nullable=False,
        ),
        sa.Column(
            "gender", sa.Enum("F", "M", name="gender", native_enum=False, length=32), nullable=False
        ),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("parent_phone", sa.String(), nullable=True),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("withdrawn", sa.Boolean(), nullable=False),
        sa.Column(
            "risk",
            sa.Enum("none", "watch", "high", name="risklevel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("attendance_rate", sa.Numeric(precision=4, scale=1), nullable=True),
        sa.Column("term_record_count", sa.Integer(), nullable=False),
        sa.Column("term_absent_count", sa.Integer(), nullable=False),
        sa.Column("window_record_count", sa.Integer(), nullable=False),
        sa.Column("window_absent_count", sa.Integer(), nullable=False),
        sa.Column("consecutive_absent_day_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id", "class_id"],
            ["class_group.school_id", "class_group.id"],
            name=op.f("fk_pupil_school_id_class_id"),
        ),
        sa.ForeignKeyConstraint(["school_id"], ["school.id"], name=op.f("fk_pupil_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pupil")),
        sa.UniqueConstraint("school_id", "id", name=op.f("uq_pupil_school_id_id")),
    )
    with op.batch_alter_table("pupil", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_pupil_class_id_sort_key"), ["class_id", "sort_key"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_pupil_school_id_sort_key"), ["school_id", "sort_key"], unique=False
        )

    op.create_table(
        "timetable_slot",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("teacher_member_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start", sa.Time(), nullable=False),
        sa.Column("end", sa.Time(), nullable=False),
        sa.Column("room", sa.String(), nullable=True),
        sa.Column("created_date", sa.Date(), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=True),
        sa.Column("valid_until", sa.Date(), nullable=True),
        sa.Column("cancelled_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["school_id", "class_id"],
            ["class_group.school_id", "class_group.id"],
            name=op.f("fk_timetable_slot_school_id_class_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "teacher_member_id"],
            ["member.school_id", "member.id"],
            name=op.f("fk_timetable_slot_school_id_teacher_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_timetable_slot_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timetable_slot")),
        sa.UniqueConstraint("school_id", "id", name=op.f("uq_timetable_slot_school_id_id")),
    )
    with op.batch_alter_table("timetable_slot", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_timetable_slot_class_id_weekday"), ["class_id", "weekday"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_timetable_slot_teacher_member_id"), ["teacher_member_id"], unique=False
        )

    op.create_table(
        "alert",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("pupil_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("repeated_absence", "low_rate", name="alertkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "open", "acknowledged", "resolved", name="alertstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("opened_date", sa.Date(), nullable=False),
        sa.Column("absence_count", sa.Integer(), nullable=False),
        sa.Column(
            "count_unit",
            sa.Enum("lesson", "day", name="alertcountunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("window_days", sa.Integer(), nullable=False),
        sa.Column("attendance_rate", sa.Numeric(precision=4, scale=1), nullable=True),
        sa.Column("next_follow_up_date", sa.Date(), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(), nullable=True),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.Column(
            "resolution_reason",
            sa.Enum(
                "manual",
                "corrected",
                "withdrawn",
                name="resolutionreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "pupil_id"],
            ["pupil.school_id", "pupil.id"],
            name=op.f("fk_alert_school_id_pupil_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "resolved_by"],
            ["member.school_id", "member.id"],
            name=op.f("fk_alert_school_id_resolved_by"),
        ),
        sa.ForeignKeyConstraint(["school_id"], ["school.id"], name=op.f("fk_alert_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert")),
        sa.UniqueConstraint("school_id", "id", name=op.f("uq_alert_school_id_id")),
    )
    with op.batch_alter_table("alert", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_alert_pupil_id"), ["pupil_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_alert_resolved_by_school_id"), ["resolved_by", "school_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_alert_school_id_created_at"), ["school_id", "created_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_alert_school_id_pupil_id_state"),
            ["school_id", "pupil_id", "state"],
            unique=False,
        )
        batch_op.create_index(
            "ix_alert_unresolved",
            ["school_id", "created_at"],
            unique=False,
            sqlite_where=sa.text("state != 'resolved'"),
            postgresql_where=sa.text("state != 'resolved'"),
        )
        batch_op.create_index(
            "uq_alert_unresolved_kind",
            ["pupil_id", "kind"],
            unique=True,
            sqlite_where=sa.text("state != 'resolved'"),
            postgresql_where=sa.text("state != 'resolved'"),
        )

    op.create_table(
        "attendance_day",
        sa.Column("pupil_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.Column("absent_count", sa.Integer(), nullable=False),
        sa.Column("unexcused_count", sa.Integer(), nullable=False),
        sa.Column("late_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id", "pupil_id"],
            ["pupil.school_id", "pupil.id"],
            name=op.f("fk_attendance_day_school_id_pupil_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("pupil_id", "date", name=op.f("pk_attendance_day")),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "enrollment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("pupil_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column(
            "exit_reason",
            sa.Enum(
                "dropout",
                "transfer",
                "graduation",
                "other",
                name="exitreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "class_id"],
            ["class_group.school_id", "class_group.id"],
            name=op.f("fk_enrollment_school_id_class_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "pupil_id"],
            ["pupil.school_id", "pupil.id"],
            name=op.f("fk_enrollment_school_id_pupil_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["school_id"], ["school.id"], name=op.f("fk_enrollment_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_enrollment")),
    )
    with op.batch_alter_table("enrollment", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_enrollment_class_id"), ["class_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_enrollment_exit_reason_school_id"),
            ["exit_reason", "school_id"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_enrollment_pupil_id"), ["pupil_id"], unique=False)

    op.create_table(
        "excuse",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("pupil_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("author_member_id", sa.Uuid(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "accepted", "declined", name="excusestate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id", "author_member_id"],
            ["member.school_id", "member.id"],
            name=op.f("fk_excuse_school_id_author_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "pupil_id"],
            ["pupil.school_id", "pupil.id"],
            name=op.f("fk_excuse_school_id_pupil_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "slot_id"],
            ["timetable_slot.school_id", "timetable_slot.id"],
            name=op.f("fk_excuse_school_id_slot_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["school_id"], ["school.id"], name=op.f("fk_excuse_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_excuse")),
    )
    with op.batch_alter_table("excuse", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_excuse_author_member_id_school_id"),
            ["author_member_id", "school_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_excuse_pupil_id_school_id_end_date"),
            ["pupil_id", "school_id", "end_date"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_excuse_school_id_created_at"), ["school_id", "created_at"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_excuse_school_id_state_created_at"),
            ["school_id", "state", "created_at"],
            unique=False,
        )

    op.create_table(
        "notification",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("pupil_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_member_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "sent",
                "not_sent",
                "cancelled",
                name="notificationstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "channel",
            sa.Enum("push", "sms", name="notificationchannel", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(), nullable=False),
        sa.Column("sent_at", sa.DateTime(), nullable=True),
        sa.Column(
            "not_sent_reason",
            sa.Enum(
                "no_notifier",
                "no_contact",
                "opted_out",
                "unlinked",
                "delivery_failed",
                name="notsentreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "pupil_id"],
            ["pupil.school_id", "pupil.id"],
            name=op.f("fk_notification_school_id_pupil_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "recipient_member_id"],
            ["member.school_id", "member.id"],
            name=op.f("fk_notification_school_id_recipient_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_notification_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification")),
        sa.UniqueConstraint("school_id", "id", name=op.f("uq_notification_school_id_id")),
    )
    with op.batch_alter_table("notification", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_notification_pupil_id"), ["pupil_id"], unique=False)
        batch_op.create_index(
            batch_op.f("ix_notification_recipient_member_id_school_id"),
            ["recipient_member_id", "school_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_notification_state_next_attempt_at"),
            ["state", "next_attempt_at"],
            unique=False,
        )

    op.create_table(
        "parent_link",
        sa.Column("parent_member_id", sa.Uuid(), nullable=False),
        sa.Column("pupil_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id", "parent_member_id"],
            ["member.school_id", "member.id"],
            name=op.f("fk_parent_link_school_id_parent_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "pupil_id"],
            ["pupil.school_id", "pupil.id"],
            name=op.f("fk_parent_link_school_id_pupil_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("parent_member_id", "pupil_id", name=op.f("pk_parent_link")),
    )
    with op.batch_alter_table("parent_link", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_parent_link_pupil_id"), ["pupil_id"], unique=False)

    op.create_table(
        "roll",
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("changed_at", sa.DateTime(), nullable=True),
        sa.Column("girls_record_count", sa.Integer(), nullable=False),
        sa.Column("girls_absent_count", sa.Integer(), nullable=False),
        sa.Column("boys_record_count", sa.Integer(), nullable=False),
        sa.Column("boys_absent_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id", "class_id"],
            ["class_group.school_id", "class_group.id"],
            name=op.f("fk_roll_school_id_class_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "slot_id"],
            ["timetable_slot.school_id", "timetable_slot.id"],
            name=op.f("fk_roll_school_id_slot_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("school_id", "class_id", "date", "slot_id", name=op.f("pk_roll")),
        sa.UniqueConstraint(
            "school_id", "date", "slot_id", name=op.f("uq_roll_school_id_date_slot_id")
        ),
        sqlite_with_rowid=False,
    )
    op.create_table(
        "roll_submission",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("author_member_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "applied",
                "pending_approval",
                "rejected",
                name="submissionoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=True),
        sa.Column(
            "approval_reason",
            sa.Enum("late", "conflict", name="approvalreason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["school_id", "author_member_id"],
            ["member.school_id", "member.id"],
            name=op.f("fk_roll_submission_school_id_author_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "decided_by"],
            ["member.school_id", "member.id"],
            name=op.f("fk_roll_submission_school_id_decided_by"),
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "slot_id"],
            ["timetable_slot.school_id", "timetable_slot.id"],
            name=op.f("fk_roll_submission_school_id_slot_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_roll_submission_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roll_submission")),
        sa.UniqueConstraint(
            "school_id", "client_id", name=op.f("uq_roll_submission_school_id_client_id")
        ),
        sa.UniqueConstraint("school_id", "id", name=op.f("uq_roll_submission_school_id_id")),
    )
    with op.batch_alter_table("roll_submission", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_roll_submission_author_member_id_school_id"),
            ["author_member_id", "school_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_roll_submission_decided_by_school_id"),
            ["decided_by", "school_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_roll_submission_school_id_outcome_created_at"),
            ["school_id", "outcome", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_roll_submission_slot_id_date"), ["slot_id", "date"], unique=False
        )

    op.create_table(
        "substitution",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("teacher_member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id", "slot_id"],
            ["timetable_slot.school_id", "timetable_slot.id"],
            name=op.f("fk_substitution_school_id_slot_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "teacher_member_id"],
            ["member.school_id", "member.id"],
            name=op.f("fk_substitution_school_id_teacher_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["school_id"], ["school.id"], name=op.f("fk_substitution_school_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_substitution")),
        sa.UniqueConstraint(
            "school_id", "date", "slot_id", name=op.f("uq_substitution_school_id_date_slot_id")
        ),
    )
    with op.batch_alter_table("substitution", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_substitution_teacher_member_id"), ["teacher_member_id"], unique=False
        )

    op.create_table(
        "alert_note",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("author_member_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("text", sa.String(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "call",
                "meeting",
                "home_visit",
                "referral",
                name="followupaction",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "cause",
            sa.Enum(
                "illness",
                "fees",
                "work",
                "distance",
                "family",
                "pregnancy_or_marriage",
                "safety",
                "other",
                name="absencecause",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("next_follow_up_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["school_id", "alert_id"],
            ["alert.school_id", "alert.id"],
            name=op.f("fk_alert_note_school_id_alert_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "author_member_id"],
            ["member.school_id", "member.id"],
            name=op.f("fk_alert_note_school_id_author_member_id"),
        ),
        sa.ForeignKeyConstraint(["school_id"], ["school.id"], name=op.f("fk_alert_note_school_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_note")),
    )
    with op.batch_alter_table("alert_note", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_alert_note_alert_id_school_id_created_at"),
            ["alert_id", "school_id", "created_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_alert_note_author_member_id_school_id"),
            ["author_member_id", "school_id"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_alert_note_school_id_created_at"),
            ["school_id", "created_at"],
            unique=False,
        )

    op.create_table(
        "alert_notification",
        sa.Column("alert_id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id", "alert_id"],
            ["alert.school_id", "alert.id"],
            name=op.f("fk_alert_notification_school_id_alert_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "notification_id"],
            ["notification.school_id", "notification.id"],
            name=op.f("fk_alert_notification_school_id_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("alert_id", "notification_id", name=op.f("pk_alert_notification")),
    )
    with op.batch_alter_table("alert_notification", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_alert_notification_notification_id"), ["notification_id"], unique=False
        )

    op.create_table(
        "attendance_record",
        sa.Column("pupil_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "present", "absent", "late", name="attendancestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("excused", sa.Boolean(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("taken_by", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("synced_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["school_id", "date", "slot_id"],
            ["roll.school_id", "roll.date", "roll.slot_id"],
            name=op.f("fk_attendance_record_school_id_date_slot_id"),
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "pupil_id"],
            ["pupil.school_id", "pupil.id"],
            name=op.f("fk_attendance_record_school_id_pupil_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("pupil_id", "date", "slot_id", name=op.f("pk_attendance_record")),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("attendance_record", schema=None) as batch_op:
        batch_op.create_index(
            "ix_attendance_record_lesson",
            ["slot_id", "date", "status", "excused", "school_id"],
            unique=False,
        )

    op.create_table(
        "roll_change",
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("pupil_id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column(
            "previous_status",
            sa.Enum(
                "present", "absent", "late", name="attendancestatus", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "present", "absent", "late", name="attendancestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "pupil_id"],
            ["pupil.school_id", "pupil.id"],
            name=op.f("fk_roll_change_school_id_pupil_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["school_id", "submission_id"],
            ["roll_submission.school_id", "roll_submission.id"],
            name=op.f("fk_roll_change_school_id_submission_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("submission_id", "pupil_id", name=op.f("pk_roll_change")),
        sqlite_with_rowid=False,
    )
    with op.batch_alter_table("roll_change", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_roll_change_pupil_id"), ["pupil_id"], unique=False)


def downgrade() -> None:
    with op.batch_alter_table("roll_change", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_roll_change_pupil_id"))

    op.drop_table("roll_change")
    with op.batch_alter_table("attendance_record", schema=None) as batch_op:
        batch_op.drop_index("ix_attendance_record_lesson")

    op.drop_table("attendance_record")
    with op.batch_alter_table("alert_notification", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_alert_notification_notification_id"))

    op.drop_table("alert_notification")
    with op.batch_alter_table("alert_note", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_alert_note_school_id_created_at"))
        batch_op.drop_index(batch_op.f("ix_alert_note_author_member_id_school_id"))
        batch_op.drop_index(batch_op.f("ix_alert_note_alert_id_school_id_created_at"))

    op.drop_table("alert_note")
    with op.batch_alter_table("substitution", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_substitution_teacher_member_id"))

    op.drop_table("substitution")
    with op.batch_alter_table("roll_submission", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_roll_submission_slot_id_date"))
        batch_op.drop_index(batch_op.f("ix_roll_submission_school_id_outcome_created_at"))
        batch_op.drop_index(batch_op.f("ix_roll_submission_decided_by_school_id"))
        batch_op.drop_index(batch_op.f("ix_roll_submission_author_member_id_school_id"))

    op.drop_table("roll_submission")
    op.drop_table("roll")
    with op.batch_alter_table("parent_link", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_parent_link_pupil_id"))

    op.drop_table("parent_link")
    with op.batch_alter_table("notification", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_notification_state_next_attempt_at"))
        batch_op.drop_index(batch_op.f("ix_notification_recipient_member_id_school_id"))
        batch_op.drop_index(batch_op.f("ix_notification_pupil_id"))

    op.drop_table("notification")
    with op.batch_alter_table("excuse", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_excuse_school_id_state_created_at"))
        batch_op.drop_index(batch_op.f("ix_excuse_school_id_created_at"))
        batch_op.drop_index(batch_op.f("ix_excuse_pupil_id_school_id_end_date"))
        batch_op.drop_index(batch_op.f("ix_excuse_author_member_id_school_id"))

    op.drop_table("excuse")
    with op.batch_alter_table("enrollment", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_enrollment_pupil_id"))
        batch_op.drop_index(batch_op.f("ix_enrollment_exit_reason_school_id"))
        batch_op.drop_index(batch_op.f("ix_enrollment_class_id"))

    op.drop_table("enrollment")
    op.drop_table("attendance_day")
    with op.batch_alter_table("alert", schema=None) as batch_op:
        batch_op.drop_index(
            "uq_alert_unresolved_kind",
            sqlite_where=sa.text("state != 'resolved'"),
            postgresql_where=sa.text("state != 'resolved'"),
        )
        batch_op.drop_index(
            "ix_alert_unresolved",
            sqlite_where=sa.text("state != 'resolved'"),
            postgresql_where=sa.text("state != 'resolved'"),
        )
        batch_op.drop_index(batch_op.f("ix_alert_school_id_pupil_id_state"))
        batch_op.drop_index(batch_op.f("ix_alert_school_id_created_at"))
        batch_op.drop_index(batch_op.f("ix_alert_resolved_by_school_id"))
        batch_op.drop_index(batch_op.f("ix_alert_pupil_id"))

    op.drop_table("alert")
    with op.batch_alter_table("timetable_slot", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_timetable_slot_teacher_member_id"))
        batch_op.drop_index(batch_op.f("ix_timetable_slot_class_id_weekday"))

    op.drop_table("timetable_slot")
    with op.batch_alter_table("pupil", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_pupil_school_id_sort_key"))
        batch_op.drop_index(batch_op.f("ix_pupil_class_id_sort_key"))

    op.drop_table("pupil")
    with op.batch_alter_table("invite", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_invite_school_id_expires_at"))
        batch_op.drop_index(batch_op.f("ix_invite_member_id"))

    op.drop_table("invite")
    with op.batch_alter_table("deletion_request", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_deletion_request_school_id_state"))

    op.drop_table("deletion_request")
    op.drop_table("class_day")
    with op.batch_alter_table("user_session", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_user_session_user_id"))

    op.drop_table("user_session")
    with op.batch_alter_table("term", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_term_school_id_start_date"))

    op.drop_table("term")
    with op.batch_alter_table("school_closure", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_school_closure_school_id_start_date"))

    op.drop_table("school_closure")
    with op.batch_alter_table("member", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_member_school_id_role_sort_key"))
        batch_op.drop_index(batch_op.f("ix_member_school_id_role_phone"))

    op.drop_table("member")
    op.drop_table("class_group")
    op.drop_table("user_account")
    op.drop_table("sign_in_code")
    op.drop_table("school")
