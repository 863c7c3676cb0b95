"""Today's figures, for whole schools and by class."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import distinct, func, select

from nipo.access.caller import Caller
from nipo.access.scopes import IS_ALERT_IN_STAFF_SCOPE
from nipo.database.parameters import SCHOOL_IDS
from nipo.database.session import execute_core
from nipo.features.aggregates.rules import GenderCounts, is_gap_flagged, sum_gender_counts
from nipo.features.reports.dashboard.queries_admin_tasks import (
    count_pending_decisions,
    find_setup_progress,
)
from nipo.features.reports.dashboard.schemas import (
    ClassDayPage,
    ClassDayQuery,
    ClassDayResponse,
    DashboardQuery,
    DashboardResponse,
)
from nipo.features.reports.queries import (
    IS_REPORTED_CLASS,
    fetch_report_rows,
    get_lowest_gap_threshold,
)
from nipo.features.reports.queries_class_day_sums import (
    IS_REPORTED_DAY,
    SUMS_BY_CLASS,
    sum_class_days,
)
from nipo.features.reports.queries_roll_coverage import count_reported_rolls
from nipo.integrations.clock import get_today
from nipo.models import IS_UNRESOLVED_ALERT, Alert, ClassDay, ClassGroup, School
from nipo.rules.enums import STAFF_ROLES, Role
from nipo.rules.periods import DateRange

_SELECT_ABSENT_PUPIL_COUNTS = select(ClassDay.class_id, ClassDay.absent_pupil_count).where(
    IS_REPORTED_DAY
)
# A pupil is at risk exactly while they have an unresolved alert.
_COUNT_ALERTS_AND_PUPILS_AT_RISK = select(func.count(), func.count(distinct(Alert.pupil_id))).where(
    Alert.school_id.in_(SCHOOL_IDS), IS_UNRESOLVED_ALERT, IS_ALERT_IN_STAFF_SCOPE
)
_SELECT_CLASSES = (
    select(ClassGroup.id, ClassGroup.name, ClassGroup.archived)
    .where(IS_REPORTED_CLASS)
    .order_by(ClassGroup.sort_key, ClassGroup.id)
)
# One index lookup per class.
_SELECT_LAST_ROLL_DATE = (
    select(
        func.max(
            select(ClassDay.date)
            .where(ClassDay.class_id == ClassGroup.id)
            .order_by(ClassDay.date.desc())
            .limit(1)
            .scalar_subquery()
        )
    )
    .select_from(ClassGroup)
    .where(IS_REPORTED_CLASS)
)


def get_dashboard(caller: Caller, query: DashboardQuery) -> DashboardResponse:
    schools = caller.require_schools(query.school_id, *STAFF_ROLES)
    days = _get_today_ranges(schools)
    terms = {school.id: school.term_dates for school in schools}
    today_counts = sum_gender_counts(sum_class_days(SUMS_BY_CLASS, days).values())
    gender_gap = sum_gender_counts(sum_class_days(SUMS_BY_CLASS, terms).values()).gender_gap
    absent_pupil_counts = dict(fetch_report_rows(_SELECT_ABSENT_PUPIL_COUNTS, days))
    roll_coverages = count_reported_rolls(caller, schools, days).values()
    open_alert_count, at_risk_count = execute_core(
        _COUNT_ALERTS_AND_PUPILS_AT_RISK, {"school_ids": list(days)}
    ).one()
    admin_school_ids = [school.id for school in schools if caller.has_role(school.id, Role.ADMIN)]
    is_single_school_admin = len(schools) == len(admin_school_ids) == 1
    today = max(days.values()).end_date
    has_roll_today = today_counts.attendance_rate is not None

    return DashboardResponse(
        date=today,
        attendance_rate=today_counts.attendance_rate,
        absent_pupil_count=sum(absent_pupil_counts.values()),
        last_roll_date=today if has_roll_today else _find_last_roll_date(list(days)),
        taken_roll_count=sum(coverage.taken_count for coverage in roll_coverages),
        expected_roll_count=sum(coverage.expected_count for coverage in roll_coverages),
        open_alert_count=open_alert_count,
        at_risk_count=at_risk_count,
        gender_gap=gender_gap,
        is_gap_flagged=is_gap_flagged(gender_gap, get_lowest_gap_threshold(schools)),
        pending_decisions=count_pending_decisions(admin_school_ids) if admin_school_ids else None,
        setup=find_setup_progress(schools[0].id) if is_single_school_admin else None,
    )


def list_class_days(caller: Caller, query: ClassDayQuery) -> ClassDayPage:
    days = _get_today_ranges(caller.require_schools(query.school_id, *STAFF_ROLES))
    if query.date:
        days = dict.fromkeys(days, DateRange(query.date, query.date))
    counts = sum_class_days(SUMS_BY_CLASS, days)
    absent_pupil_counts = dict(fetch_report_rows(_SELECT_ABSENT_PUPIL_COUNTS, days))
    items = [
        ClassDayResponse(
            class_id=class_id,
            class_name=name,
            attendance_rate=counts.get(class_id, GenderCounts()).attendance_rate,
            absent_pupil_count=absent_pupil_counts.get(class_id, 0),
        )
        for class_id, name, is_archived in fetch_report_rows(_SELECT_CLASSES, days)
        if class_id in counts or not is_archived
    ]
    items.sort(key=lambda item: (item.attendance_rate is None, item.attendance_rate or 0))
    return ClassDayPage(date=max(days.values()).end_date, items=items, next_cursor=None)


def _find_last_roll_date(school_ids: list[UUID]) -> date | None:
    return execute_core(_SELECT_LAST_ROLL_DATE, {"school_ids": school_ids}).scalar()


def _get_today_ranges(schools: Collection[School]) -> dict[UUID, DateRange]:
    days = {school.id: get_today(school.timezone) for school in schools}
    return {school_id: DateRange(day, day) for school_id, day in days.items()}
