import pytest
from sqlalchemy.orm import joinedload

from nipo.features.rolls.deletions.services import delete_records
from nipo.models import Alert, AttendanceDay, AttendanceRecord, ClassDay, Member, Roll
from tests.support.application import open_system_session
from tests.support.factories import create_pupils, list_rows


@pytest.fixture
def absent_pupils(class_group, roll_submitter):
    pupils = create_pupils(class_group, 2)
    roll_submitter.submit_day(pupils, "AAA")
    return pupils


def delete_pupil_records(admin, pupils):
    with open_system_session() as session:
        condition = AttendanceRecord.pupil_id.in_([pupil.id for pupil in pupils])
        author = session.get_one(Member, admin.id, options=[joinedload(Member.school)])
        delete_records(author, condition)


def test_deletion_resolves_only_that_pupils_alert(admin, absent_pupils):
    delete_pupil_records(admin, absent_pupils[:1])

    reasons = {alert.pupil_id: alert.resolution_reason for alert in list_rows(Alert)}
    assert [reasons[pupil.id] for pupil in absent_pupils] == ["corrected", None]


def test_deletion_recounts_and_revises_the_rolls(admin, absent_pupils):
    delete_pupil_records(admin, absent_pupils[:1])

    assert {(roll.revision, roll.girls_absent_count) for roll in list_rows(Roll)} == {(2, 1)}


def test_deletion_of_every_record_leaves_no_derived_row(admin, absent_pupils):
    delete_pupil_records(admin, absent_pupils)

    assert [list_rows(model) for model in (Roll, ClassDay, AttendanceDay)] == [[], [], []]
