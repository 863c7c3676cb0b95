"""Gunicorn settings of the production server."""

wsgi_app = "nipo.wsgi:app"
bind = "127.0.0.1:8000"
worker_class = "gthread"
workers = 1
# Each open socket holds a thread.
threads = 1000
