"""Pupils by follow-up cause and gender. An official's small counts are suppressed."""

from collections import Counter
from collections.abc import Collection, Mapping
from datetime import datetime, time
from itertools import product
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, distinct, func, select

from nipo.access.caller import Caller
from nipo.database.access import bypass_row_policies
from nipo.database.session import execute_core
from nipo.features.reports.schemas import CauseTotalsResponse
from nipo.models import Alert, AlertNote, Pupil, School
from nipo.rules.enums import AbsenceCause, Gender, Role
from nipo.rules.outcomes import suppress_small_count
from nipo.rules.periods import DateRange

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
