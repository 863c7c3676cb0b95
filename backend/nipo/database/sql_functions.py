"""SQL functions whose syntax differs between SQLite and PostgreSQL."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import (
    Date,
    Dialect,
    Integer,
    Select,
    String,
    TypeDecorator,
    Uuid,
    bindparam,
    column,
    select,
)
from sqlalchemy.ext.compiler import compiles
from sqlalchemy.sql.compiler import SQLCompiler
from sqlalchemy.sql.functions import FunctionElement


class SubtractDays(FunctionElement[date]):
    """SubtractDays(date, day_count)"""

    type = Date()
    inherit_cache = True


@compiles(SubtractDays)
def _compile_subtract_days(element: SubtractDays, compiler: SQLCompiler, **options: object) -> str:
    day, day_count = (compiler.process(argument, **options) for argument in element.clauses)
    if compiler.dialect.name == "sqlite":
        return f"date(julianday({day}) - {day_count})"
    return f"({day} - {day_count})"


class SubtractDates(FunctionElement[int]):
    """SubtractDates(date, other_date), in days."""

    type = Integer()
    inherit_cache = True


@compiles(SubtractDates)
def _compile_subtract_dates(
    element: SubtractDates, compiler: SQLCompiler, **options: object
) -> str:
    day, other_day = (compiler.process(argument, **options) for argument in element.clauses)
    if compiler.dialect.name == "sqlite":
        return f"CAST(julianday({day}) - julianday({other_day}) AS INTEGER)"
    return f"({day} - {other_day})"


class Greatest(FunctionElement[int]):
    """Greatest(count, other_count), of which neither is NULL."""

    type = Integer()
    inherit_cache = True


@compiles(Greatest)
def _compile_greatest(element: Greatest, compiler: SQLCompiler, **options: object) -> str:
    name = "max" if compiler.dialect.name == "sqlite" else "greatest"
    return f"{name}({compiler.process(element.clauses, **options)})"


class RandomUuid(FunctionElement[UUID]):
    """A version 4 UUID for each row."""

    type = Uuid()
    inherit_cache = True


@compiles(RandomUuid)
def _compile_random_uuid(_element: RandomUuid, compiler: SQLCompiler, **_options: object) -> str:
    if compiler.dialect.name == "sqlite":
        digits = "hex(randomblob(8))"
        return f"lower(printf('%.12s4%.3s8%.15s', {digits}, {digits}, {digits}))"
    return "gen_random_uuid()"


def bind_ids(parameter_name: str) -> Select[UUID]:
    """Select the ids in a parameter, whose value is a collection.

    Unlike an IN list, the SQL is the same for any number of ids, so the database plans it once.
    """
    ids = _UnnestIds(bindparam(parameter_name, type_=_IdArray()))
    return select(column("value", Uuid())).select_from(ids).correlate(None)


class _IdArray(TypeDecorator[Collection[UUID]]):
    """A JSON array, or PostgreSQL's array literal, which psycopg is slow to build from a list."""

    impl = String
    cache_ok = True

    def process_bind_param(self, value: Collection[UUID] | None, dialect: Dialect) -> str:
        items = ",".join([f'"{item.hex}"' for item in value or ()])
        return f"[{items}]" if dialect.name == "sqlite" else f"{{{items}}}"


class _UnnestIds(FunctionElement[UUID]):
    inherit_cache = True


@compiles(_UnnestIds)
def _compile_unnest_ids(element: _UnnestIds, compiler: SQLCompiler, **_options: object) -> str:
    ids = compiler.process(element.clauses)
    if compiler.dialect.name == "sqlite":
        return f"json_each({ids})"
    return f"unnest(CAST({ids} AS uuid[])) AS value"
