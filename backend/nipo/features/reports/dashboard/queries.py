"""Today's figures, for whole schools and by class."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, distinct, exists, func, or_, select

from nipo.access.caller import Caller
from nipo.access.scopes import IS_ALERT_IN_STAFF_SCOPE
from nipo.database.parameters import SCHOOL_IDS
from nipo.database.session import execute_core
from nipo.features.aggregates.rules import GenderCounts, is_gap_flagged, sum_gender_counts
from nipo.features.reports.dashboard.schemas import (
    ClassDayPage,
    ClassDayQuery,
    ClassDayResponse,
    DashboardQuery,
    DashboardResponse,
    PendingDecisionsResponse,
    SetupProgressResponse,
)
from nipo.features.reports.queries import (
    IS_REPORTED_CLASS,
    IS_REPORTED_DAY,
    SUMS_BY_CLASS,
    count_reported_rolls,
    fetch_report_rows,
    get_lowest_gap_threshold,
    sum_class_days,
)
from nipo.integrations.clock import get_today
from nipo.models import (
    IS_UNRESOLVED_ALERT,
    Alert,
    ClassDay,
    ClassGroup,
    DeletionRequest,
    Excuse,
    Invite,
    Member,
    Pupil,
    Roll,
    RollSubmission,
    School,
    SchoolEntity,
    TimetableSlot,
)
from nipo.rules.enums import STAFF_ROLES, DeletionRequestState, ExcuseState, Role, SubmissionOutcome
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


def _count_rows(model: type[SchoolEntity], condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(model.school_id.in_(SCHOOL_IDS), condition).scalar_subquery()


_SELECT_PENDING_DECISIONS = select(
    _count_rows(RollSubmission, RollSubmission.outcome == SubmissionOutcome.PENDING_APPROVAL),
    _count_rows(Excuse, Excuse.state == ExcuseState.PENDING),
    _count_rows(DeletionRequest, DeletionRequest.state == DeletionRequestState.PENDING),
)

_SCHOOL_ID = bindparam("school_id", type_=Roll.school_id.type)
_SELECT_SETUP_PROGRESS = select(
    select(ClassGroup.id)
    .where(ClassGroup.school_id == _SCHOOL_ID, ~ClassGroup.archived)
    .order_by(ClassGroup.sort_key, ClassGroup.id)
    .limit(1)
    .label("first_class_id"),
    exists().where(Pupil.school_id == _SCHOOL_ID).label("has_pupils"),
    or_(
        exists().where(Member.school_id == _SCHOOL_ID, Member.role == Role.TEACHER),
        exists().where(Invite.school_id == _SCHOOL_ID, Invite.role == Role.TEACHER),
    ).label("has_teachers"),
    exists()
    .where(TimetableSlot.school_id == _SCHOOL_ID, TimetableSlot.valid_until.is_(None))
    .label("has_slots"),
).where(~exists().where(Roll.school_id == _SCHOOL_ID))


def count_pending_decisions(school_ids: Collection[UUID]) -> PendingDecisionsResponse:
    roll_count, excuse_count, deletion_request_count = execute_core(
        _SELECT_PENDING_DECISIONS, {"school_ids": school_ids}
    ).one()
    return PendingDecisionsResponse(
        roll_count=roll_count,
        excuse_count=excuse_count,
        deletion_request_count=deletion_request_count,
    )


def find_setup_progress(school_id: UUID) -> SetupProgressResponse | None:
    """Return None once the school has a roll."""
    row = execute_core(_SELECT_SETUP_PROGRESS, {"school_id": school_id}).one_or_none()
    return None if row is None else SetupProgressResponse.model_validate(row)
