from datetime import timedelta
from threading import Event, current_thread
from unittest.mock import Mock

import pytest
from sqlalchemy import event

from nipo.database.session import db
from nipo.features.accounts.sms_codes.services import sms_code_queue
from nipo.features.notifications.sms.rules import count_sms_segments, is_gsm_text
from nipo.integrations.notifier import MessageRejectedError, NotifierError
from nipo.rules.enums import NotificationChannel
from tests.support import factories
from tests.support.accounts import build_headers
from tests.support.responses import CODE_INVALID, RATE_LIMITED, VALIDATION_FAILED, get_error
from tests.support.sms_codes import OTHER_PHONE, PHONE, read_sms_code, request_sms_code
from tests.support.timeouts import TIMEOUT_SECONDS

SMS_UNAVAILABLE = (503, "sms_unavailable")


@pytest.fixture
def member(school):
    return factories.create_member(school, "teacher", user_id=None, phone=PHONE)


def post_session(client, code):
    return client.post("/auth/session", json={"phone": PHONE, "code": code})


def test_members_number_signs_in_without_a_membership(anonymous_client, notifier, member):
    request_sms_code(anonymous_client)

    token = post_session(anonymous_client, read_sms_code(notifier)).json["token"]

    account = anonymous_client.get("/me", headers=build_headers(token)).json
    assert (account["phone"], account["email"], account["memberships"]) == (PHONE, None, [])


def test_accounts_number_signs_in_to_that_account(anonymous_client, notifier):
    user = factories.create_user(phone=PHONE)
    request_sms_code(anonymous_client)

    token = post_session(anonymous_client, read_sms_code(notifier)).json["token"]

    assert anonymous_client.get("/me", headers=build_headers(token)).json["id"] == str(user.id)


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (7, 0)])
def test_unknown_number_gets_a_code_only_with_a_valid_invite(
    anonymous_client, notifier, school, clock, age_days, expected_count
):
    invite = factories.create_invite(school)
    clock.now += timedelta(days=age_days)

    response = request_sms_code(anonymous_client, invite_code=invite.code.lower())

    assert (response.status_code, len(notifier.sms_messages)) == (204, expected_count)


def test_revoked_members_number_gets_no_sms(anonymous_client, notifier, school):
    factories.create_member(school, "teacher", phone=PHONE, active=False)

    response = request_sms_code(anonymous_client)

    assert (response.status_code, notifier.sms_messages) == (204, [])


def test_known_and_unknown_numbers_get_the_same_responses_from_the_same_statements(
    app, anonymous_client, member
):
    request_thread = current_thread()

    def trace_sign_in(phone):
        trace = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            if current_thread() is request_thread:
                trace.append(statement)

        with app.app_context():
            engine = db.engine
        event.listen(engine, "before_cursor_execute", record_statement)
        for response in (
            request_sms_code(anonymous_client, phone),
            anonymous_client.post("/auth/session", json={"phone": phone, "code": "000000"}),
        ):
            trace += [
                response.status_code,
                get_error(response),
                response.data,
                sorted(response.headers.keys()),
            ]
        event.remove(engine, "before_cursor_execute", record_statement)
        return trace

    assert trace_sign_in(OTHER_PHONE) == trace_sign_in(PHONE)


def test_response_does_not_wait_for_the_gateway(anonymous_client, notifier, member, monkeypatch):
    has_responded, wait_results = Event(), []
    monkeypatch.setattr(
        notifier, "send_sms", lambda _: wait_results.append(has_responded.wait(TIMEOUT_SECONDS))
    )

    anonymous_client.post("/auth/code", json={"phone": PHONE})
    has_responded.set()
    sms_code_queue.join()

    assert wait_results == [True]


@pytest.mark.parametrize("language", ["en", "fr"])
def test_code_is_one_gsm_segment(anonymous_client, notifier, member, language):
    request_sms_code(anonymous_client, language=language)

    [sms] = notifier.sms_messages
    assert (is_gsm_text(sms.body), count_sms_segments(sms.body)) == (True, 1)


def test_code_works_once(anonymous_client, notifier, member):
    request_sms_code(anonymous_client)
    post_session(anonymous_client, read_sms_code(notifier))

    response = post_session(anonymous_client, read_sms_code(notifier))

    assert get_error(response) == CODE_INVALID


