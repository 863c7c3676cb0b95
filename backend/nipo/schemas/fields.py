"""Field types shared by request and response models."""

import re
import unicodedata
from datetime import date, time
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic_core import PydanticCustomError

from nipo.rules.names import MAX_NAME_LENGTH, normalize_name, remove_invisible_characters

MAX_SHORT_TEXT_LENGTH = 120

_DATE_PATTERN = r"^\d{4}-\d{2}-\d{2}$"
_TIME_PATTERN = r"^([01]\d|2[0-3]):[0-5]\d$"
CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f]")


def _require_format(pattern: str, error_code: str) -> BeforeValidator:
    """Reject the other forms that Pydantic would convert, such as timestamps and UTC offsets."""

    def check_format(value: object) -> object:
        if isinstance(value, date | time) or re.match(pattern, str(value)):
            return value
        raise PydanticCustomError(error_code, "value must match {pattern}", {"pattern": pattern})

    return BeforeValidator(check_format)


def _normalize_text(value: object) -> object:
    return unicodedata.normalize("NFC", value.strip()) if isinstance(value, str) else value


def _normalize_name_input(value: object) -> object:
    return normalize_name(remove_invisible_characters(value)) if isinstance(value, str) else value


def _reject_control_characters(text: str) -> str:
    if match := CONTROL_CHARACTER.search(text):
        raise PydanticCustomError(
            "text_invalid",
            "value contains the control character {code_point}",
            {"code_point": f"U+{ord(match[0]):04X}"},
        )
    return text


# Place these after a length constraint, so that it applies to the normalized text.
NORMALIZED = BeforeValidator(_normalize_text)
NORMALIZED_NAME = BeforeValidator(_normalize_name_input)
PRINTABLE = AfterValidator(_reject_control_characters)

Name = Annotated[
    str,
    StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH),
    NORMALIZED_NAME,
]

# Free text that may be empty: a search, a filter value or a phone number as typed.
ShortText = Annotated[
    str, StringConstraints(max_length=MAX_SHORT_TEXT_LENGTH), NORMALIZED, PRINTABLE
]

# The bounds keep date arithmetic far from date.min and date.max.
IsoDate = Annotated[
    date,
    Field(ge=date(1900, 1, 1), le=date(2199, 12, 31)),
    _require_format(_DATE_PATTERN, "date_invalid"),
]

TimeOfDay = Annotated[
    time,
    _require_format(_TIME_PATTERN, "time_invalid"),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": _TIME_PATTERN}),
]

# A percentage, or a difference in percentage points.
Rate = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]
