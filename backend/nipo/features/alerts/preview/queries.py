"""How many pupils meet thresholds that the school has not saved."""

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.features.aggregates.pupil_counts.queries import list_enrolled_pupil_counts
from nipo.features.alerts.preview.schemas import AlertPreviewQuery, AlertPreviewResponse
from nipo.features.alerts.rules import AlertThresholds, meets_alert_condition
from nipo.integrations.clock import get_today
from nipo.rules.enums import AlertKind
from nipo.rules.periods import get_window_range


def preview_alerts(caller: Caller, query: AlertPreviewQuery) -> AlertPreviewResponse:
    school = caller.require_member(query.school_id, Permission.MANAGE_SCHOOL).school
    today = get_today(school.timezone)
    window = get_window_range(today, query.alert_window_days or school.alert_window_days)
    thresholds = AlertThresholds(
        absence_count=query.alert_absences or school.alert_absences,
        rate_pct=query.risk_rate_pct or school.risk_rate_pct,
        count_unit=query.alert_count_unit or school.alert_count_unit,
    )
    pupil_kinds = [
        {kind for kind in AlertKind if meets_alert_condition(kind, pupil_counts, thresholds)}
        for pupil_counts in list_enrolled_pupil_counts(school.id, window)
    ]
    return AlertPreviewResponse(
        pupil_count=len(pupil_kinds),
        alerted_pupil_count=sum(map(bool, pupil_kinds)),
        repeated_absence_count=sum(AlertKind.REPEATED_ABSENCE in kinds for kinds in pupil_kinds),
        low_rate_count=sum(AlertKind.LOW_RATE in kinds for kinds in pupil_kinds),
    )
