from typing import Annotated
from uuid import UUID

from phonenumbers import UNKNOWN_REGION
from pydantic import AfterValidator, EmailStr, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from nipo.features.accounts.codes.rules import SIGN_IN_CODE_LENGTH
from nipo.rules.phones import can_be_mobile, parse_phone
from nipo.schemas.base import RequestModel
from nipo.schemas.fields import ShortText


def _require_ascii_local_part(email: str) -> str:
    # Flask-Mail encodes an internationalized domain, but does not support SMTPUTF8.
    if not email.rpartition("@")[0].isascii():
        raise PydanticCustomError("email_invalid", "the part before @ must be ASCII")
    return email


def _require_mobile_phone(text: str) -> str:
    phone = parse_phone(text, UNKNOWN_REGION)
    if phone is None:
        raise PydanticCustomError("phone_invalid", "value is not a valid E.164 number")
    if not can_be_mobile(phone):
        raise PydanticCustomError("phone_not_mobile", "value is not a mobile number")
    return phone


Email = Annotated[EmailStr, AfterValidator(_require_ascii_local_part), AfterValidator(str.lower)]
MobilePhone = Annotated[ShortText, AfterValidator(_require_mobile_phone)]


class AddressRequest(RequestModel):
    """Has exactly one of email and phone, which is in E.164."""

    phone: MobilePhone | None = None
    email: Email | None = Field(default=None, validate_default=True)

    @field_validator("email")
    @classmethod
    def require_one_address(cls, email: str | None, info: ValidationInfo) -> str | None:
        # info.data omits a phone that is invalid.
        if "phone" in info.data and (email is None) == (info.data["phone"] is None):
            error_code = "missing" if email is None else "address_ambiguous"
            raise PydanticCustomError(error_code, "exactly one of email and phone is required")
        return email

    @property
    def address(self) -> str:
        [address] = filter(None, [self.email, self.phone])
        return address


class CodeRedemption(AddressRequest):
    code: str = Field(pattern=f"^[0-9]{{{SIGN_IN_CODE_LENGTH}}}$")
    id: UUID | None = Field(
        default=None,
        description="A random id. After a lost response, only a request with it can repeat code.",
    )
