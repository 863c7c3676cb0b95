from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from nipo.database.session import db
from nipo.features.aggregates.pupil_counts.services import refresh_alert_flags
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Alert, School
from nipo.rules.enums import AlertState, ResolutionReason


def reopen_withdrawn_alerts(school: School, pupil_id: UUID, withdrawal_date: date) -> None:
    """Reopen, without a new message, the alerts that a cancelled withdrawal had resolved."""
    earliest_time = datetime.combine(withdrawal_date, time.min, ZoneInfo(school.timezone))
    alerts = db.session.scalars(
        select(Alert)
        .filter_by(pupil_id=pupil_id, resolution_reason=ResolutionReason.WITHDRAWN)
        .where(Alert.resolved_at >= earliest_time)
        .order_by(Alert.created_at)
    ).all()
    if not alerts:
        return
    latest_alerts_by_kind = {alert.kind: alert for alert in alerts}
    for alert in latest_alerts_by_kind.values():
        alert.state = AlertState.ACKNOWLEDGED if alert.acknowledged_at else AlertState.OPEN
        alert.resolved_at = alert.resolution_reason = None
    refresh_alert_flags([pupil_id])
    publish_change(school.id, Topic.ALERTS, pupil_ids=[pupil_id])
