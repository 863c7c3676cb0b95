"""Lookup of school-owned entities by id."""

from collections.abc import Collection, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import SQLColumnExpression, select

from nipo.database.access import bypass_row_policies
from nipo.database.session import db, has_row
from nipo.errors import InaccessibleIdError
from nipo.models import School, SchoolEntity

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


def find_created_entity(
    model: type[SchoolEntityT], entity_id: UUID, **owner_ids: UUID
) -> SchoolEntityT | None:
    """Return the entity that an earlier create stored under entity_id, or None for an unused id.

    Call it after authorization and before validation, which the first result could now fail.
    owner_ids are the columns that were authorized, such as school_id. It raises for an entity that
    has other values, or that the row policy hides.
    """
    entity = db.session.scalar(select(model).filter_by(id=entity_id, **owner_ids))
    if entity is None:
        require_unused_id(model, entity_id)
    return entity


def require_unused_id(model: type[School | SchoolEntity], entity_id: UUID) -> None:
    with bypass_row_policies():
        is_used = has_row(model.id == entity_id)
    if is_used:
        raise InaccessibleIdError(model.__tablename__, entity_id)
