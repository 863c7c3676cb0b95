"""Opens alerts, and resolves those whose cause has ended."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import func, select, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.database.sql_functions import bind_ids
from nipo.features.aggregates.pupil_counts.queries import count_attendance
from nipo.features.aggregates.pupil_counts.rules import PupilAttendance, PupilCounts
from nipo.features.aggregates.pupil_counts.services import refresh_alert_flags
from nipo.features.aggregates.queries import list_term_ranges
from nipo.features.alerts.rules import (
    AlertThresholds,
    count_unexcused_absences,
    meets_alert_condition,
)
from nipo.features.notifications.services import cancel_notifications
from nipo.integrations.clock import get_now, get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import IS_UNRESOLVED_ALERT, Alert, School
from nipo.rules.enums import AlertKind, AlertState, ResolutionReason
from nipo.rules.periods import DateRange, find_current_term, get_day_start, get_window_range

# A pupil id and a kind, which have at most one unresolved alert.
_AlertKey = tuple[UUID, AlertKind]

_SELECT_UNRESOLVED_COUNTS = (
    select(Alert.pupil_id, Alert.kind, func.count().filter(IS_UNRESOLVED_ALERT))
    .where(Alert.pupil_id.in_(bind_ids("pupil_ids")))
    .group_by(Alert.pupil_id, Alert.kind)
)


def evaluate_alerts(
    school: School,
    pupils: Mapping[UUID, PupilAttendance],
    *,
    newly_absent_pupil_ids: Collection[UUID],
    corrected_pupil_ids: Collection[UUID],
) -> list[Alert]:
    """Resolve and open the pupils' alerts, and return the new ones."""
    corrected_alerts = _list_corrected_alerts(school, corrected_pupil_ids)
    _cancel_alerts(corrected_alerts, ResolutionReason.CORRECTED)

    thresholds = AlertThresholds(
        school.alert_absences, school.risk_rate_pct, school.alert_count_unit
    )
    met_keys = {
        (pupil_id, kind)
        for pupil_id, pupil in pupils.items()
        for kind in AlertKind
        if not pupil.withdrawn and meets_alert_condition(kind, pupil.counts, thresholds)
    }
    returned_ids = {
        pupil_id
        for pupil_id, pupil in pupils.items()
        if pupil.has_unresolved_alert and pupil.has_returned
    }
    earlier_keys, unresolved_keys = _fetch_alert_keys(
        returned_ids.union(pupil_id for pupil_id, _ in met_keys)
    )

    recovered_alerts = _list_unresolved_alerts(
        {
            (pupil_id, kind)
            for pupil_id, kind in unresolved_keys - met_keys
            if pupil_id in returned_ids
        }
    )
    _cancel_alerts(recovered_alerts, ResolutionReason.RECOVERED)

    # The first alert of a kind needs only its condition; a later one also needs a new absence.
    new_alerts = [
        _build_alert(school, pupil_id, kind, pupils[pupil_id].counts)
        for pupil_id, kind in met_keys - unresolved_keys
        if (pupil_id, kind) not in earlier_keys or pupil_id in newly_absent_pupil_ids
    ]
    db.session.add_all(new_alerts)

    if changed_pupil_ids := {
        alert.pupil_id for alert in (*corrected_alerts, *recovered_alerts, *new_alerts)
    }:
        db.session.flush()
        refresh_alert_flags(changed_pupil_ids)
        publish_change(school.id, Topic.ALERTS, pupil_ids=changed_pupil_ids)
    return new_alerts


@bypass_row_policies()
def resolve_pupil_alerts(school: School, pupil_ids: Collection[UUID]) -> None:
    """Resolve the alerts of withdrawn pupils."""
    alerts = db.session.scalars(
        select(Alert).where(Alert.pupil_id.in_(pupil_ids), IS_UNRESOLVED_ALERT)
    ).all()
    if alerts:
        _cancel_alerts(alerts, ResolutionReason.WITHDRAWN)
        refresh_alert_flags(pupil_ids)
        publish_change(school.id, Topic.ALERTS, pupil_ids=pupil_ids)


