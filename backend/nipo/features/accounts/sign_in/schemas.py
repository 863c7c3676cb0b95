from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field
from pydantic_core import PydanticCustomError

from nipo.rules.enums import Language
from nipo.schemas.base import RequestModel, ResponseModel

SIGN_IN_CODE_LENGTH = 6


def _require_ascii_local_part(email: str) -> str:
    # Flask-Mail encodes an internationalized domain, but does not support SMTPUTF8.
    if not email.rpartition("@")[0].isascii():
        raise PydanticCustomError("email_invalid", "the part before @ must be ASCII")
    return email


Email = Annotated[EmailStr, AfterValidator(_require_ascii_local_part), AfterValidator(str.lower)]


class SignInCodeCreate(RequestModel):
    email: Email
    language: Language | None = None


class SessionCreate(SignInCodeCreate):
    code: str = Field(pattern=f"^[0-9]{{{SIGN_IN_CODE_LENGTH}}}$")
    id: UUID | None = Field(
        default=None,
        description="A random id. After a lost response, only a request with it can repeat code.",
    )


class SessionResponse(ResponseModel):
    token: str
