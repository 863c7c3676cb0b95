"""Random schools, in which the count of missing rolls must equal the length of their list."""

from datetime import time, timedelta
from random import Random

import pytest
from sqlalchemy import update

from nipo.models import ClosureClass, SchoolClosure
from tests.support.dates import LAST_WEEK, TERM_START, TODAY
from tests.support.factories import (
    create_cancellation,
    create_class,
    create_closure,
    create_pupil,
    create_roll,
    create_slot,
    execute_statement,
    insert_row,
)
from tests.support.responses import list_items

DATES = [TERM_START + timedelta(days=offset) for offset in range((TODAY - TERM_START).days + 1)]


def choose_optional_date(random):
    return random.choice([None, None, random.choice(DATES)])


def create_random_slot(class_group, teacher, random, hour, **overrides):
    values = {
        "weekday": random.choice([1, TODAY.isoweekday()]),
        "start": time(hour),
        "end": time(hour + 1),
        "created_date": choose_optional_date(random) or TERM_START,
        "valid_from": choose_optional_date(random),
        "valid_until": choose_optional_date(random),
    }
    values["cancelled_date"] = random.choice([None, values["valid_until"]])
    return create_slot(class_group, teacher, **values | overrides)


def record_random_lessons(slot, dates, random):
    for day in dates:
        if day.isoweekday() == slot.weekday and day in slot.valid_dates and random.random() < 0.6:
            random.choice([create_roll, create_roll, create_cancellation])(slot, day)


def create_random_class(school, teacher, random, name):
    class_group = create_class(school, name)
    start_date = choose_optional_date(random)
    create_pupil(class_group, start_date=start_date)
    slots = [create_random_slot(class_group, teacher, random, hour) for hour in (5, 6, 20)]
    lesson_dates = [day for day in DATES if day >= (start_date or day)]
    if random.random() < 0.4:
        register = create_random_slot(class_group, teacher, random, 7, register_kind="daily")
        record_random_lessons(register, lesson_dates, random)
        lesson_dates = [day for day in lesson_dates if day not in register.valid_dates]
    for slot in slots:
        record_random_lessons(slot, lesson_dates, random)
    if closed_date := choose_optional_date(random):
        closure = create_closure(school, closed_date, closed_date + timedelta(days=6))
        execute_statement(
            update(SchoolClosure).filter_by(id=closure.id).values(is_school_wide=False)
        )
        insert_row(
            ClosureClass(school_id=school.id, closure_id=closure.id, class_id=class_group.id)
        )


def create_random_timetable(school, teacher, random):
    closed_date = random.choice(DATES)
    create_closure(school, closed_date, closed_date + timedelta(days=6))
    for name in ("6e A", "6e B", "6e C", "6e D"):
        create_random_class(school, teacher, random, name)


@pytest.mark.parametrize("seed", range(6))
def test_missing_count_equals_the_number_of_listed_rolls(admin_client, school, teacher, seed):
    create_random_timetable(school, teacher, Random(seed))

    [summary] = list_items(admin_client, "/analysis/schools")

    missing_rolls = list_items(admin_client, "/analysis/missing-rolls?limit=200")
    assert summary["expected_roll_count"] - summary["taken_roll_count"] == len(missing_rolls) > 0


@pytest.mark.parametrize("seed", range(3))
def test_missing_count_of_a_past_month_equals_the_number_of_listed_rolls(
    admin_client, school, teacher, seed
):
    """Unlike the term, January starts on a Friday, and some slots start or end after it."""
    create_random_timetable(school, teacher, Random(seed))

    [summary] = list_items(admin_client, "/analysis/schools?period=month&date=2027-01-15")

    missing_rolls = list_items(
        admin_client, "/analysis/missing-rolls?limit=200&start_date=2027-01-01&end_date=2027-01-31"
    )
    assert summary["expected_roll_count"] - summary["taken_roll_count"] == len(missing_rolls) > 0


def test_first_roll_before_its_slots_creation_counts_as_expected(
    admin_client, class_group, teacher, pupil
):
    create_roll(create_slot(class_group, teacher, created_date=TODAY), LAST_WEEK)

    [summary] = list_items(admin_client, "/analysis/schools")

    assert (summary["expected_roll_count"], summary["taken_roll_count"]) == (2, 1)


def test_roll_on_a_cancelled_date_counts_as_expected(admin_client, class_group, teacher, pupil):
    """Release 1.0.0 kept cancelled_date when it saved such a roll."""
    slot = create_slot(
        class_group, teacher, valid_from=TODAY, valid_until=TODAY, cancelled_date=TODAY
    )
    create_roll(slot, TODAY)

    [summary] = list_items(admin_client, "/analysis/schools")

    assert (summary["expected_roll_count"], summary["taken_roll_count"]) == (1, 1)
