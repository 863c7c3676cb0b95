from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime, timedelta

import pytest

from tests.support.alerts import list_alerts, patch_alert
from tests.support.dates import TODAY, subtract_days
from tests.support.excuses import patch_excuse, post_excuse
from tests.support.factories import create_client, create_term
from tests.support.pupils import withdraw_pupil
from tests.support.rolls import submit_roll
from tests.support.schools import patch_school


def list_kinds(client):
    return sorted(alert["kind"] for alert in list_alerts(client))


def resolve_all_alerts(client):
    for alert in list_alerts(client):
        patch_alert(client, alert["id"], state="resolved")


@pytest.fixture
def day_unit(admin_client, school):
    patch_school(admin_client, school, alert_count_unit="day")


def test_third_absence_opens_an_alert_that_records_its_cause(admin_client, roll_submitter, pupil):
    roll_submitter.submit_day([pupil], "APAA")

    [alert] = list_alerts(admin_client)
    assert (alert["kind"], alert["state"]) == ("repeated_absence", "open")
    assert (alert["absence_count"], alert["window_days"], alert["attendance_rate"]) == (3, 14, 25)


@pytest.mark.parametrize(("day_count", "expected"), [(13, ["repeated_absence"]), (14, [])])
def test_window_is_today_and_the_13_days_before(
    admin_client, roll_submitter, pupil, day_count, expected
):
    roll_submitter.submit_day([pupil], "A", subtract_days(day_count))

    roll_submitter.submit_day([pupil], "AA")

    assert list_kinds(admin_client) == expected


def test_third_absence_opens_no_alert_when_an_earlier_one_is_excused(
    admin_client, roll_submitter, pupil
):
    roll_submitter.submit_day([pupil], "A", subtract_days(2))
    roll_submitter.submit_day([pupil], "A", subtract_days(1))
    post_excuse(admin_client, pupil, subtract_days(2))

    roll_submitter.submit_day([pupil], "A")

    assert list_alerts(admin_client, state="all") == []


def test_undoing_an_excuse_opens_the_alert(admin_client, roll_submitter, pupil):
    excuse = post_excuse(admin_client, pupil)
    roll_submitter.submit_day([pupil], "AAA")

    patch_excuse(admin_client, excuse, "declined")

    assert list_kinds(admin_client) == ["repeated_absence"]


@pytest.mark.parametrize(("present_count", "expected"), [(7, []), (8, ["low_rate"])])
def test_low_rate_alert_requires_ten_records(
    admin_client, roll_submitter, pupil, present_count, expected
):
    roll_submitter.submit_day([pupil], "AA" + "P" * present_count)

    assert list_kinds(admin_client) == expected


@pytest.mark.parametrize(
    ("present_count", "expected"),
    [(16, ["low_rate", "repeated_absence"]), (17, ["repeated_absence"])],
)
def test_three_absences_also_open_a_low_rate_alert_up_to_19_records(
    admin_client, roll_submitter, pupil, present_count, expected
):
    roll_submitter.submit_day([pupil], "P" * present_count + "AAA")

    assert list_kinds(admin_client) == expected


def test_excused_absences_open_a_low_rate_alert_only(admin_client, roll_submitter, pupil):
    post_excuse(admin_client, pupil)

    roll_submitter.submit_day([pupil], "P" * 7 + "AAA")

    assert list_kinds(admin_client) == ["low_rate"]


def test_acknowledged_alert_prevents_a_second_of_its_kind(
    admin_client, roll_submitter, pupil, alert
):
    patch_alert(admin_client, alert.id, state="acknowledged")

    roll_submitter.submit_day([pupil], "AAAA")

    assert [item["id"] for item in list_alerts(admin_client)] == [str(alert.id)]


@pytest.mark.parametrize(
    ("status", "expected"), [("P", []), ("A", ["low_rate", "repeated_absence"])]
)
def test_resolved_alert_reopens_only_on_a_new_absence(
    admin_client, roll_submitter, pupil, status, expected
):
    roll_submitter.submit_day([pupil], "P" * 7 + "AAA", subtract_days(1))
    resolve_all_alerts(admin_client)

    roll_submitter.submit_day([pupil], status)

    assert list_kinds(admin_client) == expected


