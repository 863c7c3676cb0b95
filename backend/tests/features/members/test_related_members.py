from tests.support.factories import create_member
from tests.support.members import patch_member
from tests.support.responses import get_error, list_items


def test_related_members_are_other_roles_and_parents_with_the_phone(admin_client, school, parent):
    teaching_member = create_member(school, "teacher", user_id=parent.user_id)
    sms_parent = create_member(school, "parent", user_id=None, phone=parent.phone)
    create_member(school, "parent", user_id=None, phone="+221775550001")

    items = list_items(admin_client, f"/members/{parent.id}/related")

    assert {item["id"]: item["relation"] for item in items} == {
        str(teaching_member.id): "same_account",
        str(sms_parent.id): "same_phone",
    }


def test_revocation_includes_the_listed_roles(admin_client, school, teacher, teacher_client):
    other_admin = create_member(school, "admin", user_id=teacher.user_id)

    patch_member(admin_client, other_admin, active=False, related_member_ids=[teacher.id])

    assert teacher_client.get("/me").json["memberships"] == []


def test_revocation_with_an_unrelated_member_returns_409(admin_client, teacher, parent):
    response = patch_member(admin_client, parent, active=False, related_member_ids=[teacher.id])

    assert get_error(response) == (409, "member_not_related")
