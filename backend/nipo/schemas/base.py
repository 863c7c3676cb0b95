"""Base classes of request and response models."""

from collections.abc import Container
from typing import ClassVar, Generic, Self, TypeVar
from uuid import UUID, uuid4

from pydantic import BaseModel, ConfigDict, Field

DEFAULT_PAGE_SIZE = 200
MAX_PAGE_SIZE = 1000
MAX_BATCH_SIZE = 200


class RequestModel(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)


class CreateModel(RequestModel):
    """The body of a POST that creates one resource. Its service calls find_created_entity."""

    id: UUID = Field(
        default_factory=uuid4,
        description="The new resource's id. A request that repeats it returns that resource.",
    )


class UpdateModel(RequestModel):
    """A PATCH body. null clears a field in nullable_fields and leaves any other unchanged."""

    nullable_fields: ClassVar[frozenset[str]] = frozenset()

    def get_changes(self) -> dict[str, object]:
        return {
            name: value
            for name, value in self
            if name in self.model_fields_set and (value is not None or name in self.nullable_fields)
        }

    def apply_changes(self, entity: object, *, exclude: Container[str] = ()) -> None:
        for name, value in self.get_changes().items():
            if name not in exclude:
                setattr(entity, name, value)


class SchoolQuery(RequestModel):
    school_id: UUID


class ListQuery(RequestModel):
    school_id: UUID | None = None
    cursor: str | None = Field(default=None, max_length=2000)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ResponseModel(BaseModel):
    """The OpenAPI name of a subclass is its class name without the `Response` suffix."""

    model_config = ConfigDict(from_attributes=True)

    @classmethod
    def from_entity(cls, entity: object, **fields: object) -> Self:
        """Read each field that is not in fields from entity's attribute of the same name."""
        names = cls.model_fields.keys() - fields.keys()
        return cls.model_validate({name: getattr(entity, name) for name in names} | fields)


ItemT = TypeVar("ItemT", bound=ResponseModel)


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class ErrorBodyResponse(ResponseModel):
    code: str
    message: str
    fields: dict[str, str]
    details: dict[str, str | int]
