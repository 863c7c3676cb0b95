"""Requests for the tests of slots, substitutions and missing rolls."""

from tests.support.dates import TODAY
from tests.support.responses import list_values


def post_slot(client, class_group, teacher, **overrides):
    payload = {
        "class_id": str(class_group.id),
        "teacher_member_id": str(teacher.id),
        "subject": "Mathematics",
        "weekday": 1,
        "start": "08:00",
        "end": "09:00",
    }
    return client.post("/slots", json=payload | overrides)


def patch_slot(client, slot, **changes):
    return client.patch(f"/slots/{slot.id}", json=changes)


def post_substitution(client, slot, substitute, lesson_date=TODAY):
    payload = {"slot_id": slot.id, "date": str(lesson_date), "teacher_member_id": substitute.id}
    return client.post("/substitutions", json=payload)


def list_missing_dates(client, **query):
    return list_values(client, "/analysis/missing-rolls", "date", **query)
