"""SQL functions whose syntax differs between SQLite and PostgreSQL."""

from datetime import date
from uuid import UUID

from sqlalchemy import Date, Uuid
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


class RandomUuid(FunctionElement[UUID]):
    type = Uuid()
    inherit_cache = True


@compiles(RandomUuid)
def _compile_random_uuid(_element: RandomUuid, compiler: SQLCompiler, **_options: object) -> str:
    if compiler.dialect.name == "sqlite":
        return "lower(hex(randomblob(16)))"
    return "gen_random_uuid()"


class JsonEntries(FunctionElement[object]):
    """JsonEntries(json_object), a table with the text columns key and value."""

    inherit_cache = True


@compiles(JsonEntries)
def _compile_json_entries(element: JsonEntries, compiler: SQLCompiler, **options: object) -> str:
    function_name = "json_each" if compiler.dialect.name == "sqlite" else "json_each_text"
    return f"{function_name}({compiler.process(element.clauses, **options)})"
