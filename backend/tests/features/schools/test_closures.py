"""Closures of some classes, and closures over saved rolls."""

import pytest

from nipo.models import Roll
from tests.support.alerts import list_alerts
from tests.support.dates import TODAY, TWO_WEEKS_AGO
from tests.support.factories import (
    create_class,
    create_pupil,
    create_roll,
    create_taught_class,
    list_rows,
)
from tests.support.responses import get_error, list_items, list_values
from tests.support.rolls import submit_roll

DATES = {"start_date": str(TODAY), "end_date": str(TODAY)}


def post_closure(client, school, **overrides):
    payload = {"school_id": school.id, "name": "Strike"} | DATES
    return client.post("/closures", json=payload | overrides).json


@pytest.fixture
def other_slot(school):
    other_class, other_slot = create_taught_class(school, "5e B")
    create_pupil(other_class)
    return other_slot


def test_class_closure_leaves_the_other_classes_rolls_missing(
    admin_client, school, slot, pupil, other_slot
):
    post_closure(admin_client, school, class_ids=[slot.class_id])

    slot_ids = list_values(admin_client, "/analysis/missing-rolls", "slot_id", **DATES)

    assert slot_ids == [str(other_slot.id)]


def test_class_closure_refuses_only_its_classes_rolls(
    admin_client, school, slot, pupil, other_slot
):
    post_closure(admin_client, school, class_ids=[slot.class_id])

    errors = [get_error(submit_roll(admin_client, item, [pupil])) for item in (slot, other_slot)]

    assert errors == [(422, "roll_date_closed"), None]


def test_closure_of_a_deleted_class_closes_no_other(admin_client, school):
    empty_class = create_class(school, "3e C")
    post_closure(admin_client, school, class_ids=[empty_class.id])

    admin_client.delete(f"/classes/{empty_class.id}")

    assert list_values(admin_client, "/closures", "class_ids") == [[]]


@pytest.mark.parametrize(
    ("changes", "is_school_wide"), [({"name": "Exam"}, False), ({"class_ids": None}, True)]
)
def test_update_changes_the_classes_only_when_it_names_them(
    admin_client, school, class_group, changes, is_school_wide
):
    closure = post_closure(admin_client, school, class_ids=[class_group.id])

    response = admin_client.patch(f"/closures/{closure['id']}", json=changes)

    assert response.json["class_ids"] == (None if is_school_wide else [str(class_group.id)])


def test_closure_that_deletes_rolls_leaves_no_roll_or_alert(
    admin_client, school, roll_submitter, pupil
):
    roll_submitter.submit_day([pupil], "AAA")

    post_closure(admin_client, school, delete_rolls=True)

    assert (list_rows(Roll), list_alerts(admin_client)) == ([], [])


def test_class_closure_deletes_no_other_classes_roll(admin_client, school, slot, pupil, other_slot):
    create_roll(slot, TODAY)
    create_roll(other_slot, TODAY)

    post_closure(admin_client, school, class_ids=[slot.class_id], delete_rolls=True)

    assert [roll.slot_id for roll in list_rows(Roll)] == [other_slot.id]


def test_covered_rolls_are_kept_by_default_and_counted(admin_client, school, slot, pupil):
    create_roll(slot, TODAY, absent=[pupil])
    post_closure(admin_client, school)

    [counts] = list_items(admin_client, "/closures/covered-rolls", school_id=school.id, **DATES)

    assert (counts["class_name"], counts["roll_count"], counts["absent_count"]) == ("6e A", 1, 1)


def test_roll_that_awaits_approval_is_counted(admin_client, teacher_client, school, slot, pupil):
    submit_roll(teacher_client, slot, [pupil], TWO_WEEKS_AGO)
    dates = DATES | {"start_date": TWO_WEEKS_AGO}

    [counts] = list_items(admin_client, "/closures/covered-rolls", school_id=school.id, **dates)

    assert (counts["start_date"], counts["roll_count"]) == (str(TWO_WEEKS_AGO), 1)
