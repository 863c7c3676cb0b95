"""Ranks pupils by how urgently they need a follow-up: open cases, then pupils to watch."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Integer, Row, and_, case, cast, exists, func, or_, select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.access.scopes import build_pupil_scope
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.aggregates.recent_days.queries import fetch_recent_days
from nipo.features.aggregates.recent_days.schemas import RecentDayResponse
from nipo.features.alerts.follow_ups.queries import (
    build_term_note_condition,
    fetch_follow_up_statuses,
)
from nipo.features.alerts.priority.schemas import (
    FollowUpFilter,
    FollowUpGroup,
    FollowUpPriorityPage,
    FollowUpPriorityQuery,
    FollowUpPriorityResponse,
)
from nipo.features.alerts.queries import build_alert_pupil, build_pupil_filters
from nipo.features.alerts.reasons.queries import fetch_median_birth_dates, list_reasons
from nipo.features.alerts.reasons.rules import MIN_CONSECUTIVE_ABSENT_DAY_COUNT
from nipo.features.cases.assignment.queries import list_assigned_case_ids
from nipo.features.cases.next_steps.queries import (
    fetch_next_steps,
    select_due_pupil_ids,
    select_planned_pupil_ids,
)
from nipo.features.cases.queries import fetch_open_cases
from nipo.features.cases.withdrawals.queries import IS_CURRENT_WITHDRAWAL, fetch_withdrawals
from nipo.features.cases.withdrawals.rules import AWAY_REASONS
from nipo.features.members.parent_links.queries import fetch_parent_contacts
from nipo.features.messages.history.queries import filter_pupils_with_recent_reply
from nipo.integrations.clock import get_today
from nipo.models import IS_OPEN_CASE, Case, ClassGroup, Enrollment, Pupil, School
from nipo.models.expressions import build_attendance_permille
from nipo.rules.grouping import group_by_key

# The row policy hides cases from those who do not work on them, so they rank by absences alone.
_HAS_OPEN_CASE = exists().where(Case.pupil_id == Pupil.id, IS_OPEN_CASE)
_IS_AWAY = and_(Enrollment.exit_reason.in_(AWAY_REASONS), IS_CURRENT_WITHDRAWAL)
# A pupil with no records in the window counts as fully present.
_WINDOW_PERMILLE = func.coalesce(
    build_attendance_permille(Pupil.window_record_count, Pupil.window_absent_count), 1000
)

_RANKING = (
    case((_HAS_OPEN_CASE, 1), else_=0),
    # A cursor holds no fraction.
    cast(func.round(Pupil.missed_day_count * 100), Integer),
    Pupil.consecutive_absent_day_count,
    -_WINDOW_PERMILLE,
    Pupil.id,
)
_AWAY_RANKING = (
    case((_HAS_OPEN_CASE, 1), else_=0),
    select(func.coalesce(func.max(Enrollment.end_date), date.min))
    .where(Enrollment.pupil_id == Pupil.id)
    .scalar_subquery(),
    Pupil.id,
)


def list_follow_up_priority(caller: Caller, query: FollowUpPriorityQuery) -> FollowUpPriorityPage:
    permission = Permission.WORK_ON_CASES if query.reads_cases else Permission.READ_PUPIL_RISK
    schools = {school.id: school for school in caller.require_schools(query.school_id, permission)}
    ranked_pupil = (
        select(Pupil.id, func.count().over().label("total_count"))
        .where(or_(*(_build_school_condition(school, query) for school in schools.values())))
        .where(build_pupil_scope(caller, permission), *_build_filters(query, list(schools)))
        .subquery()
    )
    can_work_on_case = build_pupil_scope(caller, Permission.WORK_ON_CASES)
    rows, next_cursor = fetch_page(
        select(Pupil, ClassGroup.name, can_work_on_case, ranked_pupil.c.total_count)
        .select_from(Pupil)
        .join(ranked_pupil, ranked_pupil.c.id == Pupil.id)
        .join(ClassGroup, ClassGroup.id == Pupil.class_id),
        query,
        _AWAY_RANKING if query.group is FollowUpGroup.AWAY else _RANKING,
        descending=True,
    )
    if not rows:
        # Pupils can still precede the cursor.
        total_count = db.session.execute(select(func.count(ranked_pupil.c.id))).scalar_one()
        return FollowUpPriorityPage(items=[], next_cursor=None, total_count=total_count)
    return FollowUpPriorityPage(
        items=_build_items(caller, rows, schools),
        next_cursor=next_cursor,
        total_count=rows[0].total_count,
    )


def _build_school_condition(school: School, query: FollowUpPriorityQuery) -> ColumnElement[bool]:
    is_due = Pupil.id.in_(select_due_pupil_ids(school))
    has_next_step = Pupil.id.in_(select_planned_pupil_ids(school))
    # One list is faster than a lookup for each of the school's pupils.
    has_open_case = Pupil.id.in_(
        select(Case.pupil_id).where(Case.school_id == school.id, IS_OPEN_CASE)
    )
    is_followed_up = or_(has_open_case, is_due, ~Pupil.withdrawn & has_next_step)
    is_often_absent = ~Pupil.withdrawn & or_(
        Pupil.consecutive_absent_day_count >= MIN_CONSECUTIVE_ABSENT_DAY_COUNT,
        school.risk_rate_pct * 10 > _WINDOW_PERMILLE,
    )
    away_pupil_ids = select(Enrollment.pupil_id).where(Enrollment.school_id == school.id, _IS_AWAY)
    conditions_by_group = {
        None: or_(has_open_case, is_due, is_often_absent),
        FollowUpGroup.CASES: is_followed_up,
        FollowUpGroup.WATCH: is_often_absent & ~is_followed_up,
        FollowUpGroup.AWAY: Pupil.id.in_(away_pupil_ids),
    }

    conditions = [Pupil.school_id == school.id, conditions_by_group[query.group]]
    if query.follow_up is FollowUpFilter.DUE:
        conditions.append(is_due)
    if query.follow_up is FollowUpFilter.NONE:
        conditions.append(~build_term_note_condition(school))
    return and_(*conditions)


def _build_filters(
    query: FollowUpPriorityQuery, school_ids: list[UUID]
) -> list[ColumnElement[bool]]:
    conditions = build_pupil_filters(query)
    if query.assignee_member_id:
        case_ids = list_assigned_case_ids(query.assignee_member_id, school_ids)
        conditions.append(_HAS_OPEN_CASE.where(Case.id.in_(case_ids)))
    return conditions


def _build_items(
    caller: Caller, rows: Sequence[Row[Pupil, str, bool, int]], schools: Mapping[UUID, School]
) -> list[FollowUpPriorityResponse]:
    recent_days = _fetch_recent_days([pupil for pupil, _, _, _ in rows], schools)
    case_pupils = {pupil.id: pupil for pupil, _, can_work_on_case, _ in rows if can_work_on_case}
    next_steps = fetch_next_steps(case_pupils)
    cases = fetch_open_cases(case_pupils.values(), next_steps)
    withdrawn_ids = [pupil.id for pupil in case_pupils.values() if pupil.withdrawn]
    withdrawals = fetch_withdrawals(withdrawn_ids) if withdrawn_ids else {}
    contacts = fetch_parent_contacts(case_pupils.values())
    replied_pupil_ids = filter_pupils_with_recent_reply(case_pupils)
    statuses = fetch_follow_up_statuses(
        {pupil.id: schools[pupil.school_id] for pupil in case_pupils.values()}, next_steps
    )
    age_school_ids = caller.list_school_ids(Permission.READ_PUPIL_DETAILS)
    median_birth_dates = fetch_median_birth_dates(
        {pupil.class_id for pupil in case_pupils.values() if pupil.school_id in age_school_ids}
    )
    return [
        FollowUpPriorityResponse(
            pupil_id=pupil.id,
            pupil=build_alert_pupil(pupil, class_name, can_read_risk=True),
            missed_day_count=pupil.missed_day_count,
            last_attended_date=pupil.last_attended_date,
            recent_days=recent_days[pupil.id],
            reasons=list_reasons(
                pupil,
                schools[pupil.school_id],
                recent_days=recent_days[pupil.id],
                case=cases.get(pupil.id),
                withdrawal=withdrawals.get(pupil.id),
                median_birth_date=median_birth_dates.get(pupil.class_id),
            ),
            follow_up=statuses.get(pupil.id),
            case=cases.get(pupil.id),
            next_step=next_steps.get(pupil.id),
            parent_contacts=contacts.get(pupil.id),
            can_work_on_case=can_work_on_case,
            has_recent_reply=pupil.id in replied_pupil_ids,
        )
        for pupil, class_name, can_work_on_case, _ in rows
    ]


def _fetch_recent_days(
    pupils: Sequence[Pupil], schools: Mapping[UUID, School]
) -> dict[UUID, list[RecentDayResponse]]:
    pupil_ids_by_timezone = group_by_key(
        (schools[item.school_id].timezone, item.id) for item in pupils
    )
    days: dict[UUID, list[RecentDayResponse]] = defaultdict(list)
    for timezone, pupil_ids in pupil_ids_by_timezone.items():
        days |= fetch_recent_days(pupil_ids, get_today(timezone))
    return days
