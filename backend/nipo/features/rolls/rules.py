"""When a submission needs approval, and what it changes."""

from collections.abc import Mapping, Set
from datetime import date
from hashlib import sha256
from typing import NamedTuple
from uuid import UUID

from nipo.errors import ConflictError
from nipo.rules.enums import ApprovalReason, AttendanceStatus
from nipo.rules.periods import TEACHER_ROLL_MAX_AGE_DAYS, DateRange, get_window_range

PUPIL_DIGEST_LENGTH = 32

PupilStatuses = Mapping[UUID, AttendanceStatus]


class StatusChange(NamedTuple):
    pupil_id: UUID
    previous_status: AttendanceStatus | None
    status: AttendanceStatus


def get_teacher_roll_range(today: date) -> DateRange:
    """Return the dates for which a teacher's submission is not late."""
    return get_window_range(today, TEACHER_ROLL_MAX_AGE_DAYS + 1)


def find_approval_reason(
    roll_date: date,
    *,
    today: date,
    base_revision: int | None,
    current_revision: int,
    own_revisions: Set[int],
) -> ApprovalReason | None:
    """Return why a teacher's submission needs an admin's approval, or None when it needs none.

    own_revisions are those that the same teacher created. They are no conflict: submissions
    queued offline for one lesson all have the same base_revision.
    """
    if roll_date not in get_teacher_roll_range(today):
        return ApprovalReason.LATE
    if base_revision is None:
        return None
    later_revisions = set(range(base_revision + 1, current_revision + 1))
    return ApprovalReason.CONFLICT if later_revisions - own_revisions else None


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


def list_status_changes(saved: PupilStatuses, submitted: PupilStatuses) -> list[StatusChange]:
    return [
        StatusChange(pupil_id, saved.get(pupil_id), status)
        for pupil_id, status in submitted.items()
        if status != saved.get(pupil_id)
    ]
