"""The rate limiter. Each route declares its own limits."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from nipo.settings import Settings

limiter = Limiter(get_remote_address)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
