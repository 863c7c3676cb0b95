import pytest

from tests.support.accounts import put_push_token
from tests.support.factories import (
    create_class,
    create_client,
    create_member,
    create_slot,
)
from tests.support.members import patch_member, post_parent
from tests.support.responses import FORBIDDEN, VALIDATION_FAILED, get_error, list_items


def list_names(client, **query):
    return [item["display_name"] for item in list_members(client, **query)]


def list_members(client, **query):
    return list_items(client, "/members", **query)


def test_create_member_has_no_account_and_an_e164_phone(admin_client, school):
    member = post_parent(
        admin_client, school.id, display_name="Omar Sow", phone="77 123 45 67"
    ).json

    assert (member["user_id"], member["phone"]) == (None, "+221771234567")


def test_create_member_links_the_given_pupils(admin_client, school, pupil):
    [linked_pupil] = post_parent(
        admin_client, school.id, display_name="Omar Sow", pupil_ids=[pupil.id]
    ).json["pupils"]

    assert (linked_pupil["first_name"], linked_pupil["class_name"]) == ("Fatou", "6e A")


def test_create_member_returns_422_without_a_name_or_a_pupil(admin_client, school):
    assert get_error(post_parent(admin_client, school.id, display_name=None)) == VALIDATION_FAILED


def test_create_member_accepts_a_linked_parent_without_a_name(admin_client, school, pupil):
    response = post_parent(admin_client, school.id, display_name=None, pupil_ids=[pupil.id])

    assert response.status_code == 201


def test_create_member_returns_422_for_an_invalid_phone(admin_client, school):
    response = post_parent(admin_client, school.id, display_name="Omar Sow", phone="77 12")

    assert get_error(response) == (422, "phone_invalid")
    assert response.json["fields"] == {"phone": "phone_invalid"}


def test_create_member_returns_403_for_a_teacher(teacher_client, school):
    assert get_error(post_parent(teacher_client, school.id, display_name="Omar Sow")) == FORBIDDEN


def test_list_members_sorts_without_case_or_accents_across_pages(admin_client, school):
    for name in ("Fatou Sy", "Éloïse Badji", "daouda Ba"):
        post_parent(admin_client, school.id, display_name=name)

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
    post_parent(admin_client, school.id, display_name="Omar Sow")

    assert list_names(admin_client, pupil_id=pupil.id) == ["Khady Sow"]


def test_list_members_counts_a_teachers_classes(admin_client, school, teacher, class_group, slot):
    create_slot(class_group, teacher, weekday=1)
    create_slot(create_class(school, "6e B"), teacher, weekday=2)

    assert list_members(admin_client, role="teacher")[0]["class_count"] == 2


@pytest.mark.parametrize(
    ("push_token", "sms_enabled", "expected_channel"),
    [("device-token", False, "push"), (None, True, "sms"), (None, False, None)],
)
def test_admin_reads_a_parents_notification_channel(
    admin_client, parent_client, parent, push_token, sms_enabled, expected_channel
):
    put_push_token(parent_client, push_token)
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
    assert get_error(teacher_client.get(f"/members/{parent.id}")) == FORBIDDEN


def test_member_updates_their_own_profile(teacher_client, teacher):
    patch_member(teacher_client, teacher, display_name="Mariama Sy", phone="78 000 11 22")

    [membership] = teacher_client.get("/me").json["memberships"]
    assert (membership["display_name"], membership["phone"]) == ("Mariama Sy", "+221780001122")


@pytest.mark.parametrize("phone", [None, " "])
def test_update_member_clears_the_phone(admin_client, parent, phone):
    assert patch_member(admin_client, parent, phone=phone).json["phone"] is None


def test_update_member_returns_403_for_a_parent_editing_a_teacher(parent_client, teacher):
    assert get_error(patch_member(parent_client, teacher, display_name="Nobody")) == FORBIDDEN


def test_update_member_returns_403_for_a_teacher_setting_active(teacher_client, teacher):
    assert get_error(patch_member(teacher_client, teacher, active=False)) == FORBIDDEN
