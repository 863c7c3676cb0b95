"""50 teachers submit their rolls simultaneously, with 300 sockets open."""

from collections import Counter
from contextlib import ExitStack
from functools import partial
from types import SimpleNamespace

import pytest

from nipo.models import Alert, Notification
from nipo_dev.sockets import open_authenticated_socket, receive_event
from tests.support import factories
from tests.support.deployment import create_deployment
from tests.support.load import (
    assert_rolls_match_payloads,
    create_school_in_term,
    create_timetables,
    list_stored_client_ids,
    run_simultaneously,
)

SOCKETS_PER_TEACHER = 6


@pytest.fixture(scope="module")
def burst(deployed_app, put_roll):
    """Ten lessons get a second submission, and ten other submissions are sent twice."""
    with create_deployment(deployed_app) as deployment, ExitStack() as exit_stack:
        school = create_school_in_term()
        admin = factories.create_member(school, "admin")
        lessons = [lesson for (lesson,) in create_timetables(school, teacher_count=50, day_count=1)]
        server_url = deployment.start_server()
        sockets = [
            exit_stack.enter_context(open_authenticated_socket(server_url, lesson.token))
            for lesson in lessons * SOCKETS_PER_TEACHER
        ]
        submissions = [(lesson, lesson.build_payload()) for lesson in lessons + lessons[::5]]
        retries = submissions[1:50:5]
        responses = run_simultaneously(
            [partial(put_roll, server_url, *submission) for submission in submissions + retries]
        )
        payloads = [payload for _, payload in submissions]
        yield SimpleNamespace(
            school=school, admin=admin, sockets=sockets, payloads=payloads, responses=responses
        )


def test_only_the_retries_are_duplicates(burst):
    outcomes = Counter(item.raise_for_status().json()["outcome"] for item in burst.responses)

    assert outcomes == {"applied": 60, "duplicate": 10}


def test_each_submission_is_stored_once(burst):
    assert list_stored_client_ids() == sorted(payload["client_id"] for payload in burst.payloads)


def test_each_roll_holds_its_last_submission(burst):
    assert_rolls_match_payloads(burst.school, burst.payloads)


def test_the_absent_pupil_of_each_class_gets_one_alert_of_each_kind(burst):
    alert_counts = Counter(alert.kind for alert in factories.list_rows(Alert))

    assert alert_counts == {"repeated_absence": 5, "low_rate": 5}


def test_admin_gets_one_notification_for_each_alert(burst):
    recipient_ids = [row.recipient_member_id for row in factories.list_rows(Notification)]

    assert recipient_ids == [burst.admin.id] * 10


def test_every_socket_receives_a_change_event(burst):
    assert {receive_event(connection)[0] for connection in burst.sockets} == {"change"}