def test_resolved_alert_does_not_reopen_on_an_excused_absence(admin_client, roll_submitter, pupil):
    roll_submitter.submit_day([pupil], "AAA", subtract_days(1))
    resolve_all_alerts(admin_client)
    post_excuse(admin_client, pupil)

    roll_submitter.submit_day([pupil], "A")

    assert list_kinds(admin_client) == []


def test_resolved_alert_does_not_reopen_on_a_resubmitted_absence(
    admin_client, roll_submitter, pupil
):
    roll_submitter.submit_day([pupil], "AAA")
    resolve_all_alerts(admin_client)

    roll_submitter.submit_day([pupil], "AAA")

    assert list_kinds(admin_client) == []


def test_late_roll_opens_no_alert_for_a_withdrawn_pupil(admin_client, roll_submitter, pupil):
    withdraw_pupil(admin_client, pupil)

    roll_submitter.submit_day([pupil], "AAA", subtract_days(1))

    assert list_kinds(admin_client) == []


def test_ten_record_minimum_restarts_with_the_term(
    admin_client, roll_submitter, school, pupil, clock
):
    roll_submitter.submit_day([pupil], "AA" + "P" * 7)
    create_term(school, date(2027, 4, 12), date(2027, 7, 3))
    clock.now = datetime(2027, 4, 12, 12, tzinfo=UTC)

    roll_submitter.submit_day([pupil], "AP", date(2027, 4, 12))

    assert list_kinds(admin_client) == []


@pytest.mark.usefixtures("day_unit")
@pytest.mark.parametrize(("statuses", "expected"), [("PA", ["repeated_absence"]), ("PPA", [])])
def test_day_counts_once_when_half_of_it_is_missed(
    admin_client, roll_submitter, pupil, statuses, expected
):
    roll_submitter.submit_day([pupil], "AAA", subtract_days(2))
    roll_submitter.submit_day([pupil], "AAA", subtract_days(1))

    roll_submitter.submit_day([pupil], statuses)

    assert list_kinds(admin_client) == expected


@pytest.mark.usefixtures("day_unit")
@pytest.mark.parametrize(("statuses", "expected"), [("A", []), ("AA", ["repeated_absence"])])
def test_today_is_judged_against_its_scheduled_lessons(
    admin_client, roll_submitter, pupil, statuses, expected
):
    roll_submitter.schedule_lessons(4)

    roll_submitter.submit_days([pupil], ["A", "A", statuses])

    assert list_kinds(admin_client) == expected


@pytest.mark.usefixtures("day_unit")
@pytest.mark.parametrize(("statuses", "expected"), [("A", ["repeated_absence"]), ("APP", [])])
def test_ended_day_is_judged_by_its_records(
    admin_client, roll_submitter, pupil, clock, statuses, expected
):
    roll_submitter.schedule_lessons(4)
    roll_submitter.submit_days([pupil], ["A", "A", statuses])

    clock.now += timedelta(days=1)

    assert list_kinds(admin_client) == expected


@pytest.mark.usefixtures("day_unit")
def test_day_unit_requires_ten_recorded_days(admin_client, roll_submitter, pupil):
    roll_submitter.submit_day([pupil], "AAA", subtract_days(10))
    for day_count in (9, 8, 7, 6, 5, 3, 2, 1):
        roll_submitter.submit_day([pupil], "P", subtract_days(day_count))
    kinds_after_nine_days = list_kinds(admin_client)

    roll_submitter.submit_day([pupil], "P")

    assert (kinds_after_nine_days, list_kinds(admin_client)) == ([], ["low_rate"])


def test_simultaneous_rolls_open_one_alert(admin_client, teacher, roll_submitter, pupil):
    roll_submitter.submit_day([pupil], "AA", subtract_days(1))
    slots = [roll_submitter.get_or_create_slot(TODAY, lesson_index) for lesson_index in range(4)]
    clients = [create_client(teacher.user_id) for _ in slots]

    def submit_absence(client, slot):
        return submit_roll(client, slot, [pupil], absent=[pupil]).json["outcome"]

    with ThreadPoolExecutor() as executor:
        outcomes = set(executor.map(submit_absence, clients, slots))

    assert (outcomes, list_kinds(admin_client)) == ({"applied"}, ["repeated_absence"])
