"""SQL functions whose syntax differs between SQLite and PostgreSQL."""

from datetime import date

from sqlalchemy import Date, Integer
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


class Greatest(FunctionElement[int]):
    """Greatest(count, other_count), of which neither is NULL."""

    type = Integer()
    inherit_cache = True


@compiles(Greatest)
def _compile_greatest(element: Greatest, compiler: SQLCompiler, **options: object) -> str:
    name = "max" if compiler.dialect.name == "sqlite" else "greatest"
    return f"{name}({compiler.process(element.clauses, **options)})"
