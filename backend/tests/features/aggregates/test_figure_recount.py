"""After a random history, every reported or stored figure equals a recount from records."""

from collections import Counter
from datetime import date, timedelta
from itertools import takewhile

import pytest

from nipo.models import Alert, AttendanceDay, ClassDay, Enrollment, Pupil, Roll
from tests.support.dates import TERM_END, TERM_START, TODAY
from tests.support.factories import list_rows
from tests.support.random_school import RandomSchool
from tests.support.recount import (
    count_absent_pupils,
    count_records,
    filter_by_dates,
    filter_records,
    list_records,
    recount_absences,
    recount_gender_rates,
    recount_groups,
    recount_rate,
)
from tests.support.responses import list_items

PERIODS = [
    ("week", date(2027, 2, 22), date(2027, 2, 28)),
    ("week", date(2026, 12, 28), date(2027, 1, 3)),
    ("month", date(2027, 1, 1), date(2027, 1, 31)),
    ("term", TERM_START, TERM_END),
]
RATE_NAMES = tuple(recount_gender_rates([]))
ABSENCE_NAMES = tuple(recount_absences([]))


@pytest.mark.parametrize("seed", range(3))
def test_every_figure_equals_a_recount_from_records(app, clock, seed):
    history = RandomSchool(seed, clock)
    history.send_requests()
    client, records = history.client, list_records(history.school)
    term_records = filter_by_dates(records, TERM_START, TERM_END)

    assert_stored_roll_counts(records)
    assert_stored_class_day_counts(records)
    assert_stored_pupil_day_counts(records)
    assert_stored_pupil_figures(records, TERM_START, TERM_END, window_days=14)
    assert_dashboard(client, term_records)
    assert_trend(client, term_records)
    assert_outcomes(client, term_records)
    for period, start_date, end_date in PERIODS:
        query = f"period={period}&date={start_date}"
        period_records = filter_by_dates(records, start_date, end_date)
        assert_gender_rates(client, query, period_records)
        for class_group in history.classes:
            absences = client.get(f"/classes/{class_group.id}/absences?{query}").json
            assert_class_absences(absences, filter_records(period_records, class_id=class_group.id))


def test_pupil_figures_equal_a_recount_after_each_change_of_term_and_window(app, clock):
    history = RandomSchool(0, clock)
    history.send_requests()
    records = list_records(history.school)
    dates = sorted({record.date for record in records})

    for _ in range(20):
        term_start, term_end = sorted(history.random.choices(dates, k=2))
        window_days = history.random.randint(1, 60)
        changes = {
            "term_start": str(term_start),
            "term_end": str(term_end),
            "alert_window_days": window_days,
        }
        history.client.patch(f"/schools/{history.school.id}", json=changes)

        assert_stored_pupil_figures(records, term_start, term_end, window_days)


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


def assert_stored_gender_counts(row, records):
    girls, boys = filter_records(records, gender="F"), filter_records(records, gender="M")
    assert (row.girls_record_count, row.boys_record_count) == (len(girls), len(boys))
    assert row.girls_absent_count == count_records(girls, status="absent")
    assert row.boys_absent_count == count_records(boys, status="absent")


def assert_stored_roll_counts(school_records):
    for roll in list_rows(Roll):
        records = filter_records(school_records, slot_id=roll.slot_id, date=roll.date)
        assert_stored_gender_counts(roll, records)


def assert_stored_class_day_counts(school_records):
    for day in list_rows(ClassDay):
        records = filter_records(school_records, class_id=day.class_id, date=day.date)
        assert_stored_gender_counts(day, records)
        assert day.roll_count == len({record.slot_id for record in records})
        assert day.absent_pupil_count == count_absent_pupils(records)


def assert_stored_pupil_day_counts(records):
    stored_counts = {
        (day.pupil_id, day.date): {
            "record_count": day.record_count,
            "absent_count": day.absent_count,
            "excused_count": day.absent_count - day.unexcused_count,
            "late_count": day.late_count,
        }
        for day in list_rows(AttendanceDay)
    }
    assert stored_counts == recount_groups(
        records,
        lambda record: (record.pupil_id, record.date),
        lambda group: {"record_count": len(group)} | recount_absences(group),
    )


