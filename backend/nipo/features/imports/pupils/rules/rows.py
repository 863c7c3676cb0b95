"""Parsing and validation of the rows of an imported pupil list."""

from dataclasses import dataclass
from datetime import date

from nipo.features.imports.pupils.rules.dates import DateOrder, parse_birth_year, parse_date
from nipo.features.imports.pupils.rules.full_names import (
    NameOrder,
    split_marked_name,
    split_name_by_order,
)
from nipo.features.imports.pupils.rules.genders import is_letter_g, parse_gender
from nipo.features.imports.rules.class_names import build_class_key
from nipo.features.imports.rules.columns import ImportField
from nipo.features.imports.rules.tables import TableRow
from nipo.features.imports.rules.values import (
    ImportErrorCode,
    RowErrors,
    is_blank,
    parse_first_phone,
    validate_labels,
    validate_names,
)
from nipo.rules.ages import build_approximate_birth_date, is_pupil_age
from nipo.rules.enums import Gender
from nipo.rules.names import MAX_NAME_LENGTH


@dataclass(frozen=True)
class ParsingContext:
    """The parsing parameters that every row of a file shares."""

    country: str
    today: date
    date_order: DateOrder
    name_order: NameOrder
    letter_g_gender: Gender | None
    # None in an import for the whole school.
    target_class_name: str | None
    uses_sheet_names: bool


@dataclass(frozen=True)
class ParsedRow:
    sheet_name: str | None
    line_number: int
    class_name: str
    last_name: str
    first_name: str
    gender: Gender | None
    birth_date: date | None
    is_birth_date_approximate: bool
    parent_phone: str | None
    registration_number: str | None
    errors: RowErrors
    invalid_values: dict[ImportField, str]


def parse_row(row: TableRow, context: ParsingContext) -> ParsedRow:
    texts = _complete_texts(row, context)
    gender = parse_gender(texts[ImportField.GENDER], context.letter_g_gender)
    birth_date = parse_date(texts[ImportField.BIRTH_DATE], context.date_order)
    birth_year = None if birth_date else parse_birth_year(texts[ImportField.BIRTH_DATE])
    if birth_year:
        birth_date = build_approximate_birth_date(birth_year)
    phone = parse_first_phone(texts[ImportField.PARENT_PHONE], context.country)

    errors = _validate_texts(texts, context.target_class_name)
    if gender is None and is_letter_g(texts[ImportField.GENDER]):
        errors[ImportField.GENDER] = ImportErrorCode.GENDER_AMBIGUOUS
    elif gender is None:
        errors[ImportField.GENDER] = ImportErrorCode.GENDER_INVALID
    if birth_date is None:
        errors[ImportField.BIRTH_DATE] = ImportErrorCode.DATE_INVALID
    elif not is_pupil_age(birth_date, context.today):
        errors[ImportField.BIRTH_DATE] = ImportErrorCode.AGE_OUT_OF_RANGE
    if phone is None and not is_blank(texts[ImportField.PARENT_PHONE]):
        errors[ImportField.PARENT_PHONE] = ImportErrorCode.PHONE_INVALID

    return ParsedRow(
        sheet_name=row.sheet_name,
        line_number=row.line_number,
        class_name=texts[ImportField.CLASS_NAME],
        last_name=texts[ImportField.LAST_NAME][:MAX_NAME_LENGTH],
        first_name=texts[ImportField.FIRST_NAME][:MAX_NAME_LENGTH],
        gender=gender,
        birth_date=birth_date,
        is_birth_date_approximate=birth_year is not None,
        parent_phone=phone,
        registration_number=texts[ImportField.REGISTRATION_NUMBER] or None,
        errors={
            field: code if texts[field] else ImportErrorCode.VALUE_MISSING
            for field, code in errors.items()
        },
        invalid_values={field: texts[field] for field in errors},
    )


def _complete_texts(row: TableRow, context: ParsingContext) -> dict[ImportField, str]:
    """Fill in the names from the full name, and the class from the sheet or the request."""
    full_name = row.texts[ImportField.FULL_NAME]
    name = split_marked_name(full_name) or split_name_by_order(full_name, context.name_order)
    number = row.texts[ImportField.REGISTRATION_NUMBER]
    return {
        **row.texts,
        ImportField.LAST_NAME: row.texts[ImportField.LAST_NAME] or name.last_name,
        ImportField.FIRST_NAME: row.texts[ImportField.FIRST_NAME] or name.first_name,
        ImportField.CLASS_NAME: row.texts[ImportField.CLASS_NAME]
        or _get_default_class_name(row, context),
        ImportField.REGISTRATION_NUMBER: "" if is_blank(number) else number.upper(),
    }


def _get_default_class_name(row: TableRow, context: ParsingContext) -> str:
    if context.uses_sheet_names and row.sheet_class_name:
        return row.sheet_class_name
    return context.target_class_name or ""


def _validate_texts(texts: dict[ImportField, str], target_class_name: str | None) -> RowErrors:
    class_name = texts[ImportField.CLASS_NAME]
    errors = validate_names(
        {field: texts[field] for field in (ImportField.LAST_NAME, ImportField.FIRST_NAME)}
    )
    if target_class_name is None:
        errors |= validate_labels({ImportField.CLASS_NAME: class_name})
    elif build_class_key(class_name) != build_class_key(target_class_name):
        errors[ImportField.CLASS_NAME] = ImportErrorCode.CLASS_MISMATCH
    if number := texts[ImportField.REGISTRATION_NUMBER]:
        errors |= validate_labels({ImportField.REGISTRATION_NUMBER: number})
    return errors
