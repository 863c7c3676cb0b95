import pytest

from tests.support.pupils import patch_pupil
from tests.support.responses import VALIDATION_FAILED, get_error, list_values

INVISIBLE_CHARACTERS = list("\x00\x1b\u200b\u200e\u2066\u3164\u2800\ufe0f\U000e0041")


@pytest.mark.parametrize("character", INVISIBLE_CHARACTERS, ids=ascii)
def test_invisible_character_is_removed_from_a_name(admin_client, pupil, character):
    response = patch_pupil(admin_client, pupil, first_name=f"{character} A{character}wa{character}")

    assert response.json["first_name"] == "Awa"


@pytest.mark.parametrize("character", INVISIBLE_CHARACTERS, ids=ascii)
def test_name_of_invisible_characters_returns_422(admin_client, pupil, character):
    response = patch_pupil(admin_client, pupil, first_name=f"{character} " * 2)

    assert get_error(response) == VALIDATION_FAILED
    assert response.json["fields"] == {"first_name": "string_too_short"}


@pytest.mark.parametrize("search", ["\u2066Fatou\u2069", "Fatou\ufffc"])
def test_search_ignores_invisible_characters(admin_client, pupil, search):
    assert list_values(admin_client, "/pupils", "id", search=search) == [str(pupil.id)]
