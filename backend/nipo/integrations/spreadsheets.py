"""Reads the bytes of a CSV file or a workbook as sheets of text cells."""

import csv
import json
import subprocess
import sys
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from io import StringIO

from bs4 import UnicodeDammit

from nipo.errors import InvalidInputError, PayloadTooLargeError
from nipo.integrations import workbook_reader
from nipo.integrations.workbook_reader import MAX_COLUMN_COUNT, MAX_SHEET_COUNT

MAX_FILE_BYTES = 2 * 1024 * 1024


# A ZIP archive (.xlsx, .ods) and a compound file (.xls).
_WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")


# A row's 1-based line number and its cells.
SheetRow = tuple[int, Sequence[str]]


@dataclass(frozen=True)
class Sheet:
    """name is None for a text file. rows omits empty rows."""

    name: str | None
    rows: Iterator[SheetRow]
    # The sheet was open when its workbook was saved.
    is_active: bool = False


def read_sheets(content: bytes) -> list[Sheet]:
    """The format is taken from content: file names and MIME types vary between phones."""
    if len(content) > MAX_FILE_BYTES:
        message = f"file has {len(content)} bytes; the limit is {MAX_FILE_BYTES}"
        raise PayloadTooLargeError("file_too_large", message, field="file")
    if content.startswith(_WORKBOOK_SIGNATURES):
        return _read_workbook(content)
    return [Sheet(None, _read_csv_rows(content))]


def _read_csv_rows(content: bytes) -> Iterator[SheetRow]:
    text = UnicodeDammit(content, user_encodings=["utf-8", "windows-1252"]).unicode_markup
    if text is None or "\0" in text:
        message = "file contains NUL or undecodable bytes and is not a workbook"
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
                yield line_number, cells[:MAX_COLUMN_COUNT]
    except csv.Error as error:
        raise InvalidInputError(
            "csv_malformed",
            f"file is malformed at line_number={line_number + 1}: {error}",
            field="file",
            details={"line_number": line_number + 1},
        ) from error


def _read_workbook(content: bytes) -> list[Sheet]:
    """Return the visible sheets, of which there is at least one."""
    command = [sys.executable, "-m", workbook_reader.__name__]
    process = subprocess.run(command, input=content, capture_output=True, check=False)
    # The reader is ended by a signal when it exceeds its memory or time limit.
    if process.returncode < 0:
        message = f"file exceeds the workbook reader's limits (signal={-process.returncode})"
        raise PayloadTooLargeError("workbook_too_large", message, field="file")
    if process.returncode == workbook_reader.TOO_MANY_SHEETS_EXIT_CODE:
        raise InvalidInputError(
            "too_many_sheets",
            f"file has more than {MAX_SHEET_COUNT} sheets",
            field="file",
            details={"max_sheet_count": MAX_SHEET_COUNT},
        )
    sheets = json.loads(process.stdout) if process.returncode == 0 else []
    if not sheets:
        raise InvalidInputError("file_unreadable", "file is not a readable workbook", field="file")
    return [Sheet(name, iter(rows), is_active) for name, rows, is_active in sheets]
