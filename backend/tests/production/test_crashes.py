from concurrent.futures import ThreadPoolExecutor

import httpx

from tests.support.forked_processes import kill_forked_process
from tests.support.load import (
    assert_rolls_match_payloads,
    create_timetables,
    list_stored_client_ids,
)
from tests.support.timeouts import wait_until

# The server is killed when this many of the 120 rolls have been acknowledged.
KILL_THRESHOLDS = (10, 45, 80)
MAX_ATTEMPT_COUNT = 50


def test_acknowledged_rolls_survive_repeated_sigkill(deployment, school, put_roll):
    timetables = create_timetables(school, teacher_count=20, day_count=6)
    listener, server_url = deployment.open_listener()
    acknowledged_payloads, connection_errors = [], []

    def submit_with_retries(lesson, payload):
        for _ in range(MAX_ATTEMPT_COUNT):
            try:
                return put_roll(server_url, lesson, payload).raise_for_status()
            except (httpx.NetworkError, httpx.RemoteProtocolError) as error:
                connection_errors.append(error)
        raise connection_errors[-1]

    def submit_timetable(lessons):
        for index, lesson in enumerate(lessons):
            payload = lesson.build_payload(absent_index=index)
            submit_with_retries(lesson, payload)
            acknowledged_payloads.append(payload)

    def serve_until_killed(threshold):
        server = deployment.spawn_server(listener)
        wait_until(lambda: len(acknowledged_payloads) >= threshold)
        kill_forked_process(server)

    with ThreadPoolExecutor(len(timetables)) as executor:
        futures = [executor.submit(submit_timetable, lessons) for lessons in timetables]
        for threshold in KILL_THRESHOLDS:
            serve_until_killed(threshold)
        deployment.spawn_server(listener)

    assert {future.exception() for future in futures} == {None}
    assert len(connection_errors) >= len(KILL_THRESHOLDS)
    assert list_stored_client_ids() == sorted(item["client_id"] for item in acknowledged_payloads)
    assert_rolls_match_payloads(school, acknowledged_payloads)
