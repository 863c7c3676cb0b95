import pytest

from tests.support.factories import create_member
from tests.support.imports import list_row_values
from tests.support.responses import list_items


@pytest.fixture
def save_staff(upload_to_school):
    def save_as_admin(*lines, header="Nom;Téléphone"):
        return upload_to_school("/members/import", [header, *lines], dry_run="false")

    return save_as_admin


def list_teachers(client):
    members = list_items(client, "/members?role=teacher")
    return [(member["display_name"], member["phone"]) for member in members]


@pytest.mark.parametrize(
    ("header", "line"),
    [
        ("Nom;Prénom;Tél.", "Faye;Ousmane;78 111 22 33"),
        ("Nom de l’enseignant;Contact", "Ousmane Faye;781112233"),
        ("Teachers;\nTeacher's name;Mobile", "Ousmane Faye;+221781112233"),
    ],
)
def test_import_creates_a_teacher_from_each_layout(admin_client, save_staff, header, line):
    save_staff(line, header=header)

    assert list_teachers(admin_client) == [("Ousmane Faye", "+221781112233")]


def test_import_flags_an_invalid_phone(save_staff):
    assert list_row_values(save_staff("M. Faye;78 11"), "errors") == [{"phone": "phone_invalid"}]


def test_import_gives_a_phone_to_the_teacher_of_that_name(admin_client, save_staff):
    save_staff("M. Ousmane Kébé;")

    save_staff("KEBE Ousmane;781112233")

    assert list_teachers(admin_client) == [("M. Ousmane Kébé", "+221781112233")]


def test_import_distinguishes_teachers_by_their_title(save_staff):
    assert save_staff("M. Faye;", "Mme Faye;")["created_count"] == 2


def test_second_import_of_namesakes_changes_nothing(save_staff):
    lines = ["Awa Ba;781112233", "Awa Ba;765554433"]
    first_body = save_staff(*lines)

    body = save_staff(*lines)

    assert (first_body["created_count"], list_row_values(body, "status")) == (2, ["duplicate"] * 2)


@pytest.mark.parametrize("fields", [{"phone": "+221765554433"}, {"active": False}])
def test_import_leaves_a_joined_or_revoked_teacher_unchanged(school, save_staff, fields):
    create_member(school, "teacher", display_name="Awa Ba", **fields)

    assert list_row_values(save_staff("Awa Ba;781112233"), "status") == ["duplicate"]


def test_import_refuses_a_phone_that_could_be_either_of_two_teachers(save_staff):
    save_staff("M. Faye;", "Mme Faye;")

    body = save_staff("Faye;781112233")

    assert list_row_values(body, "errors") == [{"full_name": "teacher_ambiguous"}]


def test_import_keeps_the_row_with_a_phone_of_a_teacher_listed_twice(admin_client, save_staff):
    save_staff("Awa Ba;", "Awa Ba;781112233")

    assert list_teachers(admin_client) == [("Awa Ba", "+221781112233")]
