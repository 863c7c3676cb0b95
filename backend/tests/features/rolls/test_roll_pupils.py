"""The pupils of a saved roll after their enrollments change, and those who are away."""

import pytest
from sqlalchemy import update

from nipo.models import Enrollment
from tests.support.dates import TODAY, subtract_days
from tests.support.factories import create_pupil, create_roll, execute_statement
from tests.support.responses import list_items
from tests.support.rolls import read_statuses, submit_roll


@pytest.fixture
def former_pupil(slot, pupil):
    create_roll(slot, TODAY, absent=[pupil])
    execute_statement(update(Enrollment).values(end_date=TODAY))
    return pupil


def test_summary_lists_a_pupil_without_a_record_as_unmarked(
    teacher_client, class_group, slot, pupil
):
    create_roll(slot, TODAY)
    new_pupil = create_pupil(class_group)

    [roll] = list_items(teacher_client, "/rolls/recent", school_id=slot.school_id)

    assert roll["unmarked_pupil_ids"] == [str(new_pupil.id)]


def test_summary_names_a_former_pupil_who_has_a_record(teacher_client, slot, former_pupil):
    [roll] = list_items(teacher_client, "/rolls/recent", school_id=slot.school_id)

    assert [pupil["first_name"] for pupil in roll["former_pupils"]] == ["Fatou"]


def test_submission_corrects_the_record_of_a_former_pupil(admin_client, slot, former_pupil):
    submit_roll(admin_client, slot, [former_pupil], base_revision=1)

    assert read_statuses(admin_client, slot, [former_pupil]) == ["present"]


@pytest.mark.parametrize(("day_count", "expected_count"), [(4, 0), (5, 1)])
def test_roster_lists_a_pupil_as_away_after_five_days(
    admin_client, class_group, roll_submitter, pupil, day_count, expected_count
):
    for age_days in range(5, 5 + day_count):
        roll_submitter.submit_day([pupil], "A", subtract_days(age_days))

    roster = admin_client.get(f"/classes/{class_group.id}/roster").json

    assert len(roster["away_pupils"]) == expected_count
