"""Accepts and authenticates Socket.IO connections."""

from flask import Flask, request
from flask_socketio import SocketIO, join_room

from nipo.errors import ServiceUnavailableError, UnauthorizedError
from nipo.features.accounts.sessions.services import authenticate_session
from nipo.web.socket_limiter import SocketLimiter, cancel_authentication_timeout


def register_socket_handlers(app: Flask, socketio: SocketIO) -> None:
    socketio.on_event("connect", _authenticate_connection)
    app.wsgi_app = SocketLimiter(app.wsgi_app)


def _authenticate_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        return False
    try:
        caller = authenticate_session(token)
    except (UnauthorizedError, ServiceUnavailableError):
        return False
    join_room(str(caller.session.id))
    cancel_authentication_timeout(request.environ)
    return True
