"""What decides whether absence opens or closes a case. Callers bypass row policies."""

from collections.abc import Collection, Sequence
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, select
from sqlalchemy.orm import aliased

from nipo.database.session import db
from nipo.database.sql_functions import bind_ids
from nipo.features.aggregates.recent_days.queries import (
    build_today_parameters,
    select_missed_day_count,
)
from nipo.features.alerts.absence_cases.rules import CASE_MISSED_DAY_COUNT
from nipo.models import IS_OPEN_CASE, AttendanceDay, Case, Notification, Pupil, PupilNote
from nipo.rules.enums import CaseOutcome, CaseTrigger, NotificationKind, NotificationState


class OpenCase(NamedTuple):
    pupil_id: UUID
    trigger: CaseTrigger
    opened_date: date
    has_pending_step: bool
    # The creation time and the last_absence_date of the family's latest reminder.
    reminded_at: datetime | None
    reminded_absence_date: date | None


_REMINDER_CONDITIONS = (
    Notification.pupil_id == Case.pupil_id,
    Notification.kind == NotificationKind.REMINDER,
    Notification.state != NotificationState.CANCELLED,
)
_SELECT_OPEN_CASES = select(
    Case.pupil_id,
    Case.trigger,
    Case.opened_date,
    exists().where(PupilNote.pupil_id == Case.pupil_id, PupilNote.is_step_pending),
    select(func.max(Notification.created_at)).where(*_REMINDER_CONDITIONS).scalar_subquery(),
    select(func.max(Notification.last_absence_date)).where(*_REMINDER_CONDITIONS).scalar_subquery(),
).where(Case.pupil_id.in_(bind_ids("pupil_ids")), IS_OPEN_CASE)

_closed_case = aliased(Case)
# A corrected case was opened by mistake. Once the pupil is absent again, its days count again.
_LAST_CLOSED_DATE = (
    select(func.max(_closed_case.closed_date))
    .where(
        _closed_case.pupil_id == Pupil.id,
        (_closed_case.outcome != CaseOutcome.CORRECTED)
        | Pupil.id.not_in(bind_ids("absent_pupil_ids")),
    )
    .correlate(Pupil)
    .scalar_subquery()
)
_FOLLOWS_LAST_CLOSING = AttendanceDay.date > func.coalesce(_LAST_CLOSED_DATE, date.min)


def _build_cause_condition(*day_conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return select_missed_day_count(_FOLLOWS_LAST_CLOSING, *day_conditions) >= CASE_MISSED_DAY_COUNT


_SELECT_PUPIL_IDS = select(Pupil.id).where(Pupil.id.in_(bind_ids("pupil_ids")))
_SELECT_PUPIL_IDS_WITH_CAUSE = _SELECT_PUPIL_IDS.where(_build_cause_condition())
_SELECT_CORRECTED_PUPIL_IDS = _SELECT_PUPIL_IDS.join(Case, Case.pupil_id == Pupil.id).where(
    IS_OPEN_CASE,
    ~exists().where(PupilNote.pupil_id == Pupil.id, PupilNote.created_at >= Case.created_at),
    ~_build_cause_condition(),
    ~_build_cause_condition(AttendanceDay.date <= Case.opened_date),
)


def list_open_cases(pupil_ids: Collection[UUID]) -> list[OpenCase]:
    return [
        OpenCase(*row) for row in db.session.execute(_SELECT_OPEN_CASES, {"pupil_ids": pupil_ids})
    ]


def filter_pupil_ids_with_cause(
    pupil_ids: Collection[UUID], newly_absent_pupil_ids: Collection[UUID], today: date
) -> Sequence[UUID]:
    """Return the pupils who have missed enough days since their last case was closed."""
    return _filter_pupil_ids(_SELECT_PUPIL_IDS_WITH_CAUSE, pupil_ids, newly_absent_pupil_ids, today)


def filter_corrected_pupil_ids(pupil_ids: Collection[UUID], today: date) -> Sequence[UUID]:
    """Return the pupils whose open case has no note, and no cause today or on its opening date."""
    return _filter_pupil_ids(_SELECT_CORRECTED_PUPIL_IDS, pupil_ids, pupil_ids, today)


def _filter_pupil_ids(
    statement: Select[UUID],
    pupil_ids: Collection[UUID],
    absent_pupil_ids: Collection[UUID],
    today: date,
) -> Sequence[UUID]:
    if not pupil_ids:
        return []
    parameters = {"pupil_ids": pupil_ids, "absent_pupil_ids": absent_pupil_ids}
    return db.session.scalars(statement, build_today_parameters(today) | parameters).all()
