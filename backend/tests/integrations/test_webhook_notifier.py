import pytest

from nipo.integrations.notifier import NotifierError, PushTokenRejectedError
from nipo.integrations.webhook_notifier import WebhookNotifier
from tests.support.network import reserve_faulty_port

PHONE = "+221771234567"


@pytest.fixture
def webhook(gateway):
    return WebhookNotifier(gateway.url, "gateway-token")


def test_send_sms_posts_the_phone_and_the_body(webhook, gateway):
    webhook.send_sms(PHONE, "Texte")

    assert gateway.receive_request().json == {"channel": "sms", "phone": PHONE, "body": "Texte"}


def test_send_push_posts_the_token_the_title_and_the_body(webhook, gateway):
    gateway.status = 202

    webhook.send_push("device-token", "Collège", "Texte")

    assert gateway.receive_request().json == {
        "channel": "push",
        "token": "device-token",
        "title": "Collège",
        "body": "Texte",
    }


@pytest.mark.parametrize(("token", "expected"), [("secret", "Bearer secret"), (None, None)])
def test_request_carries_the_configured_token(gateway, token, expected):
    WebhookNotifier(gateway.url, token).send_sms(PHONE, "Texte")

    assert gateway.receive_request().headers.get("Authorization") == expected


def test_410_rejects_a_push_token(webhook, gateway):
    gateway.status = 410

    with pytest.raises(PushTokenRejectedError):
        webhook.send_push("device-token", "Collège", "Texte")


@pytest.mark.parametrize("status", [302, 400, 410, 429, 500])
def test_other_status_of_an_sms_is_retryable(webhook, gateway, status):
    gateway.status = status

    with pytest.raises(NotifierError, match=f"^the gateway returned status={status}$"):
        webhook.send_sms(PHONE, "Texte")


@pytest.mark.parametrize("fault", ["refused", "unresponsive"])
def test_unreachable_gateway_is_retryable(fault):
    with reserve_faulty_port(fault) as port:
        webhook = WebhookNotifier(f"http://127.0.0.1:{port}", None, timeout_seconds=0.1)

        with pytest.raises(NotifierError):
            webhook.send_sms(PHONE, "Texte")
