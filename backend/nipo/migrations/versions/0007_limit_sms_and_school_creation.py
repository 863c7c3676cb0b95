"""Limit SMS and school creation, and move push tokens to sessions"""

import phonenumbers
import sqlalchemy as sa
from alembic import op
from phonenumbers import PhoneNumberType

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    _create_tables()
    op.alter_column("school", "figures_date", new_column_name="counts_as_of_date")
    op.add_column("school", sa.Column("monthly_sms_limit", sa.Integer()))
    _add_required_column("notification", "sms_segment_count", sa.Integer(), "0")
    _add_required_column("user_account", "is_allowed_school_creator", sa.Boolean(), sa.false())
    _add_required_column("member", "has_mobile_phone", sa.Boolean(), sa.false())
    _add_required_column("member", "is_sms_contact", sa.Boolean(), sa.false())
    _add_required_column("member", "previous_phones", sa.JSON(), "[]")
    _mark_mobile_phones()
    _mark_sms_contacts()
    _insert_opt_outs()
    _move_push_tokens()


def _create_tables() -> None:
    op.create_table(
        "server_timestamp",
        sa.Column("event", sa.String(32), primary_key=True),
        sa.Column("occurred_at", sa.DateTime(), nullable=False),
    )
    op.create_table(
        "sms_opt_out",
        sa.Column("school_id", sa.Uuid(), sa.ForeignKey("school.id"), primary_key=True),
        sa.Column("phone", sa.String(), primary_key=True),
        sa.Column("reason", sa.String(32), nullable=False),
    )
    op.create_table(
        "sms_usage",
        sa.Column("school_id", sa.Uuid(), sa.ForeignKey("school.id"), primary_key=True),
        sa.Column("month_start", sa.Date(), primary_key=True),
        sa.Column("segment_count", sa.Integer(), nullable=False),
    )


def _add_required_column(
    table_name: str, name: str, column_type: sa.types.TypeEngine, default: str | sa.ColumnElement
) -> None:
    op.add_column(table_name, sa.Column(name, column_type, nullable=False, server_default=default))


def _can_be_mobile(phone: str) -> bool:
    number = phonenumbers.parse(phone)
    mobile_types = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)
    has_country = phonenumbers.region_code_for_number(number) in phonenumbers.SUPPORTED_REGIONS
    return has_country and phonenumbers.number_type(number) in mobile_types


def _mark_mobile_phones() -> None:
    connection = op.get_bind()
    members = connection.execute(sa.text("SELECT id, phone FROM member WHERE phone IS NOT NULL"))
    if rows := [{"id": member.id} for member in members if _can_be_mobile(member.phone)]:
        connection.execute(
            sa.text("UPDATE member SET has_mobile_phone = true WHERE id = :id"), rows
        )


def _mark_sms_contacts() -> None:
    """An invited parent counts only at a child's parent_phone, where SMS set-up adds parents."""
    op.execute("""
        UPDATE member SET is_sms_contact = true
        WHERE role = 'parent' AND user_id IS NULL AND (
            NOT EXISTS (SELECT 1 FROM invite WHERE member_id = member.id)
            OR phone IN (
                SELECT parent_phone FROM pupil JOIN parent_link ON pupil_id = pupil.id
                WHERE parent_member_id = member.id
            )
        )
    """)


def _insert_opt_outs() -> None:
    op.execute("""
        INSERT INTO sms_opt_out (school_id, phone, reason)
        SELECT DISTINCT school_id, phone, 'requested' FROM member
        WHERE role = 'parent' AND phone IS NOT NULL AND NOT sms_enabled
    """)
    op.execute("""
        INSERT INTO sms_opt_out (school_id, phone, reason)
        SELECT member.school_id, phone, 'access_ended'
        FROM member LEFT JOIN deletion_request ON member_id = member.id
        WHERE role = 'parent' AND phone IS NOT NULL
        GROUP BY member.school_id, phone
        HAVING count(*) FILTER (WHERE active) = 0 OR count(deletion_request.id) > 0
        ON CONFLICT DO NOTHING
    """)
    op.execute("""
        UPDATE member SET sms_enabled = false
        WHERE role = 'parent' AND (school_id, phone) IN (SELECT school_id, phone FROM sms_opt_out)
    """)


def _move_push_tokens() -> None:
    """Select the latest session. A phone that has another one registers its token again."""
    with op.batch_alter_table("user_session") as batch:
        batch.add_column(sa.Column("push_token", sa.String()))
        batch.create_unique_constraint("uq_user_session_push_token", ["push_token"])
    op.execute("""
        UPDATE user_session
        SET push_token = (SELECT push_token FROM user_account WHERE id = user_session.user_id)
        WHERE id = (
            SELECT id FROM user_session AS latest WHERE latest.user_id = user_session.user_id
            ORDER BY expires_at DESC, id LIMIT 1
        )
    """)
    with op.batch_alter_table("user_account") as batch:
        batch.drop_constraint("uq_user_account_push_token")
        batch.drop_column("push_token")
