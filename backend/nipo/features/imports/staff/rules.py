"""The columns and rows of a staff list."""

from dataclasses import dataclass

from nipo.features.imports.rules.columns import (
    PHONE_PATTERN,
    TEACHER_PATTERN,
    ColumnRule,
    ImportField,
    Layout,
    build_name_rules,
)
from nipo.features.imports.rules.tables import TableRow
from nipo.features.imports.rules.values import (
    ImportErrorCode,
    RowErrors,
    is_blank,
    parse_first_phone,
    validate_names,
)

STAFF_LAYOUT: Layout = {
    **build_name_rules(f"{TEACHER_PATTERN}|staff|personnel"),
    ImportField.PHONE: ColumnRule([PHONE_PATTERN], takes_every_match=True, separator=" / "),
}


@dataclass(frozen=True)
class StaffRow:
    sheet_name: str | None
    line_number: int
    full_name: str
    phone: str | None
    errors: RowErrors
    invalid_values: dict[ImportField, str]


def parse_staff_row(row: TableRow, country: str) -> StaffRow:
    joined_name = f"{row.texts[ImportField.FIRST_NAME]} {row.texts[ImportField.LAST_NAME]}"
    full_name = row.texts[ImportField.FULL_NAME] or joined_name.strip()
    texts = {**row.texts, ImportField.FULL_NAME: full_name}
    phone = parse_first_phone(texts[ImportField.PHONE], country)
    errors = validate_names({ImportField.FULL_NAME: full_name})
    if phone is None and not is_blank(texts[ImportField.PHONE]):
        errors[ImportField.PHONE] = ImportErrorCode.PHONE_INVALID
    invalid_values = {field: texts[field] for field in errors}
    return StaffRow(row.sheet_name, row.line_number, full_name, phone, errors, invalid_values)
