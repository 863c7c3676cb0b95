"""Phone number parsing."""

import re

import phonenumbers
from phonenumbers import PhoneNumberType

from nipo.errors import InvalidInputError


def parse_phone(text: str, country: str) -> str | None:
    """Return text as an E.164 number, or None when it is not a valid number from country."""
    # phonenumbers would read letters as keypad digits: "77 123 Papa" as 77 123 72 72.
    text_without_letters = re.sub("[A-Za-z]", "", text)
    try:
        number = phonenumbers.parse(text_without_letters, country)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def validate_optional_phone(text: str | None, country: str, *, field: str) -> str | None:
    """Return the E.164 number, or None when text is blank."""
    if text is None or not text.strip():
        return None
    phone = parse_phone(text, country)
    if phone is None:
        message = f"{field} is not a valid phone number for country={country}"
        raise InvalidInputError("phone_invalid", message, field=field)
    return phone


def can_be_mobile(phone: str) -> bool:
    """Return whether the E.164 number can be a mobile. A satellite mobile has no country."""
    number = phonenumbers.parse(phone)
    mobile_types = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)
    has_country = phonenumbers.region_code_for_number(number) in phonenumbers.SUPPORTED_REGIONS
    return has_country and phonenumbers.number_type(number) in mobile_types


def format_local_phone(phone: str, country: str) -> str:
    """Return the E.164 number as it is dialled from country."""
    return phonenumbers.format_out_of_country_calling_number(phonenumbers.parse(phone), country)
