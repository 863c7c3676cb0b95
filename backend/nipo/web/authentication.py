"""Requires a session token on every route that is not listed as public."""

from flask import g, request

from nipo.database.transactions import disable_generic_plans, end_read_transaction
from nipo.errors import UnauthorizedError
from nipo.features.accounts.sessions.services import authenticate_session
from nipo.features.operations.services import validate_clock_for_write

PUBLIC_OPERATIONS = frozenset(
    {
        ("GET", "/health"),
        ("GET", "/server"),
        ("GET", "/join"),
        ("POST", "/auth/code"),
        ("POST", "/auth/session"),
        # These check the callback token instead.
        ("GET", "/gateway/reports"),
        ("POST", "/gateway/reports"),
        ("GET", "/gateway/inbound"),
        ("POST", "/gateway/inbound"),
    }
)


# The app does not retry it, and it depends on no date.
_SIGN_OUT_OPERATION = ("DELETE", "/auth/session")
# A generic plan compares each row with every id of a list, where a custom plan hashes the list.
_MAX_GENERIC_PLAN_MEMBER_COUNT = 8


def authenticate_request() -> None:
    if request.url_rule is None or request.method == "OPTIONS":
        return
    method = "GET" if request.method == "HEAD" else request.method
    if (method, request.url_rule.rule) in PUBLIC_OPERATIONS:
        return
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError("the Authorization header has no bearer token")
    g.caller = authenticate_session(authorization.token)
    if method != "GET":
        if (method, request.url_rule.rule) != _SIGN_OUT_OPERATION:
            validate_clock_for_write()
        # Releases the connection, since the request can wait for its body next.
        end_read_transaction()
    elif len(g.caller.members) > _MAX_GENERIC_PLAN_MEMBER_COUNT:
        disable_generic_plans()
