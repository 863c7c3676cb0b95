"""The absences and late arrivals recorded in one class, by day and by pupil."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import Join, and_, func, select

from nipo.errors import ForbiddenError
from nipo.models import AttendanceRecord, ClassDay, ClassGroup, Pupil, Roll
from nipo.queries.caller import Caller
from nipo.queries.entities import get_entity
from nipo.queries.report_scope import (
    END_DATE,
    SCHOOL_IDS,
    START_DATE,
    fetch_report_rows,
    get_period_dates,
    get_report_periods,
    list_reported_class_ids,
)
from nipo.queries.roll_sums import SUMS_BY_DATE, sum_roll_counts
from nipo.rules.enums import STAFF_ROLES, AttendanceStatus
from nipo.rules.gender_counts import sum_gender_counts
from nipo.schemas.class_absences import (
    ClassAbsenceDayResponse,
    ClassAbsencesQuery,
    ClassAbsencesResponse,
    PupilAbsenceCountsResponse,
)

_IS_ABSENT = AttendanceRecord.status == AttendanceStatus.ABSENT
_ABSENT_COUNT = func.count().filter(_IS_ABSENT).label("absent_count")
_SELECT_PUPIL_COUNTS = (
    select(
        Pupil.id.label("pupil_id"),
        Pupil.first_name,
        Pupil.last_name,
        _ABSENT_COUNT,
        func.count().filter(_IS_ABSENT, AttendanceRecord.excused).label("excused_count"),
        func.count().filter(~_IS_ABSENT).label("late_count"),
    )
    .where(
        AttendanceRecord.status.in_([AttendanceStatus.ABSENT, AttendanceStatus.LATE]),
        Pupil.id == AttendanceRecord.pupil_id,
    )
    .group_by(Pupil.id)
    .order_by(_ABSENT_COUNT.desc(), Pupil.sort_key, Pupil.id)
)
_SELECT_DAILY_PUPIL_COUNTS = _SELECT_PUPIL_COUNTS.add_columns(AttendanceRecord.date).group_by(
    AttendanceRecord.date
)


def get_class_absences(
    caller: Caller, class_id: UUID, query: ClassAbsencesQuery
) -> ClassAbsencesResponse:
    class_group = get_entity(ClassGroup, class_id)
    school = caller.require_role(class_group.school_id, *STAFF_ROLES).school
    if class_id not in list_reported_class_ids([school]):
        raise ForbiddenError(f"class_id={class_id} is not one of the teacher's classes")

    periods = get_report_periods([school], query.period, query.date)
    dates = get_period_dates(periods)
    counts_by_date = sum_roll_counts(SUMS_BY_DATE.where(ClassDay.class_id == class_id), dates)
    total_counts = sum_gender_counts(counts_by_date.values())
    records = _join_class_records(class_id)
    pupils_by_date: defaultdict[date, list[PupilAbsenceCountsResponse]] = defaultdict(list)
    for row in fetch_report_rows(_SELECT_DAILY_PUPIL_COUNTS.select_from(records), dates):
        pupils_by_date[row.date].append(PupilAbsenceCountsResponse.model_validate(row))

    return ClassAbsencesResponse.from_period(
        periods[school.id],
        school_id=school.id,
        class_name=class_group.name,
        attendance_rate=total_counts.attendance_rate,
        absent_count=total_counts.absent_count,
        days=[
            ClassAbsenceDayResponse(
                date=day, attendance_rate=counts.attendance_rate, pupils=pupils_by_date[day]
            )
            for day, counts in sorted(counts_by_date.items(), reverse=True)
        ],
        pupils=list(fetch_report_rows(_SELECT_PUPIL_COUNTS.select_from(records), dates)),
    )


def _join_class_records(class_id: UUID) -> Join:
    # Unless the rolls are materialized, SQLite reads the whole date range again for each one.
    roll = (
        select(Roll.slot_id, Roll.date)
        .where(Roll.school_id.in_(SCHOOL_IDS), Roll.class_id == class_id)
        .where(Roll.date.between(START_DATE, END_DATE))
        .cte("class_roll")
        .prefix_with("MATERIALIZED")
    )
    return roll.join(
        AttendanceRecord,
        and_(AttendanceRecord.slot_id == roll.c.slot_id, AttendanceRecord.date == roll.c.date),
    )
