from datetime import date, timedelta

import pytest

from nipo.models import Alert, PupilNote
from tests.support.dates import LAST_WEEK, MONDAY, TODAY, TOMORROW, TUESDAY
from tests.support.factories import create_alert, create_class, create_roll, create_slot, list_rows
from tests.support.pupils import (
    list_enrollments,
    move_pupil,
    patch_pupil,
    reenroll_pupil,
    withdraw_pupil,
)
from tests.support.responses import FORBIDDEN, get_error


def correct_start_date(client, pupil, start_date):
    return patch_pupil(client, pupil, enrollment_start_date=start_date and str(start_date))


def create_ten_rolls(slot, first_date, absent_pupils=(), absence_count=0):
    for index in range(10):
        absent = absent_pupils if index < absence_count else ()
        create_roll(slot, first_date + timedelta(days=index), absent=absent)


def test_move_starts_a_new_enrollment_today(admin_client, class_group, other_class, pupil):
    move_pupil(admin_client, pupil, other_class)

    assert list_enrollments(pupil) == [(class_group.id, None, TODAY), (other_class.id, TODAY, None)]


def test_move_keeps_records_with_the_class_and_the_rate_with_the_pupil(
    admin_client, class_group, other_class, teacher, pupil, slot
):
    move_date = date(2027, 2, 1)
    create_ten_rolls(slot, date(2027, 1, 11), absent_pupils=[pupil], absence_count=2)

    move_pupil(admin_client, pupil, other_class, move_date)
    create_ten_rolls(create_slot(other_class, teacher), move_date)

    paths = [f"/pupils/{pupil.id}", f"/classes/{class_group.id}", f"/classes/{other_class.id}"]
    assert [admin_client.get(path).json["attendance_rate"] for path in paths] == [90, 80, 100]


def test_second_move_on_one_date_replaces_the_first(admin_client, school, other_class, pupil):
    move_pupil(admin_client, pupil, create_class(school, "6e C"))

    move_pupil(admin_client, pupil, other_class)

    assert list_enrollments(pupil)[1:] == [(other_class.id, TODAY, None)]


def test_move_returns_422_before_the_current_start(admin_client, class_group, other_class, pupil):
    move_pupil(admin_client, pupil, other_class, TUESDAY)

    response = move_pupil(admin_client, pupil, class_group, MONDAY)

    assert get_error(response) == (422, "enrollment_date_too_early")
    assert response.json["details"] == {"min_date": "2027-02-23"}


def test_move_returns_422_for_a_future_date(admin_client, other_class, pupil):
    response = move_pupil(admin_client, pupil, other_class, TOMORROW)

    assert get_error(response) == (422, "enrollment_date_in_future")
    assert response.json["fields"] == {"enrollment_start_date": "enrollment_date_in_future"}


def test_move_returns_403_for_another_schools_class(admin_client, other_school, pupil):
    assert get_error(move_pupil(admin_client, pupil, create_class(other_school))) == FORBIDDEN


def test_move_returns_409_for_a_withdrawn_pupil(admin_client, other_class, pupil):
    withdraw_pupil(admin_client, pupil)

    assert get_error(move_pupil(admin_client, pupil, other_class)) == (409, "pupil_withdrawn")


@pytest.mark.parametrize("start_date", [MONDAY, None])
def test_correction_sets_the_start_date(admin_client, class_group, pupil, start_date):
    correct_start_date(admin_client, pupil, TODAY)

    correct_start_date(admin_client, pupil, start_date)

    assert list_enrollments(pupil) == [(class_group.id, start_date, None)]


def test_correction_after_a_move_shifts_both_enrollments(admin_client, other_class, pupil):
    move_pupil(admin_client, pupil, other_class)

    correct_start_date(admin_client, pupil, MONDAY)

    assert [dates for _, *dates in list_enrollments(pupil)] == [[None, MONDAY], [MONDAY, None]]


@pytest.mark.parametrize("start_date", [MONDAY, None])
def test_correction_returns_422_when_it_overlaps_an_earlier_enrollment(
    admin_client, class_group, pupil, start_date
):
    withdraw_pupil(admin_client, pupil, TUESDAY)
    reenroll_pupil(admin_client, pupil, class_group, TODAY)

    response = correct_start_date(admin_client, pupil, start_date)

    assert get_error(response) == (422, "enrollment_date_too_early")


def test_correction_returns_422_after_the_withdrawal(admin_client, pupil):
    withdraw_pupil(admin_client, pupil, MONDAY)

    response = correct_start_date(admin_client, pupil, TUESDAY)

    assert get_error(response) == (422, "enrollment_date_after_withdrawal")


def test_withdrawal_records_its_date_and_reason(admin_client, pupil):
    body = withdraw_pupil(admin_client, pupil, MONDAY, "transfer").json

    assert (body["withdrawal_date"], body["withdrawal_reason"]) == ("2027-02-22", "transfer")


def test_withdrawal_keeps_the_pupils_rate(admin_client, pupil, slot):
    create_roll(slot, LAST_WEEK)

    assert withdraw_pupil(admin_client, pupil).json["attendance_rate"] == 100


