"""A minimal Socket.IO client, for tests and benchmarks."""

import json
from collections.abc import Iterator
from contextlib import contextmanager

from websocket import WebSocket, create_connection

# Above the server's ping interval.
TIMEOUT_SECONDS = 60

PING_PACKET = "2"
PONG_PACKET = "3"
CONNECT_PREFIX = "40"
EVENT_PREFIX = "42"


@contextmanager
def open_socket(server_url: str, origin: str | None = None) -> Iterator[WebSocket]:
    """Yield a WebSocket that has received Engine.IO's handshake."""
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    connection = create_connection(url, timeout=TIMEOUT_SECONDS, origin=origin)
    try:
        connection.recv()
        yield connection
    finally:
        connection.shutdown()


def authenticate_socket(connection: WebSocket, auth: object) -> bool:
    """Send Socket.IO's CONNECT packet, and return whether the server accepts it."""
    connection.send(CONNECT_PREFIX + json.dumps(auth))
    return str(connection.recv()).startswith(CONNECT_PREFIX)


@contextmanager
def open_authenticated_socket(server_url: str, token: str) -> Iterator[WebSocket]:
    with open_socket(server_url) as connection:
        if not authenticate_socket(connection, {"token": token}):
            raise ConnectionRefusedError(f"server_url={server_url} rejected the socket's token")
        yield connection


def request_socket_id(connection: WebSocket, token: str) -> str:
    """Authenticate the connection, and return the id that the server assigns to it."""
    connection.send(CONNECT_PREFIX + json.dumps({"token": token}))
    socket_id: str = json.loads(str(connection.recv()).removeprefix(CONNECT_PREFIX))["sid"]
    return socket_id


def receive_event(connection: WebSocket) -> object:
    while (packet := str(connection.recv())) == PING_PACKET:
        connection.send(PONG_PACKET)
    return json.loads(packet.removeprefix(EVENT_PREFIX))
