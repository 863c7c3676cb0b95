from uuid import UUID

from sqlalchemy import ColumnElement, select, true, update

from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.session import db, insert_entity
from nipo.integrations.clock import get_now, get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Member, PupilNote


def save_note(author: Member, note: PupilNote) -> None:
    """A note completes the steps that are due, and its own next step replaces the others too."""
    note.school_id = author.school_id
    note.author_member_id = author.id
    note.created_at = get_now()
    note.is_step_pending = note.next_follow_up_date is not None
    is_due = PupilNote.next_follow_up_date <= get_today(author.school.timezone)
    end_pending_steps(note.pupil_id, true() if note.is_step_pending else is_due)
    insert_entity(note)


def publish_note(school_id: UUID, *, is_confidential: bool) -> None:
    """An event would tell those who cannot read a note that it was written."""
    permission = Permission.FOLLOW_UP if is_confidential else Permission.WORK_ON_CASES
    publish_change(school_id, Topic.CASES, permission)


def end_pending_steps(pupil_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """End only the steps that the caller can read, whoever set them."""
    statement = select(PupilNote.id).where(
        PupilNote.pupil_id == pupil_id, PupilNote.is_step_pending, *conditions
    )
    if note_ids := db.session.scalars(statement).all():
        with bypass_row_policies():
            db.session.execute(
                update(PupilNote).where(PupilNote.id.in_(note_ids)).values(is_step_pending=False)
            )
