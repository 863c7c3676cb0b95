"""Reads the values of a gateway's callback."""

import re
from enum import Enum, auto

from nipo.rules.names import build_sort_key
from nipo.rules.phones import parse_phone
from nipo.schemas.fields import CONTROL_CHARACTER

# A database stores no NUL or lone surrogate, and the other control characters are not text.
_UNPRINTABLE_CHARACTERS = re.compile(rf"{CONTROL_CHARACTER.pattern}|[\ud800-\udfff]")


class Keyword(Enum):
    STOP = auto()
    START = auto()


_KEYWORDS = {"stop": Keyword.STOP, "arret": Keyword.STOP, "start": Keyword.START}


def find_keyword(body: str) -> Keyword | None:
    """Match a keyword that is the only word, in any letter case and with any accent."""
    return _KEYWORDS.get(" ".join(re.findall(r"\w+", build_sort_key(body))))


def read_field(values: object, dotted_path: str) -> str:
    """Return the string or integer at dotted_path as printable text, or "" when there is none."""
    for key in dotted_path.split("."):
        if isinstance(values, list):
            values = {str(index): item for index, item in enumerate(values)}
        values = values.get(key) if isinstance(values, dict) else None
    if not isinstance(values, str | int):
        return ""
    return _UNPRINTABLE_CHARACTERS.sub("", str(values)).strip()


def parse_sender(text: str, country: str) -> str | None:
    """Also accept an international number whose "+" is missing or written as "00"."""
    return parse_phone(text, country) or parse_phone(f"+{text.removeprefix('00')}", country)
