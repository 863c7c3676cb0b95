"""Extraction of the texts of each field from the sheets of an imported file."""

import re
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field

from nipo.errors import InvalidInputError
from nipo.features.imports.rules.columns import ImportField, Layout
from nipo.features.imports.rules.headers import SheetTable
from nipo.features.imports.rules.values import normalize_cell
from nipo.integrations.spreadsheets import SheetRow
from nipo.rules.names import MAX_NAME_LENGTH, build_sort_key

MAX_ROW_COUNT = 5000

_SUMMARY_LABEL = re.compile(
    r"((sous|sub|grand) ?)?(total|totals|totaux)\b|effectifs?\b|nombre d|number of|arretee? l"
    r"|fait a |(filles|garcons|girls|boys) ?[:=]"
)

# A sheet's name and a line number.
RowKey = tuple[str | None, int]


@dataclass(frozen=True)
class TableRow:
    sheet_name: str | None
    line_number: int
    # The sheet's name if it has no class column and the name can be a class's, else "".
    sheet_class_name: str
    # Both have every field of the layout. texts includes the corrections.
    original_texts: Mapping[ImportField, str]
    texts: Mapping[ImportField, str]

    @property
    def key(self) -> RowKey:
        return self.sheet_name, self.line_number


@dataclass
class Table:
    rows: list[TableRow] = field(default_factory=list)
    # The first value of each column.
    samples_by_header: dict[str, str] = field(default_factory=dict)


def read_table(
    sheet_tables: Sequence[SheetTable],
    layout: Layout,
    corrections: Mapping[RowKey, Mapping[ImportField, str]],
) -> Table:
    table = Table()
    for sheet_table in sheet_tables:
        sheet_name = sheet_table.sheet.name
        has_class_column = ImportField.CLASS_NAME in sheet_table.column_indexes
        class_name = "" if has_class_column else sheet_table.class_name
        for line_number, cells in _filter_data_rows(sheet_table):
            for header, cell in zip(sheet_table.headers, cells, strict=False):
                if not table.samples_by_header.get(header):
                    table.samples_by_header[header] = normalize_cell(cell)[:MAX_NAME_LENGTH]
            texts = _extract_texts(cells, sheet_table, layout)
            if any(texts.values()):
                corrected_texts = {**texts, **corrections.get((sheet_name, line_number), {})}
                table.rows.append(
                    TableRow(sheet_name, line_number, class_name, texts, corrected_texts)
                )
            check_row_count(len(table.rows))
    return table


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise InvalidInputError(
            "too_many_rows",
            f"file has more than {MAX_ROW_COUNT} rows",
            field="file",
            details={"max_row_count": MAX_ROW_COUNT},
        )


def _filter_data_rows(sheet_table: SheetTable) -> Iterator[SheetRow]:
    """Omit totals, and the titles and header that a list repeats on each printed page."""
    headings = {_join_cells(cells) for _, cells in sheet_table.heading_rows}
    for line_number, cells in sheet_table.data_rows:
        text = _join_cells(cells)
        if text not in headings and not _SUMMARY_LABEL.match(build_sort_key(text[:20])):
            yield line_number, [*cells, *[""] * (len(sheet_table.headers) - len(cells))]


def _join_cells(cells: Sequence[str]) -> str:
    return " ".join(" ".join(cells).casefold().split())


def _extract_texts(
    cells: Sequence[str], sheet_table: SheetTable, layout: Layout
) -> dict[ImportField, str]:
    texts = dict.fromkeys(layout, "")
    for import_field, indexes in sheet_table.column_indexes.items():
        values = (normalize_cell(cells[index]) for index in indexes)
        texts[import_field] = layout[import_field].separator.join(filter(None, values))
    return texts
