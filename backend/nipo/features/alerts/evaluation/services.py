"""Updates counts, alerts, cases and the outbox when attendance changes or a school day ends."""

from collections.abc import Collection, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.database.transactions import lock_school
from nipo.features.aggregates.pupil_counts.queries import fetch_ended_day_flags
from nipo.features.aggregates.pupil_counts.rules import PupilAttendance
from nipo.features.aggregates.pupil_counts.services import (
    has_stale_counts,
    refresh_pupil_counts,
    refresh_school_counts,
)
from nipo.features.alerts.absence_cases.services import evaluate_cases
from nipo.features.alerts.lifecycle.services import evaluate_alerts
from nipo.features.notifications.delivery.rules import QUIET_HOURS_END
from nipo.features.notifications.families.rules import AbsenceReport
from nipo.features.notifications.families.services import notify_families
from nipo.features.notifications.staff.services import notify_staff
from nipo.integrations.clock import get_local_now, get_today
from nipo.models import Alert, School
from nipo.rules.enums import AlertCountUnit
from nipo.rules.periods import get_window_range


@bypass_row_policies()
def evaluate_attendance_change(
    school: School,
    pupil_ids: Collection[UUID],
    *,
    newly_absent_pupil_ids: Collection[UUID],
    corrected_pupil_ids: Collection[UUID],
) -> None:
    """Evaluate pupil_ids, whose attendance days are already recounted.

    newly_absent_pupil_ids gained an unexcused absence. corrected_pupil_ids had an absence
    excused, deleted, or changed to present or late. Both are subsets of pupil_ids.
    """
    pupils = refresh_pupil_counts(school, pupil_ids)
    _evaluate_pupils(school, pupils, newly_absent_pupil_ids, corrected_pupil_ids)


@bypass_row_policies()
def end_school_day(school_id: UUID) -> None:
    """Recount a school whose date has changed, and judge the ended day by its records."""
    lock_school(school_id)
    school = db.session.get(School, school_id)
    # A concurrent transaction may have ended the day first.
    if school is None or not has_stale_counts(school):
        return
    flags = fetch_ended_day_flags(school.id, school.counts_as_of_date)
    pupils = refresh_school_counts(school)
    counts_days = school.alert_count_unit == AlertCountUnit.DAY
    now = get_local_now(school.timezone)
    _evaluate_pupils(
        school,
        {pupil_id: pupils[pupil_id] for pupil_id in flags},
        newly_absent_pupil_ids={
            pupil_id for pupil_id, is_absent in flags.items() if is_absent and counts_days
        },
        corrected_pupil_ids=(),
        # This runs just after midnight, during quiet hours.
        send_time=max(now, datetime.combine(now.date(), QUIET_HOURS_END, now.tzinfo)),
    )


def _evaluate_pupils(
    school: School,
    pupils: Mapping[UUID, PupilAttendance],
    newly_absent_pupil_ids: Collection[UUID],
    corrected_pupil_ids: Collection[UUID],
    send_time: datetime | None = None,
) -> None:
    alerts = evaluate_alerts(
        school,
        pupils,
        newly_absent_pupil_ids=newly_absent_pupil_ids,
        corrected_pupil_ids=corrected_pupil_ids,
    )
    cases, reminder_pupil_ids = evaluate_cases(
        school,
        pupils,
        newly_absent_pupil_ids=newly_absent_pupil_ids,
        corrected_pupil_ids=corrected_pupil_ids,
    )
    reports = _build_absence_reports(school, pupils, alerts, reminder_pupil_ids)
    notify_families(school.id, reports, send_time=send_time)
    notify_staff(school.id, alerts=alerts, cases=cases, send_time=send_time)


def _build_absence_reports(
    school: School,
    pupils: Mapping[UUID, PupilAttendance],
    new_alerts: Sequence[Alert],
    reminder_pupil_ids: Collection[UUID],
) -> list[AbsenceReport]:
    """An alert whose window holds no unexcused absence is not reported to the family."""
    window = get_window_range(get_today(school.timezone), school.alert_window_days)
    alert_ids: dict[UUID, list[UUID]] = {pupil_id: [] for pupil_id in reminder_pupil_ids}
    for alert in new_alerts:
        if pupils[alert.pupil_id].has_unexcused_absence(window):
            alert_ids.setdefault(alert.pupil_id, []).append(alert.id)
    return [
        AbsenceReport(
            pupil_id, last_date, pupil_alert_ids, is_reminder=pupil_id in reminder_pupil_ids
        )
        for pupil_id, pupil_alert_ids in alert_ids.items()
        if (last_date := pupils[pupil_id].last_unexcused_date)
    ]
