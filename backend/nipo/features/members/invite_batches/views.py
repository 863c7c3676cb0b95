from apiflask import APIBlueprint
from flask import request

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.members.invite_batches import queries, services
from nipo.features.members.invite_batches.schemas import (
    InviteBatchCreate,
    InviteBatchPreviewResponse,
    InviteBatchResponse,
    InviteBatchScope,
)
from nipo.features.members.invites.queries import build_invite_responses

blueprint = APIBlueprint("invite_batches", __name__)


@blueprint.get("/invites/batch")
@blueprint.input(InviteBatchScope, location="query")
@blueprint.output(InviteBatchPreviewResponse)
def preview_invite_batch(query_data: InviteBatchScope) -> InviteBatchPreviewResponse:
    """Count the people who have not joined, and the SMS that would invite them."""
    server_url = query_data.server_url or request.url_root
    return queries.preview_invite_batch(get_caller(), query_data, server_url)


@blueprint.post("/invites/batch")
@blueprint.input(InviteBatchCreate)
@blueprint.output(InviteBatchResponse)
@open_write_transaction()
def create_invite_batch(json_data: InviteBatchCreate) -> InviteBatchResponse:
    """Give each person who has not joined an invite. A repeat returns the same codes."""
    server_url = json_data.server_url or request.url_root
    invites = services.create_invite_batch(get_caller(), json_data, server_url)
    return InviteBatchResponse(items=build_invite_responses(invites))
