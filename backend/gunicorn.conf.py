"""Lets `gunicorn` run in this directory without arguments."""

from nipo.gunicorn_config import *
