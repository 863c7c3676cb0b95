"""The size limits that docs/api.md lists."""

from io import BytesIO
from uuid import uuid4

import pytest

from tests.support.responses import FORBIDDEN, get_error, list_invalid_fields

MAX_BODY_BYTES = 512 * 1024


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

    # Generated ids pass validation, and then name no resource.
    assert get_error(at_limit) in (None, FORBIDDEN, (409, "class_pupils_changed"))
    assert list_invalid_fields(above_limit) == [field]
