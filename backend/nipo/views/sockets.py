"""Accepts and authenticates Socket.IO connections."""

from collections.abc import Iterable
from contextlib import suppress
from socket import SHUT_RDWR, socket
from threading import BoundedSemaphore, Timer
from uuid import UUID
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, request
from flask_jwt_extended import decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_socketio import SocketIO, join_room
from jwt import PyJWTError
from werkzeug.exceptions import BadRequest, ServiceUnavailable

from nipo.errors import UnauthorizedError
from nipo.integrations.live_events import PING_INTERVAL_SECONDS, PING_TIMEOUT_SECONDS
from nipo.services.sessions import authenticate_session
from nipo.settings import MAX_SOCKET_COUNT

AUTHENTICATION_TIMEOUT_SECONDS = 15
READ_TIMEOUT_SECONDS = PING_INTERVAL_SECONDS + PING_TIMEOUT_SECONDS

_TIMER_KEY = "nipo.authentication_timer"


def register_socket_handlers(app: Flask, socketio: SocketIO) -> None:
    socketio.on_event("connect", _authenticate_connection)
    app.wsgi_app = _SocketLimiter(app.wsgi_app)


def _authenticate_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str) or not token.isascii():
        return False
    try:
        caller = authenticate_session(UUID(decode_token(token)["sub"]))
    except (JWTExtendedException, PyJWTError, UnauthorizedError):
        return False
    join_room(str(caller.session.id))
    if timer := request.environ.get(_TIMER_KEY):
        timer.cancel()
    return True


class _SocketLimiter:
    """WSGI middleware that bounds the threads held by WebSockets, so that HTTP always has some."""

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


def _close_connection(connection: socket) -> None:
    # The client can have closed it first.
    with suppress(OSError):
        connection.shutdown(SHUT_RDWR)
