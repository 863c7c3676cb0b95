from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from nipo.features.cases.next_steps.schemas import NextStepResponse
from nipo.features.cases.notes.schemas import NoteText
from nipo.rules.enums import CaseOutcome, CaseState, CaseTrigger
from nipo.schemas.base import CreateModel, ListQuery, Page, ResponseModel, UpdateModel


class CaseQuery(ListQuery):
    state: CaseState = CaseState.OPEN
    pupil_id: UUID | None = None
    class_id: UUID | None = None
    assignee_member_id: UUID | None = None


class CaseCreate(CreateModel):
    pupil_id: UUID
    note: NoteText | None = Field(default=None, description="Saved as a confidential note.")


class CaseUpdate(UpdateModel):
    nullable_fields = frozenset({"assignee_member_id"})

    assignee_member_id: UUID | None = Field(
        default=None, description="An admin, or a supervisor of the pupil's class."
    )
    state: CaseState | None = None
    outcome: CaseOutcome | None = Field(
        default=None, description="Of a closed case. Closing defaults it to `other`."
    )


class CaseResponse(ResponseModel):
    """missed_day_count is the pupil's, as of today. next_step is null once the case is closed.

    has_new_concern: a concern that the caller may read joined the case, and no note has followed.
    """

    id: UUID
    school_id: UUID
    pupil_id: UUID
    state: CaseState
    trigger: CaseTrigger
    outcome: CaseOutcome | None
    missed_day_count: float
    assignee_member_id: UUID | None
    assignee_name: str | None
    next_step: NextStepResponse | None
    has_new_concern: bool
    created_at: datetime
    opened_date: date
    closed_at: datetime | None
    closed_date: date | None


class CasePage(Page[CaseResponse]):
    pass


class CaseCountsResponse(ResponseModel):
    """due_count is the number of pupils whose next step is due, with or without a case."""

    open_count: int
    due_count: int
