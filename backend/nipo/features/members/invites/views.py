from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.members.invites import queries, services
from nipo.features.members.invites.schemas import (
    InviteCreate,
    InvitePage,
    InviteQuery,
    InviteRedemption,
    InviteResponse,
)
from nipo.features.members.queries import build_member_response
from nipo.features.members.schemas import MemberResponse
from nipo.web.rate_limits import limiter

blueprint = APIBlueprint("invites", __name__)

FAILED_REDEMPTION_LIMIT_PER_USER = "10 per 15 minutes; 30 per day"
FAILED_REDEMPTION_LIMIT_PER_ADDRESS = "300 per 15 minutes"


def _is_failure(response: Response) -> bool:
    """Omit 429: a limited account would otherwise use up the limit of its whole address."""
    if response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        # The app sends display_name only after a 422 for that field.
        return "code" in response.get_json()["fields"]
    return response.status_code == HTTPStatus.CONFLICT


@blueprint.get("/invites")
@blueprint.input(InviteQuery, location="query")
@blueprint.output(InvitePage)
def list_invites(query_data: InviteQuery) -> InvitePage:
    """List the invites that can still be redeemed, newest first."""
    return queries.list_invites(get_caller(), query_data)


@blueprint.post("/invites")
@blueprint.input(InviteCreate)
@blueprint.output(InviteResponse, status_code=201)
@open_write_transaction()
def create_invite(json_data: InviteCreate) -> InviteResponse:
    invite = services.create_invite(get_caller(), json_data)
    return queries.build_invite_responses([invite])[0]


@blueprint.delete("/invites/<uuid:invite_id>")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def revoke_invite(invite_id: UUID) -> str:
    """Delete an unused invite, and the parent who was added only for it."""
    services.revoke_invite(get_caller(), invite_id)
    return ""


@blueprint.post("/invites/redeem")
@limiter.limit(FAILED_REDEMPTION_LIMIT_PER_ADDRESS, deduct_when=_is_failure)
@limiter.limit(
    FAILED_REDEMPTION_LIMIT_PER_USER,
    key_func=lambda: str(get_caller().user.id),
    deduct_when=_is_failure,
)
@blueprint.input(InviteRedemption)
@blueprint.output(MemberResponse)
@open_write_transaction()
def redeem_invite(json_data: InviteRedemption) -> MemberResponse:
    """Join the invite's school. For a user who is already a parent there, add its pupils.

    The user who redeemed the code receives the same membership again.
    """
    member = services.redeem_invite(get_caller(), json_data)
    return build_member_response(get_caller(), member)
