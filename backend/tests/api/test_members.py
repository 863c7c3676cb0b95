from concurrent.futures import ThreadPoolExecutor

import pytest

from nipo.models import Member
from tests.support.factories import (
    create_class,
    create_client,
    create_member,
    create_pupil,
    create_slot,
    list_rows,
)


def list_names(client, **query):
    return [item["display_name"] for item in list_members(client, **query)]


def list_members(client, **query):
    return client.get("/members", query_string=query).json["items"]


def patch_member(client, member, **changes):
    return client.patch(f"/members/{member.id}", json=changes)


def put_pupils(client, member, pupils):
    payload = {"pupil_ids": [pupil.id for pupil in pupils]}
    return client.put(f"/members/{member.id}/pupils", json=payload)


def post_parent(client, school, **overrides):
    payload = {"school_id": school.id, "role": "parent", "display_name": "Omar Sow"}
    return client.post("/members", json=payload | overrides)


def test_create_member_has_no_account_and_an_e164_phone(admin_client, school):
    member = post_parent(admin_client, school, phone="77 123 45 67").json

    assert (member["user_id"], member["phone"]) == (None, "+221771234567")


def test_create_member_links_the_given_pupils(admin_client, school, pupil):
    (linked_pupil,) = post_parent(admin_client, school, pupil_ids=[pupil.id]).json["pupils"]

    assert (linked_pupil["first_name"], linked_pupil["class_name"]) == ("Fatou", "6e A")


def test_create_member_requires_a_name_or_a_pupil(admin_client, school, pupil):
    assert post_parent(admin_client, school, display_name=None).status_code == 422
    assert post_parent(admin_client, school, display_name=None, pupil_ids=[pupil.id]).json["id"]


def test_create_member_returns_422_for_an_invalid_phone(admin_client, school):
    response = post_parent(admin_client, school, phone="77 12")

    assert (response.status_code, response.json["fields"]) == (422, {"phone": "phone_invalid"})


def test_create_member_returns_403_for_a_teacher(teacher_client, school):
    assert post_parent(teacher_client, school).status_code == 403


def test_list_members_sorts_without_case_or_accents_across_pages(admin_client, school):
    for name in ("Fatou Sy", "Éloïse Badji", "daouda Ba"):
        post_parent(admin_client, school, display_name=name)

    cursor = admin_client.get("/members?limit=2").json["next_cursor"]

    assert list_names(admin_client, cursor=cursor) == ["Éloïse Badji", "Fatou Sy"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({"role": "teacher"}, ["Mariama Ndiaye"]),
        ({"is_staff": "true"}, ["Abdou Sarr", "Mariama Ndiaye"]),
        ({"active": "false"}, []),
        ({"search": "NDIAYE marïama"}, ["Mariama Ndiaye"]),
        ({"search": "77 123"}, ["Khady Sow"]),
        ({"search": "fatou diallo"}, ["Khady Sow"]),
        ({"search": "%"}, []),
    ],
)
def test_list_members_applies_the_filter(admin_client, teacher, parent, query, expected_names):
    assert list_names(admin_client, **query) == expected_names


def test_list_members_filters_by_linked_pupil(admin_client, school, parent, pupil):
    post_parent(admin_client, school)

    assert list_names(admin_client, pupil_id=pupil.id) == ["Khady Sow"]


def test_list_members_counts_a_teachers_classes(admin_client, school, teacher, class_group, slot):
    create_slot(class_group, teacher, weekday=1)
    create_slot(create_class(school, "6e B"), teacher, weekday=2)

    assert list_members(admin_client, role="teacher")[0]["class_count"] == 2


@pytest.mark.parametrize(
    ("push_token", "sms_enabled", "expected_channel"),
    [("device-token", False, "push"), (None, True, "sms"), (None, False, None)],
)
def test_admin_sees_how_a_parent_is_reached(
    admin_client, parent_client, parent, push_token, sms_enabled, expected_channel
):
    parent_client.put("/me/push-token", json={"push_token": push_token})
    patch_member(parent_client, parent, sms_enabled=sms_enabled)

    assert list_members(admin_client, role="parent")[0]["notification_channel"] == expected_channel


@pytest.mark.parametrize("role", ["teacher", "official", "parent"])
def test_list_members_shows_other_roles_only_teachers_names(school, admin, parent, role):
    create_member(school, "teacher", "Paul Mendy", phone="+221770000001")
    reader = create_member(school, role, "Zeynab Kane")

    teacher, own_member = list_members(create_client(reader.user_id))

    visible_fields = {name for name, value in teacher.items() if value is not None}
    assert visible_fields == {"id", "school_id", "role", "display_name", "active"}
    assert own_member["id"] == str(reader.id)


def test_phone_search_finds_nothing_for_a_parent(parent_client, school):
    create_member(school, "teacher", "Paul Mendy", phone="+221770000001")

    assert list_names(parent_client, search="770000001") == []


