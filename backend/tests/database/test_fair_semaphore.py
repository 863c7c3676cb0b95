from concurrent.futures import ThreadPoolExecutor

from nipo.database.fair_semaphore import FairSemaphore
from tests.support.timeouts import wait_until


def test_thread_that_releases_does_not_overtake_a_waiter():
    semaphore = FairSemaphore(1)
    order = []

    def record_entry(name):
        with semaphore:
            order.append(name)

    with ThreadPoolExecutor() as executor:
        with semaphore:
            executor.submit(record_entry, "first")
            wait_until(lambda: semaphore.waiter_count == 1)
            executor.submit(record_entry, "second")
            wait_until(lambda: semaphore.waiter_count == 2)
        record_entry("third")

    assert order == ["first", "second", "third"]
