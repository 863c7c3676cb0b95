from nipo.models import AttendanceRecord
from tests.support.dates import LAST_WEEK, NEXT_WEEK, TODAY, TWO_WEEKS_AGO
from tests.support.factories import create_pupils, list_rows
from tests.support.responses import get_error
from tests.support.rolls import (
    cancel_lesson,
    delete_roll,
    list_submissions,
    read_statuses,
    restore_lesson,
    submit_roll,
)
from tests.support.timetable import list_missing_dates, patch_slot


def test_cancelled_lesson_is_not_missing(admin_client, teacher_client, slot, pupil):
    cancel_lesson(teacher_client, slot)

    assert str(TODAY) not in list_missing_dates(admin_client)


def test_restored_lesson_is_missing_again(admin_client, teacher_client, slot, pupil):
    cancellation = cancel_lesson(admin_client, slot).json

    restore_lesson(teacher_client, cancellation)

    assert str(TODAY) in list_missing_dates(admin_client)


def test_cancellation_deletes_the_roll(teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil], absent=[pupil])

    cancel_lesson(teacher_client, slot, base_revision=0)

    assert list_rows(AttendanceRecord) == []


def test_restored_lesson_has_its_roll_again(teacher_client, class_group, slot):
    pupils = create_pupils(class_group, 4)
    submit_roll(teacher_client, slot, pupils[:3], absent=pupils[:1], late=pupils[1:2])
    cancel_lesson(teacher_client, slot)

    restore_lesson(teacher_client, cancel_lesson(teacher_client, slot, reason="event").json)

    assert read_statuses(teacher_client, slot, pupils) == ["absent", "late", "present", None]


def test_roll_deleted_before_the_cancellation_is_not_restored(teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil])
    delete_roll(teacher_client, slot)

    response = restore_lesson(teacher_client, cancel_lesson(teacher_client, slot).json)

    assert (response.status_code, list_rows(AttendanceRecord)) == (204, [])


def test_roll_is_not_restored_in_a_closure(admin_client, school, slot, pupil):
    submit_roll(admin_client, slot, [pupil])
    cancellation = cancel_lesson(admin_client, slot).json
    dates = {"start_date": str(TODAY), "end_date": str(TODAY)}
    admin_client.post("/closures", json={"school_id": school.id, "name": "Strike", **dates})

    response = restore_lesson(admin_client, cancellation)

    assert (response.status_code, list_rows(AttendanceRecord)) == (204, [])


def test_cancellation_returns_409_for_another_members_unseen_roll(
    admin_client, teacher_client, slot, pupil
):
    submit_roll(teacher_client, slot, [pupil])

    assert get_error(cancel_lesson(admin_client, slot, base_revision=0)) == (409, "roll_changed")


def test_cancellation_rejects_a_pending_submission(admin_client, teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil], TWO_WEEKS_AGO)

    cancel_lesson(admin_client, slot, TWO_WEEKS_AGO)

    assert [item["outcome"] for item in list_submissions(teacher_client)] == ["rejected"]


def test_submission_returns_422_for_a_cancelled_lesson(teacher_client, slot, pupil):
    cancel_lesson(teacher_client, slot)

    assert get_error(submit_roll(teacher_client, slot, [pupil])) == (422, "lesson_not_held")


def test_counts_use_each_lessons_latest_reason(admin_client, slot):
    for lesson_date in (TWO_WEEKS_AGO, LAST_WEEK, TODAY):
        cancel_lesson(admin_client, slot, lesson_date)
    cancel_lesson(admin_client, slot, reason="event")

    page = admin_client.get("/lesson-cancellations?limit=1").json

    assert page["reason_counts"] == [
        {"reason": "exam", "lesson_count": 2},
        {"reason": "event", "lesson_count": 1},
    ]


def test_future_cancellation_follows_a_timetable_edit(admin_client, teacher_client, slot):
    cancel_lesson(admin_client, slot, NEXT_WEEK)

    successor = patch_slot(admin_client, slot, start="08:15").json

    page = teacher_client.get(f"/rolls/recent?school_id={slot.school_id}").json
    assert [item["slot_id"] for item in page["cancellations"]] == [successor["id"]]
