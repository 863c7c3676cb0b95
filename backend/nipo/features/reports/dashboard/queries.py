"""Today's attendance for whole schools and by class, and an admin's pending decisions."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, distinct, exists, func, or_, select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.access.scopes import build_pupil_scope
from nipo.database.scopes import supervised_class
from nipo.database.session import db, has_row
from nipo.features.aggregates.queries import IS_ABSENT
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
    ReportScope,
    build_report_scopes,
    count_expected_rolls_by_school,
    get_min_gap_threshold,
    sum_reported_days,
    sum_rolls_by_school,
)
from nipo.features.timetable.expected_rolls.queries import END_DATE, SCHOOL_IDS, START_DATE
from nipo.features.timetable.lessons.queries import IS_REGISTER
from nipo.features.timetable.slot_counts.queries import IS_COUNTED_CLASS
from nipo.integrations.clock import get_today
from nipo.models import (
    IS_ABSENT_OR_LATE,
    IS_PENDING_SUBMISSION,
    IS_UNRESOLVED_ALERT,
    Alert,
    AttendanceRecord,
    ClassDay,
    ClassGroup,
    DeletionRequest,
    Excuse,
    Invite,
    Member,
    ParentLink,
    Pupil,
    Roll,
    RollSubmission,
    School,
    TimetableSlot,
)
from nipo.rules.enums import DeletionRequestState, ExcuseState, Role
from nipo.rules.periods import get_window_range


def _select_alert_counts(*conditions: ColumnElement[bool]) -> Select[int, int]:
    # The groups are in the order of an index, whereas count(DISTINCT) would sort the pupils.
    pupil = (
        select(func.count().label("alert_count"))
        .where(IS_UNRESOLVED_ALERT, Alert.school_id.in_(SCHOOL_IDS), *conditions)
        .group_by(Alert.school_id, Alert.pupil_id)
        .subquery()
    )
    return select(func.coalesce(func.sum(pupil.c.alert_count), 0), func.count())


_SELECT_ALERT_COUNTS = _select_alert_counts()
_COUNT_ABSENT_PUPILS = select(func.count(distinct(AttendanceRecord.pupil_id))).where(
    AttendanceRecord.class_id.in_(select(ClassGroup.id).where(IS_COUNTED_CLASS)),
    AttendanceRecord.date.between(START_DATE, END_DATE),
    # The wider condition selects the partial index.
    IS_ABSENT_OR_LATE,
    IS_ABSENT,
)
_HAS_ENROLLED_PUPILS = select(exists().where(Pupil.school_id.in_(SCHOOL_IDS), ~Pupil.withdrawn))
_SELECT_PENDING_COUNTS = select(
    *(
        select(func.count()).where(model.school_id.in_(SCHOOL_IDS), is_pending).label(name)
        for name, model, is_pending in (
            ("roll_count", RollSubmission, IS_PENDING_SUBMISSION),
            ("excuse_count", Excuse, Excuse.state == ExcuseState.PENDING),
            (
                "deletion_request_count",
                DeletionRequest,
                DeletionRequest.state == DeletionRequestState.PENDING,
            ),
        )
    )
)


def get_dashboard(caller: Caller, query: DashboardQuery) -> DashboardResponse:
    schools = caller.require_schools(query.school_id, Permission.READ_CLASS_REPORTS)
    school_ids = [school.id for school in schools]
    day_scopes = _build_day_scopes(caller, schools)
    term_scopes = build_report_scopes(caller, {school: school.term_dates for school in schools})
    today = max(scope.dates.end_date for scope in day_scopes)

    day_totals = sum_rolls_by_school(day_scopes).values()
    term_totals = sum_rolls_by_school(term_scopes).values()
    attendance_rate = sum_gender_counts(total.gender_counts for total in day_totals).attendance_rate
    gender_gap = sum_gender_counts(total.gender_counts for total in term_totals).gender_gap
    open_alert_count, at_risk_count = _count_alerts_and_pupils_at_risk(caller, school_ids)
    managed_ids = set(school_ids).intersection(caller.list_school_ids(Permission.MANAGE_SCHOOL))
    has_setup = len(schools) == len(managed_ids) == 1 and attendance_rate is None

    return DashboardResponse(
        date=today,
        has_enrolled_pupils=db.session.scalars(
            _HAS_ENROLLED_PUPILS, {"school_ids": school_ids}
        ).one(),
        attendance_rate=attendance_rate,
        absent_pupil_count=_count_absent_pupils(day_scopes),
        last_roll_date=_find_last_roll_date(day_scopes) if attendance_rate is None else today,
        taken_roll_count=sum(total.roll_count for total in day_totals),
        expected_roll_count=sum(count_expected_rolls_by_school(day_scopes).values()),
        open_alert_count=open_alert_count,
        at_risk_count=at_risk_count,
        gender_gap=gender_gap,
        is_gap_flagged=is_gap_flagged(gender_gap, get_min_gap_threshold(schools)),
        pending_decisions=_count_pending_decisions(managed_ids) if managed_ids else None,
        setup=_find_setup_progress(schools[0].id, term_scopes) if has_setup else None,
    )


def list_class_days(caller: Caller, query: ClassDayQuery) -> ClassDayPage:
    schools = caller.require_schools(query.school_id, Permission.READ_CLASS_REPORTS)
    scopes = _build_day_scopes(caller, schools, query.date)
    counts = sum_reported_days(ClassDay.class_id, scopes)
    absent_pupil_counts = _count_absent_pupils_by_class(scopes)
    classes = db.session.execute(
        select(ClassGroup.id, ClassGroup.name, ClassGroup.year, ClassGroup.archived)
        .where(or_(*(scope.class_condition for scope in scopes)))
        .order_by(ClassGroup.sort_key, ClassGroup.id)
    )
    items = [
        ClassDayResponse(
            class_id=class_id,
            class_name=name,
            class_year=year,
            attendance_rate=counts.get(class_id, GenderCounts()).attendance_rate,
            absent_pupil_count=absent_pupil_counts.get(class_id, 0),
        )
        for class_id, name, year, is_archived in classes
        if class_id in counts or not is_archived
    ]
    items.sort(key=lambda item: (item.attendance_rate is None, item.attendance_rate or 0))
    day = max(scope.dates.end_date for scope in scopes)
    return ClassDayPage(date=day, items=items, next_cursor=None)


def _build_day_scopes(
    caller: Caller, schools: Collection[School], day: date | None = None
) -> list[ReportScope]:
    """day defaults to each school's today."""
    return build_report_scopes(
        caller,
        {school: get_window_range(day or get_today(school.timezone), 1) for school in schools},
    )