def reopen_withdrawn_alerts(school: School, pupil_id: UUID, withdrawal_date: date) -> None:
    """Reopen, without a new message, the alerts that a cancelled withdrawal had resolved."""
    alerts = db.session.scalars(
        select(Alert)
        .filter_by(pupil_id=pupil_id, resolution_reason=ResolutionReason.WITHDRAWN)
        .where(Alert.resolved_at >= get_day_start(withdrawal_date, school.timezone))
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


def mark_alerts_resolved(
    alerts: Sequence[Alert], reason: ResolutionReason, *, resolved_by: UUID | None = None
) -> None:
    db.session.execute(
        update(Alert)
        .where(Alert.id.in_([alert.id for alert in alerts]), IS_UNRESOLVED_ALERT)
        .values(
            state=AlertState.RESOLVED,
            resolved_at=get_now(),
            resolved_by=resolved_by,
            resolution_reason=reason,
        )
    )


def _cancel_alerts(alerts: Sequence[Alert], reason: ResolutionReason) -> None:
    if alerts:
        mark_alerts_resolved(alerts, reason)
        cancel_notifications([alert.id for alert in alerts])


def _build_alert(school: School, pupil_id: UUID, kind: AlertKind, counts: PupilCounts) -> Alert:
    return Alert(
        school_id=school.id,
        pupil_id=pupil_id,
        kind=kind,
        created_at=get_now(),
        opened_date=get_today(school.timezone),
        absence_count=count_unexcused_absences(counts, school.alert_count_unit),
        count_unit=school.alert_count_unit,
        window_days=school.alert_window_days,
        attendance_rate=counts.term_rate,
        threshold_absence_count=school.alert_absences,
        threshold_rate_pct=school.risk_rate_pct,
    )


def _fetch_alert_keys(pupil_ids: Collection[UUID]) -> tuple[set[_AlertKey], set[_AlertKey]]:
    """Return the keys that have any alert, and those that have an unresolved one."""
    if not pupil_ids:
        return set(), set()
    rows = db.session.execute(_SELECT_UNRESOLVED_COUNTS, {"pupil_ids": pupil_ids})
    unresolved_counts = {(pupil_id, kind): count for pupil_id, kind, count in rows}
    return set(unresolved_counts), {key for key, count in unresolved_counts.items() if count}


def _list_unresolved_alerts(keys: Collection[_AlertKey]) -> list[Alert]:
    if not keys:
        return []
    pupil_ids = {pupil_id for pupil_id, _ in keys}
    alerts = db.session.scalars(
        select(Alert).where(Alert.pupil_id.in_(pupil_ids), IS_UNRESOLVED_ALERT)
    )
    return [alert for alert in alerts if (alert.pupil_id, alert.kind) in keys]


def _list_corrected_alerts(school: School, pupil_ids: Collection[UUID]) -> list[Alert]:
    """Return the alerts whose opening condition holds neither today nor on opened_date."""
    alerts = _list_unresolved_alerts(
        {(pupil_id, kind) for pupil_id in pupil_ids for kind in AlertKind}
    )
    today = get_today(school.timezone)
    alerts = _filter_unmet_alerts(school, dict.fromkeys(alerts, today))
    return _filter_unmet_alerts(school, {alert: alert.opened_date for alert in alerts})


def _filter_unmet_alerts(school: School, dates: Mapping[Alert, date]) -> list[Alert]:
    """Return the alerts that do not meet their own thresholds as of their value in dates."""
    if not dates:
        return []
    alerts_by_window = defaultdict(list)
    for alert, day in dates.items():
        alerts_by_window[get_window_range(day, alert.window_days)].append(alert)

    terms = list_term_ranges(school.id)
    unmet_alerts = []
    for window, alerts in alerts_by_window.items():
        term = find_current_term(terms, window.end_date)
        counts = count_attendance(
            [alert.pupil_id for alert in alerts],
            term=DateRange(term.start_date, min(term.end_date, window.end_date)),
            window=window,
            today=get_today(school.timezone),
        )
        unmet_alerts += [
            alert for alert in alerts if not _meets_opening_condition(alert, counts[alert.pupil_id])
        ]
    return unmet_alerts


def _meets_opening_condition(alert: Alert, counts: PupilCounts) -> bool:
    thresholds = AlertThresholds(
        alert.threshold_absence_count, alert.threshold_rate_pct, alert.count_unit
    )
    return meets_alert_condition(alert.kind, counts, thresholds)
