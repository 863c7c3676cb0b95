"""Registration numbers and approximate birth dates."""

import pytest

from tests.support.responses import get_error, list_items


@pytest.fixture
def post_pupil(admin_client, class_group):
    def post_as_admin(**fields):
        payload = {
            "class_id": str(class_group.id),
            "first_name": "Awa",
            "last_name": "Ba",
            "gender": "F",
            "birth_date": "2013-06-05",
        }
        return admin_client.post("/pupils", json=payload | fields)

    return post_as_admin


def test_create_pupil_refuses_a_taken_number_in_any_letter_case(post_pupil):
    post_pupil(registration_number="ADM/17")

    response = post_pupil(registration_number="adm/17")

    assert get_error(response) == (409, "registration_number_taken")


def test_update_pupil_refuses_a_taken_number(admin_client, post_pupil, pupil):
    post_pupil(registration_number="17")

    response = admin_client.patch(f"/pupils/{pupil.id}", json={"registration_number": "17"})

    assert get_error(response) == (409, "registration_number_taken")


def test_several_pupils_can_have_a_blank_number(post_pupil):
    post_pupil(registration_number="")

    assert post_pupil(registration_number=" ").json["registration_number"] is None


def test_search_finds_a_pupil_by_number(admin_client, post_pupil, pupil):
    post_pupil(registration_number="K24-0417")

    [item] = list_items(admin_client, "/pupils?search=k24-04")

    assert item["first_name"] == "Awa"


def test_approximate_birth_date_is_stored_as_1_july(post_pupil):
    assert post_pupil(is_birth_date_approximate=True).json["birth_date"] == "2013-07-01"


def test_new_birth_date_is_exact(admin_client, post_pupil):
    pupil_id = post_pupil(is_birth_date_approximate=True).json["id"]

    body = admin_client.patch(f"/pupils/{pupil_id}", json={"birth_date": "2013-02-09"}).json

    assert (body["birth_date"], body["is_birth_date_approximate"]) == ("2013-02-09", False)
