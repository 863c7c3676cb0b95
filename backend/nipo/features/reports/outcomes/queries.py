"""Pupils at risk, chronically absent pupils, dropouts and follow-up causes, by gender."""

from collections import Counter
from collections.abc import Collection, Mapping
from datetime import datetime, time
from itertools import product
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, bindparam, distinct, exists, func, select
from sqlalchemy.orm import aliased

from nipo.access.caller import Caller
from nipo.database.access import bypass_row_policies
from nipo.database.parameters import END_DATE, SCHOOL_IDS, START_DATE
from nipo.database.session import execute_core
from nipo.features.pupils.enrollments.queries import is_enrolled_on
from nipo.features.pupils.queries import IS_AT_RISK, IS_CHRONICALLY_ABSENT, PUPIL_COUNTS_BY_GENDER
from nipo.features.reports.queries import fetch_report_rows, get_period_dates, get_report_periods
from nipo.features.reports.rules import extend_term_over_holidays, merge_report_periods
from nipo.features.reports.schemas import (
    CauseTotalsResponse,
    GenderOutcomesResponse,
    GenderTotalsResponse,
    TermReportQuery,
)
from nipo.integrations.clock import get_today
from nipo.models import Alert, AlertNote, AttendanceDay, Enrollment, Pupil, School
from nipo.rules.enums import SUPERVISOR_ROLES, AbsenceCause, ExitReason, Gender, Period, Role
from nipo.rules.outcomes import is_chronically_absent, suppress_small_count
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


_CauseCounts = dict[tuple[AbsenceCause, Gender], int | None]

# Pupils, not notes: five notes about one pupil must not pass the disclosure limit.
_COUNT_PUPILS = (
    select(AlertNote.cause, Pupil.gender, func.count(distinct(Pupil.id)))
    .join(Alert, Alert.id == AlertNote.alert_id)
    .join(Pupil, Pupil.id == Alert.pupil_id)
    .where(
        AlertNote.school_id == bindparam("school_id"),
        AlertNote.created_at.between(bindparam("start_time"), bindparam("end_time")),
        AlertNote.cause.is_not(None),
    )
    .group_by(AlertNote.cause, Pupil.gender)
)


def list_cause_totals(
    caller: Caller, schools: Collection[School], dates_by_school_id: Mapping[UUID, DateRange]
) -> list[CauseTotalsResponse]:
    counts = [_count_causes(caller, school, dates_by_school_id[school.id]) for school in schools]
    return [
        CauseTotalsResponse(
            cause=cause,
            girls_count=_sum_disclosed_counts(counts, cause, Gender.FEMALE),
            boys_count=_sum_disclosed_counts(counts, cause, Gender.MALE),
        )
        for cause in AbsenceCause
    ]


def _count_causes(caller: Caller, school: School, dates: DateRange) -> _CauseCounts:
    timezone = ZoneInfo(school.timezone)
    parameters = {
        "school_id": school.id,
        "start_time": datetime.combine(dates.start_date, time.min, timezone),
        "end_time": datetime.combine(dates.end_date, time.max, timezone),
    }
    # An official may see these counts but no note.
    with bypass_row_policies():
        rows = execute_core(_COUNT_PUPILS, parameters)
        counts = Counter({(cause, gender): pupil_count for cause, gender, pupil_count in rows})

    is_admin = caller.has_role(school.id, Role.ADMIN)
    return {
        key: counts[key] if is_admin else suppress_small_count(counts[key])
        for key in product(AbsenceCause, Gender)
    }


def _sum_disclosed_counts(
    counts_by_school: Collection[_CauseCounts], cause: AbsenceCause, gender: Gender
) -> int | None:
    """Return None when any school's count is suppressed: a subtraction would reveal it."""
    counts = [school_counts[cause, gender] for school_counts in counts_by_school]
    return None if None in counts else sum(filter(None, counts))
