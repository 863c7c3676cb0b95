from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import build_pupil_scope
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.cases.assignment.queries import fetch_assignee_ids, list_assigned_case_ids
from nipo.features.cases.next_steps.queries import fetch_next_steps, select_due_pupil_ids
from nipo.features.cases.next_steps.schemas import NextStepResponse
from nipo.features.cases.notes.queries import fetch_unanswered_concern_times
from nipo.features.cases.schemas import CaseCountsResponse, CasePage, CaseQuery, CaseResponse
from nipo.features.members.queries import fetch_member_names
from nipo.models import IS_OPEN_CASE, Case, ClassGroup, Pupil
from nipo.rules.enums import CaseState


def list_cases(caller: Caller, query: CaseQuery) -> CasePage:
    statement = select(Case).where(*_build_conditions(caller, query))
    rows, next_cursor = fetch_page(statement, query, [Case.created_at, Case.id], descending=True)
    items = build_case_responses([case for (case,) in rows])
    return CasePage(items=items, next_cursor=next_cursor)


def count_cases(caller: Caller, school_id: UUID) -> CaseCountsResponse:
    school = caller.require_member(school_id, Permission.WORK_ON_CASES).school
    open_count = select(func.count()).where(Case.school_id == school_id, IS_OPEN_CASE)
    due_count = select(func.count()).where(
        Pupil.id.in_(select_due_pupil_ids(school)),
        build_pupil_scope(caller, Permission.WORK_ON_CASES),
    )
    statement = select(open_count.label("open_count"), due_count.label("due_count"))
    return CaseCountsResponse.model_validate(db.session.execute(statement).one())


def fetch_open_cases(
    pupils: Collection[Pupil], next_steps: Mapping[UUID, NextStepResponse]
) -> dict[UUID, CaseResponse]:
    missed_day_counts = {pupil.id: pupil.missed_day_count for pupil in pupils}
    statement = select(Case).where(Case.pupil_id.in_(missed_day_counts), IS_OPEN_CASE)
    cases = _build_responses(db.session.scalars(statement).all(), missed_day_counts, next_steps)
    return {case.pupil_id: case for case in cases}


def find_latest_case(pupil_id: UUID) -> Case | None:
    """Return the open case, or else the most recently closed."""
    statement = select(Case).where(Case.pupil_id == pupil_id)
    return db.session.scalar(statement.order_by(Case.closed_at.desc().nulls_first()))


def build_case_responses(cases: Sequence[Case]) -> list[CaseResponse]:
    pupil_ids = {case.pupil_id for case in cases}
    pupils = db.session.execute(
        select(Pupil.id, Pupil.missed_day_count).where(Pupil.id.in_(pupil_ids))
    )
    missed_day_counts = {pupil.id: pupil.missed_day_count for pupil in pupils}
    return _build_responses(cases, missed_day_counts, fetch_next_steps(pupil_ids))


def _build_responses(
    cases: Sequence[Case],
    missed_day_counts: Mapping[UUID, float],
    next_steps: Mapping[UUID, NextStepResponse],
) -> list[CaseResponse]:
    concern_times = fetch_unanswered_concern_times({case.pupil_id for case in cases})
    assignee_ids = fetch_assignee_ids([case.id for case in cases])
    assignee_names = fetch_member_names(set(assignee_ids.values()))
    return [
        CaseResponse.from_entity(
            case,
            missed_day_count=missed_day_counts[case.pupil_id],
            assignee_member_id=assignee_ids[case.id],
            assignee_name=assignee_names.get(assignee_ids[case.id]),
            next_step=next_steps.get(case.pupil_id) if case.state is CaseState.OPEN else None,
            has_new_concern=(
                case.pupil_id in concern_times and concern_times[case.pupil_id] >= case.created_at
            ),
        )
        for case in cases
    ]


def _build_conditions(caller: Caller, query: CaseQuery) -> list[ColumnElement[bool]]:
    schools = caller.require_schools(query.school_id, Permission.WORK_ON_CASES)
    school_ids = [school.id for school in schools]
    conditions = [Case.school_id.in_(school_ids), Case.state == query.state]
    if query.pupil_id:
        get_entity(Pupil, query.pupil_id, school_id=query.school_id)
        conditions.append(Case.pupil_id == query.pupil_id)
    if query.class_id:
        get_entity(ClassGroup, query.class_id, school_id=query.school_id)
        conditions.append(Case.pupil_id.in_(select(Pupil.id).filter_by(class_id=query.class_id)))
    if query.assignee_member_id:
        conditions.append(Case.id.in_(list_assigned_case_ids(query.assignee_member_id, school_ids)))
    return conditions
