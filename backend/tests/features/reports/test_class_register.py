from datetime import date, time

from tests.support.dates import LAST_WEEK, TODAY
from tests.support.factories import (
    create_class,
    create_pupil,
    create_roll,
    create_slot,
    create_taught_class,
)
from tests.support.pupils import move_pupil, reenroll_pupil, withdraw_pupil
from tests.support.responses import FORBIDDEN, get_error


def get_register(client, class_id, **query):
    return client.get(f"/classes/{class_id}/register", query_string=query)


def test_register_summarizes_each_day_and_the_month(
    teacher_client, teacher, class_group, pupil, slot
):
    second_slot = create_slot(class_group, teacher, start=time(9), end=time(10))
    create_roll(slot, date(2027, 1, 28), absent=[pupil])
    create_roll(slot, date(2027, 2, 4), late=[pupil])
    create_roll(slot, date(2027, 2, 11), excused=[pupil])
    create_roll(slot, date(2027, 2, 18), absent=[pupil])
    create_roll(slot, TODAY, absent=[pupil])
    create_roll(second_slot, TODAY)

    register = get_register(teacher_client, class_group.id).json

    assert register["roll_dates"] == ["2027-02-04", "2027-02-11", "2027-02-18", "2027-02-25"]
    assert register["attendance_rate"] == 40.0
    assert register["pupils"] == [
        {
            "pupil_id": str(pupil.id),
            "first_name": "Fatou",
            "last_name": "Diallo",
            "gender": "F",
            "day_statuses": ["late", "excused", "absent", "partly_absent"],
            "partly_excused_dates": [],
            "exit_date": None,
            "has_left_school": False,
            "absent_count": 3,
            "excused_count": 1,
            "late_count": 1,
            "attendance_rate": 40.0,
        }
    ]


def test_pupil_without_records_has_no_status_and_no_rate(official_client, class_group, pupil, slot):
    create_roll(slot, date(2027, 2, 18))
    create_pupil(class_group, "Awa", "Ba", start_date=TODAY)

    new_pupil, _ = get_register(official_client, class_group.id).json["pupils"]

    assert (new_pupil["day_statuses"], new_pupil["attendance_rate"]) == ([None], None)


def test_withdrawn_pupil_is_listed_only_in_the_months_of_the_enrollment(admin_client, pupil):
    withdraw_pupil(admin_client, pupil, date(2027, 2, 1))

    assert len(get_register(admin_client, pupil.class_id, date="2027-01-15").json["pupils"]) == 1
    assert get_register(admin_client, pupil.class_id).json["pupils"] == []


def test_register_omits_the_records_of_a_pupils_other_class(admin_client, school, pupil, slot):
    new_class, new_slot = create_taught_class(school, "6e B")
    create_roll(slot, date(2027, 2, 18))
    move_pupil(admin_client, pupil, new_class)
    create_roll(new_slot, TODAY, absent=[pupil])

    [row] = get_register(admin_client, slot.class_id).json["pupils"]

    assert row["attendance_rate"] == 100.0


def test_register_distinguishes_one_excused_lesson_from_an_excused_day(
    admin_client, teacher, class_group, pupil, slot
):
    create_roll(slot, LAST_WEEK, excused=[pupil])
    create_roll(slot, TODAY, excused=[pupil])
    create_roll(create_slot(class_group, teacher, start=time(9), end=time(10)), TODAY)

    [row] = get_register(admin_client, class_group.id).json["pupils"]

    assert row["partly_excused_dates"] == [str(TODAY)]


def test_register_marks_a_withdrawn_pupil(admin_client, class_group, pupil):
    withdraw_pupil(admin_client, pupil, LAST_WEEK)

    [row] = get_register(admin_client, class_group.id).json["pupils"]

    assert (row["exit_date"], row["has_left_school"]) == (str(LAST_WEEK), True)


def test_register_marks_a_pupil_who_changed_class(admin_client, school, class_group, pupil, slot):
    create_roll(slot, LAST_WEEK)
    move_pupil(admin_client, pupil, create_class(school, "6e B"))

    [row] = get_register(admin_client, class_group.id).json["pupils"]

    assert (row["exit_date"], row["has_left_school"]) == (str(TODAY), False)


def test_register_does_not_mark_a_pupil_who_returned(admin_client, class_group, pupil):
    withdraw_pupil(admin_client, pupil, LAST_WEEK)
    reenroll_pupil(admin_client, pupil, class_group, TODAY)

    [row] = get_register(admin_client, class_group.id).json["pupils"]

    assert row["exit_date"] is None


def test_register_reaches_the_months_with_rolls_before_the_first_term(admin_client, pupil, slot):
    create_roll(slot, date(2026, 11, 5))

    previous_dates = [
        get_register(admin_client, slot.class_id, date=day).json["previous_date"]
        for day in ("2027-01-31", "2026-12-31", "2026-11-30")
    ]

    assert previous_dates == ["2026-12-31", "2026-11-30", None]


def test_register_returns_403_for_a_parent(parent_client, class_group):
    assert get_error(get_register(parent_client, class_group.id)) == FORBIDDEN


def test_register_returns_403_for_another_teachers_class(teacher_client, class_group):
    assert get_error(get_register(teacher_client, class_group.id)) == FORBIDDEN
