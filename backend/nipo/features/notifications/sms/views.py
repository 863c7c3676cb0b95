from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.features.notifications.sms import queries
from nipo.features.notifications.sms.schemas import SmsUsageQuery, SmsUsageResponse

blueprint = APIBlueprint("sms_usage", __name__)


@blueprint.get("/sms-usage")
@blueprint.input(SmsUsageQuery, location="query")
@blueprint.output(SmsUsageResponse)
def get_sms_usage(query_data: SmsUsageQuery) -> SmsUsageResponse:
    """Return the school's SMS figures for the current month."""
    return queries.fetch_sms_usage(get_caller(), query_data)
