"""Compact rolls, which the app stores for offline use."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, exists, or_, select

from nipo.access.caller import Caller
from nipo.access.permissions import Permission
from nipo.database.access import bypass_row_policies
from nipo.database.scopes import caller_slot, caller_substitution
from nipo.database.session import db, has_row
from nipo.features.aggregates.queries import IS_RECORD_OF_ROLL
from nipo.features.rolls.cancellations.queries import fetch_cancellations
from nipo.features.rolls.cancellations.schemas import LessonCancellationResponse
from nipo.features.rolls.queries import LessonKey, fetch_records_by_lesson
from nipo.features.rolls.records.queries import Lesson
from nipo.features.rolls.rosters.queries import (
    get_earliest_roster_date,
    list_roll_class_ids,
    load_rosters,
    require_roll_member,
)
from nipo.features.rolls.rosters.schemas import ClassRosterResponse, RosterPupilResponse
from nipo.features.rolls.rules import PupilStatuses, get_teacher_roll_range
from nipo.features.rolls.summaries.schemas import (
    ClassRollPage,
    ClassRollQuery,
    RecentRollPage,
    RecentRollQuery,
    RollSummaryResponse,
)
from nipo.features.timetable.lessons.queries import select_lesson_pupil_ids
from nipo.integrations.clock import get_local_now
from nipo.models import (
    IS_ABSENT_OR_LATE,
    IS_PENDING_SUBMISSION,
    AttendanceRecord,
    ClassDay,
    Enrollment,
    LessonCancellation,
    Member,
    Pupil,
    Roll,
    RollSubmission,
    TimetableSlot,
)
from nipo.rules.enums import AttendanceStatus, SubmissionKind, SubmissionOutcome
from nipo.rules.grouping import group_by_key

# Roll.changed_at precedes its commit, so consecutive incremental responses must overlap.
_SYNC_OVERLAP = timedelta(minutes=1)

_IS_OWN_SLOT = or_(
    Roll.slot_id.in_(select(caller_slot.c.id)),
    Roll.slot_id.in_(select(caller_substitution.c.slot_id)),
)

_SELECT_ROLLS = (
    select(
        Roll.slot_id,
        Roll.date,
        Roll.class_id,
        Roll.revision,
        TimetableSlot.start,
        TimetableSlot.group_id,
    )
    .join(TimetableSlot, TimetableSlot.id == Roll.slot_id)
    .order_by(Roll.date, TimetableSlot.start, Roll.slot_id)
)
_RollRow = Row[UUID, date, UUID, int, time, UUID | None]


def list_recent_rolls(caller: Caller, query: RecentRollQuery) -> RecentRollPage:
    """The first response of a local day, or after a deletion, is complete: the app drops rolls."""
    member = caller.require_member(query.school_id, Permission.TAKE_ROLL)
    school = member.school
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
        changed_since = query.synced_at - _SYNC_OVERLAP
        is_incremental = not _has_roll_deletion(school.id, changed_since)
        if is_incremental:
            conditions.append(Roll.changed_at >= changed_since)
    return RecentRollPage(
        items=_summarize_rolls(member, db.session.execute(_SELECT_ROLLS.where(*conditions)).all()),
        next_cursor=None,
        synced_at=now,
        is_incremental=is_incremental,
        cancellations=_fetch_recent_cancellations(member, today),
    )


@bypass_row_policies()
def _has_roll_deletion(school_id: UUID, since: datetime) -> bool:
    return has_row(
        RollSubmission.school_id == school_id,
        RollSubmission.outcome == SubmissionOutcome.APPLIED,
        RollSubmission.created_at >= since,
        RollSubmission.kind == SubmissionKind.ROLL_DELETION,
    )


def _fetch_recent_cancellations(member: Member, today: date) -> list[LessonCancellationResponse]:
    return fetch_cancellations(
        LessonCancellation.school_id == member.school_id,
        LessonCancellation.date >= get_teacher_roll_range(today).start_date,
        TimetableSlot.class_id.in_(list_roll_class_ids(member)),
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
        items=_summarize_rolls(member, rolls[max(earlier_roll_count - 1, 0) :]),
        next_cursor=None,
        roster=None
        if roster.version == query.roster_version
        else ClassRosterResponse.model_validate(roster),
        cancellations=fetch_cancellations(
            LessonCancellation.school_id == member.school_id,
            LessonCancellation.date == query.date,
            TimetableSlot.class_id == class_id,
        ),
        pending_slot_ids=_list_pending_slot_ids(class_id, query.date),
    )


def _list_pending_slot_ids(class_id: UUID, lesson_date: date) -> list[UUID]:
    statement = select(RollSubmission.slot_id).where(
        RollSubmission.slot_id.in_(select(TimetableSlot.id).filter_by(class_id=class_id)),
        RollSubmission.date == lesson_date,
        IS_PENDING_SUBMISSION,
    )
    return list(db.session.scalars(statement.distinct()))


def find_roll_summary(member: Member, lesson: Lesson) -> RollSummaryResponse | None:
    statement = _SELECT_ROLLS.where(
        Roll.school_id == member.school_id, Roll.date == lesson.date, Roll.slot_id == lesson.slot.id
    )
    return next(iter(_summarize_rolls(member, db.session.execute(statement).all())), None)


def build_roll_summary(
    lesson: Lesson, revision: int, statuses: PupilStatuses
) -> RollSummaryResponse:
    """statuses holds the record of each enrolled pupil, and no other."""
    return RollSummaryResponse(
        slot_id=lesson.slot.id,
        class_id=lesson.slot.class_id,
        group_id=lesson.slot.group_id,
        date=lesson.date,
        start=lesson.slot.start,
        revision=revision,
        absent_pupil_ids=_list_pupil_ids(statuses, AttendanceStatus.ABSENT),
        late_pupil_ids=_list_pupil_ids(statuses, AttendanceStatus.LATE),
    )


def _list_pupil_ids(statuses: PupilStatuses, status: AttendanceStatus) -> list[UUID]:
    return sorted(pupil_id for pupil_id in statuses if statuses[pupil_id] == status)


def _summarize_rolls(member: Member, rolls: Sequence[_RollRow]) -> list[RollSummaryResponse]:
    if not rolls:
        return []
    class_days = [(roll.class_id, roll.date) for roll in rolls]
    records = fetch_records_by_lesson(class_days, IS_ABSENT_OR_LATE)
    unmarked_pupil_ids = _fetch_unmarked_pupil_ids(_build_roll_condition(member, rolls))
    earliest_date = get_earliest_roster_date(member)
    former_pupils = _fetch_former_pupils(
        _build_roll_condition(member, [roll for roll in rolls if roll.date >= earliest_date])
    )
    summaries = []
    for roll in rolls:
        statuses = {record.pupil_id: record.status for record in records[roll.slot_id, roll.date]}
        summary = RollSummaryResponse(
            **roll._asdict(),
            absent_pupil_ids=_list_pupil_ids(statuses, AttendanceStatus.ABSENT),
            late_pupil_ids=_list_pupil_ids(statuses, AttendanceStatus.LATE),
            unmarked_pupil_ids=unmarked_pupil_ids[roll.slot_id, roll.date],
            former_pupils=former_pupils[roll.slot_id, roll.date],
        )
        summaries.append(summary)
    return summaries


def _build_roll_condition(member: Member, rolls: Sequence[_RollRow]) -> ColumnElement[bool]:
    """With a date range or without the classes, SQLite scans years of rolls or records."""
    return and_(
        Roll.school_id == member.school_id,
        Roll.class_id.in_({roll.class_id for roll in rolls}),
        Roll.date.in_({roll.date for roll in rolls}),
        Roll.slot_id.in_({roll.slot_id for roll in rolls}),
    )


@bypass_row_policies()
def _fetch_unmarked_pupil_ids(
    is_selected: ColumnElement[bool],
) -> defaultdict[LessonKey, list[UUID]]:
    has_record = exists().where(IS_RECORD_OF_ROLL, AttendanceRecord.pupil_id == Enrollment.pupil_id)
    rows = db.session.execute(
        select_lesson_pupil_ids(TimetableSlot, Roll.date)
        .add_columns(Roll.slot_id, Roll.date)
        .where(is_selected, TimetableSlot.id == Roll.slot_id, ~has_record)
    )
    return group_by_key(((slot_id, roll_date), pupil_id) for pupil_id, slot_id, roll_date in rows)


@bypass_row_policies()
def _fetch_former_pupils(
    is_selected: ColumnElement[bool],
) -> defaultdict[LessonKey, list[RosterPupilResponse]]:
    enrollment = select_lesson_pupil_ids(TimetableSlot, Roll.date).where(
        Enrollment.pupil_id == AttendanceRecord.pupil_id
    )
    rows = db.session.execute(
        select(Roll.slot_id, Roll.date, AttendanceRecord.pupil_id)
        .add_columns(Pupil.first_name, Pupil.last_name, Pupil.gender)
        .join_from(Roll, AttendanceRecord, IS_RECORD_OF_ROLL)
        .join(TimetableSlot, TimetableSlot.id == Roll.slot_id)
        .join(Pupil, Pupil.id == AttendanceRecord.pupil_id)
        .where(is_selected, ~enrollment.exists())
        .order_by(Pupil.sort_key, Pupil.id)
    )
    return group_by_key(
        ((row.slot_id, row.date), RosterPupilResponse.model_validate(row)) for row in rows
    )
