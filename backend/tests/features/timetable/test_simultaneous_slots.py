import pytest

from tests.support import factories
from tests.support.groups import create_group
from tests.support.responses import get_error
from tests.support.timetable import patch_slot, post_slot

OVERLAP = (422, "slot_overlap")


@pytest.mark.parametrize(
    ("first_name", "second_name", "expected_error"),
    [
        ("Spanish", "German", None),
        ("Spanish", "Empty", None),
        ("Spanish", "Choir", OVERLAP),
        ("Empty", "Empty", OVERLAP),
        ("Spanish", None, OVERLAP),
        (None, "Empty", OVERLAP),
    ],
)
def test_slots_of_a_class_overlap_only_for_groups_that_share_no_pupil(
    admin_client, school, class_group, teacher, first_name, second_name, expected_error
):
    pupils = factories.create_pupils(class_group, 2)
    members = {"Spanish": pupils[:1], "German": pupils[1:], "Choir": pupils, "Empty": []}
    group_ids = {name: create_group(class_group, members[name], name).id for name in members}
    other_teacher = factories.create_member(school, "teacher")
    post_slot(admin_client, class_group, teacher, group_id=group_ids.get(first_name))

    response = post_slot(
        admin_client, class_group, other_teacher, group_id=group_ids.get(second_name)
    )

    assert get_error(response) == expected_error


@pytest.mark.parametrize(
    ("is_first_combined", "values", "expected_error"),
    [
        (True, {"is_combined": True}, None),
        (False, {"combines_slots": True}, None),
        (False, {"is_combined": True}, OVERLAP),
        (True, {}, OVERLAP),
        (True, {"is_combined": True, "end": "10:00"}, OVERLAP),
        (False, {"combines_slots": True, "end": "10:00"}, OVERLAP),
    ],
)
def test_teacher_has_two_classes_at_once_only_in_combined_slots_with_the_same_times(
    admin_client, school, class_group, teacher, is_first_combined, values, expected_error
):
    post_slot(admin_client, class_group, teacher, is_combined=is_first_combined)

    response = post_slot(admin_client, factories.create_class(school, "6e B"), teacher, **values)

    assert get_error(response) == expected_error


def test_class_cannot_be_combined_with_itself(admin_client, class_group, teacher):
    post_slot(admin_client, class_group, teacher, is_combined=True)

    response = post_slot(admin_client, class_group, teacher, is_combined=True)

    assert get_error(response) == OVERLAP


def test_slot_stays_combined_while_its_teacher_has_the_other_class(
    admin_client, school, class_group, teacher
):
    slot = factories.create_slot(class_group, teacher, is_combined=True)
    factories.create_slot(factories.create_class(school, "6e B"), teacher, is_combined=True)

    assert get_error(patch_slot(admin_client, slot, is_combined=False)) == OVERLAP
