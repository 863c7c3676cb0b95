"""Withdrawal, leave and return."""

from datetime import date
from uuid import UUID

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.session import has_row
from nipo.errors import ConflictError, InvalidInputError
from nipo.features.alerts.lifecycle.services import resolve_pupil_alerts
from nipo.features.cases.notes.services import save_note
from nipo.features.cases.withdrawals.rules import AWAY_REASONS
from nipo.features.cases.withdrawals.services import (
    close_withdrawn_cases,
    open_leave_case,
    record_return,
)
from nipo.features.pupils.enrollments import services as enrollments
from nipo.features.pupils.enrollments.queries import (
    build_conflicting_record_condition,
    get_latest_enrollment,
)
from nipo.features.pupils.schemas import ReenrollmentCreate, WithdrawalCreate
from nipo.features.rolls.deletions.services import delete_records
from nipo.integrations.clock import get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import ClassGroup, Enrollment, Member, Pupil, PupilNote
from nipo.rules.enums import ExitReason


def withdraw_pupil(caller: Caller, pupil_id: UUID, payload: WithdrawalCreate) -> None:
    """A pupil on leave keeps the leave's date, and gets the new reason or return date."""
    pupil, admin = _load_retained_pupil(caller, pupil_id)
    enrollment = get_latest_enrollment(pupil.id)
    today = get_today(admin.school.timezone)
    if pupil.withdrawn and enrollment.exit_reason is not ExitReason.LEAVE:
        if _is_repeated_withdrawal(pupil, enrollment, payload, today):
            return
        raise ConflictError("pupil_withdrawn", f"pupil_id={pupil.id} is withdrawn")
    end_date = enrollment.end_date or enrollments.resolve_change_date(
        payload.date, enrollment.start_date, today, field="date"
    )
    _validate_return_date(payload, end_date)

    # The note comes first: it would complete the review of a leave shorter than a week.
    _save_cause(admin, pupil, payload)
    enrollments.end_enrollment(pupil, enrollment, end_date, payload.reason)
    enrollment.expected_return_date = payload.expected_return_date
    resolve_pupil_alerts(admin.school, [pupil.id])
    if payload.expected_return_date:
        open_leave_case(admin.school, pupil.id, payload.expected_return_date)
    else:
        close_withdrawn_cases(admin.school, {pupil.id: payload.reason})
    if payload.delete_records:
        delete_records(admin, build_conflicting_record_condition(pupil, None, end_date))
    publish_change(pupil.school_id, Topic.PUPILS, pupil_ids=[pupil.id])


def reenroll_pupil(caller: Caller, pupil_id: UUID, payload: ReenrollmentCreate) -> None:
    """Re-enrolling on the withdrawal date cancels the withdrawal."""
    pupil, admin = _load_retained_pupil(caller, pupil_id)
    class_group = get_entity(ClassGroup, payload.class_id, school_id=pupil.school_id)
    class_group.require_active()
    enrollment = get_latest_enrollment(pupil.id)
    today = get_today(admin.school.timezone)
    if not pupil.withdrawn:
        if _is_repeated_reenrollment(enrollment, payload, today):
            return
        raise ConflictError("pupil_not_withdrawn", f"pupil_id={pupil.id} is not withdrawn")
    start_date = enrollments.resolve_change_date(
        payload.date, enrollment.end_date, today, field="date"
    )

    if start_date == enrollment.end_date:
        enrollments.cancel_withdrawal(admin.school, pupil, enrollment)
        move = enrollments.ClassMove(pupil, enrollment, class_group.id, start_date)
        enrollments.move_pupils([move])
    else:
        enrollments.start_enrollment(pupil, class_group.id, start_date)
        if enrollment.exit_reason in AWAY_REASONS:
            record_return(admin.school, pupil.id)
    publish_change(pupil.school_id, Topic.PUPILS, pupil_ids=[pupil.id])


def _load_retained_pupil(caller: Caller, pupil_id: UUID) -> tuple[Pupil, Member]:
    """A withdrawal or a return keeps the pupil's history, which a pending deletion will erase."""
    pupil, admin = load_for_write(caller, Pupil, pupil_id, Permission.MANAGE_PUPILS)
    if pupil.is_deletion_pending:
        raise ConflictError("pupil_deletion_pending", f"pupil_id={pupil_id} is being deleted")
    return pupil, admin


def _is_repeated_withdrawal(
    pupil: Pupil, enrollment: Enrollment, payload: WithdrawalCreate, today: date
) -> bool:
    """Return whether all that payload asks for is already saved, as after a lost response."""
    start_date = enrollment.start_date or date.min
    end_date = start_date if start_date > today else payload.date
    if (enrollment.end_date, enrollment.exit_reason) != (end_date, payload.reason):
        return False
    if (payload.cause or payload.note) and not _has_cause_note(pupil, payload):
        return False
    is_conflicting_record = build_conflicting_record_condition(pupil, None, end_date)
    return not (payload.delete_records and has_row(is_conflicting_record))


def _is_repeated_reenrollment(
    enrollment: Enrollment, payload: ReenrollmentCreate, today: date
) -> bool:
    """After a cancelled withdrawal, the enrollment starts before payload.date."""
    start_date = enrollment.start_date or date.min
    has_requested_date = start_date > today or start_date <= payload.date <= today
    return enrollment.class_id == payload.class_id and has_requested_date


def _validate_return_date(payload: WithdrawalCreate, end_date: date) -> None:
    field = "expected_return_date"
    return_date = payload.expected_return_date
    if (payload.reason is ExitReason.LEAVE) != (return_date is not None):
        message = f"{field} is required with reason=leave, and refused with any other"
        raise InvalidInputError("validation_failed", message, field=field)
    if return_date and return_date <= end_date:
        message = f"{field}={return_date} is not after the leave's start on {end_date}"
        raise InvalidInputError("return_date_invalid", message, field=field)


def _save_cause(admin: Member, pupil: Pupil, payload: WithdrawalCreate) -> None:
    """Save the cause and the text as one confidential note, which a repeated leave already has."""
    if not (payload.cause or payload.note):
        return
    is_repeated = pupil.withdrawn and _has_cause_note(pupil, payload)
    if not is_repeated:
        note = PupilNote(
            pupil_id=pupil.id, cause=payload.cause, text=payload.note, is_confidential=True
        )
        save_note(admin, note)


def _has_cause_note(pupil: Pupil, payload: WithdrawalCreate) -> bool:
    return has_row(
        PupilNote.pupil_id == pupil.id,
        PupilNote.cause == payload.cause,
        PupilNote.text == payload.note,
    )
