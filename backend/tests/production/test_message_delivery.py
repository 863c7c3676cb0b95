"""An alert's message through gunicorn, the broker, the Celery worker and an HTTP gateway."""

import sqlite3
from contextlib import closing

from nipo_dev.sockets import (
    open_authenticated_socket,
    receive_event,
)
from tests.support.notifications import count_sent_messages
from tests.support.timeouts import wait_until


def test_message_is_sent_once_after_two_workers_start(deployment, gateway, submit_absence):
    submit_absence(deployment.start_server())

    deployment.start_worker("--beat")
    deployment.start_worker()

    wait_until(lambda: count_sent_messages() == 1)
    assert [request.json["phone"] for request in gateway.list_requests()] == ["+221771234567"]


def test_message_is_sent_after_the_gateway_recovers(deployment, gateway, submit_absence):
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
    gateway.can_respond.clear()
    submit_absence(server_url)
    gateway.receive_request()

    submit_absence(server_url)

    assert count_sent_messages() == 0
    gateway.can_respond.set()
    # The first send can have reached its timeout by now.
    wait_until(lambda: count_sent_messages() >= 1)


def test_roll_saves_while_the_sqlite_broker_is_locked(deployment, gateway, submit_absence):
    server_url = deployment.start_server()
    with closing(sqlite3.connect(deployment.settings.broker_path)) as broker:
        broker.execute("BEGIN EXCLUSIVE")

        submit_absence(server_url)

    deployment.start_worker("--beat")
    assert gateway.receive_request().json["channel"] == "sms"


def test_roll_reaches_a_socket_under_gunicorn(deployment, submit_absence, admin_token):
    server_url = deployment.start_server()
    with open_authenticated_socket(server_url, admin_token) as connection:
        submit_absence(server_url)

        assert {receive_event(connection)[1]["topic"] for _ in range(2)} == {"alerts", "rolls"}
