from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Row, Select, and_, exists, or_, select

from nipo.access.caller import Caller
from nipo.access.entities import get_entity
from nipo.access.permissions import Permission
from nipo.database.session import db
from nipo.features.pupils.enrollments.queries import IS_LATEST_ENROLLMENT
from nipo.features.pupils.promotions.schemas import PromotionStatusResponse
from nipo.models import ClassGroup, Enrollment, Promotion, Pupil, Roll


def get_promotion_status(caller: Caller, class_id: UUID) -> PromotionStatusResponse:
    caller.require_member(get_entity(ClassGroup, class_id).school_id, Permission.MANAGE_PUPILS)
    promotion = find_promotion(class_id)
    if promotion is None or promotion.undo_counts:
        return PromotionStatusResponse(date=None, can_undo=False)
    return PromotionStatusResponse(date=promotion.date, can_undo=not has_new_class_roll(promotion))


def find_promotion(class_id: UUID) -> Promotion | None:
    return db.session.scalar(select(Promotion).filter_by(class_id=class_id))


def list_unchanged_enrollments(promotion: Promotion) -> Sequence[Row[Pupil, Enrollment]]:
    return db.session.execute(_select_unchanged_enrollments(promotion)).all()


def has_new_class_roll(promotion: Promotion) -> bool:
    """A roll that a new class took before the pupils joined it does not count."""
    has_roll = exists().where(
        Roll.school_id == promotion.school_id,
        Roll.class_id == Enrollment.class_id,
        Roll.date >= Enrollment.start_date,
    )
    statement = _select_unchanged_enrollments(promotion).where(~Pupil.withdrawn, has_roll)
    return db.session.scalars(select(statement.exists())).one()


def _select_unchanged_enrollments(promotion: Promotion) -> Select[Pupil, Enrollment]:
    """Select the pupils who are still in their new class, or still withdrawn from the old one."""
    is_old_class = Enrollment.class_id == promotion.class_id
    return (
        select(Pupil, Enrollment)
        .join(Enrollment, IS_LATEST_ENROLLMENT)
        .where(
            Enrollment.id.in_([*map(UUID, promotion.enrollment_ids)]),
            or_(
                and_(is_old_class, Enrollment.end_date >= promotion.date),
                and_(~is_old_class, ~Pupil.withdrawn, Enrollment.start_date >= promotion.date),
            ),
        )
    )
