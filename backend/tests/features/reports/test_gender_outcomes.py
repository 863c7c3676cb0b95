from datetime import date, timedelta

from tests.support.dates import NOW, TODAY
from tests.support.factories import (
    create_alert,
    create_alert_note,
    create_class,
    create_member,
    create_pupil,
    create_pupils,
    create_roll,
    create_term,
)
from tests.support.pupils import reenroll_pupil, withdraw_pupil

EARLIER_TERM = (date(2026, 10, 5), date(2026, 12, 19))
EARLIER_OUTCOMES = "/analysis/outcomes?date=2026-11-01"


def record_cause(pupils, cause, note_count=1, created_at=NOW):
    for pupil in pupils:
        alert = create_alert(pupil)
        for _ in range(note_count):
            create_alert_note(alert, created_at=created_at, cause=cause)


def get_cause_counts(response, cause):
    row = next(row for row in response.json["causes"] if row["cause"] == cause)
    return row["girls_count"], row["boys_count"]


def test_outcomes_count_pupils_at_risk_by_gender(admin_client, class_group, pupil):
    create_alert(create_pupil(class_group, gender="M"))

    outcomes = admin_client.get("/analysis/outcomes").json

    assert outcomes["at_risk"] == {"girls_count": 0, "boys_count": 1}


def test_outcomes_count_one_excused_lesson_in_ten_as_chronic(
    admin_client, class_group, pupil, slot
):
    create_pupil(class_group, gender="M")
    for age in range(10):
        create_roll(slot, TODAY - timedelta(days=age), excused=[pupil] if age == 0 else [])

    outcomes = admin_client.get("/analysis/outcomes").json

    assert outcomes["chronically_absent"] == {"girls_count": 1, "boys_count": 0}


def test_outcomes_count_dropouts_but_not_transfers(admin_client, class_group, pupil):
    withdraw_pupil(admin_client, pupil, TODAY, "dropout")
    withdraw_pupil(admin_client, create_pupil(class_group, gender="M"), TODAY, "transfer")

    outcomes = admin_client.get("/analysis/outcomes").json

    assert outcomes["dropouts"] == {"girls_count": 1, "boys_count": 0}


def test_outcomes_omit_a_dropout_who_returned_in_the_term(admin_client, class_group, pupil):
    withdraw_pupil(admin_client, pupil, date(2027, 2, 1), "dropout")
    reenroll_pupil(admin_client, pupil, class_group, TODAY)

    assert admin_client.get("/analysis/outcomes").json["dropouts"]["girls_count"] == 0


def test_outcomes_count_a_dropout_during_the_holiday_in_the_term_before(
    admin_client, school, pupil
):
    create_term(school, *EARLIER_TERM)
    withdraw_pupil(admin_client, pupil, date(2026, 12, 28), "dropout")

    responses = [admin_client.get(path) for path in (EARLIER_OUTCOMES, "/analysis/outcomes")]

    assert [response.json["dropouts"]["girls_count"] for response in responses] == [1, 0]


def test_earlier_outcomes_keep_a_chronic_absentee_who_withdrew_later(
    admin_client, school, pupil, slot
):
    create_term(school, *EARLIER_TERM)
    create_roll(slot, date(2026, 11, 5), absent=[pupil])
    withdraw_pupil(admin_client, pupil, TODAY, "dropout")

    outcomes = admin_client.get(EARLIER_OUTCOMES).json

    assert (outcomes["chronically_absent"]["girls_count"], outcomes["at_risk"]) == (1, None)


def test_outcomes_give_an_admin_the_exact_causes_of_the_term(admin_client, class_group, pupil):
    record_cause([pupil], "fees", note_count=2)
    record_cause([create_pupil(class_group)], "fees", created_at=NOW - timedelta(days=90))

    assert get_cause_counts(admin_client.get("/analysis/outcomes"), "fees") == (1, 0)


def test_outcomes_give_an_official_a_cause_count_of_five_but_not_four(official_client, class_group):
    record_cause(create_pupils(class_group, 5), "work")
    record_cause(create_pupils(class_group, 4, gender="M"), "work")

    assert get_cause_counts(official_client.get("/analysis/outcomes"), "work") == (5, None)


def test_official_cannot_distinguish_five_notes_on_one_pupil_from_no_case(official_client, pupil):
    causes_before = official_client.get("/analysis/outcomes").json["causes"]

    record_cause([pupil], "pregnancy_or_marriage", note_count=5)

    assert official_client.get("/analysis/outcomes").json["causes"] == causes_before


def test_official_gets_no_total_that_includes_a_suppressed_count(
    official_client, official, other_school, class_group
):
    create_member(other_school, "official", user_id=official.user_id)
    record_cause(create_pupils(class_group, 5), "safety")
    record_cause([create_pupil(create_class(other_school))], "safety")

    assert get_cause_counts(official_client.get("/analysis/outcomes"), "safety") == (None, None)


def test_outcomes_of_a_future_term_omit_the_current_terms_pupils(admin_client, school, slot, pupil):
    create_term(school, date(2027, 4, 12), date(2027, 6, 30))
    create_roll(slot, TODAY, absent=[pupil])
    create_alert(pupil)

    outcomes = admin_client.get("/analysis/outcomes?date=2027-04-12").json

    assert (outcomes["at_risk"], outcomes["chronically_absent"]["girls_count"]) == (None, 0)
