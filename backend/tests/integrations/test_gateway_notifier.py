from uuid import uuid4

import pytest

from nipo.integrations.gateway.notifier import GatewayNotifier
from nipo.integrations.notifier import (
    NotifierError,
    NotifierTimeoutError,
    PushMessage,
    PushTokenRejectedError,
    SmsMessage,
)
from nipo.rules.enums import PushPlatform
from nipo.startup import load_gateway_config
from nipo_dev.local_settings import build_local_settings
from tests.support.commands import run_command
from tests.support.network import reserve_faulty_port
from tests.support.timeouts import TIMEOUT_SECONDS

TEXT = 'Dit "oui" &to=1 %d ${phone} $text\\\né+/?#'
SMS = SmsMessage(uuid4(), "+221771234567", TEXT, is_gsm=True)
PUSH = PushMessage(uuid4(), "device-token", PushPlatform.IOS, "Collège", TEXT, {"kind": "alert"})


@pytest.fixture
def build_notifier(tmp_path):
    def build_from_settings(toml="", timeout_seconds=TIMEOUT_SECONDS, **overrides):
        config_path = tmp_path / "gateway.toml"
        config_path.write_text(toml)
        settings = build_local_settings(tmp_path, notifier_config=config_path, **overrides)
        return GatewayNotifier(load_gateway_config(settings), settings, timeout_seconds)

    return build_from_settings


@pytest.fixture
def default_notifier(build_notifier, gateway):
    return build_notifier(notifier_url=gateway.url)


def test_default_sms_template_sends_the_documented_json(default_notifier, gateway):
    default_notifier.send_sms(SMS)

    assert gateway.receive_request().json == {
        "id": str(SMS.id),
        "channel": "sms",
        "phone": SMS.phone,
        "body": TEXT,
    }


def test_default_push_template_sends_the_documented_json(default_notifier, gateway):
    default_notifier.send_push(PUSH)

    assert gateway.receive_request().json == {
        "id": str(PUSH.id),
        "channel": "push",
        "token": "device-token",
        "platform": "ios",
        "title": "Collège",
        "body": TEXT,
        "data": {"kind": "alert"},
    }


@pytest.mark.parametrize(("token", "expected"), [("secret", "Bearer secret"), (None, None)])
def test_request_carries_the_configured_token(build_notifier, gateway, token, expected):
    build_notifier(notifier_url=gateway.url, notifier_token=token).send_sms(SMS)

    assert gateway.receive_request().headers.get("Authorization") == expected


def test_text_is_intact_in_a_url_a_query_and_a_form(build_notifier, gateway):
    toml = f'[sms]\nurl = "{gateway.url}?a=${{text}}"\n' + 'query.b = "${text}"\nform.c = "${text}"'

    build_notifier(toml).send_sms(SMS)

    assert gateway.receive_request().values.to_dict() == dict.fromkeys("abc", TEXT)


def test_410_rejects_a_push_token(default_notifier, gateway):
    gateway.status = 410

    with pytest.raises(PushTokenRejectedError):
        default_notifier.send_push(PUSH)


@pytest.mark.parametrize(
    ("status", "expected_type"),
    [
        (302, NotifierError),
        (400, NotifierError),
        (410, NotifierError),
        (500, NotifierError),
        (504, NotifierTimeoutError),
    ],
)
def test_error_has_the_status_and_not_the_body(default_notifier, gateway, status, expected_type):
    gateway.status, gateway.body = status, TEXT

    with pytest.raises(
        NotifierError, match=f"^the gateway returned status={status}$"
    ) as error_info:
        default_notifier.send_sms(SMS)

    assert error_info.type is expected_type


@pytest.mark.parametrize(
    ("fault", "expected_type"), [("refused", NotifierError), ("unresponsive", NotifierTimeoutError)]
)
def test_only_a_request_that_was_sent_is_a_timeout(build_notifier, fault, expected_type):
    with reserve_faulty_port(fault) as port:
        notifier = build_notifier(notifier_url=f"http://127.0.0.1:{port}", timeout_seconds=0.1)

        with pytest.raises(NotifierError) as error_info:
            notifier.send_sms(SMS)

    assert error_info.type is expected_type


@pytest.mark.parametrize(
    ("toml", "expected_reason"),
    [
        ("[sms", "line 1|end of document"),
        ("[sms]", "sms.url: Field required"),
        ('sms.url = "gateway"', "sms.url: .*not an http or https URL"),
        ('sms.query.to = "${mobile}"', "sms.query: .*mobile"),
        ('sms.headers.X-Text = "${text}"', "sms.headers: .*text"),
        ('push.ios.json.to = "${phone}"', "push.ios.json: .*phone"),
        (
            'sms.responses = [{ body_pattern = "(", result = "retry" }]',
            "sms.responses.0.body_pattern: ",
        ),
        ('reports.state = "status"', "reports.state: Extra inputs"),
        ('sms.url = "http://gateway.example/${token}"', "requires NOTIFIER_TOKEN"),
    ],
)
def test_invalid_configuration_stops_the_start(build_notifier, toml, expected_reason):
    with pytest.raises(SystemExit, match=f"NOTIFIER_CONFIG: .*({expected_reason})"):
        build_notifier(toml)


@pytest.mark.parametrize(
    ("status", "result", "exit_code"), [(202, "accepted", 0), (503, "retry", 1)]
)
def test_send_test_prints_the_response(
    app, gateway, tmp_path, monkeypatch, status, result, exit_code
):
    config = load_gateway_config(build_local_settings(tmp_path, notifier_url=gateway.url))
    monkeypatch.setitem(app.extensions, "gateway_config", config)
    gateway.status, gateway.body = status, "Answer"

    output = run_command("notifier", "send-test", SMS.phone)

    assert (output.stdout, output.exit_code) == (
        f"status={status} result={result}\nAnswer\n",
        exit_code,
    )


@pytest.mark.parametrize(("fault", "expected"), [("refused", False), ("unresponsive", True)])
def test_gateway_is_reachable_when_it_accepts_a_connection(build_notifier, fault, expected):
    with reserve_faulty_port(fault) as port:
        notifier = build_notifier(notifier_url=f"http://127.0.0.1:{port}/send?key=1")

        assert notifier.can_reach_sms_gateway() is expected


@pytest.mark.parametrize(
    ("status", "expected"), [(404, True), (501, True), (502, False), (503, False)]
)
def test_gateway_is_unreachable_when_it_reports_an_outage(
    build_notifier, gateway, monkeypatch, status, expected
):
    # A response that exceeds the probe's read timeout would count as reachable.
    monkeypatch.setattr("nipo.integrations.gateway.notifier.PROBE_TIMEOUT", TIMEOUT_SECONDS)
    gateway.status = status
    notifier = build_notifier(notifier_url=f"{gateway.url}/send?key=1")

    assert notifier.can_reach_sms_gateway() is expected
    assert {(item.method, item.query_string) for item in gateway.list_requests()} == {("HEAD", b"")}
