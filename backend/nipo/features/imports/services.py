"""The steps that the imports share. A file is read before the write lock is taken."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from nipo.access.caller import Caller
from nipo.errors import InvalidInputError
from nipo.features.imports.queries import fetch_classes_by_key
from nipo.features.imports.rules.class_names import extract_level
from nipo.features.imports.rules.columns import ImportField, Layout
from nipo.features.imports.rules.headers import SheetTable, find_sheet_table
from nipo.features.imports.rules.tables import TableRow, read_table
from nipo.features.imports.schemas import ImportColumnResponse, ImportCreate, ImportTableResponse
from nipo.features.pupils.classes.schemas import ClassGroupCreate
from nipo.features.pupils.classes.services import create_class
from nipo.integrations.spreadsheets import read_sheets
from nipo.models import ClassGroup, School

MAX_NEW_CLASS_COUNT = 200


@dataclass(frozen=True)
class ImportedFile:
    table: ImportTableResponse
    rows: list[TableRow]
    # filter_sheets left out a sheet that has every required column.
    has_excluded_sheet: bool = False


def read_file(
    payload: ImportCreate,
    layout: Layout,
    filter_sheets: Callable[[Sequence[SheetTable]], list[SheetTable]] = list,
) -> ImportedFile:
    """filter_sheets chooses among the sheets that have every required column."""
    sheets = read_sheets(payload.file.read())
    candidates = [find_sheet_table(sheet, layout, payload.columns or {}) for sheet in sheets]
    if complete_tables := [table for table in candidates if not table.missing_fields]:
        sheet_tables = filter_sheets(complete_tables)
    else:
        sheet_tables = [
            max(candidates, key=lambda table: (len(table.column_indexes), len(table.headers)))
        ]
    missing_fields = sheet_tables[0].missing_fields
    _check_missing_fields(payload, missing_fields)

    corrections = {
        (correction.sheet_name, correction.line_number): correction.values
        for correction in payload.corrections or []
    }
    table = read_table(sheet_tables, layout, corrections)
    sheet_names = [item.sheet.name for item in sheet_tables if item.sheet.name]
    response = ImportTableResponse(
        available_columns=[
            ImportColumnResponse(header=header, sample=sample)
            for header, sample in table.samples_by_header.items()
        ],
        columns={
            field: [sheet_table.headers[index] for index in indexes]
            for sheet_table in reversed(sheet_tables)
            for field, indexes in sheet_table.column_indexes.items()
        },
        missing_fields=missing_fields,
        sheet_names=sheet_names,
        skipped_sheet_names=[
            name
            for candidate in candidates
            if candidate.headers and (name := candidate.sheet.name) and name not in sheet_names
        ],
    )
    rows = [] if missing_fields else table.rows
    return ImportedFile(response, rows, len(sheet_tables) < len(complete_tables))


def report_missing_class(payload: ImportCreate, file: ImportedFile) -> ImportedFile:
    """Treat a file in which no column or sheet names a class as one that lacks that column."""
    file.table.missing_fields = [ImportField.CLASS_NAME]
    _check_missing_fields(payload, file.table.missing_fields)
    return ImportedFile(file.table, [])


def _check_missing_fields(payload: ImportCreate, missing_fields: Sequence[ImportField]) -> None:
    """Raise unless the request is a preview in which the client can select other columns."""
    if missing_fields and (payload.columns is None or not payload.dry_run):
        columns = ",".join(missing_fields)
        message = f"file has no header row with the columns {columns}"
        raise InvalidInputError(
            "columns_missing", message, field="file", details={"columns": columns}
        )


def create_classes(
    caller: Caller, school: School, names: Sequence[str], year: int | None
) -> list[ClassGroup]:
    """year defaults to that of the school's other classes, else to that of its term."""
    if len(names) > MAX_NEW_CLASS_COUNT:
        raise InvalidInputError(
            "too_many_classes",
            f"file names {len(names)} new classes; the limit is {MAX_NEW_CLASS_COUNT}",
            field="file",
            details={"max_class_count": MAX_NEW_CLASS_COUNT},
        )
    years = [class_group.year for class_group in fetch_classes_by_key(school.id).values()]
    year = year or max(years, default=school.term_start.year)
    return [
        create_class(
            caller,
            ClassGroupCreate(school_id=school.id, name=name, level=extract_level(name), year=year),
        )
        for name in names
    ]
