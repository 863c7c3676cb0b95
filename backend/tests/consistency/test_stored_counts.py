"""After a random history, every stored count equals a recount from records."""

from datetime import timedelta
from random import Random

from nipo.models import AttendanceDay, ClassDay, Pupil, Roll
from tests.support.dates import TERM_END, TERM_START, TODAY
from tests.support.factories import list_rows
from tests.support.recount import (
    count_absent_pupils,
    count_records,
    filter_by_dates,
    filter_records,
    recount_absences,
    recount_groups,
    recount_rate,
)
from tests.support.schools import patch_school


def assert_stored_gender_counts(row, records):
    girls, boys = filter_records(records, gender="F"), filter_records(records, gender="M")
    assert (row.girls_record_count, row.boys_record_count) == (len(girls), len(boys))
    assert row.girls_absent_count == count_records(girls, status="absent")
    assert row.boys_absent_count == count_records(boys, status="absent")


def test_roll_counts_equal_a_recount(school_records):
    rolls = list_rows(Roll)

    assert {(roll.slot_id, roll.date) for roll in rolls} == {
        (record.slot_id, record.date) for record in school_records
    }
    for roll in rolls:
        records = filter_records(school_records, slot_id=roll.slot_id, date=roll.date)
        assert_stored_gender_counts(roll, records)


def test_class_day_counts_equal_a_recount(school_records):
    days = list_rows(ClassDay)

    assert {(day.class_id, day.date) for day in days} == {
        (record.class_id, record.date) for record in school_records
    }
    for day in days:
        records = filter_records(school_records, class_id=day.class_id, date=day.date)
        assert_stored_gender_counts(day, records)
        assert day.roll_count == len({record.slot_id for record in records})
        assert day.absent_pupil_count == count_absent_pupils(records)


def test_attendance_day_counts_equal_a_recount(school_records):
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
        school_records,
        lambda record: (record.pupil_id, record.date),
        lambda group: {"record_count": len(group)} | recount_absences(group),
    )


def is_absent_day(records):
    return 2 * count_records(records, status="absent", excused=False) >= len(records)


def assert_stored_pupil_counts(school_records, term_start, term_end, window_days):
    for pupil in list_rows(Pupil):
        records = filter_records(school_records, pupil_id=pupil.id)
        term = filter_by_dates(records, term_start, term_end)
        window = filter_by_dates(records, TODAY - timedelta(days=window_days - 1), TODAY)
        absent_days = recount_groups(records, lambda record: record.date, is_absent_day)

        assert (pupil.attendance_rate and float(pupil.attendance_rate)) == recount_rate(term)
        assert (pupil.term_record_count, pupil.window_record_count) == (len(term), len(window))
        assert pupil.term_absent_count == count_records(term, status="absent")
        assert pupil.window_absent_count == count_records(window, status="absent")
        assert pupil.window_unexcused_count == count_records(window, status="absent", excused=False)
        assert pupil.term_day_count == len({record.date for record in term})
        assert pupil.window_absent_day_count == len(
            {record.date for record in window if absent_days[record.date]}
        )
        unexcused = filter_records(records, status="absent", excused=False)
        assert pupil.last_unexcused_date == max((item.date for item in unexcused), default=None)


def test_pupil_counts_equal_a_recount(school_records):
    assert_stored_pupil_counts(school_records, TERM_START, TERM_END, window_days=14)


def test_pupil_counts_equal_a_recount_after_each_change_of_term_and_window(
    admin_client, random_school, school_records
):
    dates = sorted({record.date for record in school_records})
    random = Random(len(school_records))

    for _ in range(7):
        term_start, term_end = sorted(random.choices(dates, k=2))
        window_days = random.randint(1, 60)
        patch_school(
            admin_client,
            random_school.school,
            term_start=str(term_start),
            term_end=str(term_end),
            alert_window_days=window_days,
        )

        assert_stored_pupil_counts(school_records, term_start, term_end, window_days)
