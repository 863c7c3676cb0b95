"""Celery beat's scheduler, for tasks that run at fixed intervals."""

from datetime import timedelta
from time import monotonic

from celery.beat import Scheduler

TICK_SECONDS = 1.0
# Lets the worker create its queue: SQLite's broker fails when two processes do so at once.
START_DELAY_SECONDS = 3.0


class MonotonicScheduler(Scheduler):
    """Celery's own scheduler reads the wall clock, and stalls when that clock is set back."""

    def setup_schedule(self) -> None:
        self.merge_inplace(self.app.conf.beat_schedule)
        self._due_times = dict.fromkeys(self.schedule, monotonic() + START_DELAY_SECONDS)

    def tick(self, *_arguments: object, **_options: object) -> float:
        for name, entry in self.schedule.items():
            if self._due_times[name] <= monotonic():
                interval: timedelta = self.app.conf.beat_schedule[name]["schedule"]
                self._due_times[name] = monotonic() + interval.total_seconds()
                self.apply_entry(entry, producer=self.producer)
        return TICK_SECONDS
