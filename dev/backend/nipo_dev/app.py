"""The production application with development stand-ins."""

import sqlite3
from pathlib import Path

from flask import Flask
from flask_cors import CORS
from flask_migrate import upgrade
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from nipo.app import AppDependencies, create_app
from nipo.integrations.clock import Clock
from nipo_dev.fake_notifier import CodePrintingNotifier
from nipo_dev.local_settings import build_local_settings
from nipo_dev.routes import create_dev_routes
from nipo_dev.smtp_server import MailMessage, start_smtp_server

IN_MEMORY_DATABASE_URI = "file:/nipo?vfs=memdb"


def create_dev_app(
    data_directory: Path, clock: Clock, *, in_memory: bool
) -> tuple[Flask, DispatcherMiddleware]:
    """Return the migrated API application, and the WSGI application that adds /dev to it."""
    mail_messages: list[MailMessage] = []

    def record_mail(message: MailMessage) -> None:
        mail_messages.append(message)
        print(f"Mail to {message.recipient}: {message.subject}", flush=True)

    settings = build_local_settings(
        data_directory,
        database_url=f"sqlite:///{IN_MEMORY_DATABASE_URI}&uri=true" if in_memory else None,
        mail_port=start_smtp_server(record_mail),
        allow_public_school_creation=True,
    )
    notifier = CodePrintingNotifier()
    api = create_app(settings, AppDependencies(clock=clock, notifier=notifier))
    # The browser preview runs on another origin.
    CORS(api, max_age=3600)
    if in_memory:
        # An in-memory database lasts only while a connection to it is open.
        api.extensions["database_connection"] = sqlite3.connect(IN_MEMORY_DATABASE_URI, uri=True)
    with api.app_context():
        upgrade()

    return api, DispatcherMiddleware(api, {"/dev": create_dev_routes(api, mail_messages, notifier)})
