"""Counts of girls and boys by school, from enrollments and attendance days."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.orm import aliased

from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.cases.withdrawals.rules import AWAY_REASONS
from nipo.features.pupils.queries import PUPIL_COUNTS_BY_GENDER
from nipo.features.reports.queries import ReportScope
from nipo.features.reports.schemas import GenderTotalsResponse
from nipo.features.timetable.lessons.queries import build_enrolled_condition
from nipo.integrations.clock import get_today
from nipo.models import AttendanceDay, ClassDay, ClassGroup, Enrollment, Pupil, TimetableSlot
from nipo.models.expressions import build_attendance_permille
from nipo.rules.enums import ExitReason
from nipo.rules.outcomes import CHRONIC_ABSENCE_MAX_RATE_PCT

_later_enrollment = aliased(Enrollment)
_RETURN_DATE = (
    select(func.min(_later_enrollment.start_date))
    .where(
        _later_enrollment.pupil_id == Enrollment.pupil_id,
        _later_enrollment.id != Enrollment.id,
        _later_enrollment.start_date >= Enrollment.end_date,
    )
    .scalar_subquery()
)


# An official cannot read cases, and a policy check for each pupil doubles the time.
@bypass_row_policies()
def count_pupils_by_school(
    conditions: Iterable[ColumnElement[bool]],
) -> defaultdict[UUID, GenderTotalsResponse]:
    """Count the pupils who match one of conditions, each for other permitted schools."""
    statement = select(Pupil.school_id, *PUPIL_COUNTS_BY_GENDER).group_by(Pupil.school_id)
    totals = {
        school_id: GenderTotalsResponse(girls_count=girls_count, boys_count=boys_count)
        for condition in conditions
        for school_id, girls_count, boys_count in db.session.execute(statement.where(condition))
    }
    return defaultdict(lambda: GenderTotalsResponse(girls_count=0, boys_count=0), totals)


def build_enrolled_pupil_condition(scope: ReportScope) -> ColumnElement[bool]:
    """Match the pupils who are enrolled on the scope's last date."""
    end_date = scope.dates.end_date
    pupil_ids = select(Enrollment.pupil_id).where(
        Enrollment.class_id.in_(scope.select_class_ids()),
        build_enrolled_condition(end_date, end_date),
    )
    if all(end_date < get_today(school.timezone) for school in scope.schools):
        # A class's first pupils have no start date, which would count them in every earlier period.
        started_class_ids = scope.select_class_ids().where(
            exists().where(ClassDay.class_id == ClassGroup.id, ClassDay.date <= end_date)
            | exists().where(
                TimetableSlot.class_id == ClassGroup.id, TimetableSlot.created_date <= end_date
            )
        )
        pupil_ids = pupil_ids.where(
            Enrollment.start_date.is_not(None) | Enrollment.class_id.in_(started_class_ids)
        )
    return Pupil.id.in_(pupil_ids)


def build_chronic_absence_condition(scope: ReportScope) -> ColumnElement[bool]:
    """Pupil.attendance_rate covers the current term only, so this sums attendance days."""
    permille = build_attendance_permille(
        func.sum(AttendanceDay.record_count), func.sum(AttendanceDay.absent_count)
    )
    period_permille = select(permille).where(
        AttendanceDay.pupil_id == Pupil.id, scope.build_date_condition(AttendanceDay.date)
    )
    return and_(
        build_enrolled_pupil_condition(scope),
        period_permille.scalar_subquery() <= 10 * CHRONIC_ABSENCE_MAX_RATE_PCT,
    )


def build_dropout_condition(scope: ReportScope) -> ColumnElement[bool]:
    """Match the pupils who dropped out in the scope's dates, and did not return by its end."""
    return Pupil.id.in_(
        select(Enrollment.pupil_id).where(
            Enrollment.school_id.in_(scope.school_ids),
            Enrollment.exit_reason == ExitReason.DROPOUT,
            scope.build_date_condition(Enrollment.end_date),
            func.coalesce(_RETURN_DATE, date.max) > scope.dates.end_date,
        )
    )


def build_return_condition(scope: ReportScope) -> ColumnElement[bool]:
    """Match the pupils who were re-enrolled in the scope's dates, after a leave or a dropout."""
    return Pupil.id.in_(
        select(Enrollment.pupil_id).where(
            Enrollment.school_id.in_(scope.school_ids),
            Enrollment.exit_reason.in_(AWAY_REASONS),
            scope.build_date_condition(_RETURN_DATE),
        )
    )
