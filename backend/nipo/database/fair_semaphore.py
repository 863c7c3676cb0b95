from collections import deque
from threading import Event, Lock


class FairSemaphore:
    """Admits threads in their order of arrival. threading.Semaphore lets a new one overtake."""

    def __init__(self, permit_count: int) -> None:
        self._free_permit_count = permit_count
        self._waiters: deque[Event] = deque()
        self._lock = Lock()

    def __enter__(self) -> None:
        with self._lock:
            if self._free_permit_count > 0:
                self._free_permit_count -= 1
                return
            has_permit = Event()
            self._waiters.append(has_permit)
        has_permit.wait()

    def __exit__(self, *_: object) -> None:
        with self._lock:
            if self._waiters:
                self._waiters.popleft().set()
            else:
                self._free_permit_count += 1

    @property
    def waiter_count(self) -> int:
        return len(self._waiters)
