from datetime import datetime
from uuid import UUID

from pydantic import Field

from nipo.features.messages.schemas import ConversationSide, MessageBody
from nipo.rules.enums import Audience
from nipo.schemas.base import MAX_BATCH_SIZE, CreateModel, ListQuery, Page, ResponseModel


class AnnouncementQuery(ListQuery):
    side: ConversationSide | None = Field(
        default=None, description="Only those that the caller reads as a parent, or as staff."
    )


class AnnouncementCreate(CreateModel):
    school_id: UUID
    audience: Audience
    class_ids: list[UUID] | None = Field(
        default=None,
        min_length=1,
        max_length=MAX_BATCH_SIZE,
        description="Only the parents or teachers of these classes. A teacher must give it.",
    )
    body: MessageBody
    is_app_only: bool = Field(default=False, description="Send no SMS. A teacher's never does.")
    dry_run: bool = False


class AnnouncementCountsResponse(ResponseModel):
    """unreachable_count is for members who have no account and get no SMS."""

    recipient_count: int
    unreachable_count: int
    sms_recipient_count: int
    sms_segment_count: int


class AnnouncementResultResponse(AnnouncementCountsResponse):
    id: UUID | None = Field(description="Null for a dry run.")
    remaining_sms_segment_count: int | None = Field(
        description="What written texts can still use this month. Null for a teacher."
    )


class AnnouncementDeliveryResponse(AnnouncementCountsResponse):
    """The added counts are of pushes and SMS. sent_count includes delivered_count."""

    pending_count: int
    sent_count: int
    delivered_count: int
    not_sent_count: int


class AnnouncementResponse(ResponseModel):
    id: UUID
    school_id: UUID
    audience: Audience
    class_names: list[str] = Field(description="Empty for the whole school.")
    body: str
    author_member_id: UUID
    author_name: str | None
    created_at: datetime
    is_unread: bool
    delivery: AnnouncementDeliveryResponse | None = Field(
        description="Null except for admins and the author."
    )


class AnnouncementPage(Page[AnnouncementResponse]):
    pass
