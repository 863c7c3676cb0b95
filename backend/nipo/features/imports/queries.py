"""What the school already has."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from nipo.database.session import db
from nipo.features.imports.rules.class_names import build_class_key
from nipo.models import ClassGroup, Member


def fetch_classes_by_key(school_id: UUID) -> dict[str, ClassGroup]:
    """Return the active classes. Of two with one name, that of the later year is kept."""
    statement = select(ClassGroup).filter_by(school_id=school_id, archived=False)
    classes = db.session.scalars(statement.order_by(ClassGroup.year, ClassGroup.id))
    return {build_class_key(class_group.name): class_group for class_group in classes}


def list_teachers(school_id: UUID) -> Sequence[Member]:
    """Revoked teachers are included, so that an import does not add them again."""
    statement = select(Member).where(Member.school_id == school_id, Member.is_teacher)
    return db.session.scalars(statement.order_by(Member.active.desc(), Member.id)).all()
