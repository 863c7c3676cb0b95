from datetime import time, timedelta

import pytest

from nipo.models import Roll
from tests.support.dates import LAST_WEEK, MONDAY, NEXT_WEEK, TODAY, TOMORROW, TWO_WEEKS_AGO
from tests.support.excuses import list_absences, post_excuse
from tests.support.factories import create_member, create_roll, create_slot, list_rows
from tests.support.responses import get_error, list_items, list_values
from tests.support.rolls import submit_roll
from tests.support.timetable import list_missing_dates, patch_slot, post_slot

pytestmark = pytest.mark.usefixtures("pupil")


def test_moving_a_slot_keeps_its_rolls_and_makes_no_past_day_missing(
    admin_client, class_group, teacher
):
    mondays = [MONDAY - timedelta(weeks=week_count) for week_count in range(4)]
    slot = create_slot(class_group, teacher, weekday=1, created_date=min(mondays))
    for monday in mondays:
        create_roll(slot, monday)

    patch_slot(admin_client, slot, weekday=3)

    assert list_values(admin_client, "/slots", "weekday") == [3]
    assert len(list_rows(Roll, Roll.slot_id == slot.id)) == 4
    assert list_missing_dates(admin_client) == []


@pytest.mark.parametrize(
    "changes", [{"weekday": 5}, {"start": "07:30"}, {"end": "09:30"}, {"subject": "Physics"}]
)
def test_editing_a_slot_with_past_lessons_creates_a_successor(admin_client, slot, changes):
    successor = patch_slot(admin_client, slot, **changes).json

    ended_slot = admin_client.get(f"/slots/{slot.id}").json
    assert (ended_slot["valid_until"], ended_slot["successor_id"]) == (str(TODAY), successor["id"])
    assert (successor["valid_from"], successor["valid_until"]) == (str(TOMORROW), None)


def test_replaced_teacher_still_submits_todays_roll(
    admin_client, teacher_client, school, slot, pupil
):
    create_roll(slot, LAST_WEEK)
    patch_slot(admin_client, slot, teacher_member_id=create_member(school, "teacher").id)

    assert submit_roll(teacher_client, slot, [pupil]).json["outcome"] == "applied"


def test_submission_awaiting_approval_keeps_its_slot(
    admin_client, teacher_client, class_group, teacher, pupil
):
    slot = create_slot(class_group, teacher, created_date=TODAY)
    submit_roll(teacher_client, slot, [pupil], TWO_WEEKS_AGO)

    assert patch_slot(admin_client, slot, weekday=1).json["id"] != str(slot.id)


def test_editing_only_the_room_is_in_place(admin_client, slot):
    response = patch_slot(admin_client, slot, room="R4", start="08:00")

    assert (response.json["id"], response.json["room"]) == (str(slot.id), "R4")


@pytest.mark.parametrize(
    ("created_date", "start", "is_in_place"),
    [(TODAY, time(8), True), (MONDAY, time(10, 5), True), (MONDAY, time(10, 4), False)],
)
def test_slot_without_rolls_is_edited_in_place_until_its_first_lesson(
    admin_client, class_group, teacher, created_date, start, is_in_place
):
    slot = create_slot(class_group, teacher, created_date=created_date, start=start, end=time(11))

    response = patch_slot(admin_client, slot, subject="Physics")

    assert (response.json["id"] == str(slot.id)) is is_in_place


def test_moving_a_slot_without_rolls_keeps_its_missing_rolls(admin_client, slot):
    missing_dates = list_missing_dates(admin_client)

    response = patch_slot(admin_client, slot, weekday=1)

    assert (response.status_code, list_missing_dates(admin_client)) == (200, missing_dates)


def test_moving_a_slot_in_place_makes_no_past_day_missing(admin_client, class_group, teacher):
    slot = create_slot(class_group, teacher, weekday=5, created_date=MONDAY)

    response = patch_slot(admin_client, slot, weekday=2)

    assert (response.json["id"], list_missing_dates(admin_client)) == (str(slot.id), [])


