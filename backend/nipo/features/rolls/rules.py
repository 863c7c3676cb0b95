"""When a submission needs approval, and what it changes."""

from collections.abc import Mapping, Sequence, Set
from datetime import date
from hashlib import sha256
from typing import NamedTuple
from uuid import UUID

from nipo.errors import ConflictError
from nipo.rules.enums import AttendanceStatus
from nipo.rules.periods import TEACHER_ROLL_MAX_AGE_DAYS, DateRange, get_window_range

PUPIL_DIGEST_LENGTH = 32
MAX_REVISION = 2**31 - 1

PupilStatuses = Mapping[UUID, AttendanceStatus]


class StatusChange(NamedTuple):
    pupil_id: UUID
    previous_status: AttendanceStatus | None
    status: AttendanceStatus | None


class AppliedSubmission(NamedTuple):
    is_own: bool
    deletes_roll: bool
    changes: Sequence[StatusChange]


class Proposal(NamedTuple):
    """A submission's statuses, and those that its author saw. An unseen pupil is overwritten."""

    statuses: PupilStatuses
    seen_statuses: PupilStatuses


def get_teacher_roll_range(today: date) -> DateRange:
    """Return the dates for which a teacher's submission is not late."""
    return get_window_range(today, TEACHER_ROLL_MAX_AGE_DAYS + 1)


def build_proposal(
    statuses: PupilStatuses,
    *,
    saved: PupilStatuses,
    base_revision: int,
    later_submissions: Sequence[AppliedSubmission],
) -> Proposal:
    """The author saw base_revision and their own later_submissions, which are in applied order.

    A pupil who had no record counts as present, as every pupil does in revision 0.
    """
    seen: dict[UUID, AttendanceStatus | None] = {}
    if base_revision > 0:
        seen |= saved
        for submission in reversed(later_submissions):
            seen |= {change.pupil_id: change.previous_status for change in submission.changes}
    for submission in later_submissions:
        if submission.is_own:
            seen |= {change.pupil_id: change.status for change in submission.changes}
    return Proposal(
        statuses,
        {pupil_id: seen.get(pupil_id) or AttendanceStatus.PRESENT for pupil_id in statuses},
    )


def drop_deleted_rolls(submissions: Sequence[AppliedSubmission]) -> Sequence[AppliedSubmission]:
    """Keep those after the last roll deletion: to an author who saw no roll, it never existed."""
    indexes = [index for index, submission in enumerate(submissions) if submission.deletes_roll]
    return submissions[max(indexes, default=-1) + 1 :]


def has_conflict(
    changes: Sequence[StatusChange], later_submissions: Sequence[AppliedSubmission]
) -> bool:
    """Return whether changes would undo a status that another member set, or their deletion."""
    if any(item.deletes_roll and not item.is_own for item in later_submissions):
        return True
    is_last_change_own = {
        change.pupil_id: submission.is_own
        for submission in later_submissions
        for change in submission.changes
        if change.status != (change.previous_status or AttendanceStatus.PRESENT)
    }
    return any(
        status != previous_status and not is_last_change_own.get(pupil_id, True)
        for pupil_id, previous_status, status in changes
    )


def calculate_pupil_digest(pupil_ids: Set[UUID]) -> str:
    content = ",".join(sorted(map(str, pupil_ids)))
    return sha256(content.encode()).hexdigest()[:PUPIL_DIGEST_LENGTH]


def add_present_pupils(
    statuses: PupilStatuses, *, pupil_digest: str, enrolled_pupil_ids: Set[UUID]
) -> PupilStatuses:
    """Mark the other enrolled pupils present, if pupil_digest shows that the roll listed them."""
    if pupil_digest != calculate_pupil_digest(enrolled_pupil_ids):
        message = f"pupil_digest={pupil_digest} is not that of the enrolled pupils; list each pupil"
        raise ConflictError("pupil_digest_mismatch", message, field="pupil_digest")
    return {**dict.fromkeys(enrolled_pupil_ids, AttendanceStatus.PRESENT), **statuses}


def list_status_changes(saved: PupilStatuses, proposal: Proposal) -> list[StatusChange]:
    """Return the author's edits, and a record for each listed pupil who has none.

    An edit to the status that the roll already has is included, as a change with no effect: the
    author's next submission is relative to it.
    """
    return [
        StatusChange(pupil_id, saved.get(pupil_id), status)
        for pupil_id, status in proposal.statuses.items()
        if pupil_id not in saved or status != proposal.seen_statuses.get(pupil_id, saved[pupil_id])
    ]
