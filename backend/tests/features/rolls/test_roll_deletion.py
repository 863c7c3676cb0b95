from nipo.models import AttendanceRecord
from tests.support.dates import NOW, TODAY, TWO_WEEKS_AGO
from tests.support.factories import create_client, create_member, list_rows
from tests.support.responses import FORBIDDEN, get_error
from tests.support.rolls import (
    build_roll_payload,
    delete_roll,
    list_submissions,
    list_transitions,
    submit_roll,
)
from tests.support.timetable import list_missing_dates


def test_deleted_roll_is_missing_again(admin_client, teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil])

    delete_roll(teacher_client, slot)

    assert str(TODAY) in list_missing_dates(admin_client)


def test_deletion_keeps_the_history(teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil], absent=[pupil])

    delete_roll(teacher_client, slot)

    assert [
        (item["kind"], list_transitions(item)) for item in list_submissions(teacher_client)
    ] == [
        ("upload", [(None, "absent")]),
        ("roll_deletion", [("absent", None)]),
    ]


def test_retry_does_not_restore_a_deleted_roll(teacher_client, slot, pupil):
    payload = build_roll_payload(slot, [pupil])
    teacher_client.put("/rolls", json=payload)
    delete_roll(teacher_client, slot)

    teacher_client.put("/rolls", json=payload)

    assert list_rows(AttendanceRecord) == []


def test_correction_of_a_roll_that_the_admin_deleted_is_a_conflict(
    admin_client, teacher_client, slot, pupil
):
    submit_roll(teacher_client, slot, [pupil])
    delete_roll(admin_client, slot)

    result = submit_roll(teacher_client, slot, [pupil], late=[pupil], base_revision=1).json

    assert result["approval_reason"] == "conflict"


def test_new_roll_continues_the_revisions_of_a_deleted_one(
    admin_client, teacher_client, slot, pupil
):
    submit_roll(teacher_client, slot, [pupil])
    delete_roll(admin_client, slot)

    result = submit_roll(teacher_client, slot, [pupil], base_revision=0).json

    assert (result["outcome"], result["revision"]) == ("applied", 3)


def test_deletion_returns_409_after_another_members_change(
    admin_client, teacher_client, slot, pupil
):
    submit_roll(teacher_client, slot, [pupil])
    submit_roll(admin_client, slot, [pupil], absent=[pupil])

    assert get_error(delete_roll(teacher_client, slot, base_revision=1)) == (409, "roll_changed")


def test_deletion_returns_403_for_another_teacher(school, slot):
    client = create_client(create_member(school, "teacher").user_id)

    assert get_error(delete_roll(client, slot)) == FORBIDDEN


def test_deletion_returns_403_for_a_teacher_after_seven_days(teacher_client, slot):
    assert get_error(delete_roll(teacher_client, slot, TWO_WEEKS_AGO)) == (403, "roll_too_old")


def test_recent_rolls_are_complete_after_a_deletion(admin_client, teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil])
    delete_roll(admin_client, slot)

    query = {"school_id": slot.school_id, "synced_at": NOW.isoformat()}
    page = teacher_client.get("/rolls/recent", query_string=query).json

    assert (page["items"], page["is_incremental"]) == ([], False)
