"""Gunicorn settings of the production server."""

from nipo.settings import MAX_SOCKET_COUNT

HTTP_THREAD_COUNT = 200

wsgi_app = "nipo.wsgi:app"
bind = "127.0.0.1:8000"
worker_class = "gthread"
workers = 1
threads = MAX_SOCKET_COUNT + HTTP_THREAD_COUNT
# Only connections beyond the thread count can be kept alive.
worker_connections = 2 * threads
# An open socket never finishes by itself, so a restart waits this many seconds.
graceful_timeout = 5
# Its default path, in the home directory, would be shared by every server process.
control_socket_disable = True
