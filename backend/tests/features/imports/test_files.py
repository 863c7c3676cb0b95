"""The file formats, layouts and limits of a pupil import."""

from datetime import date
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from nipo.integrations.spreadsheets import MAX_FILE_BYTES
from tests.support.imports import (
    HEADER,
    build_archive,
    build_csv,
    build_workbook,
    read_archive,
    upload_file,
)
from tests.support.responses import get_error

FIELD_NAMES = HEADER.split(",")
EXPECTED_PUPILS = [
    ["Guèye", "Maïmouna", "F", "2013-06-05", "+221781112233"],
    ["M’Baye", "Chérif", "M", "2012-12-24", None],
]
PLAIN_LINES = ["Guèye,Maïmouna,F,2013-06-05,+221781112233", "M’Baye,Chérif,M,2012-12-24,"]
FRENCH_TEXT = (
    "Collège Baobab, Thiès\r\n;;;;;;\r\n"
    "N°;Prénom(s);NOM DE L’ÉLÈVE;Né(e) le;Lieu de naissance;Sexe (F/G);Nom tuteur;Tél. tuteur\r\n"
    "1;Maïmouna; Guèye ;05/06/2013;Mbour;f;Sow;78 111 22 33\r\n;;;;;;\r\n"
    "2;Chérif;M’Baye;24/12/2012;Dakar;G\r\n3;;;;;;\r\n"
)
WORKSHEET_ROWS = [
    ["Class list"],
    [],
    [None, "Surname", "Given names", "Sex", "D.O.B.", "Guardian's contact"],
    [None, "Guèye", "Maïmouna", "Female", date(2013, 6, 5), 781112233],
    [None, "M’Baye", "Chérif", "Male", "24 Dec 2012", "-"],
]
WORKBOOK = build_workbook({"6e A": WORKSHEET_ROWS})
# Its files hold WORKSHEET_ROWS, in formats that openpyxl cannot write.
FILE_DIRECTORY = Path(__file__).parent / "files"
LAST_ROW = b'<row r="1048576"><c r="Z1048576"><v>1</v></c></row>'
EQUIVALENT_FILES = {
    "control-characters": build_csv(f"\x1b\u2066{PLAIN_LINES[0]}", f"\u3164{PLAIN_LINES[1]}"),
    "plain": build_csv(*PLAIN_LINES),
    "carriage-returns": build_csv(*PLAIN_LINES).replace(b"\n", b"\r"),
    "separator-hint": b"sep=,\n" + build_csv(*PLAIN_LINES),
    "repeated-header": build_csv(PLAIN_LINES[0], HEADER, PLAIN_LINES[1]),
    "total-row": build_csv(*PLAIN_LINES, "Total : 2 élèves"),
    "quoted": build_csv('"Guèye", "Maïmouna\u200b",F,2013-06-05,781112233.0', PLAIN_LINES[1]),
    "utf-8-bom": FRENCH_TEXT.encode("utf-8-sig"),
    "windows-1252": FRENCH_TEXT.encode("windows-1252"),
    "utf-16-tabs": FRENCH_TEXT.replace(";", "\t").encode("utf-16"),
    "workbook": WORKBOOK,
    "xls": (FILE_DIRECTORY / "class_list.xls").read_bytes(),
    "ods": (FILE_DIRECTORY / "class_list.ods").read_bytes(),
    "workbook-cover-sheet": build_workbook({"Cover": [["2026"]], "Semestre 1": WORKSHEET_ROWS}),
    "workbook-active-sheet": build_workbook({"Sheet1": [FIELD_NAMES], "Sheet2": WORKSHEET_ROWS}, 1),
}


def edit_workbook(part_name, anchor, insertion):
    """Return WORKBOOK with insertion before anchor in one part."""
    parts = read_archive(WORKBOOK)
    return build_archive(parts | {part_name: parts[part_name].replace(anchor, insertion + anchor)})


def test_import_refuses_a_workbook_with_millions_of_styles(admin_client, class_group):
    content = edit_workbook("xl/styles.xml", b"</cellXfs>", b"<xf/>" * 2_500_000)

    assert get_error(upload_file(admin_client, class_group, content)) == (413, "workbook_too_large")


