from datetime import UTC, datetime, timedelta

import pytest
from flask_jwt_extended import create_access_token, decode_token

from nipo.models import User
from tests.support.accounts import build_headers, create_token, put_push_token
from tests.support.factories import create_client, create_member, create_user, list_rows
from tests.support.responses import UNAUTHORIZED, VALIDATION_FAILED, get_error, list_items
from tests.support.table_search import find_tables_containing


def has_push_token(client):
    return client.get("/me").json["has_push_token"]


def test_get_account_lists_only_active_memberships(teacher_client, teacher, school, other_school):
    create_member(school, "parent", user_id=teacher.user_id, active=False)
    create_member(other_school, "official", user_id=teacher.user_id)

    memberships = teacher_client.get("/me").json["memberships"]

    assert [(item["school"]["name"], item["role"]) for item in memberships] == [
        ("Collège Baobab", "teacher"),
        ("Lycée du Fleuve", "official"),
    ]


def test_update_account_saves_the_language(teacher_client):
    response = teacher_client.patch("/me", json={"language": "fr"})

    assert response.json["language"] == teacher_client.get("/me").json["language"] == "fr"


def test_push_token_moves_to_the_account_that_registers_it(teacher_client, parent_client):
    put_push_token(teacher_client, "device-token")

    put_push_token(parent_client, "device-token")

    assert (has_push_token(teacher_client), has_push_token(parent_client)) == (False, True)


@pytest.mark.parametrize(("push_token", "expected"), [("device-token", True), (None, False)])
def test_push_token_can_be_repeated_or_cleared(parent_client, push_token, expected):
    put_push_token(parent_client, "device-token")

    put_push_token(parent_client, push_token)

    assert has_push_token(parent_client) is expected


@pytest.mark.parametrize("push_token", ["", "a\x00b", "a" * 1025], ids=["empty", "NUL", "long"])
def test_invalid_push_token_returns_422(parent_client, push_token):
    assert get_error(put_push_token(parent_client, push_token)) == VALIDATION_FAILED


def test_sign_out_ends_only_its_own_session(teacher_client, teacher):
    other_client = create_client(teacher.user_id)

    teacher_client.delete("/auth/session")

    assert get_error(teacher_client.get("/me")) == UNAUTHORIZED
    assert other_client.get("/me").status_code == 200


def test_sign_out_clears_the_push_token(parent_client):
    put_push_token(parent_client, "device-token")

    parent_client.delete("/auth/session")

    assert find_tables_containing("device-token") == set()


@pytest.mark.parametrize(("idle_days", "expected_error"), [(179, None), (180, UNAUTHORIZED)])
def test_session_expires_after_180_idle_days(teacher_client, clock, idle_days, expected_error):
    clock.now += timedelta(days=idle_days)

    assert get_error(teacher_client.get("/me")) == expected_error


def test_request_renews_the_session(teacher_client, clock):
    clock.now += timedelta(days=170)
    teacher_client.get("/me")
    clock.now += timedelta(days=170)

    assert teacher_client.get("/me").status_code == 200


def test_delete_account_without_a_membership_deletes_it_immediately(app):
    client = create_client(create_user().id)

    client.delete("/me")

    assert (get_error(client.get("/me")), list_rows(User)) == (UNAUTHORIZED, [])


def test_delete_account_opens_a_request_for_each_membership(
    admin_client, teacher_client, teacher, school
):
    create_member(school, "parent", user_id=teacher.user_id, active=False)

    teacher_client.delete("/me")

    requests = list_items(admin_client, "/deletion-requests")
    assert {request["role"] for request in requests} == {"teacher", "parent"}


def test_token_issued_after_the_system_time_is_accepted(app, anonymous_client, admin):
    current_token = create_token(admin.user_id)
    with app.app_context():
        token = create_access_token(
            decode_token(current_token)["sub"],
            expires_delta=False,
            additional_claims={"iat": datetime.now(UTC) + timedelta(days=1)},
        )

    assert anonymous_client.get("/me", headers=build_headers(token)).status_code == 200
