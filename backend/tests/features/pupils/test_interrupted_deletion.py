"""A pupil's deletion takes several transactions, between which anything can happen."""

from unittest.mock import Mock

import pytest

from nipo.errors import ServiceUnavailableError
from nipo.features.pupils.deletions import services as deletion_services
from nipo.models import ClassDay, Pupil
from tests.support.dates import LAST_WEEK, TWO_WEEKS_AGO, subtract_days
from tests.support.factories import (
    create_client,
    create_member,
    create_pupil,
    create_roll,
    list_rows,
)
from tests.support.load import run_simultaneously
from tests.support.notifications import run_task
from tests.support.pupils import withdraw_pupil
from tests.support.responses import get_error
from tests.support.rolls import submit_roll
from tests.support.table_search import find_tables_containing


@pytest.fixture
def classmate(class_group):
    return create_pupil(class_group)


@pytest.fixture(autouse=True)
def two_batch_history(monkeypatch, classmate, pupil, slot):
    monkeypatch.setattr(deletion_services, "DELETION_BATCH_DAY_COUNT", 2)
    for roll_date in (subtract_days(21), TWO_WEEKS_AGO, LAST_WEEK):
        create_roll(slot, roll_date, absent=[pupil])


@pytest.fixture
def interrupted_deletion(monkeypatch, admin_client, pupil):
    """The second batch has failed."""
    error = ServiceUnavailableError("database_unavailable", "")
    with monkeypatch.context() as patch:
        patch.setattr(deletion_services, "lock_school", Mock(side_effect=[None, error]))
        assert get_error(admin_client.delete(f"/pupils/{pupil.id}")) == (503, error.code)


@pytest.fixture
def run_between_batches(monkeypatch):
    """The function schedules a request for the moment at which the first batch has committed."""

    def schedule_request(send_request):
        refresh_counts = deletion_services.refresh_pupil_counts

        def refresh_and_schedule(*arguments):
            monkeypatch.setattr(deletion_services, "refresh_pupil_counts", refresh_counts)
            refresh_counts(*arguments)
            deletion_services.run_after_commit(lambda: run_simultaneously([send_request]))

        monkeypatch.setattr(deletion_services, "refresh_pupil_counts", refresh_and_schedule)

    return schedule_request


@pytest.fixture
def other_admin_client(school):
    return create_client(create_member(school, "admin").user_id)


def list_class_day_counts():
    days = sorted(list_rows(ClassDay), key=lambda day: day.date)
    return [(day.girls_record_count, day.absent_pupil_count) for day in days]


def test_deletion_deletes_and_recounts_every_batch(admin_client, pupil):
    admin_client.delete(f"/pupils/{pupil.id}")

    assert find_tables_containing(str(pupil.id)) == set()
    assert list_class_day_counts() == [(1, 0)] * 3


def test_interrupted_deletion_keeps_the_latest_days_and_correct_counts(pupil, interrupted_deletion):
    assert [row.term_record_count for row in list_rows(Pupil, Pupil.id == pupil.id)] == [2]
    assert list_class_day_counts() == [(1, 0), (2, 1), (2, 1)]


def test_worker_finishes_an_interrupted_deletion(classmate, interrupted_deletion):
    run_task("finish_pupil_deletions")

    assert [row.id for row in list_rows(Pupil)] == [classmate.id]
    assert list_class_day_counts() == [(1, 0)] * 3


def test_repeated_request_finishes_an_interrupted_deletion(
    admin_client, pupil, interrupted_deletion
):
    admin_client.delete(f"/pupils/{pupil.id}")

    assert find_tables_containing(str(pupil.id)) == set()


def test_withdrawal_is_refused_after_an_interrupted_deletion(
    admin_client, pupil, interrupted_deletion
):
    assert get_error(withdraw_pupil(admin_client, pupil)) == (409, "pupil_deletion_pending")


def test_deletion_covers_a_roll_that_arrives_between_batches(
    run_between_batches, admin_client, teacher_client, slot, classmate, pupil
):
    run_between_batches(
        lambda: submit_roll(teacher_client, slot, [pupil, classmate], absent=[pupil])
    )

    admin_client.delete(f"/pupils/{pupil.id}")

    assert find_tables_containing(str(pupil.id)) == set()
    assert list_class_day_counts() == [(1, 0)] * 4


def test_deletion_succeeds_when_another_admin_finishes_it(
    run_between_batches, admin_client, other_admin_client, pupil
):
    run_between_batches(lambda: other_admin_client.delete(f"/pupils/{pupil.id}"))

    assert admin_client.delete(f"/pupils/{pupil.id}").status_code == 204


def test_deletion_finishes_when_its_admin_is_revoked_between_batches(
    run_between_batches, admin, admin_client, other_admin_client, pupil
):
    run_between_batches(
        lambda: other_admin_client.patch(f"/members/{admin.id}", json={"active": False})
    )

    admin_client.delete(f"/pupils/{pupil.id}")

    assert find_tables_containing(str(pupil.id)) == set()
