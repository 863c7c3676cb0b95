"""Bounds on how long a test waits."""

import time

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
