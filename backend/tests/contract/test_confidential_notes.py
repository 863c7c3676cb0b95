"""No read, exports included, changes when someone else writes a confidential note."""

import pytest

from tests.contract.operations import read_every_route
from tests.support.dates import TODAY
from tests.support.factories import create_client, create_member
from tests.support.responses import read_json

CONFIDENTIAL_NOTE = {
    "text": "She is afraid on the way home",
    "action": "referral",
    "cause": "safety",
    "next_follow_up_date": str(TODAY),
    "next_action": "meeting",
}


@pytest.mark.parametrize("role", ["admin", "supervisor", "teacher", "official", "parent"])
def test_confidential_note_changes_the_reads_of_admins_only(operations, sample, role):
    admin_client = sample.create_client("admin")
    author, supervisor = (create_member(sample.school, "teacher") for _ in range(2))
    supervisors_path = "/classes/{class_id}/supervisors".format_map(sample.ids)
    read_json(admin_client.put(supervisors_path, json={"member_ids": [supervisor.id, author.id]}))
    read_json(admin_client.post("/cases", json={"pupil_id": sample.ids["pupil_id"]}))
    client = create_client(sample.members.get(role, supervisor).user_id)
    texts_before = read_every_route(operations, client, sample.values)

    notes_path = "/pupils/{pupil_id}/notes".format_map(sample.ids)
    read_json(create_client(author.user_id).post(notes_path, json=CONFIDENTIAL_NOTE))

    texts = read_every_route(operations, client, sample.values)
    changed_routes = [route for route in texts if texts[route] != texts_before[route]]
    assert bool(changed_routes) == (role == "admin"), changed_routes
