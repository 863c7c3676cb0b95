"""When a pupil was last followed up, and when the next follow-up is planned."""

from collections.abc import Collection, Mapping
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, false, func, or_, select

from nipo.database.session import db
from nipo.features.alerts.priority.schemas import FollowUpStatusResponse
from nipo.features.alerts.schemas import NextFollowUpResponse
from nipo.features.cases.next_steps.schemas import NextStepResponse
from nipo.integrations.clock import get_today
from nipo.models import IS_UNRESOLVED_ALERT, Alert, Pupil, PupilNote, School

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

# The alert on which a follow-up is under way comes last.
_SELECT_ALERTS = select(Alert.pupil_id, Alert.id).order_by(
    IS_UNRESOLVED_ALERT, _LAST_NOTE_AT.nulls_first(), Alert.created_at, Alert.id
)
_SELECT_LAST_NOTE_TIMES = (
    select(PupilNote.pupil_id, func.max(PupilNote.created_at))
    .where(~PupilNote.is_concern)
    .group_by(PupilNote.pupil_id)
)


def fetch_follow_up_statuses(
    schools_by_pupil_id: Mapping[UUID, School], next_steps: Mapping[UUID, NextStepResponse]
) -> dict[UUID, FollowUpStatusResponse]:
    pupil_ids = list(schools_by_pupil_id)
    alerts = db.session.execute(_SELECT_ALERTS.where(Alert.pupil_id.in_(pupil_ids)))
    alert_ids = {alert.pupil_id: alert.id for alert in alerts}
    note_times = db.session.execute(
        _SELECT_LAST_NOTE_TIMES.where(PupilNote.pupil_id.in_(pupil_ids))
    )
    term_note_times = {
        pupil_id: created_at
        for pupil_id, created_at in note_times
        if created_at >= _get_term_start_time(schools_by_pupil_id[pupil_id])
    }
    next_follow_ups = {
        pupil_id: NextFollowUpResponse.model_validate(step) for pupil_id, step in next_steps.items()
    }
    return {
        pupil_id: FollowUpStatusResponse(
            alert_id=alert_ids.get(pupil_id),
            last_note_at=term_note_times.get(pupil_id),
            next_follow_up=next_follow_ups.get(pupil_id),
        )
        for pupil_id in pupil_ids
    }


def fetch_next_follow_up_dates(alert_ids: Collection[UUID]) -> dict[UUID, date | None]:
    statement = select(Alert.id, NEXT_FOLLOW_UP_DATE).where(Alert.id.in_(alert_ids))
    return {row.id: row.next_follow_up_date for row in db.session.execute(statement)}


def build_next_follow_up(planned_date: date | None, school: School) -> NextFollowUpResponse | None:
    if planned_date is None:
        return None
    is_due = planned_date <= get_today(school.timezone)
    return NextFollowUpResponse(date=planned_date, is_due=is_due)


def build_due_follow_up_condition(schools: Collection[School]) -> ColumnElement[bool]:
    """Return a condition on Alert, for today in each school's time zone."""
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
        .where(PupilNote.pupil_id == Pupil.id, ~PupilNote.is_concern)
        .where(PupilNote.created_at >= _get_term_start_time(school))
        .exists()
    )


def _get_term_start_time(school: School) -> datetime:
    return datetime.combine(school.term_start, time.min, ZoneInfo(school.timezone))
