from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import require_pupil_member
from nipo.database.session import db
from nipo.features.aggregates.recent_days.queries import RECENT_DAY_COUNT, fetch_recent_days
from nipo.features.aggregates.recent_days.schemas import RecentDayResponse
from nipo.features.cases.assignment.queries import list_assignees
from nipo.features.cases.events.queries import list_events
from nipo.features.cases.next_steps.queries import fetch_next_steps
from nipo.features.cases.queries import build_case_responses, find_latest_case
from nipo.features.cases.timeline.schemas import (
    LastActionResponse,
    PupilTimelineResponse,
    TimelinePupilResponse,
)
from nipo.features.cases.withdrawals.queries import fetch_withdrawals
from nipo.features.members.parent_links.queries import list_parent_contacts
from nipo.integrations.clock import get_now, get_today
from nipo.models import AttendanceDay, ClassGroup, Pupil, PupilNote, School
from nipo.rules.periods import get_local_date
from nipo.rules.rates import calculate_attendance_rate

# About a term. The attendance since an older action says little about it.
MAX_ACTION_AGE = timedelta(days=90)


def get_timeline(caller: Caller, pupil_id: UUID) -> PupilTimelineResponse:
    pupil = get_entity(Pupil, pupil_id)
    school = require_pupil_member(caller, Permission.WORK_ON_CASES, pupil).school
    case = find_latest_case(pupil_id)
    days, last_action = _compare_attendance(school, pupil_id)
    class_name = get_entity(ClassGroup, pupil.class_id).name
    return PupilTimelineResponse(
        pupil=TimelinePupilResponse.from_entity(pupil, class_name=class_name),
        case=build_case_responses([case])[0] if case else None,
        next_step=fetch_next_steps([pupil_id]).get(pupil_id),
        withdrawal=fetch_withdrawals([pupil_id]).get(pupil_id),
        days=days,
        last_action=last_action,
        events=list_events(caller, school, pupil_id),
        parent_contacts=list_parent_contacts(caller, pupil) or [],
        assignees=list_assignees(pupil_id),
    )


def _compare_attendance(
    school: School, pupil_id: UUID
) -> tuple[list[RecentDayResponse], LastActionResponse | None]:
    """Return the days to show, and the rates around the last action that the caller may read."""
    day_count = MAX_ACTION_AGE.days + RECENT_DAY_COUNT
    days = fetch_recent_days([pupil_id], get_today(school.timezone), day_count)[pupil_id]
    note = db.session.execute(
        select(PupilNote.created_at, PupilNote.action)
        .where(PupilNote.pupil_id == pupil_id, PupilNote.action.is_not(None))
        .where(PupilNote.created_at > get_now() - MAX_ACTION_AGE)
        .order_by(PupilNote.created_at.desc())
    ).first()
    if note is None:
        return days[-RECENT_DAY_COUNT:], None

    action_date = get_local_date(note.created_at, school.timezone)
    days_before = [day for day in days if day.date <= action_date][-RECENT_DAY_COUNT:]
    days_since = [day for day in days if day.date > action_date]
    return days_before + days_since[-RECENT_DAY_COUNT:], LastActionResponse(
        date=action_date,
        action=note.action,
        rate_before=_fetch_rate(pupil_id, [day.date for day in days_before]),
        rate_since=_fetch_rate(pupil_id, [day.date for day in days_since]),
    )


def _fetch_rate(pupil_id: UUID, dates: list[date]) -> Decimal | None:
    if not dates:
        return None
    record_count, absent_count = db.session.execute(
        select(func.sum(AttendanceDay.record_count), func.sum(AttendanceDay.absent_count)).where(
            AttendanceDay.pupil_id == pupil_id, AttendanceDay.date.in_(dates)
        )
    ).one()
    return calculate_attendance_rate(record_count=record_count, absent_count=absent_count)
