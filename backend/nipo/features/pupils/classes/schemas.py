from typing import Annotated
from uuid import UUID

from pydantic import Field

from nipo.features.members.supervisors.schemas import SupervisorResponse
from nipo.schemas.base import CreateModel, ListQuery, Page, ResponseModel, UpdateModel
from nipo.schemas.fields import Name, Rate

SchoolYear = Annotated[int, Field(ge=2000, le=2100)]


class ClassGroupQuery(ListQuery):
    archived: bool | None = None


class ClassGroupCreate(CreateModel):
    school_id: UUID
    name: Name
    level: Name
    year: SchoolYear


class ClassGroupUpdate(UpdateModel):
    name: Name | None = None
    level: Name | None = None
    year: SchoolYear | None = None
    archived: bool | None = None


class ClassGroupResponse(ResponseModel):
    id: UUID
    school_id: UUID
    name: str
    level: str
    year: int
    archived: bool
    is_own_class: bool = Field(description="The caller supervises, teaches or recently taught it.")


class ClassGroupPage(Page[ClassGroupResponse]):
    pass


class ClassSummaryResponse(ClassGroupResponse):
    """The counts and the rate are null for a parent, and outside a teacher's own classes."""

    supervisors: list[SupervisorResponse]
    pupil_count: int | None = Field(description="For an archived class, the pupils that it had.")
    at_risk_count: int | None
    attendance_rate: Rate | None


class ClassSummaryPage(Page[ClassSummaryResponse]):
    pass
