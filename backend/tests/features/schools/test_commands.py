from uuid import uuid4

import pytest

from nipo.models import Member, School, User
from tests.support.commands import run_command
from tests.support.factories import create_client, create_member, create_user, list_rows
from tests.support.populated_school import create_populated_school
from tests.support.table_search import read_all_rows


def run_appoint_admin(school_id, email):
    return run_command("schools", "appoint-admin", school_id, email, "Awa Sy")


def test_list_schools_prints_each_admin_count(school, admin, other_school):
    result = run_command("schools", "list")

    assert result.stdout.splitlines() == [
        f"{school.id}\tCollège Baobab\tThiès\t1",
        f"{other_school.id}\tLycée du Fleuve\tThiès\t0",
    ]


def test_appoint_admin_creates_the_account_and_membership(school):
    run_appoint_admin(school.id, "Awa@Example.org")

    [user] = list_rows(User, User.email == "awa@example.org")
    [membership] = create_client(user.id).get("/me").json["memberships"]
    assert (membership["role"], membership["display_name"]) == ("admin", "Awa Sy")


def test_appoint_admin_restores_a_revoked_admin(school):
    user = create_user()
    member = create_member(school, "admin", user_id=user.id, active=False)

    run_appoint_admin(school.id, user.email)

    assert [(row.id, row.active) for row in list_rows(Member)] == [(member.id, True)]


def test_appoint_admin_rejects_a_user_with_a_deletion_request(school):
    user = create_user()
    create_member(school, "admin", user_id=user.id)
    create_client(user.id).delete("/me")

    result = run_appoint_admin(school.id, user.email)

    assert (result.exit_code, list_rows(Member, Member.active)) == (1, [])


@pytest.mark.parametrize(
    ("school_id", "email", "expected_argument"),
    [(uuid4(), "awa@example.org", "SCHOOL_ID"), (None, "awa", "EMAIL")],
    ids=["school_id", "email"],
)
def test_appoint_admin_names_an_invalid_argument(school, school_id, email, expected_argument):
    result = run_appoint_admin(school_id or school.id, email)

    assert f"Invalid value for {expected_argument}" in result.output


def count_rows_by_table():
    return {
        name: len(rows)
        for name, rows in read_all_rows().items()
        if name not in ("sign_in_code", "sms_code_day", "server_timestamp")
    }


def test_delete_school_removes_only_its_rows_and_accounts(app):
    create_populated_school()
    expected_counts = count_rows_by_table()

    run_command("schools", "delete", create_populated_school().school.id, "--yes")

    assert count_rows_by_table() == expected_counts


def test_delete_school_keeps_an_account_that_has_another_school(school, other_school, admin):
    create_member(other_school, "official", user_id=admin.user_id)

    run_command("schools", "delete", school.id, input="y")

    [membership] = create_client(admin.user_id).get("/me").json["memberships"]
    assert membership["school_id"] == str(other_school.id)


def test_delete_school_changes_nothing_without_confirmation(school):
    run_command("schools", "delete", school.id, input="n")

    assert len(list_rows(School)) == 1
