from uuid import UUID

from nipo.rules.enums import Language, Role
from nipo.schemas.base import ResponseModel
from nipo.schemas.schools import SchoolResponse


class MembershipResponse(ResponseModel):
    """An active member row of the caller; id is the member id."""

    id: UUID
    school_id: UUID
    role: Role
    display_name: str
    phone: str | None
    sms_enabled: bool
    school: SchoolResponse


class AccountResponse(ResponseModel):
    id: UUID
    email: str
    language: Language
    has_push_token: bool
    memberships: list[MembershipResponse]
