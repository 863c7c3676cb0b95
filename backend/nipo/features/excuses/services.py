from dataclasses import asdict
from uuid import UUID

from sqlalchemy import exists, select, update

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.database.access import bypass_row_policies
from nipo.database.session import db, execute_core, insert_entity
from nipo.errors import ForbiddenError
from nipo.features.aggregates.queries import IS_PUPIL_RECORD_IN_DATES
from nipo.features.aggregates.services import recount_attendance_days
from nipo.features.alerts.evaluation.services import evaluate_attendance_change
from nipo.features.excuses.queries import can_create_excuse, is_excused
from nipo.features.excuses.rules import validate_excuse_dates
from nipo.features.excuses.schemas import ExcuseCreate, ExcuseUpdate
from nipo.integrations.clock import get_now
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import AttendanceRecord, Enrollment, Excuse, Pupil, School, TimetableSlot
from nipo.rules.enums import AttendanceStatus, ExcuseState, Role
from nipo.rules.periods import DateRange


def create_excuse(caller: Caller, request: ExcuseCreate) -> Excuse:
    pupil, author = load_for_write(caller, Pupil, request.pupil_id, Role.ADMIN, Role.PARENT)
    if not can_create_excuse(caller, pupil):
        raise ForbiddenError(f"pupil_id={pupil.id} is not linked to the caller")
    slot_weekday = _get_slot_weekday(pupil, request.slot_id) if request.slot_id else None
    validate_excuse_dates(DateRange(request.start_date, request.end_date), slot_weekday)

    excuse = insert_entity(
        Excuse(
            **request.model_dump(exclude={"note"}),
            note=request.note or None,
            school_id=pupil.school_id,
            author_member_id=author.id,
            state=ExcuseState.ACCEPTED if author.role == Role.ADMIN else ExcuseState.PENDING,
            created_at=get_now(),
        )
    )
    _apply_excuse(author.school, excuse)
    return excuse


def update_excuse(caller: Caller, excuse_id: UUID, request: ExcuseUpdate) -> Excuse:
    excuse, admin = load_for_write(caller, Excuse, excuse_id, Role.ADMIN)
    excuse.state = request.state
    db.session.flush()
    _apply_excuse(admin.school, excuse)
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
        publish_change(school.id, Topic.EXCUSES, roles=[Role.ADMIN], pupil_ids=pupil_ids)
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


def _update_excused_flags(pupil_id: UUID, dates: DateRange) -> set[AttendanceStatus]:
    """Derive `excused` from all accepted excuses. Return the statuses of the changed records."""
    is_covered = is_excused(
        AttendanceRecord.pupil_id, AttendanceRecord.date, AttendanceRecord.slot_id
    )
    statement = (
        update(AttendanceRecord)
        .where(IS_PUPIL_RECORD_IN_DATES, AttendanceRecord.excused != is_covered)
        .values(excused=~AttendanceRecord.excused)
        .returning(AttendanceRecord.status)
    )
    return set(execute_core(statement, {"pupil_ids": [pupil_id]} | asdict(dates)).scalars())
