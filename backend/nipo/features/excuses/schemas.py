from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from nipo.features.excuses.rules import MAX_EXCUSE_NOTE_LENGTH
from nipo.rules.enums import ExcuseState, Role
from nipo.schemas.base import CreateModel, ListQuery, Page, RequestModel, ResponseModel
from nipo.schemas.fields import NORMALIZED, PRINTABLE, IsoDate, TimeOfDay

ExcuseNote = Annotated[
    str, StringConstraints(max_length=MAX_EXCUSE_NOTE_LENGTH), NORMALIZED, PRINTABLE
]


class ExcuseQuery(ListQuery):
    pupil_id: UUID | None = None
    state: ExcuseState | None = None
    decided: bool = Field(default=False, description="Omit pending excuses.")


class ExcuseCreate(CreateModel):
    pupil_id: UUID
    start_date: IsoDate
    end_date: IsoDate
    slot_id: UUID | None = None
    note: ExcuseNote | None = None
    message_id: UUID | None = Field(
        default=None,
        description="A parent's message about the pupil. It replaces note, as that parent's note.",
    )


class ExcuseUpdate(RequestModel):
    state: Literal[ExcuseState.ACCEPTED, ExcuseState.DECLINED]
    expected_state: ExcuseState | None = Field(
        default=None,
        description="The state that the caller saw. Refuses to reverse a decision made since.",
    )


class ExcuseSummaryResponse(ResponseModel):
    """author_role is null once the author's data is erased."""

    id: UUID
    start_date: date
    end_date: date
    slot_id: UUID | None
    note: str | None
    state: ExcuseState
    author_role: Role | None


class ExcuseResponse(ExcuseSummaryResponse):
    """The slot fields are null for an excuse that covers whole days."""

    school_id: UUID
    pupil_id: UUID
    pupil_first_name: str
    pupil_last_name: str
    class_name: str
    slot_subject: str | None
    slot_start: TimeOfDay | None
    author_name: str | None
    created_at: datetime


class ExcusePage(Page[ExcuseResponse]):
    pass
