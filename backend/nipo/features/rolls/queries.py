from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Row, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.rolls.schemas import RollPage, RollQuery, RollResponse
from nipo.models import AttendanceRecord, Roll, TimetableSlot
from nipo.rules.enums import AttendanceStatus
from nipo.rules.grouping import group_by_key

LessonKey = tuple[UUID, date]
_Record = Row[UUID, date, UUID, AttendanceStatus, bool]


def fetch_records_by_lesson(
    class_days: Sequence[tuple[UUID, date]], *conditions: ColumnElement[bool]
) -> defaultdict[LessonKey, list[_Record]]:
    """class_days holds the class_id and the date of each roll to read."""
    # An IN list for each column uses the index on both databases; one of tuples does not on SQLite.
    rows = db.session.execute(
        select(
            AttendanceRecord.slot_id,
            AttendanceRecord.date,
            AttendanceRecord.pupil_id,
            AttendanceRecord.status,
            AttendanceRecord.excused,
        )
        .where(
            AttendanceRecord.class_id.in_({class_id for class_id, _ in class_days}),
            AttendanceRecord.date.in_({lesson_date for _, lesson_date in class_days}),
            *conditions,
        )
        .order_by(*AttendanceRecord.__table__.primary_key)
    )
    return group_by_key(((record.slot_id, record.date), record) for record in rows)


def list_rolls(caller: Caller, query: RollQuery) -> RollPage:
    statement = select(Roll.slot_id, Roll.date, Roll.class_id, Roll.revision).where(
        caller.build_school_filter(Roll.school_id, query.school_id, Permission.READ_ROLLS)
    )
    if query.slot_id:
        slot = get_entity(TimetableSlot, query.slot_id, school_id=query.school_id)
        statement = statement.where(Roll.class_id == slot.class_id, Roll.slot_id == slot.id)
    if query.date:
        statement = statement.where(Roll.date == query.date)

    rolls, next_cursor = fetch_page(statement, query, [Roll.date, Roll.slot_id], descending=True)
    is_selected_slot = AttendanceRecord.slot_id.in_({roll.slot_id for roll in rolls})
    records = fetch_records_by_lesson(
        [(roll.class_id, roll.date) for roll in rolls], is_selected_slot
    )
    items = [
        RollResponse.model_validate(roll._asdict() | {"records": records[roll.slot_id, roll.date]})
        for roll in rolls
    ]
    return RollPage(items=items, next_cursor=next_cursor)
