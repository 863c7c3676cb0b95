from typing import Annotated
from uuid import UUID

from pydantic import Field

from nipo.schemas.base import ListQuery, Page, RequestModel, ResponseModel, UpdateModel
from nipo.schemas.fields import Name

SchoolYear = Annotated[int, Field(ge=2000, le=2100)]


class ClassGroupQuery(ListQuery):
    archived: bool | None = None


class ClassGroupCreate(RequestModel):
    school_id: UUID
    name: Name
    level: Name
    year: SchoolYear


class ClassGroupUpdate(UpdateModel):
    name: Name | None = None
    level: Name | None = None
    year: SchoolYear | None = None


class ClassGroupResponse(ResponseModel):
    id: UUID
    school_id: UUID
    name: str
    level: str
    year: int
    archived: bool


class ClassGroupPage(Page[ClassGroupResponse]):
    pass
