"""The events of a pupil's timeline."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import pairwise
from operator import attrgetter
from uuid import UUID

from sqlalchemy import select

from nipo.access.caller import Caller
from nipo.database.access import bypass_row_policies
from nipo.database.session import db
from nipo.features.cases.events.schemas import (
    AlertEventResponse,
    CaseClosedEventResponse,
    CaseOpenedEventResponse,
    MessageEventResponse,
    NoteEventResponse,
    NotificationEventResponse,
    ReturnEventResponse,
    TimelineEvent,
    WithdrawalEventResponse,
)
from nipo.features.cases.notes.queries import build_note_responses
from nipo.features.cases.withdrawals.schemas import WithdrawalResponse
from nipo.features.messages.history.queries import list_written_messages
from nipo.features.notifications.families.rules import FAMILY_KINDS
from nipo.models import Alert, Case, Enrollment, Member, Notification, PupilNote, School
from nipo.rules.enums import DeliveryState, MessageSource, NotificationKind, NotificationState
from nipo.rules.periods import get_day_start

MAX_NOTIFICATION_COUNT = 50
MAX_MESSAGE_COUNT = 20


def list_events(caller: Caller, school: School, pupil_id: UUID) -> list[TimelineEvent]:
    """Return them newest first. Events of the same time keep the order in which they happen."""
    events = [
        *_generate_enrollment_events(pupil_id, school.timezone),
        *_generate_alert_events(pupil_id),
        *_generate_case_events(pupil_id),
        *_list_notification_events(pupil_id),
        *_generate_message_events(pupil_id),
        *_generate_note_events(caller, pupil_id),
    ]
    return sorted(events, key=attrgetter("occurred_at"))[::-1]


def _generate_note_events(caller: Caller, pupil_id: UUID) -> Iterator[TimelineEvent]:
    statement = select(PupilNote).filter_by(pupil_id=pupil_id).order_by(PupilNote.created_at)
    for note in build_note_responses(caller, _merge_batch_notes(db.session.scalars(statement))):
        yield NoteEventResponse(kind="note", occurred_at=note.created_at, note=note)


def _merge_batch_notes(notes: Iterable[PupilNote]) -> Sequence[PupilNote]:
    """PATCH /alerts copies its note to each alert, and a pupil can have two."""

    def build_key(note: PupilNote) -> object:
        content = (note.text, note.action, note.cause, note.next_follow_up_date)
        minute = note.created_at.replace(second=0, microsecond=0)
        return (note.author_member_id, minute, *content) if note.alert_id else note.id

    return list({build_key(note): note for note in notes}.values())


def _generate_message_events(pupil_id: UUID) -> Iterator[TimelineEvent]:
    for message in reversed(list_written_messages(pupil_id, MAX_MESSAGE_COUNT)):
        yield MessageEventResponse(
            kind="message",
            occurred_at=message.created_at,
            conversation_id=message.conversation_id,
            is_reply=message.source is MessageSource.PARENT,
            author_name=message.author_name,
        )


def _generate_alert_events(pupil_id: UUID) -> Iterator[TimelineEvent]:
    statement = select(Alert).filter_by(pupil_id=pupil_id)
    for alert in db.session.scalars(statement.order_by(Alert.created_at, Alert.kind.desc())):
        for occurred_at, reason in (
            (alert.created_at, None),
            (alert.resolved_at, alert.resolution_reason),
        ):
            if occurred_at:
                yield AlertEventResponse(
                    kind="alert",
                    occurred_at=occurred_at,
                    alert_id=alert.id,
                    alert_kind=alert.kind,
                    resolution_reason=reason,
                )


def _generate_case_events(pupil_id: UUID) -> Iterator[TimelineEvent]:
    statement = select(Case).filter_by(pupil_id=pupil_id).order_by(Case.closed_at.nulls_last())
    for case in db.session.scalars(statement):
        yield CaseOpenedEventResponse(
            kind="case_opened", occurred_at=case.created_at, trigger=case.trigger
        )
        if case.closed_at and case.outcome:
            yield CaseClosedEventResponse(
                kind="case_closed", occurred_at=case.closed_at, outcome=case.outcome
            )


def _generate_enrollment_events(pupil_id: UUID, timezone: str) -> Iterator[TimelineEvent]:
    statement = select(Enrollment).filter_by(pupil_id=pupil_id)
    enrollments = db.session.scalars(statement.order_by(Enrollment.start_date.nulls_first())).all()
    for enrollment in enrollments:
        if enrollment.exit_reason and enrollment.end_date:
            withdrawal = WithdrawalResponse(
                date=enrollment.end_date,
                reason=enrollment.exit_reason,
                expected_return_date=enrollment.expected_return_date,
            )
            yield WithdrawalEventResponse(
                kind="withdrawal",
                occurred_at=get_day_start(withdrawal.date, timezone),
                withdrawal=withdrawal,
            )
    for previous, enrollment in pairwise(enrollments):
        if previous.exit_reason and (day := enrollment.start_date):
            yield ReturnEventResponse(kind="return", occurred_at=get_day_start(day, timezone))


@bypass_row_policies()
def _list_notification_events(pupil_id: UUID) -> list[TimelineEvent]:
    """A supervisor reads no outbox row, but needs the state of the family's notifications."""
    rows = db.session.execute(
        select(Notification, Member.display_name)
        .join(Member, Member.id == Notification.recipient_member_id)
        .where(
            Notification.pupil_id == pupil_id,
            Notification.kind.in_(FAMILY_KINDS),
            Notification.state != NotificationState.CANCELLED,
            Member.is_parent,
        )
        .order_by(Notification.created_at.desc())
        .limit(MAX_NOTIFICATION_COUNT)
    )
    return [
        NotificationEventResponse.from_entity(
            notification,
            kind="notification",
            occurred_at=notification.sent_at or notification.created_at,
            is_reminder=notification.kind is NotificationKind.REMINDER,
            is_delivered=notification.delivery_state is DeliveryState.DELIVERED,
            recipient_name=recipient_name,
        )
        for notification, recipient_name in rows
    ]
