from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from nipo.rules.names import MAX_NAME_LENGTH
from nipo.rules.roll_modes import RegisterKind
from nipo.schemas.base import CreateModel, ListQuery, Page, RequestModel, ResponseModel, UpdateModel
from nipo.schemas.fields import NORMALIZED_NAME, Name, TimeOfDay

Weekday = Annotated[int, Field(ge=1, le=6, description="1 is Monday and 6 is Saturday.")]
Room = Annotated[
    str,
    StringConstraints(max_length=MAX_NAME_LENGTH),
    NORMALIZED_NAME,
    AfterValidator(lambda room: room or None),
]
MayStartTomorrow = Annotated[
    bool,
    Field(
        description="Start from tomorrow a slot that overlaps only today's lesson of a replaced "
        "slot. Otherwise the answer is 422 `slot_overlap`, with `valid_until` in its details."
    ),
]

CombinesSlots = Annotated[
    bool,
    Field(description="Mark as combined this slot and its teacher's others with the same times."),
]


class TimetableSlotQuery(ListQuery):
    class_id: UUID | None = None
    pupil_id: UUID | None = Field(
        default=None, description="List the slots of the pupil's class, without other groups'."
    )
    teacher_member_id: UUID | None = None
    include_recently_ended: bool = Field(
        default=False, description="Also list the slots that ended today or in the 7 days before."
    )
    include_ended: bool = Field(
        default=False,
        description="Also list ended slots, except those deleted on their first day with no roll.",
    )


class SubjectQuery(ListQuery):
    include_ended: bool = Field(default=False, description="Also count ended slots.")


class TimetableSlotCreate(CreateModel):
    class_id: UUID
    teacher_member_id: UUID
    subject: Name
    weekday: Weekday
    start: TimeOfDay
    end: TimeOfDay
    room: Room | None = None
    group_id: UUID | None = None
    is_combined: bool = False
    repeat_weekdays: list[Weekday] = Field(
        default=[],
        max_length=6,
        description="Creates the same slot on these weekdays too. One overlap refuses them all.",
    )
    may_start_tomorrow: MayStartTomorrow = False
    combines_slots: CombinesSlots = False


class TimetableSlotUpdate(UpdateModel):
    nullable_fields = frozenset({"room", "group_id"})

    class_id: UUID | None = None
    teacher_member_id: UUID | None = None
    subject: Name | None = None
    weekday: Weekday | None = None
    start: TimeOfDay | None = None
    end: TimeOfDay | None = None
    room: Room | None = None
    group_id: UUID | None = None
    is_combined: bool | None = None
    may_start_tomorrow: MayStartTomorrow = False
    combines_slots: CombinesSlots = False


class SubjectUpdate(RequestModel):
    school_id: UUID
    name: Name
    new_name: Name


class OpenDateRangeResponse(ResponseModel):
    """Both dates are inclusive, and null is an open bound."""

    start_date: date | None
    end_date: date | None


class TimetableSlotResponse(ResponseModel):
    """The slot accepts rolls from valid_from to valid_until, both inclusive; null is unbounded.

    It is on the timetable while valid_until is null. No roll is expected before created_date or
    on cancelled_date. teacher_name is null once the teacher's data is erased. successor_id is
    the slot that an edit replaced it with.
    """

    id: UUID
    school_id: UUID
    class_id: UUID
    class_name: str
    register_kind: RegisterKind | None = Field(default=None, description="Null for a lesson.")
    teacher_member_id: UUID | None = Field(
        description="A register has its class's first supervisor, or null. A lesson always has one."
    )
    teacher_name: str | None
    subject: str
    weekday: int
    start: TimeOfDay
    end: TimeOfDay
    room: str | None
    group_id: UUID | None = Field(default=None, description="Null for the whole class.")
    group_name: str | None = None
    is_combined: bool = Field(
        default=False, description="The teacher may have other such slots with the same times."
    )
    created_date: date
    valid_from: date | None
    valid_until: date | None
    cancelled_date: date | None
    successor_id: UUID | None
    suspensions: list[OpenDateRangeResponse] = Field(
        default=[], description="When a lesson takes no roll, because the school marks registers."
    )


class TimetableSlotPage(Page[TimetableSlotResponse]):
    pass


class SubjectResponse(ResponseModel):
    name: str
    slot_count: int


class SubjectPage(Page[SubjectResponse]):
    pass
