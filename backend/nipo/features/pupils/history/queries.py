"""A pupil's calendar, and the figures behind their rate and risk."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.database.session import db
from nipo.features.aggregates.rules_attendance_days import classify_attendance_day
from nipo.features.excuses.queries import can_create_excuse
from nipo.features.members.parent_links.queries_parent_contacts import list_parent_contacts
from nipo.features.pupils.history.schemas import (
    PupilAttendanceSummaryResponse,
    PupilCalendarQuery,
    PupilCalendarResponse,
    PupilDayResponse,
    PupilSummaryQuery,
)
from nipo.integrations.clock import get_today
from nipo.models import IS_UNRESOLVED_ALERT, Alert, AttendanceDay, Pupil
from nipo.rules.enums import AlertKind, Role
from nipo.rules.outcomes import HIGH_RISK_RATE_PCT
from nipo.rules.periods import DateRange, get_month_range


def fetch_days_by_pupil_id(
    pupil_ids: Collection[UUID], dates: DateRange
) -> defaultdict[UUID, list[PupilDayResponse]]:
    days = db.session.scalars(
        select(AttendanceDay)
        .where(
            AttendanceDay.pupil_id.in_(pupil_ids),
            AttendanceDay.date.between(dates.start_date, dates.end_date),
        )
        .order_by(AttendanceDay.date)
    )
    days_by_pupil_id = defaultdict(list)
    for day in days:
        status = classify_attendance_day(
            record_count=day.record_count,
            absent_count=day.absent_count,
            unexcused_count=day.unexcused_count,
            late_count=day.late_count,
        )
        days_by_pupil_id[day.pupil_id].append(
            PupilDayResponse(date=day.date, status=status, absent_count=day.absent_count)
        )
    return days_by_pupil_id


def fetch_unresolved_alert_kinds(
    pupil_ids: Collection[UUID],
) -> defaultdict[UUID, list[AlertKind]]:
    rows = db.session.execute(
        select(Alert.pupil_id, Alert.kind)
        .where(Alert.pupil_id.in_(pupil_ids), IS_UNRESOLVED_ALERT)
        .order_by(Alert.kind.desc())
    )
    kinds_by_pupil_id = defaultdict(list)
    for pupil_id, kind in rows:
        kinds_by_pupil_id[pupil_id].append(kind)
    return kinds_by_pupil_id


def get_pupil_calendar(
    caller: Caller, pupil_id: UUID, query: PupilCalendarQuery
) -> PupilCalendarResponse:
    pupil = get_entity(Pupil, pupil_id, school_id=query.school_id)
    school = caller.require_role(pupil.school_id, *Role).school
    month = get_month_range(query.date or get_today(school.timezone))
    first_record_date = db.session.scalar(
        select(AttendanceDay.date)
        .where(AttendanceDay.pupil_id == pupil.id)
        .order_by(AttendanceDay.date)
        .limit(1)
    )
    return PupilCalendarResponse(
        days=fetch_days_by_pupil_id([pupil.id], month)[pupil.id],
        first_record_date=first_record_date,
    )


def get_pupil_summary(
    caller: Caller, pupil_id: UUID, query: PupilSummaryQuery
) -> PupilAttendanceSummaryResponse:
    pupil = get_entity(Pupil, pupil_id, school_id=query.school_id)
    return PupilAttendanceSummaryResponse(
        term_record_count=pupil.term_record_count,
        term_absent_count=pupil.term_absent_count,
        consecutive_absent_day_count=pupil.consecutive_absent_day_count,
        open_alert_kinds=fetch_unresolved_alert_kinds([pupil.id])[pupil.id],
        high_risk_rate_pct=HIGH_RISK_RATE_PCT,
        can_create_excuse=can_create_excuse(caller, pupil),
        parent_contacts=list_parent_contacts(caller, pupil),
    )
