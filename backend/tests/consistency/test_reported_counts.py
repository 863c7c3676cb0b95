"""After a random history, every reported rate and count equals a recount from records."""

from collections import Counter
from datetime import date, timedelta

import pytest

from nipo.models import Alert, Enrollment, Pupil
from tests.support.dates import TERM_END, TERM_START, TODAY
from tests.support.factories import list_rows
from tests.support.recount import (
    count_absent_pupils,
    count_records,
    filter_by_dates,
    filter_records,
    recount_absences,
    recount_gender_rates,
    recount_groups,
    recount_rate,
)
from tests.support.responses import list_items

RATE_NAMES = tuple(recount_gender_rates([]))
ABSENCE_NAMES = tuple(recount_absences([]))
DATES_BY_QUERY = {
    "period=week&date=2027-02-22": (date(2027, 2, 22), date(2027, 2, 28)),
    "period=week&date=2026-12-28": (date(2026, 12, 28), date(2027, 1, 3)),
    "period=month&date=2027-01-01": (date(2027, 1, 1), date(2027, 1, 31)),
    f"period=term&date={TERM_START}": (TERM_START, TERM_END),
}


@pytest.fixture(params=DATES_BY_QUERY)
def period_query(request):
    return request.param


@pytest.fixture
def period_records(school_records, period_query):
    return filter_by_dates(school_records, *DATES_BY_QUERY[period_query])


def index_items(items, key_name, value_names):
    """Return the named values of each item by its key, without items that have no records."""
    return {
        item[key_name]: {name: item[name] for name in value_names}
        for item in items
        if item[value_names[0]] is not None
    }


def get_class_id(record):
    return str(record.class_id)


def list_unresolved_alerts():
    return list_rows(Alert, Alert.state != "resolved")


def recount_day(records):
    return {
        "attendance_rate": recount_rate(records),
        "absent_pupil_count": count_absent_pupils(records),
    }


def count_genders(pupil_ids, *conditions):
    pupils = list_rows(Pupil, Pupil.id.in_(pupil_ids), *conditions)
    counts = Counter(pupil.gender for pupil in pupils)
    return {"girls_count": counts["F"], "boys_count": counts["M"]}


def assert_absence_list(report, records):
    assert report["attendance_rate"] == recount_rate(records)
    assert index_items(report["pupils"], "pupil_id", ABSENCE_NAMES) == recount_groups(
        [record for record in records if record.status != "present"],
        lambda record: str(record.pupil_id),
        recount_absences,
    )


def assert_class_absences(absences, records):
    assert absences["absent_count"] == count_records(records, status="absent")
    assert {day["date"] for day in absences["days"]} == {str(record.date) for record in records}
    assert_absence_list(absences, records)
    for day in absences["days"]:
        assert_absence_list(day, filter_records(records, date=date.fromisoformat(day["date"])))


def test_dashboard_equals_a_recount(admin_client, term_records):
    records = filter_records(term_records, date=TODAY)
    expected = recount_day(records) | {
        "taken_roll_count": len({record.slot_id for record in records}),
        "open_alert_count": len(list_unresolved_alerts()),
        "at_risk_count": len(list_rows(Pupil, Pupil.risk != "none")),
        "gender_gap": recount_gender_rates(term_records)["gender_gap"],
    }

    dashboard = admin_client.get("/dashboard").json

    assert {name: dashboard[name] for name in expected} == expected


def test_dashboard_classes_equal_a_recount(admin_client, term_records):
    classes = list_items(admin_client, "/dashboard/classes")

    assert index_items(classes, "class_id", tuple(recount_day([]))) == recount_groups(
        filter_records(term_records, date=TODAY), get_class_id, recount_day
    )


def test_trend_weeks_equal_a_recount(admin_client, term_records):
    weeks = admin_client.get("/analysis/trend").json["weeks"]

    assert index_items(weeks, "start_date", RATE_NAMES) == recount_groups(
        term_records,
        lambda record: str(record.date - timedelta(days=record.date.weekday())),
        recount_gender_rates,
    )


def test_trend_weekdays_equal_a_recount(admin_client, term_records):
    weekdays = admin_client.get("/analysis/trend").json["weekdays"]

    assert index_items(weekdays, "weekday", RATE_NAMES) == recount_groups(
        term_records, lambda record: record.date.isoweekday(), recount_gender_rates
    )


def test_at_risk_outcome_equals_a_recount(admin_client):
    outcomes = admin_client.get("/analysis/outcomes").json

    assert outcomes["at_risk"] == count_genders([row.pupil_id for row in list_unresolved_alerts()])


def test_chronic_absence_outcome_equals_a_recount(admin_client, term_records):
    rates = recount_groups(term_records, lambda record: record.pupil_id, recount_rate)
    chronic_pupil_ids = [pupil_id for pupil_id, rate in rates.items() if rate <= 90]

    outcomes = admin_client.get("/analysis/outcomes").json

    assert outcomes["chronically_absent"] == count_genders(chronic_pupil_ids, ~Pupil.withdrawn)


def test_dropout_outcome_equals_a_recount(admin_client):
    dropouts = list_rows(
        Enrollment, Enrollment.exit_reason == "dropout", Enrollment.end_date >= TERM_START
    )

    outcomes = admin_client.get("/analysis/outcomes").json

    assert outcomes["dropouts"] == count_genders([row.pupil_id for row in dropouts])


def test_gender_analysis_equals_a_recount(admin_client, period_query, period_records):
    analysis = admin_client.get(f"/analysis/gender?{period_query}").json

    assert analysis["overall_rates"] == recount_gender_rates(period_records)
    assert index_items(analysis["classes"], "class_id", RATE_NAMES) == recount_groups(
        period_records, get_class_id, recount_gender_rates
    )


def test_school_comparison_equals_a_recount(admin_client, period_query, period_records):
    roll_count = len({(record.slot_id, record.date) for record in period_records})
    expected = recount_gender_rates(period_records) | {"taken_roll_count": roll_count}

    [summary] = list_items(admin_client, f"/analysis/schools?{period_query}")

    assert {name: summary[name] for name in expected} == expected


def test_class_absences_equal_a_recount(admin_client, random_school, period_query, period_records):
    for class_group in random_school.classes:
        absences = admin_client.get(f"/classes/{class_group.id}/absences?{period_query}").json

        assert_class_absences(absences, filter_records(period_records, class_id=class_group.id))
