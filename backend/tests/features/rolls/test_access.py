"""Who may submit a roll, and for which dates."""

from datetime import UTC, date, datetime
from uuid import uuid4

import pytest

from nipo.models import AttendanceRecord, Pupil, TimetableSlot
from tests.support.dates import (
    LAST_WEEK,
    NEXT_WEEK,
    TODAY,
    TOMORROW,
    TWO_WEEKS_AGO,
    YESTERDAY,
    subtract_days,
)
from tests.support.factories import (
    create_class,
    create_client,
    create_closure,
    create_member,
    create_pupil,
    create_roll,
    create_school,
    create_slot,
    list_rows,
)
from tests.support.responses import FORBIDDEN, get_error, list_items
from tests.support.rolls import create_substitute_client, submit_roll


@pytest.mark.parametrize("role", ["teacher", "official", "parent"])
def test_submission_returns_403_for_a_member_who_does_not_teach_the_slot(school, slot, pupil, role):
    client = create_client(create_member(school, role).user_id)

    response = submit_roll(client, slot, [pupil])

    assert (get_error(response), list_rows(AttendanceRecord)) == (FORBIDDEN, [])


def test_submission_returns_403_for_another_schools_admin(other_school, slot, pupil):
    client = create_client(create_member(other_school, "admin").user_id)

    assert get_error(submit_roll(client, slot, [pupil])) == FORBIDDEN


def test_submission_returns_403_for_a_missing_slot(admin_client, pupil):
    assert get_error(submit_roll(admin_client, TimetableSlot(id=uuid4()), [pupil])) == FORBIDDEN


@pytest.mark.parametrize(("roll_date", "expected_error"), [(TODAY, None), (LAST_WEEK, FORBIDDEN)])
def test_substitute_submits_the_assigned_lesson_only(
    school, slot, pupil, roll_date, expected_error
):
    client = create_substitute_client(school, slot, TODAY)

    assert get_error(submit_roll(client, slot, [pupil], roll_date)) == expected_error


@pytest.mark.parametrize(
    ("slot_values", "roll_date", "expected_code"),
    [
        ({}, NEXT_WEEK, "roll_date_future"),
        ({}, YESTERDAY, "roll_weekday_mismatch"),
        ({"valid_until": YESTERDAY}, TODAY, "roll_slot_inactive"),
        ({"valid_from": TOMORROW}, TODAY, "roll_slot_inactive"),
    ],
)
def test_admin_submission_returns_422_for_a_date_without_the_lesson(
    admin_client, class_group, teacher, pupil, slot_values, roll_date, expected_code
):
    slot = create_slot(class_group, teacher, **slot_values)

    response = submit_roll(admin_client, slot, [pupil], roll_date)

    assert get_error(response) == (422, expected_code)


def test_submission_in_a_closure_returns_its_name(admin_client, school, slot, pupil):
    create_closure(school, LAST_WEEK, TODAY, "Strike")

    response = submit_roll(admin_client, slot, [pupil])

    assert get_error(response) == (422, "roll_date_closed")
    assert response.json["details"] == {"closure_name": "Strike"}


def test_teacher_submits_an_ended_slot_up_to_its_last_day(
    teacher_client, class_group, teacher, pupil
):
    slot = create_slot(class_group, teacher, valid_until=TODAY)
    submit_roll(teacher_client, slot, [pupil])

    submit_roll(teacher_client, slot, [pupil], absent=[pupil])

    assert [record.status for record in list_rows(AttendanceRecord)] == ["absent"]


def test_new_slot_accepts_a_past_date(teacher_client, class_group, teacher, pupil):
    slot = create_slot(class_group, teacher, created_date=TODAY)

    assert submit_roll(teacher_client, slot, [pupil], LAST_WEEK).json["outcome"] == "applied"


def test_roll_outside_every_term_is_saved_without_a_term_rate(admin_client, slot, pupil):
    response = submit_roll(admin_client, slot, [pupil], date(2026, 12, 31), absent=[pupil])

    assert response.json["outcome"] == "applied"
    assert [row.attendance_rate for row in list_rows(Pupil)] == [None]


def test_today_is_the_date_in_the_schools_time_zone(clock, app):
    school = create_school(timezone="Africa/Nairobi")
    teacher = create_member(school, "teacher")
    class_group = create_class(school)
    slot = create_slot(class_group, teacher, weekday=2)
    clock.now = datetime(2027, 3, 1, 22, 30, tzinfo=UTC)

    response = submit_roll(
        create_client(teacher.user_id), slot, [create_pupil(class_group)], date(2027, 3, 2)
    )

    assert response.json["outcome"] == "applied"


@pytest.fixture
def ended_slot(class_group, teacher, pupil):
    """The teacher's only slot, with an absence in its last lesson, 119 days ago."""
    slot = create_slot(class_group, teacher, valid_until=subtract_days(119))
    create_roll(slot, slot.valid_until, absent=[pupil])
    return slot


def test_teacher_lists_no_roll_of_a_former_class(teacher_client, ended_slot):
    assert list_items(teacher_client, "/rolls") == []


def test_upload_returns_no_saved_roll_of_a_former_class(teacher_client, ended_slot, pupil):
    body = submit_roll(teacher_client, ended_slot, [pupil], ended_slot.valid_until).json

    assert (body["outcome"], body["roll"]) == ("pending_approval", None)


def test_substitute_lists_no_roll_after_seven_days(school, slot, pupil):
    create_roll(slot, TWO_WEEKS_AGO)

    assert list_items(create_substitute_client(school, slot, TWO_WEEKS_AGO), "/rolls") == []
