import resource
from datetime import timedelta

import pytest

from nipo.features.operations import services
from tests.support.commands import run_command
from tests.support.databases import sqlite_only
from tests.support.dates import LAST_WEEK, NOW
from tests.support.factories import create_client
from tests.support.notifications import run_task
from tests.support.responses import UNAUTHORIZED, get_error, read_json
from tests.support.rolls import build_roll_payload, submit_roll


def list_problems(client):
    return read_json(client.get("/health"))["problems"]


@pytest.fixture
def clock_behind(teacher_client, clock):
    """The last write is at NOW, and the clock is then set back by a day."""
    teacher_client.patch("/me", json={})
    clock.now -= timedelta(days=1)


@pytest.mark.usefixtures("clock_behind")
def test_roll_returns_503_while_the_clock_is_behind(teacher_client, slot, pupil):
    assert get_error(submit_roll(teacher_client, slot, [pupil])) == (503, "clock_behind")


@pytest.mark.usefixtures("clock_behind")
def test_roll_is_applied_once_the_clock_is_corrected(teacher_client, slot, pupil, clock):
    payload = build_roll_payload(slot, [pupil])
    assert get_error(teacher_client.put("/rolls", json=payload)) == (503, "clock_behind")
    clock.now = NOW

    assert teacher_client.put("/rolls", json=payload).json["outcome"] == "applied"


@pytest.mark.usefixtures("clock_behind")
def test_roll_is_applied_once_the_operator_accepts_the_clock(teacher_client, slot, pupil):
    run_command("clock", "accept")

    assert submit_roll(teacher_client, slot, [pupil], LAST_WEEK).json["outcome"] == "applied"


@pytest.mark.usefixtures("clock_behind")
def test_health_reports_a_clock_that_is_behind(anonymous_client):
    assert "clock_behind" in list_problems(anonymous_client)


@pytest.fixture
def clock_ahead(teacher_client, clock):
    """The worker runs before and after the clock jumps a year ahead."""
    run_task("record_heartbeat")
    clock.now += timedelta(days=365)
    run_task("record_heartbeat")


@pytest.mark.usefixtures("clock_ahead")
def test_clock_that_is_ahead_returns_503_instead_of_ending_the_session(teacher_client):
    assert get_error(teacher_client.get("/me")) == (503, "clock_ahead")


@pytest.mark.usefixtures("clock_ahead")
def test_session_expires_once_a_new_sessions_write_accepts_the_clock(teacher_client, admin):
    create_client(admin.user_id).patch("/me", json={})

    assert get_error(teacher_client.get("/me")) == UNAUTHORIZED


@pytest.mark.usefixtures("clock_ahead")
def test_health_reports_a_clock_that_is_ahead(anonymous_client):
    assert list_problems(anonymous_client) == ["clock_ahead"]


@pytest.mark.parametrize(("minutes", "expected_problems"), [(1, []), (3, ["worker_stopped"])])
def test_health_reports_a_worker_without_a_recent_heartbeat(
    anonymous_client, clock, minutes, expected_problems
):
    clock.now += timedelta(days=1)
    run_task("record_heartbeat")
    clock.now += timedelta(minutes=minutes)

    assert list_problems(anonymous_client) == expected_problems


def test_health_reports_a_worker_that_never_started(anonymous_client, clock):
    clock.now += timedelta(minutes=3)

    assert list_problems(anonymous_client) == ["worker_stopped"]


def test_health_returns_503_when_the_disk_is_full(anonymous_client, monkeypatch):
    monkeypatch.setattr(services, "MIN_FREE_BYTES", 2**62)

    assert get_error(anonymous_client.get("/health")) == (503, "storage_unavailable")


@sqlite_only
@pytest.mark.parametrize("route", ["GET /health", "PUT /rolls"])
def test_request_returns_503_when_no_file_can_be_written(teacher_client, slot, pupil, route):
    method, path = route.split()
    limits = resource.getrlimit(resource.RLIMIT_FSIZE)

    resource.setrlimit(resource.RLIMIT_FSIZE, (0, limits[1]))
    try:
        response = teacher_client.open(path, method=method, json=build_roll_payload(slot, [pupil]))
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, limits)

    assert get_error(response) == (503, "storage_unavailable")
