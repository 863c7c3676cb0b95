from nipo.models import TimetableSlot
from tests.support.dates import LAST_WEEK, TODAY
from tests.support.factories import create_slot, create_taught_class, list_rows
from tests.support.responses import list_items


def rename_subject(client, school, name, new_name):
    payload = {"school_id": school.id, "name": name, "new_name": new_name}
    return client.patch("/subjects", json=payload)


def test_rename_corrects_current_and_ended_slots(admin_client, school, class_group, teacher):
    create_slot(class_group, teacher, subject="Fysics")
    create_slot(class_group, teacher, subject="Fysics", valid_until=LAST_WEEK)
    create_slot(class_group, teacher, subject="English", weekday=1)

    rename_subject(admin_client, school, "Fysics", "Physics")

    assert list_items(admin_client, "/subjects?include_ended=true") == [
        {"name": "English", "slot_count": 1},
        {"name": "Physics", "slot_count": 2},
    ]


def test_rename_leaves_other_schools_unchanged(admin_client, school, other_school):
    create_taught_class(other_school)

    rename_subject(admin_client, school, "Mathematics", "Maths")

    assert [slot.subject for slot in list_rows(TimetableSlot)] == ["Mathematics"]


def test_list_subjects_counts_the_current_slots(admin_client, class_group, teacher, slot):
    create_slot(class_group, teacher, weekday=1)
    create_slot(class_group, teacher, weekday=2, subject="Latin", valid_until=TODAY)

    assert list_items(admin_client, "/subjects") == [{"name": "Mathematics", "slot_count": 2}]
