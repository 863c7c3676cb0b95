from datetime import date

from sqlalchemy import Subquery, func, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import build_class_scope
from nipo.database.access import bypass_row_policies
from nipo.database.pagination import fetch_page
from nipo.features.reports.missing_rolls.schemas import (
    MissingRollPage,
    MissingRollQuery,
    MissingRollRangeQuery,
    MissingRollResponse,
    TeacherMissingRollCountPage,
    TeacherMissingRollCountResponse,
)
from nipo.features.timetable.expected_rolls.queries import select_missing_lessons
from nipo.features.timetable.lessons.queries import select_first_supervisor_id
from nipo.models import ClassGroup, Member, PupilGroup, School, Substitution
from nipo.rules.periods import DateRange


def list_missing_rolls(caller: Caller, query: MissingRollQuery) -> MissingRollPage:
    missing_roll = _select_missing_rolls(caller, query)
    statement = (
        select(
            missing_roll, ClassGroup.name.label("class_name"), PupilGroup.name.label("group_name")
        )
        .join_from(missing_roll, ClassGroup, ClassGroup.id == missing_roll.c.class_id)
        .outerjoin(PupilGroup, PupilGroup.id == missing_roll.c.group_id)
    )
    if query.teacher_member_id:
        get_entity(Member, query.teacher_member_id, school_id=query.school_id)
        statement = statement.where(missing_roll.c.teacher_member_id == query.teacher_member_id)

    order_by = [missing_roll.c.date, missing_roll.c.start, missing_roll.c.slot_id]
    with bypass_row_policies():
        rows, next_cursor = fetch_page(statement, query, order_by, descending=True)
    items = [MissingRollResponse.model_validate(row) for row in rows]
    return MissingRollPage(items=items, next_cursor=next_cursor)


def count_missing_rolls_by_teacher(
    caller: Caller, query: MissingRollRangeQuery
) -> TeacherMissingRollCountPage:
    missing_roll = _select_missing_rolls(caller, query)
    teacher_columns = (missing_roll.c.teacher_member_id, missing_roll.c.teacher_name)
    teacher = (
        select(*teacher_columns, func.count().label("missing_count"))
        .where(missing_roll.c.teacher_member_id.is_not(None))
        .group_by(*teacher_columns)
        .subquery()
    )
    order_by = [teacher.c.missing_count, teacher.c.teacher_member_id]
    with bypass_row_policies():
        rows, next_cursor = fetch_page(select(teacher), query, order_by, descending=True)
    items = [TeacherMissingRollCountResponse.model_validate(row) for row in rows]
    return TeacherMissingRollCountPage(items=items, next_cursor=next_cursor)


def _select_missing_rolls(caller: Caller, query: MissingRollRangeQuery) -> Subquery:
    schools = caller.require_schools(query.school_id, Permission.READ_MISSING_ROLLS)
    start_date = query.start_date or min(school.term_start for school in schools)
    lesson = select_missing_lessons(schools, DateRange(start_date, query.end_date or date.max))
    substitute_id = select(Substitution.teacher_member_id).where(
        Substitution.school_id == lesson.c.school_id,
        Substitution.date == lesson.c.date,
        Substitution.slot_id == lesson.c.id,
    )
    teacher_id = func.coalesce(
        substitute_id.scalar_subquery(),
        lesson.c.teacher_member_id,
        select_first_supervisor_id(lesson.c.class_id),
    )
    statement = select(
        *lesson.c["school_id", "class_id", "group_id", "date", "subject", "start", "end"],
        lesson.c.register_kind,
        lesson.c.id.label("slot_id"),
        Member.id.label("teacher_member_id"),
        Member.display_name.label("teacher_name"),
    ).join_from(lesson, Member, Member.id == teacher_id, isouter=True)
    class_ids = select(ClassGroup.id).where(
        build_class_scope(caller, Permission.READ_MISSING_ROLLS)
    )
    statement = statement.where(lesson.c.class_id.in_(class_ids))
    if query.start_date is None:
        term_start = select(School.term_start).where(School.id == lesson.c.school_id)
        statement = statement.where(lesson.c.date >= term_start.scalar_subquery())
    return statement.subquery()
