from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from nipo.rules.enums import (
    DeliveryState,
    Language,
    MessageSource,
    NotificationChannel,
    NotificationKind,
    NotSentReason,
)
from nipo.schemas.base import CreateModel, ListQuery, Page, RequestModel, ResponseModel
from nipo.schemas.fields import NORMALIZED, PRINTABLE

MAX_MESSAGE_LENGTH = 1000

MessageBody = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_MESSAGE_LENGTH), NORMALIZED, PRINTABLE
]


class ConversationSide(StrEnum):
    """The caller's side. A member of staff is on the parent side for their own children."""

    STAFF = auto()
    PARENT = auto()


class ConversationQuery(ListQuery):
    pupil_id: UUID | None = None
    side: ConversationSide | None = None
    unread_only: bool = False


class MessageCreate(CreateModel):
    """Give conversation_id, or pupil_id with the ids of one of the pupil's message recipients."""

    body: MessageBody
    conversation_id: UUID | None = None
    pupil_id: UUID | None = None
    parent_member_id: UUID | None = Field(
        default=None, description="By default the caller, else the pupil's only parent."
    )
    teacher_member_id: UUID | None = Field(
        default=None, description="By default the office, or the caller if they are outside it."
    )
    is_confidential: bool = Field(
        default=False,
        description="Hides a message of the office's conversation from the class's supervisors. "
        "Implied while the class has none.",
    )


class ReadMarkerUpdate(RequestModel):
    message_id: UUID = Field(description="The latest message that the caller has seen.")


class MessageResponse(ResponseModel):
    """The delivery fields describe the push or SMS to the parent. A parent's message is `sent`."""

    id: UUID
    conversation_id: UUID
    source: MessageSource
    kind: NotificationKind
    author_member_id: UUID | None
    author_name: str | None
    body: str
    created_at: datetime
    delivery_state: DeliveryState
    channel: NotificationChannel | None
    not_sent_reason: NotSentReason | None
    is_read_by_parent: bool


class MessagePage(Page[MessageResponse]):
    pass


class PartiesResponse(ResponseModel):
    """teacher_member_id is null for the office. sms_refusal_reason is null if SMS can be sent."""

    side: ConversationSide
    school_id: UUID
    pupil_id: UUID
    pupil_first_name: str
    pupil_last_name: str
    class_name: str
    parent_member_id: UUID
    parent_name: str | None
    parent_has_account: bool
    sms_refusal_reason: NotSentReason | None
    teacher_member_id: UUID | None
    teacher_name: str | None


class PartyDetailsResponse(ResponseModel):
    staff_reader_names: list[str] = Field(description="The teachers who can read it, with admins.")
    parent_phone: str | None = Field(description="Null unless the caller may read it.")
    parent_language: Language


class MessageRecipientResponse(PartiesResponse, PartyDetailsResponse):
    conversation_id: UUID | None = Field(description="Null until the first readable message.")


class MessageRecipientPage(Page[MessageRecipientResponse]):
    pass


class ConversationResponse(PartiesResponse):
    id: UUID
    unread_count: int
    last_message: MessageResponse


class ConversationPage(Page[ConversationResponse]):
    pass


class ExcusableDatesResponse(ResponseModel):
    message_id: UUID = Field(description="The parent's latest message.")
    start_date: date
    end_date: date


class ConversationDetailResponse(ConversationResponse, PartyDetailsResponse):
    can_write: bool
    excusable_dates: ExcusableDatesResponse | None = Field(
        description="The absences that a reply can explain, if the caller may excuse them."
    )


class UnreadCountsResponse(ResponseModel):
    member_id: UUID
    message_count: int
    announcement_count: int
