import pytest

from tests.support.responses import FORBIDDEN, get_error


@pytest.mark.parametrize(
    ("path", "expected_error"),
    [("/pupils", None), ("/exports/attendance", None), ("/invites", FORBIDDEN)],
)
def test_response_forbids_caching(teacher_client, path, expected_error):
    response = teacher_client.get(path, buffered=True)

    assert (get_error(response), response.headers["Cache-Control"]) == (expected_error, "no-store")