def test_import_refuses_a_small_workbook_with_megabytes_of_text(admin_client, class_group):
    content = build_workbook({"6e A": [FIELD_NAMES, *[["a" * 32_000]] * 300]})

    assert get_error(upload_file(admin_client, class_group, content)) == (413, "workbook_too_large")


@pytest.mark.parametrize("content", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_import_reads_the_same_pupils_from_each_format(admin_client, class_group, content):
    rows = upload_file(admin_client, class_group, content).json["rows"]

    assert [[row[name] for name in FIELD_NAMES] for row in rows] == EXPECTED_PUPILS
    assert [row["status"] for row in rows] == ["valid", "valid"]


@pytest.mark.parametrize(
    ("file_name", "expected_numbers"), [("windows-1252", [4, 6]), ("workbook", [4, 5])]
)
def test_import_numbers_rows_as_a_spreadsheet_does(
    admin_client, class_group, file_name, expected_numbers
):
    rows = upload_file(admin_client, class_group, EQUIVALENT_FILES[file_name]).json["rows"]

    assert [row["line_number"] for row in rows] == expected_numbers


def test_import_accepts_a_file_with_no_phone_column(admin_client, class_group):
    content = b"Nom,Prenom,Sexe,Date de naissance\nBa,Awa,F,2013-06-05"

    body = upload_file(admin_client, class_group, content).json

    assert (body["has_phone_column"], body["rows"][0]["status"]) == (False, "valid")


@pytest.mark.parametrize(
    ("content", "expected_columns"),
    [
        (b"Notes\nNom;Prenom;Moyenne\nBa;Awa;14", "gender,birth_date"),
        (b"", "last_name,first_name,gender,birth_date"),
    ],
)
def test_import_names_the_missing_columns(admin_client, class_group, content, expected_columns):
    response = upload_file(admin_client, class_group, content)

    assert get_error(response) == (422, "columns_missing")
    assert response.json["details"] == {"columns": expected_columns}


def test_import_names_the_line_of_an_unclosed_quotation_mark(admin_client, class_group):
    content = build_csv(PLAIN_LINES[0], '"Ba,Awa,F,2013-06-05,', PLAIN_LINES[1])

    response = upload_file(admin_client, class_group, content)

    assert get_error(response) == (422, "csv_malformed")
    assert response.json["details"] == {"line_number": 3}


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\0\0", (422, "file_unreadable"), id="xls"),
        pytest.param(
            build_archive({"content.xml": "<a/>"}), (422, "file_unreadable"), id="other-archive"
        ),
        pytest.param(WORKBOOK[:1000], (422, "file_unreadable"), id="truncated-workbook"),
        pytest.param(b"a" * (MAX_FILE_BYTES + 1), (413, "file_too_large"), id="large-file"),
        pytest.param(b"a" * (MAX_FILE_BYTES * 2), (413, "request_too_large"), id="large-request"),
        pytest.param(
            edit_workbook("xl/worksheets/sheet1.xml", b"</sheetData>", LAST_ROW),
            (413, "workbook_too_large"),
            id="27-million-cells",
        ),
        pytest.param(build_csv(*PLAIN_LINES[1:] * 5001), (422, "too_many_rows"), id="row-count"),
        pytest.param(
            build_workbook({str(number): [] for number in range(101)}),
            (422, "too_many_sheets"),
            id="sheet-count",
        ),
    ],
)
def test_import_refuses_an_unusable_file(admin_client, class_group, content, expected_error):
    response = upload_file(admin_client, class_group, content)

    assert get_error(response) == expected_error


def test_import_saves_5000_rows_of_almost_2_megabytes(admin_client, class_group):
    lines = [f"Ba {index},Awa,F,2013-06-05,,{'a' * 380}" for index in range(5000)]

    response = upload_file(admin_client, class_group, build_csv(*lines), dry_run="false")

    assert response.json["created_count"] == 5000


@settings(max_examples=60)
@given(data=st.data(), file_name=st.sampled_from(list(EQUIVALENT_FILES)), patch=st.binary())
def test_import_returns_no_server_error_for_a_corrupt_file(
    admin_client, class_group, data, file_name, patch
):
    content = EQUIVALENT_FILES[file_name]
    offset = data.draw(st.integers(0, len(content)))
    corrupt_content = content[:offset] + patch + content[offset + len(patch) :]

    error = get_error(upload_file(admin_client, class_group, corrupt_content))

    assert error is None or error[0] in (413, 422)
