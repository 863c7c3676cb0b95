"""Requests for cases, notes and leave."""

from datetime import timedelta

from tests.support.dates import TODAY, YESTERDAY
from tests.support.responses import list_items, read_json

PRIORITY_PATH = "/analysis/follow-up-priority"
RETURN_DATE = TODAY + timedelta(weeks=3)


def post_case(client, pupil, **fields):
    return client.post("/cases", json={"pupil_id": pupil.id, **fields})


def patch_case(client, case_id, **changes):
    return client.patch(f"/cases/{case_id}", json=changes)


def get_only_case(client, **filters):
    [case] = list_items(client, "/cases", **filters)
    return case


def post_note(client, pupil, **fields):
    return client.post(f"/pupils/{pupil.id}/notes", json=fields)


def plan_step(client, pupil, planned_date, **fields):
    return read_json(post_note(client, pupil, next_follow_up_date=str(planned_date), **fields))


def list_notes(client, pupil):
    return list_items(client, f"/pupils/{pupil.id}/notes")


def get_timeline(client, pupil):
    return read_json(client.get(f"/pupils/{pupil.id}/timeline"))


def post_leave(client, pupil, **overrides):
    payload = {"date": str(YESTERDAY), "reason": "leave", "expected_return_date": str(RETURN_DATE)}
    return client.post(f"/pupils/{pupil.id}/withdrawal", json=payload | overrides)


def list_ranked_names(client, **filters):
    return [item["pupil"]["first_name"] for item in list_items(client, PRIORITY_PATH, **filters)]
