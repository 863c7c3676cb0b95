"""Parsing and validation of the rows of an imported pupil list."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto

from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.rules.dates import DateOrder, parse_date
from nipo.rules.ages import is_pupil_age
from nipo.rules.enums import Gender
from nipo.rules.names import (
    MAX_NAME_LENGTH,
    build_sort_key,
    normalize_name,
    remove_invisible_characters,
)
from nipo.rules.phones import parse_phone

_GENDER_WORDS = {
    Gender.FEMALE: ["f", "fille", "feminin", "feminine", "fem", "femme", "female", "girl"],
    Gender.MALE: ["m", "b", "h", "garcon", "masculin", "masculine", "masc", "homme", "male", "boy"],
}
_NO_PHONE_WORDS = {"", "–", "—", "/", "n/a", "na", "none", "null", "neant", "aucun"}


class ImportErrorCode(StrEnum):
    VALUE_MISSING = auto()
    NAME_TOO_LONG = auto()
    NAME_INVALID = auto()
    GENDER_INVALID = auto()
    GENDER_AMBIGUOUS = auto()
    DATE_INVALID = auto()
    AGE_OUT_OF_RANGE = auto()
    PHONE_INVALID = auto()


@dataclass(frozen=True)
class ParsingContext:
    """The parsing parameters that every row of a file shares."""

    country: str
    today: date
    date_order: DateOrder
    genders_by_word: Mapping[str, Gender]


@dataclass(frozen=True)
class ParsedRow:
    line_number: int
    last_name: str
    first_name: str
    gender: Gender | None
    birth_date: date | None
    parent_phone: str | None
    errors: dict[ImportField, ImportErrorCode]
    # The text of each field in errors, truncated.
    invalid_values: dict[ImportField, str]


def normalize_cell(cell: str) -> str:
    text = normalize_name(remove_invisible_characters(cell))
    # A phone number or a date that passed through a floating-point column.
    return re.sub(r"^([0-9]+)[.,]0+$", r"\1", text)


def build_gender_vocabulary(texts: Iterable[str]) -> dict[str, Gender]:
    """Return the gender of each word. "g" is garçon beside "f", and girl beside "b"."""
    vocabulary = {word: gender for gender, words in _GENDER_WORDS.items() for word in words}
    initials = {_normalize_gender(text) for text in texts} & {"f", "b"}
    if len(initials) == 1:
        vocabulary["g"] = Gender.MALE if "f" in initials else Gender.FEMALE
    return vocabulary


def parse_row(
    line_number: int, texts: Mapping[ImportField, str], context: ParsingContext
) -> ParsedRow:
    gender_word = _normalize_gender(texts[ImportField.GENDER])
    gender = context.genders_by_word.get(gender_word)
    birth_date = parse_date(texts[ImportField.BIRTH_DATE], context.date_order)
    phone_text = texts.get(ImportField.PARENT_PHONE, "")
    phone = _parse_spreadsheet_phone(phone_text, context.country)

    errors: dict[ImportField, ImportErrorCode] = {}
    for field in (ImportField.LAST_NAME, ImportField.FIRST_NAME):
        if len(texts[field]) > MAX_NAME_LENGTH:
            errors[field] = ImportErrorCode.NAME_TOO_LONG
        elif not _is_name(texts[field]):
            errors[field] = ImportErrorCode.NAME_INVALID
    if gender is None and gender_word == "g":
        errors[ImportField.GENDER] = ImportErrorCode.GENDER_AMBIGUOUS
    elif gender is None:
        errors[ImportField.GENDER] = ImportErrorCode.GENDER_INVALID
    if birth_date is None:
        errors[ImportField.BIRTH_DATE] = ImportErrorCode.DATE_INVALID
    elif not is_pupil_age(birth_date, context.today):
        errors[ImportField.BIRTH_DATE] = ImportErrorCode.AGE_OUT_OF_RANGE
    if phone is None and build_sort_key(phone_text).strip() not in _NO_PHONE_WORDS:
        errors[ImportField.PARENT_PHONE] = ImportErrorCode.PHONE_INVALID

    return ParsedRow(
        line_number=line_number,
        last_name=texts[ImportField.LAST_NAME][:MAX_NAME_LENGTH],
        first_name=texts[ImportField.FIRST_NAME][:MAX_NAME_LENGTH],
        gender=gender,
        birth_date=birth_date,
        parent_phone=phone,
        errors={
            field: code if texts[field] else ImportErrorCode.VALUE_MISSING
            for field, code in errors.items()
        },
        invalid_values={field: texts[field][:MAX_NAME_LENGTH] for field in errors},
    )


def _normalize_gender(text: str) -> str:
    return build_sort_key(text).removesuffix(".").removesuffix("s")


def _is_name(text: str) -> bool:
    """Refuse text with no letter, a formula or its error ("#REF!"), or undecodable bytes."""
    is_corrupt = "\N{REPLACEMENT CHARACTER}" in text
    return any(map(str.isalpha, text)) and not is_corrupt and not text.startswith(("#", "="))


def _parse_spreadsheet_phone(text: str, country: str) -> str | None:
    phone = parse_phone(text, country)
    if phone is None and text.isdigit():
        # A spreadsheet stores the number as an integer, without its leading zero.
        return parse_phone(f"0{text}", country)
    return phone
