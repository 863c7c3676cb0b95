from threading import Event

import pytest

from tests.support.timeouts import TIMEOUT_SECONDS


@pytest.mark.parametrize(
    ("extension_name", "method_name", "queue_name"),
    [("celery", "send_task", "task_publisher"), ("socketio", "emit", "event_publisher")],
    ids=["task", "live_event"],
)
@pytest.mark.usefixtures("parent")
def test_roll_does_not_wait_for_a_blocked_publisher(
    app, monkeypatch, roll_submitter, pupil, extension_name, method_name, queue_name
):
    queue = app.extensions[queue_name]
    queue.join()
    has_responded, wait_results = Event(), []

    def wait_for_response(*_, **__):
        wait_results.append(has_responded.wait(TIMEOUT_SECONDS))

    monkeypatch.setattr(app.extensions[extension_name], method_name, wait_for_response)

    roll_submitter.submit_day([pupil], "AAA")
    has_responded.set()
    queue.join()

    assert set(wait_results) == {True}
