"""Two shipped configurations, against the formats in their gateways' sources.

capcom6/android-sms-gateway 608f3ac: MessagesRoutes.kt, WebHookEventDTO.kt, SmsEventPayload.kt.
appleboy/gorush c829e2d: notify/notification.go, logx/log.go, router/server.go.
"""

import json

import pytest

from nipo.integrations.gateway.notifier import GatewayNotifier
from tests.support.accounts import put_push_token
from tests.support.gateway_configs import read_shipped_config
from tests.support.messages import list_messages, post_callback, send_message
from tests.support.notifications import get_notification, send_notifications


@pytest.fixture
def install_config(app, gateway, monkeypatch):
    def install_notifier(name, shipped_url):
        config = read_shipped_config(name, {shipped_url: gateway.url})
        settings = app.extensions["settings"].model_copy(update={"notifier_token": "secret"})
        monkeypatch.setitem(app.extensions, "gateway_config", config)
        app.extensions["notifier"] = GatewayNotifier(config, settings)

    return install_notifier


@pytest.fixture
def android_message(install_config, admin_client, pupil, parent):
    install_config("android-sms-gateway.toml", "http://phone.example:8080")
    return send_message(admin_client, pupil)


def post_android_event(path, event, **payload):
    post_callback(
        path,
        json={"id": "1", "webhookId": "2", "deviceId": "3", "event": event, "payload": payload},
    )


def test_android_request_matches_the_gateways_api(android_message, gateway, parent):
    send_notifications()

    request = gateway.receive_request()
    assert (request.method, request.path, request.authorization.password) == (
        "POST",
        "/message",
        "secret",
    )
    assert request.json == {
        "id": str(get_notification(parent).id),
        "phoneNumbers": [parent.phone],
        "textMessage": {"text": "Collège Baobab (Fatou): Bonjour"},
    }


@pytest.mark.parametrize(
    ("status", "expected_state"), [(202, "sent"), (409, "sent"), (400, "failed"), (401, "pending")]
)
def test_android_response_is_classified_by_its_status(
    android_message, gateway, parent, status, expected_state
):
    gateway.status = status

    send_notifications()

    assert get_notification(parent).delivery_state == expected_state


@pytest.mark.parametrize(
    ("event", "expected_state"),
    [("message:delivered", "delivered"), ("sms:failed", "failed"), ("sms:sent", "sent")],
)
def test_android_report_sets_the_delivery_state(
    android_message, gateway, parent, event, expected_state
):
    send_notifications()

    post_android_event("/gateway/reports", event, messageId=gateway.receive_request().json["id"])

    assert get_notification(parent).delivery_state == expected_state


def test_android_reply_from_a_national_number_is_stored(android_message, admin_client):
    post_android_event(
        "/gateway/inbound", "sms:received", messageId="a1", sender="771234567", message="Oui"
    )

    assert list_messages(admin_client, android_message)[0]["body"] == "Oui"


@pytest.fixture
def send_gorush_push(install_config, admin_client, parent_client, pupil):
    install_config("gorush.toml", "http://127.0.0.1:8088")

    def send_push(platform):
        put_push_token(parent_client, platform=platform)
        message = send_message(admin_client, pupil)
        send_notifications()
        return message

    return send_push


def test_gorush_android_request_matches_the_gateways_api(send_gorush_push, gateway, pupil, parent):
    message = send_gorush_push("android")

    request = gateway.receive_request()
    assert request.path == "/api/push"
    assert request.json["notifications"] == [
        {
            "tokens": ["device-token"],
            "platform": 2,
            "title": "Collège Baobab",
            "message": "Fatou: Bonjour",
            "data": {
                "kind": "message",
                "school_id": str(pupil.school_id),
                "member_id": str(parent.id),
                "pupil_id": str(pupil.id),
                "conversation_id": message["conversation_id"],
            },
        }
    ]


def test_gorush_ios_request_matches_the_gateways_api(send_gorush_push, gateway):
    send_gorush_push("ios")

    [push] = gateway.receive_request().json["notifications"]
    assert (push["platform"], push["topic"], push["data"]["body"]["kind"]) == (
        1,
        "org.nipo.app",
        "message",
    )


@pytest.mark.parametrize(
    ("platform", "error", "keeps_token"),
    [
        ("ios", "Unregistered", False),
        ("android", "Requested entity was not found.", False),
        ("ios", "TooManyRequests", True),
    ],
)
def test_gorush_failure_in_a_200_response_deletes_only_an_invalid_token(
    send_gorush_push, gateway, parent, parent_client, platform, error, keeps_token
):
    # The entry quotes the message, which must not be able to match a response rule.
    entry = {"type": "failed-push", "message": '"error":"Unregistered"', "error": error}
    gateway.body = json.dumps(
        {"counts": 1, "logs": [entry], "success": "ok"}, separators=(",", ":")
    )

    send_gorush_push(platform)

    assert get_notification(parent).state == ("pending" if keeps_token else "not_sent")
    assert parent_client.get("/me").json["has_push_token"] is keeps_token
