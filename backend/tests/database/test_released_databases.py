"""Upgrades a database that each release wrote, and compares the API's responses.

`released/<revision>/` holds a dump for each database, with a row in every table, and each account's
token and responses at NOW. That release wrote all three files.
"""

import csv
import json
from collections import Counter
from contextlib import ExitStack, contextmanager
from functools import partial
from uuid import uuid4

import pytest
from flask_migrate import downgrade, upgrade
from sqlalchemy import select

from nipo.app import AppDependencies, create_app
from nipo.database.session import db
from nipo.database.transactions import open_system_transaction
from nipo.models import Excuse
from nipo_dev.fixed_clock import FixedClock
from nipo_dev.local_settings import build_local_settings
from tests.database.released_dumps import RELEASES_DIRECTORY, restore_dump
from tests.support.accounts import build_headers
from tests.support.application import close_connections, create_temporary_database
from tests.support.dates import NOW
from tests.support.responses import list_items
from tests.support.rolls import decide_submission, list_submissions

# By the revision from which the upgrade starts. The dump is first downgraded to it.
DUMP_DIRECTORIES = {"0001": RELEASES_DIRECTORY / "0006", "0006": RELEASES_DIRECTORY / "0006"}
RECORDED_RESPONSES = [
    pytest.param(revision, account["token"], path, body, id=f"{revision}-{role}-{path}")
    for revision, directory in DUMP_DIRECTORIES.items()
    for role, account in json.loads((directory / "accounts.json").read_bytes()).items()
    for path, body in account["responses"].items()
]


@contextmanager
def open_upgraded_client(revision, data_directory):
    with create_temporary_database() as database_url:
        settings = build_local_settings(data_directory, database_url=database_url)
        restore_dump(DUMP_DIRECTORIES[revision], settings)
        app = create_app(settings, AppDependencies(clock=FixedClock(NOW), notifier=None))
        with app.app_context():
            downgrade(revision=revision)
            upgrade()
        yield app.test_client()
        close_connections(app)


@pytest.fixture(scope="session")
def clients_by_revision(tmp_path_factory):
    with ExitStack() as exit_stack:
        yield {
            revision: exit_stack.enter_context(
                open_upgraded_client(revision, tmp_path_factory.mktemp("data"))
            )
            for revision in DUMP_DIRECTORIES
        }


def read_admin_headers(revision):
    accounts = json.loads((DUMP_DIRECTORIES[revision] / "accounts.json").read_bytes())
    return build_headers(accounts["admin"]["token"])


def remove_added_fields(value, expected):
    if isinstance(value, dict) and isinstance(expected, dict):
        return {key: remove_added_fields(value[key], expected[key]) for key in expected}
    if isinstance(value, list) and isinstance(expected, list) and len(value) == len(expected):
        return list(map(remove_added_fields, value, expected))
    return value


def parse_csv(text):
    return list(csv.DictReader(text.splitlines()))


@pytest.mark.parametrize(("revision", "token", "path", "expected_body"), RECORDED_RESPONSES)
def test_upgraded_database_returns_the_recorded_response(
    clients_by_revision, revision, token, path, expected_body
):
    response = clients_by_revision[revision].get(path, headers=build_headers(token))

    assert response.status_code == 200
    body = response.json
    if not response.is_json:
        body, expected_body = parse_csv(response.text), parse_csv(expected_body)
    assert remove_added_fields(body, expected_body) == expected_body


def test_released_note_becomes_confidential_and_keeps_its_step(clients_by_revision):
    get = partial(clients_by_revision["0006"].get, headers=read_admin_headers("0006"))

    [item] = get("/analysis/follow-up-priority?group=cases").json["items"]
    [note] = get(f"/pupils/{item['pupil_id']}/notes").json["items"]

    assert (note["is_confidential"], item["next_step"]["date"]) == (True, "2027-03-01")


def test_upgrade_makes_every_excuse_note_confidential(clients_by_revision):
    statement = select(Excuse.is_confidential).where(Excuse.note.is_not(None))

    with clients_by_revision["0006"].application.app_context(), open_system_transaction():
        assert set(db.session.scalars(statement)) == {True}


def test_released_pending_submission_changes_only_its_authors_marks(tmp_path):
    with open_upgraded_client("0006", tmp_path) as client:
        client.environ_base["HTTP_AUTHORIZATION"] = read_admin_headers("0006")["Authorization"]
        [submission] = list_submissions(client, outcome="pending_approval")
        [absence] = submission["changes"]
        pupils = list_items(client, "/pupils", class_id=submission["class_id"])
        late_pupil_id = next(pupil["id"] for pupil in pupils if pupil["id"] != absence["pupil_id"])
        lesson_key = {"slot_id": submission["slot_id"], "date": submission["date"]}
        records = [{"pupil_id": late_pupil_id, "status": "late"}]
        client.put("/rolls", json={**lesson_key, "client_id": uuid4(), "records": records})

        decide_submission(client, submission, "applied")

        [roll] = list_items(client, "/rolls", **lesson_key)
    status_counts = Counter(record["status"] for record in roll["records"])
    assert status_counts == {"present": 3, "absent": 1, "late": 1}


def test_retry_of_a_released_submission_is_a_duplicate(clients_by_revision):
    client, headers = clients_by_revision["0006"], read_admin_headers("0006")
    [submission, *_] = client.get("/roll-submissions", headers=headers).json["items"]
    payload = {name: submission[name] for name in ("client_id", "slot_id", "date")}
    [pupil, *_] = client.get("/pupils", headers=headers).json["items"]
    records = [{"pupil_id": pupil["id"], "status": "late"}]

    response = client.put("/rolls", json=payload | {"records": records}, headers=headers)

    assert response.json["outcome"] == "duplicate"
