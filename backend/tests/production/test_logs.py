"""Everything that gunicorn and the worker write, on either output stream."""

import json
import socket

import httpx
from sqlalchemy import text

from nipo.integrations.task_queue import publish_send_tasks
from tests.support.accounts import build_headers
from tests.support.application import application_under_test, open_system_session
from tests.support.timeouts import wait_until

NAME = "aissatou"


def read_log_entries(deployment, **expected_fields):
    entries = map(json.loads, deployment.log_path.read_text().splitlines())
    return [entry for entry in entries if expected_fields.items() <= entry.items()]


def send_malformed_request(server_url):
    url = httpx.URL(server_url)
    with socket.create_connection((url.host, url.port)) as connection:
        connection.sendall(f"GET /pupils?search=a {NAME} HTTP/1.1\r\n\r\n".encode())
        connection.recv(1)


def test_server_logs_requests_without_their_input(deployment, http_client, admin_token):
    server_url = deployment.start_server()

    http_client.get(f"{server_url}/pupils?search={NAME}", headers=build_headers(admin_token))
    http_client.get(f"{server_url}/{NAME}")
    for _ in range(6):
        http_client.post(f"{server_url}/auth/code", json={"email": f"{NAME}@example.org"})
    http_client.get(f"{server_url}/socket.io/?sid={NAME}", headers={"Upgrade": "websocket"})
    send_malformed_request(server_url)

    entries = read_log_entries(deployment, event="request")
    assert {(entry["route"], entry["status"]) for entry in entries} >= {
        ("/pupils", 200),
        (None, 404),
        ("/auth/code", 429),
    }
    assert read_log_entries(deployment, event="Invalid request")
    assert NAME not in deployment.log_path.read_text()


def test_server_logs_an_exception_under_the_request_id(deployment, http_client, admin_token):
    server_url = deployment.start_server()
    with open_system_session() as session:
        # Loading the row raises an error that quotes this value.
        session.execute(text("UPDATE school SET timezone = :name"), {"name": NAME})

    response = http_client.get(f"{server_url}/me", headers=build_headers(admin_token))

    error, request = read_log_entries(deployment, request_id=response.headers["X-Request-ID"])
    assert (error["exceptions"][0]["type"], request["status"]) == ("ZoneInfoNotFoundError", 500)
    assert NAME not in deployment.log_path.read_text()


def test_worker_logs_a_failed_task_without_its_values(deployment):
    publish_send_tasks(application_under_test.get().extensions["celery"], [NAME])

    deployment.start_worker()

    wait_until(lambda: "exceptions" in deployment.log_path.read_text())
    assert read_log_entries(deployment, level="error", task="send_notification")
    assert NAME not in deployment.log_path.read_text()
