from uuid import UUID

from nipo.rules.enums import Role
from nipo.schemas.base import ResponseModel


class AssigneeResponse(ResponseModel):
    id: UUID
    display_name: str | None
    role: Role
