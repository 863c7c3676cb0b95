"""Declarative base classes, column types and constraint builders."""

import enum
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import (
    DateTime,
    Dialect,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    MetaData,
    Numeric,
    String,
    TypeDecorator,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

# The "C" collation makes PostgreSQL order sort keys as SQLite does.
SortKey = Annotated[str, mapped_column(String().with_variant(String(collation="C"), "postgresql"))]
PrimaryId = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-2)]
PERCENTAGE_TYPE = Numeric[Decimal](4, 1)


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime, stored as naive UTC because SQLite has no time zone type."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)

    @property
    def python_type(self) -> type[datetime]:
        return datetime


def _list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


def build_enum_type(enum_class: type[enum.StrEnum]) -> Enum:
    return Enum(enum_class, native_enum=False, length=32, values_callable=_list_enum_values)


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            datetime: UtcDateTime,
            Decimal: PERCENTAGE_TYPE,
            enum.StrEnum: build_enum_type(enum.StrEnum),
        },
    )


class SchoolEntity(Base):
    """A row that has its own id and belongs to one school."""

    __abstract__ = True

    id: Mapped[PrimaryId]
    school_id: Mapped[UUID] = mapped_column(ForeignKey("school.id"), sort_order=-1)


def build_school_foreign_key(
    column_name: str, table_name: str, *, cascade: bool = False
) -> ForeignKeyConstraint:
    """Return a composite key that confines column_name to rows of the same school."""
    return ForeignKeyConstraint(
        ["school_id", column_name],
        [f"{table_name}.school_id", f"{table_name}.id"],
        ondelete="CASCADE" if cascade else None,
    )
