from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from nipo.models import Enrollment, Pupil, Roll, RollSubmission
from tests.support.dates import TODAY, TWO_WEEKS_AGO
from tests.support.factories import create_pupils, create_slot, execute_statement, list_rows
from tests.support.responses import FORBIDDEN, get_error, list_items
from tests.support.rolls import (
    build_roll_payload,
    create_substitute_client,
    decide_submission,
    list_submissions,
    list_transitions,
    read_statuses,
    submit_roll,
)
from tests.support.schools import patch_school


def approve_submissions(client, school, submission_ids):
    payload = {"school_id": str(school.id), "submission_ids": submission_ids, "outcome": "applied"}
    return client.patch("/roll-submissions", json=payload)


@pytest.fixture
def late_submission(admin_client, teacher_client, slot, pupil):
    """A submission that awaits approval and marks pupil absent."""
    submit_roll(teacher_client, slot, [pupil], TWO_WEEKS_AGO, absent=[pupil])
    [submission] = list_submissions(admin_client, outcome="pending_approval")
    return submission


def test_ten_days_offline_applies_rolls_up_to_seven_days_old(
    teacher_client, teacher, class_group, pupil
):
    outcomes = {}
    for age_days in (10, 9, 8, 7, 6, 0):
        roll_date = TODAY - timedelta(days=age_days)
        slot = create_slot(class_group, teacher, weekday=roll_date.isoweekday())
        outcomes[age_days] = submit_roll(teacher_client, slot, [pupil], roll_date).json["outcome"]

    assert outcomes == {
        **dict.fromkeys((10, 9, 8), "pending_approval"),
        **dict.fromkeys((7, 6, 0), "applied"),
    }


def test_pending_submission_creates_no_roll(late_submission):
    assert (list_rows(Roll), list_rows(Pupil)[0].attendance_rate) == ([], None)


def test_retry_of_a_pending_submission_reports_that_it_is_pending(teacher_client, slot, pupil):
    payload = build_roll_payload(slot, [pupil], TWO_WEEKS_AGO)
    teacher_client.put("/rolls", json=payload)

    result = teacher_client.put("/rolls", json=payload).json

    assert (result["outcome"], result["submission_outcome"]) == ("duplicate", "pending_approval")


@pytest.mark.parametrize(
    ("base_revision", "expected_reason"), [(0, "conflict"), (1, None), (None, None)]
)
def test_teacher_conflicts_with_a_change_after_base_revision(
    admin_client, teacher_client, slot, pupil, base_revision, expected_reason
):
    submit_roll(admin_client, slot, [pupil], absent=[pupil])

    result = submit_roll(
        teacher_client, slot, [pupil], late=[pupil], base_revision=base_revision
    ).json

    assert result["approval_reason"] == expected_reason


def test_teacher_conflicts_with_their_substitute(teacher_client, school, slot, pupil):
    submit_roll(create_substitute_client(school, slot, TODAY), slot, [pupil], absent=[pupil])

    result = submit_roll(teacher_client, slot, [pupil], late=[pupil], base_revision=0).json

    assert result["outcome"] == "pending_approval"


def test_teacher_does_not_conflict_with_their_own_submission(teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil], absent=[pupil], base_revision=0)

    result = submit_roll(teacher_client, slot, [pupil], late=[pupil], base_revision=0).json

    assert (result["outcome"], result["revision"]) == ("applied", 2)


def test_teacher_does_not_conflict_with_a_submission_that_changed_nothing(
    admin_client, teacher_client, slot, pupil
):
    submit_roll(teacher_client, slot, [pupil], base_revision=0)
    submit_roll(admin_client, slot, [pupil])

    result = submit_roll(teacher_client, slot, [pupil], late=[pupil], base_revision=0).json

    assert result["outcome"] == "applied"


def test_admin_submission_never_awaits_approval(admin_client, teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil], absent=[pupil])

    result = submit_roll(admin_client, slot, [pupil], late=[pupil], base_revision=0).json

    assert result["outcome"] == "applied"


def test_pending_submission_names_its_lesson_author_reason_and_pupil(late_submission):
    names = ("class_name", "subject", "author_name", "approval_reason")

    assert [late_submission[name] for name in names] == [
        "6e A",
        "Mathematics",
        "Mariama Ndiaye",
        "late",
    ]
    assert late_submission["changes"][0]["first_name"] == "Fatou"


def test_pending_changes_are_relative_to_the_current_roll(
    admin_client, teacher_client, slot, class_group
):
    pupils = create_pupils(class_group, 3)
    submit_roll(teacher_client, slot, pupils, TWO_WEEKS_AGO, absent=pupils[:1])
    submit_roll(admin_client, slot, pupils, TWO_WEEKS_AGO, absent=pupils[:2])

    [submission] = list_submissions(admin_client, outcome="pending_approval")

    assert list_transitions(submission) == [("absent", "present")]


