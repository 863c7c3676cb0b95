import pytest

from nipo.integrations import mail
from tests.support.network import reserve_faulty_port
from tests.support.responses import get_error


@pytest.mark.parametrize("fault", ["down", "hanging"])
def test_code_request_returns_503_when_smtp_fails(app, anonymous_client, monkeypatch, fault):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.1)
    with reserve_faulty_port(fault) as port:
        monkeypatch.setattr(app.extensions["mail"], "port", port)

        response = anonymous_client.post("/auth/code", json={"email": "awa@example.org"})

    assert get_error(response) == (503, "mail_unavailable")
