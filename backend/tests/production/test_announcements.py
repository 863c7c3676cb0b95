"""An announcement through the broker, the Celery worker and an HTTP gateway."""

import pytest
from sqlalchemy import update

from nipo.features.notifications.tasks import ANNOUNCEMENT_BATCH_SIZE, ANNOUNCEMENT_THREAD_COUNT
from nipo.models import Notification
from tests.support.accounts import build_headers
from tests.support.factories import create_class, create_pupil, execute_statement
from tests.support.forked_processes import kill_forked_process
from tests.support.messages import create_sms_parents
from tests.support.notifications import count_sent_messages
from tests.support.timeouts import wait_until

BODY = "Meeting on Saturday"


@pytest.fixture
def phones(school):
    return create_sms_parents(
        create_pupil(create_class(school, "5e B")), ANNOUNCEMENT_BATCH_SIZE + 1
    )


@pytest.fixture
def server_url(deployment):
    return deployment.start_server()


@pytest.fixture
def blocked_worker(deployment, server_url, gateway, school, phones, admin_token, http_client):
    """A worker that waits for the gateway's response to the announcement's first SMS."""
    gateway.can_respond.clear()
    http_client.post(
        f"{server_url}/announcements",
        json={"school_id": str(school.id), "audience": "parents", "body": BODY},
        headers=build_headers(admin_token),
    ).raise_for_status()
    worker = deployment.start_worker()
    wait_until(lambda: gateway.requests.qsize() >= ANNOUNCEMENT_THREAD_COUNT)
    return worker


def test_alert_does_not_wait_for_an_announcement(
    blocked_worker, server_url, gateway, submit_absence
):
    submit_absence(server_url)

    wait_until(lambda: any("Fatou" in item.json["body"] for item in gateway.list_requests()))


def test_killed_worker_loses_no_sms(blocked_worker, deployment, gateway, phones):
    kill_forked_process(blocked_worker)
    gateway.can_respond.set()
    # Expires the killed worker's claims.
    execute_statement(update(Notification).values(next_attempt_at=Notification.created_at))

    deployment.start_worker("--beat")

    wait_until(lambda: count_sent_messages() == len(phones))
    assert {request.json["phone"] for request in gateway.list_requests()} == set(phones)
    assert BODY not in deployment.log_path.read_text()
