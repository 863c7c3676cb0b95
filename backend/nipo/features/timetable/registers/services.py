"""Changes a school's roll mode, and derives each class's register slots from it."""

from collections.abc import Collection
from datetime import date
from itertools import product
from operator import attrgetter
from uuid import UUID

from sqlalchemy import delete, func, select, update

from nipo.database.session import db, has_row
from nipo.errors import InvalidInputError
from nipo.features.timetable.lessons.queries import IS_REGISTER
from nipo.features.timetable.registers.rules import (
    MAX_REGISTER_START,
    REGISTER_NAMES,
    Register,
    list_registers,
)
from nipo.features.timetable.registers.schemas import RollModeUpdate
from nipo.features.timetable.services import publish_timetable_change
from nipo.features.timetable.slots.services import transfer_future_references
from nipo.integrations.clock import get_local_now, get_today
from nipo.models import ClassGroup, Excuse, Roll, RollSubmission, School, TimetableSlot
from nipo.rules.periods import ONE_DAY
from nipo.rules.roll_modes import RegisterTimes, RollModePeriod, append_period


def change_roll_mode(school: School, payload: RollModeUpdate) -> None:
    """The caller authorizes the change."""
    previous = school.latest_roll_mode_period
    times = payload.register_times
    period = RollModePeriod(
        payload.roll_mode or previous.roll_mode,
        RegisterTimes(**times.model_dump()) if times else previous.register_times,
        _resolve_start_date(school, payload.roll_mode_start_date),
    )
    _validate_register_times(period)
    today = get_today(school.timezone)
    current_period = school.current_roll_mode_period
    school.roll_mode_periods = append_period(school.roll_mode_periods, period, today)
    school.update_alert_count_unit(current_period)
    classes = db.session.scalars(select(ClassGroup).filter_by(school_id=school.id)).all()
    sync_register_slots(school, classes)
    publish_timetable_change(school.id, {class_group.id for class_group in classes})


def sync_register_slots(school: School, classes: Collection[ClassGroup]) -> None:
    """Give each class one slot for each register of each period. An archived class's end today."""
    if not school.roll_mode_periods:
        return
    today = get_today(school.timezone)
    statement = select(TimetableSlot).where(
        TimetableSlot.class_id.in_(class_group.id for class_group in classes), IS_REGISTER
    )
    unmatched_slots = {
        (slot.class_id, slot.valid_from, slot.register_kind, slot.weekday): slot
        for slot in db.session.scalars(statement)
    }
    previous_slots = [slot for slot in unmatched_slots.values() if slot.valid_until is None]
    for class_group, period in product(classes, school.roll_mode_periods):
        for register in list_registers(period):
            key = (class_group.id, period.start_date, register.kind, register.weekday)
            if slot := unmatched_slots.pop(key, None):
                slot.start, slot.end = register.start, register.end
                slot.valid_until = (
                    min(today, slot.valid_dates.end_date, period.dates.end_date)
                    if class_group.archived
                    else period.end_date
                )
            elif not class_group.archived and today <= period.dates.end_date:
                db.session.add(_build_slot(school, class_group.id, period, register))
    deleted_ids = [slot.id for slot in unmatched_slots.values()]
    current_slots = db.session.scalars(
        statement.filter_by(valid_until=None).where(TimetableSlot.id.not_in(deleted_ids))
    )
    _transfer_references(previous_slots, current_slots.all(), today)
    _delete_slots(school.id, deleted_ids)


def _transfer_references(
    previous_slots: Collection[TimetableSlot], current_slots: Collection[TimetableSlot], today: date
) -> None:
    """Move excuses, substitutions and cancellations to the same register of the new period."""
    get_key = attrgetter("class_id", "register_kind", "weekday")
    successors = {get_key(slot): slot for slot in current_slots}
    for slot in previous_slots:
        successor = successors.get(get_key(slot), slot)
        if successor is not slot:
            transfer_future_references(
                slot, successor, max(today, successor.valid_dates.start_date) - ONE_DAY
            )


def _build_slot(
    school: School, class_id: UUID, period: RollModePeriod, register: Register
) -> TimetableSlot:
    return TimetableSlot(
        school_id=school.id,
        class_id=class_id,
        register_kind=register.kind,
        subject=REGISTER_NAMES[school.language][register.kind],
        weekday=register.weekday,
        start=register.start,
        end=register.end,
        created_date=get_today(school.timezone),
        valid_from=period.start_date,
        valid_until=period.end_date,
    )


def _delete_slots(school_id: UUID, slot_ids: Collection[UUID]) -> None:
    """The slots are of a replaced period, which has no roll. Their excuses then cover the day."""
    db.session.execute(
        update(Excuse)
        .where(Excuse.school_id == school_id, Excuse.slot_id.in_(slot_ids))
        .values(slot_id=None)
    )
    db.session.execute(delete(TimetableSlot).where(TimetableSlot.id.in_(slot_ids)))


def _resolve_start_date(school: School, requested_date: date | None) -> date | None:
    today = get_today(school.timezone)
    last_roll_date = _find_last_roll_date(school.id)
    if last_roll_date is None:
        has_earlier_slot = has_row(
            TimetableSlot.school_id == school.id, TimetableSlot.created_date < today
        )
        return requested_date or (today if has_earlier_slot else None)
    if requested_date and requested_date <= last_roll_date:
        raise InvalidInputError(
            "roll_mode_date_has_rolls",
            f"roll_mode_start_date={requested_date} is not after the roll of {last_roll_date}",
            field="roll_mode_start_date",
        )
    first_free_date = today + ONE_DAY if _has_started_slot(school) else today
    return requested_date or max(first_free_date, last_roll_date + ONE_DAY)


def _has_started_slot(school: School) -> bool:
    """Return whether a roll of today can be queued on a phone, which a new mode would refuse."""
    now = get_local_now(school.timezone)
    today = now.date()
    slots = db.session.scalars(
        select(TimetableSlot)
        .filter_by(school_id=school.id, weekday=today.isoweekday())
        .where(TimetableSlot.start <= now.time(), TimetableSlot.created_date < today)
    )
    return any(today in slot.valid_dates for slot in slots.all())


def _find_last_roll_date(school_id: UUID) -> date | None:
    """A deleted or pending roll counts, since its history needs its slot."""
    last_dates = [
        db.session.scalar(select(func.max(model.date)).where(model.school_id == school_id))
        for model in (Roll, RollSubmission)
    ]
    return max(filter(None, last_dates), default=None)


def _validate_register_times(period: RollModePeriod) -> None:
    starts = list({register.kind: register.start for register in list_registers(period)}.values())
    if starts != sorted(set(starts)) or any(start > MAX_REGISTER_START for start in starts):
        message = "morning_start must be before afternoon_start, and both before 23:00"
        raise InvalidInputError("register_times_invalid", message, field="register_times")
