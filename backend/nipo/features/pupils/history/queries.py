"""A pupil's calendar and absences, and the counts behind their rate and risk."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import and_, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import has_pupil_permission
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.aggregates.rules import classify_attendance_day, is_partly_excused
from nipo.features.alerts.queries import fetch_unresolved_alert_kinds
from nipo.features.excuses.queries import (
    build_coverage_condition,
    find_last_excused_date,
    list_excused_dates,
)
from nipo.features.excuses.schemas import ExcuseSummaryResponse
from nipo.features.members.parent_links.queries import list_parent_contacts
from nipo.features.pupils.history.schemas import (
    PupilAbsencePage,
    PupilAbsenceQuery,
    PupilAbsenceResponse,
    PupilAttendanceSummaryResponse,
    PupilCalendarQuery,
    PupilCalendarResponse,
    PupilDayResponse,
    PupilSummaryQuery,
)
from nipo.integrations.clock import get_today
from nipo.models import (
    IS_ABSENT_OR_LATE,
    AttendanceDay,
    AttendanceRecord,
    Excuse,
    Member,
    Pupil,
    TimetableSlot,
)
from nipo.rules.enums import ExcuseState
from nipo.rules.grouping import group_by_key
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
            PupilDayResponse(
                date=day.date,
                status=status,
                absent_count=day.absent_count,
                is_partly_excused=is_partly_excused(
                    status, record_count=day.record_count, absent_count=day.absent_count
                ),
            )
        )
    return days_by_pupil_id


def get_pupil_calendar(
    caller: Caller, pupil_id: UUID, query: PupilCalendarQuery
) -> PupilCalendarResponse:
    pupil = get_entity(Pupil, pupil_id, school_id=query.school_id)
    school = caller.require_member(pupil.school_id, Permission.READ_PUPILS).school
    today = get_today(school.timezone)
    month = get_month_range(query.date or today)
    first_record_date = db.session.scalar(
        select(AttendanceDay.date)
        .where(AttendanceDay.pupil_id == pupil.id)
        .order_by(AttendanceDay.date)
        .limit(1)
    )
    return PupilCalendarResponse(
        days=fetch_days_by_pupil_id([pupil.id], month)[pupil.id],
        excused_dates=list_excused_dates(
            pupil.id, DateRange(max(today, month.start_date), month.end_date)
        ),
        first_record_date=first_record_date,
        last_excused_date=find_last_excused_date(pupil.id),
    )


def get_pupil_summary(
    caller: Caller, pupil_id: UUID, query: PupilSummaryQuery
) -> PupilAttendanceSummaryResponse:
    pupil = get_entity(Pupil, pupil_id, school_id=query.school_id)
    return PupilAttendanceSummaryResponse.from_entity(
        pupil,
        open_alert_kinds=fetch_unresolved_alert_kinds([pupil.id])[pupil.id],
        high_risk_rate_pct=HIGH_RISK_RATE_PCT,
        can_create_excuse=has_pupil_permission(caller, Permission.SUBMIT_EXCUSE, pupil.id),
        parent_contacts=list_parent_contacts(caller, pupil),
    )


_NOTE_PRECEDENCE = (ExcuseState.ACCEPTED, ExcuseState.PENDING, ExcuseState.DECLINED)

_SELECT_ABSENCES = (
    select(
        AttendanceRecord.date,
        AttendanceRecord.slot_id,
        AttendanceRecord.status,
        AttendanceRecord.excused,
        TimetableSlot.subject,
        TimetableSlot.start,
        TimetableSlot.end,
        AttendanceDay.record_count.label("day_record_count"),
    )
    .join(TimetableSlot, TimetableSlot.id == AttendanceRecord.slot_id)
    .join(
        AttendanceDay,
        and_(
            AttendanceDay.pupil_id == AttendanceRecord.pupil_id,
            AttendanceDay.date == AttendanceRecord.date,
        ),
    )
    .where(IS_ABSENT_OR_LATE)
)


_SELECT_COVERING_EXCUSES = (
    select(
        AttendanceRecord.date.label("record_date"),
        AttendanceRecord.slot_id.label("record_slot_id"),
        Member.role.label("author_role"),
        *Excuse.__table__.columns["id", "start_date", "end_date", "slot_id", "note", "state"],
    )
    .select_from(Excuse)
    .join(
        AttendanceRecord,
        build_coverage_condition(
            AttendanceRecord.pupil_id, AttendanceRecord.date, AttendanceRecord.slot_id
        ),
    )
    .outerjoin(Member, Member.id == Excuse.author_member_id)
    .where(IS_ABSENT_OR_LATE)
    .order_by(Excuse.created_at.desc(), Excuse.id)
)


def list_pupil_absences(pupil_id: UUID, query: PupilAbsenceQuery) -> PupilAbsencePage:
    get_entity(Pupil, pupil_id, school_id=query.school_id)
    statement = _SELECT_ABSENCES.where(AttendanceRecord.pupil_id == pupil_id)
    if query.date:
        statement = statement.where(AttendanceRecord.date == query.date)
    order_by = [AttendanceRecord.date, TimetableSlot.start, AttendanceRecord.slot_id]
    # Whoever reads a pupil reads all their records, but a parent cannot read the slots of their
    # child's former class, and the join would drop those absences.
    with bypass_row_policies():
        rows, next_cursor = fetch_page(statement, query, order_by, descending=True)
    if not rows:
        return PupilAbsencePage(items=[], next_cursor=None)

    excuses_by_lesson = _fetch_excuses_by_lesson(pupil_id, DateRange(rows[-1].date, rows[0].date))
    items = []
    for row in rows:
        excuses = excuses_by_lesson[row.date, row.slot_id]
        note = _find_displayed_note(excuses)
        items.append(PupilAbsenceResponse(**row._asdict(), excuses=excuses, excuse_note=note))
    return PupilAbsencePage(items=items, next_cursor=next_cursor)


def _fetch_excuses_by_lesson(
    pupil_id: UUID, dates: DateRange
) -> defaultdict[tuple[date, UUID], list[ExcuseSummaryResponse]]:
    statement = _SELECT_COVERING_EXCUSES.where(
        Excuse.pupil_id == pupil_id, AttendanceRecord.date.between(dates.start_date, dates.end_date)
    )
    return group_by_key(
        ((row.record_date, row.record_slot_id), ExcuseSummaryResponse.model_validate(row))
        for row in db.session.execute(statement)
    )


def _find_displayed_note(excuses: Sequence[ExcuseSummaryResponse]) -> str | None:
    ranked_excuses = sorted(excuses, key=lambda excuse: _NOTE_PRECEDENCE.index(excuse.state))
    return next((excuse.note for excuse in ranked_excuses if excuse.note), None)
