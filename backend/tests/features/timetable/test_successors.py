from datetime import time

import pytest

from tests.support.dates import LAST_WEEK, TODAY, TOMORROW, TWO_WEEKS_AGO
from tests.support.excuses import list_absences
from tests.support.factories import create_class, create_member, create_roll, create_slot
from tests.support.responses import get_error, list_items, list_values
from tests.support.rolls import read_statuses, submit_roll
from tests.support.timetable import patch_slot, post_slot

pytestmark = pytest.mark.usefixtures("pupil")


@pytest.fixture
def new_teacher(school):
    return create_member(school, "teacher")


@pytest.fixture
def other_class(school):
    return create_class(school, "6e B")


@pytest.fixture
def reassigned_slot(admin_client, slot, new_teacher):
    patch_slot(admin_client, slot, teacher_member_id=new_teacher.id)
    return slot


def test_past_absence_keeps_its_subject(admin_client, slot, pupil):
    create_roll(slot, LAST_WEEK, absent=[pupil])

    patch_slot(admin_client, slot, subject="Physics")

    assert [absence["subject"] for absence in list_absences(admin_client, pupil)] == ["Mathematics"]
    assert "Physics" not in admin_client.get("/exports/attendance?period=term").text


def test_missing_rolls_stay_with_their_teacher(admin_client, slot, new_teacher):
    missing_rolls = list_items(admin_client, "/analysis/missing-rolls")

    patch_slot(admin_client, slot, teacher_member_id=new_teacher.id, end="09:30")

    assert list_items(admin_client, "/analysis/missing-rolls") == missing_rolls


def test_past_roll_of_a_replaced_slot_can_be_corrected(teacher_client, reassigned_slot, pupil):
    create_roll(reassigned_slot, LAST_WEEK, absent=[pupil])

    submit_roll(teacher_client, reassigned_slot, [pupil], LAST_WEEK, base_revision=1)

    assert read_statuses(teacher_client, reassigned_slot, [pupil], LAST_WEEK) == ["present"]


def test_teacher_replaced_on_the_slots_first_day_keeps_the_roster(
    admin_client, teacher_client, class_group, teacher, new_teacher
):
    slot = create_slot(class_group, teacher, created_date=TODAY)
    create_roll(slot, LAST_WEEK)

    patch_slot(admin_client, slot, teacher_member_id=new_teacher.id)

    assert get_error(teacher_client.get(f"/classes/{class_group.id}/roster")) is None


def test_teacher_keeps_the_roster_of_a_roll_whose_slot_lasted_one_day(
    admin_client, teacher_client, class_group, teacher, pupil
):
    slot = create_slot(class_group, teacher, created_date=TODAY)
    submit_roll(teacher_client, slot, [pupil])

    admin_client.delete(f"/slots/{slot.id}")

    assert get_error(teacher_client.get(f"/classes/{class_group.id}/roster")) is None


def test_todays_lesson_still_counts_for_overlap(
    admin_client, reassigned_slot, other_class, teacher
):
    response = post_slot(admin_client, other_class, teacher, weekday=reassigned_slot.weekday)

    assert get_error(response) == (422, "slot_overlap")
    assert response.json["details"]["valid_until"] == str(TODAY)


def test_slot_that_overlaps_only_today_may_start_tomorrow(
    admin_client, reassigned_slot, other_class, teacher
):
    response = post_slot(
        admin_client, other_class, teacher, weekday=reassigned_slot.weekday, may_start_tomorrow=True
    )

    assert response.json["valid_from"] == str(TOMORROW)


@pytest.mark.usefixtures("reassigned_slot")
def test_successor_does_not_overlap_todays_lesson(admin_client, other_class, teacher):
    later_slot = create_slot(other_class, teacher, start=time(9), end=time(10))

    assert get_error(patch_slot(admin_client, later_slot, start="08:00")) is None


def test_slot_at_the_time_of_a_deleted_slots_last_lesson_starts_tomorrow(
    admin_client, slot, other_class, teacher
):
    admin_client.delete(f"/slots/{slot.id}")

    response = post_slot(admin_client, other_class, teacher, weekday=slot.weekday)

    assert response.json["valid_from"] == str(TOMORROW)


def test_retried_edit_returns_the_same_successor(admin_client, slot):
    successor = patch_slot(admin_client, slot, start="07:30").json

    assert patch_slot(admin_client, slot, start="07:30").json == successor


def test_different_edit_of_a_replaced_slot_returns_409(admin_client, reassigned_slot):
    assert get_error(patch_slot(admin_client, reassigned_slot, weekday=1)) == (409, "slot_ended")


def test_deleting_a_replaced_slot_ends_its_successor(admin_client, reassigned_slot):
    admin_client.delete(f"/slots/{reassigned_slot.id}")

    assert list_items(admin_client, "/slots") == []


def test_deleting_the_successors_class_keeps_the_replaced_slot(admin_client, slot, other_class):
    patch_slot(admin_client, slot, class_id=other_class.id)

    admin_client.delete(f"/classes/{other_class.id}")

    assert admin_client.get(f"/slots/{slot.id}").json["successor_id"] is None


def test_include_ended_lists_a_slot_of_any_age(admin_client, class_group, teacher):
    slot = create_slot(class_group, teacher, valid_until=TWO_WEEKS_AGO)

    assert list_values(admin_client, "/slots", "id", include_ended=True) == [str(slot.id)]
