import pytest

from tests.support.responses import list_values


@pytest.mark.parametrize("search", ["\u2066Fatou\u2069", "Fatou\ufffc"])
def test_search_ignores_invisible_characters(admin_client, pupil, search):
    assert list_values(admin_client, "/pupils", "id", search=search) == [str(pupil.id)]
