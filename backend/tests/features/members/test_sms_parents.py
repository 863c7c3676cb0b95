import pytest

from tests.support.factories import (
    create_class,
    create_member,
    create_pupil,
)
from tests.support.members import map_unreachable_reasons, patch_member
from tests.support.responses import FORBIDDEN, get_error, list_items

PHONE = "+221771234567"
OTHER_PHONE = "+221781112233"


@pytest.fixture
def post_sms_parents(admin_client, school):
    return lambda **fields: admin_client.post(
        "/sms-parents", json={"school_id": school.id} | fields
    )


@pytest.fixture
def siblings(class_group):
    return [create_pupil(class_group, name, "Sy", parent_phone=PHONE) for name in ("Awa", "Omar")]


def get_first_names(pupils):
    return [pupil["first_name"] for pupil in pupils]


def list_parent_links(admin_client):
    parents = list_items(admin_client, "/members?role=parent")
    return [(parent["phone"], get_first_names(parent["pupils"])) for parent in parents]


def test_create_sms_parents_covers_only_the_class(
    admin_client, post_sms_parents, school, class_group
):
    create_pupil(class_group, "Awa", parent_phone=PHONE)
    create_pupil(class_group, "Bineta")
    create_pupil(class_group, "Coumba", parent_phone=OTHER_PHONE, withdrawn=True)
    create_pupil(create_class(school, "6e B"), "Omar", parent_phone=OTHER_PHONE)

    response = post_sms_parents(class_id=class_group.id)

    assert response.json == {"linked_pupil_count": 1}
    assert list_parent_links(admin_client) == [(PHONE, ["Awa"])]


def test_create_sms_parents_covers_only_the_pupil(admin_client, post_sms_parents, siblings):
    post_sms_parents(pupil_id=siblings[1].id)

    assert list_parent_links(admin_client) == [(PHONE, ["Omar"])]


def test_create_sms_parents_twice_links_no_further_pupil(post_sms_parents, siblings):
    post_sms_parents()

    assert post_sms_parents().json == {"linked_pupil_count": 0}


def test_pupils_with_one_phone_get_separate_parents(admin_client, post_sms_parents, siblings):
    post_sms_parents()

    assert list_parent_links(admin_client) == [(PHONE, ["Awa"]), (PHONE, ["Omar"])]


def test_pupils_with_a_confirmed_phone_share_a_parent(admin_client, post_sms_parents, siblings):
    post_sms_parents(confirmed_phones=[PHONE])

    assert list_parent_links(admin_client) == [(PHONE, ["Awa", "Omar"])]


@pytest.mark.parametrize(
    ("confirmed_phones", "expected_names"), [([], ["Fatou"]), ([PHONE], ["Fatou", "Awa", "Omar"])]
)
def test_existing_parent_gains_pupils_only_after_confirmation(
    post_sms_parents, parent_client, siblings, confirmed_phones, expected_names
):
    post_sms_parents(confirmed_phones=confirmed_phones)

    assert get_first_names(list_items(parent_client, "/pupils")) == expected_names


def test_new_parent_inherits_the_phones_opt_out(admin_client, post_sms_parents, school, siblings):
    patch_member(admin_client, create_member(school, "parent", phone=PHONE), sms_enabled=False)

    post_sms_parents()

    assert map_unreachable_reasons(admin_client) == {"Awa": "opted_out", "Omar": "opted_out"}


def test_create_sms_parents_skips_a_revoked_parents_phone(
    admin_client, post_sms_parents, school, siblings
):
    patch_member(admin_client, create_member(school, "parent", phone=PHONE), active=False)

    assert post_sms_parents().json == {"linked_pupil_count": 0}


def test_create_sms_parents_returns_403_for_another_schools_class(post_sms_parents, other_school):
    assert get_error(post_sms_parents(class_id=create_class(other_school).id)) == FORBIDDEN


def test_create_sms_parents_returns_403_for_a_teacher(teacher_client, school):
    assert (
        get_error(teacher_client.post("/sms-parents", json={"school_id": school.id})) == FORBIDDEN
    )


def test_preview_lists_only_the_shared_phones(admin_client, school, class_group, parent, siblings):
    create_pupil(class_group, "Bineta", parent_phone=OTHER_PHONE)

    preview = admin_client.get(f"/sms-parents/preview?school_id={school.id}").json

    [group] = preview["shared_phones"]
    assert preview["pupil_count"] == 3
    assert (group["parent_name"], group["parent_has_account"]) == ("Khady Sow", True)
    assert get_first_names(group["pupils"] + group["parent_pupils"]) == ["Awa", "Omar", "Fatou"]


def test_unreachable_pupil_counts_cover_all_pages(admin_client, class_group, pupil, siblings):
    page = admin_client.get(f"/unreachable-pupils?limit=1&class_id={class_group.id}").json

    assert (len(page["items"]), page["total_count"], page["linkable_count"]) == (1, 3, 2)


def test_member_counts_cover_active_members_and_unreachable_pupils(
    admin_client, school, teacher, parent, siblings
):
    create_member(school, "teacher", active=False)

    counts = admin_client.get(f"/members/counts?school_id={school.id}").json

    assert counts == {"staff_count": 2, "parent_count": 1, "unreachable_pupil_count": 2}


@pytest.mark.parametrize("path", ["/unreachable-pupils", "/sms-parents/preview", "/members/counts"])
def test_contact_reports_return_403_for_an_official(official_client, school, path):
    assert get_error(official_client.get(f"{path}?school_id={school.id}")) == FORBIDDEN
