from uuid import UUID

from pydantic import Field

from nipo.schemas.base import RequestModel, ResponseModel

MAX_SUPERVISOR_COUNT = 20


class SupervisorsUpdate(RequestModel):
    member_ids: list[UUID] = Field(
        max_length=MAX_SUPERVISOR_COUNT,
        description="Active teachers. New cases are assigned to the first.",
    )


class SupervisorResponse(ResponseModel):
    member_id: UUID
    display_name: str | None
