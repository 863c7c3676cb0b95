import pytest

from nipo.models import AttendanceRecord
from tests.support.dates import LAST_WEEK, MONDAY, TODAY, TOMORROW, TUESDAY, YESTERDAY
from tests.support.factories import create_pupil, create_slot, list_rows
from tests.support.pupils import list_enrollments, move_pupil, patch_pupil
from tests.support.responses import get_error, list_items, list_values
from tests.support.rolls import submit_roll

ROLL_DATES = [LAST_WEEK, MONDAY, TUESDAY, YESTERDAY]


@pytest.fixture
def classmate(class_group):
    return create_pupil(class_group)


@pytest.fixture(autouse=True)
def absences_since_monday(admin_client, class_group, teacher, pupil, classmate):
    for day in ROLL_DATES:
        slot = create_slot(class_group, teacher, weekday=day.isoweekday())
        absent_pupils = [pupil] if day >= MONDAY else []
        submit_roll(admin_client, slot, [pupil, classmate], day, absent=absent_pupils)


def list_record_dates(pupil):
    records = list_rows(AttendanceRecord, AttendanceRecord.pupil_id == pupil.id)
    return sorted(record.date for record in records)


def list_conflicting_dates(client, pupil, **query):
    return list_values(client, f"/pupils/{pupil.id}/conflicting-records", "date", **query)


def patch_and_delete_records(client, pupil, start_date, **changes):
    return patch_pupil(
        client, pupil, enrollment_start_date=str(start_date), delete_records=True, **changes
    )


def test_preview_lists_the_old_classes_days_from_the_move(admin_client, pupil, other_class):
    path = f"/pupils/{pupil.id}/conflicting-records?date={YESTERDAY}&class_id={other_class.id}"

    [day] = list_items(admin_client, path)

    assert (day["date"], day["class_name"]) == (str(YESTERDAY), "6e A")
    assert (day["record_count"], day["absent_count"]) == (1, 1)


def test_backdated_move_leaves_no_absence_or_alert(admin_client, pupil, classmate, other_class):
    assert list_items(admin_client, "/alerts")

    body = patch_and_delete_records(admin_client, pupil, MONDAY, class_id=other_class.id).json

    assert (body["attendance_rate"], body["risk"]) == (100, "none")
    assert list_items(admin_client, "/alerts") == []
    assert (list_record_dates(pupil), list_record_dates(classmate)) == ([LAST_WEEK], ROLL_DATES)


def test_backdated_move_keeps_the_records_by_default(admin_client, pupil, other_class):
    move_pupil(admin_client, pupil, other_class, MONDAY)

    assert list_record_dates(pupil) == ROLL_DATES


def test_refused_correction_deletes_nothing(admin_client, pupil, other_class):
    move_pupil(admin_client, pupil, other_class, LAST_WEEK)
    patch_pupil(admin_client, pupil, class_id=pupil.class_id, enrollment_start_date=str(MONDAY))

    response = patch_and_delete_records(admin_client, pupil, TOMORROW)

    assert get_error(response) == (422, "enrollment_date_in_future")
    assert list_record_dates(pupil) == ROLL_DATES


def test_backdated_withdrawal_deletes_the_records_from_its_date(admin_client, pupil):
    payload = {"date": str(TUESDAY), "reason": "transfer", "delete_records": True}

    admin_client.post(f"/pupils/{pupil.id}/withdrawal", json=payload)

    assert list_record_dates(pupil) == [LAST_WEEK, MONDAY]


def test_earlier_arrival_deletes_the_old_classes_records(admin_client, pupil, other_class):
    move_pupil(admin_client, pupil, other_class)

    patch_and_delete_records(admin_client, pupil, TUESDAY)

    assert list_record_dates(pupil) == [LAST_WEEK, MONDAY]


def test_later_arrival_deletes_the_records_before_it(admin_client, pupil):
    patch_and_delete_records(admin_client, pupil, TUESDAY)

    assert list_record_dates(pupil) == [TUESDAY, YESTERDAY]


def test_records_of_an_earlier_stay_in_the_class_do_not_conflict(
    admin_client, class_group, pupil, other_class
):
    move_pupil(admin_client, pupil, other_class, YESTERDAY)
    move_pupil(admin_client, pupil, class_group)

    dates = list_conflicting_dates(admin_client, pupil, date=TODAY, class_id=class_group.id)
    patch_and_delete_records(admin_client, pupil, TODAY)

    assert (dates, list_record_dates(pupil)) == ([str(YESTERDAY)], ROLL_DATES[:-1])


def test_move_back_on_the_same_date_cancels_the_move(admin_client, class_group, pupil, other_class):
    move_pupil(admin_client, pupil, other_class)

    move_pupil(admin_client, pupil, class_group)

    assert list_enrollments(pupil) == [(class_group.id, None, None)]
