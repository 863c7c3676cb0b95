"""Requests and lookups shared by the pupil tests."""

from datetime import date

from nipo.models import Enrollment, Roll
from tests.support.application import TODAY
from tests.support.factories import list_rows


def withdraw_pupil(client, pupil, withdrawal_date=TODAY, reason="dropout"):
    payload = {"date": withdrawal_date.isoformat(), "reason": reason}
    return client.post(f"/pupils/{pupil.id}/withdrawal", json=payload)


def list_first_names(client, **query):
    return [item["first_name"] for item in client.get("/pupils", query_string=query).json["items"]]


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
