"""Bounds the threads that WebSockets hold, so that HTTP requests always have some."""

from collections.abc import Iterable
from contextlib import suppress
from socket import SHUT_RDWR, socket
from threading import BoundedSemaphore, Timer
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug.exceptions import BadRequest, ServiceUnavailable

from nipo.integrations.live_events import PING_INTERVAL_SECONDS, PING_TIMEOUT_SECONDS
from nipo.settings import MAX_SOCKET_COUNT

AUTHENTICATION_TIMEOUT_SECONDS = 15
READ_TIMEOUT_SECONDS = PING_INTERVAL_SECONDS + PING_TIMEOUT_SECONDS
_TIMER_KEY = "nipo.authentication_timer"


class SocketLimiter:
    """WSGI middleware that limits the number of WebSockets, and closes idle or anonymous ones."""

    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self._wsgi_app = wsgi_app
        self._semaphore = BoundedSemaphore(MAX_SOCKET_COUNT)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self._wsgi_app(environ, start_response)
        # Long polling would need sticky sessions across server processes.
        if environ.get("HTTP_UPGRADE", "").lower() != "websocket":
            return BadRequest("transport must be websocket")(environ, start_response)
        connection = environ.get("gunicorn.socket") or environ["werkzeug.socket"]
        if not self._semaphore.acquire(blocking=False):
            error = ServiceUnavailable(f"MAX_SOCKET_COUNT={MAX_SOCKET_COUNT} sockets are open")
            return error(environ, start_response)

        # Engine.IO's heartbeat does not interrupt a blocking read.
        connection.settimeout(READ_TIMEOUT_SECONDS)
        timer = Timer(AUTHENTICATION_TIMEOUT_SECONDS, _close_connection, [connection])
        environ[_TIMER_KEY] = timer
        try:
            timer.start()
            # Returns when the WebSocket closes.
            return self._wsgi_app(environ, start_response)
        finally:
            timer.cancel()
            self._semaphore.release()


def cancel_authentication_timeout(environ: WSGIEnvironment) -> None:
    if timer := environ.get(_TIMER_KEY):
        timer.cancel()


def _close_connection(connection: socket) -> None:
    # The client can have closed it first.
    with suppress(OSError):
        connection.shutdown(SHUT_RDWR)
