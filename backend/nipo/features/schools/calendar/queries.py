from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, select

from nipo.access.caller import Caller
from nipo.database.pagination import fetch_page
from nipo.features.schools.calendar.schemas import CalendarPeriodPage, CalendarPeriodResponse
from nipo.models import CalendarPeriod
from nipo.rules.enums import Role
from nipo.schemas.base import ListQuery


def list_periods(
    caller: Caller, model: type[CalendarPeriod], query: ListQuery
) -> CalendarPeriodPage:
    statement = select(model).where(
        caller.build_school_filter(model.school_id, query.school_id, *Role)
    )
    rows, next_cursor = fetch_page(statement, query, [model.start_date, model.id])
    items = [CalendarPeriodResponse.model_validate(period) for (period,) in rows]
    return CalendarPeriodPage(items=items, next_cursor=next_cursor)


def contains_date(
    model: type[CalendarPeriod],
    school_id: UUID | SQLColumnExpression[UUID],
    day: date | SQLColumnExpression[date],
) -> ColumnElement[bool]:
    return and_(model.school_id == school_id, model.start_date <= day, model.end_date >= day)
