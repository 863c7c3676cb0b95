"""Requests for schools."""

from tests.support.dates import TERM_END, TERM_START


def post_school(client, **overrides):
    payload = {
        "name": "Collège Baobab",
        "country": "SN",
        "city": "Thiès",
        "term_start": str(TERM_START),
        "term_end": str(TERM_END),
        "display_name": "Abdou Sarr",
    }
    return client.post("/schools", json=payload | overrides)


def patch_school(client, school, **changes):
    return client.patch(f"/schools/{school.id}", json=changes)
