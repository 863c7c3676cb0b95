from datetime import timedelta

from nipo.features.notifications.delivery.rules import MAX_ATTEMPT_COUNT, calculate_retry_delay


def test_retry_delay_doubles_up_to_30_minutes():
    delays = [calculate_retry_delay(count).total_seconds() for count in (1, 2, 3, 10, 50)]

    assert delays == [5, 10, 20, 1800, 1800]


def test_retries_span_one_day():
    total_delay = sum(map(calculate_retry_delay, range(1, MAX_ATTEMPT_COUNT)), timedelta())

    assert timedelta(hours=24) <= total_delay < timedelta(hours=25)
