from collections import Counter
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from nipo.models import Alert, AttendanceRecord, Pupil, Roll, RollChange
from tests.support.dates import LAST_WEEK, TODAY
from tests.support.factories import (
    create_class,
    create_closure,
    create_excuse,
    create_pupil,
    create_pupils,
    create_roll,
    create_slot,
    list_rows,
)
from tests.support.pupils import get_roll_counts
from tests.support.responses import FORBIDDEN, VALIDATION_FAILED, get_error, list_items
from tests.support.rolls import build_roll_payload, read_statuses, submit_roll
from tests.support.statements import record_statements


def test_teacher_submission_saves_one_record_per_pupil(teacher_client, slot, class_group):
    pupils = create_pupils(class_group, 30)

    result = submit_roll(teacher_client, slot, pupils, absent=pupils[:2]).json

    assert (result["outcome"], result["revision"]) == ("applied", 1)
    assert Counter(read_statuses(teacher_client, slot, pupils)) == {"present": 28, "absent": 2}


def test_submission_gives_each_record_its_own_id(teacher_client, slot, class_group):
    submit_roll(teacher_client, slot, create_pupils(class_group, 3))

    assert len({record.id for record in list_rows(AttendanceRecord)}) == 3


def test_submission_accepts_present_pupils_as_a_list_of_ids(teacher_client, slot, class_group):
    pupils = create_pupils(class_group, 2)

    submit_roll(
        teacher_client, slot, pupils[:1], late=pupils[:1], present_pupil_ids=[str(pupils[1].id)]
    )

    assert read_statuses(teacher_client, slot, pupils) == ["late", "present"]


def test_submission_counts_the_roll_by_gender(teacher_client, slot, class_group):
    girls = create_pupils(class_group, 3)
    boys = create_pupils(class_group, 2, gender="M")

    submit_roll(teacher_client, slot, girls + boys, absent=girls[:1], late=boys[:1])

    assert get_roll_counts() == {"F": (3, 1), "M": (2, 0)}


def test_submission_updates_the_pupils_rate(teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil], LAST_WEEK, late=[pupil])
    submit_roll(teacher_client, slot, [pupil], absent=[pupil])

    assert [row.attendance_rate for row in list_rows(Pupil)] == [Decimal("50.0")]


def test_third_submitted_absence_opens_an_alert(teacher_client, teacher, class_group, pupil):
    for _ in range(3):
        submit_roll(teacher_client, create_slot(class_group, teacher), [pupil], absent=[pupil])

    assert [alert.kind for alert in list_rows(Alert)] == ["repeated_absence"]


def test_repeated_client_id_changes_nothing(teacher_client, slot, pupil):
    client_id = submit_roll(teacher_client, slot, [pupil], absent=[pupil]).json["client_id"]

    result = submit_roll(teacher_client, slot, [pupil], client_id=client_id).json

    assert (result["client_id"], result["outcome"]) == (client_id, "duplicate")
    assert read_statuses(teacher_client, slot, [pupil]) == ["absent"]


def test_retry_is_a_duplicate_after_its_date_was_closed(teacher_client, school, slot, pupil):
    payload = build_roll_payload(slot, [pupil])
    teacher_client.put("/rolls", json=payload)
    create_closure(school, TODAY, TODAY)

    response = teacher_client.put("/rolls", json=payload)

    assert response.json["outcome"] == "duplicate"


def test_resubmission_updates_statuses(teacher_client, slot, class_group):
    pupils = create_pupils(class_group, 4)
    submit_roll(teacher_client, slot, pupils, absent=pupils[:2])

    response = submit_roll(teacher_client, slot, pupils, absent=pupils[:2], late=pupils[2:3])

    assert response.json["revision"] == 2
    assert read_statuses(teacher_client, slot, pupils) == ["absent", "absent", "late", "present"]


def test_identical_resubmission_keeps_the_revision(teacher_client, slot, pupil):
    submit_roll(teacher_client, slot, [pupil])

    result = submit_roll(teacher_client, slot, [pupil]).json

    assert (result["outcome"], result["revision"]) == ("applied", 1)


def test_resubmission_keeps_the_record_of_an_omitted_pupil(teacher_client, slot, class_group):
    pupils = create_pupils(class_group, 2)
    submit_roll(teacher_client, slot, pupils, absent=pupils)

    submit_roll(teacher_client, slot, pupils[1:])

    assert read_statuses(teacher_client, slot, pupils) == ["absent", "present"]


