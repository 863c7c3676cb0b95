"""Recognition of the header row of an imported pupil list."""

import re
from collections.abc import Sequence
from enum import StrEnum, auto

from nipo.rules.names import build_sort_key


class ImportField(StrEnum):
    LAST_NAME = auto()
    FIRST_NAME = auto()
    GENDER = auto()
    BIRTH_DATE = auto()
    PARENT_PHONE = auto()


REQUIRED_FIELDS = [field for field in ImportField if field is not ImportField.PARENT_PHONE]

_MAX_HEADER_LENGTH = 100
_IGNORED_TEXT = re.compile(
    r"\(.*?\)|\b(de|du|des|of|the|l?eleves?|l?apprenants?|pupils?|students?|learners?)\b"
)
_PHONE_WORDS = "phone|mobile|portable|cellulaire|whatsapp"
_HAS_PARENT_WORD = "(?=.*(parent|guardian|tuteur|mother|father|pere|mere))"
_HAS_NO_TEXT_WORD = "(?!nom|.*(name|mail|adresse|address))"

# Each field's patterns in order of preference, matched against a whole normalized header.
_HEADER_PATTERNS = {
    ImportField.LAST_NAME: ["lastnames?|surnames?|familynames?|noms?famille|patronyme", "noms?"],
    ImportField.FIRST_NAME: ["(first|given|fore|christian)names?|prenoms?", "(other)?names?"],
    ImportField.GENDER: ["(gender|sexe?|genre)(fm|mf|fg|gf)?", "fm|mf|fg|gf"],
    ImportField.BIRTH_DATE: [
        "birth(date|day)|datebirth|dob|datenaiss(ance)?|nee?s?le|ddn",
        "born(on)?|naissance",
    ],
    ImportField.PARENT_PHONE: [
        f"{_HAS_PARENT_WORD}{_HAS_NO_TEXT_WORD}.*({_PHONE_WORDS}|tel|contact).*",
        f".*({_PHONE_WORDS}).*|(n|no|num|numero)?(tel|cell|gsm).*",
        f"{_HAS_NO_TEXT_WORD}.*contact.*",
        "num(ero)?(parent|tuteur)s?|(parent|guardian)s?(number|no)",
    ],
}


def find_column_indexes(cells: Sequence[str]) -> dict[ImportField, int]:
    """Return the column index of each field that cells name, in French or English."""
    headers = [_normalize_header(cell) for cell in cells]
    column_indexes: dict[ImportField, int] = {}
    for field, patterns in _HEADER_PATTERNS.items():
        for pattern in patterns:
            for index, header in enumerate(headers):
                if re.fullmatch(pattern, header):
                    column_indexes.setdefault(field, index)
    return column_indexes


def _normalize_header(cell: str) -> str:
    words = build_sort_key(cell[:_MAX_HEADER_LENGTH].replace("_", " "))
    return re.sub("[^a-z]", "", _IGNORED_TEXT.sub("", words))
