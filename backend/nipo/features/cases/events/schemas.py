import datetime
from typing import Literal
from uuid import UUID

from nipo.features.cases.notes.schemas import PupilNoteResponse
from nipo.features.cases.withdrawals.schemas import WithdrawalResponse
from nipo.rules.enums import (
    AlertKind,
    CaseOutcome,
    CaseTrigger,
    NotificationChannel,
    NotificationState,
    NotSentReason,
    ResolutionReason,
)
from nipo.schemas.base import ResponseModel


class _EventResponse(ResponseModel):
    occurred_at: datetime.datetime


class NoteEventResponse(_EventResponse):
    kind: Literal["note"]
    note: PupilNoteResponse


class AlertEventResponse(_EventResponse):
    """resolution_reason is null for the alert's opening, and set for its resolution."""

    kind: Literal["alert"]
    alert_id: UUID
    alert_kind: AlertKind
    resolution_reason: ResolutionReason | None


class CaseOpenedEventResponse(_EventResponse):
    kind: Literal["case_opened"]
    trigger: CaseTrigger


class CaseClosedEventResponse(_EventResponse):
    kind: Literal["case_closed"]
    outcome: CaseOutcome


class NotificationEventResponse(_EventResponse):
    """An automatic message to a parent."""

    kind: Literal["notification"]
    is_reminder: bool
    is_delivered: bool
    recipient_name: str | None
    state: NotificationState
    channel: NotificationChannel | None
    attempt_count: int
    not_sent_reason: NotSentReason | None


class MessageEventResponse(_EventResponse):
    """A message that a person wrote. Its text is only in the conversation."""

    kind: Literal["message"]
    conversation_id: UUID
    is_reply: bool
    author_name: str | None


class WithdrawalEventResponse(_EventResponse):
    """occurred_at is the start of the withdrawal's date."""

    kind: Literal["withdrawal"]
    withdrawal: WithdrawalResponse


class ReturnEventResponse(_EventResponse):
    """occurred_at is the start of the first day back."""

    kind: Literal["return"]


TimelineEvent = (
    NoteEventResponse
    | AlertEventResponse
    | CaseOpenedEventResponse
    | CaseClosedEventResponse
    | NotificationEventResponse
    | MessageEventResponse
    | WithdrawalEventResponse
    | ReturnEventResponse
)
