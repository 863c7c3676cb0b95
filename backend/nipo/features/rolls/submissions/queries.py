from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Row, func, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.pagination import fetch_page
from nipo.database.scopes import caller_member, select_caller_school_ids
from nipo.database.session import db
from nipo.features.members.queries import fetch_member_names
from nipo.features.rolls.submissions.schemas import (
    RollChangeResponse,
    RollSubmissionPage,
    RollSubmissionQuery,
    RollSubmissionResponse,
)
from nipo.features.timetable.groups.queries import fetch_group_candidate_ids
from nipo.features.timetable.lessons.queries import select_lesson_pupil_ids
from nipo.models import (
    IS_PENDING_SUBMISSION,
    AttendanceRecord,
    ClassGroup,
    Enrollment,
    Pupil,
    RollChange,
    RollSubmission,
    TimetableSlot,
)
from nipo.rules.enums import AttendanceStatus, SubmissionKind

ARRIVAL_ORDER = (RollSubmission.created_at, RollSubmission.sequence_number, RollSubmission.id)


_SELECT_SUBMISSIONS = (
    select(
        *RollSubmission.__table__.columns,
        TimetableSlot.class_id,
        TimetableSlot.subject,
        TimetableSlot.start,
        TimetableSlot.end,
        ClassGroup.name.label("class_name"),
    )
    .select_from(RollSubmission)
    .join(TimetableSlot, TimetableSlot.id == RollSubmission.slot_id)
    .join(ClassGroup, ClassGroup.id == TimetableSlot.class_id)
    .order_by(*ARRIVAL_ORDER)
)

_IS_CHANGED = RollChange.status.is_distinct_from(RollChange.previous_status)
_IS_ENROLLED = (
    select_lesson_pupil_ids(TimetableSlot, RollSubmission.date)
    .where(Enrollment.pupil_id == RollChange.pupil_id)
    .exists()
)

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
_SELECT_STORED_CHANGES = _SELECT_CHANGES.add_columns(RollChange.previous_status).where(
    ~IS_PENDING_SUBMISSION,
    _IS_CHANGED,
    (RollSubmission.kind != SubmissionKind.ROLL_DELETION)
    | (RollChange.previous_status != AttendanceStatus.PRESENT),
)
_SELECT_PROPOSED_CHANGES = _SELECT_CHANGES.add_columns(
    _SAVED_STATUS.label("previous_status"),
    (_SAVED_STATUS.is_not(None) | _IS_ENROLLED).label("is_in_lesson"),
    TimetableSlot.group_id,
    RollSubmission.date,
).where(
    IS_PENDING_SUBMISSION,
    RollChange.status != func.coalesce(_SAVED_STATUS, AttendanceStatus.PRESENT.value),
    _SAVED_STATUS.is_(None) | _IS_CHANGED,
)


def list_submissions(caller: Caller, query: RollSubmissionQuery) -> RollSubmissionPage:
    statement = select(RollSubmission.id).where(
        caller.build_school_filter(RollSubmission.school_id, query.school_id, Permission.TAKE_ROLL)
    )
    if query.slot_id:
        get_entity(TimetableSlot, query.slot_id, school_id=query.school_id)
    else:
        # A teacher reads other members' submissions only as the history of a slot's rolls.
        statement = statement.where(
            RollSubmission.school_id.in_(select_caller_school_ids(Permission.APPROVE_ROLL))
            | RollSubmission.author_member_id.in_(select(caller_member.c.id))
        )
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
    stored_changes = db.session.execute(_SELECT_STORED_CHANGES.where(is_requested)).all()
    for change in (*stored_changes, *_list_proposed_changes(is_requested)):
        changes[change.submission_id].append(RollChangeResponse.model_validate(change))
    rows = db.session.execute(_SELECT_SUBMISSIONS.where(is_requested)).all()
    names = fetch_member_names(
        {member_id for row in rows for member_id in (row.author_member_id, row.decided_by)}
    )
    return [
        RollSubmissionResponse(
            **row._asdict(),
            changes=changes[row.id],
            author_name=names.get(row.author_member_id),
            decided_by_name=names.get(row.decided_by),
        )
        for row in rows
    ]


def _list_proposed_changes(is_requested: ColumnElement[bool]) -> list[Row[*tuple[object, ...]]]:
    """Keep the pupils who are in the lesson, or who would join its empty group at approval."""
    changes = db.session.execute(_SELECT_PROPOSED_CHANGES.where(is_requested)).all()
    keys = {(row.group_id, row.date) for row in changes if row.group_id and not row.is_in_lesson}
    candidate_ids = {key: fetch_group_candidate_ids(*key) for key in keys}
    return [
        row
        for row in changes
        if row.is_in_lesson or row.pupil_id in candidate_ids.get((row.group_id, row.date), ())
    ]
