from datetime import timedelta

import pytest

from tests.support.factories import create_member
from tests.support.members import INVITE_INVALID, post_invite, redeem_invite
from tests.support.responses import FORBIDDEN, get_error, list_items


def test_invite_codes_have_six_unambiguous_characters(issue_invite):
    codes = {issue_invite().json["code"] for _ in range(40)}

    assert (len(codes), {len(code) for code in codes}) == (40, {6})
    assert not set("".join(codes)) & set("0O1I")


def test_create_invite_retries_a_code_that_exists(issue_invite, monkeypatch):
    codes = iter(["AAAAAA", "AAAAAA", "BBBBBB"])
    monkeypatch.setattr(
        "nipo.features.members.invites.services.generate_invite_code", lambda: next(codes)
    )

    assert [issue_invite().json["code"] for _ in range(2)] == ["AAAAAA", "BBBBBB"]


def test_create_invite_returns_403_for_a_teacher(teacher_client, school):
    response = post_invite(teacher_client, school, "admin")

    assert get_error(response) == FORBIDDEN


def test_create_invite_returns_403_for_a_member_of_another_school(issue_invite, other_school):
    member = create_member(other_school, "teacher", user_id=None)

    assert get_error(issue_invite(member=member)) == FORBIDDEN


@pytest.mark.parametrize(
    ("role", "overrides"),
    [
        ("teacher", {}),
        ("teacher", {"user_id": None, "active": False}),
        ("admin", {"user_id": None}),
    ],
    ids=["with an account", "revoked", "with another role"],
)
def test_create_invite_returns_422_for_an_unclaimable_member(issue_invite, school, role, overrides):
    response = issue_invite("teacher", create_member(school, role, **overrides))

    assert get_error(response) == (422, "member_not_invitable")


def test_list_invites_omits_used_and_expired_codes(
    admin_client, issue_invite, new_user_client, clock
):
    issue_invite()
    clock.now += timedelta(days=7)
    redeem_invite(new_user_client, issue_invite().json["code"])
    unused_invite = issue_invite().json

    assert list_items(admin_client, "/invites") == [unused_invite]


def test_list_invites_names_the_bound_parents_children(admin_client, sibling_code):
    [invite] = list_items(admin_client, "/invites")

    assert (invite["code"], invite["pupils"][0]["first_name"]) == (sibling_code, "Omar")


def test_list_invites_returns_403_for_a_teacher(teacher_client):
    assert get_error(teacher_client.get("/invites")) == FORBIDDEN


def test_revoke_invite_invalidates_its_code(admin_client, issue_invite, new_user_client):
    invite = issue_invite().json

    admin_client.delete(f"/invites/{invite['id']}")

    assert get_error(redeem_invite(new_user_client, invite["code"])) == INVITE_INVALID


def test_revoke_invite_returns_409_after_its_redemption(
    admin_client, issue_invite, new_user_client
):
    invite = issue_invite().json
    redeem_invite(new_user_client, invite["code"])

    assert get_error(admin_client.delete(f"/invites/{invite['id']}")) == (409, "invite_used")


def test_revoke_invite_returns_403_for_a_teacher(teacher_client, issue_invite):
    assert get_error(teacher_client.delete(f"/invites/{issue_invite().json['id']}")) == FORBIDDEN
