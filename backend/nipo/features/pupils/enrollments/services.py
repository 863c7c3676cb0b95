"""Changes to enrollments. Each keeps Pupil.class_id and Pupil.withdrawn derived from them.

A pupil's enrollments never overlap, and their start dates strictly increase.
"""

from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from nipo.database.session import db, has_row
from nipo.errors import InvalidInputError
from nipo.features.alerts.lifecycle.services import reopen_withdrawn_alerts
from nipo.features.cases.lifecycle.services import assign_open_cases
from nipo.features.cases.withdrawals.services import restore_case
from nipo.features.pupils.enrollments.queries import fetch_previous_enrollments
from nipo.models import ClassGroup, Enrollment, Pupil, Roll, School
from nipo.rules.enums import ExitReason
from nipo.rules.periods import ONE_DAY


class ClassMove(NamedTuple):
    pupil: Pupil
    # The pupil's latest enrollment.
    enrollment: Enrollment
    class_id: UUID
    start_date: date | None


def get_default_start_date(class_group: ClassGroup, today: date) -> date | None:
    """Return None while the class has no roll, so that its first rolls can be backdated."""
    has_roll = has_row(Roll.school_id == class_group.school_id, Roll.class_id == class_group.id)
    return today if has_roll else None


def _validate_change_date(day: date, min_date: date | None, today: date, *, field: str) -> None:
    """Refuse a future date: a move or withdrawal changes the pupil's class and access at once."""
    if day > today:
        message = f"{field}={day} is after today ({today})"
        raise InvalidInputError("enrollment_date_in_future", message, field=field)
    if min_date and day < min_date:
        raise InvalidInputError(
            "enrollment_date_too_early",
            f"{field}={day} is before min_date={min_date} of the pupil's enrollment",
            field=field,
            details={"min_date": min_date.isoformat()},
        )


def resolve_change_date(day: date, min_date: date | None, today: date, *, field: str) -> date:
    """Return day once validated, or min_date for a pupil whose enrollment has yet to start."""
    if min_date and min_date > today:
        return min_date
    _validate_change_date(day, min_date, today, field=field)
    return day


def start_enrollment(pupil: Pupil, class_id: UUID, start_date: date | None) -> None:
    pupil.class_id = class_id
    pupil.withdrawn = False
    db.session.add(
        Enrollment(
            school_id=pupil.school_id, pupil_id=pupil.id, class_id=class_id, start_date=start_date
        )
    )


def end_enrollment(
    pupil: Pupil, enrollment: Enrollment, end_date: date, exit_reason: ExitReason
) -> None:
    pupil.withdrawn = True
    enrollment.end_date = end_date
    enrollment.exit_reason = exit_reason


def cancel_withdrawal(school: School, pupil: Pupil, enrollment: Enrollment) -> None:
    if enrollment.end_date:
        reopen_withdrawn_alerts(school, pupil.id, enrollment.end_date)
        restore_case(school, pupil.id)
    pupil.withdrawn = False
    enrollment.end_date = None
    enrollment.exit_reason = None
    enrollment.expected_return_date = None


def move_pupils(moves: Sequence[ClassMove]) -> None:
    """A move from the start_date of the latest enrollment corrects that enrollment's class."""
    moves = [move for move in moves if move.class_id != move.enrollment.class_id]
    corrected_enrollments = {
        move.enrollment for move in moves if move.start_date == move.enrollment.start_date
    }
    previous_enrollments = fetch_previous_enrollments(corrected_enrollments)
    for move in moves:
        if move.enrollment in corrected_enrollments:
            _correct_class(move, previous_enrollments.get(move.pupil.id))
        else:
            move.enrollment.end_date = move.start_date
            start_enrollment(move.pupil, move.class_id, move.start_date)
    assign_open_cases(Pupil.id.in_([move.pupil.id for move in moves]))


def _correct_class(move: ClassMove, previous: Enrollment | None) -> None:
    """A return to the class that the pupil moved from cancels that move."""
    move.pupil.class_id = move.class_id
    if previous and (previous.class_id, previous.exit_reason) == (move.class_id, None):
        previous.end_date = None
        db.session.delete(move.enrollment)
    else:
        move.enrollment.class_id = move.class_id


def correct_start_date(enrollment: Enrollment, start_date: date | None, today: date) -> None:
    """Set the latest enrollment's start and, after a class move, the previous one's end."""
    field = "enrollment_start_date"
    if start_date and enrollment.end_date and start_date > enrollment.end_date:
        message = f"{field}={start_date} is after the withdrawal on {enrollment.end_date}"
        raise InvalidInputError("enrollment_date_after_withdrawal", message, field=field)

    previous = fetch_previous_enrollments({enrollment}).get(enrollment.pupil_id)
    if previous:
        min_date = (previous.start_date or date.min) + ONE_DAY
        if previous.exit_reason and previous.end_date:
            min_date = max(min_date, previous.end_date)
        _validate_change_date(start_date or date.min, min_date, today, field=field)
        if previous.exit_reason is None:
            previous.end_date = start_date
    enrollment.start_date = start_date
