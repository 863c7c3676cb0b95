from uuid import UUID

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import require_pupil_member
from nipo.database.purging import purge_after_commit
from nipo.database.session import db, insert_entity
from nipo.errors import ForbiddenError, InvalidInputError
from nipo.features.cases.next_steps.services import (
    complete_due_steps,
    end_pending_steps,
    restore_latest_step,
)
from nipo.features.cases.notes.queries import can_delete_note
from nipo.features.cases.notes.rules import CONFIDENTIAL_CAUSES
from nipo.features.cases.notes.schemas import PupilNoteCreate
from nipo.integrations.clock import get_now, get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import Member, Pupil, PupilNote
from nipo.rules.periods import ONE_DAY, get_local_date


def create_note(caller: Caller, pupil_id: UUID, payload: PupilNoteCreate) -> PupilNote:
    pupil, _ = load_for_write(caller, Pupil, pupil_id, Permission.WORK_ON_CASES)
    author = require_pupil_member(caller, Permission.WORK_ON_CASES, pupil)
    if note := find_created_entity(
        PupilNote, payload.id, author_member_id=author.id, pupil_id=pupil_id
    ):
        return note

    _validate_note(payload)
    note = PupilNote(pupil_id=pupil_id, **payload.model_dump())
    save_note(author, note)
    publish_note(note)
    return note


def delete_note(caller: Caller, note_id: UUID) -> None:
    """Also restore the step that the note's pending step had replaced."""
    note, member = load_for_write(caller, PupilNote, note_id, Permission.REPORT_CONCERN)
    require_pupil_member(caller, Permission.REPORT_CONCERN, get_entity(Pupil, note.pupil_id))
    if not can_delete_note(caller, note):
        raise ForbiddenError(f"note_id={note_id} has another author")
    publish_note(note)
    db.session.delete(note)
    if note.is_step_pending:
        note_date = get_local_date(note.created_at, member.school.timezone)
        restore_latest_step(note.pupil_id, note_date + ONE_DAY)
    purge_after_commit()


def save_note(author: Member, note: PupilNote) -> None:
    """A follow-up completes the steps that are due, and its next step replaces the others too."""
    note.school_id = author.school_id
    note.author_member_id = author.id
    note.created_at = get_now()
    note.is_step_pending = note.next_follow_up_date is not None
    if note.is_concern or note.cause in CONFIDENTIAL_CAUSES:
        note.is_confidential = True

    if not note.is_concern:
        complete_due_steps(note.pupil_id, get_today(author.school.timezone))
    if note.is_step_pending and note.is_confidential:
        # Those who cannot read the new step keep theirs.
        end_pending_steps([note.pupil_id], PupilNote.is_confidential.is_(True))
    elif note.is_step_pending:
        end_pending_steps([note.pupil_id])
    insert_entity(note)


def publish_note(note: PupilNote) -> None:
    """An event would tell those who cannot read a note that it was written."""
    permission = Permission.FOLLOW_UP if note.is_confidential else Permission.WORK_ON_CASES
    publish_change(note.school_id, Topic.CASES, permission, pupil_ids=[note.pupil_id])


def _validate_note(payload: PupilNoteCreate) -> None:
    if not any((payload.text, payload.action, payload.cause, payload.next_follow_up_date)):
        message = "a note requires text, action, cause or next_follow_up_date"
        raise InvalidInputError("validation_failed", message, field="text")
    if payload.next_action and not payload.next_follow_up_date:
        message = f"next_action={payload.next_action} requires next_follow_up_date"
        raise InvalidInputError("validation_failed", message, field="next_follow_up_date")
