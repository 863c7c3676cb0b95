"""The rate limit that the routes which send a code share."""

from flask import request

from nipo.features.accounts.codes.rules import is_email
from nipo.features.accounts.codes.schemas import AddressRequest
from nipo.web.rate_limits import limiter

CODE_LIMIT_PER_EMAIL = "5 per 15 minutes; 20 per day"
CODE_LIMIT_PER_PHONE = "5 per 15 minutes; 10 per day"


def _get_request_address() -> str:
    """Return the normalized address. The route has already validated the body."""
    return AddressRequest.model_validate(request.get_json(), extra="ignore").address


def _get_address_limit() -> str:
    return CODE_LIMIT_PER_EMAIL if is_email(_get_request_address()) else CODE_LIMIT_PER_PHONE


limit_codes_per_address = limiter.shared_limit(
    _get_address_limit, scope="codes", key_func=_get_request_address
)
