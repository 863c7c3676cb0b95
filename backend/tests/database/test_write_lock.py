from filelock import FileLock, Timeout
from sqlalchemy import event

from tests.support.application import open_system_session
from tests.support.databases import sqlite_only
from tests.support.responses import get_error
from tests.support.rolls import submit_roll

pytestmark = sqlite_only


def is_locked(path):
    try:
        with FileLock(path, blocking=False):
            return False
    except Timeout:
        return True


def test_write_transaction_excludes_other_processes_until_its_commit_returns(app):
    lock_path = app.extensions["sqlite_process_lock"].lock_file
    lock_states = []

    with open_system_session() as session:
        event.listen(session(), "after_commit", lambda _: lock_states.append(is_locked(lock_path)))
    lock_states.append(is_locked(lock_path))

    assert lock_states == [True, False]


def test_write_returns_503_when_another_process_keeps_the_lock(
    app, teacher_client, slot, pupil, monkeypatch
):
    server_lock = app.extensions["sqlite_process_lock"]
    monkeypatch.setattr(server_lock, "timeout", 0)

    with FileLock(server_lock.lock_file):
        response = submit_roll(teacher_client, slot, [pupil])

    assert get_error(response) == (503, "database_unavailable")
