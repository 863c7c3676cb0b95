"""Two members, or two queued submissions, for one roll."""

from functools import partial

import pytest

from tests.support.dates import TODAY, TWO_WEEKS_AGO
from tests.support.factories import (
    create_pupils,
)
from tests.support.responses import get_error
from tests.support.rolls import (
    decide_submission,
    list_submissions,
    list_transitions,
    read_statuses,
    submit_roll,
)
from tests.support.timetable import list_missing_dates


@pytest.fixture
def pupils(class_group):
    return create_pupils(class_group, 2)


@pytest.mark.parametrize("step", [1, -1], ids=["teacher_first", "admin_first"])
def test_corrections_of_different_pupils_both_apply_under_their_authors(
    admin_client, teacher_client, slot, pupils, step
):
    fatou, khady = pupils
    submit_roll(teacher_client, slot, pupils, absent=pupils)
    corrections = [
        partial(submit_roll, teacher_client, absent=[khady], late=[fatou]),
        partial(submit_roll, admin_client, absent=[fatou]),
    ]

    for submit_correction in corrections[::step]:
        submit_correction(slot, pupils, base_revision=1)

    _, *history = list_submissions(teacher_client, slot_id=slot.id, date=TODAY)
    assert read_statuses(admin_client, slot, pupils) == ["late", "present"]
    assert {entry["author_name"]: list_transitions(entry) for entry in history} == {
        "Mariama Ndiaye": [("absent", "late")],
        "Abdou Sarr": [("absent", "present")],
    }


def test_admin_who_saw_no_roll_keeps_the_teachers_absences(
    admin_client, teacher_client, slot, pupils
):
    submit_roll(teacher_client, slot, pupils, absent=pupils[:1])

    roll = submit_roll(admin_client, slot, pupils, late=pupils[1:], base_revision=0).json["roll"]

    assert roll["absent_pupil_ids"] + roll["late_pupil_ids"] == [str(pupil.id) for pupil in pupils]


def test_second_queued_submission_reverts_the_first(teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil], absent=[pupil], base_revision=0)

    submit_roll(teacher_client, slot, [pupil], base_revision=0)

    assert read_statuses(teacher_client, slot, [pupil]) == ["present"]


def test_reverting_an_edit_that_the_admin_also_made_is_a_conflict(
    admin_client, teacher_client, slot, pupil
):
    submit_roll(admin_client, slot, [pupil], absent=[pupil])
    submit_roll(teacher_client, slot, [pupil], absent=[pupil], base_revision=0)

    result = submit_roll(teacher_client, slot, [pupil], base_revision=0).json

    assert result["approval_reason"] == "conflict"


def test_approval_changes_only_the_pupils_that_the_author_changed(
    admin_client, teacher_client, slot, pupils
):
    submit_roll(teacher_client, slot, pupils, TWO_WEEKS_AGO, absent=pupils[:1], base_revision=0)
    submit_roll(admin_client, slot, pupils, TWO_WEEKS_AGO, late=pupils[1:])
    [submission] = list_submissions(admin_client, outcome="pending_approval")

    decide_submission(admin_client, submission, "applied")

    assert list_transitions(submission) == [("present", "absent")]
    assert read_statuses(admin_client, slot, pupils, TWO_WEEKS_AGO) == ["absent", "late"]


def test_superseded_submission_cannot_be_approved(admin_client, teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil], TWO_WEEKS_AGO, absent=[pupil], base_revision=0)
    submit_roll(teacher_client, slot, [pupil], TWO_WEEKS_AGO, base_revision=0)
    original, _ = list_submissions(admin_client)

    response = decide_submission(admin_client, original, "applied")

    assert original["outcome"] == "superseded"
    assert get_error(response) == (409, "submission_already_decided")


def test_base_revision_ahead_of_the_server_awaits_approval(teacher_client, slot, pupil):
    result = submit_roll(teacher_client, slot, [pupil], base_revision=2).json

    assert result["approval_reason"] == "unknown_revision"


def test_lesson_that_awaits_approval_is_not_missing(admin_client, teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil], TWO_WEEKS_AGO)

    assert str(TWO_WEEKS_AGO) not in list_missing_dates(admin_client)


def test_class_rolls_name_the_slot_that_awaits_approval(admin_client, teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil], TWO_WEEKS_AGO)

    page = admin_client.get(f"/classes/{slot.class_id}/rolls?date={TWO_WEEKS_AGO}").json

    assert page["pending_slot_ids"] == [str(slot.id)]
