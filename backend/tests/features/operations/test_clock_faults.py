"""A server clock that is set back, or that jumps ahead."""

from datetime import timedelta

import pytest

from tests.support.commands import run_command
from tests.support.dates import LAST_WEEK, NOW
from tests.support.factories import create_client
from tests.support.notifications import run_task
from tests.support.responses import UNAUTHORIZED, get_error
from tests.support.rolls import build_roll_payload, submit_roll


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
    assert "clock_behind" in anonymous_client.get("/health").json["problems"]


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
    assert anonymous_client.get("/health").json["problems"] == ["clock_ahead"]
