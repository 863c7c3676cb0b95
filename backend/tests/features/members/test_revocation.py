from concurrent.futures import ThreadPoolExecutor

import pytest

from nipo.models import Member
from tests.support.factories import create_client, create_member, list_rows
from tests.support.members import patch_member, post_invite
from tests.support.responses import FORBIDDEN, get_error, list_items, read_json


def test_revocation_ends_access_immediately(admin_client, teacher_client, teacher):
    patch_member(admin_client, teacher, active=False)

    assert get_error(teacher_client.get("/classes")) == FORBIDDEN


def test_revoked_member_cannot_restore_themselves(admin_client, teacher_client, teacher):
    patch_member(admin_client, teacher, active=False)

    assert get_error(patch_member(teacher_client, teacher, active=True)) == FORBIDDEN


def test_restored_parent_sees_their_child_again(admin_client, parent_client, parent, pupil):
    patch_member(admin_client, parent, active=False)

    patch_member(admin_client, parent, active=True)

    assert parent_client.get(f"/pupils/{pupil.id}").status_code == 200


def test_last_admin_with_an_account_cannot_be_revoked(admin_client, admin, school):
    create_member(school, "admin", user_id=None)
    create_member(school, "admin", active=False)

    response = patch_member(admin_client, admin, active=False)

    assert get_error(response) == (409, "last_admin")


def test_admin_can_revoke_themselves_when_another_remains(admin_client, admin, school):
    create_member(school, "admin")

    assert patch_member(admin_client, admin, active=False).json["active"] is False


def test_two_admins_revoking_each_other_leave_one(admin_client, admin, school):
    other_admin = create_member(school, "admin")
    requests = [(admin_client, other_admin), (create_client(other_admin.user_id), admin)]

    with ThreadPoolExecutor(2) as executor:
        responses = executor.map(lambda request: patch_member(*request, active=False), requests)

    assert set(map(get_error, responses)) == {None, FORBIDDEN}
    assert len(list_rows(Member, Member.active)) == 1


def test_revoking_a_member_cancels_their_invite(admin_client, school):
    member = create_member(school, "teacher", user_id=None)
    read_json(post_invite(admin_client, school, "teacher", member_id=member.id))

    patch_member(admin_client, member, active=False)

    assert list_items(admin_client, "/invites") == []


@pytest.mark.parametrize("role", ["admin", "official", "teacher", "parent"])
def test_revoking_an_admin_cancels_each_unused_code(admin_client, school, role):
    read_json(post_invite(admin_client, school, role))

    patch_member(admin_client, create_member(school, "admin"), active=False)

    assert list_items(admin_client, "/invites") == []
