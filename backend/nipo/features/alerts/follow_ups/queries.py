"""When a pupil was last followed up, and when the next follow-up is planned."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Row, and_, false, func, or_, select

from nipo.database.session import db
from nipo.features.alerts.follow_ups.rules import is_follow_up_due
from nipo.features.alerts.priority.schemas import FollowUpStatusResponse
from nipo.features.alerts.schemas import NextFollowUpResponse
from nipo.integrations.clock import get_today
from nipo.models import IS_UNRESOLVED_ALERT, Alert, Pupil, PupilNote, School
from nipo.rules.enums import AlertState

_LAST_NOTE_AT = (
    select(func.max(PupilNote.created_at))
    .where(PupilNote.alert_id == Alert.id)
    .label("last_note_at")
)

# The pupil's earliest pending step, for an unresolved alert.
NEXT_FOLLOW_UP_DATE = (
    select(func.min(PupilNote.next_follow_up_date))
    .where(PupilNote.pupil_id == Alert.pupil_id, PupilNote.is_step_pending, IS_UNRESOLVED_ALERT)
    .label("next_follow_up_date")
)

# The alert on which a follow-up is under way comes first.
_SELECT_ALERTS = select(Alert.pupil_id, Alert.id, NEXT_FOLLOW_UP_DATE, _LAST_NOTE_AT).order_by(
    Alert.state == AlertState.RESOLVED,
    NEXT_FOLLOW_UP_DATE.nulls_last(),
    _LAST_NOTE_AT.desc().nulls_last(),
    Alert.created_at.desc(),
    Alert.id,
)


def fetch_follow_up_statuses(
    schools_by_pupil_id: dict[UUID, School],
) -> dict[UUID, FollowUpStatusResponse]:
    alerts_by_pupil_id = defaultdict(list)
    for alert in db.session.execute(_SELECT_ALERTS.where(Alert.pupil_id.in_(schools_by_pupil_id))):
        alerts_by_pupil_id[alert.pupil_id].append(alert)
    return {
        pupil_id: _build_status(alerts_by_pupil_id[pupil_id], school)
        for pupil_id, school in schools_by_pupil_id.items()
    }


def _build_status(
    alerts: Sequence[Row[UUID, UUID, date | None, datetime]], school: School
) -> FollowUpStatusResponse:
    if not alerts:
        return FollowUpStatusResponse(alert_id=None, last_note_at=None, next_follow_up=None)
    last_note_at = max(filter(None, (alert.last_note_at for alert in alerts)), default=None)
    is_note_of_term = last_note_at is not None and last_note_at >= _get_term_start_time(school)
    return FollowUpStatusResponse(
        alert_id=alerts[0].id,
        last_note_at=last_note_at if is_note_of_term else None,
        next_follow_up=build_next_follow_up(alerts[0].next_follow_up_date, school),
    )


def fetch_next_follow_up_dates(alert_ids: Collection[UUID]) -> dict[UUID, date | None]:
    statement = select(Alert.id, NEXT_FOLLOW_UP_DATE).where(Alert.id.in_(alert_ids))
    return {row.id: row.next_follow_up_date for row in db.session.execute(statement)}


def build_next_follow_up(planned_date: date | None, school: School) -> NextFollowUpResponse | None:
    if planned_date is None:
        return None
    is_due = is_follow_up_due(planned_date, get_today(school.timezone))
    return NextFollowUpResponse(date=planned_date, is_due=is_due)


def build_due_follow_up_condition(schools: Collection[School]) -> ColumnElement[bool]:
    """Return the condition on Alert that matches is_follow_up_due in each school's time zone."""
    return or_(
        false(),
        *(
            and_(
                Alert.school_id == school.id,
                get_today(school.timezone) >= NEXT_FOLLOW_UP_DATE,
            )
            for school in schools
        ),
    )


def build_term_note_condition(school: School) -> ColumnElement[bool]:
    """Return a condition on the enclosing query's Pupil, who belongs to school."""
    return (
        select(PupilNote.id)
        .join(Alert, Alert.id == PupilNote.alert_id)
        .where(Alert.pupil_id == Pupil.id, PupilNote.created_at >= _get_term_start_time(school))
        .exists()
    )


def _get_term_start_time(school: School) -> datetime:
    return datetime.combine(school.term_start, time.min, ZoneInfo(school.timezone))
