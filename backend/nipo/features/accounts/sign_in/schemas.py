from typing import Annotated

from pydantic import AfterValidator, Field

from nipo.features.accounts.codes.schemas import AddressRequest, CodeRedemption
from nipo.features.members.invites.rules import normalize_invite_code
from nipo.rules.enums import Language
from nipo.schemas.base import ResponseModel
from nipo.schemas.fields import ShortText


class SignInCodeCreate(AddressRequest):
    language: Language | None = None
    invite_code: Annotated[ShortText, AfterValidator(normalize_invite_code)] | None = Field(
        default=None, description="Lets an unknown phone receive the code. It is not redeemed."
    )


class SessionCreate(SignInCodeCreate, CodeRedemption):
    pass


class SessionResponse(ResponseModel):
    token: str
