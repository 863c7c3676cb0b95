from datetime import timedelta

import pytest

from nipo.features.aggregates.recent_days.queries import fetch_recent_days
from tests.support.application import open_system_session
from tests.support.dates import TODAY, YESTERDAY
from tests.support.excuses import post_excuse
from tests.support.pupils import reload_pupil


def read_day_counts(pupil):
    """Return the missed days, the absent days in a row and the attended days in a row."""
    row = reload_pupil(pupil)
    return (
        row.missed_day_count,
        row.consecutive_absent_day_count,
        row.consecutive_attended_day_count,
    )


@pytest.mark.parametrize(
    ("days", "expected"),
    [
        (["AA"] * 5, (5, 5, 0)),
        (["AAPP"] * 6, (3, 0, 0)),
        (["APP"] * 3, (1, 0, 0)),
        (["A", "P", "P"], (1, 0, 2)),
        (["A"] + ["P"] * 10, (0, 0, 10)),
    ],
)
def test_day_counts_by_its_share_and_runs_by_whole_days(roll_submitter, pupil, days, expected):
    roll_submitter.submit_days([pupil], days)

    assert read_day_counts(pupil) == expected


def test_excused_day_neither_extends_nor_ends_a_run(admin_client, roll_submitter, pupil):
    roll_submitter.submit_days([pupil], ["A"] * 16)

    post_excuse(admin_client, pupil, YESTERDAY)

    assert read_day_counts(pupil) == (10, 15, 0)


@pytest.mark.parametrize(
    ("status", "expected_today", "expected_tomorrow"),
    [("A", (0.25, 0, 0), (1, 1, 0)), ("P", (0, 0, 0), (0, 0, 1))],
)
def test_day_is_judged_by_its_scheduled_lessons_until_it_ends(
    admin_client, roll_submitter, pupil, clock, status, expected_today, expected_tomorrow
):
    roll_submitter.schedule_lessons(4)
    roll_submitter.submit_day([pupil], status)
    counts_today = read_day_counts(pupil)

    clock.now += timedelta(days=1)
    admin_client.get("/me")

    assert (counts_today, read_day_counts(pupil)) == (expected_today, expected_tomorrow)


def test_recent_days_are_the_last_ten_with_excused_ones(admin_client, roll_submitter, pupil):
    roll_submitter.submit_days([pupil], ["P"] * 10 + ["A", "A"])
    post_excuse(admin_client, pupil, YESTERDAY)

    with open_system_session():
        days = fetch_recent_days([pupil.id], TODAY)[pupil.id]

    assert [(day.absent_count, day.unexcused_count) for day in days] == [(0, 0)] * 8 + [
        (1, 0),
        (1, 1),
    ]
