from uuid import UUID

from sqlalchemy import func, select

from nipo.database.session import db
from nipo.features.imports.pupils.rules.matching import ExistingPupil
from nipo.models import ClassGroup, Pupil


def list_existing_pupils(school_id: UUID) -> list[ExistingPupil]:
    statement = (
        select(
            Pupil.id,
            ClassGroup.name,
            Pupil.last_name,
            Pupil.first_name,
            Pupil.gender,
            Pupil.birth_date,
            Pupil.is_birth_date_approximate,
            Pupil.parent_phone,
            Pupil.registration_number,
            Pupil.withdrawn,
        )
        .join(ClassGroup, ClassGroup.id == Pupil.class_id)
        .where(Pupil.school_id == school_id)
        .order_by(Pupil.withdrawn, Pupil.id)
    )
    return list(map(ExistingPupil._make, db.session.execute(statement)))


def count_imported_pupils(school_id: UUID, import_id: UUID) -> int:
    statement = select(func.count()).where(
        Pupil.school_id == school_id, Pupil.import_id == import_id
    )
    return db.session.scalars(statement).one()
