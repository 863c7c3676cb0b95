from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.database.pagination import fetch_page
from nipo.database.parameters import CLASS_IDS
from nipo.database.session import execute_core
from nipo.features.rolls.schemas import RollPage, RollQuery, RollResponse
from nipo.models import AttendanceRecord, Roll, TimetableSlot
from nipo.rules.enums import STAFF_ROLES, AttendanceStatus

# An IN list for each column uses the index on both databases; one of tuples does not on SQLite.
SELECT_LESSON_RECORDS = select(
    AttendanceRecord.slot_id,
    AttendanceRecord.date,
    AttendanceRecord.pupil_id,
    AttendanceRecord.status,
    AttendanceRecord.excused,
).where(
    AttendanceRecord.class_id.in_(CLASS_IDS),
    AttendanceRecord.date.in_(bindparam("dates", expanding=True)),
)

LessonKey = tuple[UUID, date]
_Record = Row[UUID, date, UUID, AttendanceStatus, bool]


def group_lesson_records(
    statement: Select[UUID, date, UUID, AttendanceStatus, bool],
    class_days: Sequence[tuple[UUID, date]],
) -> defaultdict[LessonKey, list[_Record]]:
    """Execute statement, which extends SELECT_LESSON_RECORDS, and group its rows by lesson."""
    parameters = {
        "class_ids": list({class_id for class_id, _ in class_days}),
        "dates": list({lesson_date for _, lesson_date in class_days}),
    }
    records = defaultdict(list)
    for record in execute_core(statement, parameters).all():
        records[record.slot_id, record.date].append(record)
    return records


def list_rolls(caller: Caller, query: RollQuery) -> RollPage:
    statement = select(Roll.slot_id, Roll.date, Roll.class_id, Roll.revision).where(
        caller.build_school_filter(Roll.school_id, query.school_id, *STAFF_ROLES)
    )
    if query.slot_id:
        slot = get_entity(TimetableSlot, query.slot_id, school_id=query.school_id)
        statement = statement.where(Roll.class_id == slot.class_id, Roll.slot_id == slot.id)
    if query.date:
        statement = statement.where(Roll.date == query.date)

    rolls, next_cursor = fetch_page(statement, query, [Roll.date, Roll.slot_id], descending=True)
    is_listed_slot = AttendanceRecord.slot_id.in_({roll.slot_id for roll in rolls})
    records = group_lesson_records(
        SELECT_LESSON_RECORDS.where(is_listed_slot), [(roll.class_id, roll.date) for roll in rolls]
    )
    items = [
        RollResponse.model_validate(roll._asdict() | {"records": records[roll.slot_id, roll.date]})
        for roll in rolls
    ]
    return RollPage(items=items, next_cursor=next_cursor)
