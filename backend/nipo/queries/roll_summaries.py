"""Compact rolls, which the app stores for offline use."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select

from nipo.database.scopes import caller_slot, caller_substitution
from nipo.database.session import db
from nipo.integrations.clock import get_local_now
from nipo.models import ClassGroup, Roll, TimetableSlot
from nipo.queries.caller import Caller
from nipo.queries.class_rosters import get_class_roster
from nipo.queries.entities import get_entity
from nipo.queries.record_counts import IS_ABSENT_OR_LATE
from nipo.queries.rolls import group_lesson_records
from nipo.rules.enums import AttendanceStatus, Role
from nipo.rules.rolls import get_teacher_roll_range
from nipo.schemas.roll_summaries import (
    ClassRollPage,
    ClassRollQuery,
    RecentRollPage,
    RecentRollQuery,
    RollSummaryResponse,
)

# Roll.changed_at precedes its commit, so consecutive incremental responses must overlap.
_SYNC_OVERLAP = timedelta(minutes=1)

_IS_OWN_SLOT = or_(
    Roll.slot_id.in_(select(caller_slot.c.id)),
    Roll.slot_id.in_(select(caller_substitution.c.slot_id)),
)


def list_recent_rolls(caller: Caller, query: RecentRollQuery) -> RecentRollPage:
    """The first response of each local day is complete, so that the app drops older rolls."""
    school = caller.require_role(query.school_id, Role.ADMIN, Role.TEACHER).school
    now = get_local_now(school.timezone)
    today = now.date()
    conditions = [
        Roll.school_id == school.id,
        Roll.date.between(get_teacher_roll_range(today).start_date, today),
        or_(Roll.date == today, _IS_OWN_SLOT),
    ]
    midnight = datetime.combine(today, datetime.min.time(), now.tzinfo)
    is_incremental = False
    if query.synced_at is not None and midnight <= query.synced_at <= now:
        is_incremental = True
        conditions.append(Roll.changed_at >= query.synced_at - _SYNC_OVERLAP)
    return RecentRollPage(
        items=_fetch_summaries(*conditions),
        next_cursor=None,
        synced_at=now,
        is_incremental=is_incremental,
    )


def list_class_rolls(caller: Caller, class_id: UUID, query: ClassRollQuery) -> ClassRollPage:
    class_group = get_entity(ClassGroup, class_id)
    # Raises unless the caller takes rolls in the class.
    roster = get_class_roster(caller, class_id)
    return ClassRollPage(
        items=_fetch_class_summaries(class_group, query.date),
        next_cursor=None,
        roster=None if roster.version == query.roster_version else roster,
    )


def _fetch_class_summaries(class_group: ClassGroup, roll_date: date) -> list[RollSummaryResponse]:
    is_in_class = (Roll.school_id == class_group.school_id) & (Roll.class_id == class_group.id)
    previous_date = db.session.scalar(
        select(func.max(Roll.date)).where(is_in_class, Roll.date < roll_date)
    )
    rolls = _fetch_summaries(is_in_class, Roll.date.in_([previous_date or roll_date, roll_date]))
    earlier_roll_count = sum(roll.date < roll_date for roll in rolls)
    return rolls[max(earlier_roll_count - 1, 0) :]


def _fetch_summaries(*conditions: ColumnElement[bool]) -> list[RollSummaryResponse]:
    rolls = db.session.execute(
        select(Roll.slot_id, Roll.date, Roll.class_id, Roll.revision, TimetableSlot.start)
        .join(TimetableSlot, TimetableSlot.id == Roll.slot_id)
        .where(*conditions)
        .order_by(Roll.date, TimetableSlot.start)
    ).all()
    records = group_lesson_records([(roll.slot_id, roll.date) for roll in rolls], IS_ABSENT_OR_LATE)
    summaries = []
    for roll in rolls:
        summary = RollSummaryResponse(**roll._asdict(), absent_pupil_ids=[], late_pupil_ids=[])
        for record in records[roll.slot_id, roll.date]:
            is_absent = record.status == AttendanceStatus.ABSENT
            pupil_ids = summary.absent_pupil_ids if is_absent else summary.late_pupil_ids
            pupil_ids.append(record.pupil_id)
        summaries.append(summary)
    return summaries
