from datetime import timedelta

from tests.support.dates import NEXT_WEEK, TOMORROW
from tests.support.excuses import list_absences, patch_excuse, post_excuse
from tests.support.rolls import submit_roll


def test_accepted_future_range_covers_a_later_roll(
    admin_client, parent_client, teacher_client, pupil, slot, clock
):
    note = post_excuse(parent_client, pupil, TOMORROW, NEXT_WEEK)
    patch_excuse(admin_client, note, "accepted")
    clock.now += timedelta(weeks=1)

    submit_roll(teacher_client, slot, [pupil], NEXT_WEEK, absent=[pupil])

    assert list_absences(admin_client, pupil)[0]["excused"] is True


def test_pending_note_does_not_cover_a_later_roll(parent_client, teacher_client, pupil, slot):
    post_excuse(parent_client, pupil)

    submit_roll(teacher_client, slot, [pupil], absent=[pupil])

    assert list_absences(parent_client, pupil)[0]["excused"] is False


def test_excuse_covers_a_present_record_that_is_corrected_to_absent(
    admin_client, teacher_client, pupil, slot
):
    submit_roll(teacher_client, slot, [pupil])
    post_excuse(admin_client, pupil, note="At the clinic.")

    submit_roll(teacher_client, slot, [pupil], absent=[pupil])

    [absence] = list_absences(admin_client, pupil)
    assert (absence["excused"], absence["excuse_note"]) == (True, "At the clinic.")
