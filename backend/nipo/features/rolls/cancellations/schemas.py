import datetime
from uuid import UUID

from pydantic import Field

from nipo.features.rolls.deletions.schemas import RollDeletion
from nipo.rules.enums import CancellationReason
from nipo.schemas.base import CreateModel, ListQuery, Page, ResponseModel
from nipo.schemas.fields import IsoDate, TimeOfDay


class LessonCancellationCreate(CreateModel, RollDeletion):
    reason: CancellationReason


class LessonCancellationQuery(ListQuery):
    start_date: IsoDate | None = None
    end_date: IsoDate | None = None


class LessonCancellationResponse(ResponseModel):
    id: UUID
    slot_id: UUID
    date: datetime.date
    reason: CancellationReason


class CancelledLessonResponse(LessonCancellationResponse):
    class_name: str
    subject: str
    start: TimeOfDay
    end: TimeOfDay


class CancellationCountResponse(ResponseModel):
    reason: CancellationReason
    lesson_count: int


class CancelledLessonPage(Page[CancelledLessonResponse]):
    reason_counts: list[CancellationCountResponse] = Field(
        description="Over every page, highest count first."
    )
