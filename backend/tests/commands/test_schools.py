from uuid import uuid4

import pytest

from nipo.models import Member, User
from tests.support.factories import create_client, create_member, create_user, list_rows


def run_appoint_admin(app, school_id, email):
    arguments = ["schools", "appoint-admin", str(school_id), email, "Awa Sy"]
    return app.test_cli_runner().invoke(args=arguments)


def test_list_schools_prints_each_admin_count(app, school, admin, other_school):
    result = app.test_cli_runner().invoke(args=["schools", "list"])

    assert result.stdout.splitlines() == [
        f"{school.id}\tCollège Baobab\tThiès\t1",
        f"{other_school.id}\tLycée du Fleuve\tThiès\t0",
    ]


def test_appoint_admin_creates_the_account_and_membership(app, school):
    run_appoint_admin(app, school.id, "Awa@Example.org")

    [user] = list_rows(User, User.email == "awa@example.org")
    [membership] = create_client(user.id).get("/me").json["memberships"]
    assert (membership["role"], membership["display_name"]) == ("admin", "Awa Sy")


def test_appoint_admin_restores_a_revoked_admin(app, school):
    user = create_user()
    member = create_member(school, "admin", user_id=user.id, active=False)

    run_appoint_admin(app, school.id, user.email)

    assert [(row.id, row.active) for row in list_rows(Member)] == [(member.id, True)]


def test_appoint_admin_rejects_a_user_with_a_deletion_request(app, school):
    user = create_user()
    create_member(school, "admin", user_id=user.id)
    create_client(user.id).delete("/me")

    result = run_appoint_admin(app, school.id, user.email)

    assert (result.exit_code, list_rows(Member, Member.active)) == (1, [])


@pytest.mark.parametrize(
    ("school_id", "email", "expected_argument"),
    [(uuid4(), "awa@example.org", "SCHOOL_ID"), (None, "awa", "EMAIL")],
    ids=["school_id", "email"],
)
def test_appoint_admin_names_an_invalid_argument(app, school, school_id, email, expected_argument):
    result = run_appoint_admin(app, school_id or school.id, email)

    assert f"Invalid value for {expected_argument}" in result.output
