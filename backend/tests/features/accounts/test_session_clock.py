from datetime import UTC, datetime, timedelta

from flask_jwt_extended import create_access_token, decode_token

from tests.support.accounts import build_headers, create_token


def test_token_issued_after_the_system_time_is_accepted(app, anonymous_client, admin):
    current_token = create_token(admin.user_id)
    with app.app_context():
        token = create_access_token(
            decode_token(current_token)["sub"],
            expires_delta=False,
            additional_claims={"iat": datetime.now(UTC) + timedelta(days=1)},
        )

    assert anonymous_client.get("/me", headers=build_headers(token)).status_code == 200