def test_withdrawal_resolves_the_pupils_alerts(admin_client, pupil):
    create_alert(pupil)

    response = withdraw_pupil(admin_client, pupil)

    [alert] = list_rows(Alert)
    assert (alert.resolution_reason, response.json["risk"]) == ("withdrawn", "none")


def test_withdrawal_returns_422_for_a_future_date(admin_client, pupil):
    assert get_error(withdraw_pupil(admin_client, pupil, TOMORROW)) == (
        422,
        "enrollment_date_in_future",
    )


@pytest.mark.parametrize("start_date", [None, TOMORROW])
def test_repeated_withdrawal_changes_nothing(admin_client, pupil, start_date):
    correct_start_date(admin_client, pupil, start_date)
    expected = withdraw_pupil(admin_client, pupil, note="Moved away", delete_records=True).json

    response = withdraw_pupil(admin_client, pupil, note="Moved away", delete_records=True)

    assert (response.json, len(list_rows(PupilNote))) == (expected, 1)


@pytest.mark.parametrize(
    "changes",
    [
        {"withdrawal_date": MONDAY},
        {"reason": "transfer"},
        {"note": "Moved away"},
        {"delete_records": True},
    ],
)
def test_different_second_withdrawal_returns_409(admin_client, pupil, slot, changes):
    create_roll(slot, TODAY)
    withdraw_pupil(admin_client, pupil)

    assert get_error(withdraw_pupil(admin_client, pupil, **changes)) == (409, "pupil_withdrawn")


def test_withdrawal_returns_403_for_a_teacher(teacher_client, pupil, slot):
    assert get_error(withdraw_pupil(teacher_client, pupil)) == FORBIDDEN


def test_reenrollment_keeps_a_gap_between_enrollments(admin_client, class_group, pupil):
    withdraw_pupil(admin_client, pupil, MONDAY)

    reenroll_pupil(admin_client, pupil, class_group, TODAY)

    assert [dates for _, *dates in list_enrollments(pupil)] == [[None, MONDAY], [TODAY, None]]


@pytest.mark.parametrize("start_date", [MONDAY, TODAY])
def test_reenrollment_puts_the_pupil_in_the_class(admin_client, other_class, pupil, start_date):
    withdraw_pupil(admin_client, pupil, MONDAY)

    body = reenroll_pupil(admin_client, pupil, other_class, start_date).json

    assert (body["class_name"], body["withdrawn"], body["withdrawal_date"]) == ("6e B", False, None)


def test_reenrollment_on_the_withdrawal_date_cancels_it(admin_client, class_group, pupil):
    withdraw_pupil(admin_client, pupil, MONDAY)

    reenroll_pupil(admin_client, pupil, class_group, MONDAY)

    assert list_enrollments(pupil) == [(class_group.id, None, None)]


def test_cancelled_withdrawal_reopens_the_alerts(admin_client, class_group, pupil):
    create_alert(pupil)
    withdraw_pupil(admin_client, pupil, MONDAY)

    assert reenroll_pupil(admin_client, pupil, class_group, MONDAY).json["risk"] == "watch"


def test_reenrollment_returns_422_before_the_withdrawal(admin_client, class_group, pupil):
    withdraw_pupil(admin_client, pupil, TUESDAY)

    assert get_error(reenroll_pupil(admin_client, pupil, class_group, MONDAY)) == (
        422,
        "enrollment_date_too_early",
    )


@pytest.mark.parametrize("start_date", [MONDAY, TODAY])
def test_repeated_reenrollment_changes_nothing(admin_client, class_group, pupil, start_date):
    withdraw_pupil(admin_client, pupil, MONDAY)
    expected_body = reenroll_pupil(admin_client, pupil, class_group, start_date).json
    expected_enrollments = list_enrollments(pupil)

    response = reenroll_pupil(admin_client, pupil, class_group, start_date)

    assert (response.json, list_enrollments(pupil)) == (expected_body, expected_enrollments)


def test_second_reenrollment_returns_409_for_an_earlier_date(admin_client, class_group, pupil):
    withdraw_pupil(admin_client, pupil, MONDAY)
    reenroll_pupil(admin_client, pupil, class_group, TODAY)

    response = reenroll_pupil(admin_client, pupil, class_group, TUESDAY)

    assert get_error(response) == (409, "pupil_not_withdrawn")


def test_reenrollment_returns_409_for_a_pupil_of_another_class(admin_client, other_class, pupil):
    assert get_error(reenroll_pupil(admin_client, pupil, other_class, TODAY)) == (
        409,
        "pupil_not_withdrawn",
    )


def test_move_before_the_pupils_first_day_keeps_the_start_date(admin_client, pupil, other_class):
    correct_start_date(admin_client, pupil, TOMORROW)

    move_pupil(admin_client, pupil, other_class)

    assert list_enrollments(pupil) == [(other_class.id, TOMORROW, None)]


def test_withdrawal_before_the_pupils_first_day_leaves_an_empty_enrollment(admin_client, pupil):
    correct_start_date(admin_client, pupil, TOMORROW)

    withdraw_pupil(admin_client, pupil)

    assert list_enrollments(pupil) == [(pupil.class_id, TOMORROW, TOMORROW)]
