import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from nipo.rules.enums import (
    ApprovalReason,
    AttendanceStatus,
    Gender,
    SubmissionKind,
    SubmissionOutcome,
)
from nipo.schemas.base import (
    MAX_BATCH_SIZE,
    ListQuery,
    Page,
    RequestModel,
    ResponseModel,
)
from nipo.schemas.fields import IsoDate, TimeOfDay


class RollSubmissionQuery(ListQuery):
    outcome: SubmissionOutcome | None = None
    slot_id: UUID | None = None
    date: IsoDate | None = None
    client_id: UUID | None = None


class RollSubmissionUpdate(RequestModel):
    outcome: Literal["applied", "rejected"]


class RollSubmissionBatchUpdate(RollSubmissionUpdate):
    school_id: UUID
    submission_ids: list[UUID] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class RollChangeResponse(ResponseModel):
    """previous_status is null when the pupil had no record, and status when it was deleted."""

    pupil_id: UUID
    first_name: str
    last_name: str
    gender: Gender
    previous_status: AttendanceStatus | None
    status: AttendanceStatus | None


class RollSubmissionResponse(ResponseModel):
    """One upload of a roll, or one deletion from it.

    `changes` is what it changed, would change if approved now, or would have changed when it was
    rejected. It omits the present pupils of a new or deleted roll. `revision` is
    the roll revision that it created: 1 for a new roll, null when it has changed nothing.
    """

    id: UUID
    school_id: UUID
    client_id: UUID
    slot_id: UUID
    date: datetime.date
    class_id: UUID
    class_name: str
    subject: str
    start: TimeOfDay
    end: TimeOfDay
    author_member_id: UUID | None
    author_name: str | None
    created_at: datetime.datetime
    kind: SubmissionKind
    outcome: SubmissionOutcome
    approval_reason: ApprovalReason | None
    decided_by_name: str | None
    decided_at: datetime.datetime | None
    revision: int | None
    record_count: int
    changes: list[RollChangeResponse]


class RollSubmissionPage(Page[RollSubmissionResponse]):
    pass
