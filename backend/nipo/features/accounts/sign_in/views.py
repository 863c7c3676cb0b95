from apiflask import APIBlueprint
from flask import request

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.errors import InvalidInputError
from nipo.features.accounts.sessions.services import end_session
from nipo.features.accounts.sign_in import services
from nipo.features.accounts.sign_in.schemas import SessionCreate, SessionResponse, SignInCodeCreate
from nipo.web.rate_limits import limiter

blueprint = APIBlueprint("sign_in", __name__)

CODE_LIMIT_PER_EMAIL = "5 per 15 minutes; 20 per day"
# A whole staff room, or a carrier's NAT, shares one address.
LIMIT_PER_ADDRESS = "600 per 15 minutes"


def _get_request_email() -> str:
    return SignInCodeCreate.model_validate(request.get_json()).email


# The limits are checked after the input is validated, since one key is the normalized email.
@blueprint.post("/auth/code")
@blueprint.input(SignInCodeCreate)
@blueprint.output({}, status_code=204)
@limiter.limit(LIMIT_PER_ADDRESS)
@limiter.limit(CODE_LIMIT_PER_EMAIL, key_func=_get_request_email)
@open_write_transaction()
def create_sign_in_code(json_data: SignInCodeCreate) -> str:
    """Mail a 6-digit code."""
    services.send_sign_in_code(json_data)
    return ""


@blueprint.post("/auth/session")
@limiter.limit(LIMIT_PER_ADDRESS)
@blueprint.input(SessionCreate)
@blueprint.output(SessionResponse)
def create_session(json_data: SessionCreate) -> SessionResponse:
    """Exchange a mailed code for a session token. The first sign-in creates the account."""
    with open_write_transaction():
        token = services.redeem_sign_in_code(json_data)
    if token is None:
        message = "code is incorrect, expired, used or over its attempt limit"
        raise InvalidInputError("code_invalid", message, field="code")
    return SessionResponse(token=token)


@blueprint.delete("/auth/session")
@blueprint.output({}, status_code=204)
@open_write_transaction()
def delete_session() -> str:
    """End the token's session and delete its push token."""
    end_session(get_caller())
    return ""
