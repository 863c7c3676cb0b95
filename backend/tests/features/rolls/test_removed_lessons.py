"""A roll that an offline phone took after its lesson had left the timetable."""

from datetime import time
from types import SimpleNamespace

import pytest

from tests.support.dates import NEXT_WEEK, NOW, TODAY, TOMORROW, YESTERDAY
from tests.support.factories import create_client, create_member, create_pupil, create_slot
from tests.support.groups import create_group
from tests.support.registers import get_register_slot, list_register_slots, patch_roll_mode
from tests.support.responses import FORBIDDEN, get_error, list_items, list_values, read_json
from tests.support.rolls import decide_submission, list_submissions, read_statuses, submit_roll
from tests.support.timetable import list_missing_dates, patch_slot

ONE_WEEK = NEXT_WEEK - TODAY


@pytest.fixture
def submit_next_week(clock, teacher_client, pupil):
    def submit_absence(slot, client=teacher_client, **overrides):
        clock.now = NOW + ONE_WEEK
        options = {"absent": [pupil], "base_revision": 0} | overrides
        return submit_roll(client, slot, [pupil], NEXT_WEEK, **options)

    return submit_absence


@pytest.fixture
def submission(admin_client, slot, submit_next_week):
    patch_slot(admin_client, slot, weekday=1)
    submit_next_week(slot)
    [submission] = list_submissions(admin_client)
    return submission


def list_saved_statuses(client):
    return [record["status"] for roll in list_items(client, "/rolls") for record in roll["records"]]


def test_roll_on_the_former_weekday_awaits_approval(submission):
    assert submission["approval_reason"] == "unscheduled"


def test_roll_awaits_approval_after_an_in_place_change_of_weekday(
    admin_client, class_group, teacher, submit_next_week
):
    slot = create_slot(class_group, teacher, created_date=TODAY)
    patch_slot(admin_client, slot, weekday=1)

    assert submit_next_week(slot).json["approval_reason"] == "unscheduled"


@pytest.mark.parametrize("role", ["teacher", "supervisor", "admin"])
def test_roll_of_a_deleted_slot_awaits_approval(admin_client, role_client, slot, submit_next_week):
    admin_client.delete(f"/slots/{slot.id}")

    assert submit_next_week(slot, role_client).json["approval_reason"] == "unscheduled"


@pytest.mark.parametrize(("outcome", "expected"), [("applied", ["absent"]), ("rejected", [])])
def test_roll_counts_only_after_approval(admin_client, submission, outcome, expected):
    decide_submission(admin_client, submission, outcome)

    assert list_saved_statuses(admin_client) == expected


def test_rejected_roll_is_not_missing(admin_client, submission):
    decide_submission(admin_client, submission, "rejected")

    assert str(NEXT_WEEK) not in list_missing_dates(admin_client)


def test_approved_roll_has_a_listed_lesson(admin_client, submission):
    decide_submission(admin_client, submission, "applied")

    slots = {item["id"]: item for item in list_items(admin_client, "/slots", include_ended=True)}
    assert slots[submission["slot_id"]]["cancelled_date"] is None


def test_admin_corrects_the_approved_roll(admin_client, submission, pupil):
    decide_submission(admin_client, submission, "applied")
    slot = SimpleNamespace(id=submission["slot_id"])

    submit_roll(admin_client, slot, [pupil], NEXT_WEEK, base_revision=1)

    assert read_statuses(admin_client, slot, [pupil], NEXT_WEEK) == ["present"]


def test_queued_correction_changes_the_same_roll(admin_client, submission, slot, submit_next_week):
    decide_submission(admin_client, submission, "applied")
    submit_next_week(slot, absent=[])

    [correction] = list_submissions(admin_client, outcome="pending_approval")
    decide_submission(admin_client, correction, "applied")

    assert list_saved_statuses(admin_client) == ["present"]


def test_upload_does_not_restore_a_former_teachers_access(
    admin_client, teacher_client, clock, slot, pupil
):
    admin_client.delete(f"/slots/{slot.id}")
    clock.now += 2 * ONE_WEEK

    read_json(submit_roll(teacher_client, slot, [pupil], clock.now.date(), base_revision=0))

    assert get_error(teacher_client.get(f"/pupils/{pupil.id}")) == FORBIDDEN


def test_another_teachers_upload_returns_403(admin_client, school, slot, submit_next_week):
    admin_client.delete(f"/slots/{slot.id}")
    client = create_client(create_member(school, "teacher").user_id)

    assert get_error(submit_next_week(slot, client)) == FORBIDDEN


@pytest.mark.parametrize(("hour", "expected_kind"), [(6, "morning"), (15, "afternoon")])
def test_lesson_roll_awaits_approval_as_the_register_of_its_time(
    admin_client, school, class_group, teacher, submit_next_week, hour, expected_kind
):
    slot = create_slot(class_group, teacher, start=time(hour), end=time(hour + 1))
    patch_roll_mode(admin_client, school, "twice_daily", TOMORROW, morning_start="08:00")

    submit_next_week(slot)

    kinds = {item.id: item.register_kind for item in list_register_slots(admin_client)}
    [submission] = list_submissions(admin_client, outcome="pending_approval")
    assert kinds[submission["slot_id"]] == expected_kind


@pytest.mark.parametrize("roll_mode", ["lesson", "twice_daily"])
def test_register_of_the_former_mode_awaits_approval(
    admin_client, supervisor_client, school, submit_next_week, roll_mode
):
    patch_roll_mode(admin_client, school, "daily", YESTERDAY)
    register = get_register_slot(admin_client)
    patch_roll_mode(admin_client, school, roll_mode, TOMORROW)

    submit_next_week(register, supervisor_client)

    assert list_values(admin_client, "/roll-submissions", "approval_reason") == ["unscheduled"]


def test_register_receives_the_rolls_of_both_groups(
    admin_client, teacher_client, clock, school, class_group, teacher
):
    pupils_by_slot = {}
    for hour in (6, 7):
        pupils = [create_pupil(class_group)]
        group = create_group(class_group, pupils, name=f"Group {hour}")
        times = {"start": time(hour), "end": time(hour + 1)}
        pupils_by_slot[create_slot(class_group, teacher, group_id=group.id, **times)] = pupils
    patch_roll_mode(admin_client, school, "daily", TOMORROW)
    clock.now += ONE_WEEK

    for slot, pupils in pupils_by_slot.items():
        submit_roll(teacher_client, slot, pupils, NEXT_WEEK, absent=pupils, base_revision=0)
    for submission in list_submissions(admin_client, outcome="pending_approval"):
        decide_submission(admin_client, submission, "applied")

    assert list_saved_statuses(admin_client) == ["absent", "absent"]


def test_correction_supersedes_the_pending_roll(admin_client, submission, slot, submit_next_week):
    submit_next_week(slot, absent=[])

    [superseded] = list_submissions(admin_client, outcome="superseded")
    assert superseded["id"] == submission["id"]
