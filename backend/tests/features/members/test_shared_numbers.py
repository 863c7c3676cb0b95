"""Revocation and erasure of a person whose number is on several records."""

import pytest

from tests.support.factories import create_member, create_parent_link
from tests.support.members import patch_member, post_deletion_request
from tests.support.responses import list_values, read_json
from tests.support.table_search import find_tables_containing

NEW_PHONE = "+221775550002"


@pytest.fixture
def sms_parent(school, parent):
    """A record without an account, at parent's number."""
    return create_member(school, "parent", None, user_id=None, phone=parent.phone)


def list_related_ids(client, member):
    return set(list_values(client, f"/members/{member.id}/related", "id"))


def test_related_members_cover_the_number_of_another_role(admin_client, school, parent, sms_parent):
    teacher = create_member(school, "teacher", user_id=parent.user_id)

    assert list_related_ids(admin_client, teacher) == {str(parent.id), str(sms_parent.id)}


def test_related_members_include_a_parent_who_had_the_number(admin_client, parent, sms_parent):
    patch_member(admin_client, parent, phone=NEW_PHONE)

    assert list_related_ids(admin_client, sms_parent) == {str(parent.id)}


def test_revocation_of_a_revoked_member_includes_the_listed_roles(
    admin_client, school, teacher, teacher_client
):
    revoked_admin = create_member(school, "admin", user_id=teacher.user_id, active=False)

    patch_member(admin_client, revoked_admin, active=False, related_member_ids=[teacher.id])

    assert teacher_client.get("/me").json["memberships"] == []


@pytest.mark.parametrize("is_own_opt_out", [True, False])
def test_only_a_requested_opt_out_extends_to_a_new_number(
    admin_client, parent_client, parent, sms_parent, is_own_opt_out
):
    patch_member(parent_client, parent, sms_enabled=not is_own_opt_out)
    post_deletion_request(admin_client, sms_parent)

    member = read_json(patch_member(parent_client, parent, phone=NEW_PHONE))

    assert member["sms_enabled"] is not is_own_opt_out


@pytest.mark.parametrize("is_enabled", [True, False])
def test_typed_number_of_another_family_keeps_its_sms_choice(
    admin_client, parent_client, school, parent, is_enabled
):
    other_parent = create_member(school, "parent", None, user_id=None, phone=NEW_PHONE)
    patch_member(admin_client, other_parent, sms_enabled=is_enabled)

    read_json(patch_member(parent_client, parent, phone=NEW_PHONE, sms_enabled=not is_enabled))

    assert read_json(patch_member(admin_client, other_parent))["sms_enabled"] is is_enabled


def test_opt_out_covers_a_typed_number_that_is_on_the_childs_record(
    admin_client, parent_client, school, parent, pupil
):
    other_parent = create_member(school, "parent", None, user_id=None, phone=NEW_PHONE)
    admin_client.patch(f"/pupils/{pupil.id}", json={"parent_phone": NEW_PHONE})

    patch_member(parent_client, parent, phone=NEW_PHONE, sms_enabled=False)

    assert read_json(patch_member(admin_client, other_parent))["sms_enabled"] is False


def test_pupil_deletion_erases_the_number_of_a_pending_request(admin_client, school, pupil):
    parent = create_member(school, "parent", None, user_id=None, phone=NEW_PHONE)
    create_parent_link(parent, pupil)
    post_deletion_request(admin_client, parent)

    admin_client.delete(f"/pupils/{pupil.id}")

    assert not find_tables_containing(NEW_PHONE)
