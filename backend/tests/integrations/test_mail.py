from nipo.integrations import mail
from tests.support.network import reserve_faulty_port


def test_code_request_returns_503_when_smtp_hangs(app, anonymous_client, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.1)
    with reserve_faulty_port("hanging") as port:
        monkeypatch.setattr(app.extensions["mail"], "port", port)

        response = anonymous_client.post("/auth/code", json={"email": "awa@example.org"})

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")
