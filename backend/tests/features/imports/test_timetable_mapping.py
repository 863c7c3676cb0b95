"""The weekdays, times, classes and groups that are proposed from a timetable's texts."""

import pytest

from nipo.errors import InvalidInputError
from nipo.features.imports.rules.class_names import build_class_key
from nipo.features.imports.slots.rules.days import propose_weekdays
from nipo.features.imports.slots.rules.periods import map_periods
from nipo.features.imports.slots.rules.student_sets import map_student_sets


def propose_times(*hours, day="Monday"):
    periods = map_periods([(day, hour) for hour in hours], []).values()
    return [period.start and f"{period.start:%H:%M}-{period.end:%H:%M}" for period in periods]


@pytest.mark.parametrize(
    ("day", "expected_weekday"),
    [
        ("Lun.", 1),
        ("MARDI matin", 2),
        ("Thurs", 4),
        ("الأربعاء", 3),
        ("سبت مساء", 6),
        ("Jumanne", 2),
        ("Day 5", 5),
        ("Sunday", None),
    ],
)
def test_propose_weekdays_reads_each_spelling(day, expected_weekday):
    assert propose_weekdays([day]) == {day: expected_weekday}


@pytest.mark.parametrize(
    "days", [[f"Day {number}" for number in range(1, 8)], ["Monday week A", "Monday week B"]]
)
def test_propose_weekdays_refuses_a_rotation(days):
    with pytest.raises(InvalidInputError) as error:
        propose_weekdays(days)

    assert error.value.code == "timetable_not_weekly"


@pytest.mark.parametrize(
    ("hour", "expected_times"),
    [
        ("8h-10h", "08:00-10:00"),
        ("de 10 H 15 à 11 H 15", "10:15-11:15"),
        ("08:00:00-09:30:00", "08:00-09:30"),
        ("P3 08:50–09:30", "08:50-09:30"),
        ("Period 3 - 08:50-09:30", "08:50-09:30"),
        ("0730-0810", "07:30-08:10"),
        ("8.3-9.15", "08:30-09:15"),
        ("11:20 am to 12:00 pm", "11:20-12:00"),
        ("12.40-1.20", "12:40-13:20"),
        ("Period 6", None),
        ("Periods 1-2", None),
    ],
)
def test_map_periods_reads_each_spelling_of_a_time_range(hour, expected_times):
    assert propose_times(hour) == [expected_times]


def test_map_periods_gives_start_times_their_usual_interval():
    assert propose_times("14:00", "08:00", "09:00", "10:00")[2:] == ["10:00-11:00", "14:00-15:00"]


def test_map_periods_proposes_no_morning_time_for_an_afternoon():
    assert propose_times("08:00", "09:00", day="Lundi soir") == [None, None]


@pytest.mark.parametrize(
    ("names", "class_names", "expected_target"),
    [
        (["8c Acc", "8c"], [], ("8c", "Acc")),
        (["4ème A (Arabe)"], ["4e A"], ("4e A", "Arabe")),
        (["2B02-2", "2B01", "2B01-2"], [], ("2B02", "2")),
        (["4e A", "4e"], ["4e A"], ("4e A", None)),
        (["4e C", "4e A", "4e A-C"], [], ("4e C", None)),
        (["Form 1 East", "Form 1 West"], [], ("Form 1 East", None)),
    ],
)
def test_map_student_sets_finds_the_class_of_the_first_name(names, class_names, expected_target):
    class_names_by_key = {build_class_key(name): name for name in class_names}

    [student_set], *_ = map_student_sets(names, class_names_by_key, []).values()

    assert (student_set.class_name, student_set.group_name) == expected_target
