import pytest

from nipo.features.rolls.rules import calculate_pupil_digest
from tests.support import factories
from tests.support.dates import LAST_WEEK, TODAY, TWO_WEEKS_AGO
from tests.support.groups import create_group, patch_group_pupils, read_group_pupil_ids
from tests.support.responses import get_error, list_values
from tests.support.rolls import (
    build_roll_payload,
    create_substitute_client,
    decide_submission,
    list_submissions,
    list_transitions,
    read_statuses,
    submit_roll,
)


@pytest.fixture
def pupils(class_group):
    return factories.create_pupils(class_group, 3)


@pytest.fixture
def group(class_group):
    return create_group(class_group)


@pytest.fixture
def slot(class_group, teacher, group):
    return factories.create_slot(class_group, teacher, group_id=group.id, created_date=TODAY)


def test_roll_skips_the_pupils_outside_its_group(admin_client, group, slot, pupils):
    patch_group_pupils(admin_client, group, pupils[:2])

    response = submit_roll(admin_client, slot, pupils)

    assert response.json["skipped_pupil_ids"] == [str(pupils[2].id)]
    assert read_statuses(admin_client, slot, pupils) == ["present", "present", None]


def test_first_roll_fills_an_empty_group(teacher_client, group, slot, pupils):
    submit_roll(teacher_client, slot, pupils[:2], absent=pupils[:1])

    assert read_group_pupil_ids(teacher_client, group) == {pupils[0].id, pupils[1].id}
    assert read_statuses(teacher_client, slot, pupils) == ["absent", "present", None]


def test_substitute_fills_an_empty_group(admin_client, school, group, slot, pupils):
    submit_roll(create_substitute_client(school, slot, TODAY), slot, pupils[:1])

    assert read_group_pupil_ids(admin_client, group) == {pupils[0].id}


def test_roll_with_a_digest_does_not_fill_the_group_with_its_absentees(
    teacher_client, group, slot, pupils
):
    digest = calculate_pupil_digest({pupil.id for pupil in pupils})

    response = submit_roll(teacher_client, slot, pupils[:1], absent=pupils, pupil_digest=digest)

    assert get_error(response) == (409, "pupil_digest_mismatch")
    assert read_group_pupil_ids(teacher_client, group) == set()


def test_first_roll_skips_a_pupil_of_a_simultaneous_group(
    teacher_client, class_group, teacher, slot, pupils
):
    other_group = create_group(class_group, pupils[:1], "German")
    factories.create_slot(class_group, teacher, group_id=other_group.id)

    response = submit_roll(teacher_client, slot, pupils)

    assert response.json["skipped_pupil_ids"] == [str(pupils[0].id)]


def test_first_roll_skips_a_pupil_of_another_class(teacher_client, school, group, slot, pupil):
    other_pupil = factories.create_pupil(factories.create_class(school, "5e A"))

    response = submit_roll(teacher_client, slot, [pupil, other_pupil])

    assert response.json["skipped_pupil_ids"] == [str(other_pupil.id)]


@pytest.fixture
def pending_submission(teacher_client, slot, pupils):
    """A late first roll of the first two pupils, of whom the first is absent."""
    submit_roll(teacher_client, slot, pupils[:2], TWO_WEEKS_AGO, absent=pupils[:1])
    [submission] = list_submissions(teacher_client, outcome="pending_approval")
    return submission


def test_pending_roll_leaves_the_group_empty(admin_client, group, pending_submission):
    assert read_group_pupil_ids(admin_client, group) == set()


def test_pending_roll_of_an_empty_group_lists_its_changes(pending_submission):
    assert pending_submission["record_count"] == 2
    assert list_transitions(pending_submission) == [(None, "absent")]


def test_pending_roll_omits_a_pupil_whom_the_filled_group_lacks(
    admin_client, group, pupils, pending_submission
):
    patch_group_pupils(admin_client, group, pupils[1:])

    [submission] = list_submissions(admin_client)
    assert list_transitions(submission) == []


def test_retry_of_a_pending_roll_skips_no_picked_pupil(teacher_client, slot, pupils):
    payload = build_roll_payload(slot, pupils, TWO_WEEKS_AGO)

    responses = [teacher_client.put("/rolls", json=payload) for _ in range(2)]

    assert [response.json["skipped_pupil_ids"] for response in responses] == [[], []]


def test_approved_roll_fills_the_group(admin_client, group, slot, pupils, pending_submission):
    decide_submission(admin_client, pending_submission, "applied")

    assert read_group_pupil_ids(admin_client, group) == {pupils[0].id, pupils[1].id}
    assert read_statuses(admin_client, slot, pupils, TWO_WEEKS_AGO) == ["absent", "present", None]


def test_rejected_roll_leaves_the_group_empty(admin_client, group, pending_submission):
    decide_submission(admin_client, pending_submission, "rejected")

    assert read_group_pupil_ids(admin_client, group) == set()


def test_rejected_roll_of_an_empty_group_keeps_its_history(admin_client, pending_submission):
    response = decide_submission(admin_client, pending_submission, "rejected")

    assert list_transitions(response.json) == [(None, "absent")]


