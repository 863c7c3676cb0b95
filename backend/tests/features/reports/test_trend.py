from tests.support.dates import LAST_WEEK, MONDAY, TODAY, TWO_WEEKS_AGO
from tests.support.factories import create_roll


def test_trend_keeps_a_week_without_rolls_between_two_others(admin_client, pupil, slot):
    create_roll(slot, TWO_WEEKS_AGO, absent=[pupil])
    create_roll(slot, TODAY)

    weeks = admin_client.get("/analysis/trend").json["weeks"]

    assert [(week["start_date"], week["girls_rate"]) for week in weeks] == [
        ("2027-02-08", 0),
        ("2027-02-15", None),
        ("2027-02-22", 100),
    ]


def test_trend_pools_each_weekday_over_the_term(admin_client, pupil, slot):
    create_roll(slot, LAST_WEEK, absent=[pupil])
    create_roll(slot, MONDAY)
    create_roll(slot, TODAY)

    weekdays = admin_client.get("/analysis/trend").json["weekdays"]

    assert [(day["weekday"], day["attendance_rate"]) for day in weekdays] == [(1, 100), (4, 50)]
