"""An admin's request commits after a roll's request is authenticated and before it writes."""

from functools import partial

from tests.support.dates import LAST_WEEK, TODAY
from tests.support.delayed_body import DelayedBody
from tests.support.factories import create_roll
from tests.support.responses import list_items
from tests.support.rolls import build_roll_payload
from tests.support.schools import patch_school


def submit_roll_during_school_update(teacher_client, payload, admin_client, school, changes):
    body = DelayedBody(payload, partial(patch_school, admin_client, school, **changes))
    teacher_client.put("/rolls", input_stream=body, content_type="application/json")


def test_roll_counts_the_rate_over_the_new_term_dates(
    teacher_client, admin_client, school, slot, pupil
):
    create_roll(slot, LAST_WEEK, absent=[pupil])
    payload = build_roll_payload(slot, [pupil])

    submit_roll_during_school_update(
        teacher_client, payload, admin_client, school, {"term_start": str(TODAY)}
    )

    assert admin_client.get(f"/pupils/{pupil.id}").json["attendance_rate"] == 100


def test_roll_opens_an_alert_at_the_new_threshold(
    teacher_client, admin_client, school, slot, pupil
):
    payload = build_roll_payload(slot, [pupil], absent=[pupil])

    submit_roll_during_school_update(
        teacher_client, payload, admin_client, school, {"alert_absences": 1}
    )

    assert len(list_items(admin_client, "/alerts")) == 1
