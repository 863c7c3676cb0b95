from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, select

from nipo.database.session import execute_core
from nipo.models import AttendanceRecord, Roll, TimetableSlot
from nipo.queries.caller import Caller
from nipo.queries.entities import get_entity
from nipo.queries.pagination import fetch_page
from nipo.rules.enums import STAFF_ROLES
from nipo.schemas.rolls import RollPage, RollQuery, RollRecordResponse, RollResponse

LessonKey = tuple[UUID, date]


def group_lesson_records(
    lesson_keys: Sequence[LessonKey], *conditions: ColumnElement[bool]
) -> defaultdict[LessonKey, list[RollRecordResponse]]:
    """Return the records that meet conditions, by slot id and date."""
    # Two IN lists use the index on both databases; one IN list of pairs does not on SQLite.
    rows = execute_core(
        select(
            AttendanceRecord.slot_id,
            AttendanceRecord.date,
            AttendanceRecord.pupil_id,
            AttendanceRecord.status,
            AttendanceRecord.excused,
        ).where(
            AttendanceRecord.slot_id.in_({slot_id for slot_id, _ in lesson_keys}),
            AttendanceRecord.date.in_({lesson_date for _, lesson_date in lesson_keys}),
            *conditions,
        )
    )
    records: defaultdict[LessonKey, list[RollRecordResponse]] = defaultdict(list)
    for slot_id, lesson_date, pupil_id, status, excused in rows.all():
        record = RollRecordResponse(pupil_id=pupil_id, status=status, excused=excused)
        records[slot_id, lesson_date].append(record)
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
    records = group_lesson_records([(roll.slot_id, roll.date) for roll in rolls])
    items = [
        RollResponse(**roll._asdict(), records=records[roll.slot_id, roll.date]) for roll in rolls
    ]
    return RollPage(items=items, next_cursor=next_cursor)
