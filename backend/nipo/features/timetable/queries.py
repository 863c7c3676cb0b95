from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select, true

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.pagination import fetch_page
from nipo.database.scopes import IS_TAUGHT_SLOT
from nipo.database.session import db
from nipo.database.sql_functions import SubtractDays
from nipo.errors import InaccessibleIdError
from nipo.features.timetable.groups.queries import list_other_group_ids
from nipo.features.timetable.schemas import (
    SubjectPage,
    SubjectQuery,
    SubjectResponse,
    TimetableSlotPage,
    TimetableSlotQuery,
    TimetableSlotResponse,
)
from nipo.models import ClassGroup, Member, Pupil, PupilGroup, School, TimetableSlot
from nipo.rules.periods import TEACHER_ROLL_MAX_AGE_DAYS

_IS_CURRENT = TimetableSlot.valid_until.is_(None)
SELECT_SLOTS = (
    select(
        *TimetableSlot.__table__.columns,
        ClassGroup.name.label("class_name"),
        Member.display_name.label("teacher_name"),
        PupilGroup.name.label("group_name"),
    )
    .join(ClassGroup, ClassGroup.id == TimetableSlot.class_id)
    .join(Member, Member.id == TimetableSlot.teacher_member_id)
    .outerjoin(PupilGroup, PupilGroup.id == TimetableSlot.group_id)
)


def get_slot(slot_id: UUID) -> TimetableSlotResponse:
    row = db.session.execute(SELECT_SLOTS.where(TimetableSlot.id == slot_id)).one_or_none()
    if row is None:
        raise InaccessibleIdError(TimetableSlot.__tablename__, slot_id)
    return TimetableSlotResponse.model_validate(row)


def list_slots(caller: Caller, query: TimetableSlotQuery) -> TimetableSlotPage:
    is_listed = IS_TAUGHT_SLOT if query.include_ended else _IS_CURRENT
    if query.include_recently_ended:
        is_listed |= build_recent_date_condition(TimetableSlot.valid_until, TimetableSlot.school_id)
    statement = SELECT_SLOTS.where(
        caller.build_school_filter(
            TimetableSlot.school_id, query.school_id, Permission.READ_TIMETABLE
        ),
        is_listed,
    )
    if query.class_id:
        get_entity(ClassGroup, query.class_id, school_id=query.school_id)
        statement = statement.where(TimetableSlot.class_id == query.class_id)
    if query.pupil_id:
        pupil = get_entity(Pupil, query.pupil_id, school_id=query.school_id)
        statement = statement.where(
            TimetableSlot.class_id == pupil.class_id,
            PupilGroup.id.is_(None) | PupilGroup.id.not_in(list_other_group_ids(pupil)),
        )
    if query.teacher_member_id:
        get_entity(Member, query.teacher_member_id, school_id=query.school_id)
        statement = statement.where(TimetableSlot.teacher_member_id == query.teacher_member_id)

    order_by = [TimetableSlot.weekday, TimetableSlot.start, TimetableSlot.id]
    rows, next_cursor = fetch_page(statement, query, order_by)
    items = [TimetableSlotResponse.model_validate(row) for row in rows]
    return TimetableSlotPage(items=items, next_cursor=next_cursor)


def list_subjects(caller: Caller, query: SubjectQuery) -> SubjectPage:
    statement = (
        select(TimetableSlot.subject.label("name"), func.count().label("slot_count"))
        .where(
            caller.build_school_filter(
                TimetableSlot.school_id, query.school_id, Permission.MANAGE_TIMETABLE
            ),
            true() if query.include_ended else _IS_CURRENT,
        )
        .group_by(TimetableSlot.subject)
    )
    rows, next_cursor = fetch_page(statement, query, [TimetableSlot.subject])
    items = [SubjectResponse.model_validate(row) for row in rows]
    return SubjectPage(items=items, next_cursor=next_cursor)


def build_recent_date_condition(
    day: SQLColumnExpression[date | None], school_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Match the dates for which a teacher can still submit a roll, and later ones."""
    earliest_date = select(SubtractDays(School.counts_as_of_date, TEACHER_ROLL_MAX_AGE_DAYS))
    return day >= earliest_date.where(School.id == school_id).scalar_subquery()
