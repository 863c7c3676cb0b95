"""Why a pupil is on the follow-up list."""

from collections.abc import Collection, Iterator, Sequence
from datetime import date
from statistics import median_high, median_low
from uuid import UUID

from sqlalchemy import String, cast, func, select

from nipo.database.session import db
from nipo.features.aggregates.pupil_counts.rules import PupilCounts
from nipo.features.aggregates.recent_days.schemas import RecentDayResponse
from nipo.features.alerts.reasons.rules import (
    MIN_CONSECUTIVE_ABSENT_DAY_COUNT,
    MIN_MISSED_DAY_COUNT,
    calculate_rate_drop,
    calculate_years_over_median,
)
from nipo.features.alerts.reasons.schemas import (
    ConsecutiveAbsenceReasonResponse,
    LowWindowRateReasonResponse,
    OpenCaseReasonResponse,
    OverAgeReasonResponse,
    PriorityReason,
    RateDropReasonResponse,
    RecentDaysReasonResponse,
    WithdrawalReasonResponse,
)
from nipo.features.cases.schemas import CaseResponse
from nipo.features.cases.withdrawals.schemas import WithdrawalResponse
from nipo.models import Pupil, School
from nipo.rules.enums import CaseTrigger
from nipo.rules.periods import get_window_range


def list_reasons(
    pupil: Pupil,
    school: School,
    *,
    recent_days: Sequence[RecentDayResponse],
    case: CaseResponse | None,
    withdrawal: WithdrawalResponse | None,
    median_birth_date: date | None,
) -> list[PriorityReason]:
    """Return the main reason first."""
    if withdrawal:
        return [WithdrawalReasonResponse(code="withdrawal", withdrawal=withdrawal)]
    reasons = [*_generate_day_reasons(pupil, recent_days), *_generate_rate_reasons(pupil, school)]
    if case and case.has_new_concern:
        reasons.insert(0, OpenCaseReasonResponse(code="open_case", trigger=CaseTrigger.CONCERN))
    elif case and (case.trigger is CaseTrigger.CONCERN or not reasons):
        reasons.insert(0, OpenCaseReasonResponse(code="open_case", trigger=case.trigger))
    if day_count := sum(map(_is_wholly_excused, recent_days)):
        reasons.append(RecentDaysReasonResponse(code="excused_days", day_count=day_count))
    if median_birth_date and (
        year_count := calculate_years_over_median(pupil.birth_date, median_birth_date)
    ):
        reasons.append(OverAgeReasonResponse(code="over_age", year_count=year_count))
    return reasons


def _generate_day_reasons(
    pupil: Pupil, recent_days: Sequence[RecentDayResponse]
) -> Iterator[PriorityReason]:
    run_length = pupil.consecutive_absent_day_count
    if run_length >= MIN_CONSECUTIVE_ABSENT_DAY_COUNT:
        yield ConsecutiveAbsenceReasonResponse(code="consecutive_absence", day_count=run_length)

    partial_day_count = sum(
        day.unexcused_count > 0 and day.absent_count < day.lesson_count for day in recent_days
    )
    if partial_day_count >= max(MIN_MISSED_DAY_COUNT, pupil.missed_day_count):
        yield RecentDaysReasonResponse(code="partial_days", day_count=partial_day_count)
    elif pupil.missed_day_count >= max(MIN_MISSED_DAY_COUNT, run_length + 1):
        yield RecentDaysReasonResponse(code="missed_days", day_count=pupil.missed_day_count)


def _generate_rate_reasons(pupil: Pupil, school: School) -> Iterator[PriorityReason]:
    counts = PupilCounts(
        term_record_count=pupil.term_record_count,
        term_absent_count=pupil.term_absent_count,
        window_record_count=pupil.window_record_count,
        window_absent_count=pupil.window_absent_count,
    )
    rate = counts.window_rate
    if rate is not None and rate < school.risk_rate_pct:
        yield LowWindowRateReasonResponse(
            code="low_window_rate", rate=rate, window_days=school.alert_window_days
        )

    if _is_window_inside_term(school) and (points := calculate_rate_drop(counts)):
        yield RateDropReasonResponse(code="rate_drop", points=points)


def _is_wholly_excused(day: RecentDayResponse) -> bool:
    return day.absent_count == day.lesson_count and day.unexcused_count == 0


def _is_window_inside_term(school: School) -> bool:
    window = get_window_range(school.counts_as_of_date, school.alert_window_days)
    return window.start_date in school.term_dates and window.end_date in school.term_dates


def fetch_median_birth_dates(class_ids: Collection[UUID]) -> dict[UUID, date]:
    """Return the median birth date of each class's enrolled pupils."""
    # SQLite has no median aggregate, and a row for each pupil takes longer than the whole ranking.
    rows = db.session.execute(
        select(Pupil.class_id, func.aggregate_strings(cast(Pupil.birth_date, String), ","))
        .where(Pupil.class_id.in_(class_ids), ~Pupil.withdrawn)
        .group_by(Pupil.class_id)
    )
    return {class_id: _calculate_median_date(dates.split(",")) for class_id, dates in rows}


def _calculate_median_date(iso_dates: list[str]) -> date:
    low, high = map(date.fromisoformat, (median_low(iso_dates), median_high(iso_dates)))
    return low + (high - low) // 2
