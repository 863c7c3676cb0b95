from tests.support import factories
from tests.support.groups import create_group, patch_group_pupils, read_group_pupil_ids
from tests.support.pupils import patch_pupil
from tests.support.responses import get_error, list_items, list_values
from tests.support.timetable import post_slot


def post_group(client, class_group, pupils=(), name="Spanish"):
    pupil_ids = [pupil.id for pupil in pupils]
    payload = {"class_id": class_group.id, "name": name, "pupil_ids": pupil_ids}
    return client.post("/pupil-groups", json=payload)


def test_admin_creates_a_group_with_its_pupils(admin_client, class_group, pupil):
    response = post_group(admin_client, class_group, [pupil])

    assert (response.json["name"], response.json["pupil_ids"]) == ("Spanish", [str(pupil.id)])


def test_group_name_is_unique_in_its_class_whatever_its_case(admin_client, class_group):
    create_group(class_group, name="Français")

    response = post_group(admin_client, class_group, name="FRANCAIS")

    assert get_error(response) == (409, "group_name_taken")


def test_group_refuses_a_pupil_of_another_class(admin_client, school, pupil):
    response = post_group(admin_client, factories.create_class(school, "5e A"), [pupil])

    assert get_error(response) == (422, "pupil_not_in_class")


def test_group_refuses_a_pupil_who_has_another_lesson_then(
    admin_client, class_group, teacher, pupil
):
    groups = [create_group(class_group, [pupil]), create_group(class_group, name="German")]
    for group in groups:
        factories.create_slot(class_group, teacher, group_id=group.id)

    response = patch_group_pupils(admin_client, groups[1], [pupil])

    assert get_error(response) == (422, "group_overlap")


def test_group_with_a_slot_cannot_be_deleted(admin_client, class_group, teacher):
    group = create_group(class_group)
    factories.create_slot(class_group, teacher, group_id=group.id)

    assert get_error(admin_client.delete(f"/pupil-groups/{group.id}")) == (409, "group_has_slots")


def test_name_of_a_deleted_group_can_be_reused(admin_client, class_group):
    admin_client.delete(f"/pupil-groups/{create_group(class_group).id}")

    new_group = post_group(admin_client, class_group).json

    assert list_items(admin_client, "/pupil-groups") == [new_group]


def test_pupil_who_changes_class_leaves_the_group(admin_client, school, class_group, pupil):
    group = create_group(class_group, [pupil])
    other_class = factories.create_class(school, "5e A")

    patch_pupil(admin_client, pupil, class_id=other_class.id)

    assert read_group_pupil_ids(admin_client, group) == set()


def test_parent_reads_only_their_child_in_a_group(parent_client, class_group, pupil):
    group = create_group(class_group, [pupil, factories.create_pupil(class_group)])

    assert read_group_pupil_ids(parent_client, group) == {pupil.id}


def test_childs_timetable_omits_the_groups_of_other_pupils(
    parent_client, class_group, teacher, pupil, slot
):
    classmate = factories.create_pupil(class_group)
    for name, pupils in {"Spanish": [pupil], "German": [classmate], "Not picked": []}.items():
        group = create_group(class_group, pupils, name)
        factories.create_slot(class_group, teacher, group_id=group.id)

    names = list_values(parent_client, "/slots", "group_name", pupil_id=pupil.id)

    assert set(names) == {None, "Spanish", "Not picked"}


def test_slot_refuses_a_group_of_another_class(admin_client, school, class_group, teacher):
    group = create_group(factories.create_class(school, "5e A"))

    response = post_slot(admin_client, class_group, teacher, group_id=group.id)

    assert get_error(response) == (422, "group_invalid")
