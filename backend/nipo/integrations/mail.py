"""Outgoing mail over SMTP."""

import smtplib
import ssl
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import closing, suppress
from contextvars import copy_context

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from nipo.errors import ServiceUnavailableError
from nipo.settings import Settings

SMTP_TIMEOUT_SECONDS = 10
# Above one SMTP timeout, and below the app's 15 s request timeout.
SEND_WAIT_SECONDS = 12
IMPLICIT_TLS_PORT = 465


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        mail = self.mail
        host: smtplib.SMTP
        if mail.use_ssl or (mail.use_ssl is None and mail.port == IMPLICIT_TLS_PORT):
            host = smtplib.SMTP_SSL(
                mail.server,
                mail.port,
                timeout=SMTP_TIMEOUT_SECONDS,
                context=ssl.create_default_context(),
            )
        else:
            host = smtplib.SMTP(mail.server, mail.port, timeout=SMTP_TIMEOUT_SECONDS)
            if mail.use_tls:
                host.starttls(context=ssl.create_default_context())
        if mail.username and mail.password:
            host.login(mail.username, mail.password)
        return host

    def __exit__(self, *_exception_info: object) -> None:
        # The message's outcome is known by now, whatever the answer to QUIT.
        if self.host is not None:
            with closing(self.host), suppress(OSError):
                self.host.quit()


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update({name.upper(): value for name, value in settings if name.startswith("mail_")})
    Mail(app)


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Raise if the send fails within SEND_WAIT_SECONDS. A slower send continues in its thread."""
    executor = ThreadPoolExecutor(max_workers=1)
    future = executor.submit(copy_context().run, _send_message, Message(subject, [recipient], body))
    executor.shutdown(wait=False)
    if wait([future], timeout=SEND_WAIT_SECONDS).done:
        future.result()


def _send_message(mail_message: Message) -> None:
    try:
        with _VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(mail_message)
    except OSError as error:
        # An SMTP error's text can contain the recipient's address.
        message = f"the SMTP server did not accept the message: {type(error).__name__}"
        current_app.logger.error(message)
        raise ServiceUnavailableError("mail_unavailable", message) from error