def test_admin_approval_applies_the_submission(admin_client, late_submission, slot, pupil):
    response = decide_submission(admin_client, late_submission, "applied")

    assert (response.json["outcome"], response.json["decided_by_name"]) == ("applied", "Abdou Sarr")
    assert read_statuses(admin_client, slot, [pupil], TWO_WEEKS_AGO) == ["absent"]


def test_admin_approves_a_submission_whose_author_is_erased(admin_client, late_submission):
    execute_statement(update(RollSubmission).values(author_member_id=None))

    submission = decide_submission(admin_client, late_submission, "applied").json

    assert (submission["author_name"], submission["revision"]) == (None, 1)


def test_approval_skips_a_pupil_whose_enrollment_was_corrected(admin_client, late_submission):
    execute_statement(update(Enrollment).values(start_date=TODAY))

    [pending_submission] = list_submissions(admin_client)
    decide_submission(admin_client, late_submission, "applied")

    assert (pending_submission["changes"], list_rows(Roll)) == ([], [])


def test_admin_rejection_keeps_the_changes_without_applying_them(admin_client, late_submission):
    submission = decide_submission(admin_client, late_submission, "rejected").json

    assert (list_transitions(submission), list_rows(Roll)) == ([(None, "absent")], [])


@pytest.mark.parametrize(
    ("outcome", "expected_error"),
    [("applied", None), ("rejected", (409, "submission_already_decided"))],
)
def test_admin_repeats_but_cannot_reverse_a_decision(
    admin_client, late_submission, outcome, expected_error
):
    decide_submission(admin_client, late_submission, "applied")

    assert get_error(decide_submission(admin_client, late_submission, outcome)) == expected_error


def test_decision_returns_403_for_the_teacher(teacher_client, late_submission):
    assert get_error(decide_submission(teacher_client, late_submission, "applied")) == FORBIDDEN


def test_teacher_reads_the_outcome_by_client_id(admin_client, teacher_client, late_submission):
    decide_submission(admin_client, late_submission, "rejected")

    [submission] = list_submissions(teacher_client, client_id=late_submission["client_id"])

    assert submission["outcome"] == "rejected"


def test_teacher_lists_no_submission_of_another_member(admin_client, teacher_client, slot, pupil):
    submit_roll(admin_client, slot, [pupil])

    assert list_submissions(teacher_client) == []


def test_batch_approval_applies_only_the_authors_latest_submission(
    admin_client, teacher_client, school, slot, pupil, late_submission
):
    submit_roll(teacher_client, slot, [pupil], TWO_WEEKS_AGO)
    submit_roll(teacher_client, slot, [pupil], TWO_WEEKS_AGO, late=[pupil])
    submission_ids = [submission["id"] for submission in list_submissions(admin_client)]

    approve_submissions(admin_client, school, submission_ids[::-1])

    assert read_statuses(admin_client, slot, [pupil], TWO_WEEKS_AGO) == ["late"]


def test_batch_approval_opens_an_alert_from_rolls_of_several_dates(
    admin_client, teacher_client, school, slot, pupil
):
    patch_school(admin_client, school, alert_window_days=30)
    for week_count in (2, 3, 4):
        roll_date = TODAY - timedelta(weeks=week_count)
        submit_roll(teacher_client, slot, [pupil], roll_date, absent=[pupil])
    submission_ids = [submission["id"] for submission in list_submissions(admin_client)]

    approve_submissions(admin_client, school, submission_ids)

    assert [alert["absence_count"] for alert in list_items(admin_client, "/alerts")] == [3]


def test_batch_approval_leaves_a_rejected_submission(admin_client, school, late_submission):
    decide_submission(admin_client, late_submission, "rejected")

    response = approve_submissions(admin_client, school, [late_submission["id"]])

    assert [submission["outcome"] for submission in response.json["items"]] == ["rejected"]


def test_batch_approval_returns_403_for_a_missing_id(admin_client, school, late_submission):
    response = approve_submissions(admin_client, school, [late_submission["id"], str(uuid4())])

    assert (get_error(response), list_rows(Roll)) == (FORBIDDEN, [])


def test_history_lists_who_changed_which_status(admin_client, teacher_client, slot, class_group):
    pupils = create_pupils(class_group, 3)
    submit_roll(teacher_client, slot, pupils, absent=pupils[:1])
    submit_roll(admin_client, slot, pupils, late=pupils[:2])

    history = list_submissions(admin_client, slot_id=slot.id, date=TODAY)

    assert [(entry["author_name"], list_transitions(entry)) for entry in history] == [
        ("Mariama Ndiaye", [(None, "absent")]),
        ("Abdou Sarr", [("absent", "late"), ("present", "late")]),
    ]
