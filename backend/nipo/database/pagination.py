"""Keyset pagination: a cursor holds the sort values of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Mapping, Sequence
from datetime import UTC, datetime
from typing import Annotated, Generic

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    ColumnElement,
    Integer,
    Row,
    Select,
    SQLColumnExpression,
    bindparam,
    literal,
    tuple_,
)

from nipo.database.session import ColumnTypes, db, execute_core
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


class PagedSelect(Generic[*ColumnTypes]):
    """A statement with its sort order, which is unique and has no NULL value.

    A frequently read list keeps an instance, so that its first page's statement is built once.
    """

    def __init__(
        self,
        statement: Select[*ColumnTypes],
        order_by: Sequence[SQLColumnExpression[object]],
        *,
        descending: bool = False,
    ) -> None:
        self._order_by = order_by
        self._descending = descending
        self._loads_entities = any(
            column["expr"] is column.get("entity") for column in statement.column_descriptions
        )
        self._sort_columns: list[ColumnElement[object]] = [
            column.label(f"sort_{index}") for index, column in enumerate(order_by)
        ]
        self._statement = (
            statement.add_columns(*self._sort_columns)
            .order_by(*(column.desc() if descending else column for column in self._sort_columns))
            .limit(bindparam("row_limit", type_=Integer))
        )

    def fetch_page(
        self, query: ListQuery, parameters: Mapping[str, object]
    ) -> tuple[Sequence[Row[*ColumnTypes]], str | None]:
        """Return one page of rows and the next cursor."""
        statement = self._statement
        if query.cursor:
            position = tuple_(*self._order_by)
            boundary = tuple_(*_decode_cursor(query.cursor, self._sort_columns))
            is_after_cursor = position < boundary if self._descending else position > boundary
            statement = statement.where(is_after_cursor)

        parameters = {**parameters, "row_limit": query.limit + 1}
        result = (
            db.session.execute(statement, parameters)
            if self._loads_entities
            else execute_core(statement, parameters)
        )
        column_count = len(result.keys()) - len(self._sort_columns)
        frozen_result = result.freeze()
        rows: Sequence[Row[*ColumnTypes]] = frozen_result().columns(*range(column_count)).all()
        if len(rows) <= query.limit:
            return rows, None
        sort_values = frozen_result().all()[query.limit - 1][column_count:]
        return rows[: query.limit], urlsafe_b64encode(to_json(sort_values)).decode()


def fetch_page(
    statement: Select[*ColumnTypes],
    query: ListQuery,
    order_by: Sequence[SQLColumnExpression[object]],
    *,
    descending: bool = False,
) -> tuple[Sequence[Row[*ColumnTypes]], str | None]:
    """Return one page of a statement that is built for each request, and the next cursor."""
    return PagedSelect(statement, order_by, descending=descending).fetch_page(query, {})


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
