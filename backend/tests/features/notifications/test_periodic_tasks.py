import sqlite3
from contextlib import closing
from datetime import UTC, date, datetime, timedelta
from time import monotonic

import pytest

from nipo.integrations import task_scheduler
from nipo.models import School
from tests.support.dates import TODAY
from tests.support.factories import create_school, list_rows
from tests.support.notifications import get_notification, open_alerts, run_task


@pytest.fixture
def broker_queue(app):
    """The queue that workers consume, empty."""
    app.extensions["task_publisher"].join()
    with (
        app.extensions["celery"].connection_for_read() as connection,
        connection.SimpleQueue("celery", no_ack=True) as queue,
    ):
        queue.clear()
        yield queue


@pytest.fixture
def notification(app, broker_queue, pupil, parent):
    """A pending row whose task is in the broker."""
    open_alerts(pupil)
    app.extensions["task_publisher"].join()
    return get_notification(parent)


def consume_task_arguments(queue):
    return [queue.get_nowait().payload[0] for _ in range(queue.qsize())]


def count_stored_messages(app):
    path = app.extensions["celery"].conf.broker_url.removeprefix("sqla+sqlite:///")
    with closing(sqlite3.connect(path)) as connection:
        return connection.execute("SELECT count(*) FROM kombu_message").fetchone()[0]


def test_commit_queues_a_task_with_the_rows_id(broker_queue, notification):
    assert consume_task_arguments(broker_queue) == [[notification.id]]


def test_commit_queues_one_task_for_each_row(app, broker_queue, pupil, parent, admin):
    open_alerts(pupil)
    app.extensions["task_publisher"].join()

    expected_arguments = sorted([get_notification(member).id] for member in (parent, admin))
    assert sorted(consume_task_arguments(broker_queue)) == expected_arguments


def test_sweep_queues_a_row_whose_task_was_lost(broker_queue, notification):
    broker_queue.clear()

    run_task("queue_due_notifications")

    assert consume_task_arguments(broker_queue) == [[notification.id]]


def test_sweep_skips_a_row_that_is_not_due(broker_queue, notification, clock):
    broker_queue.clear()
    clock.now = notification.next_attempt_at - timedelta(seconds=1)

    run_task("queue_due_notifications")

    assert consume_task_arguments(broker_queue) == []


def test_prune_broker_deletes_only_consumed_messages(app, broker_queue, notification):
    consume_task_arguments(broker_queue)
    run_task("queue_due_notifications")

    run_task("prune_broker")

    assert (count_stored_messages(app), broker_queue.qsize()) == (1, 1)


def test_counts_are_refreshed_after_each_schools_own_midnight(school, clock):
    create_school(timezone="Africa/Nairobi")
    clock.now = datetime(2027, 2, 25, 21, 5, tzinfo=UTC)

    run_task("refresh_stale_schools")

    assert {row.timezone: row.counts_as_of_date for row in list_rows(School)} == {
        "Africa/Dakar": TODAY,
        "Africa/Nairobi": date(2027, 2, 26),
    }


def test_schedule_continues_after_the_wall_clock_is_set_back(app, broker_queue, monkeypatch):
    celery = app.extensions["celery"]
    scheduler = celery.conf.beat_scheduler(celery)
    with monkeypatch.context() as skewed_clock:
        skewed_clock.setattr(celery, "now", lambda: datetime.now(UTC) + timedelta(days=365))
        skewed_clock.setattr(task_scheduler, "monotonic", lambda: monotonic() + 10)
        scheduler.tick()
    broker_queue.clear()
    monkeypatch.setattr(task_scheduler, "monotonic", lambda: monotonic() + 20)

    scheduler.tick()

    task_names = [broker_queue.get_nowait().headers["task"] for _ in range(broker_queue.qsize())]
    assert "queue_due_notifications" in task_names
