"""Lookup of school-owned entities by id."""

from collections.abc import Collection, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import SQLColumnExpression, select

from nipo.database.session import db
from nipo.errors import InaccessibleIdError
from nipo.models import SchoolEntity

SchoolEntityT = TypeVar("SchoolEntityT", bound=SchoolEntity)


def get_entity(
    model: type[SchoolEntityT], entity_id: UUID, *, school_id: UUID | None = None
) -> SchoolEntityT:
    """Raise unless the row policy admits the entity and it belongs to school_id, when given."""
    entity = db.session.scalar(select(model).where(model.id == entity_id))
    if entity is None or school_id not in (None, entity.school_id):
        raise InaccessibleIdError(model.__tablename__, entity_id)
    return entity


def get_entities(
    model: type[SchoolEntityT],
    entity_ids: Collection[UUID],
    *,
    school_id: UUID,
    order_by: Sequence[SQLColumnExpression[object]] = (),
) -> Sequence[SchoolEntityT]:
    """Raise unless get_entity would return each of entity_ids."""
    statement = select(model).where(model.school_id == school_id, model.id.in_(entity_ids))
    entities = db.session.scalars(statement.order_by(*order_by)).all()
    if missing_ids := set(entity_ids) - {entity.id for entity in entities}:
        raise InaccessibleIdError(model.__tablename__, min(missing_ids))
    return entities
