from datetime import date, datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID, uuid4

from pydantic import Field

from nipo.features.cases.notes.schemas import NoteText
from nipo.features.members.schemas import ParentContactResponse
from nipo.rules.enums import (
    AbsenceCause,
    AlertCountUnit,
    AlertKind,
    AlertState,
    FollowUpAction,
    Gender,
    NotificationChannel,
    NotificationState,
    NotSentReason,
    ResolutionReason,
    RiskLevel,
    Role,
)
from nipo.schemas.base import MAX_BATCH_SIZE, ListQuery, Page, RequestModel, ResponseModel
from nipo.schemas.fields import IsoDate, Rate, ShortText


class AlertStateFilter(StrEnum):
    UNRESOLVED = auto()
    OPEN = auto()
    ACKNOWLEDGED = auto()
    RESOLVED = auto()
    ALL = auto()


class AlertQuery(ListQuery):
    pupil_id: UUID | None = None
    class_id: UUID | None = None
    gender: Gender | None = None
    level: ShortText | None = None
    risk: RiskLevel | None = None
    state: AlertStateFilter = AlertStateFilter.UNRESOLVED
    group_by_pupil: bool = Field(
        default=False, description="limit counts pupils, and each pupil's alerts are adjacent."
    )
    children_only: bool = Field(default=False, description="Only the caller's linked children.")
    due_only: bool = Field(default=False, description="Only alerts whose follow-up is due.")


class AlertUpdate(RequestModel):
    """Any field other than state adds one follow-up note."""

    state: Literal[AlertState.ACKNOWLEDGED, AlertState.RESOLVED] | None = None
    note: NoteText | None = None
    action: FollowUpAction | None = None
    cause: AbsenceCause | None = None
    next_follow_up_date: IsoDate | None = None
    next_action: FollowUpAction | None = None
    is_confidential: bool = True
    client_id: UUID = Field(default_factory=uuid4, description="A repeat adds no second note.")

    @property
    def has_note(self) -> bool:
        return any((self.note, self.action, self.cause, self.next_follow_up_date))


class AlertBatchUpdate(AlertUpdate):
    """Applies one update to each of alert_ids, or to none of them."""

    school_id: UUID
    alert_ids: list[UUID] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class AlertPupilResponse(ResponseModel):
    """risk is null for a parent."""

    id: UUID
    first_name: str
    last_name: str
    gender: Gender
    class_id: UUID
    class_name: str
    risk: RiskLevel | None


class AlertNoteResponse(ResponseModel):
    """author_name is null after the author's data was deleted."""

    id: UUID
    created_at: datetime
    author_name: str | None
    text: str | None
    action: FollowUpAction | None
    cause: AbsenceCause | None
    next_follow_up_date: date | None
    is_confidential: bool


class NextFollowUpResponse(ResponseModel):
    date: date
    is_due: bool


class CurrentAttendanceResponse(ResponseModel):
    """A pupil's attendance as of today, by the school's current window and unit.

    unexcused_count is in count_unit. The other counts are lessons.
    """

    count_unit: AlertCountUnit
    window_days: int
    unexcused_count: int
    unexcused_lesson_count: int
    excused_lesson_count: int
    term_rate: Rate | None


class AlertResponse(ResponseModel):
    """absence_count, count_unit, window_days and attendance_rate are as of opened_date.

    notes, next_follow_up and resolved_by are null for every role but admin.
    """

    id: UUID
    school_id: UUID
    pupil_id: UUID
    pupil: AlertPupilResponse
    kind: AlertKind
    state: AlertState
    created_at: datetime
    opened_date: date
    absence_count: int
    count_unit: AlertCountUnit
    window_days: int
    attendance_rate: Rate | None
    current_attendance: CurrentAttendanceResponse
    acknowledged_at: datetime | None
    resolved_at: datetime | None
    resolved_by: UUID | None
    resolution_reason: ResolutionReason | None
    notes: list[AlertNoteResponse] | None
    next_follow_up: NextFollowUpResponse | None


class AlertPage(Page[AlertResponse]):
    total_count: int


class AlertDeliveryResponse(ResponseModel):
    id: UUID
    recipient_name: str | None
    recipient_role: Role
    state: NotificationState
    channel: NotificationChannel | None
    attempt_count: int
    created_at: datetime
    sent_at: datetime | None
    not_sent_reason: NotSentReason | None


class AlertDetailResponse(AlertResponse):
    """Adds the pupil's counts as of today.

    resolved_by_name, deliveries and parent_contacts are null for every role but admin.
    """

    pupil_age: int | None
    term_rate: Rate | None
    window_absent_count: int
    consecutive_absent_day_count: int
    resolved_by_name: str | None
    deliveries: list[AlertDeliveryResponse] | None
    parent_contacts: list[ParentContactResponse] | None
