from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, bindparam, func, select

from nipo.access.caller import Caller
from nipo.access.entities import require_entity
from nipo.database.pagination import fetch_page
from nipo.database.session import execute_core
from nipo.features.pupils.enrollments.queries import is_enrolled_on
from nipo.features.rolls.submissions.schemas import (
    RollChangeResponse,
    RollSubmissionPage,
    RollSubmissionQuery,
    RollSubmissionResponse,
)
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
from nipo.rules.enums import AttendanceStatus, Role, SubmissionOutcome

ARRIVAL_ORDER = (RollSubmission.created_at, RollSubmission.sequence_number, RollSubmission.id)

_IS_REQUESTED = RollSubmission.id.in_(bindparam("submission_ids", expanding=True))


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
    .where(_IS_REQUESTED)
    .order_by(*ARRIVAL_ORDER)
)

_IS_PENDING = RollSubmission.outcome == SubmissionOutcome.PENDING_APPROVAL
_LESSON_CLASS_ID = (
    select(TimetableSlot.class_id)
    .where(TimetableSlot.id == RollSubmission.slot_id)
    .correlate(RollSubmission)
    .scalar_subquery()
)
_SAVED_STATUS = (
    select(AttendanceRecord.status)
    .where(
        AttendanceRecord.class_id == _LESSON_CLASS_ID,
        AttendanceRecord.pupil_id == RollChange.pupil_id,
        AttendanceRecord.date == RollSubmission.date,
        AttendanceRecord.slot_id == RollSubmission.slot_id,
    )
    .scalar_subquery()
)
# Looks the enrollment up by pupil: a join on the class would read the whole class for each change.
_PUPIL_CLASS_ID = (
    select(Enrollment.class_id)
    .where(Enrollment.pupil_id == RollChange.pupil_id, is_enrolled_on(RollSubmission.date))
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
    .join(Pupil, Pupil.id == RollChange.pupil_id)
    .where(_IS_REQUESTED)
    .order_by(Pupil.sort_key, Pupil.id)
)
_SELECT_STORED_CHANGES = _SELECT_CHANGES.add_columns(RollChange.previous_status).where(~_IS_PENDING)
_SELECT_PROPOSED_CHANGES = _SELECT_CHANGES.add_columns(
    _SAVED_STATUS.label("previous_status")
).where(
    _IS_PENDING,
    RollChange.status != func.coalesce(_SAVED_STATUS, AttendanceStatus.PRESENT.value),
    _PUPIL_CLASS_ID == _LESSON_CLASS_ID,
)


def list_submissions(caller: Caller, query: RollSubmissionQuery) -> RollSubmissionPage:
    statement = select(RollSubmission.id).where(
        caller.build_school_filter(
            RollSubmission.school_id, query.school_id, Role.ADMIN, Role.TEACHER
        )
    )
    if query.slot_id:
        require_entity(TimetableSlot, query.slot_id, school_id=query.school_id)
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
    parameters = {"submission_ids": submission_ids}
    changes = defaultdict(list)
    for statement in (_SELECT_STORED_CHANGES, _SELECT_PROPOSED_CHANGES):
        for change in execute_core(statement, parameters):
            changes[change.submission_id].append(RollChangeResponse.model_validate(change))
    return [
        RollSubmissionResponse.model_validate(row._asdict() | {"changes": changes[row.id]})
        for row in execute_core(_SELECT_SUBMISSIONS, parameters)
    ]
