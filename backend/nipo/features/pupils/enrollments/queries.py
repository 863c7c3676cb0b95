from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Row, and_, exists, func, or_, select
from sqlalchemy.orm import aliased

from nipo.database.session import db
from nipo.models import Enrollment, Pupil

_later_enrollment = aliased(Enrollment)

# Joins Pupil to one Enrollment. A pupil's enrollments have distinct start dates, and only the
# latest can be open.
IS_LATEST_ENROLLMENT = and_(
    Enrollment.pupil_id == Pupil.id,
    or_(
        Enrollment.end_date.is_(None),
        ~exists().where(
            _later_enrollment.pupil_id == Enrollment.pupil_id,
            _later_enrollment.start_date > func.coalesce(Enrollment.start_date, date.min),
        ),
    ),
)


def get_latest_enrollment(pupil_id: UUID) -> Enrollment:
    statement = select(Enrollment).join(Pupil, IS_LATEST_ENROLLMENT).where(Pupil.id == pupil_id)
    return db.session.scalars(statement).one()


def find_previous_enrollment(latest_enrollment: Enrollment) -> Enrollment | None:
    return db.session.scalar(
        select(Enrollment)
        .where(Enrollment.pupil_id == latest_enrollment.pupil_id)
        .where(Enrollment.id != latest_enrollment.id)
        .order_by(Enrollment.start_date.desc().nulls_last())
    )


def list_class_enrollments(class_id: UUID) -> Sequence[Row[Pupil, Enrollment]]:
    """Return each pupil who is now in the class, with their open enrollment."""
    return db.session.execute(
        select(Pupil, Enrollment)
        .join(Enrollment, IS_LATEST_ENROLLMENT)
        .where(Pupil.class_id == class_id, ~Pupil.withdrawn)
    ).all()
