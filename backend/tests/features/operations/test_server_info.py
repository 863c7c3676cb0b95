import pytest

from nipo.features.operations.server_info.rules import API_VERSION, MIN_CLIENT_API_VERSION
from tests.support.responses import get_error


def test_server_describes_itself_without_a_token(anonymous_client, school):
    assert anonymous_client.get("/server").json == {
        "product": "nipo",
        "api_version": API_VERSION,
        "has_sms_gateway": True,
        "country": "SN",
    }


@pytest.mark.parametrize(
    ("client_version", "expected_error"),
    [
        (MIN_CLIENT_API_VERSION - 1, (426, "app_outdated")),
        (MIN_CLIENT_API_VERSION, None),
        (API_VERSION, None),
        (API_VERSION + 1, (426, "server_outdated")),
    ],
)
def test_unsupported_client_version_returns_426(teacher_client, client_version, expected_error):
    response = teacher_client.get("/me", headers={"Nipo-API": client_version})

    assert get_error(response) == expected_error
