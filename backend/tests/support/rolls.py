"""Submits and reads rolls through the API."""

from datetime import timedelta
from uuid import uuid4

from nipo.models import Excuse, Substitution
from tests.support.application import NOW, TODAY
from tests.support.factories import create_client, create_member, insert_row

LAST_WEEK = TODAY - timedelta(days=7)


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
    rolls = client.get(f"/rolls?slot_id={slot.id}&date={roll_date}").json["items"]
    statuses = {item["pupil_id"]: item["status"] for roll in rolls for item in roll["records"]}
    return [statuses.get(str(pupil.id)) for pupil in pupils]


def create_substitute_client(school, slot, lesson_date):
    substitute = create_member(school, "teacher", "Paul Mendy")
    insert_row(
        Substitution(
            school_id=school.id, slot_id=slot.id, date=lesson_date, teacher_member_id=substitute.id
        )
    )
    return create_client(substitute.user_id)


def create_week_excuse(pupil, state):
    """Insert an excuse for every lesson from LAST_WEEK to TODAY."""
    insert_row(
        Excuse(
            school_id=pupil.school_id,
            pupil_id=pupil.id,
            start_date=LAST_WEEK,
            end_date=TODAY,
            note="Malaria",
            state=state,
            created_at=NOW,
        )
    )
