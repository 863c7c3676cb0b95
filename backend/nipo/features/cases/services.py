"""What staff do with a case: open it or report a concern, assign it, close it and reopen it."""

from uuid import UUID

from sqlalchemy import select

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import find_created_entity
from nipo.access.permissions import Permission
from nipo.access.scopes import has_pupil_permission, require_pupil_member
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.errors import ConflictError, InvalidInputError
from nipo.features.cases.assignment.queries import list_assignees, require_school_member
from nipo.features.cases.lifecycle.services import (
    close_cases,
    open_cases,
    publish_case_change,
    reopen_case,
)
from nipo.features.cases.next_steps.services import end_pending_steps
from nipo.features.cases.notes.services import publish_note, save_note
from nipo.features.cases.queries import find_latest_case
from nipo.features.cases.schemas import CaseCreate, CaseUpdate
from nipo.features.cases.withdrawals.services import apply_withdrawal
from nipo.features.notifications.staff.services import notify_staff
from nipo.models import IS_OPEN_CASE, Case, Member, Pupil, PupilNote, School
from nipo.rules.enums import CaseOutcome, CaseState, CaseTrigger


def create_case(caller: Caller, payload: CaseCreate) -> Case:
    """For a pupil who already has an open case, add the note and return that case."""
    pupil, _ = load_for_write(caller, Pupil, payload.pupil_id, Permission.REPORT_CONCERN)
    author = require_pupil_member(caller, Permission.REPORT_CONCERN, pupil)
    if case := _find_created_case(author, payload):
        return case

    is_concern = not has_pupil_permission(caller, Permission.WORK_ON_CASES, pupil.id)
    if payload.note or is_concern:
        note = PupilNote(
            id=payload.id,
            pupil_id=pupil.id,
            text=payload.note,
            is_confidential=True,
            is_concern=is_concern,
        )
        save_note(author, note)
        publish_note(note)
        if is_concern:
            notify_staff(pupil.school_id, concerns=[note])
    trigger = CaseTrigger.CONCERN if is_concern else CaseTrigger.MANUAL
    return _get_or_open_case(author.school, payload, trigger)


def update_case(caller: Caller, case_id: UUID, payload: CaseUpdate) -> Case:
    case, member = load_for_write(caller, Case, case_id, Permission.WORK_ON_CASES)
    if payload.outcome and (payload.state or case.state) is CaseState.OPEN:
        message = f"outcome={payload.outcome} requires state=closed"
        raise InvalidInputError("validation_failed", message, field="outcome")

    if "assignee_member_id" in payload.get_changes():
        _assign_case(case, payload.assignee_member_id)
    if payload.state is CaseState.CLOSED:
        _close_case(member.school, case, payload.outcome)
    elif payload.state is CaseState.OPEN and case.state is CaseState.CLOSED:
        reopen_case(case)
        apply_withdrawal(case)
    elif payload.outcome:
        case.outcome = payload.outcome
    publish_case_change(case.school_id, [case.pupil_id])
    return case


def _find_created_case(author: Member, payload: CaseCreate) -> Case | None:
    """A request can create a case, a note or both. Each gets the request's id."""
    owner_ids = {"author_member_id": author.id, "pupil_id": payload.pupil_id}
    note = find_created_entity(PupilNote, payload.id, **owner_ids)
    if note is None:
        return find_created_entity(Case, payload.id, pupil_id=payload.pupil_id)
    with bypass_row_policies():
        return find_latest_case(payload.pupil_id)


@bypass_row_policies()
def _get_or_open_case(school: School, payload: CaseCreate, trigger: CaseTrigger) -> Case:
    """The row policy gives no case to a teacher who only reports a concern."""
    for case in open_cases(school, [payload.pupil_id], trigger):
        case.id = payload.id
        apply_withdrawal(case)
    statement = select(Case).where(Case.pupil_id == payload.pupil_id, IS_OPEN_CASE)
    return db.session.scalars(statement).one()


def _assign_case(case: Case, member_id: UUID | None) -> None:
    if member_id is not None:
        require_school_member(member_id, [case.school_id])
        if member_id not in {assignee.id for assignee in list_assignees(case.pupil_id)}:
            message = f"member_id={member_id} is neither an admin nor a supervisor of the class"
            raise InvalidInputError("assignee_invalid", message, field="assignee_member_id")
    case.assignee_member_id = member_id


def _close_case(school: School, case: Case, outcome: CaseOutcome | None) -> None:
    """A retry succeeds. A stale request does not overwrite the outcome of an earlier closing."""
    if case.state is CaseState.OPEN:
        close_cases(school, [case.pupil_id], outcome or CaseOutcome.OTHER)
        end_pending_steps([case.pupil_id])
    elif outcome not in (None, case.outcome):
        message = f"case_id={case.id} has outcome={case.outcome}; omit state to change it"
        raise ConflictError("case_already_closed", message)
