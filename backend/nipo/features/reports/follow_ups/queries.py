"""Causes and case outcomes by gender. An official may see these counts, but no note or case."""

from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Iterator, Sequence
from datetime import datetime, time
from itertools import product
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Row, func, select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.pupils.queries import PUPIL_COUNTS_BY_GENDER
from nipo.features.reports.follow_ups.rules import LEAVING_OUTCOMES, is_followed_up_in_time
from nipo.features.reports.pupil_totals.queries import count_pupils_by_school
from nipo.features.reports.queries import ReportScope
from nipo.features.reports.schemas import (
    CaseOutcomesResponse,
    CauseTotalsResponse,
    DisclosedTotalsResponse,
)
from nipo.models import Case, Pupil, PupilNote
from nipo.rules.enums import AbsenceCause, CaseOutcome, CaseTrigger, Gender
from nipo.rules.outcomes import suppress_small_count

# A case closed as corrected was opened by a wrong or later excused absence.
_IS_COUNTED_CASE = Case.outcome.is_distinct_from(CaseOutcome.CORRECTED)


class _CaseRow(NamedTuple):
    pupil_id: UUID
    gender: Gender
    outcome: CaseOutcome | None
    created_at: datetime
    followed_up_at: datetime | None


def list_cause_totals(caller: Caller, scopes: Iterable[ReportScope]) -> list[CauseTotalsResponse]:
    counts = [school_counts for scope in scopes for school_counts in _count_causes(caller, scope)]
    return [
        CauseTotalsResponse(
            cause=cause,
            girls_count=_sum_disclosed_counts([row[cause, Gender.FEMALE] for row in counts]),
            boys_count=_sum_disclosed_counts([row[cause, Gender.MALE] for row in counts]),
        )
        for cause in AbsenceCause
    ]


def _count_causes(
    caller: Caller, scope: ReportScope
) -> Iterator[dict[tuple[AbsenceCause, Gender], int | None]]:
    """Yield each school's counts."""
    counts: defaultdict[UUID, Counter[tuple[AbsenceCause | None, Gender]]] = defaultdict(Counter)
    for timezone in {school.timezone for school in scope.schools}:
        for school_id, cause, girls_count, boys_count in _fetch_cause_counts(scope, timezone):
            counts[school_id][cause, Gender.FEMALE] = girls_count
            counts[school_id][cause, Gender.MALE] = boys_count
    readable_ids = set(caller.list_school_ids(Permission.FOLLOW_UP))
    for school_id in scope.school_ids:
        can_read_notes, school_counts = school_id in readable_ids, counts[school_id]
        yield {
            key: school_counts[key] if can_read_notes else suppress_small_count(school_counts[key])
            for key in product(AbsenceCause, Gender)
        }


@bypass_row_policies()
def _fetch_cause_counts(
    scope: ReportScope, timezone: str
) -> Sequence[Row[UUID, AbsenceCause | None, int, int]]:
    school_ids = [school.id for school in scope.schools if school.timezone == timezone]
    start_time = datetime.combine(scope.dates.start_date, time.min, ZoneInfo(timezone))
    end_time = datetime.combine(scope.dates.end_date, time.max, ZoneInfo(timezone))
    # Pupils, not notes: five notes about one pupil must not pass the disclosure limit.
    noted_pupil = (
        select(PupilNote.school_id, PupilNote.cause, PupilNote.pupil_id)
        .where(PupilNote.school_id.in_(school_ids), PupilNote.cause.is_not(None))
        .where(PupilNote.created_at.between(start_time, end_time))
        .distinct()
        .subquery()
    )
    key = (noted_pupil.c.school_id, noted_pupil.c.cause)
    statement = (
        select(*key, *PUPIL_COUNTS_BY_GENDER)
        .join_from(noted_pupil, Pupil, Pupil.id == noted_pupil.c.pupil_id)
        .group_by(*key)
    )
    return db.session.execute(statement).all()


