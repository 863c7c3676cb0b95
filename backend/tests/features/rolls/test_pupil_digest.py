from hashlib import sha256

import pytest

from nipo.models import AttendanceRecord, Roll, RollSubmission
from tests.support.dates import TODAY, TWO_WEEKS_AGO
from tests.support.factories import (
    create_member,
    create_pupil,
    create_pupils,
    create_slot,
    list_rows,
)
from tests.support.responses import FORBIDDEN, get_error, list_items, read_json
from tests.support.rolls import build_roll_payload, read_statuses, submit_roll
from tests.support.statements import record_statements

MISMATCH = (409, "pupil_digest_mismatch")


def submit_with_digest(client, payload):
    """Send payload with a digest in place of its present pupils."""
    content = ",".join(sorted(record["pupil_id"] for record in payload["records"]))
    records = [record for record in payload["records"] if record["status"] != "present"]
    digest = sha256(content.encode()).hexdigest()[:32]
    return client.put("/rolls", json=payload | {"records": records, "pupil_digest": digest})


@pytest.fixture
def pupils(class_group):
    return create_pupils(class_group, 3)


def test_unlisted_pupils_are_present(teacher_client, slot, pupils):
    payload = build_roll_payload(slot, pupils, absent=[pupils[0]], late=[pupils[1]])

    submit_with_digest(teacher_client, payload)

    assert read_statuses(teacher_client, slot, pupils) == ["absent", "late", "present"]


def test_roll_with_all_pupils_present_needs_no_record(teacher_client, slot, pupils):
    submit_with_digest(teacher_client, build_roll_payload(slot, pupils))

    assert read_statuses(teacher_client, slot, pupils) == ["present"] * 3


def test_digest_covers_the_pupils_of_the_roll_date(admin_client, class_group, slot, pupils):
    new_pupil = create_pupil(class_group, start_date=TODAY)

    submit_with_digest(admin_client, build_roll_payload(slot, pupils, TWO_WEEKS_AGO))

    statuses = read_statuses(admin_client, slot, [pupils[0], new_pupil], TWO_WEEKS_AGO)
    assert statuses == ["present", None]


def test_digest_without_a_new_pupil_writes_nothing(teacher_client, class_group, slot, pupils):
    create_pupil(class_group)

    response = submit_with_digest(
        teacher_client, build_roll_payload(slot, pupils, absent=pupils[:1])
    )

    assert get_error(response) == MISMATCH
    assert [list_rows(model) for model in (RollSubmission, Roll, AttendanceRecord)] == [[], [], []]


def test_digest_detects_a_replaced_pupil(admin_client, teacher_client, class_group, slot, pupils):
    admin_client.delete(f"/pupils/{pupils[0].id}")
    create_pupil(class_group)

    assert (
        get_error(submit_with_digest(teacher_client, build_roll_payload(slot, pupils))) == MISMATCH
    )


def test_full_list_applies_under_the_client_id_of_a_mismatch(
    teacher_client, class_group, slot, pupils
):
    new_pupil = create_pupil(class_group)
    payload = build_roll_payload(slot, pupils)
    assert get_error(submit_with_digest(teacher_client, payload)) == MISMATCH

    teacher_client.put("/rolls", json=payload)

    assert read_statuses(teacher_client, slot, [pupils[0], new_pupil]) == ["present", None]


def test_retry_after_a_lost_response_is_a_duplicate(teacher_client, slot, pupils):
    payload = build_roll_payload(slot, pupils, absent=pupils[:1])
    submit_with_digest(teacher_client, payload)

    result = read_json(submit_with_digest(teacher_client, payload))

    assert (result["outcome"], len(list_rows(RollSubmission))) == ("duplicate", 1)


def test_retry_reports_a_pupil_deleted_since_the_lost_response(
    admin_client, teacher_client, slot, pupils
):
    payload = build_roll_payload(slot, pupils)
    submit_with_digest(teacher_client, payload)
    admin_client.delete(f"/pupils/{pupils[0].id}")

    assert get_error(submit_with_digest(teacher_client, payload)) == MISMATCH
    result = read_json(teacher_client.put("/rolls", json=payload))

    assert (result["outcome"], result["skipped_pupil_ids"]) == ("duplicate", [str(pupils[0].id)])


def test_approval_marks_only_the_pupils_of_the_digest(
    admin_client, teacher_client, class_group, slot, pupils
):
    payload = build_roll_payload(slot, pupils, TWO_WEEKS_AGO, absent=pupils[:1])
    submit_with_digest(teacher_client, payload)
    [submission] = list_items(admin_client, "/roll-submissions", outcome="pending_approval")
    backdated_pupil = create_pupil(class_group, start_date=TWO_WEEKS_AGO)

    admin_client.patch(f"/roll-submissions/{submission['id']}", json={"outcome": "applied"})

    statuses = read_statuses(admin_client, slot, [*pupils, backdated_pupil], TWO_WEEKS_AGO)
    assert statuses == ["absent", "present", "present", None]


def test_correction_marks_an_unlisted_absent_pupil_present(teacher_client, slot, pupils):
    submit_roll(teacher_client, slot, pupils, absent=pupils[:2])

    correction = build_roll_payload(slot, pupils, absent=pupils[:1], base_revision=1)
    submit_with_digest(teacher_client, correction)

    assert read_statuses(teacher_client, slot, pupils) == ["absent", "present", "present"]


def test_authorization_precedes_the_digest_check(teacher_client, school, class_group, pupils):
    other_slot = create_slot(class_group, create_member(school, "teacher"))

    response = submit_with_digest(teacher_client, build_roll_payload(other_slot, pupils[:1]))

    assert get_error(response) == FORBIDDEN


def test_digest_adds_no_statement(teacher_client, teacher, class_group, pupils):
    first, second, third = (
        build_roll_payload(create_slot(class_group, teacher), pupils) for _ in range(3)
    )
    # A session's first request runs further statements.
    teacher_client.put("/rolls", json=first)

    with record_statements() as full_list_statements:
        read_json(teacher_client.put("/rolls", json=second))
    with record_statements() as digest_statements:
        read_json(submit_with_digest(teacher_client, third))

    assert digest_statements == full_list_statements
