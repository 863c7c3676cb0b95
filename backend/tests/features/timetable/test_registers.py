import pytest

from tests.support.dates import MONDAY, TODAY, TUESDAY
from tests.support.pupils import post_class, reload_pupil
from tests.support.registers import get_register_slot, list_register_slots, patch_roll_mode
from tests.support.responses import FORBIDDEN, get_error, list_values
from tests.support.rolls import submit_roll
from tests.support.timetable import list_missing_dates, post_slot


@pytest.fixture
def register(admin_client, school, class_group):
    """Today's daily register of class_group."""
    patch_roll_mode(admin_client, school, "daily")
    return get_register_slot(admin_client)


def test_supervisor_takes_the_register_with_no_timetable(supervisor_client, register, pupil):
    response = submit_roll(supervisor_client, register, [pupil], absent=[pupil])

    assert response.json["outcome"] == "applied"


def test_subject_teacher_cannot_take_the_register(register, teacher_client, slot, pupil):
    assert get_error(submit_roll(teacher_client, register, [pupil])) == FORBIDDEN


def test_supervisors_schedule_has_the_registers(supervisor_client, supervisor, school, register):
    response = supervisor_client.get(f"/me/schedule?school_id={school.id}")

    teacher_ids = [slot["teacher_member_id"] for slot in response.json["schedule"]["slots"]]
    assert teacher_ids == [str(supervisor.id)] * 5


def test_lesson_may_overlap_a_register(admin_client, class_group, supervisor, register):
    assert get_error(post_slot(admin_client, class_group, supervisor)) is None


def test_lesson_takes_no_roll_beside_registers(register, teacher_client, slot, pupil):
    assert get_error(submit_roll(teacher_client, slot, [pupil])) == (422, "roll_mode_mismatch")


def test_school_with_a_timetable_that_marks_every_register_has_no_missing_roll(
    admin_client, register, slot, pupil
):
    submit_roll(admin_client, register, [pupil])

    assert list_missing_dates(admin_client) == []


def test_register_of_a_class_without_supervisor_is_missing(admin_client, register, pupil):
    assert list_values(admin_client, "/analysis/missing-rolls", "teacher_member_id") == [None]


def test_missed_register_is_a_whole_day_whatever_the_timetable(admin_client, register, slot, pupil):
    submit_roll(admin_client, register, [pupil], absent=[pupil])

    assert reload_pupil(pupil).missed_day_count == 1


def test_three_missed_registers_open_an_alert(admin_client, register, pupil):
    for day in (MONDAY, TUESDAY, TODAY):
        slot = get_register_slot(admin_client, day)
        submit_roll(admin_client, slot, [pupil], day, absent=[pupil])

    assert list_values(admin_client, "/alerts", "kind") == ["repeated_absence"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_register_slot_cannot_be_edited(admin_client, register, method):
    response = admin_client.open(f"/slots/{register.id}", method=method, json={})

    assert get_error(response) == (409, "slot_is_register")


def test_new_class_gets_registers(admin_client, school, register):
    class_id = post_class(admin_client, school).json["id"]

    assert len(list_register_slots(admin_client, class_id=class_id)) == 5


def test_archived_class_has_no_register(admin_client, class_group, register):
    admin_client.patch(f"/classes/{class_group.id}", json={"archived": True})

    assert list_register_slots(admin_client) == []


def test_restored_class_has_its_registers_again(admin_client, class_group, register):
    for archived in (True, False):
        admin_client.patch(f"/classes/{class_group.id}", json={"archived": archived})

    assert get_register_slot(admin_client) == register
