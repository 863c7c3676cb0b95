from typing import Annotated
from uuid import UUID

from pydantic import Field

from nipo.schemas.base import CreateModel, ListQuery, Page, ResponseModel, UpdateModel
from nipo.schemas.fields import Name

MAX_GROUP_SIZE = 1000

GroupPupilIds = Annotated[list[UUID], Field(max_length=MAX_GROUP_SIZE)]


class PupilGroupQuery(ListQuery):
    class_id: UUID | None = None


class PupilGroupCreate(CreateModel):
    class_id: UUID
    name: Name
    pupil_ids: GroupPupilIds = Field(
        default=[], description="An empty group gets the pupils of its first roll."
    )


class PupilGroupUpdate(UpdateModel):
    name: Name | None = None
    pupil_ids: GroupPupilIds | None = None


class PupilGroupSummaryResponse(ResponseModel):
    id: UUID
    name: str
    overlapping_group_ids: list[UUID] = Field(
        description="The groups that have a lesson at the same time, and so share no pupil with it."
    )


class PupilGroupResponse(PupilGroupSummaryResponse):
    school_id: UUID
    class_id: UUID
    pupil_ids: list[UUID] = Field(description="Its current pupils whom the caller may read.")


class PupilGroupPage(Page[PupilGroupResponse]):
    pass
