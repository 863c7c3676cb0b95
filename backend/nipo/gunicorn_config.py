"""Gunicorn settings of the production server: `gunicorn -c python:nipo.gunicorn_config`."""

import gc

from gunicorn.arbiter import Arbiter
from gunicorn.workers.base import Worker

from nipo.database.session import fill_connection_pool, is_sqlite
from nipo.integrations.logs import build_logging_config, configure_logging
from nipo.settings import MAX_SOCKET_COUNT
from nipo.startup import (
    abort_startup,
    load_gateway_config,
    load_settings,
    require_migrated_database,
)

HTTP_THREAD_COUNT = 200

wsgi_app = "nipo.wsgi:app"
bind = "127.0.0.1:8000"
worker_class = "gthread"
workers = 1
threads = MAX_SOCKET_COUNT + HTTP_THREAD_COUNT
# Only connections beyond the thread count can be kept alive.
worker_connections = 2 * threads
# Above the proxy's idle timeout, or a request can be sent on a connection that is being closed.
keepalive = 130
# An open socket never finishes by itself, so a restart waits this many seconds.
graceful_timeout = 5
# Its default path, in the home directory, would be shared by every server process.
control_socket_disable = True
logconfig_dict = build_logging_config()


def on_starting(server: Arbiter) -> None:
    """Run the checks in the master process, which would restart a worker that exits."""
    configure_logging()
    settings = load_settings()
    load_gateway_config(settings)
    require_migrated_database(settings)
    if server.cfg.workers > 1 and not settings.redis_url:
        abort_startup(f"workers={server.cfg.workers} needs REDIS_URL to share events and limits")


def post_worker_init(worker: Worker) -> None:
    with worker.wsgi.app_context():
        if is_sqlite():
            # A connection installs its row policies, which would delay the first burst of requests.
            fill_connection_pool(load_settings().database_pool_size)
    # Excludes the loaded modules from garbage collection, which would scan them in requests.
    gc.freeze()