def test_later_submission_replaces_the_picks_of_a_pending_roll(
    admin_client, teacher_client, group, slot, pupils, pending_submission
):
    submit_roll(teacher_client, slot, pupils[2:], TWO_WEEKS_AGO)
    [submission] = list_submissions(admin_client, outcome="pending_approval")

    decide_submission(admin_client, submission, "applied")

    assert read_group_pupil_ids(admin_client, group) == {pupils[2].id}


def test_approved_roll_keeps_a_group_that_was_filled_meanwhile(
    admin_client, group, slot, pupils, pending_submission
):
    submit_roll(admin_client, slot, pupils[1:])

    decide_submission(admin_client, pending_submission, "applied")

    assert read_group_pupil_ids(admin_client, group) == {pupils[1].id, pupils[2].id}


def test_pending_roll_reserves_no_pupil_from_a_simultaneous_group(
    admin_client, class_group, teacher, group, pupils, pending_submission
):
    other_group = create_group(class_group, name="German")
    other_slot = factories.create_slot(class_group, teacher, group_id=other_group.id)
    submit_roll(admin_client, other_slot, pupils[:1])

    decide_submission(admin_client, pending_submission, "applied")

    assert read_group_pupil_ids(admin_client, other_group) == {pupils[0].id}
    assert read_group_pupil_ids(admin_client, group) == {pupils[1].id}


@pytest.fixture
def simultaneous_slot(admin_client, class_group, teacher, pupils, pending_submission):
    """Another group's slot, whose roll has the first pupil on the date of pending_submission."""
    other_group = create_group(class_group, name="German")
    other_slot = factories.create_slot(class_group, teacher, group_id=other_group.id)
    submit_roll(admin_client, other_slot, pupils[:1], TWO_WEEKS_AGO)
    return other_slot


def test_approved_roll_skips_a_recorded_pupil_who_has_changed_class(
    admin_client, school, slot, pupils, pending_submission, simultaneous_slot
):
    new_class = factories.create_class(school, "5e A")
    admin_client.patch(f"/pupils/{pupils[0].id}", json={"class_id": new_class.id})

    decide_submission(admin_client, pending_submission, "applied")

    assert read_statuses(admin_client, slot, pupils, TWO_WEEKS_AGO) == [None, "present", None]


def test_approved_roll_skips_a_recorded_pupil_of_a_deleted_slot(
    admin_client, slot, pupils, pending_submission, simultaneous_slot
):
    admin_client.delete(f"/slots/{simultaneous_slot.id}")

    decide_submission(admin_client, pending_submission, "applied")

    assert read_statuses(admin_client, slot, pupils, TWO_WEEKS_AGO) == [None, "present", None]


def test_group_change_leaves_a_saved_roll_unchanged(admin_client, group, slot, pupils):
    submit_roll(admin_client, slot, pupils[:2], LAST_WEEK, absent=pupils[:1])
    url = f"/classes/{slot.class_id}/rolls?date={LAST_WEEK}"
    expected_rolls = admin_client.get(url).json["items"]

    patch_group_pupils(admin_client, group, pupils[1:])

    assert admin_client.get(url).json["items"] == expected_rolls


def test_group_change_keeps_the_records_of_todays_roll(admin_client, group, slot, pupils):
    submit_roll(admin_client, slot, pupils[:2], absent=pupils[:1])

    patch_group_pupils(admin_client, group, pupils[1:])

    assert read_statuses(admin_client, slot, pupils) == ["absent", "present", None]


def test_delayed_roll_has_the_group_of_its_date(admin_client, teacher_client, group, slot, pupils):
    submit_roll(admin_client, slot, pupils[:2], TWO_WEEKS_AGO)
    patch_group_pupils(admin_client, group, pupils[1:])

    submit_roll(teacher_client, slot, pupils, LAST_WEEK, absent=pupils[:1])

    assert read_statuses(admin_client, slot, pupils, LAST_WEEK) == ["absent", "present", None]


def test_roll_of_a_deleted_group_can_be_corrected(admin_client, group, slot, pupils):
    submit_roll(admin_client, slot, pupils[:2], LAST_WEEK)
    admin_client.delete(f"/slots/{slot.id}")
    admin_client.delete(f"/pupil-groups/{group.id}")

    submit_roll(admin_client, slot, pupils, LAST_WEEK, late=pupils)

    assert read_statuses(admin_client, slot, pupils, LAST_WEEK) == ["late", "late", None]


def test_lesson_of_an_empty_group_is_missing(admin_client, slot, pupils):
    assert list_values(admin_client, "/analysis/missing-rolls", "group_name") == ["Spanish"]


def test_roster_gets_a_new_version_with_the_groups_pupils(
    admin_client, teacher_client, group, slot, pupil
):
    url = f"/classes/{slot.class_id}/roster"
    previous_version = teacher_client.get(url).json["version"]

    patch_group_pupils(admin_client, group, [pupil])

    roster = teacher_client.get(url).json
    assert roster["version"] != previous_version
    assert [member["pupil_id"] for member in roster["groups"][0]["members"]] == [str(pupil.id)]
