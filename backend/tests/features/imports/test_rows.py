"""The validation and saving of the rows of a pupil import."""

import pytest

from tests.support.dates import TODAY
from tests.support.factories import (
    create_class,
    create_client,
    create_member,
    create_pupil,
    create_roll,
    create_school,
)
from tests.support.imports import build_csv, list_row_values, upload_file
from tests.support.pupils import list_first_names
from tests.support.responses import FORBIDDEN, get_error, list_items

VALID_LINE = "Ba,Awa,F,2013-06-05,"


@pytest.fixture
def upload_lines(admin_client, class_group):
    def upload_as_admin(*lines, **fields):
        return upload_file(admin_client, class_group, build_csv(*lines), **fields).json

    return upload_as_admin


def test_import_saves_only_the_valid_rows(admin_client, upload_lines):
    body = upload_lines(VALID_LINE, "Kane,Adama,X,2013-06-05,", dry_run="false")

    assert (body["created_count"], list_first_names(admin_client)) == (1, ["Awa"])


def test_dry_run_saves_nothing(admin_client, upload_lines):
    body = upload_lines(VALID_LINE)

    assert (body["created_count"], list_first_names(admin_client)) == (0, [])


def test_import_enrolls_from_today_after_the_first_roll(admin_client, upload_lines, pupil, slot):
    create_roll(slot, TODAY)

    upload_lines(VALID_LINE, dry_run="false")

    [item] = list_items(admin_client, "/pupils?search=awa")
    assert item["enrollment_start_date"] == "2027-02-25"


def test_dry_run_returns_403_for_a_teacher(teacher_client, class_group, slot):
    assert get_error(upload_file(teacher_client, class_group, build_csv(VALID_LINE))) == FORBIDDEN


@pytest.mark.parametrize(
    ("line", "expected_errors"),
    [
        (",Awa,F,2013-06-05,", {"last_name": "value_missing"}),
        (f"Ba,{'a' * 61},F,2013-06-05,", {"first_name": "name_too_long"}),
        ("#REF!,12,F,2013-06-05,", {"last_name": "name_invalid", "first_name": "name_invalid"}),
        ("Ba,Awa,X,2013-06-05,", {"gender": "gender_invalid"}),
        ("Ba,Awa,G,2013-06-05,", {"gender": "gender_ambiguous"}),
        ("Ba,Awa,F,2013-02-29,", {"birth_date": "date_invalid"}),
        ("Ba,Awa,F,1990-06-05,", {"birth_date": "age_out_of_range"}),
        ("Ba,Awa,F,2013-06-05,77 12", {"parent_phone": "phone_invalid"}),
        ("Ba,Awa,F,2013-06-05,2.21781E+11", {"parent_phone": "phone_invalid"}),
        ("Ba,Awa,F,2013-06-05,7.811122E+08", {"parent_phone": "phone_invalid"}),
        ("Ba,Awa,F,2013-06-05,77 123 Papa", {"parent_phone": "phone_invalid"}),
    ],
)
def test_import_flags_an_invalid_row(upload_lines, line, expected_errors):
    [row] = upload_lines(line)["rows"]

    assert (row["status"], row["errors"]) == ("invalid", expected_errors)


def test_import_returns_the_text_of_each_invalid_field(upload_lines):
    [row] = upload_lines("Ba,Awa,X,2013-06-05,77 12")["rows"]

    assert row["invalid_values"] == {"gender": "X", "parent_phone": "77 12"}


@pytest.mark.parametrize(
    ("words", "expected_genders"),
    [
        (["Fille", "GARÇON", "féminin", "Masc."], ["F", "M", "F", "M"]),
        (["girl", "Boy", "FEMALE", "male"], ["F", "M", "F", "M"]),
        (["G", "F"], ["M", "F"]),
        (["G", "B"], ["F", "M"]),
        (["G", "Fille"], ["M", "F"]),
        (["G", "Boy", "F"], [None, "M", "F"]),
        (["G", "M"], [None, "M"]),
        (["G", "F", "B"], [None, "F", "M"]),
    ],
)
def test_import_reads_gender_words(upload_lines, words, expected_genders):
    body = upload_lines(*(f"Ba,Awa,{word},2013-06-05," for word in words))

    assert list_row_values(body, "gender") == expected_genders


