"""The gateway's callbacks. A gateway repeats any that fails, so unusable values get a 200 too."""

import logging
from secrets import compare_digest
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, request

from nipo.errors import ForbiddenError
from nipo.features.messages.gateway import services
from nipo.features.messages.gateway.rules import parse_sender, read_field
from nipo.features.messages.gateway.schemas import CallbackQuery
from nipo.features.notifications.delivery.services import record_delivery_report
from nipo.integrations.gateway.config import get_gateway_config
from nipo.settings import get_settings

blueprint = APIBlueprint("gateway", __name__)

logger = logging.getLogger(__name__)


@blueprint.get("/gateway/reports", endpoint="receive_report_by_query")
@blueprint.post("/gateway/reports")
@blueprint.input(CallbackQuery, location="query")
@blueprint.output({}, content_type="text/plain")
def receive_report(query_data: CallbackQuery) -> Response:
    """Record a delivery report: by default `id`, and `status` (`delivered` or `failed`)."""
    values = _read_callback(query_data)
    fields = get_gateway_config().reports
    try:
        notification_id = UUID(read_field(values, fields.id))
    except ValueError:
        logger.warning("a report has no message id at reports.id=%s", fields.id)
    else:
        if status := fields.statuses.get(read_field(values, fields.status)):
            record_delivery_report(notification_id, status)
    return _build_acknowledgment()


@blueprint.get("/gateway/inbound", endpoint="receive_sms_by_query")
@blueprint.post("/gateway/inbound")
@blueprint.input(CallbackQuery, location="query")
@blueprint.output({}, content_type="text/plain")
def receive_sms(query_data: CallbackQuery) -> Response:
    """Record an SMS from a parent: by default `id`, `phone` and `body`."""
    values = _read_callback(query_data)
    fields = get_gateway_config().inbound
    phone = parse_sender(read_field(values, fields.phone), fields.country)
    body = read_field(values, fields.body)
    if phone and body:
        services.receive_sms(read_field(values, fields.id), phone, body)
    else:
        logger.warning(
            "an SMS lacks a valid inbound.phone=%s or inbound.body=%s", fields.phone, fields.body
        )
    return _build_acknowledgment()


def _read_callback(query: CallbackQuery) -> dict[str, object]:
    """Check the token, and return the values of the query string, the form and the JSON body."""
    expected_token = get_settings().notifier_callback_token
    if expected_token is None or not compare_digest(query.token.encode(), expected_token.encode()):
        raise ForbiddenError("token is not the value of NOTIFIER_CALLBACK_TOKEN")
    body = request.get_json(silent=True)
    return {**request.values.to_dict(), **(body if isinstance(body, dict) else {})}


def _build_acknowledgment() -> Response:
    """Kannel treats 204 as a failure, and can send a response's body to the parent."""
    return Response(mimetype="text/plain")
