"""The limits that docs/api.md lists."""

from io import BytesIO
from uuid import uuid4

import pytest

from tests.support.factories import create_client, create_user
from tests.support.members import INVITE_INVALID, redeem_invite
from tests.support.responses import RATE_LIMITED, VALIDATION_FAILED, get_error, list_invalid_fields

MAX_BODY_BYTES = 512 * 1024
UNKNOWN_CODE = "000000"


def generate_ids(id_count):
    return [str(uuid4()) for _ in range(id_count)]


def build_records(record_count):
    return [{"pupil_id": pupil_id, "status": "present"} for pupil_id in generate_ids(record_count)]


def build_withdrawals(pupil_count):
    return [
        {"pupil_id": pupil_id, "reason": "graduation"} for pupil_id in generate_ids(pupil_count)
    ]


def build_text(length):
    return "a" * length


@pytest.mark.parametrize(
    ("byte_count", "expected_error"),
    [(MAX_BODY_BYTES, None), (MAX_BODY_BYTES + 1, (413, "request_too_large"))],
)
def test_json_body_is_limited_to_512_kibibytes(admin_client, byte_count, expected_error):
    response = admin_client.patch(
        "/me", data="{}".ljust(byte_count), content_type="application/json"
    )

    assert get_error(response) == expected_error


@pytest.mark.parametrize(
    ("path", "content_type"),
    [("/pupils", "application/json"), ("/pupils/import", "multipart/form-data; boundary=a")],
)
def test_oversized_body_returns_413_before_it_is_read(admin_client, path, content_type):
    body = BytesIO(bytes(3 * 1024 * 1024))

    response = admin_client.post(path, input_stream=body, content_type=content_type)

    assert get_error(response) == (413, "request_too_large")
    assert body.tell() == 0


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"\xff", b"[" * 100_000, b'{"name": "\\ud800"}', b'{"year": NaN}'],
    ids=["empty", "truncated", "not_utf8", "deeply_nested", "lone_surrogate", "nan"],
)
def test_malformed_json_returns_422(admin_client, body):
    response = admin_client.post("/classes", data=body, content_type="application/json")

    assert get_error(response) == (422, "body_invalid")


@pytest.mark.parametrize(
    ("route", "field", "build_value", "max_size"),
    [
        ("GET /pupils", "limit", int, 1000),
        ("PUT /rolls", "records", build_records, 5000),
        ("PUT /rolls", "present_pupil_ids", generate_ids, 5000),
        ("POST /classes/{class_id}/promotion", "withdrawals", build_withdrawals, 5000),
        ("POST /sms-parents", "confirmed_phones", lambda count: ["+221771234567"] * count, 5000),
        ("PUT /members/{member_id}/pupils", "pupil_ids", generate_ids, 200),
        ("PATCH /alerts", "alert_ids", generate_ids, 200),
        ("PATCH /roll-submissions", "submission_ids", generate_ids, 200),
        ("POST /pupils", "first_name", build_text, 60),
        ("GET /pupils", "search", build_text, 120),
        ("POST /excuses", "note", build_text, 300),
        ("PATCH /alerts/{alert_id}", "note", build_text, 1000),
        ("PUT /me/push-token", "push_token", build_text, 1024),
    ],
)
def test_field_returns_422_only_above_its_limit(
    operations, sample, route, field, build_value, max_size
):
    client = sample.create_client("admin")

    at_limit, above_limit = (
        operations[route].send_request(client, sample.values | {field: build_value(size)}, [field])
        for size in (max_size, max_size + 1)
    )

    assert at_limit.status_code not in (413, 422)
    assert list_invalid_fields(above_limit) == [field]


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
