"""Moves calls that can block on the network out of the request thread."""

import logging
from collections.abc import Callable
from queue import Full, Queue
from threading import Lock, Thread

from nipo.database.transactions import run_after_commit

MAX_QUEUED_CALL_COUNT = 1000

logger = logging.getLogger(__name__)


class BackgroundQueue:
    """Runs calls in order on one daemon thread. A call is lost on overflow, failure or exit."""

    def __init__(self, name: str, expected_errors: tuple[type[Exception], ...] = ()) -> None:
        self._name = name
        self._expected_errors = expected_errors
        self._calls: Queue[Callable[[], object]] = Queue(MAX_QUEUED_CALL_COUNT)
        self._thread_lock = Lock()
        self._thread: Thread | None = None

    def submit_after_commit(self, call: Callable[[], object]) -> None:
        run_after_commit(lambda: self.submit_call(call))

    def join(self) -> None:
        """Block until every submitted call has returned."""
        self._calls.join()

    def submit_call(self, call: Callable[[], object]) -> None:
        self._ensure_thread()
        try:
            self._calls.put_nowait(call)
        except Full:
            logger.warning("queue %s is full; a call was dropped", self._name)

    def _ensure_thread(self) -> None:
        # The thread does not survive a fork or an unexpected exception.
        with self._thread_lock:
            if self._thread is None or not self._thread.is_alive():
                self._thread = Thread(target=self._run_calls, name=self._name, daemon=True)
                self._thread.start()

    def _run_calls(self) -> None:
        while True:
            call = self._calls.get()
            try:
                call()
            except self._expected_errors as error:
                logger.warning("a call in queue %s failed: %s", self._name, type(error).__name__)
            finally:
                self._calls.task_done()
