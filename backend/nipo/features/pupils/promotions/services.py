"""Closes a class at the end of its school year."""

from collections import Counter
from uuid import UUID

from nipo.access.authorization import load_for_write
from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.errors import ConflictError
from nipo.features.alerts.evaluation.services import resolve_pupil_alerts
from nipo.features.pupils.classes.services import archive_class
from nipo.features.pupils.enrollments.queries import list_class_enrollments
from nipo.features.pupils.enrollments.services import end_enrollment, move_pupil
from nipo.features.pupils.promotions.schemas import PromotionCreate
from nipo.integrations.clock import get_today
from nipo.integrations.live_events import Topic, publish_change
from nipo.models import ClassGroup


def promote_class(caller: Caller, class_id: UUID, payload: PromotionCreate) -> None:
    """Move or withdraw each of the class's pupils from today, and archive the class."""
    class_group, admin = load_for_write(caller, ClassGroup, class_id, Permission.MANAGE_PUPILS)
    school = admin.school
    # Archiving first makes the class itself an invalid target.
    archive_class(school, class_group)
    for target_class_id in {move.class_id for move in payload.moves}:
        get_entity(ClassGroup, target_class_id, school_id=school.id).require_active()

    class_enrollments = list_class_enrollments(class_id)
    pupil_ids = [pupil.id for pupil, _ in class_enrollments]
    _require_each_pupil_once(payload, pupil_ids)

    target_class_ids = {move.pupil_id: move.class_id for move in payload.moves}
    exit_reasons = {withdrawal.pupil_id: withdrawal.reason for withdrawal in payload.withdrawals}
    today = get_today(school.timezone)
    for pupil, enrollment in class_enrollments:
        change_date = max(today, enrollment.start_date or today)
        if pupil.id in exit_reasons:
            end_enrollment(pupil, enrollment, change_date, exit_reasons[pupil.id])
        else:
            move_pupil(pupil, enrollment, target_class_ids[pupil.id], change_date)
    resolve_pupil_alerts(school, list(exit_reasons))
    publish_change(school.id, Topic.CLASSES)
    publish_change(school.id, Topic.PUPILS, pupil_ids=pupil_ids)


def _require_each_pupil_once(payload: PromotionCreate, pupil_ids: list[UUID]) -> None:
    listed_ids = Counter(move.pupil_id for move in payload.moves)
    listed_ids.update(withdrawal.pupil_id for withdrawal in payload.withdrawals)
    if listed_ids != Counter(pupil_ids):
        message = f"moves and withdrawals must list each of the {len(pupil_ids)} pupils once"
        raise ConflictError("class_pupils_changed", message)
