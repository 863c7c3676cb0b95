"""Lookup of one school-owned entity by id."""

from typing import TypeVar
from uuid import UUID

from nipo.database.session import db
from nipo.errors import ForbiddenError
from nipo.models import SchoolEntity

SchoolEntityT = TypeVar("SchoolEntityT", bound=SchoolEntity)


def get_entity(
    model: type[SchoolEntityT], entity_id: UUID, *, school_id: UUID | None = None
) -> SchoolEntityT:
    """Return the entity if its row policy shows it and, when school_id is given, it is there."""
    entity = db.session.get(model, entity_id)
    if entity is None or school_id not in (None, entity.school_id):
        raise ForbiddenError(f"{model.__tablename__} id={entity_id} is missing or not accessible")
    return entity
