"""Opens and closes the cases that follow from a pupil's missed and attended days."""

from collections.abc import Collection, Mapping
from datetime import date
from typing import NamedTuple
from uuid import UUID

from nipo.features.aggregates.pupil_counts.rules import PupilAttendance
from nipo.features.alerts.absence_cases.queries import (
    OpenCase,
    filter_corrected_pupil_ids,
    filter_pupil_ids_with_cause,
    list_open_cases,
)
from nipo.features.alerts.absence_cases.rules import (
    REMINDER_MIN_MISSED_DAY_COUNT,
    is_reminder_due,
    meets_case_condition,
)
from nipo.features.cases.lifecycle.services import close_cases, open_cases
from nipo.integrations.clock import get_today
from nipo.models import Case, School
from nipo.rules.enums import CaseOutcome, CaseTrigger
from nipo.rules.periods import ONE_DAY, get_local_date


class CaseEvaluation(NamedTuple):
    new_cases: list[Case]
    reminder_pupil_ids: set[UUID]


def evaluate_cases(
    school: School,
    pupils: Mapping[UUID, PupilAttendance],
    *,
    newly_absent_pupil_ids: Collection[UUID],
    corrected_pupil_ids: Collection[UUID],
) -> CaseEvaluation:
    today = get_today(school.timezone)
    cases = {case.pupil_id: case for case in list_open_cases(pupils)}
    closed_pupil_ids = _close_ended_cases(school, pupils, cases.values(), corrected_pupil_ids)

    candidate_ids = [
        pupil_id
        for pupil_id, pupil in pupils.items()
        if pupil_id not in cases and meets_case_condition(pupil, today)
    ]
    new_pupil_ids = filter_pupil_ids_with_cause(candidate_ids, newly_absent_pupil_ids, today)
    new_cases = open_cases(school, new_pupil_ids, CaseTrigger.ABSENCE)

    due_pupil_ids = {
        pupil_id
        for pupil_id in cases.keys() - closed_pupil_ids
        if _needs_reminder(school, pupils[pupil_id], cases[pupil_id], today)
    }
    return CaseEvaluation(new_cases, due_pupil_ids.union(new_pupil_ids))


def _close_ended_cases(
    school: School,
    pupils: Mapping[UUID, PupilAttendance],
    cases: Collection[OpenCase],
    corrected_pupil_ids: Collection[UUID],
) -> set[UUID]:
    """Close the corrected and returned cases, and return the ids of their pupils."""
    # A withdrawn pupil with an open case is on leave, which keeps the case open.
    absence_cases = [
        case
        for case in cases
        if case.trigger == CaseTrigger.ABSENCE and not pupils[case.pupil_id].withdrawn
    ]
    corrected_ids = filter_corrected_pupil_ids(
        [case.pupil_id for case in absence_cases if case.pupil_id in corrected_pupil_ids],
        get_today(school.timezone),
    )
    close_cases(school, corrected_ids, CaseOutcome.CORRECTED)
    returned_ids = {
        case.pupil_id
        for case in absence_cases
        if pupils[case.pupil_id].has_returned and not case.has_pending_step
    }
    close_cases(school, returned_ids, CaseOutcome.RETURNED)
    return returned_ids.union(corrected_ids)


def _needs_reminder(school: School, pupil: PupilAttendance, case: OpenCase, today: date) -> bool:
    is_opened_by_staff = case.trigger != CaseTrigger.ABSENCE
    if is_opened_by_staff and pupil.missed_day_count < REMINDER_MIN_MISSED_DAY_COUNT:
        return False
    return is_reminder_due(
        pupil,
        today=today,
        reminder_date=case.reminded_at and get_local_date(case.reminded_at, school.timezone),
        first_unreported_date=max(
            case.opened_date, (case.reminded_absence_date or date.min) + ONE_DAY
        ),
    )
