"""A count on one route equals the length of the list that another route gives for it."""

from datetime import timedelta

import pytest

from tests.consistency.random_school import create_random_school
from tests.support.pupils import reenroll_pupil, withdraw_pupil
from tests.support.responses import list_items, list_values, read_json
from tests.support.snapshots import create_snapshot


def count_items(client, path, **query):
    """Follow the cursor through small pages."""
    item_count, cursor = 0, ""
    while cursor is not None:
        page = client.get(path, query_string=query | {"cursor": cursor, "limit": 7}).json
        item_count += len(page["items"])
        cursor = page["next_cursor"]
    return item_count


def create_school_with_reenrollment(elapsed_days):
    """A pupil drops out today, and is reenrolled after elapsed_days."""
    random_school = create_random_school(seed=elapsed_days)
    client, clock, pupil = random_school.client, random_school.clock, random_school.choose_pupil()
    [class_group] = (item for item in random_school.classes if item.id == pupil.class_id)
    read_json(withdraw_pupil(client, pupil))
    clock.now += timedelta(days=elapsed_days)
    read_json(reenroll_pupil(client, pupil, class_group, clock.now.date()))
    return random_school


@pytest.fixture(scope="module", params=[1, 45], ids=["in_term", "in_holiday"])
def reenrollment_snapshot(request, migrated_app):
    return create_snapshot(migrated_app, lambda: create_school_with_reenrollment(request.param))


@pytest.fixture
def admin_client(app, clock, reenrollment_snapshot):
    random_school = reenrollment_snapshot.restore()
    clock.now = random_school.clock.now
    return random_school.client


@pytest.fixture
def school_summary(admin_client):
    [summary] = list_items(admin_client, "/analysis/schools")
    return summary


@pytest.mark.parametrize("name", ["at_risk", "chronically_absent", "dropouts"])
def test_outcome_count_matches_the_filtered_pupil_list(admin_client, name):
    counts = admin_client.get("/analysis/outcomes").json[name]

    assert sum(counts.values()) == count_items(admin_client, "/pupils", filter=name) > 0


@pytest.mark.parametrize("name", ["at_risk_count", "pupil_count"])
def test_school_count_is_the_sum_of_its_classes(admin_client, school_summary, name):
    assert school_summary[name] == sum(list_values(admin_client, "/classes/summaries", name)) > 0


def test_school_pupil_count_matches_the_pupil_list(admin_client, school_summary):
    assert school_summary["pupil_count"] == count_items(admin_client, "/pupils") > 0


def test_school_at_risk_count_matches_the_pupil_list(admin_client, school_summary):
    assert (
        school_summary["at_risk_count"]
        == count_items(admin_client, "/pupils", filter="at_risk")
        > 0
    )


def test_school_roll_counts_match_the_missing_roll_list(admin_client, school_summary):
    missing_count = school_summary["expected_roll_count"] - school_summary["taken_roll_count"]

    assert missing_count == count_items(admin_client, "/analysis/missing-rolls") > 0


def test_dashboard_at_risk_count_matches_the_pupil_list(admin_client):
    dashboard = admin_client.get("/dashboard").json

    assert dashboard["at_risk_count"] == count_items(admin_client, "/pupils", filter="at_risk") > 0


def test_dashboard_alert_count_matches_the_alert_list(admin_client):
    dashboard = admin_client.get("/dashboard").json

    assert dashboard["open_alert_count"] == count_items(admin_client, "/alerts") > 0
