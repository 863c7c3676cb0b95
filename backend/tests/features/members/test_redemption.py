from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from nipo.models import Member
from tests.support.factories import create_client, create_member, create_user, list_rows
from tests.support.members import INVITE_INVALID, patch_member, redeem_invite
from tests.support.responses import RATE_LIMITED, get_error


def list_child_names(admin_client, member):
    pupils = admin_client.get(f"/members/{member.id}").json["pupils"]
    return {pupil["first_name"] for pupil in pupils}


def test_redeem_invite_creates_a_membership_with_its_role(issue_invite, new_user_client, school):
    redeem_invite(new_user_client, issue_invite("official").json["code"], phone="77 123 45 67")

    [membership] = new_user_client.get("/me").json["memberships"]
    assert (membership["school_id"], membership["role"], membership["phone"]) == (
        str(school.id),
        "official",
        "+221771234567",
    )


def test_redeem_invite_ignores_letter_case_and_spaces(issue_invite, new_user_client):
    code = issue_invite().json["code"].lower()

    assert redeem_invite(new_user_client, f" {code[:3]} {code[3:]}").status_code == 200


def test_redeem_invite_rejects_a_used_code(issue_invite, new_user_client):
    code = issue_invite().json["code"]
    redeem_invite(create_client(create_user().id), code)

    assert get_error(redeem_invite(new_user_client, code)) == INVITE_INVALID


@pytest.mark.parametrize("code", ["ZZZZZZ", "", "0O1I", "é" * 20])
def test_redeem_invite_rejects_an_unknown_code(new_user_client, code):
    assert get_error(redeem_invite(new_user_client, code)) == INVITE_INVALID


@pytest.mark.parametrize(
    ("age", "expected_error"),
    [(timedelta(days=7, seconds=-1), None), (timedelta(days=7), INVITE_INVALID)],
)
def test_invite_expires_after_seven_days(issue_invite, new_user_client, clock, age, expected_error):
    code = issue_invite().json["code"]
    clock.now += age

    assert get_error(redeem_invite(new_user_client, code)) == expected_error


def test_redeem_invite_admits_one_of_several_concurrent_users(issue_invite):
    code = issue_invite().json["code"]
    clients = [create_client(create_user().id) for _ in range(8)]

    with ThreadPoolExecutor(len(clients)) as executor:
        errors = executor.map(lambda client: get_error(redeem_invite(client, code)), clients)

    assert Counter(errors) == {None: 1, INVITE_INVALID: 7}


def test_redeem_invite_keeps_the_code_after_an_invalid_phone(issue_invite, new_user_client):
    code = issue_invite().json["code"]

    assert get_error(redeem_invite(new_user_client, code, phone="77 12")) == (422, "phone_invalid")
    assert redeem_invite(new_user_client, code).status_code == 200


def test_redeem_invite_claims_the_bound_member(issue_invite, new_user_client, school):
    member = create_member(school, "teacher", "M. Mendy", user_id=None, phone="+221771234567")

    response = redeem_invite(new_user_client, issue_invite(member=member).json["code"])

    assert (response.json["id"], response.json["display_name"], response.json["phone"]) == (
        str(member.id),
        "Paul Mendy",
        "+221771234567",
    )


def test_redeem_invite_invalidates_the_members_other_codes(issue_invite, new_user_client, school):
    member = create_member(school, "teacher", user_id=None)
    first_code, second_code = (issue_invite(member=member).json["code"] for _ in range(2))
    redeem_invite(create_client(create_user().id), first_code)

    assert get_error(redeem_invite(new_user_client, second_code)) == INVITE_INVALID


def test_redeem_invite_adds_a_second_role(issue_invite, teacher_client):
    redeem_invite(teacher_client, issue_invite("parent").json["code"])

    memberships = teacher_client.get("/me").json["memberships"]
    assert {membership["role"] for membership in memberships} == {"teacher", "parent"}


def test_redeem_invite_keeps_the_code_when_the_user_has_the_role(
    issue_invite, teacher_client, new_user_client
):
    code = issue_invite().json["code"]

    assert get_error(redeem_invite(teacher_client, code)) == (409, "already_member")
    assert redeem_invite(new_user_client, code).status_code == 200


def test_redeem_invite_does_not_merge_two_teachers(issue_invite, teacher_client, school):
    code = issue_invite(member=create_member(school, "teacher", user_id=None)).json["code"]

    assert get_error(redeem_invite(teacher_client, code)) == (409, "already_member")


def test_redeem_invite_adds_a_second_child_to_a_parent(
    admin_client, parent_client, parent, sibling_code
):
    redeem_invite(parent_client, sibling_code)

    assert list_child_names(admin_client, parent) == {"Fatou", "Omar"}
    assert len(list_rows(Member, Member.role == "parent")) == 1


def test_redeem_invite_does_not_restore_a_revoked_parents_links(
    admin_client, parent_client, parent, sibling_code
):
    patch_member(admin_client, parent, active=False)

    assert redeem_invite(parent_client, sibling_code).json["active"] is True
    assert list_child_names(admin_client, parent) == {"Omar"}


def test_failed_redemptions_are_limited_per_account(issue_invite, new_user_client):
    code = issue_invite().json["code"]
    for _ in range(10):
        assert get_error(redeem_invite(new_user_client, "000000")) == INVITE_INVALID

    assert get_error(redeem_invite(new_user_client, code)) == RATE_LIMITED
    assert redeem_invite(create_client(create_user().id), code).status_code == 200


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [({"display_name": None}, "validation_failed"), ({"phone": "12"}, "phone_invalid")],
)
def test_valid_code_with_another_invalid_field_is_not_rate_limited(
    issue_invite, new_user_client, overrides, expected_code
):
    code = issue_invite().json["code"]
    for _ in range(10):
        assert get_error(redeem_invite(new_user_client, code, **overrides)) == (422, expected_code)

    assert redeem_invite(new_user_client, code).status_code == 200


def test_same_user_receives_the_membership_again(issue_invite, new_user_client):
    code = issue_invite().json["code"]
    first_response = redeem_invite(new_user_client, code)

    response = redeem_invite(new_user_client, code)

    assert (response.status_code, response.json) == (200, first_response.json)


def test_revoked_member_cannot_redeem_their_code_again(issue_invite, admin_client, new_user_client):
    code = issue_invite().json["code"]
    member_id = redeem_invite(new_user_client, code).json["id"]
    admin_client.patch(f"/members/{member_id}", json={"active": False})

    assert get_error(redeem_invite(new_user_client, code)) == INVITE_INVALID
