"""Keeps substitutions and lesson excuses consistent with a slot that changes."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import select, update

from nipo.database.session import db
from nipo.models import Excuse, Substitution, TimetableSlot
from nipo.rules.periods import ONE_DAY


def transfer_future_references(slot: TimetableSlot, successor: TimetableSlot, today: date) -> None:
    """Move the references to lessons after today, when successor has those same lessons."""
    if (successor.class_id, successor.weekday) != (slot.class_id, slot.weekday):
        return
    db.session.execute(
        update(Substitution)
        .filter_by(school_id=slot.school_id, slot_id=slot.id)
        .where(Substitution.date > today)
        .values(slot_id=successor.id)
        .execution_options(synchronize_session=False)
    )
    excuses = db.session.scalars(
        select(Excuse)
        .filter_by(school_id=slot.school_id, slot_id=slot.id)
        .where(Excuse.end_date > today)
    ).all()
    for excuse in excuses:
        future_excuse = excuse if excuse.start_date > today else _split_excuse(excuse, today)
        future_excuse.slot_id = successor.id


def delete_obsolete_substitutions(school_id: UUID, slots: Collection[TimetableSlot]) -> None:
    """Delete those whose lesson no longer exists, or whose substitute now teaches the slot."""
    slots_by_id = {slot.id: slot for slot in slots}
    substitutions = db.session.scalars(
        select(Substitution).where(
            Substitution.school_id == school_id, Substitution.slot_id.in_(slots_by_id)
        )
    ).all()
    for substitution in substitutions:
        slot = slots_by_id[substitution.slot_id]
        if (
            substitution.date.isoweekday() != slot.weekday
            or substitution.date not in slot.valid_dates
            or substitution.teacher_member_id == slot.teacher_member_id
        ):
            db.session.delete(substitution)


def _split_excuse(excuse: Excuse, today: date) -> Excuse:
    """End excuse today, and return a copy that covers its remaining dates."""
    future_excuse = Excuse(
        school_id=excuse.school_id,
        pupil_id=excuse.pupil_id,
        start_date=today + ONE_DAY,
        end_date=excuse.end_date,
        note=excuse.note,
        author_member_id=excuse.author_member_id,
        state=excuse.state,
        created_at=excuse.created_at,
    )
    excuse.end_date = today
    db.session.add(future_excuse)
    return future_excuse
