from datetime import UTC, date, datetime

import pytest

from nipo.features.aggregates.pupil_counts.rules import PupilCounts
from nipo.features.alerts.reasons.rules import calculate_rate_drop
from tests.support.alerts import patch_alert
from tests.support.cases import PRIORITY_PATH, list_ranked_names
from tests.support.dates import NOW, TODAY, subtract_days
from tests.support.excuses import post_excuse
from tests.support.factories import (
    create_alert,
    create_class,
    create_member,
    create_parent_link,
    create_pupil,
    create_pupils,
)
from tests.support.responses import FORBIDDEN, get_error, list_items


def list_priorities(client, **filters):
    return list_items(client, PRIORITY_PATH, **filters)


def list_reason_codes(client):
    [item] = list_priorities(client)
    return [reason["code"] for reason in item["reasons"]]


def create_absent_pupil(class_group, name="Awa", *, day_count=0, absent_count=50, **overrides):
    counts = {
        "missed_day_count": day_count,
        "consecutive_absent_day_count": day_count,
        "window_record_count": 100,
        "window_absent_count": absent_count,
    }
    return create_pupil(class_group, name, **counts | overrides)


def test_missed_days_rank_before_lowest_rates_across_pages(admin_client, class_group):
    create_absent_pupil(class_group, "80%", absent_count=20, day_count=2)
    create_absent_pupil(class_group, "10%", absent_count=90)
    create_absent_pupil(class_group, "3 days", day_count=3, absent_count=60)
    create_absent_pupil(class_group, "5 days", day_count=5, absent_count=5)
    create_absent_pupil(class_group, "90%", absent_count=10, day_count=2)

    first_page = admin_client.get(f"{PRIORITY_PATH}?limit=1").json

    assert (first_page["items"][0]["pupil"]["first_name"], first_page["total_count"]) == (
        "5 days",
        4,
    )
    assert list_ranked_names(admin_client, cursor=first_page["next_cursor"]) == [
        "3 days",
        "80%",
        "10%",
    ]


def test_total_count_includes_the_pupils_before_the_cursor(admin_client, class_group):
    create_absent_pupil(class_group, "10%", absent_count=90)
    create_absent_pupil(class_group, "80%", absent_count=20)
    cursor = admin_client.get(f"{PRIORITY_PATH}?limit=1").json["next_cursor"]

    page = admin_client.get(PRIORITY_PATH, query_string={"cursor": cursor}).json

    assert (len(page["items"]), page["total_count"]) == (1, 2)


def test_empty_last_page_has_the_total_count(admin_client, class_group):
    create_absent_pupil(class_group, "10%", absent_count=90)
    last_pupil = create_absent_pupil(class_group, "80%", absent_count=20)
    cursor = admin_client.get(f"{PRIORITY_PATH}?limit=1").json["next_cursor"]
    admin_client.delete(f"/pupils/{last_pupil.id}")

    page = admin_client.get(PRIORITY_PATH, query_string={"cursor": cursor}).json

    assert (page["items"], page["total_count"]) == ([], 1)


@pytest.mark.parametrize(("absent_count", "expected_rates"), [(301, []), (302, [84.9])])
def test_threshold_applies_to_the_rounded_rate(
    admin_client, class_group, absent_count, expected_rates
):
    create_absent_pupil(class_group, absent_count=absent_count, window_record_count=2000)

    assert [item["reasons"][0]["rate"] for item in list_priorities(admin_client)] == expected_rates


def test_consecutive_days_skip_days_without_a_roll(admin_client, roll_submitter, pupil):
    for day_count in (21, 20, 15):
        roll_submitter.submit_day([pupil], "A", subtract_days(day_count))

    [item] = list_priorities(admin_client)

    assert item["reasons"] == [{"code": "consecutive_absence", "day_count": 3}]


def test_excused_day_is_a_reason_and_does_not_end_the_run(admin_client, roll_submitter, pupil):
    for day_count in (3, 2, 1, 0):
        roll_submitter.submit_day([pupil], "A", subtract_days(day_count))

    post_excuse(admin_client, pupil, subtract_days(1))

    assert list_reason_codes(admin_client) == [
        "consecutive_absence",
        "low_window_rate",
        "excused_days",
    ]


def test_reasons_include_the_drop_from_the_earlier_rate(admin_client, roll_submitter, pupil):
    roll_submitter.submit_day([pupil], "A" + "P" * 9, subtract_days(14))
    roll_submitter.submit_day([pupil], "APP")

    assert list_priorities(admin_client)[0]["reasons"] == [
        {"code": "low_window_rate", "rate": 66.7, "window_days": 14},
        {"code": "rate_drop", "points": 23.3},
    ]


