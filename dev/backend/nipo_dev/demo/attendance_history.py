"""Simulates a school's attendance day by day, through the server's alert evaluation."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from random import Random
from uuid import UUID

from flask import current_app
from sqlalchemy import update

from nipo.database.session import db
from nipo.features.alerts.evaluation.services import evaluate_attendance_change
from nipo.integrations.clock import get_now
from nipo.models import Alert, Excuse, TimetableSlot
from nipo.rules.enums import AlertState, AttendanceStatus, ExcuseState, ResolutionReason
from nipo_dev.demo.roll_generator import insert_rolls
from nipo_dev.demo.school_generator import GeneratedSchool
from nipo_dev.fixed_clock import FixedClock

ILLNESS_PROBABILITY = 0.035
SKIPPED_LESSON_PROBABILITY = 0.004
LATE_PROBABILITY = 0.02


@dataclass(frozen=True)
class AbsencePattern:
    """The probability of missing a whole day without an excuse, at the term's start and today."""

    initial_probability: float
    final_probability: float
    # Replace the probabilities of the latest school days, oldest first.
    latest_probabilities: tuple[float, ...] = ()


def list_ended_lessons(generated: GeneratedSchool) -> dict[date, list[TimetableSlot]]:
    """Return the slots that have ended on each school day of the term, oldest day first."""
    now = get_now().astimezone(UTC)
    term_start = generated.school.term_start
    day_count = (now.date() - term_start).days + 1
    days = (term_start + timedelta(days=index) for index in range(day_count))
    slots_by_day = {
        day: [
            slot
            for slot in generated.slots
            if _is_scheduled(slot, day) and datetime.combine(day, slot.end, UTC) <= now
        ]
        for day in days
        if not any(day in closure for closure in generated.closures)
    }
    return {day: slots for day, slots in slots_by_day.items() if slots}


def simulate_attendance(
    generated: GeneratedSchool,
    patterns: Mapping[UUID, AbsencePattern],
    roll_probability: float,
    random: Random,
    pending_lesson: tuple[date, TimetableSlot] | None = None,
) -> None:
    """Each ended lesson gets a roll with roll_probability, except pending_lesson."""
    slots_by_day = list_ended_lessons(generated)
    for day_index, (day, ended_slots) in enumerate(slots_by_day.items()):
        slots = [
            slot
            for slot in ended_slots
            if random.random() < roll_probability and (day, slot) != pending_lesson
        ]
        absent_pupil_ids = {
            pupil_id
            for pupil_id, pattern in patterns.items()
            if random.random() < _get_absence_probability(pattern, day_index, len(slots_by_day))
        }
        if slots:
            first_end_time = min(slot.end for slot in slots)
            with freeze_clock(datetime.combine(day, first_end_time, UTC)):
                _simulate_day(generated, slots, day, absent_pupil_ids, random)
                _resolve_old_alerts(generated, patterns)


def _is_scheduled(slot: TimetableSlot, day: date) -> bool:
    return (
        slot.weekday == day.isoweekday()
        and slot.created_date <= day
        and day in slot.valid_dates
        and day != slot.cancelled_date
    )


def _get_absence_probability(pattern: AbsencePattern, day_index: int, day_count: int) -> float:
    if day_count - day_index <= len(pattern.latest_probabilities):
        return pattern.latest_probabilities[day_index - day_count]
    increase = pattern.final_probability - pattern.initial_probability
    return pattern.initial_probability + increase * (day_index / day_count) ** 2


def _simulate_day(
    generated: GeneratedSchool,
    slots: list[TimetableSlot],
    day: date,
    absent_pupil_ids: set[UUID],
    random: Random,
) -> None:
    pupil_ids = [pupil.id for pupil in generated.pupils]
    ill_pupil_ids = {
        pupil_id for pupil_id in pupil_ids if random.random() < ILLNESS_PROBABILITY
    } - absent_pupil_ids
    db.session.add_all(
        Excuse(
            school_id=generated.school.id,
            pupil_id=pupil_id,
            start_date=day,
            end_date=day,
            note="Certificat médical.",
            author_member_id=generated.admin.id,
            state=ExcuseState.ACCEPTED,
            created_at=get_now(),
        )
        for pupil_id in ill_pupil_ids
    )

    whole_day_absent_ids = ill_pupil_ids | absent_pupil_ids

    def generate_status(pupil_id: UUID) -> AttendanceStatus:
        if pupil_id in whole_day_absent_ids or random.random() < SKIPPED_LESSON_PROBABILITY:
            return AttendanceStatus.ABSENT
        is_late = random.random() < LATE_PROBABILITY
        return AttendanceStatus.LATE if is_late else AttendanceStatus.PRESENT

    newly_absent_pupil_ids = insert_rolls(generated, slots, day, generate_status, ill_pupil_ids)
    evaluate_attendance_change(
        generated.school,
        pupil_ids,
        newly_absent_pupil_ids=newly_absent_pupil_ids,
        corrected_pupil_ids=(),
    )


def _resolve_old_alerts(
    generated: GeneratedSchool, patterns: Mapping[UUID, AbsencePattern]
) -> None:
    """Resolve alerts after a week, as an admin would, unless the pupil's absences are rising."""
    declining_pupil_ids = [
        pupil_id
        for pupil_id, pattern in patterns.items()
        if pattern.final_probability > pattern.initial_probability or pattern.latest_probabilities
    ]
    db.session.execute(
        update(Alert)
        .where(
            Alert.school_id == generated.school.id,
            Alert.state == AlertState.OPEN,
            Alert.created_at <= get_now() - timedelta(weeks=1),
            Alert.pupil_id.not_in(declining_pupil_ids),
        )
        .values(
            state=AlertState.RESOLVED,
            resolved_at=get_now(),
            resolved_by=generated.admin.id,
            resolution_reason=ResolutionReason.MANUAL,
        )
    )


@contextmanager
def freeze_clock(now: datetime) -> Iterator[None]:
    original_clock = current_app.extensions["clock"]
    current_app.extensions["clock"] = FixedClock(now)
    try:
        yield
    finally:
        current_app.extensions["clock"] = original_clock