def test_overlapping_edit_does_not_end_the_slot(admin_client, class_group, teacher, slot):
    create_roll(slot, LAST_WEEK)
    create_slot(class_group, teacher, weekday=1)

    response = patch_slot(admin_client, slot, weekday=1)

    assert get_error(response) == (422, "slot_overlap")
    assert admin_client.get(f"/slots/{slot.id}").json["valid_until"] is None


def test_update_slot_clears_the_room(admin_client, class_group, teacher):
    slot = create_slot(class_group, teacher, room="R4")

    assert patch_slot(admin_client, slot, room=None).json["room"] is None


def test_update_slot_returns_409_for_an_ended_slot(admin_client, slot):
    admin_client.delete(f"/slots/{slot.id}")

    assert get_error(patch_slot(admin_client, slot, room="R4")) == (409, "slot_ended")


def test_deleted_slot_is_not_listed(admin_client, slot):
    admin_client.delete(f"/slots/{slot.id}")

    assert list_items(admin_client, "/slots") == []


def test_deleted_slot_accepts_todays_roll(admin_client, teacher_client, slot, pupil):
    admin_client.delete(f"/slots/{slot.id}")

    assert submit_roll(teacher_client, slot, [pupil]).json["outcome"] == "applied"


def test_deleting_a_slot_again_keeps_its_end_date(admin_client, class_group, teacher):
    slot = create_slot(class_group, teacher, valid_until=MONDAY)

    admin_client.delete(f"/slots/{slot.id}")

    assert admin_client.get(f"/slots/{slot.id}").json["valid_until"] == str(MONDAY)


def test_deleting_a_slot_keeps_its_missing_rolls_and_adds_none(admin_client, clock, slot):
    missing_dates = list_missing_dates(admin_client)

    admin_client.delete(f"/slots/{slot.id}")
    clock.now += timedelta(weeks=1)

    assert list_missing_dates(admin_client) == missing_dates


@pytest.mark.parametrize("overrides", [{"end": time(11)}, {"created_date": TODAY}])
def test_deleting_a_slot_cancels_a_lesson_that_has_not_taken_place(
    admin_client, clock, class_group, teacher, overrides
):
    admin_client.delete(f"/slots/{create_slot(class_group, teacher, **overrides).id}")
    clock.now += timedelta(days=1)

    assert list_missing_dates(admin_client, start_date=TODAY) == []


def test_slot_recreated_after_its_roll_expects_no_second_roll(
    admin_client, class_group, teacher, slot
):
    create_roll(slot, TODAY)
    admin_client.delete(f"/slots/{slot.id}")

    response = post_slot(admin_client, class_group, teacher, weekday=slot.weekday)

    assert (response.status_code, list_missing_dates(admin_client, start_date=TODAY)) == (201, [])


@pytest.mark.parametrize("start_date", [NEXT_WEEK, LAST_WEEK])
def test_lesson_excuse_covers_the_successors_lesson(admin_client, clock, slot, pupil, start_date):
    create_roll(slot, TODAY)
    post_excuse(admin_client, pupil, start_date, NEXT_WEEK, slot)
    successor_id = patch_slot(admin_client, slot, end="10:00").json["id"]
    clock.now += timedelta(weeks=1)

    submit_roll(admin_client, slot, [pupil], NEXT_WEEK, absent=[pupil], slot_id=successor_id)

    assert [absence["excused"] for absence in list_absences(admin_client, pupil)] == [True]


def test_lesson_excuse_still_covers_the_replaced_slots_lessons(admin_client, slot, pupil):
    create_roll(slot, TODAY)
    post_excuse(admin_client, pupil, LAST_WEEK, NEXT_WEEK, slot)
    patch_slot(admin_client, slot, end="10:00")

    submit_roll(admin_client, slot, [pupil], LAST_WEEK, absent=[pupil])

    assert [absence["excused"] for absence in list_absences(admin_client, pupil)] == [True]
