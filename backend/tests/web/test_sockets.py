import httpx
import pytest
from websocket import WebSocketBadStatusException

from nipo.web import socket_limiter
from nipo_dev.local_settings import build_local_settings
from nipo_dev.sockets import authenticate_socket, open_socket, receive_event
from tests.support.accounts import get_client_token
from tests.support.application import create_migrated_app
from tests.support.network import serve_wsgi_app
from tests.support.timeouts import wait_until


@pytest.fixture
def single_socket_server_url(monkeypatch, tmp_path):
    monkeypatch.setattr(socket_limiter, "MAX_SOCKET_COUNT", 1)
    with serve_wsgi_app(create_migrated_app(build_local_settings(tmp_path))) as url:
        yield url


def is_closed_by_server(connection):
    return connection.sock.recv(1) == b""


def get_handshake_status(server_url):
    try:
        with open_socket(server_url) as connection:
            return connection.status
    except WebSocketBadStatusException as error:
        return error.status_code


@pytest.mark.parametrize("origin", ["http://localhost:8081", "https://nipo.example.org"])
def test_socket_accepts_a_session_token_from_any_origin(server_url, admin_client, origin):
    with open_socket(server_url, origin=origin) as connection:
        assert authenticate_socket(connection, {"token": get_client_token(admin_client)})


@pytest.mark.parametrize(
    "auth", [{}, {"token": None}, {"token": ""}, {"token": "a.b.c"}, {"token": "\ud800"}, ["token"]]
)
def test_socket_refuses_a_malformed_token(server_url, auth):
    with open_socket(server_url) as connection:
        assert not authenticate_socket(connection, auth)


def test_socket_refuses_the_token_of_an_ended_session(server_url, admin_client):
    admin_client.delete("/auth/session")

    with open_socket(server_url) as connection:
        assert not authenticate_socket(connection, {"token": get_client_token(admin_client)})


def test_long_polling_returns_400(anonymous_client):
    assert anonymous_client.get("/socket.io/?EIO=4&transport=polling").status_code == 400


def test_authentication_timeout_closes_only_an_anonymous_socket(
    app, server_url, admin_client, monkeypatch
):
    monkeypatch.setattr(socket_limiter, "AUTHENTICATION_TIMEOUT_SECONDS", 2)

    with open_socket(server_url) as connection, open_socket(server_url) as anonymous_connection:
        authenticate_socket(connection, {"token": get_client_token(admin_client)})

        assert is_closed_by_server(anonymous_connection)
        app.extensions["socketio"].emit("sentinel")
        assert receive_event(connection) == ["sentinel"]


def test_idle_socket_is_closed(server_url, monkeypatch):
    monkeypatch.setattr(socket_limiter, "AUTHENTICATION_TIMEOUT_SECONDS", 3600)
    monkeypatch.setattr(socket_limiter, "READ_TIMEOUT_SECONDS", 0.5)

    with open_socket(server_url) as connection:
        assert is_closed_by_server(connection)


def test_socket_over_the_limit_gets_503_while_http_responds(single_socket_server_url):
    with open_socket(single_socket_server_url):
        assert get_handshake_status(single_socket_server_url) == 503
        assert httpx.get(f"{single_socket_server_url}/health").status_code == 200


def test_closed_socket_no_longer_counts_towards_the_limit(single_socket_server_url):
    assert get_handshake_status(single_socket_server_url) == 101

    wait_until(lambda: get_handshake_status(single_socket_server_url) == 101)
