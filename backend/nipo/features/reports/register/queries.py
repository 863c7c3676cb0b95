"""A class's monthly register: a row for each pupil and a column for each date."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Row, select

from nipo.access.caller import Caller
from nipo.database.session import db
from nipo.features.aggregates.queries import ABSENT_COUNT, EXCUSED_COUNT, LATE_COUNT, RECORD_COUNT
from nipo.features.aggregates.rules import (
    classify_attendance_day,
    is_partly_excused,
    sum_gender_counts,
)
from nipo.features.reports.exports.schemas import (
    ClassRegisterQuery,
    ClassRegisterResponse,
    RegisterPupilResponse,
)
from nipo.features.reports.queries import (
    fetch_class_records,
    fetch_counts_by_date,
    get_report_periods,
    get_reported_class,
)
from nipo.features.timetable.lessons.queries import build_enrolled_condition
from nipo.models import AttendanceRecord, Enrollment, Pupil
from nipo.rules.enums import Period
from nipo.rules.grouping import group_by_key
from nipo.rules.periods import ONE_DAY, DateRange
from nipo.rules.rates import calculate_attendance_rate

_DayCounts = Row[UUID, date, int, int, int, int]

_SELECT_DAY_COUNTS = select(
    AttendanceRecord.pupil_id,
    AttendanceRecord.date,
    RECORD_COUNT,
    ABSENT_COUNT,
    EXCUSED_COUNT,
    LATE_COUNT,
).group_by(AttendanceRecord.pupil_id, AttendanceRecord.date)


def get_class_register(
    caller: Caller, class_id: UUID, query: ClassRegisterQuery
) -> ClassRegisterResponse:
    class_group, school = get_reported_class(caller, class_id, query.school_id)
    month = get_report_periods([school], Period.MONTH, query.date).span
    counts_by_date = fetch_counts_by_date(class_group, month.dates)
    roll_dates = sorted(counts_by_date)

    days = fetch_class_records(_SELECT_DAY_COUNTS, class_group, month.dates)
    days_by_pupil_id = group_by_key((day.pupil_id, day) for day in days)
    enrollments = _fetch_last_enrollments(class_id, month.dates)
    ended_enrollments = {
        pupil_id: enrollment
        for pupil_id, enrollment in enrollments.items()
        if enrollment.end_date and enrollment.end_date - ONE_DAY in month.dates
    }
    pupil_ids = {*enrollments, *days_by_pupil_id}
    pupils = db.session.scalars(
        select(Pupil).where(Pupil.id.in_(pupil_ids)).order_by(Pupil.sort_key, Pupil.id)
    )

    return ClassRegisterResponse.from_period(
        month,
        attendance_rate=sum_gender_counts(counts_by_date.values()).attendance_rate,
        roll_dates=roll_dates,
        pupils=[
            _build_pupil_row(
                pupil, days_by_pupil_id[pupil.id], roll_dates, ended_enrollments.get(pupil.id)
            )
            for pupil in pupils
        ],
    )


def _fetch_last_enrollments(class_id: UUID, dates: DateRange) -> dict[UUID, Enrollment]:
    """Return each pupil's last enrollment in the class during dates, by pupil id."""
    enrollments = db.session.scalars(
        select(Enrollment)
        .filter_by(class_id=class_id)
        .where(build_enrolled_condition(dates.start_date, dates.end_date))
        .order_by(Enrollment.end_date.nulls_last())
    )
    return {enrollment.pupil_id: enrollment for enrollment in enrollments}


def _build_pupil_row(
    pupil: Pupil,
    days: Sequence[_DayCounts],
    roll_dates: Sequence[date],
    ended_enrollment: Enrollment | None,
) -> RegisterPupilResponse:
    statuses = {
        day: classify_attendance_day(
            record_count=record_count,
            absent_count=absent_count,
            unexcused_count=absent_count - excused_count,
            late_count=late_count,
        )
        for _, day, record_count, absent_count, excused_count, late_count in days
    }
    total_absent_count = sum(day.absent_count for day in days)
    return RegisterPupilResponse.from_entity(
        pupil,
        pupil_id=pupil.id,
        day_statuses=[statuses.get(day) for day in roll_dates],
        partly_excused_dates=sorted(
            day.date
            for day in days
            if is_partly_excused(
                statuses[day.date], record_count=day.record_count, absent_count=day.absent_count
            )
        ),
        exit_date=ended_enrollment.end_date if ended_enrollment else None,
        has_left_school=bool(ended_enrollment and ended_enrollment.exit_reason),
        absent_count=total_absent_count,
        excused_count=sum(day.excused_count for day in days),
        late_count=sum(day.late_count for day in days),
        attendance_rate=calculate_attendance_rate(
            record_count=sum(day.record_count for day in days), absent_count=total_absent_count
        ),
    )
