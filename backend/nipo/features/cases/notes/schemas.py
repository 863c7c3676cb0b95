from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from nipo.rules.enums import AbsenceCause, FollowUpAction
from nipo.schemas.base import CreateModel, Page, ResponseModel
from nipo.schemas.fields import NORMALIZED, PRINTABLE, IsoDate

MAX_NOTE_LENGTH = 1000

NoteText = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_NOTE_LENGTH), NORMALIZED, PRINTABLE
]


class PupilNoteCreate(CreateModel):
    """Needs at least one of text, action, cause and next_follow_up_date."""

    text: NoteText | None = None
    action: FollowUpAction | None = None
    cause: AbsenceCause | None = None
    next_follow_up_date: IsoDate | None = None
    next_action: FollowUpAction | None = Field(
        default=None, description="What is planned for next_follow_up_date."
    )
    is_confidential: bool = Field(
        default=False, description="Always true with the cause pregnancy_or_marriage or safety."
    )


class PupilNoteResponse(ResponseModel):
    """author_name is null after the author's data was deleted."""

    id: UUID
    pupil_id: UUID
    alert_id: UUID | None
    created_at: datetime
    author_name: str | None
    text: str | None
    action: FollowUpAction | None
    cause: AbsenceCause | None
    next_follow_up_date: date | None
    next_action: FollowUpAction | None
    is_confidential: bool
    is_concern: bool
    can_delete: bool


class PupilNotePage(Page[PupilNoteResponse]):
    pass
