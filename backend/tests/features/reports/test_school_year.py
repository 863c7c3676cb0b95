"""The reports of past periods do not change as the school year advances."""

from datetime import UTC, date, datetime, time, timedelta
from functools import partial
from random import Random
from uuid import uuid4

from nipo.rules.periods import DateRange
from tests.support.dates import TERM_END, TERM_START, TODAY
from tests.support.factories import create_class, create_pupils, create_slot
from tests.support.pupils import move_pupil, post_pupil, withdraw_pupil
from tests.support.responses import list_values, read_json
from tests.support.timetable import patch_slot, post_slot

TERMS = [
    DateRange(TERM_START, TERM_END),
    DateRange(date(2027, 4, 12), date(2027, 5, 15)),
    DateRange(date(2027, 5, 24), date(2027, 6, 26)),
    DateRange(date(2027, 9, 6), date(2027, 9, 25)),
]
HOLIDAY = DateRange(date(2027, 5, 3), date(2027, 5, 8))
MISSING_ROLL_PROBABILITY = 0.2


def take_rolls(client, day, random):
    """Take most of the day's rolls, with random absences."""
    for slot in read_json(client.get("/slots"))["items"]:
        if slot["weekday"] != day.isoweekday() or random.random() < MISSING_ROLL_PROBABILITY:
            continue
        records = [
            {
                "pupil_id": pupil_id,
                "status": random.choice(["present", "present", "late", "absent"]),
            }
            for pupil_id in list_values(client, "/pupils", "id", class_id=slot["class_id"])
        ]
        payload = {"client_id": uuid4(), "slot_id": slot["id"], "date": str(day)}
        read_json(client.put("/rolls", json=payload | {"records": records}))


def read_reports(client, period, day):
    """Return the reports of the week or term that holds day."""
    query = {"period": period, "date": day}
    gender = read_json(client.get("/analysis/gender", query_string=query))
    [summary] = read_json(client.get("/analysis/schools", query_string=query))["items"]
    dates = {"start_date": gender["start_date"], "end_date": gender["end_date"]}
    reports = {
        "classes": [row for row in gender["classes"] if row["attendance_rate"] is not None],
        "overall_rates": gender["overall_rates"],
        "roll_counts": (summary["taken_roll_count"], summary["expected_roll_count"]),
        "missing_rolls": read_json(client.get("/analysis/missing-rolls", query_string=dates)),
    }
    if period == "term":
        outcomes = read_json(client.get("/analysis/outcomes", query_string=query))
        trend = read_json(client.get("/analysis/trend", query_string=query))
        reports |= {name: outcomes[name] for name in ("chronically_absent", "dropouts")}
        reports |= {name: trend[name] for name in ("weeks", "weekdays")}
    return reports


def start_new_year(client, school, teacher, class_group):
    next_class = create_class(school, "5e A", year=2027)
    withdrawn_pupil_id, *pupil_ids = list_values(client, "/pupils", "id", class_id=class_group.id)
    promotion = {
        "moves": [{"pupil_id": pupil_id, "class_id": next_class.id} for pupil_id in pupil_ids],
        "withdrawals": [{"pupil_id": withdrawn_pupil_id, "reason": "transfer"}],
    }
    read_json(client.post(f"/classes/{class_group.id}/promotion", json=promotion))
    read_json(post_pupil(client, next_class))
    return post_slot(client, next_class, teacher)


def test_no_past_report_changes_through_three_terms_and_a_new_year(
    admin_client, clock, school, teacher, class_group, slot
):
    other_class = create_class(school, "6e B")
    create_slot(other_class, teacher, weekday=2)
    moved_pupil, withdrawn_pupil, _ = create_pupils(class_group, 3)
    for group in (class_group, other_class):
        create_pupils(group, 2, gender="M")

    def post_period(path, period):
        dates = {"start_date": str(period.start_date), "end_date": str(period.end_date)}
        return admin_client.post(path, json={"school_id": school.id, "name": "Period"} | dates)

    events_by_date = {
        date(2027, 4, 5): partial(post_period, "/terms", TERMS[1]),
        date(2027, 4, 21): partial(move_pupil, admin_client, moved_pupil, other_class),
        date(2027, 4, 28): partial(post_period, "/closures", HOLIDAY),
        date(2027, 5, 17): partial(post_period, "/terms", TERMS[2]),
        date(2027, 6, 1): partial(withdraw_pupil, admin_client, withdrawn_pupil, date(2027, 6, 1)),
        date(2027, 6, 11): partial(patch_slot, admin_client, slot, weekday=1),
        date(2027, 8, 30): partial(post_period, "/terms", TERMS[3]),
        date(2027, 9, 1): partial(start_new_year, admin_client, school, teacher, class_group),
    }
    random = Random(1)
    recorded_reports = {}
    for day_offset in range((TERMS[-1].end_date - TODAY).days + 1):
        day = TODAY + timedelta(days=day_offset)
        clock.now = datetime.combine(day, time(18), UTC)
        if day in events_by_date:
            read_json(events_by_date[day]())
        term = next((term for term in TERMS if day in term), None)
        if term and day not in HOLIDAY:
            take_rolls(admin_client, day, random)
        if term and day.isoweekday() == 6:
            recorded_reports["week", day] = read_reports(admin_client, "week", day)
        if term and day == term.end_date:
            recorded_reports["term", day] = read_reports(admin_client, "term", day)

    for (period, day), reports in recorded_reports.items():
        assert read_reports(admin_client, period, day) == reports, f"{period} ending on {day}"
