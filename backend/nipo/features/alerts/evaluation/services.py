"""Opens and resolves alerts in the transaction that changes attendance or enrollment."""

from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import exists, func, select, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.aggregates.pupil_counts.queries import count_attendance
from nipo.features.aggregates.pupil_counts.rules import PupilCounts
from nipo.features.aggregates.pupil_counts.services import refresh_alert_flags, refresh_pupil_counts
from nipo.features.aggregates.queries import list_term_ranges
from nipo.features.alerts.rules import (
    AlertThresholds,
    count_unexcused_absences,
    meets_alert_condition,
)
from nipo.features.notifications.services import cancel_notifications, create_notifications
from nipo.integrations.clock import get_now, get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import IS_UNRESOLVED_ALERT, Alert, Pupil, PupilNote, School
from nipo.rules.enums import AlertKind, AlertState, ResolutionReason
from nipo.rules.periods import DateRange, find_current_term, get_window_range


@bypass_row_policies()
def evaluate_attendance_change(
    school: School,
    pupil_ids: Collection[UUID],
    *,
    newly_absent_pupil_ids: Collection[UUID],
    corrected_pupil_ids: Collection[UUID],
) -> None:
    """Update the alerts and counts of pupil_ids, whose attendance days are already recounted.

    newly_absent_pupil_ids gained an unexcused absence. corrected_pupil_ids had an absence
    excused, or changed to present or late. Both are subsets of pupil_ids.
    """
    pupils = refresh_pupil_counts(school, pupil_ids)
    counts = {pupil_id: pupil.counts for pupil_id, pupil in pupils.items()}

    corrected_alerts = _find_invalidated_alerts(school, counts, corrected_pupil_ids)
    if corrected_alerts:
        _cancel_alerts(corrected_alerts, ResolutionReason.CORRECTED)

    new_alerts = _build_new_alerts(school, counts, newly_absent_pupil_ids)
    if new_alerts:
        db.session.add_all(new_alerts)
        db.session.flush()
        create_notifications(school.id, new_alerts)

    changed_pupil_ids = {alert.pupil_id for alert in (*corrected_alerts, *new_alerts)}
    if changed_pupil_ids:
        refresh_alert_flags(changed_pupil_ids)
        publish_change(school.id, Topic.ALERTS, pupil_ids=changed_pupil_ids)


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
    mark_alerts_resolved(alerts, reason)
    cancel_notifications([alert.id for alert in alerts])


def _get_thresholds(school: School) -> AlertThresholds:
    return AlertThresholds(school.alert_absences, school.risk_rate_pct, school.alert_count_unit)


def _find_invalidated_alerts(
    school: School, counts: dict[UUID, PupilCounts], pupil_ids: Collection[UUID]
) -> list[Alert]:
    """Return the unhandled alerts whose condition holds neither today nor on opened_date."""
    if not pupil_ids:
        return []
    thresholds = _get_thresholds(school)
    has_note = exists().where(PupilNote.alert_id == Alert.id)
    unhandled_alerts = db.session.scalars(
        select(Alert).where(
            Alert.pupil_id.in_(pupil_ids), Alert.state == AlertState.OPEN, ~has_note
        )
    )
    alerts = [
        alert
        for alert in unhandled_alerts
        if not meets_alert_condition(alert.kind, counts[alert.pupil_id], thresholds)
    ]
    if not alerts:
        return []

    terms = list_term_ranges(school.id)
    opening_counts = {
        day: _count_attendance_as_of(
            day, school, terms, [alert.pupil_id for alert in alerts if alert.opened_date == day]
        )
        for day in {alert.opened_date for alert in alerts}
    }
    return [
        alert
        for alert in alerts
        if not meets_alert_condition(
            alert.kind, opening_counts[alert.opened_date][alert.pupil_id], thresholds
        )
    ]


def _count_attendance_as_of(
    day: date, school: School, terms: Sequence[DateRange], pupil_ids: Collection[UUID]
) -> dict[UUID, PupilCounts]:
    term = find_current_term(terms, day)
    return count_attendance(
        pupil_ids,
        term=DateRange(term.start_date, min(term.end_date, day)),
        window=get_window_range(day, school.alert_window_days),
        today=get_today(school.timezone),
    )


def _build_new_alerts(
    school: School, counts: dict[UUID, PupilCounts], newly_absent_pupil_ids: Collection[UUID]
) -> list[Alert]:
    thresholds = _get_thresholds(school)
    candidates = {
        (pupil_id, kind)
        for pupil_id, pupil_counts in counts.items()
        for kind in AlertKind
        if meets_alert_condition(kind, pupil_counts, thresholds)
    }
    if not candidates:
        return []

    # The first alert of a kind needs only its condition; a later one also needs a new absence.
    pupil_ids = {pupil_id for pupil_id, _ in candidates}
    earlier_alerts = db.session.execute(
        select(Alert.pupil_id, Alert.kind, func.count().filter(IS_UNRESOLVED_ALERT))
        .where(Alert.pupil_id.in_(pupil_ids))
        .group_by(Alert.pupil_id, Alert.kind)
    )
    candidates -= {
        (pupil_id, kind)
        for pupil_id, kind, unresolved_count in earlier_alerts
        if unresolved_count > 0 or pupil_id not in newly_absent_pupil_ids
    }
    if not candidates:
        return []

    enrolled_pupil_ids = set(
        db.session.scalars(select(Pupil.id).where(Pupil.id.in_(pupil_ids), ~Pupil.withdrawn))
    )
    return [
        _build_alert(school, pupil_id, kind, counts[pupil_id])
        for pupil_id, kind in candidates
        if pupil_id in enrolled_pupil_ids
    ]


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
