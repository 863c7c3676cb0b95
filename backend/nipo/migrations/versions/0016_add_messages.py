"""Add conversations, announcements, delivery reports and the platform of a push token"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    _create_conversation_tables()
    _create_announcement_tables()
    _extend_notification()
    op.add_column("user_session", sa.Column("push_platform", sa.String(32)))


def _create_conversation_tables() -> None:
    _create_entity_table(
        "conversation",
        sa.Column("pupil_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("parent_member_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("teacher_member_id", sa.Uuid(), index=True),
        sa.Column("last_message_at", sa.DateTime(), nullable=False),
        _build_foreign_key("pupil_id", "pupil"),
        _build_foreign_key("parent_member_id", "member"),
        _build_foreign_key("teacher_member_id", "member"),
        sa.Index(None, "school_id", "last_message_at"),
    )
    _create_entity_table(
        "message",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.String(32), nullable=False),
        sa.Column("author_member_id", sa.Uuid(), index=True),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        _build_foreign_key("conversation_id", "conversation"),
        _build_foreign_key("author_member_id", "member"),
        sa.Index(None, "conversation_id", "created_at"),
    )
    op.create_table(
        "read_marker",
        sa.Column("conversation_id", sa.Uuid(), primary_key=True),
        sa.Column("member_id", sa.Uuid(), primary_key=True, index=True),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("read_until", sa.DateTime(), nullable=False),
        _build_foreign_key("conversation_id", "conversation"),
        _build_foreign_key("member_id", "member"),
    )


def _create_announcement_tables() -> None:
    _create_entity_table(
        "announcement",
        sa.Column("author_member_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("audience", sa.String(32), nullable=False),
        sa.Column("class_names", sa.JSON(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("is_app_only", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("recipient_count", sa.Integer(), nullable=False),
        sa.Column("unreachable_count", sa.Integer(), nullable=False),
        sa.Column("sms_recipient_count", sa.Integer(), nullable=False),
        sa.Column("sms_segment_count", sa.Integer(), nullable=False),
        _build_foreign_key("author_member_id", "member"),
        sa.Index(None, "school_id", "created_at"),
    )
    op.create_table(
        "announcement_recipient",
        sa.Column("announcement_id", sa.Uuid(), primary_key=True),
        sa.Column("member_id", sa.Uuid(), primary_key=True, index=True),
        sa.Column("school_id", sa.Uuid(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        _build_foreign_key("announcement_id", "announcement"),
        _build_foreign_key("member_id", "member"),
    )


def _extend_notification() -> None:
    with op.batch_alter_table("notification") as batch:
        for table_name in ("message", "announcement"):
            column_name = f"{table_name}_id"
            batch.add_column(sa.Column(column_name, sa.Uuid()))
            batch.create_index(f"ix_notification_{column_name}", [column_name])
            batch.create_foreign_key(
                f"fk_notification_school_id_{column_name}",
                table_name,
                ["school_id", column_name],
                ["school_id", "id"],
                ondelete="CASCADE",
            )
        batch.add_column(
            sa.Column("timeout_count", sa.Integer(), nullable=False, server_default="0")
        )
        batch.add_column(
            sa.Column("is_push_abandoned", sa.Boolean(), nullable=False, server_default=sa.false())
        )
        batch.add_column(sa.Column("phone", sa.String()))
        batch.add_column(sa.Column("report_status", sa.String(32)))
        batch.create_index("ix_notification_school_id_created_at", ["school_id", "created_at"])
        batch.create_index("ix_notification_phone_sent_at", ["phone", "sent_at"])


def _create_entity_table(name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("school_id", sa.Uuid(), sa.ForeignKey("school.id"), nullable=False),
        *items,
        sa.UniqueConstraint("school_id", "id"),
    )


def _build_foreign_key(column_name: str, table_name: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["school_id", column_name],
        [f"{table_name}.school_id", f"{table_name}.id"],
        ondelete="CASCADE",
    )
