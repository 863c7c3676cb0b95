from datetime import date
from uuid import UUID

from sqlalchemy import Select, func, literal, select, union_all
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
from nipo.features.timetable.expected_rolls.queries import build_roll_condition
from nipo.models import (
    IS_PENDING_SUBMISSION,
    ClassDay,
    ClassGroup,
    RollSubmission,
    SchoolClosure,
    Term,
    TimetableSlot,
)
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
    """A lesson whose only roll awaits approval counts as a roll with no absence."""
    caller.require_member(query.school_id, Permission.MANAGE_SCHOOL)
    day = union_all(_select_saved_days(query), _select_pending_lessons(query)).subquery()
    rows = db.session.execute(
        select(
            ClassGroup.id.label("class_id"),
            ClassGroup.name.label("class_name"),
            func.min(day.c.date).label("start_date"),
            func.max(day.c.date).label("end_date"),
            func.sum(day.c.roll_count).label("roll_count"),
            func.sum(day.c.absent_count).label("absent_count"),
        )
        .join(day, day.c.class_id == ClassGroup.id)
        .group_by(ClassGroup.id)
        .order_by(ClassGroup.sort_key, ClassGroup.id)
    )
    items = [CoveredRollCountResponse.model_validate(row) for row in rows]
    return CoveredRollCountPage(items=items, next_cursor=None)


def _select_saved_days(query: CoveredRollQuery) -> Select[UUID, date, int, int]:
    absent_count = (ClassDay.girls_absent_count + ClassDay.boys_absent_count).label("absent_count")
    return select(ClassDay.class_id, ClassDay.date, ClassDay.roll_count, absent_count).where(
        ClassDay.class_id.in_(select(ClassGroup.id).filter_by(school_id=query.school_id)),
        ClassDay.date.between(query.start_date, query.end_date),
    )


def _select_pending_lessons(query: CoveredRollQuery) -> Select[UUID, date, int, int]:
    has_roll = build_roll_condition(RollSubmission.date)
    return (
        select(TimetableSlot.class_id, RollSubmission.date, literal(1), literal(0))
        .join_from(RollSubmission, TimetableSlot, TimetableSlot.id == RollSubmission.slot_id)
        .where(RollSubmission.school_id == query.school_id, IS_PENDING_SUBMISSION, ~has_roll)
        .where(RollSubmission.date.between(query.start_date, query.end_date))
        .group_by(TimetableSlot.id, RollSubmission.date)
    )
