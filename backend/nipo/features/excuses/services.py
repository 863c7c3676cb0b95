from uuid import UUID

from sqlalchemy import exists, select, update

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity, get_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import has_pupil_permission, require_pupil_member
from nipo.database.access import bypass_row_policies
from nipo.database.session import db, insert_entity
from nipo.errors import ConflictError, ForbiddenError, InaccessibleIdError
from nipo.features.aggregates.queries import build_pupil_record_condition
from nipo.features.aggregates.services import recount_attendance_days
from nipo.features.alerts.evaluation.services import evaluate_attendance_change
from nipo.features.excuses.queries import build_excused_condition
from nipo.features.excuses.rules import MAX_EXCUSE_NOTE_LENGTH, validate_excuse_dates
from nipo.features.excuses.schemas import ExcuseCreate, ExcuseUpdate
from nipo.features.members.supervisors.queries import has_supervisor
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import (
    AttendanceRecord,
    Conversation,
    Enrollment,
    Excuse,
    Message,
    Pupil,
    School,
    TimetableSlot,
)
from nipo.rules.enums import AttendanceStatus, ExcuseState, MessageSource
from nipo.rules.periods import DateRange


def create_excuse(caller: Caller, payload: ExcuseCreate) -> Excuse:
    pupil, _ = load_for_write(caller, Pupil, payload.pupil_id, Permission.SUBMIT_EXCUSE)
    author = require_pupil_member(caller, Permission.SUBMIT_EXCUSE, pupil)
    reply = _find_copyable_reply(caller, pupil, payload.message_id) if payload.message_id else None
    # A reply's text keeps its author, whose erasure then removes it.
    author_id = reply.author_member_id if reply and reply.author_member_id else author.id
    note = reply.body[:MAX_EXCUSE_NOTE_LENGTH] if reply else payload.note
    if excuse := find_created_entity(Excuse, payload.id, author_member_id=author_id):
        return excuse
    slot_weekday = _get_slot_weekday(pupil, payload.slot_id) if payload.slot_id else None
    validate_excuse_dates(DateRange(payload.start_date, payload.end_date), slot_weekday)

    can_excuse = has_pupil_permission(caller, Permission.EXCUSE_ABSENCE, pupil.id)
    is_confidential = (
        _is_hidden_from_supervisors(reply) if reply else not has_supervisor(pupil.class_id)
    )
    excuse = insert_entity(
        Excuse(
            **payload.model_dump(exclude={"note", "message_id"}),
            note=note or None,
            is_confidential=bool(note) and is_confidential,
            school_id=pupil.school_id,
            author_member_id=author_id,
            state=ExcuseState.ACCEPTED if can_excuse else ExcuseState.PENDING,
            created_at=get_now(),
        )
    )
    _apply_excuse(author.school, excuse)
    return excuse


def _find_copyable_reply(caller: Caller, pupil: Pupil, message_id: UUID) -> Message | None:
    """Return None for a supervisor's own conversation: other supervisors would read the note."""
    require_pupil_member(caller, Permission.EXCUSE_ABSENCE, pupil)
    message = get_entity(Message, message_id, school_id=pupil.school_id)
    conversation = get_entity(Conversation, message.conversation_id)
    if message.source != MessageSource.PARENT or conversation.pupil_id != pupil.id:
        raise InaccessibleIdError(Message.__tablename__, message_id)
    if caller.has_school_permission(pupil.school_id, Permission.EXCUSE_ABSENCE):
        return message
    return None if _is_hidden_from_supervisors(message) else message


def _is_hidden_from_supervisors(reply: Message) -> bool:
    conversation = get_entity(Conversation, reply.conversation_id)
    return reply.is_confidential or conversation.teacher_member_id is not None


def update_excuse(caller: Caller, excuse_id: UUID, payload: ExcuseUpdate) -> Excuse:
    excuse, _ = load_for_write(caller, Excuse, excuse_id, Permission.EXCUSE_ABSENCE)
    pupil = get_entity(Pupil, excuse.pupil_id)
    member = require_pupil_member(caller, Permission.EXCUSE_ABSENCE, pupil)
    if excuse.is_confidential and not caller.has_school_permission(
        pupil.school_id, Permission.EXCUSE_ABSENCE
    ):
        raise ForbiddenError(f"excuse_id={excuse.id} is confidential")
    if excuse.state == payload.state:
        return excuse
    if payload.expected_state not in (None, excuse.state):
        message = f"excuse_id={excuse.id} has state={excuse.state}, not {payload.expected_state}"
        raise ConflictError("excuse_already_decided", message)

    excuse.state, excuse.decided_at = payload.state, get_now()
    db.session.flush()
    _apply_excuse(member.school, excuse)
    return excuse


# A parent may explain a lesson of their child's former class, whose slots they cannot read.
@bypass_row_policies()
def _get_slot_weekday(pupil: Pupil, slot_id: UUID) -> int:
    was_enrolled = exists().where(
        Enrollment.pupil_id == pupil.id, Enrollment.class_id == TimetableSlot.class_id
    )
    weekday = db.session.scalar(
        select(TimetableSlot.weekday).where(TimetableSlot.id == slot_id, was_enrolled)
    )
    if weekday is None:
        raise ForbiddenError(f"slot_id={slot_id} is not a slot of a class of pupil_id={pupil.id}")
    return weekday


def _apply_excuse(school: School, excuse: Excuse) -> None:
    pupil_ids = [excuse.pupil_id]
    if excuse.state == ExcuseState.PENDING:
        publish_change(school.id, Topic.EXCUSES, Permission.SUBMIT_EXCUSE, pupil_ids=pupil_ids)
        return

    dates = DateRange(excuse.start_date, excuse.end_date)
    if AttendanceStatus.ABSENT in _update_excused_flags(excuse.pupil_id, dates):
        is_accepted = excuse.state == ExcuseState.ACCEPTED
        recount_attendance_days(pupil_ids, dates)
        evaluate_attendance_change(
            school,
            pupil_ids,
            newly_absent_pupil_ids=[] if is_accepted else pupil_ids,
            corrected_pupil_ids=pupil_ids if is_accepted else [],
        )
    publish_change(school.id, Topic.EXCUSES, pupil_ids=pupil_ids)


# A supervisor reads no confidential excuse, and writes no record of a pupil's former class.
@bypass_row_policies()
def _update_excused_flags(pupil_id: UUID, dates: DateRange) -> set[AttendanceStatus]:
    """Derive `excused` from all accepted excuses. Return the statuses of the changed records."""
    is_covered = build_excused_condition(
        AttendanceRecord.pupil_id, AttendanceRecord.date, AttendanceRecord.slot_id
    )
    statement = (
        update(AttendanceRecord)
        .where(
            build_pupil_record_condition([pupil_id]),
            AttendanceRecord.date.between(dates.start_date, dates.end_date),
            AttendanceRecord.excused != is_covered,
        )
        .values(excused=~AttendanceRecord.excused)
        .returning(AttendanceRecord.status)
    )
    return set(db.session.scalars(statement))
