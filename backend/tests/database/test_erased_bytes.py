"""Erased values leave the database's files, not only its tables."""

import subprocess
from random import Random

import pytest
from sqlalchemy import insert, text, update

from nipo.database.purging import purge_after_commit
from nipo.models import Member, ServerTimestamp
from nipo_dev.postgresql import connect_postgresql
from tests.support.application import open_system_session
from tests.support.databases import POSTGRESQL_URL, postgresql_only, sqlite_only
from tests.support.factories import (
    create_excuse,
    create_member,
    create_pupil,
    create_pupils,
    execute_statement,
    list_rows,
)
from tests.support.members import erase_member
from tests.support.notifications import run_task
from tests.support.table_search import read_all_rows
from tests.support.timeouts import wait_until

# The tests of a process share its database files, so no other test or demo pupil has this name.
PUPIL_NAME = "Tchelbiya"


def read_database_files(settings):
    if not POSTGRESQL_URL:
        # Closing a database file in this process would release SQLite's locks on it.
        return subprocess.check_output(["cat", *settings.data_directory.glob("nipo.sqlite3*")])
    with connect_postgresql(settings.get_database_url()) as connection:
        connection.exec_driver_sql("CHECKPOINT")
        files = connection.exec_driver_sql(
            "SELECT pg_read_binary_file(pg_relation_filepath(oid)) FROM pg_class"
        )
        return b"".join(filter(None, files.scalars()))


def find_stored_texts(app, *texts):
    content = read_database_files(app.extensions["settings"]).lower()
    return [value for value in texts if value.lower().encode() in content]


@sqlite_only
def test_finished_deletion_request_leaves_no_bytes(app, admin_client, school, pupil):
    parent = create_member(school, "parent", "Zeinabou Tall", phone="+221779876543")
    create_excuse(pupil, "pending", note="Bilharzia", author_member_id=parent.id)
    assert find_stored_texts(app, "Bilharzia")

    erase_member(admin_client, parent)

    assert find_stored_texts(app, "Zeinabou", "779876543", "Bilharzia") == []


@sqlite_only
def test_deleted_pupil_leaves_no_bytes(app, admin_client, class_group):
    pupil = create_pupil(class_group, PUPIL_NAME)
    assert find_stored_texts(app, PUPIL_NAME)

    admin_client.delete(f"/pupils/{pupil.id}")

    assert find_stored_texts(app, PUPIL_NAME) == []


def attempt_purge():
    """Return whether it finished. Another test's open transaction postpones it on PostgreSQL."""
    run_task("purge_erased_data")
    return not list_rows(ServerTimestamp, ServerTimestamp.event == "erasure")


@pytest.fixture
def midnight(clock):
    clock.now = clock.now.replace(hour=0)


@pytest.mark.usefixtures("midnight")
def test_worker_purges_residual_copies_from_index_pages(app, school):
    phones = [f"+22177{number}" for number in Random(1).sample(range(10**6, 10**7), 3000)]
    with open_system_session() as session:
        session.execute(
            insert(Member),
            [{"school_id": school.id, "role": "parent", "phone": phone} for phone in phones],
        )
    with open_system_session() as session:
        session.execute(update(Member).where(Member.phone.in_(phones[:1500])).values(phone=None))
        purge_after_commit()

    wait_until(attempt_purge)

    assert find_stored_texts(app, *phones[:1500]) == []


def test_purge_keeps_every_other_row(populated_school, midnight):
    expected_rows = read_all_rows()
    with open_system_session():
        purge_after_commit()

    wait_until(attempt_purge)

    assert read_all_rows() == expected_rows


@postgresql_only
@pytest.mark.parametrize(
    "statement", ["LOCK pupil IN ACCESS SHARE MODE", "SELECT pg_current_xact_id()"]
)
def test_purge_waits_for_an_earlier_transaction(
    app, admin_client, class_group, midnight, statement
):
    pupil = create_pupil(class_group, PUPIL_NAME)
    with connect_postgresql(app.extensions["settings"].get_database_url()) as connection:
        connection.exec_driver_sql(f"BEGIN; {statement}")
        admin_client.delete(f"/pupils/{pupil.id}")
        run_task("purge_erased_data")

    wait_until(attempt_purge)

    assert find_stored_texts(app, PUPIL_NAME) == []


@pytest.fixture
def erased_sampled_name(admin_client, class_group):
    """The name of deleted pupils, which the planner's statistics have sampled."""
    pupils = create_pupils(class_group, 2, first_name=PUPIL_NAME)
    execute_statement(text("ANALYZE pupil"))
    for pupil in pupils:
        admin_client.delete(f"/pupils/{pupil.id}")
    return PUPIL_NAME


@postgresql_only
def test_purge_removes_the_statistics_of_an_empty_table(app, midnight, erased_sampled_name):
    wait_until(attempt_purge)

    assert find_stored_texts(app, erased_sampled_name) == []


@postgresql_only
def test_purge_is_postponed_by_a_reader_of_the_old_statistics(app, midnight, erased_sampled_name):
    with connect_postgresql(app.extensions["settings"].get_database_url()) as connection:
        connection.exec_driver_sql("BEGIN; SELECT pg_current_xact_id()")

        assert not attempt_purge()
