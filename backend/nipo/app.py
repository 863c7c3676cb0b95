"""The application factory."""

from dataclasses import dataclass, field
from datetime import timedelta
from importlib.metadata import version

from apiflask import APIFlask
from flask_compress import Compress
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate

from nipo.commands import register_commands
from nipo.database.revisions import MIGRATIONS_DIRECTORY
from nipo.database.session import db, init_database
from nipo.integrations.clock import Clock
from nipo.integrations.gateway.config import GatewayConfig
from nipo.integrations.live_events import init_live_events
from nipo.integrations.mail import init_mail
from nipo.integrations.notifier import Notifier
from nipo.integrations.task_queue import init_task_queue
from nipo.settings import Settings
from nipo.tasks import register_tasks
from nipo.web.proxies import TrustedProxyFix
from nipo.web.rate_limits import init_rate_limits
from nipo.web.request_log import init_request_log
from nipo.web.routing import register_views
from nipo.web.sockets import register_socket_handlers

MAX_REQUEST_BYTES = 512 * 1024


@dataclass(frozen=True)
class AppDependencies:
    """The dependencies that an entry point provides."""

    clock: Clock
    notifier: Notifier | None
    gateway_config: GatewayConfig = field(default_factory=GatewayConfig)


def create_app(settings: Settings, dependencies: AppDependencies) -> APIFlask:
    app = APIFlask(
        __name__,
        title="Nipo API",
        version=version("nipo-server"),
        enable_openapi=False,
    )
    app.config.update(SECRET_KEY=settings.secret_key, MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES)
    app.extensions.update(
        settings=settings,
        clock=dependencies.clock,
        notifier=dependencies.notifier,
        gateway_config=dependencies.gateway_config,
        started_at=dependencies.clock(),
    )

    settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    init_request_log(app)
    init_database(app, settings)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    # Omits two unused claims from the token, which every request carries in a header.
    app.config.update(JWT_ENCODE_NBF=False, JWT_COOKIE_CSRF_PROTECT=False)
    # PyJWT rejects a token whose `iat` is in the future, so a clock that is behind would sign users
    # out. The leeway extends no token: expiry is a column of the session.
    app.config.update(JWT_DECODE_LEEWAY=timedelta.max)
    JWTManager(app)
    app.config.update(
        COMPRESS_MIMETYPES=["application/json", "text/csv"],
        COMPRESS_EVALUATE_CONDITIONAL_REQUEST=False,
        # The default omits gzip, the only encoding that Android's HTTP client accepts.
        COMPRESS_ALGORITHM_STREAMING=["br", "gzip"],
    )
    Compress(app)
    register_views(app)
    register_commands(app)
    init_rate_limits(app, settings)
    init_mail(app, settings)
    register_tasks(app, init_task_queue(app, settings))
    register_socket_handlers(app, init_live_events(app, settings))
    app.wsgi_app = TrustedProxyFix(app.wsgi_app, settings.trusted_proxy_network)
    return app
