from functools import partial

import pytest

from nipo.models import Member, TimetableSlot
from tests.support import factories
from tests.support.accounts import build_headers, create_token
from tests.support.load import (
    run_simultaneously,
)
from tests.support.members import INVITE_INVALID, post_invite

RACE_COUNT = 10


@pytest.fixture
def race_requests(deployment, http_client):
    """A function that posts two (token, payload) pairs at once, each to its own server process."""
    server_urls = [deployment.start_server(), deployment.start_server()]

    def post_simultaneously(path, requests):
        calls = [
            partial(http_client.post, f"{url}{path}", json=payload, headers=build_headers(token))
            for url, (token, payload) in zip(server_urls, requests, strict=True)
        ]
        return {(item.status_code, item.json().get("code")) for item in run_simultaneously(calls)}

    return post_simultaneously


def test_only_one_of_two_concurrent_users_redeems_an_invite(school, admin_client, race_requests):
    for _ in range(RACE_COUNT):
        invite = post_invite(admin_client, school, "teacher")
        payload = {"code": invite.json["code"], "display_name": "Paul Mendy"}
        requests = [(create_token(factories.create_user().id), payload) for _ in range(2)]

        assert race_requests("/invites/redeem", requests) == {(200, None), INVITE_INVALID}

    assert len(factories.list_rows(Member, Member.role == "teacher")) == RACE_COUNT


def test_only_one_of_two_concurrent_overlapping_slots_is_created(
    school, class_group, teacher, race_requests
):
    tokens = [create_token(factories.create_member(school, "admin").user_id) for _ in range(2)]
    slot_fields = {
        "class_id": str(class_group.id),
        "teacher_member_id": str(teacher.id),
        "subject": "Mathematics",
        "weekday": 1,
    }
    for hour in range(RACE_COUNT):
        requests = [
            (tokens[0], slot_fields | {"start": f"{hour:02}:00", "end": f"{hour:02}:40"}),
            (tokens[1], slot_fields | {"start": f"{hour:02}:15", "end": f"{hour:02}:55"}),
        ]

        assert race_requests("/slots", requests) == {(201, None), (422, "slot_overlap")}

    assert len(factories.list_rows(TimetableSlot)) == RACE_COUNT
