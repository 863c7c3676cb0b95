import ssl
from threading import Event

import pytest
import trustme
from aiosmtpd.smtp import SMTP

from nipo.integrations import mail
from nipo_dev.smtp_server import start_smtp_server
from tests.support.network import reserve_faulty_port
from tests.support.responses import get_error
from tests.support.timeouts import TIMEOUT_SECONDS, wait_until


@pytest.mark.parametrize("fault", ["refused", "unresponsive"])
def test_code_request_returns_503_when_smtp_fails(app, anonymous_client, monkeypatch, fault):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.1)
    with reserve_faulty_port(fault) as port:
        monkeypatch.setattr(app.extensions["mail"], "port", port)

        response = request_code(anonymous_client)

    assert get_error(response) == (503, "mail_unavailable")


def request_code(client):
    return client.post("/auth/code", json={"email": "awa@example.org"})


def test_code_request_succeeds_when_smtp_disconnects_at_quit(anonymous_client, monkeypatch):
    async def abort_connection(server, _argument):
        server.transport.abort()

    monkeypatch.setattr(SMTP, "smtp_QUIT", abort_connection)

    assert request_code(anonymous_client).status_code == 204


def test_slow_smtp_server_delivers_the_code_after_the_response(
    anonymous_client, mail_messages, monkeypatch
):
    has_responded, handle_recipient = Event(), SMTP.smtp_RCPT

    async def delay_recipient(server, argument):
        has_responded.wait(TIMEOUT_SECONDS)
        await handle_recipient(server, argument)

    monkeypatch.setattr(SMTP, "smtp_RCPT", delay_recipient)
    monkeypatch.setattr(mail, "SEND_WAIT_SECONDS", 0.01)

    assert (request_code(anonymous_client).status_code, mail_messages) == (204, [])
    has_responded.set()
    wait_until(lambda: mail_messages)


def test_implicit_tls_port_delivers_the_code(app, anonymous_client, monkeypatch, tmp_path):
    authority, messages = trustme.CA(), []
    server_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(server_context)
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    port = start_smtp_server(messages.append, server_context)
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    monkeypatch.setattr(mail, "IMPLICIT_TLS_PORT", port)
    monkeypatch.setattr(app.extensions["mail"], "port", port)

    request_code(anonymous_client)

    assert [message.recipient for message in messages] == ["awa@example.org"]
