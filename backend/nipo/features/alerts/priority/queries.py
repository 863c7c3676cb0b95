"""Ranks a school's enrolled pupils by how urgently they need a follow-up."""

from collections.abc import Collection, Iterator
from datetime import date
from statistics import median_high, median_low
from uuid import UUID

from sqlalchemy import ColumnElement, String, and_, case, cast, func, or_, select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.access.scopes import build_pupil_scope
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.aggregates.pupil_counts.rules import PupilCounts
from nipo.features.alerts.follow_ups.queries import (
    build_due_follow_up_condition,
    build_term_note_condition,
    fetch_follow_up_statuses,
)
from nipo.features.alerts.follow_ups.rules import (
    MIN_CONSECUTIVE_ABSENT_DAY_COUNT,
    calculate_rate_drop,
    calculate_years_over_median,
)
from nipo.features.alerts.priority.schemas import (
    ConsecutiveAbsenceReasonResponse,
    FollowUpFilter,
    FollowUpPriorityPage,
    FollowUpPriorityQuery,
    FollowUpPriorityResponse,
    LowWindowRateReasonResponse,
    OverAgeReasonResponse,
    PriorityReason,
    RateDropReasonResponse,
)
from nipo.features.alerts.queries import build_alert_pupil
from nipo.models import Alert, ClassGroup, Pupil, School
from nipo.models.expressions import build_attendance_permille
from nipo.rules.periods import get_window_range

_IS_CONSECUTIVELY_ABSENT = Pupil.consecutive_absent_day_count >= MIN_CONSECUTIVE_ABSENT_DAY_COUNT

# A pupil with no records in the window ranks as fully present.
_WINDOW_PERMILLE = func.coalesce(
    build_attendance_permille(Pupil.window_record_count, Pupil.window_absent_count), 1000
)
_RANKING = (
    case((_IS_CONSECUTIVELY_ABSENT, -Pupil.consecutive_absent_day_count), else_=0),
    _WINDOW_PERMILLE,
    Pupil.id,
)


def list_follow_up_priority(caller: Caller, query: FollowUpPriorityQuery) -> FollowUpPriorityPage:
    permission = Permission.FOLLOW_UP if query.follow_up else Permission.READ_PUPIL_RISK
    schools = {school.id: school for school in caller.require_schools(query.school_id, permission)}
    ranked_pupil = (
        select(Pupil.id, func.count().over().label("total_count"))
        .where(or_(*(_build_school_condition(school, query) for school in schools.values())))
        .where(build_pupil_scope(caller, permission))
        .subquery()
    )
    rows, next_cursor = fetch_page(
        select(Pupil, ClassGroup.name, ranked_pupil.c.total_count)
        .join(ranked_pupil, ranked_pupil.c.id == Pupil.id)
        .join(ClassGroup, ClassGroup.id == Pupil.class_id),
        query,
        _RANKING,
    )
    if not rows:
        # Pupils can still precede the cursor.
        total_count = db.session.execute(select(func.count(ranked_pupil.c.id))).scalar_one()
        return FollowUpPriorityPage(items=[], next_cursor=None, total_count=total_count)

    follow_up_school_ids = caller.list_school_ids(Permission.FOLLOW_UP)
    follow_up_pupils = [pupil for pupil, _, _ in rows if pupil.school_id in follow_up_school_ids]
    median_birth_dates = _fetch_median_birth_dates({pupil.class_id for pupil in follow_up_pupils})
    statuses = fetch_follow_up_statuses(
        {pupil.id: schools[pupil.school_id] for pupil in follow_up_pupils}
    )

    items = [
        FollowUpPriorityResponse(
            pupil_id=pupil.id,
            pupil=build_alert_pupil(pupil, class_name, can_read_risk=True),
            reasons=list(
                _generate_reasons(
                    pupil, schools[pupil.school_id], median_birth_dates.get(pupil.class_id)
                )
            ),
            follow_up=statuses.get(pupil.id),
        )
        for pupil, class_name, _ in rows
    ]
    return FollowUpPriorityPage(
        items=items, next_cursor=next_cursor, total_count=rows[0].total_count
    )


def _build_school_condition(school: School, query: FollowUpPriorityQuery) -> ColumnElement[bool]:
    has_low_window_rate = school.risk_rate_pct * 10 > _WINDOW_PERMILLE
    conditions = [
        Pupil.school_id == school.id,
        ~Pupil.withdrawn,
        or_(_IS_CONSECUTIVELY_ABSENT, has_low_window_rate),
    ]
    if query.gender:
        conditions.append(Pupil.gender == query.gender)
    if query.follow_up is FollowUpFilter.DUE:
        conditions.append(
            Pupil.id.in_(select(Alert.pupil_id).where(build_due_follow_up_condition([school])))
        )
    if query.follow_up is FollowUpFilter.NONE:
        conditions.append(~build_term_note_condition(school))
    return and_(*conditions)


def _generate_reasons(
    pupil: Pupil, school: School, median_birth_date: date | None
) -> Iterator[PriorityReason]:
    day_count = pupil.consecutive_absent_day_count
    if day_count >= MIN_CONSECUTIVE_ABSENT_DAY_COUNT:
        yield ConsecutiveAbsenceReasonResponse(code="consecutive_absence", day_count=day_count)

    counts = PupilCounts(
        term_record_count=pupil.term_record_count,
        term_absent_count=pupil.term_absent_count,
        window_record_count=pupil.window_record_count,
        window_absent_count=pupil.window_absent_count,
    )
    rate = counts.window_rate
    if rate is not None and rate < school.risk_rate_pct:
        yield LowWindowRateReasonResponse(
            code="low_window_rate", rate=rate, window_days=school.alert_window_days
        )

    if _is_window_inside_term(school) and (points := calculate_rate_drop(counts)):
        yield RateDropReasonResponse(code="rate_drop", points=points)

    if median_birth_date and (
        year_count := calculate_years_over_median(pupil.birth_date, median_birth_date)
    ):
        yield OverAgeReasonResponse(code="over_age", year_count=year_count)


def _is_window_inside_term(school: School) -> bool:
    window = get_window_range(school.counts_as_of_date, school.alert_window_days)
    return window.start_date in school.term_dates and window.end_date in school.term_dates


def _fetch_median_birth_dates(class_ids: Collection[UUID]) -> dict[UUID, date]:
    """Return the median birth date of each class's enrolled pupils."""
    # SQLite has no median aggregate, and a row for each pupil takes longer than the whole ranking.
    rows = db.session.execute(
        select(Pupil.class_id, func.aggregate_strings(cast(Pupil.birth_date, String), ","))
        .where(Pupil.class_id.in_(class_ids), ~Pupil.withdrawn)
        .group_by(Pupil.class_id)
    )
    return {class_id: _calculate_median_date(dates.split(",")) for class_id, dates in rows}


def _calculate_median_date(iso_dates: list[str]) -> date:
    low, high = map(date.fromisoformat, (median_low(iso_dates), median_high(iso_dates)))
    return low + (high - low) // 2
