from datetime import timedelta
from uuid import UUID

import pytest

from tests.support import factories
from tests.support.dates import LAST_WEEK, NEXT_WEEK, TODAY, TOMORROW, YESTERDAY
from tests.support.registers import get_register_slot, list_register_slots, patch_roll_mode
from tests.support.responses import get_error, list_items, list_values
from tests.support.rolls import submit_roll
from tests.support.timetable import list_missing_dates


def list_periods(response):
    return [
        (period["roll_mode"], period["start_date"], period["end_date"])
        for period in response.json["roll_mode_periods"]
    ]


def test_mode_of_a_new_school_applies_to_every_date(admin_client, school):
    assert list_periods(patch_roll_mode(admin_client, school, "daily")) == [("daily", None, None)]


def test_new_school_that_returns_to_lessons_keeps_no_register(admin_client, school, class_group):
    patch_roll_mode(admin_client, school, "daily")

    response = patch_roll_mode(admin_client, school, "lesson")

    assert list_register_slots(admin_client, include_ended=True) == []
    assert response.json["alert_count_unit"] == "lesson"


def test_registers_make_alerts_count_days(admin_client, school):
    assert patch_roll_mode(admin_client, school, "twice_daily").json["alert_count_unit"] == "day"


@pytest.mark.parametrize(("elapsed_day_count", "expected_unit"), [(6, "lesson"), (7, "day")])
def test_alerts_count_days_only_once_registers_start(
    admin_client, clock, school, elapsed_day_count, expected_unit
):
    patch_roll_mode(admin_client, school, "daily", NEXT_WEEK)

    clock.now += timedelta(days=elapsed_day_count)

    [membership] = admin_client.get("/me").json["memberships"]
    assert membership["school"]["alert_count_unit"] == expected_unit


def test_afternoon_registers_have_their_own_weekdays(admin_client, school, class_group):
    patch_roll_mode(
        admin_client, school, "twice_daily", morning_weekdays=[1, 6], afternoon_weekdays=[1]
    )

    registers = [(slot.weekday, slot.register_kind) for slot in list_register_slots(admin_client)]

    assert registers == [(1, "morning"), (1, "afternoon"), (6, "morning")]


@pytest.mark.parametrize("afternoon_start", ["07:00", "08:00", "23:00"])
def test_afternoon_register_must_follow_the_morning_and_end_that_day(
    admin_client, school, afternoon_start
):
    response = patch_roll_mode(admin_client, school, "twice_daily", afternoon_start=afternoon_start)

    assert get_error(response) == (422, "register_times_invalid")


def test_mode_starts_tomorrow_once_today_has_a_roll(admin_client, school, slot, pupil):
    submit_roll(admin_client, slot, [pupil])

    response = patch_roll_mode(admin_client, school, "daily")

    assert list_periods(response) == [("lesson", None, str(TODAY)), ("daily", str(TOMORROW), None)]


def test_change_during_the_day_accepts_a_queued_roll(
    admin_client, teacher_client, school, slot, pupil
):
    submit_roll(teacher_client, slot, [pupil], LAST_WEEK)

    patch_roll_mode(admin_client, school, "daily")

    assert get_error(submit_roll(teacher_client, slot, [pupil])) is None


def test_change_before_the_first_lesson_starts_today(admin_client, clock, school, slot, pupil):
    submit_roll(admin_client, slot, [pupil])
    clock.now += timedelta(weeks=1, hours=-3)

    response = patch_roll_mode(admin_client, school, "daily")

    assert list_periods(response)[-1] == ("daily", str(NEXT_WEEK), None)


def test_mode_cannot_start_on_a_date_that_has_a_roll(admin_client, school, slot, pupil):
    submit_roll(admin_client, slot, [pupil])

    response = patch_roll_mode(admin_client, school, "daily", TODAY)

    assert get_error(response) == (422, "roll_mode_date_has_rolls")


def test_change_keeps_the_missing_rolls_of_earlier_dates(admin_client, school, slot, pupil):
    expected_dates = list_missing_dates(admin_client, end_date=YESTERDAY)

    patch_roll_mode(admin_client, school, "daily")

    assert list_missing_dates(admin_client, end_date=YESTERDAY) == expected_dates


def test_lesson_from_before_the_change_still_takes_its_roll(
    admin_client, teacher_client, school, slot, pupil
):
    patch_roll_mode(admin_client, school, "daily")

    assert submit_roll(teacher_client, slot, [pupil], LAST_WEEK).json["outcome"] == "applied"


def test_lessons_expect_rolls_again_after_the_registers_end(
    admin_client, clock, school, slot, pupil
):
    patch_roll_mode(admin_client, school, "daily")
    patch_roll_mode(admin_client, school, "lesson", TOMORROW)
    clock.now += timedelta(weeks=1)

    rolls = list_items(admin_client, "/analysis/missing-rolls", start_date=TODAY)

    assert [(roll["date"], roll["register_kind"]) for roll in rolls] == [
        (str(NEXT_WEEK), None),
        (str(TODAY), "daily"),
    ]


def test_repeated_change_keeps_its_slots(admin_client, school, slot):
    patch_roll_mode(admin_client, school, "daily", TOMORROW)
    expected_slots = list_register_slots(admin_client)

    patch_roll_mode(admin_client, school, "daily", TOMORROW)

    assert list_register_slots(admin_client) == expected_slots


def test_choosing_the_current_mode_cancels_a_future_change(admin_client, school, slot):
    patch_roll_mode(admin_client, school, "daily", NEXT_WEEK)

    response = patch_roll_mode(admin_client, school, "lesson")

    assert list_periods(response) == [("lesson", None, None)]


def test_cancelling_a_change_keeps_the_excuse_of_its_register(admin_client, school, slot, pupil):
    patch_roll_mode(admin_client, school, "daily", NEXT_WEEK)
    factories.create_excuse(pupil, "accepted", slot_id=UUID(get_register_slot(admin_client).id))

    patch_roll_mode(admin_client, school, "lesson")

    assert list_values(admin_client, "/excuses", "slot_id") == [None]
