from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nipo.rules.enums import NotificationChannel, Role
from nipo.schemas.base import (
    MAX_PAGE_SIZE,
    CreateModel,
    ListQuery,
    Page,
    RequestModel,
    ResponseModel,
    UpdateModel,
)
from nipo.schemas.fields import Name, ShortText

MAX_CHILD_COUNT = 200

ChildIds = Annotated[list[UUID], Field(max_length=MAX_CHILD_COUNT)]


RelatedMemberIds = Annotated[
    list[UUID] | None,
    Field(
        max_length=MAX_PAGE_SIZE,
        description="Those of GET /members/{member_id}/related to revoke or erase too. "
        "The default for a parent is every other parent with one of their numbers.",
    ),
]


class MemberRelation(StrEnum):
    SAME_ACCOUNT = auto()
    SAME_PHONE = auto()


class MemberQuery(ListQuery):
    """search matches a name and, for an admin, a phone or a linked pupil's name."""

    role: Role | None = None
    is_staff: bool | None = None
    active: bool | None = None
    pupil_id: UUID | None = None
    search: ShortText | None = None


class MemberCreate(CreateModel):
    """display_name is optional only for a parent with pupil_ids.

    If one of the pupils has a parent with this phone, no account and no other name, that parent is
    updated and returned.
    """

    school_id: UUID
    role: Role
    display_name: Name | None = None
    phone: ShortText | None = None
    pupil_ids: ChildIds | None = None
    is_sms_contact: bool = Field(
        default=False, description="Keeps the parent when their invite is revoked."
    )


class MemberUpdate(UpdateModel):
    nullable_fields = frozenset({"phone"})

    display_name: Name | None = None
    phone: ShortText | None = None
    sms_enabled: bool | None = Field(default=None, description="For each parent with the phone.")
    active: bool | None = None
    related_member_ids: RelatedMemberIds = None


class ParentLinksUpdate(RequestModel):
    pupil_ids: ChildIds


class LinkedPupilResponse(ResponseModel):
    id: UUID
    first_name: str
    last_name: str
    class_name: str
    parent_phone: str | None


class SiblingPage(Page[LinkedPupilResponse]):
    pass


class ParentContactResponse(ResponseModel):
    """name is null for the pupil's parent_phone when no linked parent has that number."""

    name: str | None
    phone: str


class MemberResponse(ResponseModel):
    """The fields after active are null, except for an admin of the member's school.

    A member also receives their own user_id, phone and sms_enabled.
    """

    id: UUID
    school_id: UUID
    role: Role
    display_name: str | None
    active: bool
    user_id: UUID | None
    phone: str | None
    sms_enabled: bool | None
    notification_channel: NotificationChannel | None
    account_email: str | None
    account_phone: str | None
    has_deletion_request: bool | None
    class_count: int | None
    pupils: list[LinkedPupilResponse] | None


class MemberPage(Page[MemberResponse]):
    pass


class RelatedMemberResponse(MemberResponse):
    relation: MemberRelation


class RelatedMemberPage(Page[RelatedMemberResponse]):
    pass


class MemberCountsResponse(ResponseModel):
    staff_count: int
    parent_count: int
    unreachable_pupil_count: int
