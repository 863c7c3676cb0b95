import pytest

from tests.support.factories import create_pupil
from tests.support.pupils import withdraw_pupil


@pytest.mark.parametrize(
    ("thresholds", "expected"),
    [
        ({}, (1, 1, 1)),
        ({"alert_absences": 4}, (1, 0, 1)),
        ({"alert_window_days": 1}, (1, 0, 1)),
        ({"risk_rate_pct": 70}, (1, 1, 0)),
        ({"alert_count_unit": "day"}, (0, 0, 0)),
    ],
)
def test_preview_counts_the_enrolled_pupils_who_meet_the_thresholds(
    admin_client, roll_submitter, school, class_group, pupil, thresholds, expected
):
    withdrawn_pupil = create_pupil(class_group)
    roll_submitter.submit_days([pupil, withdrawn_pupil], ["AAAPP", "PPPPP"])
    withdraw_pupil(admin_client, withdrawn_pupil)
    create_pupil(class_group)

    preview = admin_client.get(
        "/alert-preview", query_string={"school_id": school.id} | thresholds
    ).json

    assert preview["pupil_count"] == 2
    assert (
        preview["alerted_pupil_count"],
        preview["repeated_absence_count"],
        preview["low_rate_count"],
    ) == expected
