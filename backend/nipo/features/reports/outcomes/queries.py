"""Pupils at risk, chronically absent pupils, dropouts, causes and cases, by gender."""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select, union_all
from sqlalchemy.orm import aliased

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.features.pupils.queries import IS_AT_RISK, IS_CHRONICALLY_ABSENT, PUPIL_COUNTS_BY_GENDER
from nipo.features.reports.follow_ups.queries import get_case_outcomes, list_cause_totals
from nipo.features.reports.queries import (
    ReportScope,
    build_report_scopes,
    get_report_periods,
)
from nipo.features.reports.rules import extend_term_to_next_start
from nipo.features.reports.schemas import (
    GenderOutcomesResponse,
    GenderTotalsResponse,
    TermReportQuery,
)
from nipo.features.timetable.lessons.queries import build_enrolled_condition
from nipo.integrations.clock import get_today
from nipo.models import AttendanceDay, Enrollment, Pupil
from nipo.rules.enums import ExitReason, Gender, Period
from nipo.rules.outcomes import is_chronically_absent
from nipo.rules.rates import calculate_attendance_rate

_later_enrollment = aliased(Enrollment)


def get_gender_outcomes(caller: Caller, query: TermReportQuery) -> GenderOutcomesResponse:
    schools = caller.require_schools(query.school_id, Permission.READ_SCHOOL_REPORTS)
    terms = get_report_periods(schools, Period.TERM, query.date)
    is_current_term = all(
        school.term_start in dates for school, dates in terms.dates_by_school.items()
    )
    extended_dates = {
        school: extend_term_to_next_start(term, get_today(school.timezone))
        for school, term in terms.by_school.items()
    }
    is_in_schools = Pupil.school_id.in_([school.id for school in terms.by_school])
    dropout_ids = union_all(*map(_select_dropout_ids, build_report_scopes(caller, extended_dates)))

    return GenderOutcomesResponse.from_period(
        terms.span,
        at_risk=_count_pupils(is_in_schools, IS_AT_RISK) if is_current_term else None,
        chronically_absent=(
            _count_pupils(is_in_schools, IS_CHRONICALLY_ABSENT)
            if is_current_term
            else _recount_chronic_absence(build_report_scopes(caller, terms.dates_by_school))
        ),
        dropouts=_count_pupils(Pupil.id.in_(dropout_ids)),
        causes=list_cause_totals(caller, extended_dates),
        cases=get_case_outcomes(caller, extended_dates),
    )


def _count_pupils(*conditions: ColumnElement[bool]) -> GenderTotalsResponse:
    statement = select(*PUPIL_COUNTS_BY_GENDER).where(*conditions)
    girls_count, boys_count = db.session.execute(statement).one()
    return GenderTotalsResponse(girls_count=girls_count, boys_count=boys_count)


def _select_dropout_ids(scope: ReportScope) -> Select[UUID]:
    has_returned = exists().where(
        _later_enrollment.pupil_id == Enrollment.pupil_id,
        _later_enrollment.id != Enrollment.id,
        _later_enrollment.start_date.between(Enrollment.end_date, scope.dates.end_date),
    )
    return select(Enrollment.pupil_id).where(
        Enrollment.school_id.in_(scope.school_ids),
        Enrollment.exit_reason == ExitReason.DROPOUT,
        scope.build_date_condition(Enrollment.end_date),
        ~has_returned,
    )


def _recount_chronic_absence(scopes: Iterable[ReportScope]) -> GenderTotalsResponse:
    """Pupil.attendance_rate covers the current term only, so this recounts attendance days."""
    counts = Counter(
        gender
        for scope in scopes
        for gender, record_count, absent_count in db.session.execute(_select_term_counts(scope))
        if is_chronically_absent(
            calculate_attendance_rate(record_count=record_count, absent_count=absent_count)
        )
    )
    return GenderTotalsResponse(girls_count=counts[Gender.FEMALE], boys_count=counts[Gender.MALE])


def _select_term_counts(scope: ReportScope) -> Select[Gender, int, int]:
    end_date = scope.dates.end_date
    is_enrolled = exists().where(
        Enrollment.pupil_id == Pupil.id, build_enrolled_condition(end_date, end_date)
    )
    return (
        select(
            Pupil.gender, func.sum(AttendanceDay.record_count), func.sum(AttendanceDay.absent_count)
        )
        .join(AttendanceDay, AttendanceDay.pupil_id == Pupil.id)
        .where(Pupil.school_id.in_(scope.school_ids), is_enrolled)
        .where(scope.build_date_condition(AttendanceDay.date))
        .group_by(Pupil.school_id, Pupil.id)
    )
