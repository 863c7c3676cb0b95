"""On PostgreSQL, the rolls of a school's classes and its deliveries run concurrently."""

from concurrent.futures import ThreadPoolExecutor
from datetime import time
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import text

from nipo.database.session import db
from nipo.features.notifications.delivery.services import send_notification
from nipo.features.rolls import services as roll_services
from nipo.models import AlertNotification, ClassDay, Notification, Pupil, Roll
from tests.support.databases import postgresql_only
from tests.support.dates import LAST_WEEK, TODAY
from tests.support.factories import create_class, create_pupil, create_slot, list_rows
from tests.support.pupils import move_pupil
from tests.support.rolls import submit_roll
from tests.support.timeouts import wait_until

pytestmark = postgresql_only

SELECT_BLOCKED_PID = text(
    "SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
def run_during_roll(monkeypatch):
    """Start action before the roll commits. The function returns whether it had to wait."""

    def run_calls(save_roll, action):
        futures, blocked_flags = [], []

        def submit_roll_and_start_action(*arguments):
            patch.undo()
            result = roll_services.submit_roll(*arguments)
            futures.append(executor.submit(action))
            wait_until(lambda: futures[0].done() or db.session.scalar(SELECT_BLOCKED_PID))
            blocked_flags.append(not futures[0].done())
            return result

        with ThreadPoolExecutor() as executor, monkeypatch.context() as patch:
            patch.setattr(roll_services, "submit_roll", submit_roll_and_start_action)
            save_roll()
        futures[0].result()
        return blocked_flags[0]

    return run_calls


@pytest.fixture
def save_roll(admin_client, school, slot, pupil):
    """Its absence opens an alert."""
    admin_client.patch(f"/schools/{school.id}", json={"alert_absences": 1})
    return partial(submit_roll, admin_client, slot, [pupil], absent=[pupil])


@pytest.fixture
def other_class(school):
    return create_class(school, "5e B")


@pytest.fixture
def save_other_roll(admin_client, other_class, teacher):
    pupils = [create_pupil(other_class)]
    slot = create_slot(other_class, teacher)
    return partial(submit_roll, admin_client, slot, pupils, absent=pupils)


def test_roll_does_not_wait_for_another_class(run_during_roll, save_roll, save_other_roll):
    assert not run_during_roll(save_roll, partial(save_other_roll, absent=[]))


def test_other_write_waits_for_a_roll(run_during_roll, save_roll, admin_client, other_class):
    assert run_during_roll(save_roll, partial(admin_client.delete, f"/classes/{other_class.id}"))


def test_client_id_of_another_class_creates_no_roll(run_during_roll, save_roll, save_other_roll):
    client_id = str(uuid4())

    run_during_roll(
        partial(save_roll, client_id=client_id), partial(save_other_roll, client_id=client_id)
    )

    assert len(list_rows(Roll)) == 1


def test_class_day_counts_both_rolls(
    run_during_roll, save_roll, admin_client, class_group, teacher
):
    other_slot = create_slot(class_group, teacher, start=time(6), end=time(7))
    pupils = [create_pupil(class_group)]

    run_during_roll(save_roll, partial(submit_roll, admin_client, other_slot, pupils))

    assert [day.roll_count for day in list_rows(ClassDay)] == [2]


def test_moved_pupil_counts_the_rolls_of_both_classes(
    run_during_roll, save_roll, admin_client, other_class, teacher, pupil
):
    move_pupil(admin_client, pupil, other_class, TODAY)
    other_slot = create_slot(other_class, teacher)

    run_during_roll(
        partial(save_roll, LAST_WEEK), partial(submit_roll, admin_client, other_slot, [pupil])
    )

    assert [row.term_record_count for row in list_rows(Pupil)] == [2]


def test_alerts_of_two_classes_share_a_summary(run_during_roll, save_roll, save_other_roll):
    run_during_roll(save_roll, save_other_roll)

    [summary] = list_rows(Notification)
    assert [link.notification_id for link in list_rows(AlertNotification)] == [summary.id] * 2


def test_summary_waits_for_the_roll_that_adds_to_it(
    app, run_during_roll, save_roll, save_other_roll
):
    save_other_roll()
    [summary] = list_rows(Notification)

    def send_summary():
        with app.app_context():
            send_notification(summary.id)

    assert run_during_roll(save_roll, send_summary)
