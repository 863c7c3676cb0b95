"""Pupils at risk, chronically absent pupils, dropouts and follow-up causes, by gender."""

from collections import Counter
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.orm import aliased

from nipo.access.caller import Caller
from nipo.database.parameters import END_DATE, SCHOOL_IDS, START_DATE
from nipo.features.pupils.enrollments.queries import is_enrolled_on
from nipo.features.pupils.queries import IS_AT_RISK, IS_CHRONICALLY_ABSENT, PUPIL_COUNTS_BY_GENDER
from nipo.features.reports.outcomes.queries_absence_causes import list_cause_totals
from nipo.features.reports.queries import fetch_report_rows, get_period_dates, get_report_periods
from nipo.features.reports.rules import extend_term_over_holidays, merge_report_periods
from nipo.features.reports.schemas import (
    GenderOutcomesResponse,
    GenderTotalsResponse,
    TermReportQuery,
)
from nipo.integrations.clock import get_today
from nipo.models import AttendanceDay, Enrollment, Pupil
from nipo.rules.enums import SUPERVISOR_ROLES, ExitReason, Gender, Period
from nipo.rules.outcomes import is_chronically_absent
from nipo.rules.periods import DateRange
from nipo.rules.rates import calculate_attendance_rate

_COUNT_PUPILS = select(*PUPIL_COUNTS_BY_GENDER).where(Pupil.school_id.in_(SCHOOL_IDS))
_SELECT_ENROLLMENTS = select(Enrollment.id).where(Enrollment.pupil_id == Pupil.id)

_COUNT_AT_RISK = _COUNT_PUPILS.where(IS_AT_RISK)
_COUNT_CHRONICALLY_ABSENT = _COUNT_PUPILS.where(IS_CHRONICALLY_ABSENT)

_later_enrollment = aliased(Enrollment)
_HAS_RETURNED = exists().where(
    _later_enrollment.pupil_id == Enrollment.pupil_id,
    _later_enrollment.id != Enrollment.id,
    _later_enrollment.start_date.between(Enrollment.end_date, END_DATE),
)
_COUNT_DROPOUTS = _COUNT_PUPILS.where(
    Pupil.id.in_(
        select(Enrollment.pupil_id).where(
            Enrollment.school_id.in_(SCHOOL_IDS),
            Enrollment.exit_reason == ExitReason.DROPOUT,
            Enrollment.end_date.between(START_DATE, END_DATE),
            ~_HAS_RETURNED,
        )
    )
)

_SELECT_TERM_COUNTS = (
    select(Pupil.gender, func.sum(AttendanceDay.record_count), func.sum(AttendanceDay.absent_count))
    .join(AttendanceDay, AttendanceDay.pupil_id == Pupil.id)
    .where(
        Pupil.school_id.in_(SCHOOL_IDS),
        _SELECT_ENROLLMENTS.where(is_enrolled_on(END_DATE)).exists(),
        AttendanceDay.date.between(START_DATE, END_DATE),
    )
    .group_by(Pupil.school_id, Pupil.id)
)


def get_gender_outcomes(caller: Caller, query: TermReportQuery) -> GenderOutcomesResponse:
    schools = caller.require_schools(query.school_id, *SUPERVISOR_ROLES)
    terms = get_report_periods(schools, Period.TERM, query.date)
    term = merge_report_periods(terms.values())
    is_current_term = all(school.term_start in terms[school.id].dates for school in schools)
    term_dates = get_period_dates(terms)
    extended_dates = {
        school.id: extend_term_over_holidays(terms[school.id], get_today(school.timezone))
        for school in schools
    }

    return GenderOutcomesResponse.from_period(
        term,
        at_risk=_count_pupils_by_gender(_COUNT_AT_RISK, term_dates) if is_current_term else None,
        chronically_absent=(
            _count_pupils_by_gender(_COUNT_CHRONICALLY_ABSENT, term_dates)
            if is_current_term
            else _recount_chronic_absence(term_dates)
        ),
        dropouts=_count_pupils_by_gender(_COUNT_DROPOUTS, extended_dates),
        causes=list_cause_totals(caller, schools, extended_dates),
    )


def _count_pupils_by_gender(
    statement: Select[int, int], dates: Mapping[UUID, DateRange]
) -> GenderTotalsResponse:
    girls_counts, boys_counts = zip(*fetch_report_rows(statement, dates), strict=True)
    return GenderTotalsResponse(girls_count=sum(girls_counts), boys_count=sum(boys_counts))


def _recount_chronic_absence(dates: Mapping[UUID, DateRange]) -> GenderTotalsResponse:
    """Pupil.attendance_rate covers the current term only, so this recounts attendance days."""
    counts = Counter(
        gender
        for gender, record_count, absent_count in fetch_report_rows(_SELECT_TERM_COUNTS, dates)
        if is_chronically_absent(
            calculate_attendance_rate(record_count=record_count, absent_count=absent_count)
        )
    )
    return GenderTotalsResponse(girls_count=counts[Gender.FEMALE], boys_count=counts[Gender.MALE])
