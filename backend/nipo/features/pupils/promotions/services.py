"""Closes a class at the end of its school year, and undoes that."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import get_entities, get_entity
from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.errors import ConflictError
from nipo.features.alerts.lifecycle.services import resolve_pupil_alerts
from nipo.features.cases.withdrawals.services import close_withdrawn_cases
from nipo.features.pupils.classes.services import archive_class, reject_duplicate_name
from nipo.features.pupils.enrollments.queries import (
    fetch_latest_enrollments,
    list_class_enrollments,
)
from nipo.features.pupils.enrollments.services import (
    ClassMove,
    cancel_withdrawal,
    end_enrollment,
    move_pupils,
)
from nipo.features.pupils.promotion_lessons.services import (
    restore_future_lessons,
    save_future_lessons,
)
from nipo.features.pupils.promotions.queries import (
    find_promotion,
    has_new_class_roll,
    list_unchanged_enrollments,
)
from nipo.features.pupils.promotions.schemas import PromotionCreate, PromotionUndoResponse
from nipo.features.timetable.registers.services import sync_register_slots
from nipo.features.timetable.slots.services import restore_slots
from nipo.integrations.clock import get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import ClassGroup, Promotion, TimetableSlot
from nipo.rules.enums import ExitReason


def promote_class(caller: Caller, class_id: UUID, payload: PromotionCreate) -> None:
    """Move or withdraw each of the class's pupils from today, and archive the class."""
    class_group, admin = load_for_write(caller, ClassGroup, class_id, Permission.MANAGE_PUPILS)
    school = admin.school
    earlier_promotion = find_promotion(class_id)
    if earlier_promotion and class_group.archived and _is_repeated(earlier_promotion, payload):
        return
    today = get_today(school.timezone)
    promotion = Promotion(school_id=school.id, class_id=class_id, date=today)
    save_future_lessons(promotion)
    # Archiving first makes the class itself an invalid target.
    ended_slots = archive_class(school, class_group)
    for target_class_id in {move.class_id for move in payload.moves}:
        get_entity(ClassGroup, target_class_id, school_id=school.id).require_active()

    class_enrollments = list_class_enrollments(class_id)
    pupil_ids = [pupil.id for pupil, _ in class_enrollments]
    _require_each_pupil_once(payload, pupil_ids)

    target_class_ids = {move.pupil_id: move.class_id for move in payload.moves}
    exit_reasons = {withdrawal.pupil_id: withdrawal.reason for withdrawal in payload.withdrawals}
    moves = []
    for pupil, enrollment in class_enrollments:
        change_date = max(today, enrollment.start_date or today)
        if pupil.id in exit_reasons:
            end_enrollment(pupil, enrollment, change_date, exit_reasons[pupil.id])
        else:
            moves.append(ClassMove(pupil, enrollment, target_class_ids[pupil.id], change_date))
    move_pupils(moves)
    resolve_pupil_alerts(school, list(exit_reasons))
    close_withdrawn_cases(school, exit_reasons)
    _record_promotion(promotion, pupil_ids, ended_slots)
    publish_change(school.id, Topic.CLASSES, Permission.READ_SCHOOL)
    publish_change(school.id, Topic.PUPILS, pupil_ids=pupil_ids)


def undo_promotion(caller: Caller, class_id: UUID) -> PromotionUndoResponse:
    """Restore the class with its pupils and slots, except those that a later change concerns."""
    class_group, admin = load_for_write(caller, ClassGroup, class_id, Permission.MANAGE_PUPILS)
    school = admin.school
    promotion = find_promotion(class_id)
    if promotion and promotion.undo_counts and not class_group.archived:
        return PromotionUndoResponse.model_validate(promotion.undo_counts)
    if promotion is None or promotion.undo_counts:
        raise ConflictError("class_not_promoted", f"class_id={class_id} has no promotion to undo")
    if has_new_class_roll(promotion):
        message = f"a class that the pupils joined has a roll since date={promotion.date}"
        raise ConflictError("new_class_has_roll", message)
    class_group.archived = False
    reject_duplicate_name(class_group)
    sync_register_slots(school, [class_group])

    enrollments = list_unchanged_enrollments(promotion)
    moves = []
    for pupil, enrollment in enrollments:
        if pupil.withdrawn:
            cancel_withdrawal(school, pupil, enrollment)
        else:
            moves.append(ClassMove(pupil, enrollment, class_id, enrollment.start_date))
    move_pupils(moves)
    slot_ids = [*map(UUID, promotion.ended_slot_ids)]
    restored_slots = restore_slots(get_entities(TimetableSlot, slot_ids, school_id=school.id))
    restore_future_lessons(promotion, {slot.id for slot in restored_slots})
    publish_change(school.id, Topic.CLASSES, Permission.READ_SCHOOL)
    publish_change(school.id, Topic.PUPILS, pupil_ids=[pupil.id for pupil, _ in enrollments])
    response = PromotionUndoResponse(
        skipped_pupil_count=len(promotion.enrollment_ids) - len(enrollments),
        skipped_slot_count=len(slot_ids) - len(restored_slots),
    )
    promotion.undo_counts = response.model_dump()
    return response


def _is_repeated(promotion: Promotion, payload: PromotionCreate) -> bool:
    """Return whether payload asks for exactly what promotion did, as after a lost response."""
    requested: set[tuple[UUID, UUID | ExitReason]] = {
        (move.pupil_id, move.class_id) for move in payload.moves
    }
    requested |= {(withdrawal.pupil_id, withdrawal.reason) for withdrawal in payload.withdrawals}
    return not promotion.undo_counts and requested == {
        (pupil.id, enrollment.exit_reason or enrollment.class_id)
        for pupil, enrollment in list_unchanged_enrollments(promotion)
    }


def _record_promotion(
    promotion: Promotion, pupil_ids: list[UUID], ended_slots: Sequence[TimetableSlot]
) -> None:
    enrollments = fetch_latest_enrollments(pupil_ids).values()
    promotion.enrollment_ids = [str(enrollment.id) for enrollment in enrollments]
    promotion.ended_slot_ids = [str(slot.id) for slot in ended_slots]
    db.session.execute(delete(Promotion).filter_by(class_id=promotion.class_id))
    db.session.add(promotion)


def _require_each_pupil_once(payload: PromotionCreate, pupil_ids: list[UUID]) -> None:
    listed_ids = Counter(move.pupil_id for move in payload.moves)
    listed_ids.update(withdrawal.pupil_id for withdrawal in payload.withdrawals)
    if listed_ids != Counter(pupil_ids):
        message = f"moves and withdrawals must list each of the {len(pupil_ids)} pupils once"
        raise ConflictError("class_pupils_changed", message)
