"""Causes and case outcomes by gender. An official may see these counts, but no note or case."""

from collections import Counter
from collections.abc import Collection, Mapping, Sequence
from datetime import datetime, time
from itertools import product
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Row, distinct, func, select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.reports.follow_ups.rules import LEAVING_OUTCOMES, is_followed_up_in_time
from nipo.features.reports.schemas import (
    CaseOutcomesResponse,
    CauseTotalsResponse,
    DisclosedTotalsResponse,
)
from nipo.models import Case, Pupil, PupilNote, School
from nipo.rules.enums import AbsenceCause, CaseOutcome, Gender
from nipo.rules.outcomes import suppress_small_count
from nipo.rules.periods import DateRange

_CaseRow = Row[UUID, Gender, CaseOutcome | None, datetime, datetime]


def list_cause_totals(
    caller: Caller, dates_by_school: Mapping[School, DateRange]
) -> list[CauseTotalsResponse]:
    counts = [_count_causes(caller, school, dates) for school, dates in dates_by_school.items()]
    return [
        CauseTotalsResponse(
            cause=cause,
            girls_count=_sum_disclosed_counts([row[cause, Gender.FEMALE] for row in counts]),
            boys_count=_sum_disclosed_counts([row[cause, Gender.MALE] for row in counts]),
        )
        for cause in AbsenceCause
    ]


def _count_causes(
    caller: Caller, school: School, dates: DateRange
) -> dict[tuple[AbsenceCause, Gender], int | None]:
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
    with bypass_row_policies():
        rows = db.session.execute(statement)
        counts = Counter({(cause, gender): pupil_count for cause, gender, pupil_count in rows})

    can_read_notes = caller.has_school_permission(school.id, Permission.FOLLOW_UP)
    return {
        key: counts[key] if can_read_notes else suppress_small_count(counts[key])
        for key in product(AbsenceCause, Gender)
    }


def get_case_outcomes(
    caller: Caller, dates_by_school: Mapping[School, DateRange]
) -> CaseOutcomesResponse:
    counts = [_count_cases(caller, school, dates) for school, dates in dates_by_school.items()]
    totals = {
        field: DisclosedTotalsResponse(
            girls_count=_sum_disclosed_counts([row[field, Gender.FEMALE] for row in counts]),
            boys_count=_sum_disclosed_counts([row[field, Gender.MALE] for row in counts]),
        )
        for field in CaseOutcomesResponse.model_fields
    }
    return CaseOutcomesResponse(**totals)


def _count_cases(
    caller: Caller, school: School, dates: DateRange
) -> dict[tuple[str, Gender], int | None]:
    """Return the counts by CaseOutcomesResponse field and gender."""
    cases = _fetch_opened_cases(school.id, dates)
    cases_by_field = {
        "opened": cases,
        "followed_up": [
            case for case in cases if is_followed_up_in_time(case.created_at, case.followed_up_at)
        ],
        "returned": [case for case in cases if case.outcome == CaseOutcome.RETURNED],
        "left": [case for case in cases if case.outcome in LEAVING_OUTCOMES],
    }
    can_read_cases = caller.has_school_permission(school.id, Permission.WORK_ON_CASES)
    counts = {}
    for field, gender in product(cases_by_field, Gender):
        pupil_ids = [case.pupil_id for case in cases_by_field[field] if case.gender == gender]
        is_disclosed = can_read_cases or suppress_small_count(len(set(pupil_ids))) is not None
        counts[field, gender] = len(pupil_ids) if is_disclosed else None
    return counts


@bypass_row_policies()
def _fetch_opened_cases(school_id: UUID, dates: DateRange) -> Sequence[_CaseRow]:
    """Omits a case closed as corrected, which a wrong or later excused absence had opened."""
    followed_up_at = select(func.min(PupilNote.created_at)).where(
        PupilNote.pupil_id == Case.pupil_id,
        PupilNote.created_at >= Case.created_at,
        ~PupilNote.is_concern,
    )
    statement = (
        select(
            Case.pupil_id,
            Pupil.gender,
            Case.outcome,
            Case.created_at,
            followed_up_at.label("followed_up_at"),
        )
        .join(Pupil, Pupil.id == Case.pupil_id)
        .where(
            Case.school_id == school_id,
            Case.opened_date.between(dates.start_date, dates.end_date),
            Case.outcome.is_distinct_from(CaseOutcome.CORRECTED),
        )
    )
    return db.session.execute(statement).all()


def _sum_disclosed_counts(school_counts: Collection[int | None]) -> int | None:
    """Return None when any school's count is suppressed: a subtraction would reveal it."""
    return None if None in school_counts else sum(filter(None, school_counts))
