from apiflask import APIBlueprint

from nipo.features.operations.server_info.queries import find_most_common_country
from nipo.features.operations.server_info.rules import API_VERSION
from nipo.features.operations.server_info.schemas import ServerInfoResponse
from nipo.integrations.notifier import is_channel_configured
from nipo.rules.enums import NotificationChannel

blueprint = APIBlueprint("server_info", __name__)


@blueprint.get("/server")
@blueprint.output(ServerInfoResponse)
def get_server_info() -> ServerInfoResponse:
    """Identify this address as a Nipo server, and describe how to sign in to it."""
    return ServerInfoResponse(
        product="nipo",
        api_version=API_VERSION,
        has_sms_gateway=is_channel_configured(NotificationChannel.SMS),
        country=find_most_common_country(),
    )
