from datetime import date, datetime
from typing import Literal
from uuid import UUID

from nipo.features.members.schemas import LinkedPupilResponse, RelatedMemberIds
from nipo.rules.enums import DeletionRequestState, Role
from nipo.schemas.base import CreateModel, ListQuery, Page, RequestModel, ResponseModel


class DeletionRequestQuery(ListQuery):
    state: DeletionRequestState | None = None


class DeletionRequestCreate(CreateModel):
    """successor_member_id, from an admin only, names a member whose user becomes an admin."""

    member_id: UUID
    successor_member_id: UUID | None = None


class DeletionRequestUpdate(RequestModel):
    state: Literal["done"]
    related_member_ids: RelatedMemberIds = None


class DeletionRequestResponse(ResponseModel):
    """display_name, role and pupils are the member's. Only an admin receives any pupils."""

    id: UUID
    school_id: UUID
    member_id: UUID
    state: DeletionRequestState
    created_at: datetime
    due_date: date
    display_name: str | None
    role: Role
    pupils: list[LinkedPupilResponse]


class DeletionRequestPage(Page[DeletionRequestResponse]):
    pass
