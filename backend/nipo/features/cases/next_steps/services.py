from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select, update

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.cases.withdrawals.queries import fetch_withdrawals
from nipo.models import IS_OPEN_CASE, Case, PupilNote


def end_pending_steps(pupil_ids: Collection[UUID], *conditions: ColumnElement[bool]) -> None:
    """End only the steps that the caller can read, whoever set them."""
    statement = select(PupilNote.id).where(
        PupilNote.pupil_id.in_(pupil_ids), PupilNote.is_step_pending, *conditions
    )
    _set_steps_pending(statement, is_pending=False)


def complete_due_steps(pupil_id: UUID, today: date) -> None:
    """A leave that is reviewed before its expected return falls due again on that date."""
    end_pending_steps([pupil_id], PupilNote.next_follow_up_date <= today)
    due_case = db.session.scalar(
        select(Case).where(Case.pupil_id == pupil_id, IS_OPEN_CASE, Case.review_date <= today)
    )
    if due_case:
        return_date = fetch_withdrawals([pupil_id])[pupil_id].expected_return_date
        due_case.review_date = return_date if return_date and return_date > today else None


def restore_latest_step(pupil_id: UUID, min_date: date) -> None:
    """Restore the step that was set last, unless it precedes min_date or a closing cancelled it."""
    latest_note_id = (
        select(PupilNote.id)
        .where(PupilNote.pupil_id == pupil_id, PupilNote.next_follow_up_date.is_not(None))
        .order_by(PupilNote.created_at.desc())
        .limit(1)
    )
    statement = select(PupilNote.id).where(
        PupilNote.id.in_(latest_note_id),
        PupilNote.next_follow_up_date >= min_date,
        ~exists().where(Case.pupil_id == pupil_id, Case.closed_at >= PupilNote.created_at),
    )
    _set_steps_pending(statement, is_pending=True)


def _set_steps_pending(note_id_statement: Select[UUID], *, is_pending: bool) -> None:
    """The row policy lets a supervisor write only their own notes."""
    if note_ids := db.session.scalars(note_id_statement).all():
        statement = update(PupilNote).where(PupilNote.id.in_(note_ids))
        with bypass_row_policies():
            db.session.execute(statement.values(is_step_pending=is_pending))
