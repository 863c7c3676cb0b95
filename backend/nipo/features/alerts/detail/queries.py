"""One alert, with its pupil's counts, its deliveries and the family's contacts."""

from uuid import UUID

from sqlalchemy import select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import has_pupil_permission
from nipo.database.session import db
from nipo.features.alerts.queries import get_alert
from nipo.features.alerts.schemas import AlertDeliveryResponse, AlertDetailResponse
from nipo.features.members.parent_links.queries import list_parent_contacts
from nipo.integrations.clock import get_today
from nipo.models import AlertNotification, Member, Notification, Pupil
from nipo.rules.ages import calculate_age


def get_alert_detail(caller: Caller, alert_id: UUID) -> AlertDetailResponse:
    alert = get_alert(caller, alert_id)
    pupil = get_entity(Pupil, alert.pupil_id)
    today = get_today(
        caller.require_member(alert.school_id, Permission.READ_PUPILS).school.timezone
    )
    can_read_age = has_pupil_permission(caller, Permission.READ_PUPIL_DETAILS, pupil.id)
    can_read_deliveries = caller.has_school_permission(alert.school_id, Permission.READ_DELIVERIES)
    return AlertDetailResponse(
        **dict(alert),
        pupil_age=calculate_age(pupil.birth_date, today) if can_read_age else None,
        term_rate=pupil.attendance_rate,
        window_absent_count=pupil.window_absent_count,
        consecutive_absent_day_count=pupil.consecutive_absent_day_count,
        resolved_by_name=(
            get_entity(Member, alert.resolved_by).display_name if alert.resolved_by else None
        ),
        deliveries=_list_deliveries(alert_id) if can_read_deliveries else None,
        parent_contacts=list_parent_contacts(caller, pupil),
    )


def _list_deliveries(alert_id: UUID) -> list[AlertDeliveryResponse]:
    rows = db.session.execute(
        select(
            *Notification.__table__.columns,
            Member.display_name.label("recipient_name"),
            Member.role.label("recipient_role"),
        )
        .select_from(AlertNotification)
        .join(Notification, Notification.id == AlertNotification.notification_id)
        .join(Member, Member.id == Notification.recipient_member_id)
        .where(AlertNotification.alert_id == alert_id)
        .order_by(Member.sort_key, Notification.id)
    )
    return [AlertDeliveryResponse.model_validate(row) for row in rows]
