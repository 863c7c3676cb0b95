"""Several processes that share Redis, and a Redis that fails."""

import signal
from functools import partial

import pytest
from celery import Celery

from nipo.integrations.task_queue import publish_send_tasks
from nipo.models import Notification
from nipo_dev.sockets import (
    open_authenticated_socket,
    open_socket,
    receive_event,
    request_socket_id,
)
from tests.support.accounts import build_headers
from tests.support.factories import list_rows
from tests.support.load import run_simultaneously
from tests.support.members import INVITE_INVALID
from tests.support.network import reserve_faulty_port
from tests.support.notifications import count_sent_messages
from tests.support.redis_server import serve_redis
from tests.support.responses import RATE_LIMITED, get_error
from tests.support.timeouts import wait_until

TASK_COPY_COUNT = 20


@pytest.fixture
def redis(tmp_path):
    with serve_redis(tmp_path) as server:
        yield server


@pytest.fixture
def request_code(http_client):
    def post_code_request(server_url, email):
        return http_client.post(f"{server_url}/auth/code", json={"email": email})

    return post_code_request


def count_idle_workers(redis):
    return sum(client["cmd"] == "brpop" for client in redis.client.client_list())


def test_roll_on_one_server_reaches_a_socket_on_another(
    redis, deployment, submit_absence, admin_token
):
    roll_url, socket_url = (deployment.start_server(REDIS_URL=redis.url) for _ in range(2))
    with open_authenticated_socket(socket_url, admin_token) as connection:
        wait_until(redis.client.pubsub_channels)

        submit_absence(roll_url)

        assert {receive_event(connection)[1]["topic"] for _ in range(2)} == {"alerts", "rolls"}


def test_roll_skips_its_own_socket_on_another_server(
    redis, deployment, submit_absence, admin_token, http_client, school
):
    roll_url, socket_url = (deployment.start_server(REDIS_URL=redis.url) for _ in range(2))
    with open_socket(socket_url) as connection:
        socket_id = request_socket_id(connection, admin_token)
        wait_until(redis.client.pubsub_channels)

        submit_absence(roll_url, socket_id=socket_id)
        # The event of this request marks the end of the roll's events.
        http_client.patch(
            f"{roll_url}/schools/{school.id}",
            json={"city": "Mbour"},
            headers=build_headers(admin_token),
        ).raise_for_status()

        topics = iter(lambda: receive_event(connection)[1]["topic"], "school")
        assert list(topics) == ["alerts"]


def test_servers_share_a_rate_limit(redis, deployment, request_code):
    server_urls = [deployment.start_server(REDIS_URL=redis.url) for _ in range(2)]

    errors = [get_error(request_code(url, "awa@example.org")) for url in server_urls * 3]

    assert errors == [None] * 5 + [RATE_LIMITED]


def test_two_workers_send_a_repeatedly_queued_message_once(
    redis, deployment, gateway, submit_absence
):
    submit_absence(deployment.start_server())
    for name in ("first", "second"):
        deployment.start_worker("--hostname", name, REDIS_URL=redis.url)
    wait_until(lambda: count_idle_workers(redis) == 2)

    with Celery(broker=redis.url, set_as_current=False) as celery:
        for row in list_rows(Notification) * TASK_COPY_COUNT:
            publish_send_tasks(celery, [row.id])

    wait_until(lambda: count_sent_messages() == 1 and redis.client.llen("celery") == 0)
    assert gateway.requests.qsize() == 1


@pytest.mark.parametrize("fault", ["refused", "unresponsive"])
def test_requests_succeed_without_redis(deployment, submit_absence, request_code, fault):
    with reserve_faulty_port(fault) as port:
        server_url = deployment.start_server(REDIS_URL=f"redis://127.0.0.1:{port}")
        calls = [partial(request_code, server_url, f"{index}@example.org") for index in range(8)]

        assert {response.status_code for response in run_simultaneously(calls)} == {204}
        submit_absence(server_url)

    assert {row.state for row in list_rows(Notification)} == {"pending"}


def test_rate_limit_applies_after_redis_stops(redis, deployment, http_client, admin_token):
    redeem_invite = partial(
        http_client.post,
        f"{deployment.start_server(REDIS_URL=redis.url)}/invites/redeem",
        json={"code": "AAAAAA", "display_name": "Paul Mendy"},
        headers=build_headers(admin_token),
    )
    redis.process.kill()
    redis.process.wait()

    errors = [get_error(redeem_invite()) for _ in range(11)]

    assert errors == [INVITE_INVALID] * 10 + [RATE_LIMITED]


def test_message_is_sent_after_redis_resumes(redis, deployment, gateway, submit_absence):
    deployment.start_worker("--beat", REDIS_URL=redis.url)
    server_url = deployment.start_server(REDIS_URL=redis.url)
    wait_until(lambda: count_idle_workers(redis) == 1)
    redis.process.send_signal(signal.SIGSTOP)
    submit_absence(server_url)
    wait_until(lambda: "a call in queue task_publisher failed" in deployment.log_path.read_text())

    redis.process.send_signal(signal.SIGCONT)

    assert gateway.receive_request().json["channel"] == "sms"
