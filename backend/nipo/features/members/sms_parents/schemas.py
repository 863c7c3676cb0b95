from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from nipo.features.members.schemas import LinkedPupilResponse
from nipo.schemas.base import ListQuery, Page, RequestModel, ResponseModel
from nipo.schemas.fields import ShortText

MAX_CONFIRMED_PHONE_COUNT = 5000


class UnreachableReason(StrEnum):
    NOT_LINKED = auto()
    OPTED_OUT = auto()
    REVOKED = auto()
    NO_PHONE = auto()
    NOT_MOBILE = auto()
    SMS_FAILING = auto()


class UnreachablePupilQuery(ListQuery):
    class_id: UUID | None = None


class UnreachablePupilResponse(LinkedPupilResponse):
    reason: UnreachableReason


class UnreachablePupilPage(Page[UnreachablePupilResponse]):
    """The counts cover all pages. linkable_count is for the reason not_linked."""

    total_count: int
    linkable_count: int


class SmsParentScope(RequestModel):
    """The unreachable pupils with the reason not_linked: one pupil, a class or the school."""

    school_id: UUID
    class_id: UUID | None = None
    pupil_id: UUID | None = None


class SmsParentsCreate(SmsParentScope):
    """Pupils with the same phone share one parent only if it is in confirmed_phones."""

    confirmed_phones: list[ShortText] = Field(default=[], max_length=MAX_CONFIRMED_PHONE_COUNT)


class SharedPhoneResponse(ResponseModel):
    """pupils are to be linked. The other fields describe a parent who already has the phone."""

    phone: str
    pupils: list[LinkedPupilResponse]
    parent_name: str | None
    parent_pupils: list[LinkedPupilResponse]
    parent_has_account: bool


class SmsParentPreviewResponse(ResponseModel):
    pupil_count: int
    shared_phones: list[SharedPhoneResponse]


class SmsParentsResultResponse(ResponseModel):
    linked_pupil_count: int
