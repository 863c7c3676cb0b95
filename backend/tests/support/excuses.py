"""Requests and data for the tests of excuses and pupil history."""

from datetime import timedelta

from sqlalchemy import update

from nipo.models import Enrollment, Pupil
from tests.support.application import TODAY, open_system_session
from tests.support.factories import create_client, create_member, create_parent_link

LAST_WEEK = TODAY - timedelta(weeks=1)
TWO_WEEKS_AGO = TODAY - timedelta(weeks=2)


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
    return client.get(f"/pupils/{pupil.id}/absences").json["items"]


def create_parent_client(school, pupil, **overrides):
    parent = create_member(school, "parent", "Ousmane Diallo", **overrides)
    create_parent_link(parent, pupil)
    return create_client(parent.user_id)


def move_pupil_today(pupil, class_group):
    with open_system_session() as session:
        session.execute(update(Enrollment).filter_by(pupil_id=pupil.id).values(end_date=TODAY))
        session.execute(update(Pupil).filter_by(id=pupil.id).values(class_id=class_group.id))
        session.add(
            Enrollment(
                school_id=pupil.school_id,
                pupil_id=pupil.id,
                class_id=class_group.id,
                start_date=TODAY,
            )
        )
