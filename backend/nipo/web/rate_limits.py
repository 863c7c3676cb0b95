"""The rate limiter. Each route declares its own limits."""

import time
from http import HTTPStatus
from math import ceil

from flask import Flask, Response
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from nipo.settings import Settings

# The maximum delay that an unresponsive Redis adds to a request.
REDIS_TIMEOUT_SECONDS = 0.5

limiter = Limiter(get_remote_address)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        # The fallback handles only the first of the requests that are waiting when Redis fails.
        RATELIMIT_SWALLOW_ERRORS=True,
    )
    limiter.init_app(app)
    app.after_request(_add_retry_after_header)


def _add_retry_after_header(response: Response) -> Response:
    # Flask-Limiter's own headers would also reveal how many codes an email has requested.
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS and limiter.current_limit:
        response.headers["Retry-After"] = ceil(limiter.current_limit.reset_at - time.time())
    return response
