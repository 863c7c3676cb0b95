"""An admin's actions on alerts: acknowledge, add a follow-up note and resolve."""

from collections.abc import Sequence
from uuid import UUID, uuid5

from nipo.access.authorization import authorize_write, load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import get_entities
from nipo.access.permissions import Permission
from nipo.database.session import has_row
from nipo.errors import ConflictError
from nipo.features.aggregates.pupil_counts.services import refresh_alert_flags
from nipo.features.alerts.lifecycle.services import mark_alerts_resolved
from nipo.features.alerts.schemas import AlertBatchUpdate, AlertUpdate
from nipo.features.cases.lifecycle.services import publish_case_change
from nipo.features.cases.notes.rules import CONFIDENTIAL_CAUSES
from nipo.features.cases.notes.services import save_note
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Alert, Member, PupilNote
from nipo.rules.enums import AlertState, ResolutionReason


def update_alert(caller: Caller, alert_id: UUID, payload: AlertUpdate) -> None:
    alert, admin = load_for_write(caller, Alert, alert_id, Permission.FOLLOW_UP)
    _apply_update(admin, [alert], payload)


def update_alerts(caller: Caller, payload: AlertBatchUpdate) -> None:
    admin = authorize_write(caller, payload.school_id, Permission.FOLLOW_UP)
    alerts = get_entities(Alert, payload.alert_ids, school_id=payload.school_id)
    _apply_update(admin, alerts, payload)


def _apply_update(admin: Member, alerts: Sequence[Alert], payload: AlertUpdate) -> None:
    pupil_ids = {alert.pupil_id for alert in alerts}
    if payload.has_note:
        for alert in alerts:
            _add_note(admin, alert, payload)
        if not (payload.is_confidential or payload.cause in CONFIDENTIAL_CAUSES):
            publish_case_change(admin.school_id, pupil_ids)

    if payload.state == AlertState.ACKNOWLEDGED:
        for alert in alerts:
            _acknowledge_alert(alert)
    elif payload.state == AlertState.RESOLVED:
        mark_alerts_resolved(alerts, ResolutionReason.MANUAL, resolved_by=admin.id)
        refresh_alert_flags(pupil_ids)

    if payload.state:
        publish_change(admin.school_id, Topic.ALERTS, pupil_ids=pupil_ids)
    else:
        # An event would tell the other roles that a note was written.
        publish_change(admin.school_id, Topic.ALERTS, Permission.FOLLOW_UP)


def _add_note(admin: Member, alert: Alert, payload: AlertUpdate) -> None:
    note_id = uuid5(payload.client_id, f"{admin.id}/{alert.id}")
    if has_row(PupilNote.id == note_id):
        return
    note = PupilNote(
        id=note_id,
        pupil_id=alert.pupil_id,
        alert_id=alert.id,
        text=payload.note,
        action=payload.action,
        cause=payload.cause,
        next_follow_up_date=payload.next_follow_up_date,
        next_action=payload.next_action,
        is_confidential=payload.is_confidential,
    )
    save_note(admin, note)


def _acknowledge_alert(alert: Alert) -> None:
    if alert.state == AlertState.RESOLVED:
        raise ConflictError("alert_resolved", f"alert_id={alert.id} is already resolved")
    if alert.state == AlertState.OPEN:
        alert.state = AlertState.ACKNOWLEDGED
        alert.acknowledged_at = get_now()
