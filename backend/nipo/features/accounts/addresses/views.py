from apiflask import APIBlueprint
from flask import request

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.accounts.addresses import services
from nipo.features.accounts.codes.schemas import AddressRequest, CodeRedemption
from nipo.features.accounts.codes.services import InvalidCodeError
from nipo.web.rate_limits import limiter

blueprint = APIBlueprint("addresses", __name__)

CODE_LIMIT = "5 per 15 minutes; 10 per day"


def _get_request_address() -> str:
    return AddressRequest.model_validate(request.get_json()).address


@blueprint.post("/me/address-code")
@blueprint.input(AddressRequest)
@blueprint.output({}, status_code=204)
@limiter.limit(CODE_LIMIT, key_func=lambda: str(get_caller().user.id))
@limiter.limit(CODE_LIMIT, key_func=_get_request_address)
def create_address_code(json_data: AddressRequest) -> str:
    """Send a 6-digit code to an email or a phone that the caller wants to sign in with."""
    services.send_verification_code(get_caller(), json_data)
    return ""


@blueprint.put("/me/address")
@blueprint.input(CodeRedemption)
@blueprint.output({}, status_code=204)
def change_address(json_data: CodeRedemption) -> str:
    """Add or replace the account's email or phone, with the code that it received."""
    with open_write_transaction():
        is_changed = services.change_address(get_caller(), json_data)
    if not is_changed:
        raise InvalidCodeError
    return ""
