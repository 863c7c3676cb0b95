from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.features.notifications.sms import queries
from nipo.features.notifications.sms.schemas import SmsUsageResponse
from nipo.schemas.base import SchoolQuery

blueprint = APIBlueprint("sms_usage", __name__)


@blueprint.get("/sms-usage")
@blueprint.input(SchoolQuery, location="query")
@blueprint.output(SmsUsageResponse)
def get_sms_usage(query_data: SchoolQuery) -> SmsUsageResponse:
    """Return the school's SMS figures for the current month."""
    return queries.get_sms_usage(get_caller(), query_data)