def is_absent_day(records):
    return 2 * count_records(records, status="absent", excused=False) >= len(records)


def assert_stored_pupil_figures(school_records, term_start, term_end, window_days):
    for pupil in list_rows(Pupil):
        records = filter_records(school_records, pupil_id=pupil.id)
        term = filter_by_dates(records, term_start, term_end)
        window = filter_by_dates(records, TODAY - timedelta(days=window_days - 1), TODAY)
        absent_days = recount_groups(records, lambda record: record.date, is_absent_day)
        latest_absent_days = list(takewhile(absent_days.get, sorted(absent_days, reverse=True)))

        assert (pupil.attendance_rate and float(pupil.attendance_rate)) == recount_rate(term)
        assert (pupil.term_record_count, pupil.window_record_count) == (len(term), len(window))
        assert pupil.term_absent_count == count_records(term, status="absent")
        assert pupil.window_absent_count == count_records(window, status="absent")
        assert pupil.window_unexcused_count == count_records(window, status="absent", excused=False)
        assert pupil.term_day_count == len({record.date for record in term})
        assert pupil.window_absent_day_count == len(
            {record.date for record in window if absent_days[record.date]}
        )
        assert pupil.consecutive_absent_day_count == len(latest_absent_days)


def recount_day(records):
    return {
        "attendance_rate": recount_rate(records),
        "absent_pupil_count": count_absent_pupils(records),
    }


def assert_dashboard(client, term_records):
    records, alerts = filter_records(term_records, date=TODAY), list_unresolved_alerts()
    expected = recount_day(records) | {
        "taken_roll_count": len({record.slot_id for record in records}),
        "open_alert_count": len(alerts),
        "at_risk_count": len(list_rows(Pupil, Pupil.risk != "none")),
        "gender_gap": recount_gender_rates(term_records)["gender_gap"],
    }
    dashboard = client.get("/dashboard").json
    classes = list_items(client, "/dashboard/classes")

    assert {name: dashboard[name] for name in expected} == expected
    assert index_items(classes, "class_id", tuple(recount_day([]))) == recount_groups(
        records, get_class_id, recount_day
    )


def assert_trend(client, records):
    trend = client.get("/analysis/trend").json

    assert index_items(trend["weeks"], "start_date", RATE_NAMES) == recount_groups(
        records,
        lambda record: str(record.date - timedelta(days=record.date.weekday())),
        recount_gender_rates,
    )
    assert index_items(trend["weekdays"], "weekday", RATE_NAMES) == recount_groups(
        records, lambda record: record.date.isoweekday(), recount_gender_rates
    )


def count_genders(pupil_ids, *conditions):
    pupils = list_rows(Pupil, Pupil.id.in_(pupil_ids), *conditions)
    counts = Counter(pupil.gender for pupil in pupils)
    return {"girls_count": counts["F"], "boys_count": counts["M"]}


def assert_outcomes(client, records):
    rates = recount_groups(records, lambda record: record.pupil_id, recount_rate)
    chronic_pupil_ids = [pupil_id for pupil_id, rate in rates.items() if rate <= 90]
    dropouts = list_rows(
        Enrollment, Enrollment.exit_reason == "dropout", Enrollment.end_date >= TERM_START
    )
    outcomes = client.get("/analysis/outcomes").json

    assert outcomes["at_risk"] == count_genders([row.pupil_id for row in list_unresolved_alerts()])
    assert outcomes["chronically_absent"] == count_genders(chronic_pupil_ids, ~Pupil.withdrawn)
    assert outcomes["dropouts"] == count_genders([row.pupil_id for row in dropouts])


def assert_gender_rates(client, query, records):
    analysis = client.get(f"/analysis/gender?{query}").json
    [summary] = list_items(client, f"/analysis/schools?{query}")

    assert analysis["overall_rates"] == recount_gender_rates(records)
    assert {name: summary[name] for name in RATE_NAMES} == recount_gender_rates(records)
    assert summary["taken_roll_count"] == len({(record.slot_id, record.date) for record in records})
    assert index_items(analysis["classes"], "class_id", RATE_NAMES) == recount_groups(
        records, get_class_id, recount_gender_rates
    )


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
