from uuid import uuid4

import pytest

from tests.support.dates import LAST_WEEK, TODAY, YESTERDAY
from tests.support.factories import create_class, create_pupil, create_roll
from tests.support.pupils import move_pupil
from tests.support.responses import FORBIDDEN, get_error


def list_counts(pupils):
    return [
        (pupil["first_name"], pupil["absent_count"], pupil["excused_count"], pupil["late_count"])
        for pupil in pupils
    ]


@pytest.fixture
def absences(teacher_client, class_group, pupil, slot):
    classmate = create_pupil(class_group, "Awa", "Ba")
    create_pupil(class_group, "Khady", "Cissé")
    create_roll(slot, LAST_WEEK, absent=[classmate])
    create_roll(slot, YESTERDAY, excused=[pupil], absent=[classmate])
    create_roll(slot, TODAY, absent=[pupil], late=[classmate])
    return teacher_client.get(f"/classes/{class_group.id}/absences?period=week").json


def test_class_absences_list_the_latest_day_first(absences):
    assert [
        (day["date"], day["attendance_rate"], list_counts(day["pupils"]))
        for day in absences["days"]
    ] == [
        ("2027-02-25", 66.7, [("Fatou", 1, 0, 0), ("Awa", 0, 0, 1)]),
        ("2027-02-24", 33.3, [("Awa", 1, 0, 0), ("Fatou", 1, 1, 0)]),
    ]


def test_class_absences_list_the_most_absent_pupil_first(absences):
    assert list_counts(absences["pupils"]) == [("Fatou", 2, 1, 0), ("Awa", 1, 0, 1)]


def test_class_absences_count_but_do_not_name_a_pupil_who_left_the_teachers_class(
    admin_client, teacher_client, school, class_group, pupil, slot
):
    create_roll(slot, YESTERDAY, absent=[pupil])
    move_pupil(admin_client, pupil, create_class(school, "6e B"))

    absences = teacher_client.get(f"/classes/{class_group.id}/absences").json

    assert (absences["absent_count"], absences["pupils"]) == (1, [])


def test_class_absences_return_403_for_another_teachers_class(teacher_client, class_group):
    assert get_error(teacher_client.get(f"/classes/{class_group.id}/absences")) == FORBIDDEN


def test_class_absences_return_403_for_a_parent(parent_client, class_group):
    assert get_error(parent_client.get(f"/classes/{class_group.id}/absences")) == FORBIDDEN


def test_class_absences_return_403_for_a_missing_id(admin_client):
    assert get_error(admin_client.get(f"/classes/{uuid4()}/absences")) == FORBIDDEN
