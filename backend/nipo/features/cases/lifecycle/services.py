"""Opens and closes cases, in the transaction that changes attendance, enrollment or notes."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update

from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.integrations.clock import get_now, get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import IS_OPEN_CASE, Case, School
from nipo.rules.enums import CaseOutcome, CaseState, CaseTrigger


@bypass_row_policies()
def open_cases(school: School, pupil_ids: Collection[UUID], trigger: CaseTrigger) -> list[Case]:
    """Open a case for each of pupil_ids that has no open one, and return the new cases."""
    cases = [
        Case(
            school_id=school.id,
            pupil_id=pupil_id,
            trigger=trigger,
            created_at=get_now(),
            opened_date=get_today(school.timezone),
        )
        for pupil_id in set(pupil_ids) - _filter_open_case_pupil_ids(pupil_ids)
    ]
    if cases:
        db.session.add_all(cases)
        db.session.flush()
        publish_case_change(school.id)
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
            )
        )
        publish_case_change(school.id)


def publish_case_change(school_id: UUID) -> None:
    publish_change(school_id, Topic.CASES, Permission.WORK_ON_CASES)


def _filter_open_case_pupil_ids(pupil_ids: Collection[UUID]) -> set[UUID]:
    if not pupil_ids:
        return set()
    statement = select(Case.pupil_id).where(Case.pupil_id.in_(pupil_ids), IS_OPEN_CASE)
    return set(db.session.scalars(statement))
