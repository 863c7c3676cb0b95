"""A pupil's next step. The row policies hide the steps of confidential notes."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, null, select, union_all

from nipo.database.session import db
from nipo.features.cases.next_steps.schemas import NextStepResponse
from nipo.integrations.clock import get_today
from nipo.models import IS_OPEN_CASE, Case, PupilNote, School

_pending_step = union_all(
    select(
        PupilNote.school_id,
        PupilNote.pupil_id,
        PupilNote.next_follow_up_date.label("date"),
        PupilNote.next_action.label("action"),
    ).where(PupilNote.is_step_pending),
    select(Case.school_id, Case.pupil_id, Case.review_date, null()).where(
        IS_OPEN_CASE, Case.review_date.is_not(None)
    ),
).subquery("pending_step")


def select_planned_pupil_ids(school: School) -> Select[UUID]:
    return select(_pending_step.c.pupil_id).where(_pending_step.c.school_id == school.id)


def select_due_pupil_ids(school: School) -> Select[UUID]:
    return select_planned_pupil_ids(school).where(
        _pending_step.c.date <= get_today(school.timezone)
    )


def fetch_next_steps(pupil_ids: Collection[UUID]) -> dict[UUID, NextStepResponse]:
    """Return the earliest step of each of pupil_ids that has one."""
    # For an empty list, SQLite would first read the notes of every school.
    if not pupil_ids:
        return {}
    rows = db.session.execute(
        select(_pending_step, School.timezone)
        .join(School, School.id == _pending_step.c.school_id)
        .where(_pending_step.c.pupil_id.in_(pupil_ids))
        .order_by(_pending_step.c.date.desc())
    )
    return {
        row.pupil_id: NextStepResponse(
            date=row.date, action=row.action, is_due=row.date <= get_today(row.timezone)
        )
        for row in rows
    }