def test_import_applies_a_proven_date_order_to_every_row(upload_lines):
    body = upload_lines("Ba,Awa,F,06/05/2013,", "Sy,Omar,M,12/24/2012,")

    assert list_row_values(body, "birth_date") == ["2013-06-05", "2012-12-24"]


def test_import_lets_the_admin_switch_an_ambiguous_date_order(upload_lines):
    body = upload_lines("Ba,Awa,F,06/05/2013,", date_order="month_first")

    assert (body["is_date_order_ambiguous"], body["rows"][0]["birth_date"]) == (True, "2013-06-05")


def test_import_restores_a_phones_leading_zero(app):
    school = create_school(country="CI")
    client = create_client(create_member(school, "admin").user_id)

    response = upload_file(client, create_class(school), build_csv(f"{VALID_LINE}505112233"))

    assert list_row_values(response.json, "parent_phone") == ["+2250505112233"]


def test_import_flags_a_repeated_row_regardless_of_its_case_and_accents(upload_lines):
    body = upload_lines("N'Dèye,Awa,F,2013-06-05,", "NDEYE,awa,F,05/06/2013,")

    assert list_row_values(body, "status") == ["valid", "duplicate"]


def test_import_accepts_the_same_name_with_another_birth_date(upload_lines):
    body = upload_lines(VALID_LINE, "Ba,Awa,F,2012-01-01,")

    assert list_row_values(body, "status") == ["valid", "valid"]


def test_import_flags_a_pupil_of_another_class_as_a_duplicate(upload_lines, school):
    create_pupil(create_class(school, "6e B"), "Fatou", "Diallo")

    assert list_row_values(upload_lines("Diallo,Fatou,F,2014-04-03,"), "status") == ["duplicate"]


def test_second_import_of_a_file_creates_no_pupil(admin_client, upload_lines):
    upload_lines(VALID_LINE, dry_run="false")

    body = upload_lines(VALID_LINE, dry_run="false")

    assert (body["created_count"], list_first_names(admin_client)) == (0, ["Awa"])


def test_import_reads_g_as_the_admin_answers(upload_lines):
    body = upload_lines("Ba,Awa,G,2013-06-05,", letter_g_gender="F")

    assert list_row_values(body, "gender") == ["F"]


@pytest.mark.parametrize(
    ("text", "expected_phone"),
    [
        ("78 111 22 33 (père)", "+221781112233"),
        ("Mère : 78 111 22 33", "+221781112233"),
        ("(+221) 78 111 22 33", "+221781112233"),
        ("78 111 22 33 / 76 555 44 33", "+221781112233"),
        ("78 111 22 33 - 76 555 44 33", "+221781112233"),
        ('"781,112,233"', "+221781112233"),
        ("78 11 ou 76 555 44 33", "+221765554433"),
        ("78 111 22 33 4", None),
    ],
)
def test_import_takes_the_first_valid_phone_of_a_cell(upload_lines, text, expected_phone):
    assert list_row_values(upload_lines(VALID_LINE + text), "parent_phone") == [expected_phone]


def test_import_saves_a_year_alone_as_an_approximate_date(admin_client, upload_lines):
    upload_lines("Ba,Awa,F,vers 2012,", dry_run="false")

    [item] = list_items(admin_client, "/pupils")
    assert (item["birth_date"], item["is_birth_date_approximate"]) == ("2012-07-01", True)


def test_correction_replaces_the_texts_of_its_row(upload_lines):
    corrections = [{"line_number": 2, "values": {"gender": "F", "parent_phone": ""}}]

    body = upload_lines(
        "Ba,Awa,X,2013-06-05,77 12", "Sy,Aya,X,2013-06-05,", corrections=corrections
    )

    assert list_row_values(body, "status") == ["valid", "invalid"]


def test_corrected_gender_does_not_decide_what_g_means(upload_lines):
    corrections = [{"line_number": 2, "values": {"gender": "F"}}]

    body = upload_lines("Ba,Awa,G,2013-06-05,", "Sy,Aya,G,2013-06-05,", corrections=corrections)

    assert list_row_values(body, "gender") == ["F", None]
