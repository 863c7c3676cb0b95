from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.alerts import queries, services
from nipo.features.alerts.detail.queries import get_alert_detail
from nipo.features.alerts.preview.queries import preview_alerts
from nipo.features.alerts.preview.schemas import AlertPreviewQuery, AlertPreviewResponse
from nipo.features.alerts.priority import queries as priority_queries
from nipo.features.alerts.priority.schemas import FollowUpPriorityPage, FollowUpPriorityQuery
from nipo.features.alerts.schemas import (
    AlertBatchUpdate,
    AlertDetailResponse,
    AlertPage,
    AlertQuery,
    AlertResponse,
    AlertUpdate,
)

blueprint = APIBlueprint("alerts", __name__)


@blueprint.get("/alerts")
@blueprint.input(AlertQuery, location="query")
@blueprint.output(AlertPage)
def list_alerts(query_data: AlertQuery) -> AlertPage:
    return queries.list_alerts(get_caller(), query_data)


@blueprint.get("/alert-preview")
@blueprint.input(AlertPreviewQuery, location="query")
@blueprint.output(AlertPreviewResponse)
def get_alert_preview(query_data: AlertPreviewQuery) -> AlertPreviewResponse:
    """Count the pupils who meet the given thresholds today."""
    return preview_alerts(get_caller(), query_data)


@blueprint.get("/alerts/<uuid:alert_id>")
@blueprint.output(AlertDetailResponse)
def get_alert(alert_id: UUID) -> AlertDetailResponse:
    return get_alert_detail(get_caller(), alert_id)


@blueprint.patch("/alerts/<uuid:alert_id>")
@blueprint.input(AlertUpdate)
@blueprint.output(AlertResponse)
@open_write_transaction()
def update_alert(alert_id: UUID, json_data: AlertUpdate) -> AlertResponse:
    services.update_alert(get_caller(), alert_id, json_data)
    return queries.get_alert(get_caller(), alert_id)


@blueprint.patch("/alerts")
@blueprint.input(AlertBatchUpdate)
@blueprint.output({}, status_code=204)
@open_write_transaction()
def update_alerts(json_data: AlertBatchUpdate) -> str:
    services.update_alerts(get_caller(), json_data)
    return ""


@blueprint.get("/analysis/follow-up-priority")
@blueprint.input(FollowUpPriorityQuery, location="query")
@blueprint.output(FollowUpPriorityPage)
def list_follow_up_priority(query_data: FollowUpPriorityQuery) -> FollowUpPriorityPage:
    return priority_queries.list_follow_up_priority(get_caller(), query_data)
