"""The rate limits that docs/api.md lists."""

import pytest

from tests.support.factories import create_client, create_user
from tests.support.members import INVITE_INVALID, redeem_invite
from tests.support.responses import RATE_LIMITED, VALIDATION_FAILED, get_error

UNKNOWN_CODE = "000000"


@pytest.fixture
def sixth_code_response(anonymous_client, mail_messages):
    for _ in range(6):
        response = anonymous_client.post("/auth/code", json={"email": "awa@example.org"})
    return response


def test_rate_limited_response_has_a_retry_after_header(sixth_code_response):
    assert get_error(sixth_code_response) == RATE_LIMITED
    assert int(sixth_code_response.headers["Retry-After"]) == pytest.approx(15 * 60, abs=60)


def test_rate_limited_code_request_sends_no_mail(sixth_code_response, mail_messages):
    assert (get_error(sixth_code_response), len(mail_messages)) == (RATE_LIMITED, 5)


def test_sign_in_is_limited_to_600_attempts_per_address(anonymous_client):
    def post_session(address):
        return anonymous_client.post(
            "/auth/session", json={}, environ_base={"REMOTE_ADDR": address}
        )

    errors = [get_error(post_session("192.0.2.1")) for _ in range(601)]

    assert errors == [VALIDATION_FAILED] * 600 + [RATE_LIMITED]
    assert get_error(post_session("192.0.2.2")) == VALIDATION_FAILED


def test_failed_redemptions_are_limited_to_300_per_address(app):
    clients = [create_client(create_user().id) for _ in range(31)]

    errors = [
        get_error(redeem_invite(client, UNKNOWN_CODE)) for client in clients for _ in range(10)
    ]

    assert errors == [INVITE_INVALID] * 300 + [RATE_LIMITED] * 10


def test_limited_account_does_not_exhaust_the_limit_of_its_address(admin_client, teacher_client):
    errors = [get_error(redeem_invite(admin_client, UNKNOWN_CODE)) for _ in range(301)]

    assert errors[-1] == RATE_LIMITED
    assert get_error(redeem_invite(teacher_client, UNKNOWN_CODE)) == INVITE_INVALID
