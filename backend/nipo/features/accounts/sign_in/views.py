from apiflask import APIBlueprint
from flask import request

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.accounts.codes.rate_limits import limit_codes_per_address
from nipo.features.accounts.codes.services import InvalidCodeError
from nipo.features.accounts.sessions.services import end_session
from nipo.features.accounts.sign_in import services
from nipo.features.accounts.sign_in.schemas import SessionCreate, SessionResponse, SignInCodeCreate
from nipo.features.accounts.sms_codes.services import require_sms_gateway
from nipo.web.rate_limits import limiter

blueprint = APIBlueprint("sign_in", __name__)

CODE_LIMIT_PER_INVITE = "10 per day"
# A whole staff room, or a carrier's NAT, shares one address.
LIMIT_PER_IP_ADDRESS = "600 per 15 minutes"


def _get_sms_invite_code() -> str:
    payload = SignInCodeCreate.model_validate(request.get_json())
    return (payload.invite_code or "") if payload.phone else ""


# Not on the route, where the retries during a gateway outage would use up a day's codes.
@limit_codes_per_address
@limiter.limit(
    CODE_LIMIT_PER_INVITE,
    key_func=_get_sms_invite_code,
    exempt_when=lambda: not _get_sms_invite_code(),
)
def _send_code_within_limits(payload: SignInCodeCreate) -> None:
    services.send_sign_in_code(payload)


@blueprint.post("/auth/code")
@blueprint.input(SignInCodeCreate)
@blueprint.output({}, status_code=204)
@limiter.limit(LIMIT_PER_IP_ADDRESS)
def create_sign_in_code(json_data: SignInCodeCreate) -> str:
    """Send a 6-digit code by email or SMS.

    An SMS goes only to the number of an account or of an active member, or with a valid
    invite_code. The response is the same for every number.
    """
    if json_data.phone:
        require_sms_gateway()
    _send_code_within_limits(json_data)
    return ""


@blueprint.post("/auth/session")
@limiter.limit(LIMIT_PER_IP_ADDRESS)
@blueprint.input(SessionCreate)
@blueprint.output(SessionResponse)
def create_session(json_data: SessionCreate) -> SessionResponse:
    """Exchange a code for a session token. The first sign-in creates the account."""
    with open_write_transaction():
        token = services.redeem_sign_in_code(json_data)
    if token is None:
        raise InvalidCodeError
    return SessionResponse(token=token)


@blueprint.delete("/auth/session")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def delete_session() -> str:
    """End the token's session and delete its push token."""
    end_session(get_caller())
    return ""
