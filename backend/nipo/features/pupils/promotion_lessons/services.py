"""Saves the substitutions and cancellations that a promotion deletes, and restores them."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import select

from nipo.database.session import db
from nipo.models import LessonCancellation, Promotion, Substitution, TimetableSlot
from nipo.rules.enums import CancellationReason


def save_future_lessons(promotion: Promotion) -> None:
    promotion.substitutions = _fetch_future_rows(promotion, Substitution, "teacher_member_id")
    promotion.cancellations = _fetch_future_rows(promotion, LessonCancellation, "reason")


def restore_future_lessons(promotion: Promotion, slot_ids: Collection[UUID]) -> None:
    rows: list[tuple[Substitution | LessonCancellation, dict[str, str]]] = [
        (Substitution(teacher_member_id=UUID(row["teacher_member_id"])), row)
        for row in promotion.substitutions
    ]
    rows += [
        (LessonCancellation(reason=CancellationReason(row["reason"])), row)
        for row in promotion.cancellations
    ]
    for entity, row in rows:
        entity.id, entity.school_id = UUID(row["id"]), promotion.school_id
        entity.slot_id, entity.date = UUID(row["slot_id"]), date.fromisoformat(row["date"])
        if entity.slot_id in slot_ids:
            db.session.add(entity)


def _fetch_future_rows(
    promotion: Promotion, model: type[Substitution | LessonCancellation], column_name: str
) -> list[dict[str, str]]:
    statement = select(*model.__table__.c["id", "slot_id", "date", column_name]).where(
        model.school_id == promotion.school_id,
        model.date > promotion.date,
        model.slot_id.in_(select(TimetableSlot.id).filter_by(class_id=promotion.class_id)),
    )
    rows = db.session.execute(statement).mappings()
    return [{name: str(value) for name, value in row.items()} for row in rows]