def test_admin_of_another_school_sees_no_teachers_phone(admin_client, admin, other_school):
    create_member(other_school, "parent", user_id=admin.user_id)
    create_member(other_school, "teacher", "Paul Mendy", phone="+221770000001")

    assert [item["phone"] for item in list_members(admin_client, role="teacher")] == [None]


def test_get_member_returns_403_for_a_teacher_reading_a_parent(teacher_client, parent):
    assert teacher_client.get(f"/members/{parent.id}").status_code == 403


def test_member_updates_their_own_profile(teacher_client, teacher):
    patch_member(teacher_client, teacher, display_name="Mariama Sy", phone="78 000 11 22")

    (membership,) = teacher_client.get("/me").json["memberships"]
    assert (membership["display_name"], membership["phone"]) == ("Mariama Sy", "+221780001122")


@pytest.mark.parametrize("phone", [None, " "])
def test_update_member_clears_the_phone(admin_client, parent, phone):
    assert patch_member(admin_client, parent, phone=phone).json["phone"] is None


def test_update_member_returns_403_for_a_parent_editing_a_teacher(parent_client, teacher):
    assert patch_member(parent_client, teacher, display_name="Nobody").status_code == 403


def test_update_member_returns_403_for_a_teacher_setting_active(teacher_client, teacher):
    assert patch_member(teacher_client, teacher, active=False).status_code == 403


def test_revocation_ends_access_at_once(admin_client, teacher_client, teacher):
    patch_member(admin_client, teacher, active=False)

    assert teacher_client.get("/classes").status_code == 403


def test_revoked_member_cannot_restore_themselves(admin_client, teacher_client, teacher):
    patch_member(admin_client, teacher, active=False)

    assert patch_member(teacher_client, teacher, active=True).status_code == 403


def test_restored_parent_sees_their_child_again(admin_client, parent_client, parent, pupil):
    patch_member(admin_client, parent, active=False)

    patch_member(admin_client, parent, active=True)

    assert parent_client.get(f"/pupils/{pupil.id}").status_code == 200


def test_last_admin_with_an_account_cannot_be_revoked(admin_client, admin, school):
    create_member(school, "admin", user_id=None)
    create_member(school, "admin", active=False)

    response = patch_member(admin_client, admin, active=False)

    assert (response.status_code, response.json["code"]) == (409, "last_admin")


def test_admin_can_revoke_themselves_when_another_remains(admin_client, admin, school):
    create_member(school, "admin")

    assert patch_member(admin_client, admin, active=False).json["active"] is False


def test_two_admins_revoking_each_other_leave_one(admin_client, admin, school):
    other_admin = create_member(school, "admin")
    requests = [(admin_client, other_admin), (create_client(other_admin.user_id), admin)]

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(lambda request: patch_member(*request, active=False), requests))

    assert len(list_rows(Member, Member.active)) == 1


def test_revoking_an_admin_cancels_codes_that_open_the_whole_school(admin_client, school):
    for role in ("admin", "official", "teacher"):
        admin_client.post("/invites", json={"school_id": school.id, "role": role})

    patch_member(admin_client, create_member(school, "admin"), active=False)

    assert [item["role"] for item in admin_client.get("/invites").json["items"]] == ["teacher"]


def test_revoking_a_member_cancels_their_invite(admin_client, school):
    member = create_member(school, "teacher", user_id=None)
    payload = {"school_id": school.id, "role": "teacher", "member_id": member.id}
    admin_client.post("/invites", json=payload)

    patch_member(admin_client, member, active=False)

    assert admin_client.get("/invites").json["items"] == []


def test_update_parent_links_replaces_the_visible_children(
    admin_client, parent_client, parent, class_group
):
    sibling = create_pupil(class_group, "Omar")

    put_pupils(admin_client, parent, [sibling, sibling])

    assert [item["first_name"] for item in parent_client.get("/pupils").json["items"]] == ["Omar"]


def test_update_parent_links_proposes_a_phone_without_copying_it(admin_client, school, class_group):
    pupil = create_pupil(class_group, parent_phone="+221771234567")

    member = put_pupils(admin_client, create_member(school, "parent"), [pupil]).json

    assert (member["phone"], member["pupils"][0]["parent_phone"]) == (None, "+221771234567")


def test_update_parent_links_returns_403_for_a_pupil_of_the_admins_other_school(
    admin_client, admin, parent, other_school
):
    create_member(other_school, "admin", user_id=admin.user_id)

    response = put_pupils(admin_client, parent, [create_pupil(create_class(other_school))])

    assert response.status_code == 403


def test_update_parent_links_returns_403_for_the_parent(parent_client, parent, class_group):
    assert put_pupils(parent_client, parent, [create_pupil(class_group)]).status_code == 403


def test_update_parent_links_returns_422_for_a_teacher(admin_client, teacher, pupil):
    response = put_pupils(admin_client, teacher, [pupil])

    assert (response.status_code, response.json["code"]) == (422, "member_not_parent")
