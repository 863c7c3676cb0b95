"""A pupil list that names its classes, and the columns that real lists have."""

from functools import partial

import pytest

from tests.support.factories import create_class
from tests.support.imports import build_workbook, list_row_values, post_import, upload_file
from tests.support.responses import get_error, list_items

HEADER = ["Nom", "Prénom", "Sexe", "Né le"]
ROWS_BY_SHEET_NAME = {
    "Résumé": [["Effectif", 2]],
    "6e A": [HEADER, ["Ba", "Awa", "F", "2013-06-05"]],
    "6e B": [HEADER[::-1], ["2013-06-05", "M", "Omar", "Sy"]],
}
WORKBOOK = build_workbook(ROWS_BY_SHEET_NAME, active_index=1)
CLASS_COLUMN_LINES = [
    "Classe;Nom;Prénom;Sexe;Né le",
    "6ÈME A;Ba;Awa;F;2013-06-05",
    "5e B;Sy;Omar;M;2012-06-05",
    "5E B;Ka;Aya;F;2012-06-05",
]


@pytest.fixture
def upload_pupils(upload_to_school):
    return partial(upload_to_school, "/pupils/import")


def map_class_names(client):
    return {item["first_name"]: item["class_name"] for item in list_items(client, "/pupils")}


def test_import_creates_only_the_missing_classes(admin_client, upload_pupils, class_group):
    body = upload_pupils(CLASS_COLUMN_LINES, dry_run="false")

    assert body["new_class_names"] == ["5e B"]
    assert map_class_names(admin_client) == {"Awa": "6e A", "Omar": "5e B", "Aya": "5e B"}


def test_import_takes_classes_from_sheet_names(admin_client, upload_pupils):
    body = upload_pupils(WORKBOOK, dry_run="false")

    assert map_class_names(admin_client) == {"Awa": "6e A", "Omar": "6e B"}
    assert body["table"]["skipped_sheet_names"] == ["Résumé"]


@pytest.mark.parametrize("sheet_name", ["Feuil1", "Liste 2026-2027", "Students Term 1"])
def test_import_does_not_name_a_class_after_a_generic_sheet(admin_client, school, sheet_name):
    content = build_workbook({sheet_name: ROWS_BY_SHEET_NAME["6e A"]})

    response = post_import(admin_client, "/pupils/import", content, school_id=school.id)

    assert get_error(response) == (422, "columns_missing")
    assert response.json["details"] == {"columns": "class_name"}


@pytest.mark.parametrize("title", ["", "Liste ", "Classe de ", "Liste des élèves - "])
def test_class_import_reads_the_sheet_of_its_class(admin_client, school, title):
    workbook = build_workbook({title + name: rows for name, rows in ROWS_BY_SHEET_NAME.items()})

    [row] = upload_file(admin_client, create_class(school, "6e B"), workbook).json["rows"]

    assert (row["first_name"], row["status"]) == ("Omar", "valid")


def test_class_import_refuses_the_sheet_of_another_class(admin_client, school):
    body = upload_file(admin_client, create_class(school, "3e C"), WORKBOOK).json

    assert list_row_values(body, "errors") == [{"class_name": "class_mismatch"}]


def test_class_import_refuses_a_row_of_another_class(admin_client, class_group):
    body = upload_file(admin_client, class_group, "\n".join(CLASS_COLUMN_LINES).encode()).json

    assert list_row_values(body, "status") == ["valid", "invalid", "invalid"]


@pytest.mark.parametrize(
    ("headers", "cells", "expected_names"),
    [
        ("Nom et prénoms", "BA SOW Awa Marie", ("BA SOW", "Awa Marie")),
        ("Nom et prénoms", "Awa N'DOYE", ("N'DOYE", "Awa")),
        ("Nom et prénoms", "Ba Awa M.", ("Ba", "Awa M.")),
        ("Prénom et nom", "AWA MARIE BA", ("BA", "AWA MARIE")),
        ("Student name", "Van Wyk, Anna", ("Van Wyk", "Anna")),
        ("Name;Surname", "Anna;Shilongo", ("Shilongo", "Anna")),
        ("Other names;Surname;First name", "Atieno;Ouma;Jane", ("Ouma", "Jane Atieno")),
        ("Nom;Post-nom;Prénom", "Ilunga;Mbuyi;Grâce", ("Ilunga Mbuyi", "Grâce")),
    ],
)
def test_import_reads_each_layout_of_names(upload_pupils, headers, cells, expected_names):
    [row] = upload_pupils([f"Classe;Sexe;Né le;{headers}", f"6e A;F;2013;{cells}"])["rows"]

    assert (row["last_name"], row["first_name"]) == expected_names


def test_import_splits_names_in_the_order_that_the_admin_picks(upload_pupils):
    lines = ["Class;Sex;DOB;Name", "7A;F;2013;Jane Atieno Ouma"]

    body = upload_pupils(lines, name_order="first_name_first")

    assert list_row_values(body, "last_name") == ["Ouma"]


@pytest.mark.parametrize(
    ("headers", "cells", "expected_phone"),
    [
        ("Tél père;Tél mère", ";781112233", "+221781112233"),
        ("Téléphone élève", "781112233", None),
    ],
)
def test_import_takes_only_a_parents_phone(upload_pupils, headers, cells, expected_phone):
    body = upload_pupils([f"Classe;Nom;Sexe;Né le;{headers}", f"6e A;BA Awa;F;2013;{cells}"])

    assert list_row_values(body, "parent_phone") == [expected_phone]


def test_preview_with_columns_offers_the_unrecognized_headers(upload_pupils):
    table = upload_pupils(["Darasa;Name;Jinsia;DOB", "7A;OUMA Jane;F;2013"], columns={})["table"]

    assert table["missing_fields"] == ["gender"]
    assert {"header": "Jinsia", "sample": "F"} in table["available_columns"]


def test_import_reads_the_selected_columns_of_a_file_with_no_header(upload_pupils):
    columns = {
        "class_name": ["(1)"],
        "full_name": ["(2)"],
        "gender": ["(3)"],
        "birth_date": ["(4)"],
    }

    body = upload_pupils(["7A;OUMA Jane;F;05/06/2013", "7A;SY Omar;M;05/06/2013"], columns=columns)

    assert list_row_values(body, "status") == ["valid", "valid"]


def test_failed_import_saves_nothing(admin_client, school):
    lines = [f"Class {number};Ba;Awa {number};F;2013" for number in range(201)]
    content = "\n".join([CLASS_COLUMN_LINES[0], *lines]).encode()

    response = post_import(
        admin_client, "/pupils/import", content, school_id=school.id, dry_run="false"
    )

    assert get_error(response) == (422, "too_many_classes")
    assert list_items(admin_client, "/classes") == []
