from tests.support.pupils import patch_pupil, post_pupil
from tests.support.responses import get_error, list_items


def test_create_pupil_refuses_a_taken_number_in_any_letter_case(admin_client, class_group):
    post_pupil(admin_client, class_group, registration_number="ADM/17")

    response = post_pupil(admin_client, class_group, registration_number="adm/17")

    assert get_error(response) == (409, "registration_number_taken")


def test_update_pupil_refuses_a_taken_number(admin_client, class_group, pupil):
    post_pupil(admin_client, class_group, registration_number="17")

    response = patch_pupil(admin_client, pupil, registration_number="17")

    assert get_error(response) == (409, "registration_number_taken")


def test_several_pupils_can_have_a_blank_number(admin_client, class_group):
    post_pupil(admin_client, class_group, registration_number="")

    response = post_pupil(admin_client, class_group, registration_number=" ")

    assert response.json["registration_number"] is None


def test_search_finds_a_pupil_by_number(admin_client, class_group, pupil):
    post_pupil(admin_client, class_group, registration_number="K24-0417")

    [item] = list_items(admin_client, "/pupils?search=k24-04")

    assert item["first_name"] == "Awa"