@pytest.mark.parametrize(
    ("body", "expected_fields"),
    [
        ({"phone": "776543210"}, {"phone": "phone_invalid"}),
        ({"phone": "+221338234567"}, {"phone": "phone_not_mobile"}),
        ({"phone": "+449098790000"}, {"phone": "phone_not_mobile"}),
        ({"phone": "+881612345678"}, {"phone": "phone_not_mobile"}),
        ({"phone": PHONE, "email": "awa@example.org"}, {"email": "address_ambiguous"}),
        ({}, {"email": "missing"}),
    ],
)
def test_invalid_address_returns_422(anonymous_client, body, expected_fields):
    response = anonymous_client.post("/auth/code", json=body)

    assert get_error(response) == VALIDATION_FAILED
    assert response.json["fields"] == expected_fields


def test_sixth_code_for_a_number_returns_429_in_any_spelling(anonymous_client):
    for _ in range(5):
        request_sms_code(anonymous_client)

    response = request_sms_code(anonymous_client, "+221 77 654 32 10")

    assert get_error(response) == RATE_LIMITED


def test_invite_sends_ten_codes_a_day(anonymous_client, notifier, school):
    code = factories.create_invite(school).code

    for index in range(11):
        response = request_sms_code(anonymous_client, f"+2217700000{index:02}", invite_code=code)

    assert (get_error(response), len(notifier.sms_messages)) == (RATE_LIMITED, 10)


@pytest.fixture
def daily_limit_of_one(app, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "daily_sms_code_limit", 1)


@pytest.mark.usefixtures("daily_limit_of_one", "member")
def test_servers_limit_counts_only_sent_codes(anonymous_client, notifier):
    for phone in (OTHER_PHONE, PHONE, PHONE):
        request_sms_code(anonymous_client, phone)

    assert [sms.phone for sms in notifier.sms_messages] == [PHONE]


@pytest.mark.usefixtures("daily_limit_of_one", "member")
def test_servers_limit_restarts_each_day(anonymous_client, notifier, clock):
    request_sms_code(anonymous_client)
    clock.now += timedelta(days=1)

    request_sms_code(anonymous_client)

    assert len(notifier.sms_messages) == 2


def test_one_school_cannot_exhaust_the_servers_limit(
    app, anonymous_client, notifier, member, other_school, monkeypatch
):
    monkeypatch.setattr(app.extensions["settings"], "daily_sms_code_limit", 4)
    factories.create_member(other_school, "teacher", user_id=None, phone=OTHER_PHONE)

    for phone in [PHONE] * 4 + [OTHER_PHONE]:
        request_sms_code(anonymous_client, phone)

    assert [sms.phone for sms in notifier.sms_messages] == [PHONE, PHONE, OTHER_PHONE]


@pytest.mark.usefixtures("daily_limit_of_one", "member")
def test_reaching_the_servers_limit_changes_no_later_response(anonymous_client):

    request_sms_code(anonymous_client)

    assert get_error(request_sms_code(anonymous_client, OTHER_PHONE)) is None


def test_guessed_code_of_an_unknown_number_creates_no_account(anonymous_client, monkeypatch):
    monkeypatch.setattr("nipo.features.accounts.codes.services.generate_code", lambda: "123456")
    request_sms_code(anonymous_client)

    assert get_error(post_session(anonymous_client, "123456")) == CODE_INVALID


@pytest.mark.parametrize("phone", [PHONE, OTHER_PHONE])
def test_unreachable_gateway_returns_503_for_any_number(anonymous_client, notifier, member, phone):
    notifier.is_sms_gateway_up = False

    assert get_error(request_sms_code(anonymous_client, phone)) == SMS_UNAVAILABLE


def test_requests_during_an_outage_count_toward_no_code_limit(anonymous_client, notifier, school):
    code = factories.create_invite(school).code
    notifier.is_sms_gateway_up = False
    for _ in range(10):
        assert get_error(request_sms_code(anonymous_client, invite_code=code)) == SMS_UNAVAILABLE
    notifier.is_sms_gateway_up = True

    response = request_sms_code(anonymous_client, invite_code=code)

    assert (get_error(response), len(notifier.sms_messages)) == (None, 1)


@pytest.mark.parametrize("error", [NotifierError, MessageRejectedError])
def test_failed_send_changes_no_later_response(
    anonymous_client, notifier, member, monkeypatch, error
):
    monkeypatch.setattr(notifier, "send_sms", Mock(side_effect=error))

    request_sms_code(anonymous_client)

    assert get_error(request_sms_code(anonymous_client, OTHER_PHONE)) is None


def test_server_without_an_sms_gateway_offers_only_email(anonymous_client, notifier):
    notifier.channels = {NotificationChannel.PUSH}

    assert anonymous_client.get("/server").json["has_sms_gateway"] is False
    assert get_error(request_sms_code(anonymous_client)) == (422, "sms_not_configured")
