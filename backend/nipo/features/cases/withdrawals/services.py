"""What a withdrawal, a leave and a return do to a pupil's case."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID

from sqlalchemy import update

from nipo.database.session import db
from nipo.errors import ConflictError
from nipo.features.cases.lifecycle.services import close_cases, open_cases, reopen_case
from nipo.features.cases.next_steps.services import end_pending_steps, restore_latest_step
from nipo.features.cases.queries import find_latest_case
from nipo.features.cases.withdrawals.queries import fetch_withdrawals
from nipo.features.cases.withdrawals.rules import AWAY_REASONS, calculate_review_date
from nipo.features.cases.withdrawals.schemas import WithdrawalResponse
from nipo.integrations.clock import get_now
from nipo.models import IS_OPEN_CASE, Case, School
from nipo.rules.enums import CaseOutcome, CaseTrigger, ExitReason


def close_withdrawn_cases(school: School, exit_reasons: Mapping[UUID, ExitReason]) -> None:
    """exit_reasons is by pupil id, and holds no leave."""
    for reason in set(exit_reasons.values()):
        pupil_ids = [pupil_id for pupil_id in exit_reasons if exit_reasons[pupil_id] == reason]
        close_cases(school, pupil_ids, CaseOutcome(reason))
    end_pending_steps(exit_reasons.keys())


def open_leave_case(school: School, pupil_id: UUID, expected_return_date: date) -> None:
    """A case that is already open continues."""
    open_cases(school, [pupil_id], CaseTrigger.LEAVE)
    db.session.execute(
        update(Case)
        .where(Case.pupil_id == pupil_id, IS_OPEN_CASE)
        .values(review_date=calculate_review_date(expected_return_date))
    )


def apply_withdrawal(case: Case) -> None:
    """Give a case that staff opened its leave's review date, or refuse it if the pupil has left."""
    withdrawal = fetch_withdrawals([case.pupil_id]).get(case.pupil_id)
    if withdrawal is None:
        return
    if withdrawal.reason not in AWAY_REASONS:
        message = f"pupil_id={case.pupil_id} is withdrawn with reason={withdrawal.reason}"
        raise ConflictError("pupil_withdrawn", message)
    if withdrawal.expected_return_date:
        case.review_date = calculate_review_date(withdrawal.expected_return_date)


def record_return(school: School, pupil_id: UUID) -> None:
    """Close the pupil's open case as returned, or else the latest if it ended in a dropout."""
    latest_case = find_latest_case(pupil_id)
    if latest_case and latest_case.outcome is CaseOutcome.DROPOUT:
        latest_case.outcome = CaseOutcome.RETURNED
        # A later closed_date would add the case to the reports of the months in between.
        latest_case.closed_at = get_now()
    else:
        close_cases(school, [pupil_id], CaseOutcome.RETURNED)


def restore_case(school: School, pupil_id: UUID) -> None:
    """Undo the effects of the pupil's current withdrawal, which was entered by mistake."""
    withdrawal = fetch_withdrawals([pupil_id])[pupil_id]
    case = find_latest_case(pupil_id)
    if withdrawal.reason is not ExitReason.LEAVE:
        if case and _was_closed_by(case, withdrawal):
            reopen_case(case)
        restore_latest_step(pupil_id, withdrawal.date)
    if case and case.trigger is CaseTrigger.LEAVE:
        close_cases(school, [pupil_id], CaseOutcome.CORRECTED)
    elif case:
        case.review_date = None


def _was_closed_by(case: Case, withdrawal: WithdrawalResponse) -> bool:
    is_closed_since = case.closed_date is not None and case.closed_date >= withdrawal.date
    return is_closed_since and case.outcome is CaseOutcome(withdrawal.reason)
