"""Count missed days, and store each alert's thresholds and the school's phone"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column("school", sa.Column("phone", sa.String()))
    op.add_column("pupil", sa.Column("last_unexcused_date", sa.Date()))
    op.add_column("pupil", sa.Column("last_attended_date", sa.Date()))
    for table_name, name, column_type in (
        ("pupil", "missed_day_count", sa.Double()),
        ("pupil", "consecutive_attended_day_count", sa.Integer()),
        ("alert", "threshold_absence_count", sa.Integer()),
        ("alert", "threshold_rate_pct", sa.Integer()),
    ):
        op.add_column(table_name, sa.Column(name, column_type, nullable=False, server_default="0"))
    _estimate_alert_thresholds()
    # A stale date makes the worker, or the first request, recount every pupil.
    op.execute("UPDATE school SET counts_as_of_date = '2000-01-01'")


def _estimate_alert_thresholds() -> None:
    """Take the school's thresholds, or the nearest values that would have opened the alert."""
    op.execute(
        "UPDATE alert SET (threshold_absence_count, threshold_rate_pct) ="
        " (SELECT alert_absences, risk_rate_pct FROM school WHERE school.id = alert.school_id)"
    )
    op.execute(
        "UPDATE alert SET threshold_absence_count = absence_count"
        " WHERE kind = 'repeated_absence' AND absence_count < threshold_absence_count"
    )
    op.execute(
        "UPDATE alert SET threshold_rate_pct = round(attendance_rate + 0.5)"
        " WHERE kind = 'low_rate' AND attendance_rate >= threshold_rate_pct"
    )
