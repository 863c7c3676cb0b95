from tests.support.factories import create_class, create_member, create_pupil
from tests.support.responses import FORBIDDEN, get_error, list_items


def put_pupils(client, member, pupils):
    payload = {"pupil_ids": [pupil.id for pupil in pupils]}
    return client.put(f"/members/{member.id}/pupils", json=payload)


def test_update_parent_links_replaces_the_visible_children(
    admin_client, parent_client, parent, class_group
):
    sibling = create_pupil(class_group, "Omar")

    put_pupils(admin_client, parent, [sibling, sibling])

    assert [item["first_name"] for item in list_items(parent_client, "/pupils")] == ["Omar"]


def test_update_parent_links_proposes_a_phone_without_copying_it(admin_client, school, class_group):
    pupil = create_pupil(class_group, parent_phone="+221771234567")

    member = put_pupils(admin_client, create_member(school, "parent"), [pupil]).json

    assert (member["phone"], member["pupils"][0]["parent_phone"]) == (None, "+221771234567")


def test_update_parent_links_returns_403_for_a_pupil_of_the_admins_other_school(
    admin_client, admin, parent, other_school
):
    create_member(other_school, "admin", user_id=admin.user_id)

    response = put_pupils(admin_client, parent, [create_pupil(create_class(other_school))])

    assert get_error(response) == FORBIDDEN


def test_update_parent_links_returns_403_for_the_parent(parent_client, parent, class_group):
    assert get_error(put_pupils(parent_client, parent, [create_pupil(class_group)])) == FORBIDDEN


def test_update_parent_links_returns_422_for_a_teacher(admin_client, teacher, pupil):
    response = put_pupils(admin_client, teacher, [pupil])

    assert get_error(response) == (422, "member_not_parent")


def test_account_lists_the_linked_children(parent_client, pupil):
    [membership] = parent_client.get("/me").json["memberships"]

    assert membership["child_ids"] == [str(pupil.id)]
