from apiflask import APIBlueprint

from nipo.schemas.accounts import AccountResponse, MembershipResponse
from nipo.views.authentication import get_caller

blueprint = APIBlueprint("accounts", __name__)


@blueprint.get("/me")
@blueprint.output(AccountResponse)
def get_account() -> AccountResponse:
    """Get the signed-in user and their active memberships."""
    caller = get_caller()
    return AccountResponse(
        id=caller.user.id,
        email=caller.user.email,
        language=caller.user.language,
        has_push_token=caller.user.push_token is not None,
        memberships=[MembershipResponse.model_validate(member) for member in caller.members],
    )
