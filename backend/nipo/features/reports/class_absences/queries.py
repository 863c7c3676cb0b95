"""The absences and late arrivals recorded in one class, by day and by pupil."""

from uuid import UUID

from sqlalchemy import select

from nipo.access.caller import Caller
from nipo.features.aggregates.queries import ABSENT_COUNT, EXCUSED_COUNT, LATE_COUNT
from nipo.features.aggregates.rules import sum_gender_counts
from nipo.features.reports.class_absences.schemas import (
    ClassAbsenceDayResponse,
    ClassAbsencesQuery,
    ClassAbsencesResponse,
    PupilAbsenceCountsResponse,
)
from nipo.features.reports.queries import (
    fetch_class_records,
    fetch_counts_by_date,
    get_report_periods,
    get_reported_class,
)
from nipo.models import IS_ABSENT_OR_LATE, AttendanceRecord, Pupil
from nipo.rules.grouping import group_by_key

_SELECT_PUPIL_COUNTS = (
    select(
        Pupil.id.label("pupil_id"),
        Pupil.first_name,
        Pupil.last_name,
        ABSENT_COUNT,
        EXCUSED_COUNT,
        LATE_COUNT,
    )
    .where(IS_ABSENT_OR_LATE, Pupil.id == AttendanceRecord.pupil_id)
    .group_by(Pupil.id)
    .order_by(ABSENT_COUNT.desc(), Pupil.sort_key, Pupil.id)
)
_SELECT_DAILY_PUPIL_COUNTS = _SELECT_PUPIL_COUNTS.add_columns(AttendanceRecord.date).group_by(
    AttendanceRecord.date
)


def get_class_absences(
    caller: Caller, class_id: UUID, query: ClassAbsencesQuery
) -> ClassAbsencesResponse:
    class_group, school = get_reported_class(caller, class_id)
    period = get_report_periods([school], query.period, query.date).span
    counts_by_date = fetch_counts_by_date(class_group, period.dates)
    total_counts = sum_gender_counts(counts_by_date.values())
    rows = fetch_class_records(_SELECT_DAILY_PUPIL_COUNTS, class_group, period.dates)
    pupils_by_date = group_by_key(
        (row.date, PupilAbsenceCountsResponse.model_validate(row)) for row in rows
    )

    return ClassAbsencesResponse.from_period(
        period,
        school_id=school.id,
        class_name=class_group.name,
        class_year=class_group.year,
        attendance_rate=total_counts.attendance_rate,
        absent_count=total_counts.absent_count,
        days=[
            ClassAbsenceDayResponse(
                date=day, attendance_rate=counts.attendance_rate, pupils=pupils_by_date[day]
            )
            for day, counts in sorted(counts_by_date.items(), reverse=True)
        ],
        pupils=list(fetch_class_records(_SELECT_PUPIL_COUNTS, class_group, period.dates)),
    )