@pytest.mark.parametrize(
    ("birth_date", "expected"),
    [(date(2012, 4, 3), [{"code": "over_age", "year_count": 2}]), (date(2012, 4, 4), [])],
)
def test_reasons_include_two_years_over_the_class_median(
    admin_client, class_group, birth_date, expected
):
    for classmate_birth_date in (date(2014, 4, 1), date(2014, 4, 5), date(2015, 1, 1)):
        create_pupil(class_group, birth_date=classmate_birth_date)
    create_absent_pupil(class_group, birth_date=birth_date)

    assert list_priorities(admin_client)[0]["reasons"][1:] == expected


@pytest.mark.usefixtures("slot")
@pytest.mark.parametrize("role", ["teacher", "official"])
def test_other_staff_get_no_age_reason_and_no_follow_up(role_client, class_group):
    create_pupils(class_group, 2)
    create_absent_pupil(class_group, birth_date=date(2010, 1, 1))

    assert list_reason_codes(role_client) == ["low_window_rate"]
    assert list_priorities(role_client)[0]["follow_up"] is None


def test_withdrawn_pupil_is_not_ranked(admin_client, class_group):
    create_absent_pupil(class_group, withdrawn=True)

    assert list_ranked_names(admin_client) == []


def test_list_filters_by_gender(admin_client, class_group):
    create_absent_pupil(class_group, "Awa")
    create_absent_pupil(class_group, "Moussa", gender="M")

    assert list_ranked_names(admin_client, gender="F") == ["Awa"]


@pytest.mark.parametrize(("follow_up", "expected"), [("none", ["No note"]), ("due", ["Due"])])
def test_follow_up_filter_selects_by_notes(
    admin_client, roll_submitter, class_group, follow_up, expected
):
    for name, planned_date in (("No note", None), ("Due", "2027-02-25"), ("Later", "2027-02-26")):
        pupil = create_pupil(class_group, name)
        roll_submitter.submit_day([pupil], "A")
        patch_alert(admin_client, create_alert(pupil).id, next_follow_up_date=planned_date)

    assert list_ranked_names(admin_client, follow_up=follow_up) == expected


def test_follow_up_continues_on_the_alert_that_has_a_planned_date(
    admin_client, roll_submitter, pupil, alert
):
    roll_submitter.submit_day([pupil], "A")
    create_alert(pupil, kind="low_rate")
    patch_alert(admin_client, alert.id, next_follow_up_date=str(TODAY))

    assert list_priorities(admin_client)[0]["follow_up"] == {
        "alert_id": str(alert.id),
        "last_note_at": "2027-02-25T10:04:00Z",
        "next_follow_up": {"date": str(TODAY), "is_due": True},
    }


def test_note_of_an_earlier_term_is_not_a_follow_up(
    admin_client, roll_submitter, pupil, alert, clock
):
    clock.now = datetime(2026, 12, 18, tzinfo=UTC)
    patch_alert(admin_client, alert.id, action="call")
    clock.now = NOW
    roll_submitter.submit_day([pupil], "A")

    [item] = list_priorities(admin_client, follow_up="none")

    assert item["follow_up"]["last_note_at"] is None


def test_follow_up_moves_from_a_resolved_alert_to_a_new_one(
    admin_client, roll_submitter, pupil, alert
):
    patch_alert(admin_client, alert.id, action="call", state="resolved")
    roll_submitter.submit_day([pupil], "A")
    new_alert = create_alert(pupil)

    assert list_priorities(admin_client)[0]["follow_up"]["alert_id"] == str(new_alert.id)


def test_pupil_stays_ranked_after_the_alert_is_resolved(admin_client, roll_submitter, pupil, alert):
    roll_submitter.submit_day([pupil], "AAA")

    patch_alert(admin_client, alert.id, state="resolved")

    assert [item["follow_up"]["alert_id"] for item in list_priorities(admin_client)] == [
        str(alert.id)
    ]


@pytest.mark.usefixtures("slot")
def test_teacher_ranks_own_classes_but_not_own_child(teacher_client, teacher, school, class_group):
    create_absent_pupil(class_group, "Taught")
    child = create_absent_pupil(create_class(school, "3e C"), "Child")
    create_parent_link(create_member(school, "parent", user_id=teacher.user_id), child)

    assert list_ranked_names(teacher_client) == ["Taught"]


def test_parent_gets_403(parent_client):
    assert get_error(parent_client.get(PRIORITY_PATH)) == FORBIDDEN


def test_official_cannot_filter_by_follow_up(official_client):
    assert get_error(official_client.get(f"{PRIORITY_PATH}?follow_up=due")) == FORBIDDEN


@pytest.mark.parametrize(
    ("earlier_record_count", "window_absent_count", "expected"),
    [(10, 10, 10), (10, 9, None), (9, 50, None), (0, 50, None)],
)
def test_rate_drop_needs_ten_earlier_records_and_ten_points(
    earlier_record_count, window_absent_count, expected
):
    counts = PupilCounts(
        term_record_count=earlier_record_count + 100,
        term_absent_count=window_absent_count,
        window_record_count=100,
        window_absent_count=window_absent_count,
    )

    assert calculate_rate_drop(counts) == expected
