"""Readers of API responses."""

import json

from flask.testing import FlaskClient

UNAUTHORIZED = (401, "unauthorized")
FORBIDDEN = (403, "forbidden")
VALIDATION_FAILED = (422, "validation_failed")
RATE_LIMITED = (429, "rate_limited")
CODE_INVALID = (422, "code_invalid")

# The API errors that get_error has not read. conftest.py fails a test that leaves one.
unchecked_errors = set()


class ErrorRecordingClient(FlaskClient):
    def open(self, *arguments, **options):
        response = super().open(*arguments, **options)
        if response.status_code >= 400 and response.is_json:
            unchecked_errors.add(response)
        return response


def read_json(response):
    assert response.status_code < 300, response.json
    return response.json


def get_error(response):
    """Return the status and the code of an error, or None for a successful response."""
    if response.status_code < 300:
        return None
    unchecked_errors.discard(response)
    return response.status_code, json.loads(response.text)["code"]


def read_text_or_refusal(response):
    """Return the body of a successful or a forbidden request."""
    assert get_error(response) in (None, FORBIDDEN)
    return response.text


def list_invalid_fields(response):
    assert get_error(response) == VALIDATION_FAILED
    return list(response.json["fields"])


def list_items(client, path, **query):
    return read_json(client.get(path, query_string=query or None))["items"]


def list_values(client, path, field_name, **query):
    return [item[field_name] for item in list_items(client, path, **query)]
