import pytest
from sqlalchemy import select, text, update

from nipo import models
from nipo.database.access import bypass_row_policies
from nipo.database.policies import ROW_POLICIES
from tests.support.application import open_user_session
from tests.support.dates import TODAY, subtract_days
from tests.support.factories import (
    create_member,
    create_substitution,
    execute_statement,
)

ROLES = ("admin", "official", "teacher", "parent")
VISIBLE_ROW_COUNTS = {
    "server_timestamp": (0, 0, 0, 0),
    "sms_opt_out": (1, 0, 0, 0),
    "sms_usage": (1, 0, 0, 0),
    "sign_in_code": (0, 0, 0, 0),
    "sms_code_day": (0, 0, 0, 0),
    "user_account": (1, 1, 1, 1),
    "user_session": (1, 1, 1, 1),
    "school": (1, 1, 1, 1),
    "term": (1, 1, 1, 1),
    "school_closure": (1, 1, 1, 1),
    "closure_class": (2, 2, 2, 2),
    "member": (8, 5, 4, 5),
    "invite": (1, 0, 0, 0),
    "parent_link": (2, 0, 0, 1),
    "deletion_request": (1, 0, 0, 0),
    "class_group": (2, 2, 2, 1),
    "class_supervisor": (2, 2, 2, 1),
    "pupil": (2, 2, 1, 1),
    "enrollment": (2, 2, 1, 1),
    "promotion": (2, 0, 0, 0),
    "pupil_group": (2, 2, 2, 1),
    "pupil_group_member": (2, 2, 1, 1),
    "timetable_slot": (2, 2, 2, 1),
    "substitution": (2, 2, 2, 0),
    "lesson_cancellation": (2, 2, 2, 0),
    "lesson_reassignment": (2, 0, 0, 0),
    "roll": (2, 2, 1, 0),
    "attendance_record": (2, 2, 1, 1),
    "recorded_class": (2, 0, 0, 0),
    "attendance_day": (2, 2, 1, 1),
    "class_day": (2, 2, 1, 0),
    "roll_submission": (2, 0, 1, 0),
    "roll_change": (2, 0, 1, 0),
    "excuse": (2, 0, 0, 1),
    "alert": (2, 2, 1, 1),
    "pupil_case": (2, 0, 0, 0),
    "pupil_note": (2, 0, 0, 0),
    "notification": (2, 0, 0, 0),
    "alert_notification": (2, 0, 0, 0),
    "conversation": (2, 0, 0, 1),
    "message": (2, 0, 0, 1),
    "read_marker": (2, 0, 0, 1),
    "announcement": (2, 0, 1, 1),
    "announcement_recipient": (2, 0, 0, 1),
}


def count_visible_rows(user_id):
    with open_user_session(user_id) as session:
        return {
            name: session.scalar(text(f"SELECT count(*) FROM {name}"))
            for name in models.Base.metadata.tables
        }


def list_visible_pupil_ids(member):
    with open_user_session(member.user_id) as session:
        return session.scalars(select(models.Pupil.id)).all()


def test_every_table_has_a_policy():
    assert {model.__tablename__ for model in ROW_POLICIES} == set(models.Base.metadata.tables)


@pytest.mark.parametrize("role", ROLES)
def test_unfiltered_queries_return_only_the_roles_rows(populated_school, role):
    expected = {name: counts[ROLES.index(role)] for name, counts in VISIBLE_ROW_COUNTS.items()}

    assert count_visible_rows(populated_school.members[role].user_id) == expected


@pytest.mark.usefixtures("populated_school")
def test_session_without_a_user_reads_nothing():
    assert set(count_visible_rows(None).values()) == {0}


@pytest.mark.parametrize("role", ["teacher", "parent"])
def test_teacher_and_parent_read_their_own_pupil(populated_school, role):
    pupil_ids = list_visible_pupil_ids(populated_school.members[role])

    assert pupil_ids == [populated_school.own_class.pupil.id]


@pytest.mark.parametrize("role", ROLES)
def test_revoked_member_reads_no_pupil(populated_school, role):
    execute_statement(update(models.Member).values(active=False))

    assert list_visible_pupil_ids(populated_school.members[role]) == []


@pytest.mark.parametrize(("age_days", "pupil_count"), [(0, 1), (7, 1), (8, 0)])
def test_teacher_reads_the_class_for_seven_days_after_their_slot_ends(
    teacher, slot, pupil, age_days, pupil_count
):
    execute_statement(update(models.TimetableSlot).values(valid_until=subtract_days(age_days)))

    assert len(list_visible_pupil_ids(teacher)) == pupil_count


def test_teacher_reads_no_pupil_through_a_slot_deleted_on_its_creation_date(teacher, slot, pupil):
    execute_statement(update(models.TimetableSlot).values(created_date=TODAY, valid_until=TODAY))

    assert list_visible_pupil_ids(teacher) == []


@pytest.mark.parametrize(("age_days", "pupil_count"), [(-1, 0), (0, 1), (7, 1), (8, 0)])
def test_substitute_reads_the_class_for_seven_days(school, slot, pupil, age_days, pupil_count):
    substitute = create_member(school, "teacher")
    create_substitution(slot, substitute, subtract_days(age_days))

    assert len(list_visible_pupil_ids(substitute)) == pupil_count


def test_entity_loaded_under_bypass_is_not_returned_afterwards(populated_school):
    pupil_id = populated_school.other_class.pupil.id

    with open_user_session(populated_school.members["parent"].user_id) as session:
        with bypass_row_policies():
            loaded_pupil = session.get(models.Pupil, pupil_id)

        assert (loaded_pupil.id, session.get(models.Pupil, pupil_id)) == (pupil_id, None)
