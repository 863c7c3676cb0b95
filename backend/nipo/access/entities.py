"""Lookup of school-owned entities by id."""

from collections.abc import Collection, Sequence
from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Executable, Select, SQLColumnExpression, bindparam, select

from nipo.database.session import db, execute_core
from nipo.errors import InaccessibleIdError
from nipo.models import SchoolEntity

SchoolEntityT = TypeVar("SchoolEntityT", bound=SchoolEntity)


def get_entity(
    model: type[SchoolEntityT], entity_id: UUID, *, school_id: UUID | None = None
) -> SchoolEntityT:
    """Raise unless the row policy admits the entity and it belongs to school_id, when given."""
    entity: SchoolEntityT | None = db.session.scalar(_select_by_id(model), {"id": entity_id})
    if entity is None or school_id not in (None, entity.school_id):
        raise InaccessibleIdError(model.__tablename__, entity_id)
    return entity


# Session.get builds its statement at each call.
@cache
def _select_by_id(model: type[SchoolEntity]) -> Executable:
    return select(model).where(model.id == bindparam("id"))


def require_entity(
    model: type[SchoolEntity], entity_id: UUID, *, school_id: UUID | None = None
) -> UUID:
    """Raise as get_entity does, without loading the entity. Return the id of its school."""
    entity_school_id = execute_core(_select_school_id(model), {"id": entity_id}).scalar()
    if entity_school_id is None or school_id not in (None, entity_school_id):
        raise InaccessibleIdError(model.__tablename__, entity_id)
    return entity_school_id


@cache
def _select_school_id(model: type[SchoolEntity]) -> Select[UUID]:
    return select(model.school_id).where(model.id == bindparam("id"))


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