def test_resubmission_keeps_an_excuse(teacher_client, slot, pupil):
    create_roll(slot, TODAY, excused=[pupil])

    submit_roll(teacher_client, slot, [pupil])
    submit_roll(teacher_client, slot, [pupil], absent=[pupil])

    assert [record.excused for record in list_rows(AttendanceRecord)] == [True]


@pytest.mark.parametrize(("state", "expected"), [("accepted", True), ("pending", False)])
def test_only_an_accepted_excuse_covers_a_later_roll(teacher_client, slot, pupil, state, expected):
    create_excuse(pupil, state)

    submit_roll(teacher_client, slot, [pupil], absent=[pupil])

    assert [record.excused for record in list_rows(AttendanceRecord)] == [expected]


def test_submission_skips_a_pupil_who_joined_after_its_date(teacher_client, slot, class_group):
    pupils = [create_pupil(class_group), create_pupil(class_group, start_date=TODAY)]

    response = submit_roll(teacher_client, slot, pupils, LAST_WEEK)

    assert response.json["skipped_pupil_ids"] == [str(pupils[1].id)]
    assert read_statuses(teacher_client, slot, pupils, LAST_WEEK) == ["present", None]


def test_deleting_a_pupil_removes_their_status_from_a_pending_submission(
    teacher_client, admin_client, slot, pupil
):
    submit_roll(teacher_client, slot, [pupil], TODAY - timedelta(days=14), absent=[pupil])
    assert len(list_rows(RollChange)) == 1

    admin_client.delete(f"/pupils/{pupil.id}")

    assert list_rows(RollChange) == []


def test_submission_skips_deleted_pupils_and_those_of_another_school(
    teacher_client, slot, pupil, other_school
):
    skipped_pupils = [Pupil(id=uuid4()), create_pupil(create_class(other_school))]

    response = submit_roll(teacher_client, slot, [pupil, *skipped_pupils])

    assert response.json["skipped_pupil_ids"] == [str(item.id) for item in skipped_pupils]
    assert [record.pupil_id for record in list_rows(AttendanceRecord)] == [pupil.id]


def test_submission_of_skipped_pupils_only_creates_no_roll(teacher_client, slot):
    response = submit_roll(teacher_client, slot, [Pupil(id=uuid4())])

    assert (response.json["revision"], list_rows(Roll)) == (0, [])


@pytest.mark.parametrize("record_count", [0, 2], ids=["no pupil", "repeated pupil"])
def test_submission_returns_422_for_invalid_records(teacher_client, slot, pupil, record_count):
    response = submit_roll(teacher_client, slot, [pupil] * record_count)

    assert get_error(response) == VALIDATION_FAILED


def test_statement_count_does_not_grow_with_the_class(teacher_client, school, teacher):
    def count_statements(pupil_count):
        class_group = create_class(school)
        pupils = create_pupils(class_group, pupil_count)
        slot = create_slot(class_group, teacher)
        with record_statements() as statements:
            submit_roll(teacher_client, slot, pupils, absent=pupils[::2])
            submit_roll(teacher_client, slot, pupils, late=pupils)
        return len(statements)

    assert count_statements(40) == count_statements(4)


def test_list_rolls_returns_the_newest_first(admin_client, slot, pupil):
    create_roll(slot, LAST_WEEK, absent=[pupil])
    create_roll(slot, TODAY)

    rolls = list_items(admin_client, f"/rolls?slot_id={slot.id}")

    assert [(roll["date"], roll["records"][0]["status"]) for roll in rolls] == [
        (TODAY.isoformat(), "present"),
        (LAST_WEEK.isoformat(), "absent"),
    ]


def test_list_rolls_returns_403_for_a_parent(parent_client, slot):
    assert get_error(parent_client.get(f"/rolls?slot_id={slot.id}")) == FORBIDDEN


def test_retry_reports_the_skipped_pupils_again(teacher_client, slot, class_group, pupil):
    new_pupil = create_pupil(class_group, start_date=TODAY)
    payload = build_roll_payload(slot, [pupil, new_pupil], LAST_WEEK)
    teacher_client.put("/rolls", json=payload)

    result = teacher_client.put("/rolls", json=payload).json

    assert (result["outcome"], result["skipped_pupil_ids"]) == ("duplicate", [str(new_pupil.id)])


def test_client_id_of_another_members_submission_is_a_duplicate(
    admin_client, teacher_client, slot, pupil
):
    client_id = submit_roll(admin_client, slot, [pupil], absent=[pupil]).json["client_id"]

    response = submit_roll(teacher_client, slot, [pupil], client_id=client_id)

    assert response.json["outcome"] == "duplicate"
    assert read_statuses(teacher_client, slot, [pupil]) == ["absent"]
