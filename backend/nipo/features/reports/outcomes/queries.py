"""Pupils at risk, chronically absent pupils, dropouts, causes and cases, by gender."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.features.pupils.queries import IS_AT_RISK, IS_CHRONICALLY_ABSENT
from nipo.features.reports.follow_ups.queries import get_case_outcomes, list_cause_totals
from nipo.features.reports.pupil_totals.queries import (
    build_chronic_absence_condition,
    build_dropout_condition,
    count_pupils_by_school,
)
from nipo.features.reports.queries import build_report_scopes, get_report_periods
from nipo.features.reports.schemas import (
    GenderOutcomesResponse,
    GenderTotalsResponse,
    TermReportQuery,
)
from nipo.models import Pupil
from nipo.rules.enums import Period


def get_gender_outcomes(caller: Caller, query: TermReportQuery) -> GenderOutcomesResponse:
    schools = caller.require_schools(query.school_id, Permission.READ_SCHOOL_REPORTS)
    terms = get_report_periods(schools, Period.TERM, query.date)
    is_current_term = all(
        school.term_start in dates for school, dates in terms.dates_by_school.items()
    )
    term_scopes = build_report_scopes(caller, terms.dates_by_school)
    extended_scopes = build_report_scopes(caller, terms.extend_to_next_terms())
    is_in_schools = Pupil.school_id.in_([school.id for school in terms.by_school])

    return GenderOutcomesResponse.from_period(
        terms.span,
        at_risk=_count_pupils([is_in_schools & IS_AT_RISK]) if is_current_term else None,
        chronically_absent=_count_pupils(
            [is_in_schools & IS_CHRONICALLY_ABSENT]
            if is_current_term
            else map(build_chronic_absence_condition, term_scopes)
        ),
        dropouts=_count_pupils(map(build_dropout_condition, extended_scopes)),
        causes=list_cause_totals(caller, extended_scopes),
        cases=get_case_outcomes(caller, extended_scopes),
    )


def _count_pupils(conditions: Iterable[ColumnElement[bool]]) -> GenderTotalsResponse:
    totals = count_pupils_by_school(conditions).values()
    return GenderTotalsResponse(
        girls_count=sum(total.girls_count for total in totals),
        boys_count=sum(total.boys_count for total in totals),
    )
