"""Detection of the header row of each sheet."""

import re
from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from itertools import chain, islice

from nipo.features.imports.rules.class_names import extract_sheet_class_name
from nipo.features.imports.rules.columns import (
    ColumnIndexes,
    ImportField,
    Layout,
    find_column_indexes,
    list_missing_fields,
)
from nipo.features.imports.rules.values import normalize_cell
from nipo.integrations.spreadsheets import Sheet, SheetRow
from nipo.rules.names import MAX_NAME_LENGTH

_MAX_TITLE_ROW_COUNT = 30
_DATE_OR_PHONE = re.compile(r"[\d\W]{8,}")


@dataclass(frozen=True)
class SheetTable:
    sheet: Sheet
    headers: list[str]
    column_indexes: ColumnIndexes
    missing_fields: list[ImportField]
    # The titles and the header.
    heading_rows: Sequence[SheetRow]
    data_rows: Iterable[SheetRow]

    @property
    def class_name(self) -> str:
        """The class that the sheet's name shows, or an empty string."""
        return extract_sheet_class_name(normalize_cell(self.sheet.name or ""))


def find_sheet_table(
    sheet: Sheet, layout: Layout, selected_headers: Mapping[ImportField, Sequence[str]]
) -> SheetTable:
    """The header is the first row that names every required field, else the nearest to it."""
    top_rows = list(islice(sheet.rows, _MAX_TITLE_ROW_COUNT + 1))

    def build_table(header_cells: Sequence[str], heading_row_count: int) -> SheetTable:
        headers = _label_columns(header_cells)
        column_indexes = find_column_indexes(layout, headers, selected_headers)
        return SheetTable(
            sheet=sheet,
            headers=headers,
            column_indexes=column_indexes,
            missing_fields=list_missing_fields(layout, column_indexes),
            heading_rows=top_rows[:heading_row_count],
            data_rows=chain(top_rows[heading_row_count:], sheet.rows),
        )

    best_table, best_score = build_table([], 0), (0, 0)
    max_cell_count = max((_count_filled_cells(cells) for _, cells in top_rows), default=0)
    for index, (_, cells) in enumerate(top_rows):
        table = build_table(cells, index + 1)
        if not table.column_indexes and any(map(_DATE_OR_PHONE.fullmatch, cells)):
            table = build_table([""] * len(cells), index)
        cell_count = _count_filled_cells(cells)
        # A title such as "Teachers" would be a complete header of a staff list.
        if cell_count == 1 < max_cell_count:
            continue
        if not table.missing_fields:
            return table
        if (score := (len(table.column_indexes), cell_count)) > best_score:
            best_table, best_score = table, score
    return best_table


def _count_filled_cells(cells: Sequence[str]) -> int:
    return sum(bool(cell.strip()) for cell in cells)


def _label_columns(cells: Sequence[str]) -> list[str]:
    """Return a distinct label for each column. An empty or repeated header gets its number."""
    texts = [normalize_cell(cell)[:MAX_NAME_LENGTH] for cell in cells]
    counts = Counter(map(str.casefold, texts))
    return [
        text if text and counts[text.casefold()] == 1 else f"{text} ({number})".lstrip()
        for number, text in enumerate(texts, start=1)
    ]
