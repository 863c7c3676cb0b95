"""Pupils at risk, chronically absent pupils, dropouts and follow-up causes, by gender."""

from collections import Counter
from collections.abc import Collection, Iterable, Mapping
from datetime import datetime, time
from itertools import product
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, distinct, exists, func, select
from sqlalchemy.orm import aliased

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.integrations.clock import get_today
from nipo.models import Alert, AlertNote, AttendanceDay, Enrollment, Pupil, School
from nipo.queries.caller import Caller
from nipo.queries.enrollments import is_enrolled_on
from nipo.queries.pupils import IS_AT_RISK, IS_CHRONICALLY_ABSENT
from nipo.queries.report_scope import (
    END_DATE,
    SCHOOL_IDS,
    START_DATE,
    fetch_report_rows,
    get_period_dates,
    get_report_periods,
)
from nipo.rules.enums import AbsenceCause, ExitReason, Gender, Period, Role
from nipo.rules.outcomes import is_chronically_absent, suppress_small_count
from nipo.rules.periods import DateRange
from nipo.rules.rates import calculate_attendance_rate
from nipo.rules.report_periods import extend_term_over_holidays, merge_report_periods
from nipo.schemas.analysis import (
    CauseTotalsResponse,
    GenderOutcomesResponse,
    GenderTotalsResponse,
    TermReportQuery,
)

CauseCounts = dict[tuple[AbsenceCause, Gender], int | None]

_SELECT_GENDERS = select(Pupil.gender).where(Pupil.school_id.in_(SCHOOL_IDS))
_SELECT_ENROLLMENTS = select(Enrollment.id).where(Enrollment.pupil_id == Pupil.id)

_SELECT_AT_RISK = _SELECT_GENDERS.where(IS_AT_RISK)
_SELECT_CHRONICALLY_ABSENT = _SELECT_GENDERS.where(IS_CHRONICALLY_ABSENT)

_later_enrollment = aliased(Enrollment)
_HAS_RETURNED = exists().where(
    _later_enrollment.pupil_id == Enrollment.pupil_id,
    _later_enrollment.id != Enrollment.id,
    _later_enrollment.start_date.between(Enrollment.end_date, END_DATE),
)
_SELECT_DROPOUTS = _SELECT_GENDERS.where(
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
    schools = caller.require_schools(query.school_id, Role.ADMIN, Role.OFFICIAL)
    terms = get_report_periods(schools, Period.TERM, query.date)
    term = merge_report_periods(terms.values())
    is_current_term = all(school.term_start in terms[school.id].dates for school in schools)
    term_dates = get_period_dates(terms)
    extended_dates = {
        school.id: extend_term_over_holidays(terms[school.id], get_today(school.timezone))
        for school in schools
    }
    cause_counts = [_count_causes(caller, school, extended_dates[school.id]) for school in schools]

    return GenderOutcomesResponse.from_period(
        term,
        at_risk=_count_pupils(_SELECT_AT_RISK, term_dates) if is_current_term else None,
        chronically_absent=(
            _count_pupils(_SELECT_CHRONICALLY_ABSENT, term_dates)
            if is_current_term
            else _recount_chronic_absence(term_dates)
        ),
        dropouts=_count_pupils(_SELECT_DROPOUTS, extended_dates),
        causes=[
            CauseTotalsResponse(
                cause=cause,
                girls_count=_sum_disclosed_counts(cause_counts, cause, Gender.FEMALE),
                boys_count=_sum_disclosed_counts(cause_counts, cause, Gender.MALE),
            )
            for cause in AbsenceCause
        ],
    )


def _count_genders(genders: Iterable[Gender]) -> GenderTotalsResponse:
    counts = Counter(genders)
    return GenderTotalsResponse(girls_count=counts[Gender.FEMALE], boys_count=counts[Gender.MALE])


def _count_pupils(
    statement: Select[Gender], dates: Mapping[UUID, DateRange]
) -> GenderTotalsResponse:
    return _count_genders(gender for (gender,) in fetch_report_rows(statement, dates))


def _recount_chronic_absence(dates: Mapping[UUID, DateRange]) -> GenderTotalsResponse:
    """Pupil.attendance_rate covers the current term only, so this recounts attendance days."""
    return _count_genders(
        gender
        for gender, record_count, absent_count in fetch_report_rows(_SELECT_TERM_COUNTS, dates)
        if is_chronically_absent(
            calculate_attendance_rate(record_count=record_count, absent_count=absent_count)
        )
    )


def _count_causes(caller: Caller, school: School, dates: DateRange) -> CauseCounts:
    """Count pupils, not notes: five notes about one pupil must not pass the disclosure limit."""
    timezone = ZoneInfo(school.timezone)
    statement = (
        select(AlertNote.cause, Pupil.gender, func.count(distinct(Pupil.id)))
        .join(Alert, Alert.id == AlertNote.alert_id)
        .join(Pupil, Pupil.id == Alert.pupil_id)
        .where(
            AlertNote.school_id == school.id,
            AlertNote.created_at.between(
                datetime.combine(dates.start_date, time.min, timezone),
                datetime.combine(dates.end_date, time.max, timezone),
            ),
        )
        .group_by(AlertNote.cause, Pupil.gender)
    )
    # An official may see these counts but no note.
    with bypass_row_policies():
        rows = db.session.execute(statement)
        counts = Counter({(cause, gender): pupil_count for cause, gender, pupil_count in rows})

    is_admin = caller.has_role(school.id, Role.ADMIN)
    return {
        key: counts[key] if is_admin else suppress_small_count(counts[key])
        for key in product(AbsenceCause, Gender)
    }


def _sum_disclosed_counts(
    counts_by_school: Collection[CauseCounts], cause: AbsenceCause, gender: Gender
) -> int | None:
    """Return None when any school's count is suppressed: a subtraction would reveal it."""
    counts = [school_counts[cause, gender] for school_counts in counts_by_school]
    return None if None in counts else sum(filter(None, counts))
