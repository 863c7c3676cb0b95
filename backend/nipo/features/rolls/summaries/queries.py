"""Compact rolls, which the app stores for offline use."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import Row, or_, select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.scopes import caller_slot, caller_substitution
from nipo.database.session import db
from nipo.features.rolls.queries import fetch_records_by_lesson
from nipo.features.rolls.rosters.queries import load_rosters, require_roll_member
from nipo.features.rolls.rosters.schemas import ClassRosterResponse
from nipo.features.rolls.rules import PupilStatuses, get_teacher_roll_range
from nipo.features.rolls.summaries.schemas import (
    ClassRollPage,
    ClassRollQuery,
    RecentRollPage,
    RecentRollQuery,
    RollSummaryResponse,
)
from nipo.integrations.clock import get_local_now
from nipo.models import IS_ABSENT_OR_LATE, ClassDay, Roll, TimetableSlot
from nipo.rules.enums import AttendanceStatus

# Roll.changed_at precedes its commit, so consecutive incremental responses must overlap.
_SYNC_OVERLAP = timedelta(minutes=1)

_IS_OWN_SLOT = or_(
    Roll.slot_id.in_(select(caller_slot.c.id)),
    Roll.slot_id.in_(select(caller_substitution.c.slot_id)),
)

_SELECT_ROLLS = (
    select(Roll.slot_id, Roll.date, Roll.class_id, Roll.revision, TimetableSlot.start)
    .join(TimetableSlot, TimetableSlot.id == Roll.slot_id)
    .order_by(Roll.date, TimetableSlot.start)
)


def list_recent_rolls(caller: Caller, query: RecentRollQuery) -> RecentRollPage:
    """The first response of each local day is complete, so that the app drops older rolls."""
    school = caller.require_member(query.school_id, Permission.TAKE_ROLL).school
    now = get_local_now(school.timezone)
    today = now.date()
    conditions = [
        Roll.school_id == school.id,
        Roll.date.between(get_teacher_roll_range(today).start_date, today),
        or_(Roll.date == today, _IS_OWN_SLOT),
    ]
    midnight = datetime.combine(today, time.min, now.tzinfo)
    is_incremental = False
    if query.synced_at is not None and midnight <= query.synced_at <= now:
        is_incremental = True
        conditions.append(Roll.changed_at >= query.synced_at - _SYNC_OVERLAP)
    return RecentRollPage(
        items=_summarize_rolls(db.session.execute(_SELECT_ROLLS.where(*conditions)).all()),
        next_cursor=None,
        synced_at=now,
        is_incremental=is_incremental,
    )


def list_class_rolls(caller: Caller, class_id: UUID, query: ClassRollQuery) -> ClassRollPage:
    member = require_roll_member(caller, class_id)
    [roster] = load_rosters(member, [class_id])
    previous_date = db.session.scalar(
        select(ClassDay.date)
        .where(ClassDay.class_id == class_id, ClassDay.date < query.date)
        .order_by(ClassDay.date.desc())
        .limit(1)
    )
    rolls = db.session.execute(
        _SELECT_ROLLS.where(
            Roll.school_id == member.school_id,
            Roll.class_id == class_id,
            Roll.date.between(previous_date or query.date, query.date),
        )
    ).all()
    earlier_roll_count = sum(roll.date < query.date for roll in rolls)
    return ClassRollPage(
        items=_summarize_rolls(rolls[max(earlier_roll_count - 1, 0) :]),
        next_cursor=None,
        roster=None
        if roster.version == query.roster_version
        else ClassRosterResponse.model_validate(roster),
    )


def find_roll_summary(slot: TimetableSlot, lesson_date: date) -> RollSummaryResponse | None:
    statement = _SELECT_ROLLS.where(
        Roll.school_id == slot.school_id, Roll.date == lesson_date, Roll.slot_id == slot.id
    )
    return next(iter(_summarize_rolls(db.session.execute(statement).all())), None)


def build_roll_summary(
    slot: TimetableSlot, lesson_date: date, revision: int, statuses: PupilStatuses
) -> RollSummaryResponse:
    return RollSummaryResponse(
        slot_id=slot.id,
        class_id=slot.class_id,
        date=lesson_date,
        start=slot.start,
        revision=revision,
        absent_pupil_ids=_list_pupil_ids(statuses, AttendanceStatus.ABSENT),
        late_pupil_ids=_list_pupil_ids(statuses, AttendanceStatus.LATE),
    )


def _list_pupil_ids(statuses: PupilStatuses, status: AttendanceStatus) -> list[UUID]:
    return sorted(pupil_id for pupil_id in statuses if statuses[pupil_id] == status)


def _summarize_rolls(
    rolls: Sequence[Row[UUID, date, UUID, int, time]],
) -> list[RollSummaryResponse]:
    class_days = [(roll.class_id, roll.date) for roll in rolls]
    records = fetch_records_by_lesson(class_days, IS_ABSENT_OR_LATE)
    summaries = []
    for roll in rolls:
        statuses = {record.pupil_id: record.status for record in records[roll.slot_id, roll.date]}
        summary = RollSummaryResponse(
            **roll._asdict(),
            absent_pupil_ids=_list_pupil_ids(statuses, AttendanceStatus.ABSENT),
            late_pupil_ids=_list_pupil_ids(statuses, AttendanceStatus.LATE),
        )
        summaries.append(summary)
    return summaries
