import re
from uuid import uuid4

from tests.support.responses import UNAUTHORIZED, get_error


def test_only_the_public_routes_respond_without_a_token(app, anonymous_client):
    public_operations = {
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if get_error(
            anonymous_client.open(re.sub(r"<.+?>", str(uuid4()), rule.rule), method=method)
        )
        != UNAUTHORIZED
    }

    assert public_operations == {
        "GET /health",
        "GET /server",
        "GET /join",
        "POST /auth/code",
        "POST /auth/session",
        "GET /gateway/reports",
        "POST /gateway/reports",
        "GET /gateway/inbound",
        "POST /gateway/inbound",
    }


def test_malformed_token_returns_401(anonymous_client):
    response = anonymous_client.get("/me", headers={"Authorization": "Bearer not.a.token"})

    assert get_error(response) == UNAUTHORIZED
