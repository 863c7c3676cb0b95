from collections import Counter
from functools import partial

import pytest

from nipo.models import Alert, Member, Notification, TimetableSlot
from tests.support import factories
from tests.support.accounts import build_headers, create_token
from tests.support.load import (
    assert_rolls_match_payloads,
    create_timetables,
    list_stored_client_ids,
    run_simultaneously,
)
from tests.support.sockets import receive_event

SOCKETS_PER_TEACHER = 6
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


def test_50_teachers_submit_at_once_with_300_sockets_open(
    deployment, school, admin, put_roll, connect_socket
):
    lessons = [lesson for (lesson,) in create_timetables(school, teacher_count=50, day_count=1)]
    server_url = deployment.start_server()
    sockets = [connect_socket(server_url, item.token) for item in lessons * SOCKETS_PER_TEACHER]
    # Ten lessons get a second submission, and ten other uploads are sent twice.
    uploads = [(lesson, lesson.build_payload()) for lesson in lessons + lessons[::5]]
    retries = uploads[1:50:5]

    responses = run_simultaneously(
        [partial(put_roll, server_url, *upload) for upload in uploads + retries]
    )

    payloads = [payload for _, payload in uploads]
    outcomes = Counter(response.raise_for_status().json()["outcome"] for response in responses)
    alert_counts = Counter(alert.kind for alert in factories.list_rows(Alert))
    assert outcomes == {"applied": 60, "duplicate": 10}
    assert list_stored_client_ids() == sorted(payload["client_id"] for payload in payloads)
    assert_rolls_match_payloads(school, payloads)
    # One girl in each of the five classes has missed ten lessons.
    assert alert_counts == {"repeated_absence": 5, "low_rate": 5}
    assert [row.recipient_member_id for row in factories.list_rows(Notification)] == [admin.id] * 10
    assert {receive_event(connection)[0] for connection in sockets} == {"change"}


def test_only_one_of_two_concurrent_users_redeems_an_invite(school, admin_client, race_requests):
    for _ in range(RACE_COUNT):
        invite = admin_client.post("/invites", json={"school_id": school.id, "role": "teacher"})
        payload = {"code": invite.json["code"], "display_name": "Paul Mendy"}
        requests = [(create_token(factories.create_user().id), payload) for _ in range(2)]

        assert race_requests("/invites/redeem", requests) == {(200, None), (422, "invite_invalid")}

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
