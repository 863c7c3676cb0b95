"""Submits and reads rolls through the API."""

from uuid import uuid4

from tests.support.dates import TODAY
from tests.support.factories import create_client, create_member, create_substitution
from tests.support.responses import list_items


def build_roll_payload(slot, pupils, roll_date=TODAY, absent=(), late=(), **overrides):
    statuses = {pupil.id: "absent" for pupil in absent} | {pupil.id: "late" for pupil in late}
    records = [
        {"pupil_id": str(pupil.id), "status": statuses.get(pupil.id, "present")} for pupil in pupils
    ]
    payload = {"client_id": str(uuid4()), "slot_id": str(slot.id), "date": roll_date.isoformat()}
    return payload | {"records": records} | overrides


def submit_roll(client, slot, pupils, roll_date=TODAY, **options):
    return client.put("/rolls", json=build_roll_payload(slot, pupils, roll_date, **options))


def read_statuses(client, slot, pupils, roll_date=TODAY):
    """Return the saved status of each of pupils, or None for one who has no record."""
    rolls = list_items(client, f"/rolls?slot_id={slot.id}&date={roll_date}")
    statuses = {item["pupil_id"]: item["status"] for roll in rolls for item in roll["records"]}
    return [statuses.get(str(pupil.id)) for pupil in pupils]


def list_submissions(client, **filters):
    return list_items(client, "/roll-submissions", **filters)


def list_transitions(submission):
    return [(change["previous_status"], change["status"]) for change in submission["changes"]]


def decide_submission(client, submission, outcome):
    return client.patch(f"/roll-submissions/{submission['id']}", json={"outcome": outcome})


def delete_roll(client, slot, roll_date=TODAY, **query):
    return client.delete("/rolls", query_string={"slot_id": slot.id, "date": roll_date} | query)


def cancel_lesson(client, slot, lesson_date=TODAY, **overrides):
    payload = {"slot_id": slot.id, "date": str(lesson_date), "reason": "exam"}
    return client.post("/lesson-cancellations", json=payload | overrides)


def restore_lesson(client, cancellation):
    return client.delete(f"/lesson-cancellations/{cancellation['id']}")


def create_substitute_client(school, slot, lesson_date):
    substitute = create_member(school, "teacher", "Paul Mendy")
    create_substitution(slot, substitute, lesson_date)
    return create_client(substitute.user_id)
