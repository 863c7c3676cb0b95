from nipo.models import User
from tests.support.commands import run_command
from tests.support.factories import create_client, create_user, list_rows
from tests.support.responses import get_error
from tests.support.schools import post_school


def test_first_user_can_create_a_school(new_user_client):
    assert new_user_client.get("/me").json["can_create_school"] is True


def test_later_user_cannot_create_a_school(school, new_user_client):
    assert new_user_client.get("/me").json["can_create_school"] is False


def test_second_school_returns_403(new_user_client):
    post_school(new_user_client)

    assert get_error(post_school(new_user_client)) == (403, "school_creation_disabled")


def test_allowed_creator_creates_a_second_school(school):
    user = create_user(email="awa@example.org")

    run_command("schools", "allow-creator", "Awa@Example.org")

    assert post_school(create_client(user.id)).status_code == 201


def test_revoked_creator_gets_403(school):
    user = create_user(is_allowed_school_creator=True)

    run_command("schools", "allow-creator", user.email, "--revoke")

    assert get_error(post_school(create_client(user.id))) == (403, "school_creation_disabled")


def test_public_creation_admits_any_user(app, school, new_user_client, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "allow_public_school_creation", True)

    assert post_school(new_user_client).status_code == 201


def test_revoking_an_unknown_creator_fails_and_creates_no_account(app):
    result = run_command("schools", "allow-creator", "--revoke", "typo@example.org")

    assert result.exit_code == 2
    assert "no account has email=typo@example.org" in result.output
    assert list_rows(User) == []
