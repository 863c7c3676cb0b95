"""Opens and closes cases, in the transaction that changes attendance, enrollment or notes."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update

from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db, has_row
from nipo.database.sql_functions import bind_ids
from nipo.errors import ConflictError
from nipo.features.cases.assignment.queries import ASSIGNEE_ID, FIRST_SUPERVISOR_ID
from nipo.integrations.clock import get_now, get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import IS_OPEN_CASE, Case, Pupil, School
from nipo.rules.enums import CaseOutcome, CaseState, CaseTrigger

_LAST_ASSIGNEE_ID = (
    select(ASSIGNEE_ID).where(Pupil.id == Case.pupil_id).correlate(Case).scalar_subquery()
)
_SELECT_PUPILS_WITHOUT_CASE = select(Pupil.id, FIRST_SUPERVISOR_ID).where(
    Pupil.id.in_(bind_ids("pupil_ids")), ~exists().where(Case.pupil_id == Pupil.id, IS_OPEN_CASE)
)


@bypass_row_policies()
def open_cases(school: School, pupil_ids: Collection[UUID], trigger: CaseTrigger) -> list[Case]:
    """Open a case for each of pupil_ids that has no open one, and return the new cases."""
    if not pupil_ids:
        return []
    cases = [
        Case(
            school_id=school.id,
            pupil_id=pupil_id,
            trigger=trigger,
            assignee_member_id=supervisor_id,
            created_at=get_now(),
            opened_date=get_today(school.timezone),
        )
        for pupil_id, supervisor_id in db.session.execute(
            _SELECT_PUPILS_WITHOUT_CASE, {"pupil_ids": pupil_ids}
        )
    ]
    if cases:
        db.session.add_all(cases)
        db.session.flush()
        publish_case_change(school.id, [case.pupil_id for case in cases])
    return cases


@bypass_row_policies()
def close_cases(school: School, pupil_ids: Collection[UUID], outcome: CaseOutcome) -> None:
    """Close the open case of each of pupil_ids that has one."""
    if open_case_pupil_ids := _filter_open_case_pupil_ids(pupil_ids):
        db.session.execute(
            update(Case)
            .where(Case.pupil_id.in_(open_case_pupil_ids), IS_OPEN_CASE)
            .values(
                state=CaseState.CLOSED,
                outcome=outcome,
                closed_at=get_now(),
                closed_date=get_today(school.timezone),
                review_date=None,
                assignee_member_id=_LAST_ASSIGNEE_ID,
            )
        )
        publish_case_change(school.id, open_case_pupil_ids)


def reopen_case(case: Case) -> None:
    if has_row(Case.pupil_id == case.pupil_id, IS_OPEN_CASE):
        raise ConflictError("case_already_open", f"pupil_id={case.pupil_id} has an open case")
    case.state = CaseState.OPEN
    case.outcome = case.closed_at = case.closed_date = None


def assign_open_cases(pupil_condition: ColumnElement[bool]) -> None:
    """Give each matching pupil's open case that has no assignee to the first supervisor."""
    statement = (
        select(Case, FIRST_SUPERVISOR_ID)
        .join(Pupil, Pupil.id == Case.pupil_id)
        .where(pupil_condition, IS_OPEN_CASE)
    )
    # With `assignee_member_id IS NULL` in the statement, SQLite scans every school's cases.
    for case, supervisor_id in db.session.execute(statement):
        case.assignee_member_id = case.assignee_member_id or supervisor_id


def publish_case_change(school_id: UUID, pupil_ids: Collection[UUID]) -> None:
    publish_change(school_id, Topic.CASES, Permission.WORK_ON_CASES, pupil_ids=pupil_ids)


def _filter_open_case_pupil_ids(pupil_ids: Collection[UUID]) -> set[UUID]:
    if not pupil_ids:
        return set()
    statement = select(Case.pupil_id).where(Case.pupil_id.in_(pupil_ids), IS_OPEN_CASE)
    return set(db.session.scalars(statement))
