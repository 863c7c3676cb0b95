"""Reads the bytes of a CSV file or an .xlsx workbook as sheets of text cells."""

import csv
import zlib
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from io import BytesIO, StringIO
from zipfile import BadZipFile, ZipFile

from bs4 import UnicodeDammit
from openpyxl import load_workbook
from openpyxl.xml.constants import MAX_ROW

from nipo.errors import InvalidInputError, PayloadTooLargeError
from nipo.rules.import_tables import Sheet, SheetRow

MAX_FILE_BYTES = 2 * 1024 * 1024
MAX_UNPACKED_BYTES = 16 * 1024 * 1024
_MAX_COLUMN_COUNT = 100
_MAX_SHEET_COUNT = 10
_ZIP_SIGNATURE = b"PK\x03\x04"

# openpyxl has no exception type of its own for a malformed archive, part or cell.
_WORKBOOK_ERRORS = (
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)


def read_sheets(content: bytes) -> list[Sheet]:
    """The format is taken from content: file names and MIME types vary between phones."""
    if len(content) > MAX_FILE_BYTES:
        message = f"file has {len(content)} bytes; the limit is {MAX_FILE_BYTES}"
        raise PayloadTooLargeError("file_too_large", message, field="file")
    if content.startswith(_ZIP_SIGNATURE):
        return _read_workbook(content)
    return [Sheet(None, _read_csv_rows(content))]


def _read_csv_rows(content: bytes) -> Iterator[SheetRow]:
    text = UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"]).unicode_markup
    if text is None or "\0" in text:
        message = "file contains NUL or undecodable bytes and is not an .xlsx workbook"
        raise InvalidInputError("file_unreadable", message, field="file")

    delimiter = max(",;\t", key=text.count)
    # Without strict, an unclosed quotation mark would hide every later row.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    line_number = 0
    try:
        for line_number, cells in enumerate(reader, start=1):
            if any(cells):
                yield line_number, cells[:_MAX_COLUMN_COUNT]
    except csv.Error as error:
        raise InvalidInputError(
            "csv_malformed",
            f"file is malformed at line_number={line_number + 1}: {error}",
            field="file",
            details={"line_number": line_number + 1},
        ) from error


def _read_workbook(content: bytes) -> list[Sheet]:
    """Return the visible sheets, starting with the one that was open when the file was saved."""
    with _convert_workbook_errors(), ZipFile(BytesIO(content)) as archive:
        # ZipFile stops reading an entry at its declared file_size.
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
            message = f"file unpacks to more than {MAX_UNPACKED_BYTES} bytes"
            raise PayloadTooLargeError("workbook_too_large", message, field="file")
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
        worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        worksheets.sort(key=lambda sheet: sheet is not workbook.active)

    sheets = []
    for worksheet in worksheets[:_MAX_SHEET_COUNT]:
        # Explicit bounds, because some programs write a wrong size in the sheet's header.
        values = worksheet.iter_rows(max_row=MAX_ROW, max_col=_MAX_COLUMN_COUNT, values_only=True)
        sheets.append(Sheet(worksheet.title, _read_worksheet_rows(values)))
    return sheets


def _read_worksheet_rows(rows: Iterable[tuple[object, ...]]) -> Iterator[SheetRow]:
    with _convert_workbook_errors():
        for line_number, values in enumerate(rows, start=1):
            if any(values):
                yield line_number, ["" if value is None else str(value) for value in values]


@contextmanager
def _convert_workbook_errors() -> Iterator[None]:
    try:
        yield
    except _WORKBOOK_ERRORS as error:
        message = "file is not a readable .xlsx workbook"
        raise InvalidInputError("file_unreadable", message, field="file") from error
