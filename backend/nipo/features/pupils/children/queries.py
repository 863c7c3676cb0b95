"""The caller's linked children, with this week's attendance."""

from datetime import date

from sqlalchemy import func, select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.pagination import fetch_page
from nipo.features.aggregates.recent_days.queries import HAS_RETURNED_SINCE_ABSENCE
from nipo.features.alerts.queries import fetch_unresolved_alert_kinds
from nipo.features.excuses.queries import list_declined_excuses
from nipo.features.pupils.children.schemas import ChildPage, ChildResponse
from nipo.features.pupils.enrollments.queries import IS_LATEST_ENROLLMENT
from nipo.features.pupils.history.queries import fetch_days_by_pupil_id
from nipo.integrations.clock import get_today
from nipo.models import AttendanceDay, ClassGroup, Enrollment, Excuse, ParentLink, Pupil
from nipo.rules.enums import ExcuseState
from nipo.rules.periods import DateRange, get_week_range
from nipo.schemas.base import ListQuery

_PENDING_EXCUSE_COUNT = (
    select(func.count())
    .where(
        Excuse.pupil_id == ParentLink.pupil_id,
        Excuse.author_member_id == ParentLink.parent_member_id,
        Excuse.state == ExcuseState.PENDING,
    )
    .correlate(ParentLink)
    .label("pending_excuse_count")
)

_ABSENT_SINCE_DATE = (
    select(func.min(AttendanceDay.date))
    .where(
        AttendanceDay.pupil_id == Pupil.id,
        AttendanceDay.date > func.coalesce(Pupil.last_attended_date, date.min),
        Pupil.consecutive_absent_day_count > 0,
        ~HAS_RETURNED_SINCE_ABSENCE,
    )
    .correlate(Pupil)
    .label("absent_since_date")
)

_SELECT_CHILDREN = (
    select(
        Pupil.id,
        Pupil.school_id,
        Pupil.first_name,
        Pupil.last_name,
        Pupil.gender,
        Pupil.class_id,
        Pupil.withdrawn,
        Enrollment.expected_return_date,
        Pupil.consecutive_absent_day_count,
        ClassGroup.name.label("class_name"),
        _PENDING_EXCUSE_COUNT,
        _ABSENT_SINCE_DATE,
    )
    .join_from(Pupil, ParentLink, ParentLink.pupil_id == Pupil.id)
    .join(Enrollment, IS_LATEST_ENROLLMENT)
    .join(ClassGroup, ClassGroup.id == Pupil.class_id)
)


def list_children(caller: Caller, query: ListQuery) -> ChildPage:
    schools = caller.require_schools(query.school_id, Permission.READ_OWN_CHILDREN)
    parent_ids = [
        caller.require_member(school.id, Permission.READ_OWN_CHILDREN).id for school in schools
    ]
    statement = _SELECT_CHILDREN.where(ParentLink.parent_member_id.in_(parent_ids))
    rows, next_cursor = fetch_page(statement, query, [Pupil.sort_key, Pupil.id])

    # Schools in different time zones can be in different weeks.
    weeks = {school.id: get_week_range(get_today(school.timezone)) for school in schools}
    dates = DateRange(min(weeks.values()).start_date, max(weeks.values()).end_date)
    pupil_ids = [row.id for row in rows]
    days_by_pupil_id = fetch_days_by_pupil_id(pupil_ids, dates)
    alert_kinds_by_pupil_id = fetch_unresolved_alert_kinds(pupil_ids)
    declined_excuses = list_declined_excuses(parent_ids)

    items = []
    for row in rows:
        week = weeks[row.school_id]
        week_days = [day for day in days_by_pupil_id[row.id] if day.date in week]
        items.append(
            ChildResponse(
                **row._asdict(),
                week_start_date=week.start_date,
                declined_excuses=[item for item in declined_excuses if item.pupil_id == row.id],
                week_days=week_days,
                week_absent_count=sum(day.absent_count for day in week_days),
                open_alert_kinds=alert_kinds_by_pupil_id[row.id],
            )
        )
    return ChildPage(items=items, next_cursor=next_cursor)
