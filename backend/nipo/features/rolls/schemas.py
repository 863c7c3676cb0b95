import datetime
from enum import StrEnum, auto
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from nipo.features.rolls.rules import MAX_REVISION, PUPIL_DIGEST_LENGTH
from nipo.features.rolls.summaries.schemas import RollSummaryResponse
from nipo.rules.enums import ApprovalReason, AttendanceStatus, SubmissionOutcome
from nipo.schemas.base import ListQuery, Page, RequestModel, ResponseModel
from nipo.schemas.fields import IsoDate

MAX_ROLL_SIZE = 5000
MAX_SOCKET_ID_LENGTH = 64


class UploadOutcome(StrEnum):
    APPLIED = auto()
    DUPLICATE = auto()
    PENDING_APPROVAL = auto()


class RollUploadRecord(RequestModel):
    pupil_id: UUID
    status: AttendanceStatus


class RollUpload(RequestModel):
    client_id: UUID
    slot_id: UUID
    date: IsoDate
    base_revision: int | None = Field(
        default=None,
        ge=0,
        le=MAX_REVISION,
        description=(
            "The revision that the author saw, or 0 for no roll. Only the pupils changed relative "
            "to it are saved. Without it, every listed status is saved, with no conflict check."
        ),
    )
    records: list[RollUploadRecord] = Field(max_length=MAX_ROLL_SIZE)
    present_pupil_ids: list[UUID] = Field(
        default_factory=list,
        max_length=MAX_ROLL_SIZE,
        description="Further records with status `present`, in half the bytes.",
    )
    pupil_digest: str | None = Field(
        default=None,
        max_length=PUPIL_DIGEST_LENGTH,
        description=(
            f"The first {PUPIL_DIGEST_LENGTH} lowercase hex digits of the SHA-256 of all the "
            "roll's pupil ids, in lowercase, sorted and joined by commas. If they are the pupils "
            "enrolled on `date`, each unlisted one is present. Otherwise the answer is 409 "
            "`pupil_digest_mismatch`."
        ),
    )
    socket_id: str | None = Field(
        default=None,
        max_length=MAX_SOCKET_ID_LENGTH,
        description="The sender's Socket.IO id. That socket gets no `rolls` event for this upload.",
    )

    def get_statuses(self) -> dict[UUID, AttendanceStatus]:
        statuses = {record.pupil_id: record.status for record in self.records}
        return statuses | dict.fromkeys(self.present_pupil_ids, AttendanceStatus.PRESENT)

    @model_validator(mode="after")
    def validate_pupil_ids(self) -> Self:
        pupil_count = len(self.get_statuses())
        if pupil_count == 0 and self.pupil_digest is None:
            raise PydanticCustomError("too_short", "records and present_pupil_ids are both empty")
        if pupil_count < len(self.records) + len(self.present_pupil_ids):
            raise PydanticCustomError("pupil_repeated", "a pupil_id occurs more than once")
        return self


class RollUploadResultResponse(ResponseModel):
    client_id: UUID
    outcome: UploadOutcome
    revision: int = Field(
        description="The revision that the submission created, else the current one, else 0."
    )
    skipped_pupil_ids: list[UUID]
    submission_outcome: SubmissionOutcome = Field(
        description="The stored submission's outcome, which a `duplicate` would otherwise hide."
    )
    approval_reason: ApprovalReason | None
    roll: RollSummaryResponse | None = Field(
        description="The lesson's saved roll, if it has one that the caller may read."
    )


class RollQuery(ListQuery):
    slot_id: UUID | None = None
    date: IsoDate | None = None


class RollRecordResponse(ResponseModel):
    pupil_id: UUID
    status: AttendanceStatus
    excused: bool


class RollResponse(ResponseModel):
    slot_id: UUID
    class_id: UUID
    date: datetime.date
    revision: int
    records: list[RollRecordResponse]


class RollPage(Page[RollResponse]):
    pass
