"""Extraction of the pupil list from the sheets of an imported file."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import islice

from nipo.errors import InvalidInputError
from nipo.features.imports.rules.columns import REQUIRED_FIELDS, ImportField, find_column_indexes
from nipo.features.imports.rules.dates import DateOrder, detect_date_order
from nipo.features.imports.rules.rows import (
    ParsedRow,
    ParsingContext,
    build_gender_vocabulary,
    normalize_cell,
    parse_row,
)
from nipo.integrations.spreadsheets import Sheet, SheetRow

MAX_ROW_COUNT = 5000
_MAX_TITLE_ROW_COUNT = 30


@dataclass(frozen=True)
class PupilTable:
    sheet_name: str | None
    has_phone_column: bool
    texts_by_line_number: dict[int, dict[ImportField, str]]


@dataclass(frozen=True)
class PupilList:
    sheet_name: str | None
    has_phone_column: bool
    date_order: DateOrder
    is_date_order_ambiguous: bool
    rows: list[ParsedRow]


def extract_pupil_table(sheets: Iterable[Sheet]) -> PupilTable:
    """Return the rows under the first header that names every required field."""
    min_missing_fields = REQUIRED_FIELDS
    for sheet in sheets:
        for _, cells in islice(sheet.rows, _MAX_TITLE_ROW_COUNT + 1):
            column_indexes = find_column_indexes(cells)
            missing_fields = [field for field in REQUIRED_FIELDS if field not in column_indexes]
            if not missing_fields:
                texts = _read_data_rows(sheet.rows, cells, column_indexes)
                return PupilTable(sheet.name, ImportField.PARENT_PHONE in column_indexes, texts)
            min_missing_fields = min(min_missing_fields, missing_fields, key=len)

    columns = ",".join(min_missing_fields)
    message = f"file has no header row with the columns {columns}"
    raise InvalidInputError("columns_missing", message, field="file", details={"columns": columns})


def parse_pupil_table(
    table: PupilTable, country: str, today: date, date_order: DateOrder | None
) -> PupilList:
    """date_order overrides the order that the table's birth dates show."""
    row_texts = table.texts_by_line_number.values()
    detected = detect_date_order(texts[ImportField.BIRTH_DATE] for texts in row_texts)
    genders_by_word = build_gender_vocabulary(texts[ImportField.GENDER] for texts in row_texts)
    context = ParsingContext(country, today, date_order or detected.date_order, genders_by_word)
    return PupilList(
        sheet_name=table.sheet_name,
        has_phone_column=table.has_phone_column,
        date_order=context.date_order,
        is_date_order_ambiguous=detected.is_ambiguous,
        rows=[
            parse_row(line_number, texts, context)
            for line_number, texts in table.texts_by_line_number.items()
        ],
    )


def _read_data_rows(
    rows: Iterable[SheetRow], header_cells: Sequence[str], column_indexes: Mapping[ImportField, int]
) -> dict[int, dict[ImportField, str]]:
    header_texts = _extract_texts(header_cells, column_indexes)
    texts_by_line_number = {}
    for line_number, cells in rows:
        texts = _extract_texts(cells, column_indexes)
        # A list laid out for printing repeats its header on each page.
        if any(texts.values()) and texts != header_texts:
            texts_by_line_number[line_number] = texts
        if len(texts_by_line_number) > MAX_ROW_COUNT:
            raise InvalidInputError(
                "too_many_rows",
                f"file has more than {MAX_ROW_COUNT} rows",
                field="file",
                details={"max_row_count": MAX_ROW_COUNT},
            )
    return texts_by_line_number


def _extract_texts(
    cells: Sequence[str], column_indexes: Mapping[ImportField, int]
) -> dict[ImportField, str]:
    return {
        field: normalize_cell(cells[index]) if index < len(cells) else ""
        for field, index in column_indexes.items()
    }
