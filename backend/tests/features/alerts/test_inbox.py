from datetime import timedelta

import pytest

from tests.support.alerts import list_alerts
from tests.support.dates import NOW
from tests.support.excuses import post_excuse
from tests.support.factories import create_alert, create_pupil


@pytest.mark.parametrize("role", ["admin", "parent"])
def test_alert_has_the_pupils_current_counts(role_client, admin_client, roll_submitter, pupil):
    roll_submitter.submit_days([pupil], ["AAA", "AAP", "AA"])
    post_excuse(admin_client, pupil)

    [alert] = list_alerts(role_client)

    assert alert["absence_count"] == 3
    assert alert["current_attendance"] == {
        "count_unit": "lesson",
        "window_days": 14,
        "unexcused_count": 5,
        "unexcused_lesson_count": 5,
        "excused_lesson_count": 2,
        "term_rate": 12.5,
    }


def test_grouped_page_holds_both_alerts_of_a_pupil(admin_client, class_group, pupil):
    oldest = create_alert(pupil, created_at=NOW - timedelta(days=2))
    other = create_alert(create_pupil(class_group), created_at=NOW - timedelta(days=1))
    newest = create_alert(pupil, kind="low_rate")
    query = {"group_by_pupil": True, "limit": 1}

    first_page = admin_client.get("/alerts", query_string=query).json
    second_page = admin_client.get(
        "/alerts", query_string=query | {"cursor": first_page["next_cursor"]}
    ).json

    assert [item["id"] for item in first_page["items"]] == [str(newest.id), str(oldest.id)]
    assert [item["id"] for item in second_page["items"]] == [str(other.id)]
    assert first_page["total_count"] == 3
