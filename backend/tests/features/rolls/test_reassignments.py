"""A roll that was queued before its author lost the lesson."""

import pytest

from nipo.models import Substitution
from tests.support.dates import NEXT_WEEK, NOW, TODAY
from tests.support.factories import (
    create_client,
    create_member,
    create_slot,
    create_substitution,
    list_rows,
)
from tests.support.responses import get_error, list_items
from tests.support.rolls import (
    cancel_lesson,
    decide_submission,
    delete_roll,
    list_submissions,
    read_statuses,
    submit_roll,
)
from tests.support.supervisors import put_supervisors
from tests.support.timetable import patch_slot


@pytest.fixture
def former_supervisor_submission(admin_client, supervisor_client, class_group, slot, pupil):
    put_supervisors(admin_client, class_group, [])
    submit_roll(supervisor_client, slot, [pupil], absent=[pupil], base_revision=0)
    [submission] = list_submissions(admin_client, outcome="pending_approval")
    return submission


def test_roll_of_a_slot_reassigned_in_place_awaits_approval(
    admin_client, teacher_client, school, class_group, teacher, pupil
):
    slot = create_slot(class_group, teacher, created_date=TODAY)
    patch_slot(admin_client, slot, teacher_member_id=create_member(school, "teacher").id)

    result = submit_roll(teacher_client, slot, [pupil], base_revision=0).json

    assert result["approval_reason"] == "reassigned"


def test_roll_of_an_ended_slot_awaits_approval_for_its_reassigned_successor(
    admin_client, teacher_client, clock, school, slot, pupil
):
    other_teacher = create_member(school, "teacher")
    successor = patch_slot(admin_client, slot, teacher_member_id=other_teacher.id).json
    clock.now = NOW + (NEXT_WEEK - TODAY)

    submit_roll(teacher_client, slot, [pupil], NEXT_WEEK, base_revision=0)

    [submission] = list_submissions(admin_client)
    assert (submission["slot_id"], submission["approval_reason"]) == (successor["id"], "reassigned")


def test_roll_of_a_removed_substitute_awaits_approval(admin_client, school, slot, pupil):
    substitute = create_member(school, "teacher")
    admin_client.delete(f"/substitutions/{create_substitution(slot, substitute).id}")

    result = submit_roll(create_client(substitute.user_id), slot, [pupil], base_revision=0).json

    assert result["approval_reason"] == "reassigned"


@pytest.fixture
def substitute(school, slot):
    substitute = create_member(school, "teacher")
    create_substitution(slot, substitute, NEXT_WEEK)
    return substitute


@pytest.fixture
def submit_substitute_roll(clock, substitute, slot, pupil):
    def submit_next_week():
        clock.now = NOW + (NEXT_WEEK - TODAY)
        client = create_client(substitute.user_id)
        return submit_roll(client, slot, [pupil], NEXT_WEEK, absent=[pupil], base_revision=0)

    return submit_next_week


@pytest.mark.parametrize("is_new_teacher", [False, True])
def test_substitutes_roll_of_a_replaced_slot_applies_to_its_successor(
    admin_client, slot, substitute, submit_substitute_roll, is_new_teacher
):
    changes = {"teacher_member_id": substitute.id} if is_new_teacher else {"subject": "Algebra"}
    successor = patch_slot(admin_client, slot, **changes).json

    assert get_error(submit_substitute_roll()) is None

    [roll] = list_items(admin_client, "/rolls")
    assert (roll["slot_id"], roll["records"][0]["status"]) == (successor["id"], "absent")


def test_roll_of_a_substitute_removed_from_the_successor_awaits_approval(
    admin_client, slot, submit_substitute_roll
):
    patch_slot(admin_client, slot, subject="Algebra")
    [substitution] = list_rows(Substitution)
    admin_client.delete(f"/substitutions/{substitution.id}")

    assert submit_substitute_roll().json["approval_reason"] == "reassigned"


def test_substitutes_roll_awaits_approval_after_a_change_of_weekday(
    admin_client, slot, submit_substitute_roll
):
    patch_slot(admin_client, slot, weekday=1)

    assert submit_substitute_roll().json["approval_reason"] == "unscheduled"


def test_roll_of_a_removed_supervisor_applies_after_approval(
    admin_client, former_supervisor_submission, slot, pupil
):
    decide_submission(admin_client, former_supervisor_submission, "applied")

    assert read_statuses(admin_client, slot, [pupil]) == ["absent"]


def test_supervisors_roll_of_an_archived_class_awaits_approval(
    admin_client, supervisor_client, class_group, slot, pupil
):
    admin_client.patch(f"/classes/{class_group.id}", json={"archived": True})

    result = submit_roll(supervisor_client, slot, [pupil], base_revision=0).json

    assert result["approval_reason"] == "reassigned"


def test_teachers_deletion_leaves_another_members_submission_pending(
    admin_client, teacher_client, former_supervisor_submission, slot
):
    delete_roll(teacher_client, slot)

    assert list_submissions(admin_client) == [former_supervisor_submission]


@pytest.mark.usefixtures("former_supervisor_submission")
def test_teachers_cancellation_returns_409_for_another_members_submission(teacher_client, slot):
    assert get_error(cancel_lesson(teacher_client, slot)) == (409, "roll_changed")
