from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from nipo.features.messages.schemas import UnreadCountsResponse
from nipo.features.schools.schemas import SchoolResponse
from nipo.rules.enums import Language, PushPlatform, Role
from nipo.schemas.base import RequestModel, ResponseModel, UpdateModel

PushToken = Annotated[str, StringConstraints(max_length=1024, pattern=r"^[!-~]+$")]


class AccountUpdate(UpdateModel):
    language: Language | None = None


class PushTokenUpdate(RequestModel):
    push_token: PushToken | None
    platform: PushPlatform | None = Field(
        default=None, description="Inferred from the token by default."
    )


class UtcOffsetResponse(ResponseModel):
    """The school's time is `minutes` ahead of UTC at `instant`, which is noon of its today."""

    minutes: int
    instant: datetime


class MembershipResponse(ResponseModel):
    """An active member row of the caller; id is the member id."""

    id: UUID
    school_id: UUID
    role: Role
    display_name: str
    phone: str | None
    sms_enabled: bool
    school: SchoolResponse
    utc_offset: UtcOffsetResponse | None = None
    child_ids: list[UUID] = Field(default=[])
    supervised_class_ids: list[UUID] = Field(default=[])


class AccountResponse(ResponseModel):
    id: UUID
    email: str | None
    phone: str | None
    language: Language
    has_push_token: bool = Field(description="Whether this session has one.")
    can_create_school: bool
    memberships: list[MembershipResponse]
    unread_counts: list[UnreadCountsResponse] = Field(
        default=[], description="Omits a membership that has nothing unread."
    )
