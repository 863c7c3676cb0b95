"""Parsing and validation of the cell values that several imports have."""

import re
from collections.abc import Mapping
from enum import StrEnum, auto

from nipo.features.imports.rules.columns import ImportField
from nipo.rules.names import (
    MAX_NAME_LENGTH,
    build_sort_key,
    normalize_name,
    remove_invisible_characters,
)
from nipo.rules.phones import parse_phone


class ImportRowStatus(StrEnum):
    """A valid row is created, and an update changes what exists. No other row is saved."""

    VALID = auto()
    INVALID = auto()
    DUPLICATE = auto()
    UPDATE = auto()
    SKIPPED = auto()


class ImportErrorCode(StrEnum):
    VALUE_MISSING = auto()
    NAME_TOO_LONG = auto()
    NAME_INVALID = auto()
    GENDER_INVALID = auto()
    GENDER_AMBIGUOUS = auto()
    DATE_INVALID = auto()
    AGE_OUT_OF_RANGE = auto()
    PHONE_INVALID = auto()
    VALUE_INVALID = auto()
    CLASS_MISMATCH = auto()
    NUMBER_TAKEN = auto()
    DAY_UNMAPPED = auto()
    HOUR_UNMAPPED = auto()
    TEACHER_REVOKED = auto()
    TEACHER_AMBIGUOUS = auto()
    CLASS_OVERLAP = auto()
    TEACHER_OVERLAP = auto()


RowErrors = dict[ImportField, ImportErrorCode]

_MAX_CELL_LENGTH = 200
# A formula, its error ("#REF!"), undecodable bytes, or a number rounded to "2.4E+11".
_CORRUPT_VALUE = re.compile(r"^[#=]|\ufffd|^\d([.,]\d+)?E\+\d+$", re.IGNORECASE)
_NO_VALUE = re.compile(r"([\W_]|n/?a|none|null|nil|neant|aucun)*")
# A comma can also be a spreadsheet's thousands separator.
_PHONE_SEPARATOR = re.compile(r"[/;|&:]|,(?!\d{3}(?:,|$))|[^\W\d]{2,}")
_MIN_PHONE_DIGIT_COUNT = 7
_MAX_PHONE_DIGIT_COUNT = 15


def normalize_cell(cell: str) -> str:
    text = normalize_name(remove_invisible_characters(cell.strip()[:_MAX_CELL_LENGTH]))
    # A phone number or a date that passed through a floating-point column.
    return re.sub(r"^([0-9]{3,})[.,]0+$", r"\1", text)


def is_blank(text: str) -> bool:
    """Return whether text is empty, or a placeholder such as a dash or "n/a"."""
    return _NO_VALUE.fullmatch(build_sort_key(text)) is not None


def validate_labels(texts: Mapping[ImportField, str]) -> RowErrors:
    """Check required short texts, such as a class's name."""
    errors = {}
    for field, text in texts.items():
        if not text:
            errors[field] = ImportErrorCode.VALUE_MISSING
        elif len(text) > MAX_NAME_LENGTH:
            errors[field] = ImportErrorCode.NAME_TOO_LONG
        elif _CORRUPT_VALUE.search(text) or not any(map(str.isalnum, text)):
            errors[field] = ImportErrorCode.VALUE_INVALID
    return errors


def validate_names(texts: Mapping[ImportField, str]) -> RowErrors:
    """Check people's names, which also need a letter."""
    return validate_labels(texts) | {
        field: ImportErrorCode.NAME_INVALID
        for field, text in texts.items()
        if text and (_CORRUPT_VALUE.search(text) or not any(map(str.isalpha, text)))
    }


def parse_first_phone(text: str, country: str) -> str | None:
    """Return the first valid number of a text such as "77 123 45 67 (père) / 76 555 01 02"."""
    for part in _PHONE_SEPARATOR.split(text):
        number = part.replace(",", "").strip(" ()-.'")
        if phone := _parse_single_phone(number, country) or _parse_phone_pair(number, country):
            return phone
    return None


def _parse_single_phone(text: str, country: str) -> str | None:
    if not _MIN_PHONE_DIGIT_COUNT <= sum(map(str.isdigit, text)) <= _MAX_PHONE_DIGIT_COUNT:
        return None
    phone = parse_phone(text, country)
    if phone is None and text.isdigit():
        # A spreadsheet stores the number as an integer, without its leading zero.
        return parse_phone(f"0{text}", country)
    return phone


def _parse_phone_pair(text: str, country: str) -> str | None:
    """Both halves must be valid: a number with a digit too many also starts with a valid one."""
    for separator in re.finditer("[ -]+", text):
        phone = _parse_single_phone(text[: separator.start()], country)
        if phone and _parse_single_phone(text[separator.end() :], country):
            return phone
    return None
