from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, func, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.pagination import fetch_page
from nipo.database.session import db
from nipo.features.rolls.submissions.schemas import (
    RollChangeResponse,
    RollSubmissionPage,
    RollSubmissionQuery,
    RollSubmissionResponse,
)
from nipo.features.timetable.lessons.queries import select_lesson_pupil_ids
from nipo.models import (
    AttendanceRecord,
    ClassGroup,
    Enrollment,
    Member,
    Pupil,
    RollChange,
    RollSubmission,
    TimetableSlot,
)
from nipo.rules.enums import AttendanceStatus, SubmissionOutcome

ARRIVAL_ORDER = (RollSubmission.created_at, RollSubmission.sequence_number, RollSubmission.id)


def _select_member_name(member_id: SQLColumnExpression[UUID | None]) -> ScalarSelect[str | None]:
    return select(Member.display_name).where(Member.id == member_id).scalar_subquery()


_SELECT_SUBMISSIONS = (
    select(
        *RollSubmission.__table__.columns,
        TimetableSlot.class_id,
        TimetableSlot.subject,
        TimetableSlot.start,
        TimetableSlot.end,
        ClassGroup.name.label("class_name"),
        _select_member_name(RollSubmission.author_member_id).label("author_name"),
        _select_member_name(RollSubmission.decided_by).label("decided_by_name"),
    )
    .select_from(RollSubmission)
    .join(TimetableSlot, TimetableSlot.id == RollSubmission.slot_id)
    .join(ClassGroup, ClassGroup.id == TimetableSlot.class_id)
    .order_by(*ARRIVAL_ORDER)
)

_IS_PENDING = RollSubmission.outcome == SubmissionOutcome.PENDING_APPROVAL

_SAVED_STATUS = (
    select(AttendanceRecord.status)
    .where(
        AttendanceRecord.class_id == TimetableSlot.class_id,
        AttendanceRecord.pupil_id == RollChange.pupil_id,
        AttendanceRecord.date == RollSubmission.date,
        AttendanceRecord.slot_id == RollSubmission.slot_id,
    )
    .scalar_subquery()
)

_SELECT_CHANGES = (
    select(
        RollChange.submission_id,
        RollChange.pupil_id,
        RollChange.status,
        Pupil.first_name,
        Pupil.last_name,
        Pupil.gender,
    )
    .join(RollSubmission, RollSubmission.id == RollChange.submission_id)
    .join(TimetableSlot, TimetableSlot.id == RollSubmission.slot_id)
    .join(Pupil, Pupil.id == RollChange.pupil_id)
    .order_by(Pupil.sort_key, Pupil.id)
)
_SELECT_STORED_CHANGES = _SELECT_CHANGES.add_columns(RollChange.previous_status).where(~_IS_PENDING)
_SELECT_PROPOSED_CHANGES = _SELECT_CHANGES.add_columns(
    _SAVED_STATUS.label("previous_status")
).where(
    _IS_PENDING,
    RollChange.status != func.coalesce(_SAVED_STATUS, AttendanceStatus.PRESENT.value),
    select_lesson_pupil_ids(TimetableSlot, RollSubmission.date)
    .where(Enrollment.pupil_id == RollChange.pupil_id)
    .exists(),
)


def list_submissions(caller: Caller, query: RollSubmissionQuery) -> RollSubmissionPage:
    statement = select(RollSubmission.id).where(
        caller.build_school_filter(RollSubmission.school_id, query.school_id, Permission.TAKE_ROLL)
    )
    if query.slot_id:
        get_entity(TimetableSlot, query.slot_id, school_id=query.school_id)
    filters = query.model_dump(
        include={"outcome", "slot_id", "date", "client_id"}, exclude_none=True
    )

    rows, next_cursor = fetch_page(statement.filter_by(**filters), query, ARRIVAL_ORDER)
    items = fetch_submissions([submission_id for (submission_id,) in rows])
    return RollSubmissionPage(items=items, next_cursor=next_cursor)


def fetch_submissions(submission_ids: Sequence[UUID]) -> list[RollSubmissionResponse]:
    """Return the submissions in order of arrival."""
    if not submission_ids:
        return []
    is_requested = RollSubmission.id.in_(submission_ids)
    changes = defaultdict(list)
    for statement in (_SELECT_STORED_CHANGES, _SELECT_PROPOSED_CHANGES):
        for change in db.session.execute(statement.where(is_requested)):
            changes[change.submission_id].append(RollChangeResponse.model_validate(change))
    return [
        RollSubmissionResponse.model_validate(row._asdict() | {"changes": changes[row.id]})
        for row in db.session.execute(_SELECT_SUBMISSIONS.where(is_requested))
    ]
