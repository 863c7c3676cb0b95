import csv
from datetime import date, timedelta

import pytest

from tests.support.dates import NEXT_WEEK, TODAY
from tests.support.factories import (
    create_cancellation,
    create_case,
    create_class,
    create_pupil,
    create_pupils,
    create_roll,
)
from tests.support.pupils import patch_pupil, promote_class, reenroll_pupil, withdraw_pupil
from tests.support.schools import patch_school

JANUARY_DATE = TODAY - timedelta(weeks=4)


def get_return(client, day=TODAY):
    [item] = client.get(f"/analysis/district-return?period=month&date={day}").json["items"]
    return item


def get_totals(client, field, day=TODAY):
    totals = get_return(client, day)[field]
    return totals["girls_count"], totals["boys_count"]


def test_rates_and_chronic_absence_cover_only_the_month(official_client, class_group, pupil, slot):
    boy = create_pupil(class_group, gender="M")
    create_roll(slot, JANUARY_DATE, absent=[pupil])
    create_roll(slot, TODAY, absent=[boy])

    january = get_return(official_client, JANUARY_DATE)

    assert (january["girls_rate"], january["boys_rate"]) == (0, 100)
    assert get_totals(official_client, "chronically_absent", JANUARY_DATE) == (1, 0)
    assert get_totals(official_client, "chronically_absent") == (0, 1)


def test_enrolled_count_is_that_of_the_last_day(
    admin_client, official_client, class_group, pupil, slot
):
    create_pupil(class_group, gender="M", start_date=date(2027, 2, 1))
    withdraw_pupil(admin_client, pupil, date(2027, 2, 1), "transfer")

    assert get_totals(official_client, "enrolled", JANUARY_DATE) == (1, 0)
    assert get_totals(official_client, "enrolled") == (0, 1)


def test_enrolled_count_omits_a_class_that_had_not_started(official_client, school):
    create_pupil(create_class(school))

    assert get_totals(official_client, "enrolled", JANUARY_DATE) == (0, 0)


def test_enrolled_count_includes_a_pupil_promoted_to_a_class_that_had_not_started(
    admin_client, clock, school, class_group, pupil, slot
):
    create_roll(slot, TODAY, absent=[pupil])
    promote_class(admin_client, class_group, [(pupil, create_class(school, "5e A", year=2027))])
    clock.now += timedelta(weeks=1)

    assert get_totals(admin_client, "enrolled") == (1, 0)
    assert get_totals(admin_client, "chronically_absent") == (1, 0)


def test_later_return_does_not_change_the_month_of_a_dropout(
    admin_client, official_client, class_group, pupil
):
    withdraw_pupil(admin_client, pupil, JANUARY_DATE, "dropout")
    reenroll_pupil(admin_client, pupil, class_group, TODAY)

    assert get_totals(official_client, "dropouts", JANUARY_DATE) == (1, 0)
    assert get_totals(official_client, "returned", JANUARY_DATE) == (0, 0)
    assert get_totals(official_client, "returned") == (1, 0)


def test_class_move_after_a_return_is_not_another_return(admin_client, school, class_group, pupil):
    withdraw_pupil(admin_client, pupil, date(2027, 1, 11), "dropout")
    reenroll_pupil(admin_client, pupil, class_group, date(2027, 1, 25))
    patch_pupil(admin_client, pupil, class_id=create_class(school, "6e B").id)

    assert get_totals(admin_client, "returned") == (0, 0)


@pytest.mark.parametrize(("days", "expected_count"), [("APAPAPAPA", 1), ("APPAPPAPAPA", 0)])
def test_case_that_staff_opened_counts_after_five_of_ten_missed_days(
    admin_client, roll_submitter, pupil, days, expected_count
):
    create_case(pupil, trigger="concern")

    roll_submitter.submit_days([pupil], days)

    assert get_totals(admin_client, "cases") == (expected_count, 0)


def test_open_case_counts_only_in_the_month_of_its_absences(admin_client, roll_submitter, pupil):
    create_case(pupil, trigger="absence", opened_date=JANUARY_DATE)

    roll_submitter.submit_days([pupil], "AAAAA", JANUARY_DATE)

    assert get_totals(admin_client, "cases", JANUARY_DATE) == (1, 0)
    assert get_totals(admin_client, "cases") == (0, 0)


def test_official_gets_no_case_count_under_five(official_client, roll_submitter, class_group):
    pupils = create_pupils(class_group, 5) + create_pupils(class_group, 4, gender="M")

    roll_submitter.submit_days(pupils, "AAAAA")

    assert get_totals(official_client, "cases") == (5, None)


def test_lessons_not_held_are_counted_in_their_month(official_client, pupil, slot):
    create_cancellation(slot, JANUARY_DATE)

    assert get_return(official_client, JANUARY_DATE)["cancelled_lesson_count"] == 1
    assert get_return(official_client)["cancelled_lesson_count"] == 0


def test_cancelled_lesson_after_its_slots_deletion_is_not_counted(admin_client, pupil, slot):
    create_cancellation(slot, NEXT_WEEK)

    admin_client.delete(f"/slots/{slot.id}")

    assert get_return(admin_client, NEXT_WEEK)["cancelled_lesson_count"] == 0


def test_csv_has_one_row_for_each_school(admin_client, official_client, school, pupil, slot):
    patch_school(admin_client, school, emis_code="004217")
    create_roll(slot, JANUARY_DATE, absent=[pupil])

    response = official_client.get(f"/exports/schools?period=month&date={JANUARY_DATE}&language=fr")

    [row] = csv.DictReader(response.data.decode("utf-8-sig").splitlines(), delimiter=";")
    assert {header: value for header, value in row.items() if value not in ("", "0")} == {
        "Code SIGE": "'004217",
        "École": "Collège Baobab",
        "Ville": "Thiès",
        "Du": "01/01/2027",
        "Au": "31/01/2027",
        "Effectif, filles": "1",
        "Présence, filles (%)": "0,0",
        "Absentéisme, filles": "1",
        "Dossiers, filles": "<5",
        "Dossiers, garçons": "<5",
        "Appels faits": "1",
        "Appels attendus": "4",
    }
