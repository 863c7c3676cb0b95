import pytest

from nipo_dev.routes import create_dev_routes


@pytest.mark.parametrize(
    ("client_address", "host", "expected_status"),
    [
        ("127.0.0.1", "localhost", 200),
        ("192.0.2.7", "localhost", 403),
        ("127.0.0.1", "example.org", 400),
    ],
)
def test_messages_are_served_only_on_loopback(app, notifier, client_address, host, expected_status):
    client = create_dev_routes(app, [], notifier).test_client()

    response = client.get(
        "/messages", headers={"Host": host}, environ_base={"REMOTE_ADDR": client_address}
    )

    assert response.status_code == expected_status
