"""An admin, who also teaches, is revoked while the server waits for her request's body."""

from functools import partial

import pytest

from tests.support.delayed_body import DelayedBody
from tests.support.factories import create_client, create_member
from tests.support.members import patch_member
from tests.support.responses import FORBIDDEN, get_error


@pytest.fixture
def other_admin(school):
    return create_member(school, "admin", "Binta Faye")


@pytest.fixture
def teaching_member(school, admin):
    return create_member(school, "teacher", user_id=admin.user_id)


@pytest.fixture
def send_during_revocation(admin, admin_client, other_admin, teaching_member):
    revoke_admin = partial(patch_member, create_client(other_admin.user_id), admin, active=False)
    return lambda method, path, **body: admin_client.open(
        path,
        method=method,
        content_type="application/json",
        input_stream=DelayedBody(body, revoke_admin),
    )


def test_deletion_request_for_another_admin_returns_403(
    send_during_revocation, other_admin, teaching_member
):
    response = send_during_revocation(
        "POST",
        "/deletion-requests",
        member_id=other_admin.id,
        successor_member_id=teaching_member.id,
    )

    assert get_error(response) == FORBIDDEN


def test_own_deletion_request_with_a_successor_returns_403(send_during_revocation, admin, teacher):
    response = send_during_revocation(
        "POST", "/deletion-requests", member_id=admin.id, successor_member_id=teacher.id
    )

    assert get_error(response) == FORBIDDEN


def test_member_revocation_returns_403(send_during_revocation, teacher):
    response = send_during_revocation("PATCH", f"/members/{teacher.id}", active=False)

    assert get_error(response) == FORBIDDEN
