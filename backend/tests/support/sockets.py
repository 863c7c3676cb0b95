"""A minimal Socket.IO client."""

import json
from contextlib import contextmanager

import websocket

from tests.support.timeouts import TIMEOUT_SECONDS

PING_PACKET = "2"
PONG_PACKET = "3"
CONNECT_PREFIX = "40"
EVENT_PREFIX = "42"


@contextmanager
def open_socket(server_url, **options):
    """Yield a WebSocket that has received Engine.IO's handshake."""
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    connection = websocket.create_connection(url, timeout=TIMEOUT_SECONDS, **options)
    try:
        connection.recv()
        yield connection
    finally:
        connection.shutdown()


def authenticate_socket(connection, auth):
    """Send Socket.IO's CONNECT packet, and return whether the server accepts it."""
    connection.send(CONNECT_PREFIX + json.dumps(auth))
    return connection.recv().startswith(CONNECT_PREFIX)


@contextmanager
def open_authenticated_socket(server_url, token):
    with open_socket(server_url) as connection:
        assert authenticate_socket(connection, {"token": token})
        yield connection


def request_socket_id(connection, token):
    """Authenticate the connection, and return the id that the server assigns to it."""
    connection.send(CONNECT_PREFIX + json.dumps({"token": token}))
    return json.loads(connection.recv().removeprefix(CONNECT_PREFIX))["sid"]


def receive_event(connection):
    while (packet := connection.recv()) == PING_PACKET:
        connection.send(PONG_PACKET)
    return json.loads(packet.removeprefix(EVENT_PREFIX))
