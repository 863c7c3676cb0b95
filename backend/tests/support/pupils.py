"""Requests and lookups shared by the pupil tests."""

from datetime import date

from nipo.models import Enrollment, Pupil, Roll
from tests.support.dates import TODAY
from tests.support.factories import list_rows
from tests.support.responses import list_values


def post_pupil(client, class_group, **overrides):
    payload = {
        "class_id": class_group.id,
        "first_name": "Awa",
        "last_name": "Ba",
        "gender": "F",
        "birth_date": "2014-04-03",
    }
    return client.post("/pupils", json=payload | overrides)


def patch_pupil(client, pupil, **changes):
    return client.patch(f"/pupils/{pupil.id}", json=changes)


def move_pupil(client, pupil, class_group, move_date=None):
    start_date = move_date and str(move_date)
    return patch_pupil(client, pupil, class_id=class_group.id, enrollment_start_date=start_date)


def reenroll_pupil(client, pupil, class_group, start_date):
    payload = {"class_id": class_group.id, "date": str(start_date)}
    return client.post(f"/pupils/{pupil.id}/reenrollment", json=payload)


def withdraw_pupil(client, pupil, withdrawal_date=TODAY, reason="dropout", **overrides):
    payload = {"date": withdrawal_date.isoformat(), "reason": reason}
    return client.post(f"/pupils/{pupil.id}/withdrawal", json=payload | overrides)


def list_first_names(client, **query):
    return list_values(client, "/pupils", "first_name", **query)


def list_enrollments(pupil):
    """Return (class_id, start_date, end_date) tuples, oldest first."""
    rows = list_rows(Enrollment, Enrollment.pupil_id == pupil.id)
    rows.sort(key=lambda row: row.start_date or date.min)
    return [(row.class_id, row.start_date, row.end_date) for row in rows]


def get_roll_counts():
    """Return the record and absence counts of the only roll, by gender."""
    [roll] = list_rows(Roll)
    return {
        "F": (roll.girls_record_count, roll.girls_absent_count),
        "M": (roll.boys_record_count, roll.boys_absent_count),
    }


def promote_class(client, class_group, moves=(), withdrawals=()):
    payload = {
        "moves": [{"pupil_id": pupil.id, "class_id": target.id} for pupil, target in moves],
        "withdrawals": [{"pupil_id": pupil.id, "reason": reason} for pupil, reason in withdrawals],
    }
    return client.post(f"/classes/{class_group.id}/promotion", json=payload)


def reload_pupil(pupil):
    [row] = list_rows(Pupil, Pupil.id == pupil.id)
    return row


def post_class(client, school, **overrides):
    payload = {"school_id": school.id, "name": "6e B", "level": "6e", "year": 2026}
    return client.post("/classes", json=payload | overrides)
