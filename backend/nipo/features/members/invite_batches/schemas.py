from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from nipo.features.members.invites.schemas import InviteResponse
from nipo.schemas.base import RequestModel, ResponseModel
from nipo.schemas.fields import MAX_SHORT_TEXT_LENGTH

ServerUrl = Annotated[
    str,
    StringConstraints(max_length=MAX_SHORT_TEXT_LENGTH, pattern="^https?://[A-Za-z0-9._~:/-]+$"),
]


class InviteBatchScope(RequestModel):
    """The parents of class_id who have not joined or, without it, the teachers who have not."""

    school_id: UUID
    class_id: UUID | None = None
    server_url: ServerUrl | None = Field(
        default=None, description="This server's address in an SMS. By default, the request's."
    )


class InviteBatchCreate(InviteBatchScope):
    send_sms: bool = Field(default=False, description="Invites only those whom an SMS reaches.")


class InviteBatchPreviewResponse(ResponseModel):
    """recent_sms_count is the recipients who got an SMS in the last 24 hours, and get no other."""

    recipient_count: int
    has_sms_gateway: bool
    sms_recipient_count: int
    recent_sms_count: int
    sms_segment_count: int
    remaining_sms_segment_count: int


class InviteBatchResponse(ResponseModel):
    items: list[InviteResponse]
