from apiflask import APIBlueprint

from nipo.access.caller import get_caller
from nipo.database.transactions import open_write_transaction
from nipo.features.accounts.addresses import services
from nipo.features.accounts.codes.rate_limits import limit_codes_per_address
from nipo.features.accounts.codes.schemas import AddressRequest, CodeRedemption
from nipo.features.accounts.codes.services import InvalidCodeError
from nipo.features.accounts.sms_codes.services import require_sms_gateway
from nipo.web.rate_limits import limiter

blueprint = APIBlueprint("addresses", __name__)

CODE_LIMIT_PER_USER = "5 per 15 minutes; 10 per day"


@limit_codes_per_address
@limiter.limit(CODE_LIMIT_PER_USER, key_func=lambda: str(get_caller().user.id))
def _send_code_within_limits(payload: AddressRequest) -> None:
    services.send_verification_code(get_caller(), payload)


@blueprint.post("/me/address-code")
@blueprint.input(AddressRequest)
@blueprint.output({}, status_code=204)
def create_address_code(json_data: AddressRequest) -> str:
    """Send a 6-digit code to an email or a phone that the caller wants to sign in with."""
    if json_data.phone:
        require_sms_gateway()
    _send_code_within_limits(json_data)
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
