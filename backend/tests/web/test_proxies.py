import pytest
from flask import request


@pytest.mark.parametrize(
    ("peer_address", "forwarded_for", "expected_address"),
    [
        pytest.param("127.0.0.1", "203.0.113.7", "203.0.113.7", id="proxy"),
        pytest.param("127.0.0.1", "192.0.2.1, 203.0.113.7", "203.0.113.7", id="forged_entry"),
        pytest.param("203.0.113.7", "192.0.2.1", "203.0.113.7", id="untrusted_peer"),
        pytest.param("2001:db8::7", "192.0.2.1", "2001:db8::7", id="untrusted_ipv6_peer"),
        pytest.param("::ffff:127.0.0.1", "203.0.113.7", "203.0.113.7", id="dual_stack_listener"),
        pytest.param("", "203.0.113.7", "203.0.113.7", id="unix_socket"),
        pytest.param("127.0.0.1", "", "127.0.0.1", id="no_proxy"),
    ],
)
def test_request_has_the_client_address(app, peer_address, forwarded_for, expected_address):
    with app.test_client() as client:
        client.get(
            "/health",
            headers={"X-Forwarded-For": forwarded_for},
            environ_overrides={"REMOTE_ADDR": peer_address},
        )

        assert request.remote_addr == expected_address
