"""The language and the cell formats of an exported CSV file."""

import csv
import re
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from io import StringIO

from nipo.rules.enums import AttendanceStatus, Language

# Without it, Excel reads UTF-8 as the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"

# A spreadsheet that expects another separator starts a new cell inside a quoted value.
_FORMULA_START = re.compile(r'(^|[,;\t\r\n])(?=[\s"]*[-=+@\uff0d\uff1d\uff0b\uff20])')
_MONTH = r"(?:jan|f[eé][bv]|ma[riy]|a[pv]r|ju[inl]|ao[uû]|aug|sep|oct|nov|d[eé]c)[a-z]*"
_CONVERTIBLE_VALUE = re.compile(
    rf"""
    [\d\W]*\d\W*(?:e[-+]?\d+|\s[ap]m?)?    # 007, 6-1, 3E2, and "1 A", which is a time
    | (?=.*\d)[\d\W]*{_MONTH}[\d\W]*       # 8 Mars
    | true | false | vrai | faux | \#.*
    """,
    re.IGNORECASE | re.VERBOSE,
)


@dataclass(frozen=True)
class CsvFile:
    name: str
    chunks: Iterator[str]


@dataclass(frozen=True)
class CsvLocale:
    delimiter: str
    decimal_separator: str
    date_format: str
    file_name_prefix: str
    pupil_headers: Sequence[str]
    record_headers: Sequence[str]
    total_headers: Sequence[str]
    registration_number_header: str
    status_labels: Mapping[AttendanceStatus, str]
    boolean_labels: Mapping[bool | None, str]

    def format_rate(self, rate: Decimal | None) -> str:
        return "" if rate is None else str(rate).replace(".", self.decimal_separator)

    def format_rows(self, rows: Iterable[Sequence[object]]) -> str:
        output = StringIO()
        csv.writer(output, delimiter=self.delimiter).writerows(rows)
        return output.getvalue()

    def format_cells(self, cells: Sequence[object]) -> str:
        """Return a part of a row, with the delimiter that follows it."""
        return self.format_rows([cells]).removesuffix(csv.excel.lineterminator) + self.delimiter

    def format_last_cell(self, cell: str) -> str:
        # The writer would quote an empty cell that is alone in its row.
        return self.format_rows([[cell] if cell else []])


CSV_LOCALES = {
    Language.ENGLISH: CsvLocale(
        delimiter=",",
        decimal_separator=".",
        # British and American Excel disagree on every other numeric order.
        date_format="%Y-%m-%d",
        file_name_prefix="attendance",
        pupil_headers=("School", "Class", "Last name", "First name", "Gender"),
        record_headers=("Date", "Start", "End", "Subject", "Status", "Excused"),
        total_headers=(
            "Lessons",
            "Absences",
            "Excused absences",
            "Late arrivals",
            "Attendance (%)",
        ),
        registration_number_header="Pupil number",
        status_labels={
            AttendanceStatus.PRESENT: "Present",
            AttendanceStatus.ABSENT: "Absent",
            AttendanceStatus.LATE: "Late",
        },
        boolean_labels={True: "Yes", False: "No"},
    ),
    Language.FRENCH: CsvLocale(
        delimiter=";",
        decimal_separator=",",
        date_format="%d/%m/%Y",
        file_name_prefix="presences",
        pupil_headers=("École", "Classe", "Nom", "Prénom", "Sexe"),
        record_headers=("Date", "Début", "Fin", "Matière", "Statut", "Justifiée"),
        total_headers=("Cours", "Absences", "Absences justifiées", "Retards", "Présence (%)"),
        registration_number_header="Matricule",
        # Nouns have one form for both genders, so one filter value selects a status.
        status_labels={
            AttendanceStatus.PRESENT: "Présence",
            AttendanceStatus.ABSENT: "Absence",
            AttendanceStatus.LATE: "Retard",
        },
        boolean_labels={True: "Oui", False: "Non"},
    ),
}


def escape_text_cell(text: str) -> str:
    """Put an apostrophe before what a spreadsheet would evaluate or convert to another type."""
    escaped_text = _FORMULA_START.sub(r"\1'", text)
    if escaped_text == text and _CONVERTIBLE_VALUE.fullmatch(text):
        return f"'{text}"
    return escaped_text
