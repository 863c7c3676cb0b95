from datetime import time

from tests.support.dates import LAST_WEEK, TODAY
from tests.support.factories import (
    create_excuse,
    create_member,
    create_parent_link,
    create_pupil,
    create_roll,
    create_slot,
    create_taught_class,
)
from tests.support.responses import list_items, list_values

PATH = "/dashboard/absences"


def test_unexplained_absences_come_first(admin_client, class_group, slot):
    excused, explained, unexplained = (create_pupil(class_group, last_name=name) for name in "ABC")
    create_excuse(explained, "pending")
    create_excuse(unexplained, "declined")
    create_roll(slot, TODAY, absent=[explained, unexplained], excused=[excused])

    items = list_items(admin_client, PATH)

    assert [(item["last_name"], item["explanation"]) for item in items] == [
        ("C", "unexplained"),
        ("B", "note_pending"),
        ("A", "excused"),
    ]


def test_late_pupil_and_earlier_absence_are_not_listed(admin_client, pupil, slot):
    create_roll(slot, LAST_WEEK, absent=[pupil])
    create_roll(slot, TODAY, late=[pupil])

    assert list_items(admin_client, PATH) == []


def test_pupil_has_one_row_for_all_lessons(admin_client, teacher, class_group, pupil, slot):
    create_roll(slot, TODAY, absent=[pupil])
    create_roll(create_slot(class_group, teacher, start=time(9), end=time(10)), TODAY)

    [item] = list_items(admin_client, PATH)

    assert (item["absent_count"], item["record_count"]) == (1, 2)


def test_each_pupil_has_the_numbers_of_their_own_family(admin_client, school, class_group, slot):
    first = create_pupil(class_group, last_name="A", parent_phone="+221770001122")
    second = create_pupil(class_group, last_name="B", parent_phone=None)
    create_parent_link(create_member(school, "parent", "Mame Ba", phone="+221770003344"), first)
    create_roll(slot, TODAY, absent=[first, second])

    assert list_values(admin_client, PATH, "parent_contacts") == [
        [{"name": "Mame Ba", "phone": "+221770003344"}, {"name": None, "phone": "+221770001122"}],
        [],
    ]


def test_supervisor_gets_only_their_classes(supervisor_client, school, pupil, slot):
    other_class, other_slot = create_taught_class(school, "6e B")
    create_roll(other_slot, TODAY, absent=[create_pupil(other_class)])
    create_roll(slot, TODAY, absent=[pupil])

    assert list_values(supervisor_client, PATH, "pupil_id") == [str(pupil.id)]
