import pytest
from sqlalchemy import delete, insert, select, update
from sqlalchemy.exc import DBAPIError, IntegrityError

from nipo import models
from nipo.database.access import is_policy_violation
from nipo.database.session import build_upsert
from tests.support.application import open_system_session, open_user_session
from tests.support.dates import LAST_WEEK
from tests.support.factories import (
    create_class,
    create_parent_link,
    create_pupil,
    create_roll,
    execute_statement,
)
from tests.support.table_search import read_all_rows

TABLES = models.Base.metadata.sorted_tables
SCHOOL_TABLES = [table for table in TABLES if "school_id" in table.columns]


def is_write_applied(member, statement):
    """PostgreSQL skips a forbidden row silently, so this compares the data before and after."""
    rows_before = read_all_rows()
    try:
        with open_user_session(member.user_id) as session:
            session.execute(statement)
    except DBAPIError as error:
        if not is_policy_violation(error):
            raise
    return read_all_rows() != rows_before


def build_roll_insert(slot):
    return insert(models.Roll).values(
        school_id=slot.school_id,
        class_id=slot.class_id,
        slot_id=slot.id,
        date=LAST_WEEK,
        revision=1,
    )


def test_teacher_inserts_a_roll_for_their_own_slot(populated_school):
    statement = build_roll_insert(populated_school.own_class.slot)

    assert is_write_applied(populated_school.members["teacher"], statement)


def test_teacher_cannot_insert_a_roll_for_another_teachers_slot(populated_school):
    statement = build_roll_insert(populated_school.other_class.slot)

    assert not is_write_applied(populated_school.members["teacher"], statement)


def test_teacher_cannot_upsert_a_record_of_another_teachers_slot(populated_school):
    record_table = models.AttendanceRecord.__table__
    with open_system_session() as session:
        record = session.execute(
            select(record_table).where(
                record_table.c.slot_id == populated_school.other_class.slot.id
            )
        )
        values = {**record.mappings().one(), "status": "late"}
        statement = build_upsert(models.AttendanceRecord, ["status"]).values(values)

    assert not is_write_applied(populated_school.members["teacher"], statement)


@pytest.mark.parametrize("role", ["teacher", "official", "parent"])
def test_member_cannot_promote_themselves(populated_school, role):
    member = populated_school.members[role]
    statement = update(models.Member).where(models.Member.id == member.id).values(role="admin")

    assert not is_write_applied(member, statement)


def test_parent_cannot_accept_their_own_excuse(populated_school):
    parent = populated_school.members["parent"]
    is_own_excuse = models.Excuse.author_member_id == parent.id
    statement = update(models.Excuse).where(is_own_excuse).values(state="accepted")

    assert not is_write_applied(parent, statement)


def test_official_deletes_nothing(populated_school):
    official = populated_school.members["official"]

    changed_table_names = [
        table.name
        for table in SCHOOL_TABLES
        if is_write_applied(official, delete(table).where(table.c.school_id == official.school_id))
    ]

    assert changed_table_names == []


def test_admin_deletes_nothing_in_another_school(populated_school):
    admin = populated_school.members["admin"]

    changed_table_names = [
        table.name
        for table in SCHOOL_TABLES
        if is_write_applied(admin, delete(table).where(table.c.school_id != admin.school_id))
    ]

    assert changed_table_names == []


def test_admin_cannot_move_a_row_to_another_school(admin, other_school):
    is_own_term = models.Term.school_id == admin.school_id
    statement = update(models.Term).where(is_own_term).values(school_id=other_school.id)

    assert not is_write_applied(admin, statement)


def test_parent_link_cannot_reference_another_schools_pupil(parent, other_school):
    other_pupil = create_pupil(create_class(other_school))

    with pytest.raises(IntegrityError):
        create_parent_link(parent, other_pupil)


def test_record_cannot_reference_another_schools_pupil(slot, pupil, other_school):
    create_roll(slot, LAST_WEEK)
    other_pupil = create_pupil(create_class(other_school))

    with pytest.raises(IntegrityError):
        execute_statement(update(models.AttendanceRecord).values(pupil_id=other_pupil.id))
