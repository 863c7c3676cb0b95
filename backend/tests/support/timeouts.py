"""Bounds on how long a test waits."""

import time

from nipo.integrations.task_queue import BROKER_TIMEOUT_SECONDS

TIMEOUT_SECONDS = 60
# A request that waited for the broker or the gateway would exceed this.
SHORT_TIMEOUT_SECONDS = BROKER_TIMEOUT_SECONDS - 0.5
POLL_INTERVAL_SECONDS = 0.02


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} s"
        time.sleep(POLL_INTERVAL_SECONDS)
