"""Causes and case outcomes by gender. An official may see these counts, but no note or case."""

from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Iterator, Sequence
from datetime import datetime, time
from itertools import product
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ColumnElement,
    Row,
    distinct,
    exists,
    extract,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import aliased

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.aggregates.recent_days.queries import (
    build_today_parameters,
    select_missed_day_count,
)
from nipo.features.alerts.absence_cases.rules import CASE_MISSED_DAY_COUNT
from nipo.features.pupils.queries import PUPIL_COUNTS_BY_GENDER
from nipo.features.reports.follow_ups.rules import LEAVING_OUTCOMES, MAX_FOLLOW_UP_DELAY
from nipo.features.reports.pupil_totals.queries import count_pupils_by_school
from nipo.features.reports.queries import ReportScope
from nipo.features.reports.schemas import (
    CaseOutcomesResponse,
    CauseTotalsResponse,
    DisclosedTotalsResponse,
)
from nipo.integrations.clock import get_today
from nipo.models import AttendanceDay, Case, Pupil, PupilNote
from nipo.rules.enums import AbsenceCause, CaseOutcome, Gender
from nipo.rules.outcomes import MIN_DISCLOSED_PUPIL_COUNT, suppress_small_count

# A case closed as corrected was opened by a wrong or later excused absence.
_IS_COUNTED_CASE = Case.outcome.is_distinct_from(CaseOutcome.CORRECTED)

_IS_FOLLOWED_UP_IN_TIME = exists().where(
    PupilNote.pupil_id == Case.pupil_id,
    PupilNote.created_at >= Case.created_at,
    extract("epoch", PupilNote.created_at) - extract("epoch", Case.created_at)
    <= MAX_FOLLOW_UP_DELAY.total_seconds(),
    ~PupilNote.is_concern,
)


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
    note_key = (PupilNote.school_id, PupilNote.cause, PupilNote.pupil_id)
    noted_pupil = (
        select(*note_key)
        .where(PupilNote.school_id.in_(school_ids), PupilNote.cause.is_not(None))
        .where(PupilNote.created_at.between(start_time, end_time))
        .group_by(*note_key)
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
    fields = CaseOutcomesResponse.model_fields
    disclosed_counts: defaultdict[tuple[str, Gender], list[int | None]] = defaultdict(list)
    for scope in scopes:
        counts = _count_opened_cases(scope)
        for school_id, field, gender in product(scope.school_ids, fields, Gender):
            case_count, pupil_count = counts.get((school_id, field, gender), (0, 0))
            is_disclosed = school_id in readable_ids or pupil_count >= MIN_DISCLOSED_PUPIL_COUNT
            disclosed_counts[field, gender].append(case_count if is_disclosed else None)
    totals = {
        field: DisclosedTotalsResponse(
            girls_count=_sum_disclosed_counts(disclosed_counts[field, Gender.FEMALE]),
            boys_count=_sum_disclosed_counts(disclosed_counts[field, Gender.MALE]),
        )
        for field in fields
    }
    return CaseOutcomesResponse(**totals)


@bypass_row_policies()
def _count_opened_cases(scope: ReportScope) -> dict[tuple[UUID, str, Gender], tuple[int, int]]:
    """Count the cases and their pupils, by school, CaseOutcomesResponse field and gender."""
    case = (
        select(Case.school_id, Pupil.gender, Case.pupil_id, Case.outcome)
        .add_columns(_IS_FOLLOWED_UP_IN_TIME.label("is_followed_up"))
        .join_from(Case, Pupil, Pupil.id == Case.pupil_id)
        .where(Case.school_id.in_(scope.school_ids), _IS_COUNTED_CASE)
        .where(scope.build_date_condition(Case.opened_date))
        .cte("opened_case")
        .prefix_with("MATERIALIZED")
    )
    conditions = {
        "opened": true(),
        "followed_up": case.c.is_followed_up,
        "returned": case.c.outcome == CaseOutcome.RETURNED,
        "left": case.c.outcome.in_(LEAVING_OUTCOMES),
    }
    key = case.c["school_id", "gender"]
    counts = select(*key, func.count(), func.count(distinct(case.c.pupil_id))).group_by(*key)
    statement = union_all(
        *(counts.add_columns(literal(field)).where(item) for field, item in conditions.items())
    )
    return {
        (school_id, field, gender): (case_count, pupil_count)
        for school_id, gender, case_count, pupil_count, field in db.session.execute(statement)
    }


def count_absence_cases(
    caller: Caller, scopes: Collection[ReportScope]
) -> dict[UUID, DisclosedTotalsResponse]:
    """Count by school the pupils who have had a case, and its absences in the scopes' dates."""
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
    """The dates and the trigger of a case depend on what staff do, so the records decide."""
    day = aliased(AttendanceDay)
    missed_day_count = select_missed_day_count(AttendanceDay.date <= day.date)
    absence_dates = (
        select(day.date)
        .where(day.pupil_id == Pupil.id, scope.build_date_condition(day.date))
        .where(day.unexcused_count > 0, missed_day_count >= CASE_MISSED_DAY_COUNT)
        .params(build_today_parameters(max(get_today(item.timezone) for item in scope.schools)))
    )
    case_pupil_ids = select(Case.pupil_id).where(Case.school_id.in_(scope.school_ids))
    return Pupil.id.in_(case_pupil_ids) & absence_dates.exists()


def _sum_disclosed_counts(school_counts: Collection[int | None]) -> int | None:
    """Return None when any school's count is suppressed: a subtraction would reveal it."""
    return None if None in school_counts else sum(filter(None, school_counts))
