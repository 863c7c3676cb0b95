import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nipo.schemas.base import Page, RequestModel, ResponseModel
from nipo.schemas.fields import IsoDate

DeleteRecords = Annotated[
    bool,
    Field(description="Also delete what GET /pupils/{pupil_id}/conflicting-records lists."),
]


class ConflictingRecordQuery(RequestModel):
    date: IsoDate = Field(description="The date of the move, withdrawal or corrected arrival.")
    class_id: UUID | None = Field(
        default=None, description="The pupil's class from `date`. Omitted for a withdrawal."
    )


class ConflictingDayResponse(ResponseModel):
    date: datetime.date
    class_id: UUID
    class_name: str
    record_count: int
    absent_count: int


class ConflictingDayPage(Page[ConflictingDayResponse]):
    pass
