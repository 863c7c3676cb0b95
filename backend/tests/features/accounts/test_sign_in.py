import re
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from nipo.models import SignInCode
from tests.support.accounts import build_headers, read_mailed_code
from tests.support.factories import list_rows
from tests.support.responses import CODE_INVALID, RATE_LIMITED, get_error, list_invalid_fields

EMAIL = "awa@example.org"


@pytest.fixture
def post_code_request(app):
    return lambda email=EMAIL, **fields: app.test_client().post(
        "/auth/code", json={"email": email} | fields
    )


@pytest.fixture
def request_code(post_code_request, mail_messages):
    def fetch_mailed_code(email=EMAIL):
        post_code_request(email)
        return read_mailed_code(mail_messages)

    return fetch_mailed_code


@pytest.fixture
def post_session(app):
    return lambda code, email=EMAIL, **fields: app.test_client().post(
        "/auth/session", json={"email": email, "code": code} | fields
    )


@pytest.fixture
def get_account(anonymous_client):
    def get_session_account(session_response):
        headers = build_headers(session_response.json["token"])
        return anonymous_client.get("/me", headers=headers).json

    return get_session_account


def build_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_first_sign_in_creates_an_account(request_code, post_session, get_account):
    account = get_account(post_session(request_code(), language="en"))

    assert (account["email"], account["language"], account["memberships"]) == (EMAIL, "en", [])


def test_sign_in_ignores_the_letter_case_of_the_email(request_code, post_session, get_account):
    first_account = get_account(post_session(request_code()))

    second_account = get_account(post_session(request_code("Awa@Example.ORG"), "AWA@example.org"))

    assert second_account["id"] == first_account["id"]


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("en", "Your code to sign in to Nipo"), ("fr", "Votre code de connexion à Nipo")],
)
def test_code_is_mailed_in_the_requested_language(
    post_code_request, mail_messages, language, expected_text
):
    post_code_request(language=language)

    [message] = mail_messages
    assert message.recipient == EMAIL
    assert expected_text in message.body


def test_code_is_stored_hashed(request_code):
    code = request_code()

    [stored_code] = list_rows(SignInCode)
    assert stored_code.code_hash != code
    assert re.fullmatch("[0-9a-f]{64}", stored_code.code_hash)


def test_code_works_once_among_concurrent_requests(request_code, post_session):
    with ThreadPoolExecutor(6) as executor:
        responses = executor.map(post_session, [request_code()] * 6)

    assert Counter(map(get_error, responses)) == {None: 1, CODE_INVALID: 5}


def test_code_does_not_work_for_another_email(request_code, post_session):
    response = post_session(request_code(), "omar@example.org")

    assert get_error(response) == CODE_INVALID
    assert response.json["fields"] == {"code": "code_invalid"}


@pytest.mark.parametrize(("age_seconds", "expected_error"), [(599, None), (600, CODE_INVALID)])
def test_code_expires_after_ten_minutes(
    request_code, post_session, clock, age_seconds, expected_error
):
    code = request_code()
    clock.now += timedelta(seconds=age_seconds)

    assert get_error(post_session(code)) == expected_error


@pytest.mark.parametrize(("failure_count", "expected_error"), [(4, None), (5, CODE_INVALID)])
def test_code_allows_five_attempts(request_code, post_session, failure_count, expected_error):
    code = request_code()
    for _ in range(failure_count):
        assert get_error(post_session(build_incorrect_code(code))) == CODE_INVALID

    assert get_error(post_session(code)) == expected_error


def test_new_code_resets_the_attempt_count(request_code, post_session):
    incorrect_code = build_incorrect_code(request_code())
    for _ in range(5):
        assert get_error(post_session(incorrect_code)) == CODE_INVALID

    assert post_session(request_code()).status_code == 200


@pytest.mark.parametrize("spelling", [EMAIL, " AWA@example.org", "Awa <awa@example.org>"])
def test_sixth_code_request_for_an_email_returns_429(post_code_request, spelling):
    for _ in range(5):
        post_code_request()

    assert get_error(post_code_request(spelling)) == RATE_LIMITED


def test_concurrent_code_requests_from_one_address_count_per_email(post_code_request):
    emails = [f"teacher{index}@example.org" for index in range(20)] * 5

    with ThreadPoolExecutor(10) as executor:
        responses = executor.map(post_code_request, emails)

    assert {response.status_code for response in responses} == {204}


@pytest.mark.parametrize("email", ["awa", "aïssatou@example.org", "awa@example.org\nBcc: a@b.org"])
def test_code_request_returns_422_for_an_undeliverable_email(post_code_request, email):
    response = post_code_request(email)

    assert list_invalid_fields(response) == ["email"]


def test_code_is_mailed_to_an_internationalized_domain(post_code_request, mail_messages):
    post_code_request("awa@lycée.example.org")

    assert [message.recipient for message in mail_messages] == ["awa@xn--lyce-dpa.example.org"]


def test_code_can_be_repeated_with_the_same_request_id(request_code, post_session, get_account):
    code, request_id = request_code(), uuid4()
    post_session(code, id=request_id)

    assert get_account(post_session(code, id=request_id))["email"] == EMAIL


@pytest.mark.parametrize("other_id", [None, UUID(int=1)])
def test_used_code_is_refused_without_its_request_id(request_code, post_session, other_id):
    code = request_code()
    post_session(code, id=uuid4())

    assert get_error(post_session(code, id=other_id)) == CODE_INVALID
