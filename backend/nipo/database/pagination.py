"""Keyset pagination: a cursor holds the sort values of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import UTC, datetime
from typing import Annotated, TypeVarTuple

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    Row,
    Select,
    SQLColumnExpression,
    literal,
    tuple_,
)

from nipo.database.session import db
from nipo.errors import InvalidInputError
from nipo.schemas.base import ListQuery

_CURSOR_VALUES = TypeAdapter(list[str | int])
_TIME_BOUNDS = Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))

# Binding a value outside these bounds, or a NUL character, would raise.
_BOUNDED_VALIDATORS: dict[type, Callable[[object], object]] = {
    int: TypeAdapter(Annotated[int, Field(ge=-(2**31), lt=2**31)]).validate_python,
    str: TypeAdapter(Annotated[str, Field(pattern=r"^[^\x00]*$")]).validate_python,
    datetime: TypeAdapter(Annotated[AwareDatetime, _TIME_BOUNDS]).validate_python,
}


ColumnTypes = TypeVarTuple("ColumnTypes")


def fetch_page(
    statement: Select[*ColumnTypes],
    query: ListQuery,
    order_by: Sequence[SQLColumnExpression[object]],
    *,
    descending: bool = False,
) -> tuple[Sequence[Row[*ColumnTypes]], str | None]:
    """Return one page of rows and the next cursor. order_by is unique and has no NULL value."""
    sort_columns: list[ColumnElement[object]] = [
        column.label(f"sort_{index}") for index, column in enumerate(order_by)
    ]
    if query.cursor:
        position, boundary = tuple_(*order_by), tuple_(*_decode_cursor(query.cursor, sort_columns))
        statement = statement.where(position < boundary if descending else position > boundary)

    result = db.session.execute(
        statement.add_columns(*sort_columns)
        .order_by(*(column.desc() if descending else column for column in sort_columns))
        .limit(query.limit + 1)
    )
    column_count = len(result.keys()) - len(sort_columns)
    frozen_result = result.freeze()
    rows: Sequence[Row[*ColumnTypes]] = frozen_result().columns(*range(column_count)).all()
    if len(rows) <= query.limit:
        return rows, None
    sort_values = frozen_result().all()[query.limit - 1][column_count:]
    return rows[: query.limit], urlsafe_b64encode(to_json(sort_values)).decode()


def _decode_cursor(
    cursor: str, sort_columns: Sequence[ColumnElement[object]]
) -> list[ColumnElement[object]]:
    try:
        values = _CURSOR_VALUES.validate_json(urlsafe_b64decode(cursor))
        return [
            literal(_parse_sort_value(value, column.type.python_type), column.type)
            for column, value in zip(sort_columns, values, strict=True)
        ]
    except ValueError as error:
        message = "cursor is not a next_cursor of this list"
        raise InvalidInputError("cursor_invalid", message, field="cursor") from error


def _parse_sort_value(value: str | int, python_type: type) -> object:
    if python_type in _BOUNDED_VALIDATORS:
        return _BOUNDED_VALIDATORS[python_type](value)
    return TypeAdapter(python_type).validate_python(value)
