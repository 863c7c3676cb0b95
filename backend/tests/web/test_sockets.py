from contextlib import closing
from threading import Timer

import httpx
import pytest
from websocket import WebSocketBadStatusException, create_connection

from nipo.web import socket_limiter
from nipo_dev.local_settings import build_local_settings
from nipo_dev.sockets import (
    authenticate_socket,
    open_authenticated_socket,
    open_socket,
    receive_event,
)
from tests.support.accounts import get_client_token
from tests.support.application import create_migrated_app
from tests.support.network import serve_wsgi_app
from tests.support.timeouts import TIMEOUT_SECONDS, wait_until


@pytest.fixture
def single_socket_server_url(monkeypatch, tmp_path):
    monkeypatch.setattr(socket_limiter, "MAX_SOCKET_COUNT", 1)
    with serve_wsgi_app(create_migrated_app(build_local_settings(tmp_path))) as url:
        yield url


def read_until_closed(connection):
    """Raise TimeoutError if the server keeps the connection open."""
    while connection.sock.recv(1024):
        pass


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


@pytest.fixture
def expire_authentication_timers(monkeypatch):
    """A function that ends every authentication timeout. None ends before its call."""
    timers = []

    class ManualTimer(Timer):
        def start(self):
            timers.append(self)

    def run_timers():
        for timer in timers:
            timer.run()

    monkeypatch.setattr(socket_limiter, "Timer", ManualTimer)
    monkeypatch.setattr(socket_limiter, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    return run_timers


def test_authentication_timeout_closes_an_anonymous_socket(
    server_url, expire_authentication_timers
):
    with open_socket(server_url) as connection:
        expire_authentication_timers()

        read_until_closed(connection)


def test_authentication_timeout_keeps_an_authenticated_socket(
    app, server_url, admin_client, expire_authentication_timers
):
    with open_authenticated_socket(server_url, get_client_token(admin_client)) as connection:
        expire_authentication_timers()
        app.extensions["socketio"].emit("sentinel")

        assert receive_event(connection) == ["sentinel"]


def test_idle_socket_is_closed(server_url, monkeypatch):
    monkeypatch.setattr(socket_limiter, "AUTHENTICATION_TIMEOUT_SECONDS", 3600)
    monkeypatch.setattr(socket_limiter, "READ_TIMEOUT_SECONDS", 0.5)

    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"

    # open_socket would fail if the timeout preceded Engine.IO's handshake.
    connection = create_connection(url, timeout=TIMEOUT_SECONDS)

    with closing(connection.sock):
        read_until_closed(connection)


def test_socket_over_the_limit_gets_503_while_http_responds(single_socket_server_url):
    with open_socket(single_socket_server_url):
        assert get_handshake_status(single_socket_server_url) == 503
        response = httpx.get(f"{single_socket_server_url}/health", timeout=TIMEOUT_SECONDS)
        assert response.status_code == 200


def test_closed_socket_no_longer_counts_towards_the_limit(single_socket_server_url):
    assert get_handshake_status(single_socket_server_url) == 101

    wait_until(lambda: get_handshake_status(single_socket_server_url) == 101)
