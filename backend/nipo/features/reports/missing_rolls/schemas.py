import datetime
from uuid import UUID

from pydantic import Field

from nipo.rules.roll_modes import RegisterKind
from nipo.schemas.base import ListQuery, Page, ResponseModel
from nipo.schemas.fields import IsoDate, TimeOfDay


class MissingRollRangeQuery(ListQuery):
    start_date: IsoDate | None = Field(default=None, description="Default: the term's start.")
    end_date: IsoDate | None = Field(default=None, description="Default: today.")


class MissingRollQuery(MissingRollRangeQuery):
    teacher_member_id: UUID | None = None


class MissingRollResponse(ResponseModel):
    """The teacher is the lesson's substitute when it has one.

    A register has its class's first supervisor, or null.
    """

    school_id: UUID
    slot_id: UUID
    date: datetime.date
    class_id: UUID
    class_name: str
    group_name: str | None = None
    subject: str
    start: TimeOfDay
    end: TimeOfDay
    register_kind: RegisterKind | None = None
    teacher_member_id: UUID | None
    teacher_name: str | None


class MissingRollPage(Page[MissingRollResponse]):
    pass


class TeacherMissingRollCountResponse(ResponseModel):
    teacher_member_id: UUID
    teacher_name: str | None
    missing_count: int


class TeacherMissingRollCountPage(Page[TeacherMissingRollCountResponse]):
    pass
