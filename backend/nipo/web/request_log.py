"""Gives each request an id, and logs its route, status and duration."""

import logging
import secrets
from time import perf_counter

from flask import Flask, Response, g, request
from structlog.contextvars import bind_contextvars, clear_contextvars

REQUEST_ID_BYTES = 8

logger = logging.getLogger(__name__)


def init_request_log(app: Flask) -> None:
    """Call before other request hooks are registered, so that these run first and last."""
    app.before_request(_start_request)
    app.after_request(_log_response)
    app.teardown_request(lambda _error: clear_contextvars())


def _start_request() -> None:
    g.request_id = secrets.token_hex(REQUEST_ID_BYTES)
    g.request_start_time = perf_counter()
    # The pattern, since the path and the query string are user input.
    route = request.url_rule.rule if request.url_rule else None
    bind_contextvars(request_id=g.request_id, method=request.method, route=route)


def _log_response(response: Response) -> Response:
    duration_ms = round(1000 * (perf_counter() - g.request_start_time), 1)
    bind_contextvars(status=response.status_code, duration_ms=duration_ms)
    logger.info("request")
    response.headers["X-Request-ID"] = g.request_id
    return response
