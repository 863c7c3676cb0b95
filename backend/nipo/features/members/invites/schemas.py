from datetime import datetime
from uuid import UUID

from nipo.features.members.schemas import LinkedPupilResponse
from nipo.rules.enums import DeliveryState, Role
from nipo.schemas.base import CreateModel, ListQuery, Page, RequestModel, ResponseModel
from nipo.schemas.fields import Name, ShortText


class InviteQuery(ListQuery):
    member_id: UUID | None = None


class InviteCreate(CreateModel):
    """member_id binds the invite to a member without an account, whom its redemption claims."""

    school_id: UUID
    role: Role
    member_id: UUID | None = None


class InviteRedemption(RequestModel):
    """display_name is optional only when the invite is bound to a member who has a name."""

    code: ShortText
    display_name: Name | None = None
    phone: ShortText | None = None


class InviteResponse(ResponseModel):
    """display_name and pupils are the bound member's. sms_state is that of its latest SMS."""

    id: UUID
    code: str
    school_id: UUID
    role: Role
    expires_at: datetime
    used_by: UUID | None
    member_id: UUID | None
    display_name: str | None
    pupils: list[LinkedPupilResponse]
    sms_state: DeliveryState | None


class InvitePage(Page[InviteResponse]):
    pass
