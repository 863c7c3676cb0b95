"""The shipped Kannel configuration, against a real Kannel."""

import pytest

from nipo.integrations.gateway.notifier import GatewayNotifier
from nipo.models import Message, SmsOptOut
from tests.support.factories import list_rows
from tests.support.gateway_configs import read_shipped_config
from tests.support.kannel import PASSWORD, serve_kannel
from tests.support.messages import send_message
from tests.support.notifications import get_notification, send_notifications
from tests.support.timeouts import wait_until

PREFIX = "Collège Baobab (Fatou): "
ARABIC_TEXT = "فاطمة مريضة"


@pytest.fixture
def kannel(app, server_url, tmp_path, monkeypatch):
    with serve_kannel(tmp_path, server_url) as kannel:
        urls = {"http://127.0.0.1:13013": kannel.url, "http://127.0.0.1:8000": server_url}
        config = read_shipped_config("kannel.toml", urls)
        settings = app.extensions["settings"].model_copy(update={"notifier_token": PASSWORD})
        monkeypatch.setitem(app.extensions, "gateway_config", config)
        app.extensions["notifier"] = GatewayNotifier(config, settings)
        yield kannel


@pytest.mark.parametrize(
    ("body", "encoding", "segment_count"),
    [
        ("Réunion à 10 h [salle 2] &to=1 %d ${phone}", "utf-8", 1),
        ("Fête de l’école, ça ira", "utf-16-be", 1),
        (ARABIC_TEXT, "utf-16-be", 1),
        ("Réunion." * 25, "utf-8", 2),
        (ARABIC_TEXT * 6, "utf-16-be", 2),
    ],
    ids=["gsm", "french", "arabic", "two_gsm_segments", "two_arabic_segments"],
)
def test_sms_arrives_intact_and_is_reported(
    kannel, admin_client, pupil, parent, body, encoding, segment_count
):
    send_message(admin_client, pupil, body)

    send_notifications()

    assert b"".join(kannel.receive_segments(segment_count)).decode(encoding) == PREFIX + body
    assert get_notification(parent).sms_segment_count == segment_count
    wait_until(lambda: get_notification(parent).delivery_state == "delivered")


@pytest.mark.parametrize(
    ("method_name", "body"),
    [("send_text", "Elle est à Thiès & revient"), ("send_ucs2_text", ARABIC_TEXT)],
    ids=["gsm", "arabic"],
)
def test_reply_arrives_intact(kannel, parent, method_name, body):
    getattr(kannel, method_name)(parent.phone, body)

    wait_until(lambda: list_rows(Message))
    assert [message.body for message in list_rows(Message)] == [body]


def test_stop_opts_out(kannel, parent):
    kannel.send_text(parent.phone, "STOP")

    wait_until(lambda: list_rows(SmsOptOut))
    assert [opt_out.phone for opt_out in list_rows(SmsOptOut)] == [parent.phone]


def test_sms_waits_while_the_password_is_wrong(app, kannel, admin_client, pupil, parent):
    settings = app.extensions["settings"].model_copy(update={"notifier_token": "wrong"})
    app.extensions["notifier"] = GatewayNotifier(app.extensions["gateway_config"], settings)
    send_message(admin_client, pupil)

    send_notifications()

    notification = get_notification(parent)
    assert (notification.delivery_state, notification.attempt_count) == ("pending", 1)
