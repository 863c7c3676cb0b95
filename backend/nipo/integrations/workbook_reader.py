"""A child process that converts the workbook on its standard input to JSON.

A few kilobytes can describe a sheet of gigabytes, which calamine allocates at once. A process is
the only unit whose memory and time can be limited.
"""

import json
import os
import re
import resource
import signal
import sys
from collections.abc import Sequence
from io import BytesIO
from zipfile import Path, is_zipfile

from python_calamine import CalamineSheet, CellError, SheetTypeEnum, SheetVisibleEnum, load_workbook

MAX_MEMORY_BYTES = 150 * 1024 * 1024
MAX_CPU_SECONDS = 1.5
MAX_COLUMN_COUNT = 100
MAX_SHEET_COUNT = 100
TOO_MANY_SHEETS_EXIT_CODE = 3
# Cells can repeat one long shared string, and the server parses the output without a limit.
MAX_OUTPUT_BYTES = 8 * 1024 * 1024


def read_rows(sheet: CalamineSheet) -> list[tuple[int, list[str]]]:
    """Return the line number and the texts of each row that is not empty."""
    rows: Sequence[Sequence[object]] = sheet.to_python(skip_empty_area=False, preserve_errors=True)
    return [
        (line_number, list(map(format_cell, cells[:MAX_COLUMN_COUNT])))
        for line_number, cells in enumerate(rows, start=1)
        if any(cells)
    ]


def format_cell(value: object) -> str:
    if isinstance(value, float):
        return str(value).removesuffix(".0")
    return value.value if isinstance(value, CellError) else str(value)


def find_active_sheet_index(file: BytesIO) -> int:
    """Return the index of the sheet that was open when an .xlsx file was saved, else 0."""
    if is_zipfile(file) and (part := Path(file, "xl/workbook.xml")).exists():
        match = re.search(rb'activeTab="(\d+)"', part.read_bytes())
        return int(match[1]) if match else 0
    return 0


def main() -> None:
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    signal.setitimer(signal.ITIMER_PROF, MAX_CPU_SECONDS)
    # A failed allocation aborts the process, and its core dump would hold the pupil list.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    file = BytesIO(sys.stdin.buffer.read())
    workbook = load_workbook(file)
    active_index = find_active_sheet_index(file)
    indexes = [
        index
        for index, sheet in enumerate(workbook.sheets_metadata)
        if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
    ]
    if len(indexes) > MAX_SHEET_COUNT:
        sys.exit(TOO_MANY_SHEETS_EXIT_CODE)
    sheets = []
    for index in indexes:
        sheet = workbook.get_sheet_by_index(index, load_merged_cells=False)
        sheets.append((sheet.name, read_rows(sheet), index == active_index))
    output = json.dumps(sheets)
    if len(output) > MAX_OUTPUT_BYTES:
        raise MemoryError(f"the output has {len(output)} bytes; the limit is {MAX_OUTPUT_BYTES}")
    print(output)


if __name__ == "__main__":
    try:
        main()
    except MemoryError:
        # As calamine does when an allocation fails.
        os.abort()
