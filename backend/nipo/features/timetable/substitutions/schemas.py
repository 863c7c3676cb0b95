import datetime
from uuid import UUID

from pydantic import Field

from nipo.features.timetable.schemas import TimetableSlotResponse
from nipo.schemas.base import CreateModel, ListQuery, Page, ResponseModel
from nipo.schemas.fields import IsoDate


class SubstitutionQuery(ListQuery):
    slot_id: UUID | None = None
    teacher_member_id: UUID | None = Field(default=None, description="The substitute.")
    involved_member_id: UUID | None = Field(
        default=None, description="The substitute or the slot's teacher."
    )
    recent: bool = Field(default=False, description="Omit dates more than 7 days ago.")


class SubstitutionCreate(CreateModel):
    slot_id: UUID
    date: IsoDate
    teacher_member_id: UUID


class SubstitutionResponse(ResponseModel):
    id: UUID
    school_id: UUID
    slot_id: UUID
    date: datetime.date
    teacher_member_id: UUID
    teacher_name: str | None
    slot: TimetableSlotResponse


class SubstitutionPage(Page[SubstitutionResponse]):
    pass
