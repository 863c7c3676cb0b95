"""What the school already has, indexed by the names that a file uses."""

from uuid import UUID

from sqlalchemy import select

from nipo.database.session import db
from nipo.features.imports.rules.class_names import build_class_key
from nipo.features.imports.rules.teacher_names import TeacherIndex
from nipo.models import ClassGroup, Member
from nipo.rules.enums import Role


def fetch_classes_by_key(school_id: UUID) -> dict[str, ClassGroup]:
    """Return the active classes. Of two with one name, that of the later year is kept."""
    statement = select(ClassGroup).filter_by(school_id=school_id, archived=False)
    classes = db.session.scalars(statement.order_by(ClassGroup.year, ClassGroup.id))
    return {build_class_key(class_group.name): class_group for class_group in classes}


def fetch_teacher_index(school_id: UUID) -> TeacherIndex[Member]:
    """Revoked teachers are included, so that an import does not add them again."""
    index = TeacherIndex[Member]()
    statement = select(Member).filter_by(school_id=school_id, role=Role.TEACHER)
    for teacher in db.session.scalars(statement.order_by(Member.active.desc(), Member.id)):
        if teacher.display_name:
            index.add_teacher(teacher.display_name, teacher)
    return index
