from datetime import date

import pytest

from tests.support.dates import LAST_WEEK, TODAY, TWO_WEEKS_AGO
from tests.support.factories import create_pupil, create_pupils, create_roll, create_taught_class
from tests.support.pupils import move_pupil

JANUARY_ANALYSIS = "/analysis/gender?period=month&date=2027-01-15"


def list_class_values(response, *names):
    return [tuple(row[name] for name in names) for row in response.json["classes"]]


def test_gender_analysis_flags_girls_at_80_and_boys_at_90(admin_client, class_group, slot):
    girls = create_pupils(class_group, 5)
    boys = create_pupils(class_group, 10, gender="M")
    create_roll(slot, TODAY, absent=[girls[0], boys[0]])

    assert admin_client.get("/analysis/gender?period=month").json["classes"] == [
        {
            "class_id": str(class_group.id),
            "class_name": "6e A",
            "class_year": 2026,
            "attendance_rate": 86.7,
            "girls_rate": 80,
            "boys_rate": 90,
            "gender_gap": -10,
            "is_flagged": True,
            "girls_count": 5,
            "boys_count": 10,
        }
    ]


def test_gender_analysis_distinguishes_no_pupils_from_no_records(admin_client, pupil):
    response = admin_client.get("/analysis/gender")

    names = ("girls_count", "girls_rate", "boys_count", "boys_rate", "gender_gap")
    assert list_class_values(response, *names) == [(1, None, 0, None, None)]


@pytest.mark.parametrize(("period", "expected_rate"), [("week", 0), ("month", 50), ("term", 66.7)])
def test_gender_analysis_covers_the_period(admin_client, pupil, slot, period, expected_rate):
    create_roll(slot, date(2027, 2, 22), absent=[pupil])
    for roll_date in (date(2027, 2, 1), date(2027, 1, 4), date(2027, 1, 2)):
        create_roll(slot, roll_date)

    response = admin_client.get(f"/analysis/gender?period={period}")

    assert response.json["overall_rates"]["girls_rate"] == expected_rate


def test_gender_analysis_puts_the_widest_gap_in_either_direction_first(admin_client, school):
    for name, absent_girl_count, absent_boy_count in [("A", 0, 0), ("B", 1, 0), ("C", 0, 2)]:
        class_group, slot = create_taught_class(school, name)
        girls, boys = create_pupils(class_group, 2), create_pupils(class_group, 2, gender="M")
        create_roll(slot, TODAY, absent=girls[:absent_girl_count] + boys[:absent_boy_count])

    response = admin_client.get("/analysis/gender")

    assert list_class_values(response, "gender_gap") == [(100,), (-50,), (0,)]


def test_gender_analysis_of_a_teacher_has_their_classes_only(teacher_client, school, pupil, slot):
    other_class, other_slot = create_taught_class(school, "6e B")
    create_roll(other_slot, TODAY, absent=[create_pupil(other_class)])
    create_roll(slot, TODAY)

    response = teacher_client.get("/analysis/gender")

    assert list_class_values(response, "class_name", "girls_rate") == [("6e A", 100)]


def test_past_gender_analysis_ignores_later_moves_arrivals_and_classes(
    admin_client, school, class_group, pupil, slot
):
    create_roll(slot, date(2027, 1, 14), absent=[pupil])
    analysis_before = admin_client.get(JANUARY_ANALYSIS).json

    new_class, new_slot = create_taught_class(school, "6e B")
    create_roll(new_slot, LAST_WEEK, absent=[create_pupil(new_class)])
    create_pupil(class_group, gender="M", start_date=TODAY)
    move = move_pupil(admin_client, pupil, new_class)

    assert move.status_code == 200
    assert admin_client.get(JANUARY_ANALYSIS).json == analysis_before


def test_teachers_analysis_counts_a_girl_who_moved_to_another_class(
    admin_client, teacher_client, school, slot, pupil
):
    create_roll(slot, LAST_WEEK)
    other_class, _ = create_taught_class(school, "6e B")
    move_pupil(admin_client, pupil, other_class)

    response = teacher_client.get("/analysis/gender")

    assert list_class_values(response, "girls_count", "girls_rate") == [(1, 100)]


@pytest.mark.parametrize("query", ["period=month", f"period=week&date={LAST_WEEK}"])
def test_girl_who_left_the_class_and_returned_counts_once(
    admin_client, teacher_client, school, class_group, slot, pupil, query
):
    create_roll(slot, TWO_WEEKS_AGO)
    other_class, _ = create_taught_class(school, "6e B")
    move_pupil(admin_client, pupil, other_class, LAST_WEEK)
    move_pupil(admin_client, pupil, class_group, TODAY)

    response = teacher_client.get(f"/analysis/gender?{query}")

    assert list_class_values(response, "girls_count") == [(1,)]
