"""Requests and data for the tests of excuses and pupil history."""

from tests.support.dates import TODAY
from tests.support.factories import create_client, create_member, create_parent_link
from tests.support.responses import list_items


def post_excuse(client, pupil, start_date=TODAY, end_date=None, slot=None, note=None):
    payload = {
        "pupil_id": str(pupil.id),
        "start_date": str(start_date),
        "end_date": str(end_date or start_date),
        "slot_id": slot and str(slot.id),
        "note": note,
    }
    return client.post("/excuses", json=payload)


def patch_excuse(client, excuse_response, state):
    return client.patch(f"/excuses/{excuse_response.json['id']}", json={"state": state})


def list_absences(client, pupil):
    return list_items(client, f"/pupils/{pupil.id}/absences")


def create_parent_client(school, pupil, **overrides):
    parent = create_member(school, "parent", "Ousmane Diallo", **overrides)
    create_parent_link(parent, pupil)
    return create_client(parent.user_id)
