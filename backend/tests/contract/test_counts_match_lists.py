"""A count on one route equals the length of the list that another route gives for it."""

from datetime import timedelta

import pytest

from tests.support.dates import TODAY
from tests.support.pupils import withdraw_pupil
from tests.support.random_school import RandomSchool
from tests.support.responses import list_items


def count_items(client, path, **query):
    """Follow the cursor through small pages."""
    item_count, cursor = 0, ""
    while cursor is not None:
        page = client.get(path, query_string=query | {"cursor": cursor, "limit": 7}).json
        item_count += len(page["items"])
        cursor = page["next_cursor"]
    return item_count


@pytest.mark.parametrize("elapsed_days", [1, 45], ids=["in_term", "in_holiday"])
def test_counts_match_lists_after_a_dropout_returns(app, clock, elapsed_days):
    random_school = RandomSchool(elapsed_days, clock)
    random_school.send_requests()
    client, pupil = random_school.client, random_school.choose_pupil()
    withdraw_pupil(client, pupil, TODAY)
    clock.now += timedelta(days=elapsed_days)
    payload = {"class_id": pupil.class_id, "date": str(clock.now.date())}
    client.post(f"/pupils/{pupil.id}/reenrollment", json=payload)

    dashboard = client.get("/dashboard").json
    outcomes = client.get("/analysis/outcomes").json
    [summary] = list_items(client, "/analysis/schools")
    classes = list_items(client, "/classes/summaries")

    for name in ("at_risk", "chronically_absent", "dropouts"):
        assert sum(outcomes[name].values()) == count_items(client, "/pupils", filter=name) > 0
    for name in ("at_risk_count", "pupil_count"):
        assert summary[name] == sum(class_summary[name] for class_summary in classes)
    assert (
        dashboard["at_risk_count"] == summary["at_risk_count"] == sum(outcomes["at_risk"].values())
    )
    assert dashboard["open_alert_count"] == count_items(client, "/alerts")
    assert summary["pupil_count"] == count_items(client, "/pupils")
    assert summary["expected_roll_count"] - summary["taken_roll_count"] == count_items(
        client, "/analysis/missing-rolls"
    )
