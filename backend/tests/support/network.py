"""Loopback servers that stand in for a gateway or a broker, and a Socket.IO client."""

import json
import socket
import time
from contextlib import contextmanager
from dataclasses import dataclass, field
from queue import Queue
from threading import Event, Thread

import websocket
from werkzeug import Request, Response
from werkzeug.serving import make_server

from nipo.integrations.task_queue import BROKER_TIMEOUT_SECONDS

TIMEOUT_SECONDS = 60
# A request that waited for the broker or the gateway would exceed this.
SHORT_TIMEOUT_SECONDS = BROKER_TIMEOUT_SECONDS - 0.5
POLL_INTERVAL_SECONDS = 0.02
PING_PACKET = "2"
PONG_PACKET = "3"


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def serve_wsgi_app(wsgi_app):
    """Yield the server's URL."""
    server = make_server("127.0.0.1", 0, wsgi_app, threaded=True)
    Thread(target=server.serve_forever, args=[POLL_INTERVAL_SECONDS], daemon=True).start()
    try:
        yield f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()


@contextmanager
def reserve_faulty_port(fault):
    """Yield a port that refuses connections ("down") or never answers them ("hanging")."""
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        if fault == "hanging":
            listener.listen()
        yield listener.getsockname()[1]


@dataclass
class Gateway:
    """A WSGI application that records each request and answers with status."""

    url: str = ""
    status: int = 200
    requests: Queue = field(default_factory=Queue)
    can_answer: Event = field(default_factory=Event)

    @Request.application
    def __call__(self, request):
        status = self.status
        request.get_data()
        self.requests.put(request)
        self.can_answer.wait()
        return Response(status=status)

    def receive_request(self):
        return self.requests.get(timeout=TIMEOUT_SECONDS)


@contextmanager
def serve_gateway():
    gateway = Gateway()
    gateway.can_answer.set()
    with serve_wsgi_app(gateway) as gateway.url:
        try:
            yield gateway
        finally:
            gateway.can_answer.set()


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
    connection.send(f"40{json.dumps(auth)}")
    return connection.recv().startswith("40")


def receive_event(connection):
    while (packet := connection.recv()) == PING_PACKET:
        connection.send(PONG_PACKET)
    return json.loads(packet.removeprefix("42"))


def get_client_token(client):
    return client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ")
