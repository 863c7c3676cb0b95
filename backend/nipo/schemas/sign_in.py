from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from nipo.rules.enums import Language
from nipo.schemas.base import RequestModel, ResponseModel

Email = Annotated[EmailStr, AfterValidator(str.lower)]


class SignInCodeCreate(RequestModel):
    email: Email
    language: Language = Language.FRENCH


class SessionCreate(SignInCodeCreate):
    code: str = Field(pattern=r"^[0-9]{6}$")


class SessionResponse(ResponseModel):
    token: str
