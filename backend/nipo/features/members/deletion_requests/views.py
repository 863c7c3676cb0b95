from uuid import UUID

from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.members.deletion_requests import queries, services
from nipo.features.members.deletion_requests.schemas import (
    DeletionRequestCreate,
    DeletionRequestPage,
    DeletionRequestQuery,
    DeletionRequestResponse,
    DeletionRequestUpdate,
)

blueprint = APIBlueprint("deletion_requests", __name__)


@blueprint.get("/deletion-requests")
@blueprint.input(DeletionRequestQuery, location="query")
@blueprint.output(DeletionRequestPage)
def list_deletion_requests(query_data: DeletionRequestQuery) -> DeletionRequestPage:
    """List the requests, oldest first."""
    return queries.list_deletion_requests(get_caller(), query_data)


@blueprint.post("/deletion-requests")
@blueprint.input(DeletionRequestCreate)
@blueprint.output(DeletionRequestResponse, status_code=201)
@open_write_transaction()
def create_deletion_request(json_data: DeletionRequestCreate) -> DeletionRequestResponse:
    """End a member's access at once. The member, or an admin on their behalf, can ask."""
    deletion_request = services.create_deletion_request(get_caller(), json_data)
    return queries.build_deletion_request_responses([deletion_request])[0]


@blueprint.patch("/deletion-requests/<uuid:request_id>")
@blueprint.input(DeletionRequestUpdate)
@blueprint.output(DeletionRequestResponse)
@open_write_transaction()
def finish_deletion_request(
    request_id: UUID, json_data: DeletionRequestUpdate
) -> DeletionRequestResponse:
    """Erase the member's personal data, and the account with its last membership."""
    deletion_request = services.finish_deletion_request(get_caller(), request_id, json_data)
    return queries.build_deletion_request_responses([deletion_request])[0]
