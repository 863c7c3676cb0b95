from datetime import date

from tests.support.dates import TODAY
from tests.support.factories import (
    create_alert,
    create_member,
    create_pupil,
    create_pupils,
    create_roll,
    create_school,
    create_taught_class,
    create_term,
)
from tests.support.responses import list_items


def test_comparison_summarizes_the_assigned_schools_only(
    official_client, school, other_school, class_group, pupil, slot
):
    boy = create_pupil(class_group, gender="M")
    create_roll(slot, TODAY, absent=[pupil])
    create_alert(pupil)
    create_alert(boy)

    assert list_items(official_client, "/analysis/schools?period=month") == [
        {
            "school_id": str(school.id),
            "name": "Collège Baobab",
            "city": "Thiès",
            "emis_code": None,
            "start_date": "2027-02-01",
            "end_date": "2027-02-28",
            "pupil_count": 2,
            "girls_count": 1,
            "boys_count": 1,
            "attendance_rate": 50,
            "girls_rate": 0,
            "boys_rate": 100,
            "gender_gap": -100,
            "is_flagged": True,
            "at_risk_count": 2,
            "high_risk_count": 1,
            "taken_roll_count": 1,
            "expected_roll_count": 4,
            "taken_roll_rate": 25,
        }
    ]


def test_comparison_pools_each_schools_own_term(official_client, official, pupil, slot):
    late_school = create_school(name="Lycée du Fleuve", term_start=date(2027, 2, 1))
    create_member(late_school, "official", user_id=official.user_id)
    late_class, late_slot = create_taught_class(late_school)
    create_roll(late_slot, date(2027, 1, 14), absent=create_pupils(late_class, 3))
    create_roll(late_slot, TODAY)
    create_roll(slot, date(2027, 1, 14), absent=[pupil])

    comparison = official_client.get("/analysis/schools").json

    assert [item["attendance_rate"] for item in comparison["items"]] == [0, 100]
    assert comparison["overall_rates"]["attendance_rate"] == 75


def test_comparison_sorts_schools_without_case_or_accents(official, official_client):
    for name in ("Lycée du Fleuve", "École des Dunes", "cem Abéné"):
        create_member(create_school(name=name), "official", user_id=official.user_id)

    items = list_items(official_client, "/analysis/schools")

    assert [item["name"].split()[0] for item in items] == ["cem", "Collège", "École", "Lycée"]


def test_previous_term_has_no_rates_for_a_school_without_one(
    official_client, official, school, pupil, slot
):
    create_term(school, date(2026, 10, 5), date(2026, 12, 19))
    create_roll(slot, date(2026, 11, 5))
    new_school = create_school(name="Lycée du Fleuve")
    create_member(new_school, "official", user_id=official.user_id)
    new_class, new_slot = create_taught_class(new_school)
    create_roll(new_slot, TODAY, absent=create_pupils(new_class, 1))
    previous_date = official_client.get("/analysis/schools").json["previous_date"]

    comparison = official_client.get(f"/analysis/schools?date={previous_date}").json

    rows = [(item["start_date"], item["attendance_rate"]) for item in comparison["items"]]
    assert rows == [("2026-10-05", 100), (None, None)]
    assert comparison["overall_rates"]["attendance_rate"] == 100


def test_comparison_omits_a_school_where_the_official_is_only_an_admin(official, official_client):
    create_member(create_school(name="Lycée du Fleuve"), "admin", user_id=official.user_id)

    items = list_items(official_client, "/analysis/schools")

    assert [item["name"] for item in items] == ["Collège Baobab"]
