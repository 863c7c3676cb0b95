"""Loopback servers, and ports that simulate a failed one."""

import socket
from contextlib import contextmanager
from threading import Thread

from werkzeug.serving import make_server

from tests.support.timeouts import POLL_INTERVAL_SECONDS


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
    """Yield a port that refuses connections ("refused") or never responds ("unresponsive")."""
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        if fault == "unresponsive":
            listener.listen()
        yield listener.getsockname()[1]


@contextmanager
def reserve_server_port():
    """Yield a port for a program that can neither inherit a socket nor select a port.

    The kernel assigns it to no other socket, and a server that sets SO_REUSEADDR can bind it.
    """
    with socket.socket() as reservation:
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        # macOS shares a port only between different addresses.
        reservation.bind(("", 0))
        yield reservation.getsockname()[1]
