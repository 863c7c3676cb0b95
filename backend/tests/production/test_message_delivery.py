"""An alert's message through gunicorn, the broker, the Celery worker and an HTTP gateway."""

import sqlite3
from contextlib import closing
from datetime import timedelta

import httpx
import pytest

from nipo.integrations.clock import read_system_clock
from nipo.integrations.task_queue import BROKER_TIMEOUT_SECONDS
from nipo.models import Notification
from nipo.rules.periods import get_week_range
from tests.support import factories
from tests.support.deployment import create_deployment
from tests.support.network import (
    authenticate_socket,
    get_client_token,
    open_socket,
    receive_event,
    reserve_faulty_port,
    serve_gateway,
    wait_until,
)
from tests.support.rolls import build_roll_payload

# A roll that waited for the broker or the gateway would exceed this.
ROLL_TIMEOUT_SECONDS = BROKER_TIMEOUT_SECONDS - 0.5


@pytest.fixture
def gateway():
    with serve_gateway() as gateway:
        yield gateway


@pytest.fixture
def deployment(tmp_path, gateway):
    with create_deployment(tmp_path, notifier_url=gateway.url) as deployment:
        yield deployment


@pytest.fixture
def school(deployment):
    """A school whose term starts on this week's Monday, and where one absence opens an alert."""
    monday = get_week_range(read_system_clock().date()).start_date
    return factories.create_school(
        term_start=monday, term_end=monday + timedelta(days=60), alert_absences=1
    )


@pytest.fixture
def submit_absence(school, class_group, teacher, admin_client):
    """A function that opens an alert for a new pupil, whose parent gets an SMS."""
    slot = factories.create_slot(class_group, teacher, weekday=1)
    parent = factories.create_member(school, "parent", user_id=None, phone="+221771234567")

    def submit_roll(server_url):
        pupil = factories.create_pupil(class_group, "Fatou")
        factories.create_parent_link(parent, pupil)
        httpx.put(
            f"{server_url}/rolls",
            json=build_roll_payload(slot, [pupil], school.term_start, absent=[pupil]),
            headers={"Authorization": f"Bearer {get_client_token(admin_client)}"},
            timeout=ROLL_TIMEOUT_SECONDS,
        ).raise_for_status()

    return submit_roll


def count_sent_messages():
    return len(factories.list_rows(Notification, Notification.state == "sent"))


def test_message_goes_out_once_after_two_workers_start(deployment, gateway, submit_absence):
    submit_absence(deployment.start_server())

    deployment.start_worker("--beat")
    deployment.start_worker()

    wait_until(lambda: count_sent_messages() == 1)
    assert [request.json["phone"] for request in gateway.requests.queue] == ["+221771234567"]


def test_message_goes_out_after_the_gateway_recovers(deployment, gateway, submit_absence):
    deployment.start_worker("--beat")
    gateway.status = 500
    submit_absence(deployment.start_server())
    failed_request = gateway.receive_request()

    gateway.status = 200

    assert gateway.receive_request().json == failed_request.json
    wait_until(lambda: count_sent_messages() == 1)


def test_roll_saves_while_the_gateway_hangs(deployment, gateway, submit_absence):
    deployment.start_worker()
    server_url = deployment.start_server()
    gateway.can_answer.clear()
    submit_absence(server_url)
    gateway.receive_request()

    submit_absence(server_url)

    assert count_sent_messages() == 0
    gateway.can_answer.set()
    wait_until(lambda: count_sent_messages() == 2)


def test_roll_saves_while_the_sqlite_broker_is_locked(deployment, gateway, submit_absence):
    server_url = deployment.start_server()
    with closing(sqlite3.connect(deployment.settings.data_directory / "broker.sqlite3")) as broker:
        broker.execute("BEGIN EXCLUSIVE")

        submit_absence(server_url)

    deployment.start_worker("--beat")
    assert gateway.receive_request().json["channel"] == "sms"


@pytest.mark.parametrize("fault", ["down", "hanging"])
def test_roll_saves_without_redis(deployment, submit_absence, fault):
    with reserve_faulty_port(fault) as port:
        submit_absence(deployment.start_server(REDIS_URL=f"redis://127.0.0.1:{port}"))

    assert {row.state for row in factories.list_rows(Notification)} == {"pending"}


def test_roll_reaches_a_socket_under_gunicorn(deployment, submit_absence, admin_client):
    server_url = deployment.start_server()
    with open_socket(server_url) as connection:
        authenticate_socket(connection, {"token": get_client_token(admin_client)})

        submit_absence(server_url)

        assert {receive_event(connection)[1]["topic"] for _ in range(2)} == {"alerts", "rolls"}
