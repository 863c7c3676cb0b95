"""The /dev routes, in an application of their own that is mounted beside the API."""

from datetime import datetime
from http import HTTPStatus
from ipaddress import ip_address

from flask import Flask, abort, request

from nipo.features.notifications.tasks import queue_due_notifications
from nipo.features.operations.tasks import refresh_stale_schools
from nipo_dev.fake_notifier import FakeNotifier
from nipo_dev.fixed_clock import FixedClock
from nipo_dev.local_settings import CALLBACK_TOKEN
from nipo_dev.smtp_server import MailMessage


def create_dev_routes(
    api: Flask, mail_messages: list[MailMessage], notifier: FakeNotifier
) -> Flask:
    routes = Flask(__name__)
    # A web page could otherwise reach these routes through a name that resolves to loopback.
    routes.config["TRUSTED_HOSTS"] = ["localhost", "127.0.0.1"]

    @routes.before_request
    def require_loopback_client() -> None:
        """The API listens on the network, for phones, and these routes reveal sign-in codes."""
        if not request.remote_addr or not ip_address(request.remote_addr).is_loopback:
            abort(HTTPStatus.FORBIDDEN)

    @routes.get("/messages")
    def list_messages() -> dict[str, object]:
        return {"mail": mail_messages, "push": notifier.push_messages, "sms": notifier.sms_messages}

    @routes.post("/sms-replies")
    def send_reply() -> tuple[str, int]:
        """Takes the sender's `phone` and the `body`."""
        return post_callback("/gateway/inbound", request.get_json())

    @routes.post("/sms-reports")
    def send_report() -> tuple[str, int]:
        """Report `status` for the last SMS to `phone`."""
        report = request.get_json()
        message_ids = [sms.id for sms in notifier.sms_messages if sms.phone == report["phone"]]
        if not message_ids:
            abort(HTTPStatus.NOT_FOUND, f"no SMS was sent to phone={report['phone']}")
        return post_callback(
            "/gateway/reports", {"id": message_ids[-1], "status": report["status"]}
        )

    def post_callback(path: str, body: object) -> tuple[str, int]:
        response = api.test_client().post(path, query_string={"token": CALLBACK_TOKEN}, json=body)
        return response.text, response.status_code

    @routes.put("/sms-gateway")
    def set_sms_gateway_state() -> tuple[str, int]:
        notifier.is_sms_gateway_up = request.get_json()["is_up"]
        return "", 204

    @routes.put("/clock")
    def set_clock() -> tuple[str, int]:
        api.extensions["clock"] = FixedClock(datetime.fromisoformat(request.get_json()["now"]))
        return "", 204

    @routes.post("/periodic-tasks")
    def run_periodic_tasks() -> tuple[str, int]:
        """Run the tasks that depend on the clock, which the worker's schedule does not follow."""
        for task in (refresh_stale_schools, queue_due_notifications):
            with api.app_context():
                task()
        return "", 204

    return routes
