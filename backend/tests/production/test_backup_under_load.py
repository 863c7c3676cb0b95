from concurrent.futures import ThreadPoolExecutor
from itertools import count
from threading import Event

from nipo_dev.local_settings import build_local_settings
from tests.support.accounts import build_headers
from tests.support.application import application_under_test, create_migrated_app
from tests.support.databases import sqlite_only
from tests.support.load import (
    assert_rolls_match_payloads,
    create_timetables,
    list_stored_client_ids,
)
from tests.support.timeouts import wait_until

pytestmark = sqlite_only


def test_backup_under_load_restores_the_same_rates(
    deployment, school, http_client, put_roll, admin_token, tmp_path
):
    lessons = [lesson for (lesson,) in create_timetables(school, teacher_count=10, day_count=1)]
    server_url = deployment.start_server()
    backup_path, restored_directory = tmp_path / "backup.sqlite3", tmp_path / "restored"
    payloads = []
    backup_finished = Event()

    def submit_roll(lesson, absent_index):
        payload = lesson.build_payload(absent_index)
        put_roll(server_url, lesson, payload).raise_for_status()
        payloads.append(payload)

    def correct_roll_repeatedly(lesson):
        """Move the absence to another girl: pupils' rates change, and the class's do not."""
        indexes = count(1)
        while not backup_finished.is_set():
            submit_roll(lesson, next(indexes))

    def run_backup_command(name, **variables):
        status, output = deployment.run_command("flask", "backup", name, backup_path, **variables)
        assert status == 0, output

    def fetch_analysis(url):
        response = http_client.get(f"{url}/analysis/gender", headers=build_headers(admin_token))
        return response.raise_for_status().json()

    for lesson in lessons:
        submit_roll(lesson, 0)
    expected_analysis, earlier_ids = fetch_analysis(server_url), set(list_stored_client_ids())

    with ThreadPoolExecutor(len(lessons)) as executor:
        futures = [executor.submit(correct_roll_repeatedly, lesson) for lesson in lessons]
        try:
            wait_until(lambda: len(payloads) > len(lessons))
            run_backup_command("create")
        finally:
            backup_finished.set()
    submit_roll(lessons[0], 0)
    run_backup_command("restore", DATA_DIRECTORY=restored_directory)

    restored_url = deployment.start_server(DATA_DIRECTORY=restored_directory)
    application_under_test.set(create_migrated_app(build_local_settings(restored_directory)))
    assert {future.exception() for future in futures} == {None}
    assert fetch_analysis(restored_url) == expected_analysis
    assert earlier_ids < set(list_stored_client_ids()) < {item["client_id"] for item in payloads}
    assert_rolls_match_payloads(school, payloads)
