from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from nipo.features.notifications.delivery.rules import (
    MAX_ATTEMPT_COUNT,
    calculate_quiet_hours_delay,
    calculate_retry_delay,
)


def test_retry_delay_doubles_up_to_30_minutes():
    delays = [calculate_retry_delay(count).total_seconds() for count in (1, 2, 3, 10, 50)]

    assert delays == [5, 10, 20, 1800, 1800]


def test_retries_span_one_day():
    total_delay = sum(map(calculate_retry_delay, range(1, MAX_ATTEMPT_COUNT)), timedelta())

    assert timedelta(hours=24) <= total_delay < timedelta(hours=25)


@pytest.mark.parametrize(
    ("local_time", "age_minutes", "is_automatic", "expected_delay"),
    [
        ("20:59", 600, True, None),
        ("21:00", 600, True, timedelta(hours=9)),
        ("05:59", 600, True, timedelta(minutes=1)),
        ("06:00", 600, True, None),
        ("23:00", 15, True, None),
        ("23:00", 16, True, timedelta(hours=7)),
        ("23:00", 120, False, None),
        ("23:00", 121, False, timedelta(hours=7)),
    ],
)
def test_old_sms_waits_for_the_end_of_quiet_hours(
    local_time, age_minutes, is_automatic, expected_delay
):
    now = datetime.fromisoformat(f"2027-02-25T{local_time}").replace(
        tzinfo=ZoneInfo("Africa/Nairobi")
    )
    created_at = now - timedelta(minutes=age_minutes)

    assert calculate_quiet_hours_delay(created_at, now, is_automatic=is_automatic) == expected_delay
