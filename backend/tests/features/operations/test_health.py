import resource
from datetime import timedelta

import pytest

from nipo.features.operations import services
from tests.support.databases import sqlite_only
from tests.support.notifications import run_task
from tests.support.responses import get_error, read_json
from tests.support.rolls import build_roll_payload


def list_problems(client):
    return read_json(client.get("/health"))["problems"]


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
