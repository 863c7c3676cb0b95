from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, select, true, union_all

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.pagination import fetch_page
from nipo.database.scopes import IS_TAUGHT_SLOT, supervised_class
from nipo.database.session import db
from nipo.database.sql_functions import SubtractDays
from nipo.errors import InaccessibleIdError
from nipo.features.timetable.groups.queries import list_other_group_ids
from nipo.features.timetable.lessons.queries import (
    IS_REGISTER,
    list_suspensions,
    select_first_supervisor_id,
)
from nipo.features.timetable.schemas import (
    OpenDateRangeResponse,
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
_TEACHER_ID = case(
    (IS_REGISTER, select_first_supervisor_id(TimetableSlot.class_id)),
    else_=TimetableSlot.teacher_member_id,
)
SELECT_SLOTS = (
    select(
        *(
            column
            for column in TimetableSlot.__table__.columns
            if column.key != "teacher_member_id"
        ),
        Member.id.label("teacher_member_id"),
        ClassGroup.name.label("class_name"),
        Member.display_name.label("teacher_name"),
        PupilGroup.name.label("group_name"),
    )
    .join_from(TimetableSlot, ClassGroup, ClassGroup.id == TimetableSlot.class_id)
    .outerjoin(Member, Member.id == _TEACHER_ID)
    .outerjoin(PupilGroup, PupilGroup.id == TimetableSlot.group_id)
)


def build_slot_response(row: object) -> TimetableSlotResponse:
    """row is one of SELECT_SLOTS."""
    slot = TimetableSlotResponse.model_validate(row)
    periods = list_suspensions(db.session.get_one(School, slot.school_id), slot.register_kind)
    slot.suspensions = [OpenDateRangeResponse.model_validate(period) for period in periods]
    return slot


def get_slot(slot_id: UUID) -> TimetableSlotResponse:
    row = db.session.execute(SELECT_SLOTS.where(TimetableSlot.id == slot_id)).one_or_none()
    if row is None:
        raise InaccessibleIdError(TimetableSlot.__tablename__, slot_id)
    return build_slot_response(row)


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
        statement = statement.where(_build_teacher_condition(query.teacher_member_id))

    order_by = [TimetableSlot.weekday, TimetableSlot.start, TimetableSlot.id]
    rows, next_cursor = fetch_page(statement, query, order_by)
    items = [build_slot_response(row) for row in rows]
    return TimetableSlotPage(items=items, next_cursor=next_cursor)


def _build_teacher_condition(member_id: UUID) -> ColumnElement[bool]:
    """Match the member's lessons, and the registers of the classes that they supervise."""
    class_ids = select(supervised_class.c.class_id).filter_by(member_id=member_id)
    slot_ids = select(TimetableSlot.id).correlate(None)
    return TimetableSlot.id.in_(
        union_all(
            slot_ids.filter_by(teacher_member_id=member_id),
            slot_ids.where(IS_REGISTER, TimetableSlot.class_id.in_(class_ids)),
        )
    )


def list_subjects(caller: Caller, query: SubjectQuery) -> SubjectPage:
    statement = (
        select(TimetableSlot.subject.label("name"), func.count().label("slot_count"))
        .where(
            caller.build_school_filter(
                TimetableSlot.school_id, query.school_id, Permission.MANAGE_TIMETABLE
            ),
            true() if query.include_ended else _IS_CURRENT,
            ~IS_REGISTER,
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
