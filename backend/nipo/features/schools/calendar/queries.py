from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.schools.calendar.schemas import (
    CalendarPeriodPage,
    CalendarPeriodResponse,
    ClosurePage,
    ClosureResponse,
    CoveredRollCountPage,
    CoveredRollCountResponse,
    CoveredRollQuery,
)
from nipo.models import ClassDay, ClassGroup, SchoolClosure, Term
from nipo.schemas.base import ListQuery


def list_terms(caller: Caller, query: ListQuery) -> CalendarPeriodPage:
    statement = select(Term).where(
        caller.build_school_filter(Term.school_id, query.school_id, Permission.READ_SCHOOL)
    )
    rows, next_cursor = fetch_page(statement, query, [Term.start_date, Term.id])
    items = [CalendarPeriodResponse.model_validate(term) for (term,) in rows]
    return CalendarPeriodPage(items=items, next_cursor=next_cursor)


def list_closures(caller: Caller, query: ListQuery) -> ClosurePage:
    statement = (
        select(SchoolClosure)
        .options(selectinload(SchoolClosure.classes))
        .where(
            caller.build_school_filter(
                SchoolClosure.school_id, query.school_id, Permission.READ_SCHOOL
            )
        )
    )
    rows, next_cursor = fetch_page(statement, query, [SchoolClosure.start_date, SchoolClosure.id])
    items = [ClosureResponse.model_validate(closure) for (closure,) in rows]
    return ClosurePage(items=items, next_cursor=next_cursor)


def count_covered_rolls(caller: Caller, query: CoveredRollQuery) -> CoveredRollCountPage:
    caller.require_member(query.school_id, Permission.MANAGE_SCHOOL)
    rows = db.session.execute(
        select(
            ClassGroup.id.label("class_id"),
            ClassGroup.name.label("class_name"),
            func.min(ClassDay.date).label("start_date"),
            func.max(ClassDay.date).label("end_date"),
            func.sum(ClassDay.roll_count).label("roll_count"),
            func.sum(ClassDay.girls_absent_count + ClassDay.boys_absent_count).label(
                "absent_count"
            ),
        )
        .join(ClassDay, ClassDay.class_id == ClassGroup.id)
        .where(ClassGroup.school_id == query.school_id)
        .where(ClassDay.date.between(query.start_date, query.end_date))
        .group_by(ClassGroup.id)
        .order_by(ClassGroup.sort_key)
    )
    items = [CoveredRollCountResponse.model_validate(row) for row in rows]
    return CoveredRollCountPage(items=items, next_cursor=None)
