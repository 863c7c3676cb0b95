from datetime import timedelta

import pytest

from nipo.schemas.base import DEFAULT_PAGE_SIZE
from tests.support.dates import TODAY
from tests.support.factories import (
    create_closure,
    create_member,
    create_slot,
    create_substitution,
    create_term,
)
from tests.support.responses import list_items, read_json
from tests.support.timetable import patch_slot

NEXT_YEAR = TODAY + timedelta(days=365)


@pytest.fixture
def read_schedule(teacher_client, school):
    return lambda **query: read_json(
        teacher_client.get("/me/schedule", query_string={"school_id": school.id, **query})
    )


@pytest.fixture
def other_teacher(school):
    return create_member(school, "teacher", "Paul Mendy")


@pytest.mark.parametrize("list_name", ["terms", "closures"])
def test_schedule_holds_the_calendar(read_schedule, teacher_client, school, list_name):
    create_closure(school, TODAY, TODAY)
    [period] = list_items(teacher_client, f"/{list_name}")

    assert read_schedule()["schedule"][list_name] == [period]


def test_schedule_omits_another_teachers_slot(read_schedule, class_group, other_teacher, slot):
    create_slot(class_group, other_teacher)

    assert [item["id"] for item in read_schedule()["schedule"]["slots"]] == [str(slot.id)]


@pytest.mark.parametrize(("age_days", "expected_count"), [(7, 1), (8, 0)])
def test_schedule_keeps_an_ended_slot_for_seven_days(
    read_schedule, class_group, teacher, age_days, expected_count
):
    create_slot(class_group, teacher, valid_until=TODAY - timedelta(days=age_days))

    assert len(read_schedule()["schedule"]["slots"]) == expected_count


def test_schedule_holds_only_the_substitutions_that_involve_the_teacher(
    read_schedule, school, class_group, teacher, other_teacher, slot
):
    covered_slot, unrelated_slot = (create_slot(class_group, other_teacher) for _ in range(2))
    create_substitution(slot, other_teacher)
    create_substitution(covered_slot, teacher)
    create_substitution(unrelated_slot, create_member(school, "teacher"))

    substitutions = read_schedule()["schedule"]["substitutions"]

    assert {item["slot_id"] for item in substitutions} == {str(slot.id), str(covered_slot.id)}


def test_schedule_is_not_truncated_at_the_page_size(read_schedule, school):
    for day_offset in range(DEFAULT_PAGE_SIZE + 1):
        closure_date = TODAY + timedelta(days=day_offset)
        create_closure(school, closure_date, closure_date)

    assert len(read_schedule()["schedule"]["closures"]) == DEFAULT_PAGE_SIZE + 1


def test_current_version_gets_no_schedule(read_schedule, slot):
    version = read_schedule()["version"]

    assert read_schedule(version=version) == {"version": version, "schedule": None}


@pytest.mark.parametrize("list_name", ["terms", "closures", "slots", "substitutions"])
def test_change_to_any_list_invalidates_the_version(
    read_schedule, admin_client, school, other_teacher, slot, list_name
):
    previous = read_schedule()
    changes = {
        "terms": lambda: create_term(school, NEXT_YEAR, NEXT_YEAR + timedelta(days=60)),
        "closures": lambda: create_closure(school, TODAY, TODAY),
        "slots": lambda: patch_slot(admin_client, slot, room="B12"),
        "substitutions": lambda: create_substitution(slot, other_teacher),
    }

    changes[list_name]()

    schedule = read_schedule(version=previous["version"])["schedule"]
    assert schedule[list_name] != previous["schedule"][list_name]
