"""Outgoing mail over SMTP."""

import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from nipo.errors import ServiceUnavailableError
from nipo.settings import Settings

# Below the app's 15 s request timeout, so that the user sees the cause.
SMTP_TIMEOUT_SECONDS = 10


class _VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and does not verify the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update({name.upper(): value for name, value in settings if name.startswith("mail_")})
    Mail(app)


def send_mail(recipient: str, subject: str, body: str) -> None:
    try:
        with _VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(Message(subject, [recipient], body))
    except OSError as error:
        # An SMTP error's text can contain the recipient's address.
        message = f"the SMTP server did not accept the message: {type(error).__name__}"
        current_app.logger.error(message)
        raise ServiceUnavailableError("mail_unavailable", message) from error