def get_case_outcomes(caller: Caller, scopes: Iterable[ReportScope]) -> CaseOutcomesResponse:
    readable_ids = set(caller.list_school_ids(Permission.WORK_ON_CASES))
    counts = [
        _count_cases(cases, can_read_cases=school_id in readable_ids)
        for scope in scopes
        for school_id, cases in _fetch_opened_cases(scope).items()
    ]
    totals = {
        field: DisclosedTotalsResponse(
            girls_count=_sum_disclosed_counts([row[field, Gender.FEMALE] for row in counts]),
            boys_count=_sum_disclosed_counts([row[field, Gender.MALE] for row in counts]),
        )
        for field in CaseOutcomesResponse.model_fields
    }
    return CaseOutcomesResponse(**totals)


def _count_cases(
    cases: Sequence[_CaseRow], *, can_read_cases: bool
) -> dict[tuple[str, Gender], int | None]:
    """Return the counts by CaseOutcomesResponse field and gender."""
    cases_by_field = {
        "opened": cases,
        "followed_up": [
            case for case in cases if is_followed_up_in_time(case.created_at, case.followed_up_at)
        ],
        "returned": [case for case in cases if case.outcome == CaseOutcome.RETURNED],
        "left": [case for case in cases if case.outcome in LEAVING_OUTCOMES],
    }
    counts = {}
    for field, gender in product(cases_by_field, Gender):
        pupil_ids = [case.pupil_id for case in cases_by_field[field] if case.gender == gender]
        is_disclosed = can_read_cases or suppress_small_count(len(set(pupil_ids))) is not None
        counts[field, gender] = len(pupil_ids) if is_disclosed else None
    return counts


@bypass_row_policies()
def _fetch_opened_cases(scope: ReportScope) -> dict[UUID, list[_CaseRow]]:
    followed_up_at = select(func.min(PupilNote.created_at)).where(
        PupilNote.pupil_id == Case.pupil_id,
        PupilNote.created_at >= Case.created_at,
        ~PupilNote.is_concern,
    )
    statement = (
        select(
            Case.school_id,
            Case.pupil_id,
            Pupil.gender,
            Case.outcome,
            Case.created_at,
            followed_up_at.label("followed_up_at"),
        )
        .join(Pupil, Pupil.id == Case.pupil_id)
        .where(
            Case.school_id.in_(scope.school_ids),
            scope.build_date_condition(Case.opened_date),
            _IS_COUNTED_CASE,
        )
    )
    cases: dict[UUID, list[_CaseRow]] = {school_id: [] for school_id in scope.school_ids}
    for row in db.session.execute(statement).all():
        cases[row.school_id].append(_CaseRow(*row[1:]))
    return cases


def count_absence_cases(
    caller: Caller, scopes: Collection[ReportScope]
) -> dict[UUID, DisclosedTotalsResponse]:
    """Count by school the pupils who had a case opened by absence on any of the scopes' dates."""
    totals = count_pupils_by_school(map(_build_absence_case_condition, scopes))
    readable_ids = set(caller.list_school_ids(Permission.WORK_ON_CASES))
    return {
        school_id: DisclosedTotalsResponse.model_validate(
            {
                field: count if school_id in readable_ids else suppress_small_count(count)
                for field, count in totals[school_id]
            }
        )
        for scope in scopes
        for school_id in scope.school_ids
    }


def _build_absence_case_condition(scope: ReportScope) -> ColumnElement[bool]:
    return Pupil.id.in_(
        select(Case.pupil_id).where(
            Case.school_id.in_(scope.school_ids),
            Case.trigger == CaseTrigger.ABSENCE,
            Case.opened_date <= scope.dates.end_date,
            Case.closed_date.is_(None) | (Case.closed_date >= scope.dates.start_date),
            _IS_COUNTED_CASE,
        )
    )


def _sum_disclosed_counts(school_counts: Collection[int | None]) -> int | None:
    """Return None when any school's count is suppressed: a subtraction would reveal it."""
    return None if None in school_counts else sum(filter(None, school_counts))
