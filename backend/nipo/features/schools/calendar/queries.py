from sqlalchemy import select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.pagination import fetch_page
from nipo.features.schools.calendar.schemas import CalendarPeriodPage, CalendarPeriodResponse
from nipo.models import CalendarPeriod
from nipo.schemas.base import ListQuery


def list_periods(
    caller: Caller, model: type[CalendarPeriod], query: ListQuery
) -> CalendarPeriodPage:
    statement = select(model).where(
        caller.build_school_filter(model.school_id, query.school_id, Permission.READ_SCHOOL)
    )
    rows, next_cursor = fetch_page(statement, query, [model.start_date, model.id])
    items = [CalendarPeriodResponse.model_validate(period) for (period,) in rows]
    return CalendarPeriodPage(items=items, next_cursor=next_cursor)
