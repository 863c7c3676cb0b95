"""Makes a process's reports, exports and imports wait for its rolls.

Threads share one interpreter lock, which a roll gives up at each statement and must win back
from every busy thread.
"""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from threading import Condition
from time import monotonic
from typing import TypeVar

from nipo.database.transactions import end_read_transaction

ItemT = TypeVar("ItemT")

# Leaves a report about half of the app's 15 s request timeout.
MAX_START_DELAY_SECONDS = 8
# While rolls keep arriving, an export or an import alternates between these two durations.
TIME_SLICE_SECONDS = 0.01
MAX_PAUSE_SECONDS = 1


class RollTracker:
    def __init__(self) -> None:
        self._condition = Condition()
        self._roll_count = 0

    @contextmanager
    def track_roll(self) -> Iterator[None]:
        """Also usable as a view decorator."""
        with self._condition:
            self._roll_count += 1
        try:
            yield
        finally:
            with self._condition:
                self._roll_count -= 1
                if self._roll_count == 0:
                    self._condition.notify_all()

    def wait_for_rolls(self, timeout_seconds: float) -> bool:
        """Return False after a timeout. The caller holds no database connection."""
        with self._condition:
            return self._condition.wait_for(lambda: self._roll_count == 0, timeout_seconds)


roll_tracker = RollTracker()


def interleave_with_rolls(items: Iterable[ItemT]) -> Iterator[ItemT]:
    """Yield items. After each time slice, end the read transaction and wait for the rolls."""
    slice_start_time = monotonic()
    for item in items:
        yield item
        if monotonic() - slice_start_time >= TIME_SLICE_SECONDS:
            end_read_transaction()
            roll_tracker.wait_for_rolls(MAX_PAUSE_SECONDS)
            slice_start_time = monotonic()
