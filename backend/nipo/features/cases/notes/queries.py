"""The notes that the row policy admits: a confidential one is for admins and its author."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import require_pupil_member
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.cases.notes.schemas import PupilNotePage, PupilNoteResponse
from nipo.features.members.queries import fetch_member_names
from nipo.models import Pupil, PupilNote
from nipo.schemas.base import ListQuery


def list_notes(caller: Caller, pupil_id: UUID, query: ListQuery) -> PupilNotePage:
    pupil = get_entity(Pupil, pupil_id, school_id=query.school_id)
    require_pupil_member(caller, Permission.REPORT_CONCERN, pupil)
    rows, next_cursor = fetch_page(
        select(PupilNote).where(PupilNote.pupil_id == pupil_id),
        query,
        [PupilNote.created_at, PupilNote.id],
        descending=True,
    )
    items = build_note_responses(caller, [note for (note,) in rows])
    return PupilNotePage(items=items, next_cursor=next_cursor)


def fetch_unanswered_concern_times(pupil_ids: Collection[UUID]) -> dict[UUID, datetime]:
    """Return the time of each pupil's latest concern, unless another note has followed it."""
    reported_at = func.max(PupilNote.created_at).filter(PupilNote.is_concern)
    followed_up_at = func.max(PupilNote.created_at).filter(~PupilNote.is_concern)
    statement = (
        select(PupilNote.pupil_id, reported_at)
        .where(PupilNote.pupil_id.in_(pupil_ids))
        .group_by(PupilNote.pupil_id)
        .having(followed_up_at.is_(None) | (reported_at > followed_up_at))
    )
    return dict(db.session.execute(statement).all())


def can_delete_note(caller: Caller, note: PupilNote) -> bool:
    is_author = note.author_member_id in caller.member_ids
    return is_author or caller.has_school_permission(note.school_id, Permission.FOLLOW_UP)


def build_note_responses(caller: Caller, notes: Sequence[PupilNote]) -> list[PupilNoteResponse]:
    author_names = fetch_member_names({note.author_member_id for note in notes})
    return [
        PupilNoteResponse.from_entity(
            note,
            author_name=author_names.get(note.author_member_id),
            can_delete=can_delete_note(caller, note),
        )
        for note in notes
    ]
