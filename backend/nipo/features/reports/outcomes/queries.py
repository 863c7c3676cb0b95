"""Pupils at risk, chronically absent pupils, dropouts and follow-up causes, by gender."""

from collections import Counter
from collections.abc import Collection, Iterable, Mapping
from datetime import datetime, time
from itertools import product
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, distinct, exists, func, select, union_all
from sqlalchemy.orm import aliased

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.pupils.queries import IS_AT_RISK, IS_CHRONICALLY_ABSENT, PUPIL_COUNTS_BY_GENDER
from nipo.features.reports.queries import (
    ReportScope,
    build_report_scopes,
    get_report_periods,
)
from nipo.features.reports.rules import extend_term_to_next_start
from nipo.features.reports.schemas import (
    CauseTotalsResponse,
    GenderOutcomesResponse,
    GenderTotalsResponse,
    TermReportQuery,
)
from nipo.features.timetable.lessons.queries import build_enrolled_condition
from nipo.integrations.clock import get_today
from nipo.models import AttendanceDay, Enrollment, Pupil, PupilNote, School
from nipo.rules.enums import AbsenceCause, ExitReason, Gender, Period
from nipo.rules.outcomes import is_chronically_absent, suppress_small_count
from nipo.rules.periods import DateRange
from nipo.rules.rates import calculate_attendance_rate

_later_enrollment = aliased(Enrollment)


_CauseCounts = dict[tuple[AbsenceCause, Gender], int | None]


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
        causes=_list_cause_totals(caller, extended_dates),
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


def _list_cause_totals(
    caller: Caller, dates_by_school: Mapping[School, DateRange]
) -> list[CauseTotalsResponse]:
    counts = [_count_causes(caller, school, dates) for school, dates in dates_by_school.items()]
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
    start_time = datetime.combine(dates.start_date, time.min, timezone)
    end_time = datetime.combine(dates.end_date, time.max, timezone)
    # Pupils, not notes: five notes about one pupil must not pass the disclosure limit.
    statement = (
        select(PupilNote.cause, Pupil.gender, func.count(distinct(Pupil.id)))
        .join(Pupil, Pupil.id == PupilNote.pupil_id)
        .where(PupilNote.school_id == school.id, PupilNote.cause.is_not(None))
        .where(PupilNote.created_at.between(start_time, end_time))
        .group_by(PupilNote.cause, Pupil.gender)
    )
    # An official may see these counts but no note.
    with bypass_row_policies():
        rows = db.session.execute(statement)
        counts = Counter({(cause, gender): pupil_count for cause, gender, pupil_count in rows})

    can_read_notes = caller.has_school_permission(school.id, Permission.FOLLOW_UP)
    return {
        key: counts[key] if can_read_notes else suppress_small_count(counts[key])
        for key in product(AbsenceCause, Gender)
    }


def _sum_disclosed_counts(
    counts_by_school: Collection[_CauseCounts], cause: AbsenceCause, gender: Gender
) -> int | None:
    """Return None when any school's count is suppressed: a subtraction would reveal it."""
    counts = [school_counts[cause, gender] for school_counts in counts_by_school]
    return None if None in counts else sum(filter(None, counts))
