import pytest

from tests.support.members import INVITE_INVALID, post_invite, redeem_invite
from tests.support.responses import get_error


@pytest.fixture
def code(admin_client, school):
    return post_invite(admin_client, school, "teacher").json["code"]


def test_same_user_receives_the_membership_again(new_user_client, code):
    first_response = redeem_invite(new_user_client, code)

    response = redeem_invite(new_user_client, code)

    assert (response.status_code, response.json) == (200, first_response.json)


def test_revoked_member_cannot_redeem_their_code_again(admin_client, new_user_client, code):
    member_id = redeem_invite(new_user_client, code).json["id"]
    admin_client.patch(f"/members/{member_id}", json={"active": False})

    assert get_error(redeem_invite(new_user_client, code)) == INVITE_INVALID
