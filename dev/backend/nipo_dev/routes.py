"""The /dev routes, in an application of their own that is mounted beside the API."""

from datetime import datetime

from flask import Flask, request

from nipo_dev.fake_notifier import FakeNotifier
from nipo_dev.fixed_clock import FixedClock
from nipo_dev.smtp_server import MailMessage


def create_dev_routes(
    api: Flask, mail_messages: list[MailMessage], notifier: FakeNotifier
) -> Flask:
    routes = Flask(__name__)

    @routes.get("/messages")
    def list_messages() -> dict[str, object]:
        return {"mail": mail_messages, "push": notifier.push_messages, "sms": notifier.sms_messages}

    @routes.put("/clock")
    def set_clock() -> tuple[str, int]:
        api.extensions["clock"] = FixedClock(datetime.fromisoformat(request.get_json()["now"]))
        return "", 204

    return routes
