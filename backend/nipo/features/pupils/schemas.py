import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from nipo.features.cases.notes.schemas import NoteText
from nipo.features.pupils.enrollments.schemas import DeleteRecords
from nipo.rules.enums import AbsenceCause, ExitReason, Gender, RiskLevel
from nipo.rules.names import MAX_NAME_LENGTH
from nipo.schemas.base import (
    MAX_PAGE_SIZE,
    CreateModel,
    ListQuery,
    Page,
    RequestModel,
    ResponseModel,
    UpdateModel,
)
from nipo.schemas.fields import NORMALIZED_NAME, IsoDate, Name, Rate, ShortText

RegistrationNumber = Annotated[
    str,
    StringConstraints(max_length=MAX_NAME_LENGTH),
    NORMALIZED_NAME,
    AfterValidator(lambda number: number.upper() or None),
    Field(description="Unique in the school, and stored in upper case."),
]


class PupilFilter(StrEnum):
    """chronically_absent and dropouts cover the current term."""

    ALL = auto()
    ENROLLED = auto()
    AT_RISK = auto()
    CHRONICALLY_ABSENT = auto()
    WITHDRAWN = auto()
    DROPOUTS = auto()


class PupilQuery(ListQuery):
    class_id: UUID | None = None
    filter: PupilFilter = PupilFilter.ENROLLED
    gender: Gender | None = None
    search: ShortText = ""


class PupilCreate(CreateModel):
    class_id: UUID
    first_name: Name
    last_name: Name
    gender: Gender
    birth_date: IsoDate
    is_birth_date_approximate: bool = Field(
        default=False, description="Only the year is known: its 1 July is stored."
    )
    parent_phone: ShortText | None = None
    registration_number: RegistrationNumber | None = None
    enrollment_start_date: IsoDate | None = None


class PupilUpdate(UpdateModel):
    nullable_fields = frozenset({"parent_phone", "registration_number", "enrollment_start_date"})

    class_id: UUID | None = None
    first_name: Name | None = None
    last_name: Name | None = None
    gender: Gender | None = None
    birth_date: IsoDate | None = None
    is_birth_date_approximate: bool | None = Field(
        default=None, description="Defaults to false when birth_date changes."
    )
    registration_number: RegistrationNumber | None = None
    parent_phone: ShortText | None = Field(
        default=None, description="A parent without an account at the earlier number moves to it."
    )
    sibling_ids: list[UUID] = Field(
        default=[],
        max_length=MAX_PAGE_SIZE,
        description="Those of GET /pupils/{pupil_id}/siblings whose parent_phone changes too.",
    )
    enrollment_start_date: IsoDate | None = Field(
        default=None,
        description="With another class_id, the date of the move (default: today). "
        "Otherwise, a correction of the current enrollment's start.",
    )
    delete_records: DeleteRecords = False


class WithdrawalCreate(RequestModel):
    date: IsoDate = Field(description="The first date on which the pupil is on no roll.")
    reason: ExitReason
    expected_return_date: IsoDate | None = Field(default=None, description="Required for a leave.")
    cause: AbsenceCause | None = Field(default=None, description="Saved as a confidential note.")
    note: NoteText | None = Field(default=None, description="The text of that note.")
    delete_records: DeleteRecords = False


class ReenrollmentCreate(RequestModel):
    class_id: UUID
    date: IsoDate


class PupilResponse(ResponseModel):
    """risk is null for a parent. birth_date and age are for admins and parents.

    parent_phone is also for the class's supervisors.
    """

    id: UUID
    school_id: UUID
    class_id: UUID
    class_name: str
    first_name: str
    last_name: str
    gender: Gender
    birth_date: datetime.date | None
    is_birth_date_approximate: bool
    age: int | None
    parent_phone: str | None
    registration_number: str | None
    attendance_rate: Rate | None
    can_read_risk: bool = Field(description="False when only a parent link gives access.")
    risk: RiskLevel | None
    enrollment_start_date: datetime.date | None
    withdrawn: bool
    withdrawal_date: datetime.date | None
    withdrawal_reason: ExitReason | None
    expected_return_date: datetime.date | None


class PupilPage(Page[PupilResponse]):
    pass