def _count_absent_pupils(scopes: Collection[ReportScope]) -> int:
    """Unlike a sum over classes, this counts a pupil who changed class during the day once."""
    return sum(db.session.scalars(_COUNT_ABSENT_PUPILS, scope.parameters).one() for scope in scopes)


def _count_absent_pupils_by_class(scopes: Collection[ReportScope]) -> dict[UUID, int]:
    statement = select(ClassDay.class_id, ClassDay.absent_pupil_count).where(
        or_(*(scope.build_class_day_condition() for scope in scopes))
    )
    return dict(db.session.execute(statement).all())


def _count_alerts_and_pupils_at_risk(caller: Caller, school_ids: list[UUID]) -> Row[int, int]:
    """A pupil is at risk exactly while they have an unresolved alert."""
    statement = _SELECT_ALERT_COUNTS
    if not set(school_ids).issubset(caller.list_school_ids(Permission.READ_PUPIL_RISK)):
        pupil_ids = select(Pupil.id).where(build_pupil_scope(caller, Permission.READ_PUPIL_RISK))
        statement = _select_alert_counts(Alert.pupil_id.in_(pupil_ids))
    return db.session.execute(statement, {"school_ids": school_ids}).one()


def _find_last_roll_date(scopes: Collection[ReportScope]) -> date | None:
    # One index lookup per class.
    last_date = (
        select(ClassDay.date)
        .where(ClassDay.class_id == ClassGroup.id)
        .order_by(ClassDay.date.desc())
        .limit(1)
    )
    return db.session.scalar(
        select(func.max(last_date.scalar_subquery()))
        .select_from(ClassGroup)
        .where(or_(*(scope.class_condition for scope in scopes)))
    )


def _count_pending_decisions(school_ids: Collection[UUID]) -> PendingDecisionsResponse:
    row = db.session.execute(_SELECT_PENDING_COUNTS, {"school_ids": list(school_ids)}).one()
    return PendingDecisionsResponse.model_validate(row)


def _find_setup_progress(
    school_id: UUID, term_scopes: Collection[ReportScope]
) -> SetupProgressResponse | None:
    """Return None once the school has a roll."""
    if has_row(Roll.school_id == school_id):
        return None
    class_ids = select(ClassGroup.id).filter_by(school_id=school_id, archived=False)
    is_teacher = (Member.school_id == school_id) & Member.is_teacher
    has_teacher_invite = has_row(Invite.school_id == school_id, Invite.role == Role.TEACHER)
    return SetupProgressResponse(
        first_class_id=db.session.scalar(class_ids.order_by(ClassGroup.sort_key, ClassGroup.id)),
        has_pupils=has_row(Pupil.school_id == school_id),
        has_teachers=has_teacher_invite or has_row(is_teacher),
        has_invited_teachers=has_teacher_invite or has_row(is_teacher, Member.user_id.is_not(None)),
        has_slots=has_row(
            TimetableSlot.school_id == school_id, TimetableSlot.valid_until.is_(None), ~IS_REGISTER
        ),
        has_supervisors=has_row(supervised_class.c.school_id == school_id),
        has_parents=has_row(ParentLink.school_id == school_id),
        missing_roll_count=count_expected_rolls_by_school(term_scopes)[school_id],
    )
