"""The production entry point of the worker: `celery -A nipo.worker worker --beat`."""

from celery import Celery

from nipo import wsgi

app: Celery = wsgi.app.extensions["celery"]
